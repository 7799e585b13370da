import { campusDays } from "./campusDays.js";
import { DAY_MINUTES } from "./spans.js";

const isAllDay = spans => spans.some(([opens, closes]) => opens === 0 && closes >= DAY_MINUTES);

/** @example neverCloses(readHours("24 hours")) // true */
export const neverCloses = ({ week, holiday }) => week.every(isAllDay) && (holiday === null || isAllDay(holiday));

/** One day's openings, in minutes from today's midnight. A night is cut in two, since a holiday may touch one half. */
function openingsOn({ start, weekday, isHoliday }, nextDay, { week, holiday }) {
  const sure = !isHoliday || holiday !== null;
  const sureNextDay = sure && (!nextDay.isHoliday || holiday?.length > 0);
  const midnight = start + DAY_MINUTES;
  const openings = [];
  for (const [opens, closes] of (isHoliday && holiday) || week[weekday]) {
    openings.push({ from: start + opens, to: Math.min(start + closes, midnight), sure });
    if (closes > DAY_MINUTES) openings.push({ from: midnight, to: start + closes, sure: sureNextDay });
  }
  return openings;
}

/** The unbroken opening that is under way or comes next. Its `to` is null when its end is in doubt or out of sight. */
function comingOpening(schedule, { days, momentAt }, at) {
  let found = null;
  for (let index = 0; index < days.length - 1; index++) {
    if (found && found.to < days[index].start) return found;
    for (const opening of openingsOn(days[index], days[index + 1], schedule)) {
      if (!found) found = opening.to > 0 && at < momentAt(opening.to).at ? opening : null;
      else if (opening.from > found.to) return found;
      else if (!opening.sure) return { ...found, to: null };
      else found.to = Math.max(found.to, opening.to);
    }
  }
  return found && { ...found, to: null };
}

/**
 * As `openState`, with the change as a moment on the campus's clock.
 *
 * @example nextChange(content, eyeClinic.schedule, now) // { open: true, change: { minutes: 1020, daysAhead: 0, … } }
 */
export function nextChange(content, schedule, at) {
  if (!schedule || !content.timeZone) return null;
  if (neverCloses(schedule)) return { open: true, change: null };

  const today = campusDays(content, at);
  if (today.isHoliday && schedule.holiday === null) return null;

  const opening = comingOpening(schedule, today, at);
  if (!opening) return { open: false, change: null };
  const opens = today.momentAt(opening.from);
  if (at < opens.at) return { open: false, change: opening.sure ? opens : null };
  return opening.sure ? { open: true, change: opening.to && today.momentAt(opening.to) } : null;
}

/**
 * Whether a schedule is open at an instant, by the campus's clock. `changesAt` is null when it never changes, or when a
 * holiday puts the change in doubt. There is no claim at all, only null, without a schedule or a time zone, or on a
 * listed holiday that the hours say nothing of.
 *
 * @example openState(content, eyeClinic.schedule, now) // { open: true, changesAt: Date.parse("2027-01-06T17:00Z") }
 */
export function openState(content, schedule, at) {
  const state = nextChange(content, schedule, at);
  return state && { open: state.open, changesAt: state.change?.at ?? null };
}

/**
 * Whether a schedule is certainly shut. Hours that make no claim are not.
 *
 * @example isKnownShut(content, null, now) // false
 */
export const isKnownShut = (content, schedule, at) => nextChange(content, schedule, at)?.open === false;
