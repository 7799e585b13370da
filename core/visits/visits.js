import { placesNamedBy } from "../content/lookup.js";
import { MINUTE } from "../time/campusClock.js";
import { visitClock, visitInstant } from "./visitTime.js";

/** Someone who is late needs the way more than ever, so a visit is not over until this long after its time. */
const LATE_ARRIVAL = 180 * MINUTE;

/** @example withoutVisit(visits, visits[0].id).length // visits.length - 1 */
export const withoutVisit = (visits, id) => visits.filter(visit => visit.id !== id);

/**
 * The visits, earliest first, with one added or put in place of its earlier self.
 *
 * @example withVisit([], visit) // [visit]
 */
export const withVisit = (visits, visit) =>
  [...withoutVisit(visits, visit.id), visit].sort(
    (a, b) => Date.parse(a.day) - Date.parse(b.day) || a.minutes - b.minutes
  );

/** @example isOver(content, visitAtTen, halfPastTen) // false */
export const isOver = (content, visit, at) => visitInstant(content, visit) + LATE_ARRIVAL <= at;

/**
 * The visit to show on Home, or null. A visit whose time has gone gives way to the next when halfway to it.
 *
 * @example nextVisit(content, [visitAtTen, visitAtEleven], tenFortyFive) // visitAtEleven
 */
export function nextVisit(content, visits, at) {
  const distance = visit => Math.abs(visitInstant(content, visit) - at);
  return visits
    .filter(visit => !isOver(content, visit, at))
    .reduce((nearest, visit) => (nearest && distance(nearest) <= distance(visit) ? nearest : visit), null);
}

/**
 * The listed places of the day's visits, over or not: an appointment can last all day.
 *
 * @example placesVisitedToday(content, [visitAtTen, visitNextWeek], teatime) // [eyeClinic]
 */
export function placesVisitedToday(content, visits, at) {
  const { day } = visitClock(content, at);
  return placesNamedBy(content, { placeIds: visits.filter(visit => visit.day === day).map(visit => visit.placeId) });
}
