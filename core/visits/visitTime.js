import { addDays, clockAt, instantOf } from "../time/campusClock.js";
import { dayText, timeText } from "../words/measures.js";

// A visit is kept as its letter gives it: a day and a time on the campus's clock, wherever the phone is.

/** Content with no time zone leaves only the phone's own clock to go by. */
const zoneOf = content => content.timeZone ?? undefined;

/** @example visitInstant(content, { day: "2027-07-01", minutes: 630 }) // Date.parse("2027-07-01T09:30Z") */
export const visitInstant = (content, clock) => instantOf(clock, zoneOf(content));

/** @example visitClock(content, now) // { day: "2027-01-06", minutes: 600 } */
export const visitClock = (content, at) => clockAt(at, zoneOf(content));

/**
 * A day with its weekday, to hold against a letter, and with its year when that is not this one.
 *
 * @example letterDayText("2028-01-11", "2027-01-06", locale) // "Tuesday 11 January 2028"
 */
export const letterDayText = (day, today, locale) =>
  dayText(day, locale, day.slice(0, 4) === today.slice(0, 4) ? "withWeekday" : "inFull");

/**
 * A day and time as the user would say them.
 *
 * @example whenText({ day: "2027-01-07", minutes: 630 }, "2027-01-06", locale) // "Tomorrow, 10:30"
 */
export function whenText({ day, minutes }, today, locale) {
  const nearDays = { [addDays(today, -1)]: "Yesterday", [today]: "Today", [addDays(today, 1)]: "Tomorrow" };
  return `${nearDays[day] ?? letterDayText(day, today, locale)}, ${timeText(minutes, locale)}`;
}
