import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launchApp, onDevice, relaunchApp, TAB, tap, timePasses } from "../../support/app.js";
import { network } from "../../support/device/network.js";
import { otherApps } from "../../support/device/otherApps.js";
import { storage } from "../../support/device/storage.js";
import { video } from "../../support/device/video.js";
import { keepEveryRecord } from "../../support/everyRecord.js";
import { hostOf } from "../../support/hosting.js";
import { riverside } from "../../support/riverside.js";

const button = name => screen.queryByRole("button", { name });

test("each tile on Home opens its screen", async () => {
  await launchApp();
  expect(screen.getByRole("heading", { name: "Riverside Hospital" })).toBeOnTheScreen();
  for (const name of ["Getting Here", "Video Guides", "Alerts", "Contacts", "Public Transport", "Information"]) {
    await tap(name);
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
    await tap("Back");
  }
});

test("Getting Here hands an entrance to the map app, and offline shows only its text", async () => {
  await launchApp({ link: "/getting-here" });
  await tap("Open in maps: Main Gate");
  expect(otherApps.opened).toEqual([
    Platform.OS === "ios"
      ? "https://maps.apple.com/?ll=52.198381,-1.499413&q=Main%20Gate"
      : "geo:0,0?q=52.198381,-1.499413(Main%20Gate)",
  ]);

  await onDevice(() => network.setOnline(false));
  expect(button(/Open in maps/)).toBeNull();
  for (const text of ["1 Infirmary Road", "Park in Car Park A.", "52.19838, -1.49941"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe("Alerts", () => {
  const listed = () => screen.getAllByRole("button", { name: / 202\d/ }).map(row => row.props.accessibilityLabel);

  test("are newest first, new until opened, and lead to their places", async () => {
    await launchApp({ link: "/alert/cafe-hours" });
    await relaunchApp({ link: "/alerts" });
    expect(listed()).toEqual([
      "Blood tests have moved, New, 4 January 2027, Phlebotomy is now in Outpatients.",
      "New café menu, 1 December 2026, Hot food is served all day.",
    ]);
    await tap("Phlebotomy");
    expect(screen.getByRole("heading", { name: "Phlebotomy" })).toBeOnTheScreen();
  });

  test("come and go at their times while Home is showing", async () => {
    const alerts = [
      { id: "drill", title: "Fire drill", startsAt: "2027-01-06T10:05:30Z", endsAt: "2027-01-06T11:00:00Z" },
    ];
    await launchApp({ content: riverside({ alerts }) });
    await timePasses(5 * 60000);
    expect(button(/new alert/)).toBeNull();
    await timePasses(30000);
    expect(button("1 new alert")).toBeOnTheScreen();
    await timePasses(55 * 60000);
    expect(button(/new alert/)).toBeNull();
  });
});

describe("Contacts", () => {
  test("hand a number to the dialler and an address to the mail app", async () => {
    await launchApp({ link: "/contacts" });
    expect(button("Appointments Line, Outpatient bookings, Mon-Fri 08:00-18:00")).toBeOnTheScreen();
    await tap("01632 960001");
    await tap("appointments@example.org");
    expect(otherApps.opened).toEqual(["tel:01632960001", "mailto:appointments@example.org"]);
  });

  test("offer the number to copy on a device that cannot dial", async () => {
    otherApps.refuses = true;
    await launchApp({ link: "/contact/bookings" });
    await tap("Call 01632 960001");
    await tap("Copy number");
    expect(otherApps.clipboard).toBe("01632 960001");
  });
});

test("Public Transport lists stops by mode, an unknown one last, and shows a stop on the map", async () => {
  const [bus] = riverside().transport;
  const transport = [
    { ...bus, id: "pier", mode: "ferry", stopName: "Pier" },
    { ...bus, id: "central", mode: "train", stopName: "Central" },
    bus,
  ];
  await launchApp({ link: "/transport", content: riverside({ transport }) });
  const headings = screen.getAllByRole("heading").map(heading => heading.props.children);
  expect(headings).toEqual(["Public Transport", "Bus", "Train", "Other transport"]);
  expect(button("Infirmary Road, Bus · 42, X5, 1 min walk to an entrance, Every ten minutes.")).toBeOnTheScreen();

  await tap("Show on map: Infirmary Road");
  expect(screen.getByRole(TAB, { name: "Map" })).toBeSelected();
  expect(await screen.findAllByText("Infirmary Road")).not.toHaveLength(0);
});

test.each([
  ["fails", () => onDevice(() => video.players[0].report("error"))],
  ["never starts", () => timePasses(15000)],
])("a video that %s offers Retry, which streams it again", async (_, goWrong) => {
  const host = await hostOf(riverside());
  await launchApp({ link: "/videos" });
  await tap("Car Park A to the Eye Clinic, From Car Park A to Eye Clinic, 1 min 10 s");
  await goWrong();
  await tap("Retry");
  await onDevice(() => video.players[1].report("readyToPlay"));
  expect(video.players[1]).toMatchObject({ source: `${host.url}videos/to-eye.mp4`, playing: true });

  await timePasses(15000);
  expect(button("Retry")).toBeNull();
});

test("Delete my data asks first, then leaves no record and no trace on Home", async () => {
  keepEveryRecord();
  await launchApp({ link: "/information" });
  await tap("Delete my data");
  await tap("Cancel");
  expect(storage.record("favourites")).toHaveLength(1);

  await tap("Delete my data");
  await tap("Delete everything");
  expect([...storage.items.keys()]).toEqual([]);
  expect(button("2 new alerts")).toBeOnTheScreen();
  expect(screen.queryByText(/Eye Clinic/)).toBeNull();
});
