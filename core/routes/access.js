import { liftsOf } from "../content/doors.js";
import { partsOf } from "./course.js";
import { isUsable, stopsWheels } from "./rules.js";

/** A place whose floor is not given may be upstairs, so only a step-free lift settles it. */
function floorIsSettled(content, { spot, building }, rules) {
  if (!building || spot.floor || spot.category === "building") return true;
  return liftsOf(content, building).some(lift => lift.wheelchair && isUsable(rules, lift));
}

/** Where a path becomes a corridor there is a threshold, and only a mapped door says what it is like. */
const hasUnknownThreshold = links =>
  links.slice(1).some((link, index) => {
    const before = links[index];
    return link.indoors !== before.indoors && !link.doors.length && !before.doors.length;
  });

/**
 * The most that the map lets a course claim: "hasSteps", "avoidsKnownSteps" or, when all of it is marked so,
 * "stepFree".
 *
 * @example accessOf(content, course, rules) // "avoidsKnownSteps"
 */
export function accessOf(content, course, rules) {
  const parts = partsOf(course);
  const ways = [course.wayOut, course.wayIn];
  if (parts.some(stopsWheels) || ways.some(({ floors }) => floors.by === "stairs")) return "hasSteps";

  const allMarked =
    parts.every(part => part.wheelchair) &&
    course.links.every(link => link.path) &&
    !hasUnknownThreshold(course.links) &&
    ways.every(({ kind, floors }) => kind !== "wall" && kind !== "opening" && floors.by !== "unknown") &&
    ways.every(({ inside }) => !inside.some(link => link.doubtful)) &&
    [course.from, course.to].every(end => floorIsSettled(content, end, rules));
  return allMarked ? "stepFree" : "avoidsKnownSteps";
}
