import { clockAt } from "../time/campusClock.js";
import { campusDateText } from "../words/campusTime.js";
import { timeText } from "../words/measures.js";
import { withCommas } from "../words/phrases.js";

/**
 * When an alert starts and, if it ends, last holds. One that ends gives the time of any edge that is not midnight.
 *
 * @example alertDates(content, eastDoorShut, locale) // "4 January 2027, until 14 March 2027"
 * @example alertDates(content, liftService, locale) // "12 January 2027, 08:00, until 18:00"
 */
export function alertDates(content, { startsAt, endsAt }, locale) {
  const [start, end] = [startsAt, endsAt].map(Date.parse);
  const firstDay = campusDateText(content, start, locale);
  if (!endsAt) return firstDay;

  function timeOf(at) {
    const minutes = content.timeZone && clockAt(at, content.timeZone).minutes;
    return minutes && timeText(minutes, locale);
  }
  const lastDay = campusDateText(content, end - 1, locale);
  const until = withCommas(lastDay !== firstDay && lastDay, timeOf(end)) || (timeOf(start) && "midnight");
  return withCommas(firstDay, timeOf(start), until && `until ${until}`);
}
