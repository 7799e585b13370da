import { readHours } from "../../core/hours/readHours.js";
import { quoted } from "./problems.js";

/** The schedule of a row's hours, or null. `outcome` says what it means for users when they are not understood. */
export function scheduleOf({ values: { hours }, origin }, outcome) {
  const schedule = hours ? readHours(hours) : null;
  if (hours && !schedule) {
    origin.advise(
      "hours",
      `${quoted(hours)} is not fully understood, so ${outcome}. Hours such as "Mon-Fri 08:30-17:00" are.`
    );
  }
  return schedule;
}
