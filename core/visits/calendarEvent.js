import { whereabouts } from "../content/whereabouts.js";
import { MINUTE } from "../time/campusClock.js";
import { dotted } from "../words/phrases.js";
import { arrivalText, LETTER_REMINDER, startNotes } from "./visitWords.js";

const USUAL_LENGTH = 60 * MINUTE;

/**
 * A planned visit as the user's own calendar is to hold it.
 *
 * @example calendarEvent(content, plan, locale).location // "Riverside Hospital · Building 3, Outpatients · Floor 1"
 */
export function calendarEvent(content, plan, locale) {
  const { visit, place, at } = plan;
  return {
    id: visit.id,
    title: place.name,
    startsAt: at,
    endsAt: at + USUAL_LENGTH,
    location: dotted(content.campusName, whereabouts(content, place)),
    notes: [arrivalText(plan, locale), startNotes(plan), place.beforeYouCome, LETTER_REMINDER]
      .filter(Boolean)
      .join("\n"),
  };
}
