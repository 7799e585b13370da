import { fireEvent, screen } from "@testing-library/react-native";
import { launchApp, onDevice, relaunchApp, TAB, tap, timePasses, type } from "../../support/app.js";
import { otherApps } from "../../support/device/otherApps.js";
import { shell, TABLET } from "../../support/device/shell.js";
import { hostOf, pullToRefresh } from "../../support/hosting.js";
import { directoryOf } from "../../support/lakeside.js";
import { riverside, withPlace } from "../../support/riverside.js";

const FIELD = "Search the hospital";
const button = name => screen.queryByRole("button", { name });
const heading = name => screen.queryByRole("heading", { name });
const rowsOf = name => screen.queryAllByRole("button", { name });
const bloodRooms = length => directoryOf(Array.from({ length }, (_, at) => ({ name: `Blood Room ${at + 1}` })));

async function searchFor(text) {
  await type(FIELD, text);
  await timePasses(200);
}

test("a row says why it was found, where it is, whether it is open and its alert, and can be called", async () => {
  await launchApp({ content: withPlace(riverside(), "bloods", { phone: "01632 960153" }), link: "/search" });
  await searchFor("blood tset");
  const row = "Phlebotomy, Also called blood test, Building 3 · Ground floor, Open, Alert: Blood tests have moved";
  expect(button(row)).toBeOnTheScreen();
  expect(heading("Alerts")).toBeOnTheScreen();
  expect(shell.announced).toContain("2 results");

  await tap("Call Phlebotomy");
  expect(otherApps.opened).toEqual(["tel:01632960153"]);
  expect(button("Directions to Phlebotomy")).toBeOnTheScreen();
});

test("every kind of result opens that very item, and the query is there on coming back", async () => {
  await launchApp({ link: "/search" });
  for (const [query, row, title] of [
    ["eye", /^Eye Clinic/, "Eye Clinic"],
    ["eyes", /^Car Park A to the Eye Clinic/, "Car Park A to the Eye Clinic"],
    ["menu", /^New café menu/, "New café menu"],
    ["crisis", /^Crisis Line/, "Crisis Line"],
    ["42", /^Infirmary Road/, "Infirmary Road"],
    ["building 3", /^Building 3, Outpatients/, /Outpatients/],
    ["main gate", /^Main Gate/, "Main Gate"],
    ["my suggestions", "Open My suggestions", "My suggestions"],
  ]) {
    await searchFor(query);
    await tap(row);
    expect(heading(title)).toBeOnTheScreen();
    await tap("Back");
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(query);
  }
});

test("emergency words raise the card, which dials only when tapped", async () => {
  await launchApp({ link: "/search?q=chest%20pain" });
  expect(otherApps.opened).toEqual([]);
  await tap(/^Call 999/);
  expect(otherApps.opened).toEqual(["tel:999"]);

  await searchFor("pain clinic");
  expect(button(/^Call 999/)).toBeNull();
  await tap("Need urgent help?");
  expect(heading("Emergency")).toBeOnTheScreen();
});

test("a word that was left out is named", async () => {
  await launchApp({ link: "/search" });
  await searchFor("Eye Clinic, St Mary's");
  expect(screen.getByText("These results leave out “St Mary's”")).toBeOnTheScreen();
  expect(shell.announced.at(-1)).toContain("St Mary's");
});

test("no match offers the switchboard and urgent help, and carries the query into the form", async () => {
  await launchApp({ link: "/search?q=zzqq" });
  await tap("Call the switchboard");
  expect(otherApps.opened).toEqual(["tel:01632960000"]);
  expect(button("Need urgent help?")).toBeOnTheScreen();
  await tap("No match — suggest a new place?");
  expect(screen.getByLabelText("Proposed name")).toHaveDisplayValue("zzqq");
});

test("a long group folds, and folds again for the next query", async () => {
  await launchApp({ content: bloodRooms(9), link: "/search?q=blood" });
  expect(rowsOf(/^Blood Room/)).toHaveLength(4);
  expect(heading("Alerts")).toBeOnTheScreen();
  await tap("Show all 9 in Places");
  expect(rowsOf(/^Blood Room/)).toHaveLength(9);
  await searchFor("bloo");
  expect(rowsOf(/^Blood Room/)).toHaveLength(4);
});

test("with nothing to search for it offers categories and an A to Z", async () => {
  await launchApp({ link: "/search?q=p" });
  await tap("Food", "checkbox");
  expect(button(/^Café/)).toBeOnTheScreen();
  expect(button(/^Pharmacy/)).toBeNull();

  await tap("All categories");
  await tap("A to Z", "checkbox");
  await tap("Starting with P", "checkbox");
  expect(button(/^Pharmacy/)).toBeOnTheScreen();
  expect(button(/^Café/)).toBeNull();
});

test("the A to Z of 2,000 places draws only its first rows", async () => {
  await launchApp({ content: bloodRooms(2000), link: "/search" });
  await tap("A to Z", "checkbox");
  expect(button(/^Blood Room 1,/)).toBeOnTheScreen();
  expect(rowsOf(/^Blood Room/).length).toBeLessThan(40);
});

test("recent results outlast the app, and can be cleared", async () => {
  await launchApp({ link: "/search?q=pha" });
  await tap(/^Pharmacy/);
  await relaunchApp({ link: "/search" });
  expect(button(/^Pharmacy, Building 1/)).toBeOnTheScreen();
  await tap("Clear recent results");
  expect(heading("Recent")).toBeNull();
});

test("a link replaces the query, and Home's pill starts afresh", async () => {
  await launchApp({ link: "/search" });
  await searchFor("eye");
  await onDevice(() => shell.followLink("/search?q=chemist"));
  expect(await screen.findByRole("button", { name: /^Pharmacy/ })).toBeOnTheScreen();

  await tap("Home", TAB);
  await tap("Find a clinic, ward or service");
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("");
});

test("results that are showing follow a content update", async () => {
  const host = await hostOf(riverside());
  await launchApp({ link: "/search?q=ophthalmology" });
  host.publish(withPlace(riverside({ version: 6 }), "eye", { name: "Eye Centre" }));
  await tap("Home", TAB);
  await pullToRefresh();
  await tap("Search", TAB);
  expect(button(/^Eye Centre/)).toBeOnTheScreen();
});

test("the start of a walk is chosen with the same search, among spots alone", async () => {
  await launchApp({ link: "/route?to=eye" });
  await onDevice(() => void fireEvent.changeText(screen.getByRole("searchbox"), "parking lot"));
  await timePasses(200);
  expect(heading("Videos")).toBeNull();
  expect(button("Directions to Car Park A")).toBeNull();
  await tap(/^Car Park A, Also called parking lot/);
  expect(button(/^From.*Car Park A/)).toBeOnTheScreen();
});

test("on a tablet the results stay beside what was opened", async () => {
  await launchApp({ link: "/search?q=ph", window: TABLET });
  await tap(/^Pharmacy, Building 1/);
  await tap(/^Phlebotomy, Building 3/);
  expect(heading("Phlebotomy")).toBeOnTheScreen();
  expect(heading("Pharmacy")).toBeNull();
});
