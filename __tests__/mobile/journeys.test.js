import { screen } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";
import { launchApp, TAB, tap, timePasses, type } from "../support/app.js";
import { shell, TABLET } from "../support/device/shell.js";
import { favouriteNames, keepFavourites } from "../support/favourites.js";
import { riverside, withPlace } from "../support/riverside.js";

// What someone with VoiceOver or TalkBack meets: roles, names, where the focus goes, and what is said.

const heading = name => screen.queryByRole("heading", { name });
const lastSaid = () => shell.announced.at(-1);

test("search, open a place, star it, and come back to the same result", async () => {
  await launchApp();
  await tap("Search", TAB);
  expect(shell.focused).toBe("Search");
  await type("Search the hospital", "pharmacy");
  await timePasses(1000);
  expect(lastSaid()).toBe("1 result");

  await tap(/^Pharmacy,/);
  expect(shell.focused).toBe("Pharmacy");
  await tap("Add to favourites");
  expect(lastSaid()).toBe("Added to favourites");
  await tap("Remove from favourites");
  expect(lastSaid()).toBe("Removed from favourites");

  await tap("Back");
  expect(shell.focused).toMatch(/^Pharmacy, Building 1/);
  await tap("Home", TAB);
  expect(shell.focused).toBe("Riverside Hospital");
});

test("from the map's list to a walk, the focus follows each question and the walk is read out", async () => {
  await launchApp({ link: "/map" });
  await tap("Show as a list");
  expect(shell.focused).toBe("On the map");
  await tap("Directions to Eye Clinic");
  expect(shell.focused).toBe("Where are you starting?");
  await tap(/^Car Park A/);
  expect(shell.focused).toBe("Directions");
  expect(lastSaid()).toMatch(/^\d+ min, \d+ m, /);
  await tap("To Eye Clinic, change");
  expect(shell.focused).toBe("Where are you going?");
});

test("a favourite's move and removal are read out", async () => {
  keepFavourites("eye", "pharmacy");
  await launchApp({ link: "/favourites" });
  await tap("Edit");
  await tap("Move up: Pharmacy");
  await tap("Remove: Pharmacy");
  expect(shell.announced).toEqual(["Moved to number 1", "Pharmacy removed"]);
});

test("a visit's missing answers and a change of month are read out, and saving moves to the visit", async () => {
  await launchApp({ link: "/plan-visit?place=eye" });
  await tap("Save visit");
  expect(shell.announced.slice(-2)).toEqual([expect.stringContaining("day"), expect.stringContaining("time")]);
  await tap("Later month");
  expect(lastSaid()).toBe("February 2027");
  await tap(/ 2 February$/);
  await type("Time", "1030");
  await tap("Save visit");
  expect(shell.focused).toBe("Your visit");
});

describe("on a tablet", () => {
  const statusBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.style;

  test("Emergency takes the focus beside Home and gives it back, and the status bar suits both", async () => {
    await launchApp({ window: TABLET });
    await tap("Emergency");
    expect([shell.focused, statusBarStyle()]).toEqual(["Emergency", "dark"]);
    await tap("Details of Emergency Department");
    await tap("Back");
    expect(shell.focused).toBe("Details of Emergency Department");
    await tap("Back");
    expect(statusBarStyle()).toBe("light");
  });

  test("a list keeps the only Back, and Close returns to the row last chosen", async () => {
    await launchApp({ link: "/contacts", window: TABLET });
    await tap(/^Appointments Line,/);
    await tap(/^Crisis Line,/);
    expect(shell.focused).toBe("Crisis Line");
    expect(screen.getAllByRole("button", { name: "Back" })).toHaveLength(1);
    await tap("Close");
    expect(shell.focused).toBe("Crisis Line, Mental health");
  });
});

test.each([true, false])("screens slide unless less motion is asked for (%s)", async reducesMotion => {
  shell.reducesMotion = reducesMotion;
  await launchApp({ link: "/emergency" });
  const still = screen.UNSAFE_queryAllByProps({ stackAnimation: "none" });
  expect(still.length > 0).toBe(reducesMotion);
});

test("a crash in a tab's first screen, which has no Back, can start again from Home", async () => {
  const report = jest.spyOn(console, "error").mockImplementation(() => {});
  keepFavourites("pharmacy");
  await launchApp({ content: withPlace(riverside(), "eye", { name: { not: "text" } }), link: "/search?q=eye" });
  expect(shell.focused).toBe("Something went wrong");
  expect(lastSaid()).toContain("Nothing that you saved is lost.");

  await tap("Start again from Home");
  expect(heading("Riverside Hospital")).toBeOnTheScreen();
  await tap("Favourites", TAB);
  expect(favouriteNames()).toEqual(["Pharmacy"]);
  report.mockRestore();
});
