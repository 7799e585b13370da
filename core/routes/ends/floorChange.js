import { liftsOf } from "../../content/doors.js";
import { storeysAbove } from "../../content/floors.js";
import { metresBetween } from "../../geometry/flatGround.js";
import { leastBy } from "../../geometry/plane.js";
import { isUsable } from "../rules.js";

const SECONDS_A_CHANGE = 60;
const SECONDS_A_FURTHER_STOREY = 10;

/** What an end outdoors, or on the floor of its door, needs. */
export const NO_FLOOR_CHANGE = { by: null, lift: null, storeys: 0, seconds: 0 };

/**
 * How to get between an end's floor and another of its building: `by` "lift", by "stairs" when every lift is out of
 * use, or "unknown" when none is mapped. It is null when only the stairs are left and the rules bar them.
 *
 * @example floorChange(content, eyeClinicEnd, "Ground", rules) // { by: "lift", lift, storeys: 1, seconds: 60 }
 */
export function floorChange(content, { spot, building }, otherFloor, rules) {
  const storeys = building && spot.floor ? storeysAbove(spot.floor, otherFloor) : 0;
  if (storeys === 0) return NO_FLOOR_CHANGE;
  const seconds = SECONDS_A_CHANGE + SECONDS_A_FURTHER_STOREY * (Math.abs(storeys ?? 1) - 1);

  const lifts = liftsOf(content, building);
  const usable = lifts.filter(lift => isUsable(rules, lift));
  const stepFree = usable.filter(lift => lift.wheelchair);
  const lift = leastBy(stepFree.length ? stepFree : usable, each => metresBetween(each, spot));
  if (lift) return { by: "lift", lift, storeys, seconds };
  if (lifts.length && rules.avoidSteps) return null;
  return { by: lifts.length ? "stairs" : "unknown", lift: null, storeys, seconds };
}
