import { screen } from "@testing-library/react-native";
import { DAY } from "../../core/time/campusClock.js";
import { localPushChannel } from "../../mobile/services/pushChannel.js";
import { launchApp, onDevice, TAB, tap, timePasses } from "../support/app.js";
import { network } from "../support/device/network.js";
import { shell, TABLET } from "../support/device/shell.js";
import { favouriteNames, keepFavourites } from "../support/favourites.js";
import { ANSWERS } from "../support/faultyHost.js";
import { hostOf } from "../support/hosting.js";
import { riverside, withPlace } from "../support/riverside.js";

const heading = name => screen.queryByRole("heading", { name });

describe("updates", () => {
  const pushChannel = localPushChannel();

  test.each([
    ["a push", () => pushChannel.fire({ type: "content-updated", version: 7 })],
    ["returning to the front", () => ["background", "active"].forEach(shell.setAppState)],
  ])("are looked for at launch, and on %s", async (_, trigger) => {
    const host = await hostOf(riverside({ version: 6 }));
    await launchApp({ link: "/information", pushChannel });
    await screen.findByText("Content version 6");
    host.publish(riverside({ version: 7 }));
    await onDevice(trigger);
    expect(await screen.findByText("Content version 7")).toBeOnTheScreen();
  });

  test("Check for updates says what happened", async () => {
    const host = await hostOf(riverside());
    await launchApp({ link: "/information" });
    await tap("Check for updates");
    await screen.findByText("The guide is up to date.");
    expect(screen.getByText(/^6 January 2027, 10:0\d$/)).toBeOnTheScreen();

    host.publish(riverside({ version: 6 }));
    host.fault = { on: /manifest/, answer: ANSWERS.signInPage };
    await tap("Check for updates");
    await screen.findByText(/This Wi-Fi may need you to sign in. You still have version 5./);

    host.fault = null;
    await tap("Check for updates");
    expect(await screen.findByText("Updated to version 6.")).toBeOnTheScreen();
  });

  test("an open screen survives its place being removed", async () => {
    const host = await hostOf(riverside());
    await launchApp({ link: "/place/eye", pushChannel });
    host.publish(withPlace(riverside({ version: 6 }), "eye", { active: false }));
    await onDevice(() => pushChannel.fire({ type: "content-updated", version: 6 }));
    await screen.findByRole("heading", { name: "No longer listed" });
    await tap("Back");
    expect(heading("Riverside Hospital")).toBeOnTheScreen();
  });

  test.each(["/place/eye", "/route?from=car-park-a&to=eye"])(
    "%s says how old the guide is after a week",
    async link => {
      network.setOnline(false);
      await launchApp({ link });
      await timePasses(4 * DAY);
      expect(screen.queryByText(/last checked/)).toBeNull();
      await timePasses(DAY);
      expect(screen.getByText("This guide was last checked 7 days ago. Things may have changed.")).toBeOnTheScreen();
    }
  );
});

describe("a list and its details", () => {
  beforeEach(() => keepFavourites("eye", "pharmacy"));

  test("are side by side on a tablet, where another choice replaces the details", async () => {
    await launchApp({ link: "/favourites", window: TABLET });
    await tap(/^Eye Clinic,/);
    await tap(/^Pharmacy, Building/);
    expect(heading("Favourites")).toBeOnTheScreen();
    expect(heading("Pharmacy")).toBeOnTheScreen();

    await tap("Back");
    expect(screen.getByText("Choose a favourite to see it here")).toBeOnTheScreen();
  });

  test("take turns on a phone", async () => {
    await launchApp({ link: "/favourites" });
    await tap(/^Eye Clinic,/);
    expect(heading("Eye Clinic")).toBeOnTheScreen();
    expect(heading("Favourites")).toBeNull();
  });
});

describe("links", () => {
  test("open a screen while the app is running, with Home behind it", async () => {
    await launchApp({ link: "/favourites" });
    await onDevice(() => shell.followLink("/contact/bookings"));
    expect(heading("Appointments Line")).toBeOnTheScreen();
    await tap("Back");
    expect(heading("Riverside Hospital")).toBeOnTheScreen();
  });

  test.each([
    ["/no-such-screen", "Riverside Hospital"],
    ["/place/%E0%A4%A", "Riverside Hospital"],
    ["/stop/gone", "No longer listed"],
  ])("%s shows %s", async (link, name) => {
    await launchApp({ link });
    expect(heading(name)).toBeOnTheScreen();
  });
});

test("a crash in one screen shows a way back, and loses nothing", async () => {
  const report = jest.spyOn(console, "error").mockImplementation(() => {});
  keepFavourites("eye");
  await launchApp({ content: { ...riverside(), videos: [{ id: "broken", title: { not: "text" } }] } });
  await tap("Video Guides");
  expect(heading("Something went wrong")).toBeOnTheScreen();

  await tap("Back");
  await tap("Favourites", TAB);
  expect(favouriteNames()).toEqual(["Eye Clinic"]);
  report.mockRestore();
});
