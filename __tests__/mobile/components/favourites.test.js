import { fireEvent, screen } from "@testing-library/react-native";
import { newFavourite } from "../../../core/favourites/favourites.js";
import { launchApp, onDevice, relaunchApp, TAB, tap } from "../../support/app.js";
import { otherApps } from "../../support/device/otherApps.js";
import { storage } from "../../support/device/storage.js";
import { favouriteNames, keepFavourites, swipeFavourite } from "../../support/favourites.js";
import { riverside, WEDNESDAY_MORNING, withPlace } from "../../support/riverside.js";

const link = "/favourites";

test("a row says where, whether open and any alert, and calls in two taps from Home", async () => {
  keepFavourites("bloods", "eye");
  await launchApp();
  await tap("Favourites", TAB);
  const name = "Phlebotomy, Building 3, Outpatients · Ground floor, Open, Alert: Blood tests have moved";
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  await tap("Call Eye Clinic");
  expect(otherApps.opened).toEqual(["tel:01632960114"]);
});

test("a full swipe removes a favourite, and Undo puts it back where it was", async () => {
  keepFavourites("eye", "pharmacy", "cafe");
  await launchApp({ link });
  await swipeFavourite(0, 40);
  await swipeFavourite(1);
  await screen.findByText("Pharmacy removed");
  expect(favouriteNames()).toEqual(["Eye Clinic", "Café"]);
  await tap("Undo");
  expect(favouriteNames()).toEqual(["Eye Clinic", "Pharmacy", "Café"]);
});

test("two favourites removed in a row can both be had back", async () => {
  keepFavourites("eye", "pharmacy", "cafe");
  await launchApp({ link });
  for (const name of ["Edit", "Remove: Eye Clinic", "Remove: Pharmacy", "Undo", "Undo", "Done"]) await tap(name);
  expect(favouriteNames()).toEqual(["Eye Clinic", "Pharmacy", "Café"]);
});

test("buttons and screen-reader actions do what the gestures do", async () => {
  keepFavourites("eye", "pharmacy", "cafe");
  await launchApp({ link });
  const row = screen.getByRole("button", { name: /^Eye Clinic/ });
  await onDevice(() => fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "down" } }));
  expect(favouriteNames()).toEqual(["Pharmacy", "Eye Clinic", "Café"]);

  await tap("Edit");
  expect(screen.getByRole("button", { name: "Move up: Pharmacy" })).toBeDisabled();
  await tap("Move up: Café");
  await tap("Remove: Pharmacy");
  await tap("Done");
  expect(favouriteNames()).toEqual(["Café", "Eye Clinic"]);
});

test("the 200th favourite is taken and the 201st is not", async () => {
  const content = riverside();
  const others = Array.from({ length: 199 }, (_, order) => ({
    ...newFavourite(content, { ...content.places[0], id: `place-${order}` }, WEDNESDAY_MORNING),
    order,
  }));
  storage.keep("favourites", others);
  await launchApp({ link: "/place/eye" });
  await tap("Add to favourites");
  expect(screen.queryByText("Favourites full")).toBeNull();

  await relaunchApp({ link: "/place/cafe" });
  await tap("Add to favourites");
  expect(screen.getByText("Favourites full")).toBeOnTheScreen();
  expect(storage.record("favourites")).toHaveLength(200);
});

test("a favourite that has moved says so until it is opened", async () => {
  keepFavourites("eye");
  await launchApp({ link, content: withPlace(riverside(), "eye", { floor: "2" }) });
  await tap(/^Eye Clinic, Moved, Building 3, Outpatients · Floor 2/);
  expect(screen.getByText("Before: Building 3, Outpatients · Floor 1")).toBeOnTheScreen();
  await tap("Back");
  expect(screen.queryByText("Moved")).toBeNull();
});

test("a place that is made inactive keeps its name, and is whole when it returns", async () => {
  keepFavourites("eye");
  await launchApp({ link, content: withPlace(riverside(), "eye", { active: false, name: "Unused" }) });
  expect(screen.getByText("Eye Clinic")).toBeOnTheScreen();
  expect(screen.getByText("No longer listed")).toBeOnTheScreen();

  await relaunchApp({ link });
  expect(favouriteNames()).toEqual(["Eye Clinic"]);
});

test("three taps faster than the disk leave the place starred", async () => {
  await launchApp({ link: "/place/eye" });
  const star = screen.getByRole("button", { name: "Add to favourites" });
  await onDevice(() => [1, 2, 3].forEach(() => fireEvent.press(star)));
  await relaunchApp({ link });
  expect(favouriteNames()).toEqual(["Eye Clinic"]);
});

test("a star is handed to the disk within the tap itself", async () => {
  await launchApp({ link: "/place/eye" });
  storage.before = jest.fn();
  fireEvent.press(screen.getByRole("button", { name: "Add to favourites" }));
  expect(storage.before).toHaveBeenCalledWith("setItem", "records/favourites", expect.stringContaining("Eye Clinic"));
  screen.unmount();
});

test("a full disk is shown, and the star is saved once there is room", async () => {
  await launchApp({ link: "/place/eye" });
  storage.failOn("setItem");
  await tap("Add to favourites");
  expect(screen.getByText("Not saved yet")).toBeOnTheScreen();

  storage.failOn();
  await tap("Try again");
  expect(screen.queryByText("Not saved yet")).toBeNull();
  await relaunchApp({ link });
  expect(favouriteNames()).toEqual(["Eye Clinic"]);
});

test("starring a place while the list cannot be read does not unstar it", async () => {
  keepFavourites("eye", "cafe");
  storage.failOn("getItem");
  await launchApp({ link: "/place/eye" });
  await tap("Add to favourites");
  storage.failOn();
  await tap("Try again");
  await tap("Favourites", TAB);
  expect(favouriteNames()).toEqual(["Eye Clinic", "Café"]);
});
