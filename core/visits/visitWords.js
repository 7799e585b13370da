import { fullName } from "../content/spots.js";
import { walkText } from "../routes/walkWords.js";
import { timeText } from "../words/measures.js";
import { dotted, listed } from "../words/phrases.js";

/** Many hospitals have several sites with a clinic of one name, and only the letter knows which is meant. */
export const LETTER_REMINDER = "Check the hospital and building on your letter.";

/**
 * Where and when to arrive, as far as the plan knows. A time that has gone is of no use to someone who is `late`.
 *
 * @example arrivalText(plan, locale) // "Be at Car Park A by 10:00 · 5 min walk"
 */
export function arrivalText({ start, walk, arriveBy, parked, late }, locale) {
  if (!start) return "";
  const name = fullName(start);
  if (!arriveBy) return parked ? `You parked at ${name}` : `Closest on the map: ${name}`;
  if (late) return `${walkText(walk)} from ${name}`;
  return dotted(`${parked ? "Leave" : "Be at"} ${name} by ${timeText(arriveBy.minutes, locale)}`, walkText(walk));
}

/**
 * What follows the start, to go beneath its name.
 *
 * @example onwardText(plan) // "Then 5 min to walk, or 8 min slowly"
 */
export function onwardText({ walk, allowed, parked }) {
  if (allowed) return `Then ${walk.minutes} min to walk, or ${allowed.walk} min slowly`;
  return parked ? "You parked here" : "Closest on the map";
}

/**
 * What the team says of the stop or entrance at which a visit starts, or "".
 *
 * @example startNotes(planByShuttle) // "Every 15 minutes on weekdays."
 */
export const startNotes = ({ start }) => start?.item.notes ?? "";

const ALLOWED_FOR = { parking: "to park", walk: "to walk slowly", lift: "for the lift", desk: "to find the desk" };

/**
 * What the time between arriving and the visit is for.
 *
 * @example allowanceText(plan) // "This allows 8 min to walk slowly and 5 min to find the desk."
 */
export function allowanceText({ allowed }) {
  if (!allowed) return "The guide cannot time this walk, so arrive early.";
  const parts = Object.entries(allowed)
    .filter(([, minutes]) => minutes > 0)
    .map(([part, minutes]) => `${minutes} min ${ALLOWED_FOR[part]}`);
  return `This allows ${listed(parts, "and")}.`;
}
