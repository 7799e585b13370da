import { campusDateText } from "../words/campusTime.js";

/**
 * The campus days on which an alert starts and, if it ends, last holds.
 *
 * @example alertDates(content, eastDoorShut, locale) // "4 January 2027, until 14 March 2027"
 */
export function alertDates(content, { startsAt, endsAt }, locale) {
  const dayOf = at => campusDateText(content, at, locale);
  const start = dayOf(Date.parse(startsAt));
  const end = endsAt && dayOf(Date.parse(endsAt) - 1);
  return end && end !== start ? `${start}, until ${end}` : start;
}
