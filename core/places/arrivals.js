import { MODES } from "../content/categories.js";
import { listedPlaces } from "../content/lookup.js";
import { oncePer } from "../content/oncePer.js";
import { entranceSpot, placeSpot, stopSpot } from "../content/spots.js";
import { closestFirst } from "../geometry/flatGround.js";
import { isKnownShut } from "../hours/openState.js";
import { nearestOf } from "../routes/nearest.js";

/** The ways of arriving, in the order in which they are offered. */
export const ARRIVALS = {
  car: "Car",
  disabledBay: "Disabled parking",
  dropOff: "Dropped off",
  ...MODES,
  foot: "On foot",
};

/** @example needsParking("bus") // false */
export const needsParking = way => way === "car" || way === "disabledBay";

/** No category tells a car park from a drop-off point or a cycle rack, so the name has to. */
function wayServedBy({ name, category, buildingId, staffOnly }) {
  const isParking = category === "parking";
  if (staffOnly || (buildingId && !isParking)) return null;
  if (/\b(ambulances?|(bi|motor)?(cycle|bike)s?|charging)\b/i.test(name)) return null;
  if (/\b(drop.?off|set.?down|taxis?)\b/i.test(name)) return "dropOff";
  if (!isParking) return null;
  return /\b(blue badge|disabled|accessible)\b/i.test(name) ? "disabledBay" : "car";
}

const arrivalSpots = oncePer(content => {
  const roadside = listedPlaces(content).filter(wayServedBy).map(placeSpot);
  const stops = content.transport.map(stopSpot);
  return new Map([
    ...["car", "disabledBay", "dropOff"].map(way => [way, roadside.filter(spot => wayServedBy(spot.item) === way)]),
    ...Object.keys(MODES).map(mode => [mode, stops.filter(spot => spot.category === mode)]),
    ["anyStop", stops],
    ["foot", content.gettingHere.entrances.map(entranceSpot)],
  ]);
});

/**
 * The ways of arriving for which this campus lists somewhere to arrive. People drive and walk to any hospital.
 *
 * @example arrivalsOf(content) // ["car", "bus", "foot"]
 */
export const arrivalsOf = content =>
  Object.keys(ARRIVALS).filter(way => ["car", "foot"].includes(way) || arrivalSpots(content).get(way).length > 0);

/**
 * The spots at which a way of arriving sets people down. `way` is one of ARRIVALS, or "anyStop".
 *
 * @example spotsToArriveBy(content, "car") // [carParkA, carParkB]
 */
export const spotsToArriveBy = (content, way) => arrivalSpots(content).get(way) ?? [];

/**
 * The open spot to arrive at with the shortest walk to a place or, when no walk is found, the closest. Null with none.
 *
 * @example bestArrival(content, eyeClinic, "car", { at: now, avoidSteps: false }).name // "Car Park A"
 */
export function bestArrival(content, place, way, options) {
  const open = spotsToArriveBy(content, way).filter(({ item }) => !isKnownShut(content, item.schedule, options.at));
  return nearestOf(content, placeSpot(place), open, options)?.spot ?? closestFirst(place, open)[0] ?? null;
}
