import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { MINUTE } from "../../../core/time/campusClock.js";
import { launchApp, onDevice, relaunchApp, tap, timePasses, type } from "../../support/app.js";
import { calendar } from "../../support/device/calendar.js";
import { otherApps } from "../../support/device/otherApps.js";
import { TABLET } from "../../support/device/shell.js";
import { riverside, withPlace } from "../../support/riverside.js";

const button = name => screen.queryByRole("button", { name });
const sees = (...texts) => texts.forEach(words => expect(screen.getByText(words)).toBeOnTheScreen());

async function fillIn(day, time) {
  await tap(day);
  await type("Time", time);
}

async function planTomorrow(options) {
  await launchApp({ link: "/place/eye", ...options });
  await tap("Plan a visit");
  await fillIn(/^Thursday,? 7 January/, "1030");
  await tap("Save visit");
}

afterEach(() => jest.restoreAllMocks());

test("a planned visit is on Home after a relaunch, one tap from its line", async () => {
  const content = withPlace(riverside(), "eye", { beforeYouCome: "Bring your glasses." });
  await planTomorrow({ content });
  sees("By 10:00 · Car Park A", /^This allows 10 min to park/);

  await relaunchApp({ content });
  sees("Your visit · Tomorrow, 10:30", "Be at Car Park A by 10:00 · 5 min walk", "Bring your glasses.");
  sees("Check the hospital and building on your letter.");
  await tap("Directions to Eye Clinic");
  expect(await screen.findByRole("button", { name: /^From.*Car Park A/ })).toBeOnTheScreen();
});

test("the form says what is missing, and a double tap saves one visit", async () => {
  await launchApp({ link: "/plan-visit?place=eye" });
  expect(button(/^Tuesday,? 5 January/)).toBeNull();
  await tap("Save visit");
  sees("Choose the day of your visit", /^Type the time/);

  await tap("Later month");
  await fillIn(/^Monday,? 1 February/, "2.30");
  expect(screen.getByRole("radio", { name: "14:30 afternoon" })).toBeChecked();
  const save = button("Save visit");
  await onDevice(() => [save, save].forEach(control => fireEvent.press(control)));

  await relaunchApp({ link: "/visits" });
  expect(screen.getAllByRole("button", { name: /^Eye Clinic, Monday,? 1 February, 14:30/ })).toHaveLength(1);
});

test("a time that is as likely morning as evening has to be chosen", async () => {
  await launchApp({ link: "/plan-visit?place=eye" });
  await fillIn(/^Thursday,? 7 January/, "645");
  await tap("Save visit");
  sees("Choose which time you mean");
  await tap("06:45 morning", "radio");
  await tap("Save visit");
  sees("Tomorrow, 06:45");
});

test("a time that has just gone is cautioned against", async () => {
  await launchApp({ link: "/plan-visit?place=eye" });
  await fillIn(/today/, "930");
  sees("That time has passed. Save it only if you are running late.");
});

test("a visit can be changed, and warns when the place is shut then", async () => {
  await planTomorrow();
  await tap("Change this visit");
  await tap("22:30 evening", "radio");
  await tap("Bus", "radio");
  await tap("Save visit");
  sees("Tomorrow, 22:30", "Eye Clinic is closed then", /^By 22:\d\d · Infirmary Road bus stop/, "Every ten minutes.");

  await tap("Back");
  expect(button("Plan a visit")).toBeOnTheScreen();
});

test("several visits are listed beside the chosen one on a tablet, and a deleted one can be had back", async () => {
  await planTomorrow();
  await relaunchApp({ link: "/plan-visit?place=bloods" });
  await fillIn(/^Wednesday,? 6 January, today/, "1115");
  await tap("Save visit");

  await relaunchApp({ window: TABLET });
  await tap("All 2 visits");
  await tap("Eye Clinic, Tomorrow, 10:30");
  expect(button("Phlebotomy, Today, 11:15, Blood tests have moved")).toBeOnTheScreen();
  await tap("Delete this visit");
  expect(button(/^Eye Clinic/)).toBeNull();
  await tap("Undo");
  expect(button("Eye Clinic, Tomorrow, 10:30")).toBeOnTheScreen();
});

test("a visit stays on Home for someone who is late, and is then among the past ones", async () => {
  await planTomorrow();
  await relaunchApp({ at: Date.parse("2027-01-07T11:30Z") });
  sees("Your visit · Today, 10:30", "Running late?", "5 min walk from Car Park A");
  await tap("Call Eye Clinic");
  expect(otherApps.opened).toEqual(["tel:01632960114"]);

  await timePasses(120 * MINUTE);
  await tap("Your visits, None coming up");
  await tap("Eye Clinic, Today, 10:30");
  sees("The time of this visit has passed.");
});

test("Home says when the place has since moved, or gone", async () => {
  await planTomorrow();
  await relaunchApp({ content: withPlace(riverside({ version: 6 }), "eye", { floor: "2" }) });
  sees("Eye Clinic has moved");

  await relaunchApp({ content: withPlace(riverside({ version: 7 }), "eye", { active: false }) });
  sees("Eye Clinic is no longer listed", "Call the switchboard");
  expect(button(/^Directions/)).toBeNull();
});

test("the calendar's own dialog gets the visit at the campus's time, asking leave only where it must", async () => {
  await planTomorrow({ content: riverside({ timeZone: "America/New_York" }) });
  const version = jest.spyOn(Platform, "Version", "get").mockReturnValue("17.0");
  await tap("Add to calendar");
  expect(calendar.asked).toBe(false);
  expect(calendar.offered).toMatchObject([
    {
      title: "Eye Clinic",
      startDate: new Date("2027-01-07T15:30Z"),
      location: "Riverside Hospital · Building 3, Outpatients · Floor 1",
      notes: expect.stringContaining("Be at Car Park A by 10:00"),
    },
  ]);

  version.mockReturnValue("16.7");
  calendar.refuses = true;
  await tap("Add to calendar");
  expect(calendar.asked).toBe(Platform.OS === "ios");
  sees(/^The calendar did not open/);
});

test("“I parked here” puts the way back on Home, until it is forgotten", async () => {
  await launchApp({ link: "/place/car-park-a" });
  await tap("I parked here", "checkbox");
  expect(screen.getByRole("checkbox", { name: "I parked here" })).toBeChecked();

  await relaunchApp();
  await tap("Forget where I parked");
  expect(button(/^Back to my car/)).toBeNull();
  await tap("Undo");
  await tap(/^Back to my car, Car Park A · Today, 10:0\d/);
  await tap(/^Main Gate/);
  expect(await screen.findByRole("button", { name: /^To.*Car Park A/ })).toBeOnTheScreen();
});
