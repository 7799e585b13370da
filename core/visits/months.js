import { addDays, weekdayOf } from "../time/campusClock.js";

/**
 * The first day of a day's month, or of a month so many `later`.
 *
 * @example monthStart("2027-12-25", 1) // "2028-01-01"
 */
export function monthStart(day, later = 0) {
  const [year, month] = day.split("-").map(Number);
  return new Date(Date.UTC(year, month - 1 + later)).toISOString().slice(0, 10);
}

/**
 * The whole weeks that hold the days from `first` to the end of its month.
 *
 * @example weeksFrom("2027-01-27", 0) // [["2027-01-25", …, "2027-01-31"]]
 */
export function weeksFrom(first, firstWeekday) {
  const weeks = [];
  const nextMonth = monthStart(first, 1);
  let start = addDays(first, -((weekdayOf(first) - firstWeekday + 7) % 7));
  for (; start < nextMonth; start = addDays(start, 7)) {
    weeks.push(Array.from({ length: 7 }, (_, step) => addDays(start, step)));
  }
  return weeks;
}
