import { MODES } from "../content/categories.js";
import { listedPlaces } from "../content/lookup.js";
import { oncePer } from "../content/oncePer.js";
import { entranceSpot, placeSpot, stopSpot } from "../content/spots.js";
import { metresBetween } from "../geometry/flatGround.js";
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

/** The spots at which each way of arriving sets people down. */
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

const openSpots = (content, way, at) =>
  (arrivalSpots(content).get(way) ?? []).filter(({ item }) => !isKnownShut(content, item.schedule, at));

/**
 * Where to arrive for the shortest walk to a place, or null. `way` is one of ARRIVALS, or "anyStop".
 *
 * @example bestArrival(content, eyeClinic, "car", { at: now, avoidSteps: false }) // { spot: carParkA, minutes: 5, … }
 */
export const bestArrival = (content, place, way, options) =>
  nearestOf(content, placeSpot(place), openSpots(content, way, options.at), options);

/**
 * The closest spot to arrive at as the crow flies, for when no walk can be found. Null when the campus lists none.
 *
 * @example closestArrival(content, eyeClinic, "car", now).name // "Car Park A"
 */
export const closestArrival = (content, place, way, at) =>
  openSpots(content, way, at).sort((a, b) => metresBetween(place, a) - metresBetween(place, b))[0] ?? null;
