import { listedPlace } from "../../../core/content/lookup.js";
import { findSpot } from "../../../core/content/spots.js";
import { readHours } from "../../../core/hours/readHours.js";
import { arrivalsOf, bestArrival } from "../../../core/places/arrivals.js";
import { findingWarning, lackingText, surroundings } from "../../../core/places/surroundings.js";
import { offeredEnds } from "../../../core/routes/offeredEnds.js";
import { pointAt, riverside, WEDNESDAY_MORNING } from "../../support/riverside.js";
import { closing } from "../../support/walks.js";

const NOW = { at: WEDNESDAY_MORNING, avoidSteps: false };

/** Riverside with more parking, right by the door of Outpatients. */
const withParking = fields =>
  riverside({
    places: [
      ...riverside().places,
      { id: "near", name: "Car Park B", category: "parking", ...pointAt(145, 75), ...fields },
    ],
  });
const startFor = (content, way) => bestArrival(content, listedPlace(content, "eye"), way, NOW)?.ref;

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
    return [...arrivals, ...amenities].map(({ nearest }) => nearest.spot.ref);
  }
  expect(offeredTo("eye")).toEqual([
    "entrance:main",
    "car-park-a",
    "stop:infirmary-road",
    "toilets",
    "cafe",
    "pharmacy",
  ]);
  expect(offeredTo("cafe")).not.toContain("cafe");
  expect(offeredTo("car-park-a")).toEqual(["entrance:main", "toilets", "cafe", "pharmacy"]);
});

const aroundEye = (content, avoidSteps) => surroundings(content, listedPlace(content, "eye"), { ...NOW, avoidSteps });

test("disabled parking is offered beside the car park to someone who avoids steps", () => {
  const offered = avoidSteps =>
    aroundEye(withParking({ name: "Blue Badge Parking" }), avoidSteps).arrivals.map(({ what }) => what);
  expect(offered(true)).toEqual(["entrance", "disabled parking", "car park", "stop"]);
  expect(offered(false)).toEqual(["entrance", "car park", "stop"]);
});

test.each([
  [["b3-lift"], true, "No way without steps"],
  [["outpatients-path", "link"], false, "The way is closed"],
])("a place cut off by closing %j keeps its starts, and says why", (closes, avoidSteps, why) => {
  const { arrivals, amenities } = aroundEye(riverside({ alerts: [closing(...closes)] }), avoidSteps);
  expect(arrivals.map(findingWarning)).toEqual([why, why, why]);
  expect(amenities.map(findingWarning)).toEqual(["", why, why]);
});

test("what the guide lacks is named", () => {
  const { amenities } = aroundEye(riverside({ places: [listedPlace(riverside(), "eye")] }));
  expect(lackingText(amenities)).toBe("This guide lists no toilets, food or pharmacy within reach.");
});

test("the starts on offer come closest first to the other end", () => {
  const content = withParking({});
  const carParksFor = ref =>
    offeredEnds(content, { visited: [], favourites: [], other: findSpot(content, ref) })
      .find(({ title }) => title === "Car parks")
      .spots.map(spot => spot.ref);
  expect(carParksFor("eye")).toEqual(["near", "car-park-a"]);
  expect(carParksFor("entrance:main")).toEqual(["car-park-a", "near"]);
});
