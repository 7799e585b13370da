import { oncePer } from "../content/oncePer.js";
import { addDays, clockAt, instantOf, weekdayOf } from "../time/campusClock.js";
import { DAY_MINUTES } from "./spans.js";

/** Far enough to find a weekly clinic's next day when Christmas and New Year both fall on it. */
const DAYS_AHEAD = 22;

function daysAround(today, { timeZone, holidays }) {
  const days = Array.from({ length: DAYS_AHEAD + 2 }, (_, index) => {
    const day = addDays(today, index - 1);
    return { start: (index - 1) * DAY_MINUTES, weekday: weekdayOf(day), isHoliday: holidays.includes(day) };
  });

  const moments = new Map();
  function momentAt(minutes) {
    if (!moments.has(minutes)) {
      const daysAhead = Math.floor(minutes / DAY_MINUTES);
      const clock = { day: addDays(today, daysAhead), minutes: minutes - daysAhead * DAY_MINUTES };
      moments.set(minutes, { ...clock, daysAhead, at: instantOf(clock, timeZone) });
    }
    return moments.get(minutes);
  }

  return { days, isHoliday: holidays.includes(today), momentAt };
}

const lastAskedOf = oncePer(() => ({ around: null }));

/**
 * The campus's days from yesterday on, and `momentAt`, which places minutes from today's midnight in time. Asking a
 * time zone is slow on a phone, so the answers are kept for as long as it is the same day.
 *
 * @example campusDays(content, now).momentAt(1950) // { day: "2027-01-07", minutes: 510, daysAhead: 1, at: … }
 */
export function campusDays(content, at) {
  const last = lastAskedOf(content);
  const isSameDay = last.around && last.around.momentAt(0).at <= at && at < last.around.momentAt(DAY_MINUTES).at;
  if (!isSameDay) last.around = daysAround(clockAt(at, content.timeZone).day, content);
  return last.around;
}
