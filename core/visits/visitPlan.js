import { floorLevel } from "../content/floors.js";
import { listedPlace } from "../content/lookup.js";
import { whatBecameOf } from "../content/remembered.js";
import { placeSpot } from "../content/spots.js";
import { bestArrival, needsParking } from "../places/arrivals.js";
import { findWalk } from "../routes/findWalk.js";
import { hasWalks } from "../routes/network.js";
import { MINUTE } from "../time/campusClock.js";
import { visitClock, visitInstant } from "./visitTime.js";

const MINUTES_FOR = { parking: 10, lift: 3, desk: 5 };
const SLOW_WALKER = 1.5;
const ROUND_TO = 5 * MINUTE;

function timing(content, { visit, place, walk, parked }) {
  const needsLift = place.floor !== "" && floorLevel(place.floor) !== 0;
  const allowed = {
    parking: needsParking(visit.arrival) && !parked ? MINUTES_FOR.parking : 0,
    walk: Math.ceil(walk.minutes * SLOW_WALKER),
    lift: needsLift ? MINUTES_FOR.lift : 0,
    desk: MINUTES_FOR.desk,
  };
  const latest = Object.values(allowed).reduce((at, minutes) => at - minutes * MINUTE, visitInstant(content, visit));
  return { allowed, arriveBy: visitClock(content, latest - (latest % ROUND_TO)) };
}

/** A car left on another day says nothing of where this visit starts. */
function carParkUsed(content, visit, car) {
  const isForVisit =
    car && needsParking(visit.arrival) && visitClock(content, Date.parse(car.parkedAt)).day === visit.day;
  return isForVisit ? listedPlace(content, car.placeId) : null;
}

/**
 * How a visit will go by the guide as it is now, with the closures and hours of the visit's own time.
 * - `place` is null when it is no longer listed, and `moved` says that it is not where it was.
 * - `start` is the spot to arrive at and `walk` the way from it; each is null when the guide has none.
 * - `parked` says that the user's `car` is already there.
 * - `arriveBy` and the minutes `allowed` for each part come with a walk that was found.
 *
 * @example visitPlan(content, visit, { avoidSteps, car }).arriveBy // { day: "2027-01-07", minutes: 600 }
 */
export function visitPlan(content, visit, { avoidSteps, car }) {
  const at = visitInstant(content, visit);
  const { place, moved } = whatBecameOf(content, visit);
  if (!place) return { visit, at, place, moved, start: null, walk: null };

  const options = { at, avoidSteps };
  const carPark = carParkUsed(content, visit, car);
  const startFor = way => bestArrival(content, place, way, options);
  const start = carPark ? placeSpot(carPark) : (startFor(visit.arrival) ?? startFor("foot"));
  const walk = start && hasWalks(content) ? findWalk(content, start, placeSpot(place), options) : null;
  const plan = { visit, at, place, moved, start, walk, parked: Boolean(carPark) };
  return walk?.found ? { ...plan, ...timing(content, plan) } : plan;
}

/**
 * Whether the time to be at a plan's start has gone or, where none is known, the time of the visit itself.
 *
 * @example mayBeLate(content, planForHalfPastTen, tenTwenty) // true
 */
export const mayBeLate = (content, { visit, arriveBy }, at) => at >= visitInstant(content, arriveBy ?? visit) + MINUTE;
