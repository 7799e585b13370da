import { buildingOf, byId } from "../../core/content/lookup.js";
import { buildingLabel } from "../../core/content/whereabouts.js";
import { DAY } from "../../core/time/campusClock.js";
import { campusMomentText } from "../../core/words/campusTime.js";
import { PLAIN_LOCALE } from "../../core/words/measures.js";
import { printable, quoted } from "./problems.js";

const SOON = 7 * DAY;

const timeLeft = ({ endsAt }, at) => (endsAt ? Date.parse(endsAt) - at : Infinity);

/** Whether an alert closes something that will be offered to walkers again within a week. */
export const endsSoon = (alert, at) =>
  alert.closes.length > 0 && timeLeft(alert, at) > 0 && timeLeft(alert, at) <= SOON;

export const momentText = (content, instant) => campusMomentText(content, Date.parse(instant), PLAIN_LOCALE);

function wayText(content, id) {
  const door = byId(content.doors, id);
  const way = door ?? byId(content.paths, id);
  const kind = door && door.kind !== "lift" ? "door" : (way?.kind ?? "left out for its error");
  const about = [kind, way?.name, door && buildingLabel(buildingOf(content, door))];
  return `  ${id} (${about.filter(Boolean).join(", ")})`;
}

/**
 * Lines that say what each alert closes, and when.
 *
 * @example closureLines(content, now) // ['Alert "Lift works" closes, from …:', "  b3-lift (lift, …)"]
 */
export const closureLines = (content, at) =>
  content.alerts
    .filter(alert => alert.closes.length)
    .flatMap(alert => {
      const verb = timeLeft(alert, at) > 0 ? "closes" : "closed";
      const until = alert.endsAt ? `until ${momentText(content, alert.endsAt)}` : "with no end";
      const heading = `Alert ${quoted(alert.title)} ${verb}, from ${momentText(content, alert.startsAt)} ${until}:`;
      return [heading, ...alert.closes.map(id => wayText(content, id))].map(printable);
    });
