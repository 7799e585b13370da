import { screen } from "@testing-library/react-native";
import { readHours } from "../../../core/hours/readHours.js";
import { launchApp, tap } from "../../support/app.js";
import { otherApps } from "../../support/device/otherApps.js";
import { riverside, withPlace } from "../../support/riverside.js";

const headings = () => screen.getAllByRole("heading").map(heading => heading.props.children);

test("one tap from Home gives the number, then the places, then the lines, and dials nothing", async () => {
  await launchApp();
  await tap("Emergency");

  expect(headings()).toEqual(["Emergency", "Emergency Department", "Urgent phone lines"]);
  ["Adults", "Building 2, Emergency Centre · Ground floor", "Open · 24 hours"].forEach(words =>
    expect(screen.getByText(words)).toBeOnTheScreen()
  );
  expect(screen.getByRole("button", { name: "Directions to Emergency Department" })).toBeOnTheScreen();
  expect(screen.queryByText("Appointments Line")).toBeNull();
  expect(otherApps.opened).toEqual([]);

  await tap(/^Call 999/);
  await tap("Call Crisis Line");
  expect(otherApps.opened).toEqual(["tel:999", "tel:01632960999"]);
});

test("an emergency place that is shut comes after those that are open", async () => {
  const hours = "Weekends 9am-5pm";
  const content = withPlace(riverside(), "eye", { category: "emergency", hours, schedule: readHours(hours) });
  await launchApp({ link: "/emergency", content });
  expect(headings().slice(1, 3)).toEqual(["Emergency Department", "Eye Clinic"]);
  expect(screen.getByText("Closed · opens Saturday 09:00")).toBeOnTheScreen();
});

test("where no line can be drawn, the building and phone still show", async () => {
  const content = withPlace(riverside({ paths: [] }), "ed", { phone: "01632 960200" });
  await launchApp({ link: "/emergency", content });
  expect(screen.queryByText("Directions")).toBeNull();
  expect(screen.getByText(/^Building 2/)).toBeOnTheScreen();
  await tap("Call Emergency Department, 01632 960200");
  expect(otherApps.opened).toEqual(["tel:01632960200"]);
});

test("with no emergency place or number, it says so, shows the team's note and guesses nothing", async () => {
  const emergencyNote = "Go to the County Hospital, two miles north.";
  const content = withPlace(riverside({ emergencyNumber: null, emergencyNote }), "ed", { active: false });
  await launchApp({ link: "/emergency", content });
  ["Call your local emergency number", /lists no emergency department/, emergencyNote].forEach(words =>
    expect(screen.getByText(words)).toBeOnTheScreen()
  );
  expect(screen.queryByRole("button", { name: /^Call \d/ })).toBeNull();
});
