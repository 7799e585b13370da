import { MODES } from "../content/categories.js";
import { listedPlaces } from "../content/lookup.js";
import { oncePer } from "../content/oncePer.js";
import { entranceSpot, placeSpot, stopSpot } from "../content/spots.js";
import { metresBetween } from "../geometry/flatGround.js";
import { isKnownShut } from "../hours/openState.js";
import { nearestOf } from "../routes/nearest.js";

/** The ways of arriving, in the order in which they are offered. */
export const ARRIVALS = { car: "Car", dropOff: "Dropped off", ...MODES, foot: "On foot" };

const DROP_OFF = /\b(drop.?off|set.?down|pick.?up|taxis?)\b/i;
const NOT_FOR_EVERY_CAR = /\b(blue badge|disabled|accessible|ambulances?|(bi|motor)?(cycle|bike)s?|charging)\b/i;

/** The spots at which each way of arriving sets people down. */
const arrivalSpots = oncePer(content => {
  const parking = listedPlaces(content)
    .filter(place => place.category === "parking" && !place.staffOnly && !NOT_FOR_EVERY_CAR.test(place.name))
    .map(placeSpot);
  const stops = content.transport.map(stopSpot);
  return new Map([
    ["car", parking.filter(spot => !DROP_OFF.test(spot.name))],
    ["dropOff", parking.filter(spot => DROP_OFF.test(spot.name))],
    ["anyStop", stops],
    ...Object.keys(MODES).map(mode => [mode, stops.filter(spot => spot.category === mode)]),
    ["foot", content.gettingHere.entrances.map(entranceSpot)],
  ]);
});

/**
 * The ways of arriving for which this campus lists somewhere to arrive.
 *
 * @example arrivalsOf(content) // ["car", "bus", "foot"]
 */
export const arrivalsOf = content => Object.keys(ARRIVALS).filter(way => arrivalSpots(content).get(way).length > 0);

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
