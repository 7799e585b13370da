import { closedIds } from "../alerts/activeAlerts.js";
import { isPublicDoor } from "../content/doors.js";
import { oncePer } from "../content/oncePer.js";
import { openState } from "../hours/openState.js";

// Rules say what one search may use: { avoidSteps, closed, hoursOf }. `closed` holds ids, and `hoursOf(door)` is
// "open", "shut" or "unsure".

/** Rules under which nothing is closed or shut, and steps are allowed. */
export const ANY_TIME = { avoidSteps: false, closed: new Set(), hoursOf: () => "open" };

/**
 * The rules at an instant.
 *
 * @example rulesAt(content, { at: now, avoidSteps: true }).closed.has("east-door") // true
 */
export function rulesAt(content, { at, avoidSteps = false }) {
  const hoursOf = oncePer(door => {
    const state = door.schedule && openState(content, door.schedule, at);
    if (state) return state.open ? "open" : "shut";
    return door.hours ? "unsure" : "open";
  });
  return { avoidSteps, closed: closedIds(content, at), hoursOf };
}

/**
 * Whether a path, door or lift is known to stop a wheelchair.
 *
 * @example stopsWheels({ kind: "footway", wheelchair: null }) // false
 */
export const stopsWheels = ({ kind, wheelchair }) => kind === "steps" || wheelchair === false;

const allows = (rules, part) => !rules.closed.has(part.id) && !(rules.avoidSteps && stopsWheels(part));

/**
 * Whether a door or lift is in use, and suits the walker.
 *
 * @example isUsable(rules, closedLift) // false
 */
export const isUsable = (rules, door) => allows(rules, door) && rules.hoursOf(door) !== "shut";

/** @example allowsDoor(ANY_TIME, staffDoor) // false */
export const allowsDoor = (rules, door) => isPublicDoor(door) && isUsable(rules, door);

/**
 * A graph without the links that the rules bar.
 *
 * @example allowedBy(rules, linksAt)(topOfSteps) // the level links alone
 */
export function allowedBy(rules, linksAt) {
  const pathIsFine = path => allows(rules, path);
  const doorIsFine = door => allowsDoor(rules, door);
  const linkIsFine = ({ path, beside, doors }) =>
    (path ? pathIsFine(path) : beside.every(pathIsFine)) && doors.every(doorIsFine);
  return node => linksAt(node).filter(linkIsFine);
}
