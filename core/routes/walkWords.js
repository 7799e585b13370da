import { byId } from "../content/lookup.js";
import { openState } from "../hours/openState.js";
import { MINUTE, clockAt } from "../time/campusClock.js";
import { timeText } from "../words/measures.js";
import { METRES_A_SECOND, wholeMinutes } from "./course.js";
import { doorName } from "./steps/names.js";

/** Someone who sets off this many minutes late should still not meet a shut door unwarned. */
const MINUTES_TO_SPARE = 10;

/** What users read for a walk's `access`. */
export const ACCESS_WORDS = {
  stepFree: "Step-free",
  avoidsKnownSteps: "Avoids known steps",
  hasSteps: "Not step-free",
};

const NO_WALK_WORDS = {
  noPaths: ["This guide has no walking directions", "The hospital has not mapped its paths yet."],
  offPaths: ["No way found", "One end of this walk is too far from the mapped paths. Try an entrance or a car park."],
  unreachable: ["No way found", "The map shows no path between these two."],
  needsSteps: ["No way without steps", "Every open way on the map has steps or is not for wheelchairs."],
  closed: ["The way is closed", "The map shows no way round."],
  shut: ["The doors are shut", "Every way on the map has a door that is shut at this time."],
};

/**
 * Why there is no walk.
 *
 * @example noWalkWords(walkAtNight)
 * // { title: "The doors are shut", text: "Every way … at this time. Hours of the East Door: Daily 07:00-19:00." }
 */
export function noWalkWords({ reason, doors }) {
  const [title, text] = NO_WALK_WORDS[reason];
  return { title, text: [text, ...doors.map(door => `Hours of ${doorName(door)}: ${door.hours}.`)].join(" ") };
}

/**
 * What a walk does about one of its `closures`, or "" when there is no walk.
 *
 * @example detourWords(content, walkToEyeClinic, liftsClosed) // "This walk takes the stairs instead."
 */
export function detourWords(content, { found, access, doors }, { closes }) {
  if (!found) return "";
  const isLift = door => door?.kind === "lift";
  const hasNoStandIn = lift => !doors.some(door => isLift(door) && door.buildingId === lift.buildingId);
  const closedLifts = closes.map(id => byId(content.doors, id)).filter(isLift);
  const takesStairs = access === "hasSteps" && closedLifts.some(hasNoStandIn);
  return takesStairs ? "This walk takes the stairs instead." : "This walk avoids it.";
}

/**
 * A walk's time, which is never split across lines.
 *
 * @example walkText({ minutes: 5 }) // "5 min walk"
 */
export const walkText = ({ minutes }) => [minutes, "min", "walk"].join("\u00a0");

/**
 * Explains minutes that are many more than the line accounts for, or is "".
 *
 * @example indoorTimeWords({ minutes: 7, metres: 50 }) // "About 6 min of this is indoors, beyond the line."
 */
export function indoorTimeWords({ minutes, metres }) {
  const indoors = minutes - wholeMinutes(metres / METRES_A_SECOND);
  return indoors > 1 ? `About ${indoors} min of this is indoors, beyond the line.` : "";
}

/**
 * Warnings about the doors and lifts on a walk that may not be open, or are about to shut.
 *
 * @example doorCautions(content, walk, now, locale) // ["Be at the East Door before 19:00, when it shuts."]
 */
export const doorCautions = (content, { doors, minutes }, at, locale) =>
  doors
    .filter(door => door.hours)
    .flatMap(door => {
      const state = openState(content, door.schedule, at);
      if (!state) return `Check that ${doorName(door)} is open. Its hours: ${door.hours}.`;
      if (state.changesAt === null || state.changesAt > at + (minutes + MINUTES_TO_SPARE) * MINUTE) return [];
      const time = timeText(clockAt(state.changesAt, content.timeZone).minutes, locale);
      return `Be at ${doorName(door)} before ${time}, when it shuts.`;
    });
