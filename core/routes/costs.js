import { METRES_A_SECOND, secondsInside } from "./course.js";

/** To the search, a metre outdoors with no path costs this many, since it may cross a kerb, a bank or a fence. */
const GAP_COST = 3;

/** Of two ways that are about as long, the one that keeps out of other buildings is the easier to follow. */
const THROUGH_BUILDING_COST = 1.02;

// What the search adds to a way in, so that it is taken only when that saves a lot or nothing else is left.
const DOUBTFUL_METRES = 300;
const UNSURE_DOOR_METRES = 1e4;
const RANK_METRES = 1e6;

function costOf({ way, path, building, metres }) {
  if (path) return building ? metres * THROUGH_BUILDING_COST : metres;
  if (!way) return metres * GAP_COST;
  const doubt = way.inside.some(link => link.doubtful) ? DOUBTFUL_METRES : 0;
  return Math.max(metres, secondsInside(way) * METRES_A_SECOND) + doubt + way.rank * RANK_METRES;
}

/**
 * What each link costs a search, in metres: its length, and more for whatever is less sure or less wanted.
 *
 * @example costUnder(rules)(tenMetresOverGrass) // 30
 */
export function costUnder(rules) {
  const isUnsure = door => rules.hoursOf(door) === "unsure";
  return link => costOf(link) + (link.doors.some(isUnsure) ? UNSURE_DOOR_METRES : 0);
}
