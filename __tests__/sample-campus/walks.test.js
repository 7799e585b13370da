import { listedPlaces } from "../../core/content/lookup.js";
import { findSpot } from "../../core/content/spots.js";
import { findWalk } from "../../core/routes/findWalk.js";
import { readCampus } from "../../publisher/campus/readCampus.js";

const MORNING = Date.parse("2027-01-06T10:00Z");
const NIGHT = Date.parse("2027-01-06T23:30Z");

let content;
beforeAll(async () => {
  ({ content } = await readCampus("sample-campus", { at: MORNING }));
});

const walk = (from, to, options) =>
  findWalk(content, findSpot(content, from), findSpot(content, to), { at: MORNING, avoidSteps: true, ...options });
const wordsOf = ({ steps }) => steps.map(step => step.text).join("\n");

test.each([
  ["by day", MORNING],
  ["at night", NIGHT],
])("every place is reached from the Main Entrance on mapped paths without steps %s", (_, at) => {
  const isReached = ({ found, stretches }) => found && stretches.every(stretch => !stretch.approximate);
  const missed = listedPlaces(content).filter(place => !isReached(walk("entrance:main", place.id, { at })));
  expect(missed.map(place => place.id)).toEqual([]);
});

test("the way to the Eye Clinic has steps, and a longer ramp beside them", () => {
  const [bySteps, byRamp] = [false, true].map(avoidSteps => walk("car-park-a", "eye-clinic", { avoidSteps }));
  expect([bySteps.access, byRamp.access]).toEqual(["hasSteps", "stepFree"]);
  expect(byRamp.metres).toBeGreaterThan(bySteps.metres);
});

test("the Memory Clinic's door is not known to be step-free", () => {
  expect(walk("car-park-a", "memory-clinic").access).toBe("avoidsKnownSteps");
});

test("a link corridor leads to the wards", () => {
  expect(wordsOf(walk("main-reception", "ward-7"))).toContain("Tower Link");
});

test("Maternity is entered by its night door only at night", () => {
  expect(wordsOf(walk("car-park-a", "maternity", { at: NIGHT }))).toContain("Night Door");
  expect(wordsOf(walk("car-park-a", "maternity"))).not.toContain("Night Door");
});

test.each([
  ["boardwalk-closed", "car-park-a", "oncology"],
  ["east-door-shut", "blue-badge-parking", "fracture-clinic"],
])("the alert %s changes the walk from %s to %s", (alertId, from, to) => {
  expect(walk(from, to).closures.map(alert => alert.id)).toEqual([alertId]);
});
