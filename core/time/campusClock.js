import { tzOffset } from "@date-fns/tz/tzOffset";

// An instant is milliseconds since 1970. A day is "YYYY-MM-DD". A time of day is minutes since midnight.

export const MINUTE = 60 * 1000;
export const DAY = 24 * 60 * MINUTE;

const offsetAt = (at, timeZone) => tzOffset(timeZone, new Date(at)) * MINUTE;
const dayOfUtc = at => new Date(at).toISOString().slice(0, 10);

/** @example isTimeZone("Europe/Lundon") // false */
export function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat("en-US", { timeZone }));
  } catch {
    return false;
  }
}

/** @example addDays("2027-02-28", 1) // "2027-03-01" */
export const addDays = (day, count) => dayOfUtc(Date.parse(day) + count * DAY);

/**
 * Monday is 0 and Sunday 6.
 *
 * @example weekdayOf("2027-01-06") // 2
 */
export const weekdayOf = day => (new Date(day).getUTCDay() + 6) % 7;

/**
 * What the clocks on the campus show at an instant.
 *
 * @example clockAt(Date.parse("2027-07-01T08:00Z"), "Europe/London") // { day: "2027-07-01", minutes: 540 }
 */
export function clockAt(at, timeZone) {
  const shown = at + offsetAt(at, timeZone);
  return { day: dayOfUtc(shown), minutes: Math.floor((shown % DAY) / MINUTE) };
}

/**
 * The instant at which the campus's clocks show a time; `minutes` may run into the next day. A time that the clocks
 * show twice is its first showing, and one that they skip is read by the clock as it was before the change.
 *
 * @example instantOf({ day: "2027-07-01", minutes: 540 }, "Europe/London") // Date.parse("2027-07-01T08:00Z")
 */
export function instantOf({ day, minutes }, timeZone) {
  const shown = Date.parse(day) + minutes * MINUTE;
  const candidates = [shown - DAY, shown + DAY].map(near => shown - offsetAt(near, timeZone));
  return candidates.find(at => at + offsetAt(at, timeZone) === shown) ?? candidates[0];
}
