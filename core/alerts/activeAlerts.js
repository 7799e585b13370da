import { liftsTo } from "../content/doors.js";
import { oncePer } from "../content/oncePer.js";

/**
 * An alert is active from its start up to, but not at, its end.
 *
 * @example isActive({ startsAt: "2027-01-01T00:00:00Z", endsAt: null }, Date.parse("2027-01-06")) // true
 */
export const isActive = ({ startsAt, endsAt }, at) =>
  Date.parse(startsAt) <= at && (endsAt === null || at < Date.parse(endsAt));

const newestFirst = oncePer(({ alerts }) =>
  [...alerts].sort((a, b) => Date.parse(b.startsAt) - Date.parse(a.startsAt))
);

/**
 * The alerts active at an instant, newest first.
 *
 * @example activeAlerts(content, now)[0].title // "Blood tests have moved"
 */
export const activeAlerts = (content, at) => newestFirst(content).filter(alert => isActive(alert, at));

/**
 * The active alerts that name a place, or close a door of its own or a lift to it.
 *
 * @example alertsFor(content, eyeClinic, now) // [{ title: "East door shut", … }]
 */
export function alertsFor(content, place, at) {
  const needed = [place.doorId, place.nightDoorId, ...liftsTo(content, place).map(lift => lift.id)];
  const touchesPlace = ({ placeIds, closes }) => placeIds.includes(place.id) || closes.some(id => needed.includes(id));
  return newestFirst(content).filter(alert => touchesPlace(alert) && isActive(alert, at));
}

/**
 * The ids of the paths, doors and lifts that alerts close at an instant.
 *
 * @example closedIds(content, now).has("east-door") // true
 */
export const closedIds = (content, at) => new Set(activeAlerts(content, at).flatMap(alert => alert.closes));

/**
 * Whether alerts close every lift to a place that needs one.
 *
 * @example hasLostItsLifts(content, eyeClinic, now) // false
 */
export function hasLostItsLifts(content, place, at) {
  const lifts = liftsTo(content, place);
  const closed = closedIds(content, at);
  return lifts.length > 0 && lifts.every(lift => closed.has(lift.id));
}

/**
 * The active alerts that the user has not opened.
 *
 * @example unreadAlerts(content, [{ alertId: "a1", readAt }], now).length // 1
 */
export function unreadAlerts(content, alertReads, at) {
  const read = new Set(alertReads.map(({ alertId }) => alertId));
  return activeAlerts(content, at).filter(alert => !read.has(alert.id));
}

/**
 * The read marks with one more.
 *
 * @example withAlertRead([], "a1", now) // [{ alertId: "a1", readAt: "2027-01-06T10:00:00.000Z" }]
 */
export const withAlertRead = (alertReads, alertId, at) =>
  alertReads.some(read => read.alertId === alertId)
    ? alertReads
    : [...alertReads, { alertId, readAt: new Date(at).toISOString() }];

/**
 * The first instant after `at` when an alert starts or ends, or Infinity.
 *
 * @example nextAlertChange(content, now) // Date.parse("2027-03-15T00:00Z")
 */
export const nextAlertChange = (content, at) =>
  content.alerts
    .flatMap(({ startsAt, endsAt }) => [Date.parse(startsAt), Date.parse(endsAt)])
    .reduce((soonest, edge) => (edge > at ? Math.min(soonest, edge) : soonest), Infinity);
