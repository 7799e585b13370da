import { listedPlace } from "../../../core/content/lookup.js";
import { readHours } from "../../../core/hours/readHours.js";
import { arrivalsOf, bestArrival } from "../../../core/places/arrivals.js";
import { surroundings } from "../../../core/places/surroundings.js";
import { pointAt, riverside, WEDNESDAY_MORNING } from "../../support/riverside.js";

const NOW = { at: WEDNESDAY_MORNING, avoidSteps: false };

/** Riverside with more parking, right by the door of Outpatients. */
const withParking = fields =>
  riverside({
    places: [
      ...riverside().places,
      { id: "near", name: "Car Park B", category: "parking", ...pointAt(145, 75), ...fields },
    ],
  });
const startFor = (content, way) => bestArrival(content, listedPlace(content, "eye"), way, NOW)?.spot.ref;

test("a driver is sent to the car park with the shortest walk", () => {
  expect(startFor(withParking({}), "car")).toBe("near");
});

test.each([
  { staffOnly: true },
  { schedule: readHours("Weekends 9-5") },
  { name: "Blue Badge Parking" },
  { name: "Cycle Racks" },
  { name: "Outpatients Drop-off" },
])("but not to one that is %j", fields => {
  expect(startFor(withParking(fields), "car")).toBe("car-park-a");
});

test("only the ways of arriving that the campus has are offered", () => {
  const content = withParking({ name: "Outpatients Drop-off" });
  expect(arrivalsOf(riverside())).toEqual(["car", "bus", "foot"]);
  expect(arrivalsOf(content)).toEqual(["car", "dropOff", "bus", "foot"]);
  expect(arrivalsOf(withParking({ name: "Blue Badge Parking" }))).toContain("disabledBay");
  expect(["dropOff", "tram", "hovercraft"].map(way => startFor(content, way))).toEqual(["near", undefined, undefined]);
});

test("a place is offered nothing of its own kind", () => {
  const content = riverside();
  function offeredTo(id) {
    const { arrivals, amenities } = surroundings(content, listedPlace(content, id), NOW);
    return [...arrivals, ...amenities.map(each => each.nearest)].map(({ spot }) => spot.ref);
  }
  expect(offeredTo("eye")).toEqual(["entrance:main", "car-park-a", "stop:infirmary-road", "toilets", "cafe"]);
  expect(offeredTo("cafe")).not.toContain("cafe");
  expect(offeredTo("car-park-a")).toEqual(["entrance:main", "toilets", "cafe"]);
});
