import { fireEvent, screen } from "@testing-library/react-native";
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

// Jest lays nothing out, so a finger has nowhere to move. These report a gesture's end; the flows make real ones.

export function dragFavourite(fromIndex, toIndex) {
  const keys = storage.record("favourites").map(({ placeId }) => placeId);
  const [key] = keys.splice(fromIndex, 1);
  const keyToIndex = Object.fromEntries(keys.toSpliced(toIndex, 0, key).map((each, index) => [each, index]));
  return onDevice(() => fireEvent(rows()[fromIndex], "dragEnd", { key, fromIndex, toIndex, keyToIndex }));
}

export const swipeFavourite = index => onDevice(() => fireEvent(rows()[index], "swipeableWillOpen", "left"));
