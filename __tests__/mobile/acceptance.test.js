import { fireEvent, screen } from "@testing-library/react-native";
import { launchApp, onDevice, relaunchApp, TAB, tap, type } from "../support/app.js";
import { disk } from "../support/device/files.js";
import { mail } from "../support/device/mail.js";
import { network } from "../support/device/network.js";
import { storage } from "../support/device/storage.js";
import { video } from "../support/device/video.js";
import { dragFavourite, favouriteNames, keepFavourites } from "../support/favourites.js";
import { ANSWERS } from "../support/faultyHost.js";
import { hostOf, pullToRefresh } from "../support/hosting.js";
import { picturesShown } from "../support/pictures.js";
import { riverside, withPlace } from "../support/riverside.js";

const SIX = withPlace(riverside({ version: 6 }), "eye", { name: "Vision Centre", photo: "images/vision.png" });

async function searchFor(query) {
  await tap("Search", TAB);
  await onDevice(() => fireEvent.changeText(screen.getByRole("searchbox"), query));
}

test("1. Offline first launch", async () => {
  network.setOnline(false);
  await hostOf(SIX);
  await launchApp();
  await tap("Campus Map");
  await screen.findByRole("button", { name: /^Car Park A/ });
  expect(picturesShown()).toEqual(["asset:///images/plan.png"]);

  await tap("Building 3, Outpatients");
  await tap(/^Eye Clinic/);
  expect(picturesShown()).toEqual(["asset:///images/eye.png"]);
});

test("2. Favouriting", async () => {
  await hostOf(riverside());
  await launchApp({ link: "/place/eye" });
  await tap("Add to favourites");
  await tap("Favourites", TAB);
  expect(favouriteNames()).toEqual(["Eye Clinic"]);

  await tap(/^Eye Clinic/);
  await tap("Remove from favourites");
  await tap("Back");
  expect(screen.getByText("Tap the star on any place to keep it here.")).toBeOnTheScreen();
});

test("3. Reordering favourites", async () => {
  await hostOf(riverside());
  keepFavourites("eye", "pharmacy", "cafe");
  await launchApp({ link: "/favourites" });
  await dragFavourite(2, 0);

  await relaunchApp({ link: "/favourites" });
  expect(favouriteNames()).toEqual(["Café", "Eye Clinic", "Pharmacy"]);
});

test("4. Content update", async () => {
  const host = await hostOf(riverside());
  await launchApp();
  await pullToRefresh();
  host.publish(SIX);
  await pullToRefresh();
  expect(screen.getByText("Updated to version 6.")).toBeOnTheScreen();

  await searchFor("vision centre");
  await tap(/^Vision Centre/);
  expect(screen.getByRole("heading", { name: "Vision Centre" })).toBeOnTheScreen();
  expect(picturesShown()).toEqual([expect.stringContaining("/guide/v6-")]);

  await tap("Home", TAB);
  await tap("Information");
  expect(screen.getByText("Content version 6")).toBeOnTheScreen();
});

test("5. Failed update", async () => {
  const host = await hostOf(SIX);
  host.fault = { on: /vision/, answer: ANSWERS.dropped };
  await launchApp();
  await pullToRefresh();
  expect(host.asked).toContain("images/vision.png");
  expect(disk.folders()).toEqual([]);
  expect(storage.record("syncState")).toEqual({
    contentVersion: 5,
    lastCheckedAt: expect.any(String),
    lastSuccessAt: null,
  });

  await tap("Information");
  expect(screen.getByText("Content version 5")).toBeOnTheScreen();
  await relaunchApp({ link: "/place/eye" });
  expect(screen.getByRole("heading", { name: "Eye Clinic" })).toBeOnTheScreen();
});

test("6. Alert banner", async () => {
  await hostOf(riverside());
  await launchApp();
  await tap("2 new alerts");
  await tap(/^Blood tests have moved, New/);
  await tap("Back");
  await tap("Back");
  expect(screen.getByRole("button", { name: "1 new alert" })).toBeOnTheScreen();
});

test("7. Offline video", async () => {
  network.setOnline(false);
  await hostOf(riverside());
  await launchApp();
  await tap("Video Guides");
  await tap(/^Car Park A to the Eye Clinic/);
  expect(screen.getByText("Videos need an internet connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(picturesShown()).toEqual(["asset:///images/to-eye.png"]);
  expect(video.players).toEqual([]);
});

test("8. Search", async () => {
  await hostOf(riverside());
  await launchApp();
  await searchFor("pha");
  expect(await screen.findByRole("heading", { name: "Places" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Pharmacy,/ })).toBeOnTheScreen();
});

test("9. Empty search", async () => {
  await hostOf(riverside());
  await launchApp();
  await searchFor("zzqq");
  const link = await screen.findByText("No match — suggest a new place?");
  await onDevice(() => fireEvent.press(link));
  expect(screen.getByRole("heading", { name: "Suggest a new place" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Proposed name")).toHaveDisplayValue("zzqq");
});

test("10. Suggestion validation", async () => {
  await hostOf(riverside());
  await launchApp({ link: "/place/eye" });
  await tap("Suggest change");
  await type("Details", "Wrong");
  await tap("Send");
  expect(screen.getByText("Details must be 10 to 1,000 characters. You have written 5.")).toBeOnTheScreen();
  expect(mail.composed).toEqual([]);
});

test("11. No mail account", async () => {
  mail.hasAccount = false;
  await hostOf(riverside());
  await launchApp();
  await tap("Information");
  await tap("Suggest a new place");
  await type("Proposed name", "Chapel");
  await type("Details", "It is beside the café.");
  await tap("Send");
  expect(screen.getByText("No email account on this device")).toBeOnTheScreen();

  await tap("Back");
  await tap("My suggestions");
  expect(screen.getByRole("button", { name: "Chapel, New place · 6 January 2027, Draft" })).toBeOnTheScreen();
});

test("12. Removed favourite", async () => {
  keepFavourites("eye", "pharmacy");
  await hostOf({ ...SIX, places: SIX.places.filter(({ id }) => id !== "eye") });
  await launchApp();
  await pullToRefresh();
  await tap("Favourites", TAB);
  expect(screen.getByText("Eye Clinic")).toBeOnTheScreen();
  expect(screen.getByText("No longer listed")).toBeOnTheScreen();

  await tap("Remove: Eye Clinic");
  expect(screen.queryByText("No longer listed")).toBeNull();
  expect(favouriteNames()).toEqual(["Pharmacy"]);
});
