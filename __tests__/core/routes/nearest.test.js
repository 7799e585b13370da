import { findSpot } from "../../../core/content/spots.js";
import { nearestNeeds } from "../../../core/places/surroundings.js";
import { hardToReach } from "../../../core/routes/reachability.js";
import { WEDNESDAY_MORNING, riverside } from "../../support/riverside.js";
import {
  CLINIC,
  DAYTIME,
  GATE,
  NIGHT,
  STREET,
  closing,
  doorOf,
  placeAt,
  sketch,
  walkOn,
  way,
} from "../../support/walks.js";

const nearest = (content, ref, category, options) =>
  nearestNeeds(content, findSpot(content, ref), { at: WEDNESDAY_MORNING, ...options }).find(
    ({ what }) => what === category
  ).nearest;
const toilets = (id, at, more) => placeAt(id, at, { category: "toilets", ...more });

describe("the nearest of a category", () => {
  test("is by the walk, not as the crow flies", () => {
    const content = sketch({
      paths: [STREET, way("far-bank", "300,100 300,130 0,130")],
      places: [GATE, toilets("over-the-river", [0, 130]), toilets("down-the-street", [160, 100])],
    });
    expect(nearest(content, "gate", "toilets")).toMatchObject({ spot: { ref: "down-the-street" }, minutes: 3 });
  });

  test("counts a change of floor", () => {
    const overhead = toilets("overhead", [100, 45], { buildingId: "A", floor: "1" });
    const downTheHall = toilets("down-the-hall", [85, 25], { buildingId: "A", floor: "0" });
    const content = sketch({ places: [CLINIC, overhead, downTheHall] });
    expect(nearest(content, "clinic", "toilets")).toMatchObject({ spot: { ref: "down-the-hall" }, sameFloor: true });
  });

  test("obeys the switch", () => {
    const content = sketch({
      paths: [STREET, way("flight", "0,100 0,120", { kind: "steps" })],
      places: [GATE, toilets("below", [0, 120]), toilets("level", [160, 100])],
    });
    expect(nearest(content, "gate", "toilets").spot.ref).toBe("below");
    expect(nearest(content, "gate", "toilets", { avoidSteps: true }).spot.ref).toBe("level");
  });

  test("is never for staff only, or unlisted", () => {
    const others = [{ staffOnly: true }, { active: false }].map((more, id) => toilets(`t${id}`, [100, 100], more));
    expect(nearest(sketch({ places: [GATE, ...others] }), "gate", "toilets")).toBeNull();
  });

  test("is one that is shut only when no other can be reached, and then says so", () => {
    const places = [GATE, toilets("by-day", [20, 100], DAYTIME), toilets("no-hours", [160, 100])];
    const atNight = some => nearest(sketch({ places: some }), "gate", "toilets", { at: NIGHT });
    expect(nearest(sketch({ places }), "gate", "toilets").spot.ref).toBe("by-day");
    expect(atNight(places)).toMatchObject({ spot: { ref: "no-hours" }, shut: false });
    expect(atNight(places.slice(0, 2))).toMatchObject({ spot: { ref: "by-day" }, shut: true });
  });

  test("takes the minutes that its directions show", () => {
    expect(nearest(riverside(), "eye", "food").minutes).toBe(walkOn(riverside(), "eye", "cafe").minutes);
  });

  test("is unknown on a campus with no paths", () => {
    expect(nearest(riverside({ paths: [] }), "eye", "food")).toBeNull();
  });
});

describe("the places that are hard to reach", () => {
  const named = content => hardToReach(content).map(({ place, reason }) => `${place.id}: ${reason}`);

  test("are those off the network, beyond steps, or above a lift too small for a wheelchair", () => {
    const content = sketch({
      paths: [STREET, way("flight", "0,100 0,120", { kind: "steps" })],
      doors: [doorOf("A", "lift", [100, 40], { kind: "lift", wheelchair: false })],
      places: [GATE, { ...CLINIC, floor: "1" }, placeAt("garden", [0, 125]), placeAt("lodge", [200, 300])],
    });
    expect(named(content)).toEqual(["clinic: needsSteps", "garden: needsSteps", "lodge: unreachable"]);
  });

  test("do not change with a passing closure, and are none without paths", () => {
    expect(named(riverside({ alerts: [closing("b2-main")] }))).toEqual([]);
    expect(named(riverside({ paths: [] }))).toEqual([]);
  });
});
