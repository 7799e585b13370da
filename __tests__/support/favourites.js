import { fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { byId } from "../../core/content/lookup.js";
import { newFavourite, withFavourite } from "../../core/favourites/favourites.js";
import { onDevice } from "./app.js";
import { storage } from "./device/storage.js";
import { riverside, WEDNESDAY_MORNING } from "./riverside.js";

/** Leaves these of Riverside's places starred on the device. */
export function keepFavourites(...ids) {
  const content = riverside();
  const favourites = ids.map(id => newFavourite(content, byId(content.places, id), WEDNESDAY_MORNING));
  storage.keep("favourites", favourites.reduce(withFavourite, []));
}

const rows = () => screen.getAllByRole("button", { name: /^Directions to / });

/** The listed places on the Favourites screen, from the top. */
export const favouriteNames = () => rows().map(row => row.props.accessibilityLabel.replace("Directions to ", ""));

const ROW_HEIGHT = 100;

function pan(gesture, index, travel) {
  const handler = getByGestureTestId(`${gesture} ${storage.record("favourites")[index].placeId}`);
  const start = { translationX: 0, translationY: 0 };
  return onDevice(() => fireGestureHandler(handler, [start, start, travel, travel]));
}

export function dragFavourite(from, to) {
  // Jest lays nothing out, so each row is told its size.
  rows().forEach((row, index) => {
    const layout = { x: 0, y: index * ROW_HEIGHT, width: 358, height: ROW_HEIGHT };
    fireEvent(row, "layout", { nativeEvent: { layout } });
  });
  return pan("drag", from, { translationY: (to - from) * ROW_HEIGHT });
}

export const swipeFavourite = (index, distance = 200) => pan("swipe", index, { translationX: -distance });
