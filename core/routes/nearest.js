import { storeysAbove } from "../content/floors.js";
import { apart } from "../geometry/plane.js";
import { METRES_A_SECOND, wholeMinutes } from "./course.js";
import { walkEnd } from "./ends/walkEnd.js";
import { findCourse } from "./findCourse.js";
import { siteOf } from "./ground/site.js";
import { hasWalks } from "./network.js";
import { rulesAt } from "./rules.js";

const onSameFloor = (one, other) =>
  Boolean(one.buildingId && one.floor && other.floor) &&
  one.buildingId === other.buildingId &&
  storeysAbove(one.floor, other.floor) === 0;

/**
 * The spot that takes the least time to walk to, or null when none can be reached.
 *
 * @example nearestOf(content, eyeClinic, stops, { at: now }) // { spot, minutes: 6, sameFloor: false }
 */
export function nearestOf(content, fromSpot, spots, options) {
  if (!hasWalks(content) || !spots.length) return null;
  const from = walkEnd(content, fromSpot);
  const rules = rulesAt(content, options);
  const { pointOf } = siteOf(content);
  const candidates = spots
    .map(spot => ({ spot, leastSeconds: apart(from.point, pointOf(spot)) / METRES_A_SECOND }))
    .sort((one, other) => one.leastSeconds - other.leastSeconds);

  // No walk beats the crow, so only the few spots nearer than the best walk so far need a search.
  let best = null;
  for (const { spot, leastSeconds } of candidates) {
    if (best && leastSeconds >= best.seconds) break;
    const course = findCourse(content, from, walkEnd(content, spot), rules);
    if (course && (!best || course.seconds < best.seconds)) best = course;
  }
  if (!best) return null;

  const { spot } = best.to;
  return { spot, minutes: wholeMinutes(best.seconds), sameFloor: onSameFloor(fromSpot, spot) };
}
