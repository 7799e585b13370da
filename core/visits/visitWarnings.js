import { alertsFor } from "../alerts/activeAlerts.js";
import { formerWhereabouts } from "../content/remembered.js";
import { whereabouts } from "../content/whereabouts.js";
import { isKnownShut } from "../hours/openState.js";
import { holidayCastsDoubt } from "../hours/openWords.js";
import { readHours } from "../hours/readHours.js";
import { DAY_MINUTES } from "../hours/spans.js";
import { needsParking, spotsToArriveBy } from "../places/arrivals.js";
import { visitInstant } from "./visitTime.js";

function moveWarning(content, { visit, place, moved }) {
  if (!moved) return null;
  const now = whereabouts(content, place) || "another part of the campus";
  const before = formerWhereabouts(visit);
  return { key: "moved", title: `${place.name} has moved`, text: `Now: ${now}.${before && ` Before: ${before}.`}` };
}

function hoursWarning(content, { place, at }) {
  const warning = (title, text) => ({ key: "hours", title, text });
  if (place.category === "ward") {
    const outside = isKnownShut(content, readHours(place.visitingHours), at);
    return outside ? warning("Outside visiting hours", `Visiting: ${place.visitingHours}`) : null;
  }
  if (isKnownShut(content, place.schedule, at)) return warning(`${place.name} is closed then`, `Hours: ${place.hours}`);
  return holidayCastsDoubt(content, place, at)
    ? warning("That day is a holiday", "The usual hours may not apply.")
    : null;
}

function parkingWarning(content, { visit, start }) {
  if (!needsParking(visit.arrival) || start?.category === "parking") return null;
  const parking = visit.arrival === "car" ? "visitor parking" : "disabled parking";
  const isListed = spotsToArriveBy(content, visit.arrival).length > 0;
  const title = isListed ? `No ${parking} is open then` : `This guide lists no ${parking}`;
  return { key: "parking", title, text: "Ask the hospital where to park." };
}

function wayWarning({ start, walk }) {
  if (!walk || walk.found) return null;
  const title = walk.reason === "needsSteps" ? "No way without steps is known" : "No open way is known";
  return { key: "way", title, text: `Ask the hospital how to get there from ${start.name}.` };
}

/** An alert that holds at any time of the day holds either as the day starts or as it starts itself. */
function alertsThatDay(content, place, { day }) {
  const [dayStart, dayEnd] = [0, DAY_MINUTES].map(minutes => visitInstant(content, { day, minutes }));
  const starts = content.alerts.map(alert => Date.parse(alert.startsAt)).filter(at => dayStart < at && at < dayEnd);
  return [dayStart, ...starts].flatMap(at => alertsFor(content, place, at));
}

function alertWarnings(content, { visit, place, start, walk }) {
  const places = start?.kind === "place" ? [place, start.item] : [place];
  const alerts = new Set([...places.flatMap(each => alertsThatDay(content, each, visit)), ...(walk?.closures ?? [])]);
  return [...alerts].map(({ id, title }) => ({ key: `alert:${id}`, title, alertId: id }));
}

/**
 * What could spoil a planned visit, worst first. Each has a `key`, a `title`, and a `text` or the `alertId` to read.
 *
 * @example visitWarnings(content, plan) // [{ key: "hours", title: "Eye Clinic is closed then", text: "Hours: …" }]
 */
export function visitWarnings(content, plan) {
  if (!plan.place) {
    return [{ key: "gone", title: `${plan.visit.name} is no longer listed`, text: "Ask the hospital where to go." }];
  }
  const warnings = [
    moveWarning(content, plan),
    hoursWarning(content, plan),
    parkingWarning(content, plan),
    wayWarning(plan),
  ];
  return [...warnings.filter(Boolean), ...alertWarnings(content, plan)];
}
