import { clockAt } from "../time/campusClock.js";
import { dayText, timeText } from "./measures.js";

const campusClock = (content, at) => clockAt(at, content.timeZone ?? "UTC");

/** @example campusDateText(content, now, locale) // "6 January 2027" */
export const campusDateText = (content, at, locale) => dayText(campusClock(content, at).day, locale, "withYear");

/**
 * The date and time on the campus. Content that names no zone is told in UTC, and says so.
 *
 * @example campusMomentText(content, now, locale) // "6 January 2027, 10:00"
 */
export function campusMomentText(content, at, locale) {
  const time = timeText(campusClock(content, at).minutes, locale);
  return `${campusDateText(content, at, locale)}, ${time}${content.timeZone ? "" : " UTC"}`;
}
