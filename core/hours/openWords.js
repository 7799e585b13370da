import { oncePer } from "../content/oncePer.js";
import { addDays } from "../time/campusClock.js";
import { dayText, timeText } from "../words/measures.js";
import { neverCloses, nextChange } from "./openState.js";

function momentText({ day, minutes, daysAhead }, locale) {
  const time = timeText(minutes, locale);
  if (daysAhead === 0) return time;
  if (daysAhead === 1) return `tomorrow ${time}`;
  return daysAhead < 7 ? `${dayText(day, locale, "weekday")} ${time}` : `${dayText(day, locale)}, ${time}`;
}

/** Many places close at the same moment, so a long list words each moment once. */
const wordingIn = oncePer(locale => oncePer(moment => momentText(moment, locale)));

function closingText(schedule, change, locale) {
  if (!change) return neverCloses(schedule) ? "24 hours" : "";
  if (change.minutes > 0) return `closes ${wordingIn(locale)(change)}`;
  // Midnight belongs to the evening that it ends.
  const evening = change.daysAhead > 1 ? `${dayText(addDays(change.day, -1), locale, "weekday")} ` : "";
  return `closes ${evening}at midnight`;
}

/** A ward is never called open, which a visitor would take to mean open to visitors. */
const claimedSchedule = place => (place.category === "ward" ? null : place.schedule);

/**
 * What to say of a place's hours at an instant, or null when nothing can be claimed.
 *
 * @example openWords(content, eyeClinic, now, locale) // { open: true, word: "Open", detail: "closes 17:00", brief: "Open" }
 */
export function openWords(content, place, at, locale) {
  const state = nextChange(content, claimedSchedule(place), at);
  if (!state) return null;

  const { open, change } = state;
  if (open) return { open, word: "Open", detail: closingText(place.schedule, change, locale), brief: "Open" };
  const when = change && wordingIn(locale)(change);
  const brief = change?.daysAhead === 0 ? `Opens ${when}` : "Closed";
  return { open, word: "Closed", detail: when ? `opens ${when}` : "", brief };
}

/**
 * Whether a holiday is the only reason that nothing is claimed of a place's hours.
 *
 * @example holidayCastsDoubt(content, eyeClinic, christmasMorning) // true
 */
export function holidayCastsDoubt(content, place, at) {
  const schedule = claimedSchedule(place);
  return Boolean(schedule && content.timeZone) && !nextChange(content, schedule, at);
}

/**
 * A place's hours as written, or "" where "Open · 24 hours" or a ward's visiting hours stand in their place.
 *
 * @example hoursWorthShowing(content, eyeClinic) // "Mon-Fri 08:30-17:00"
 */
export function hoursWorthShowing(content, { category, hours, schedule, visitingHours }) {
  const isReplaced = category === "ward" ? visitingHours : content.timeZone && schedule && neverCloses(schedule);
  return isReplaced ? "" : hours;
}
