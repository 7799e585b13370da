import { modeLabel } from "../content/categories.js";
import { timeText } from "../words/measures.js";
import { dotted } from "../words/phrases.js";

/** Many hospitals have several sites with a clinic of one name, and only the letter knows which is meant. */
export const LETTER_REMINDER = "Check the hospital and building on your letter.";

/**
 * A start by a name that says what it is: a stop is often named only for its street.
 *
 * @example startName(infirmaryRoad) // "Infirmary Road bus stop"
 */
export function startName({ kind, name, category }) {
  if (kind !== "stop" || /\b(stop|station|stand)\b/i.test(name)) return name;
  return category === "train" ? `${name} station` : `${name} ${modeLabel(category).toLowerCase()} stop`;
}

/**
 * A walk's time, which is never split across lines.
 *
 * @example walkText({ minutes: 5 }) // "5 min walk"
 */
export const walkText = ({ minutes }) => [minutes, "min", "walk"].join("\u00a0");

/**
 * Where and when to arrive, as far as the plan knows.
 *
 * @example arrivalText(plan, locale) // "Be at Car Park A by 10:00 · 5 min walk"
 */
export function arrivalText({ start, walk, arriveBy }, locale) {
  if (!arriveBy) return start ? `Closest on the map: ${startName(start)}` : "";
  return dotted(`Be at ${startName(start)} by ${timeText(arriveBy.minutes, locale)}`, walkText(walk));
}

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
  return `This allows ${parts.join(", ").replace(/, (?!.*,)/, " and ")}.`;
}
