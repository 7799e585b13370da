import { DAY_MINUTES } from "./spans.js";

// A time is { hour, minute, half, padded }: `half` is "a", "p" or null, and `padded` says that it began with a zero.

const NOON = 720;

/** A place that opens in the morning may stay open until 03:00. "08:30-05:00" is more likely a slip for 17:00. */
const LATEST_LATE_CLOSE = 180;

/** With no am or pm, an earlier hour than this is taken as past noon: "2-4", and "6-8pm". */
const FIRST_MORNING_HOUR = { alone: 4, beforePm: 7 };

/**
 * Whether only a 24-hour clock would show this time.
 *
 * @example needs24HourClock({ hour: 8, minute: 30, half: null, padded: true }) // true
 */
export const needs24HourClock = ({ hour, half, padded }) => !half && (padded || hour > 12);

function exists({ hour, minute, half }) {
  if (minute > 59 || hour * 60 + minute > DAY_MINUTES) return false;
  return half === "a" ? hour <= 12 : half !== "p" || hour % 24 > 0;
}

/** The minutes since midnight that a written time can mean: none, one, or the morning's and the evening's. */
function meaningsOf(time, { on24HourClock, firstMorningHour = FIRST_MORNING_HOUR.alone }) {
  const { hour, minute, half } = time;
  const morning = (hour % 12) * 60 + minute;
  if (!exists(time)) return [];
  if (half) return [half === "a" ? morning : morning + NOON];
  if (on24HourClock || needs24HourClock(time)) return [hour * 60 + minute];
  return hour === 12 || hour < firstMorningHour ? [morning + NOON] : [morning, morning + NOON];
}

function isPlainlyANight(from, to, [opens, closes]) {
  const startIsSure = from.half || needs24HourClock(from) || to.padded;
  const endIsSure = to.half || to.padded || (needs24HourClock(from) && closes + NOON <= opens);
  return startIsSure && endIsSure && (closes <= LATEST_LATE_CLOSE || (opens >= NOON + 60 && closes < NOON));
}

/**
 * The one span that two written times can mean, or null. `after` is when the span before it in a list closed.
 *
 * @example readSpan(nine, five, { on24HourClock: false, after: 0 }) // [540, 1020]
 * @example readSpan(seven, nine, { on24HourClock: false, after: 0 }) // null: morning, evening or all day?
 */
export function readSpan(from, to, { on24HourClock, after }) {
  // In "09:00-12:00, 2:00-4:00" the writer has changed clocks halfway.
  if (on24HourClock && !from.padded && from.hour <= FIRST_MORNING_HOUR.alone) return null;

  const firstMorningHour = FIRST_MORNING_HOUR[to.half === "p" ? "beforePm" : "alone"];
  const starts = meaningsOf(from, { on24HourClock, firstMorningHour }).filter(
    opens => opens >= after && opens < DAY_MINUTES
  );
  const ends = meaningsOf(to, { on24HourClock }).map(closes =>
    closes === 0 || closes === DAY_MINUTES - 1 ? DAY_MINUTES : closes
  );
  const readings = starts.flatMap(opens => ends.map(closes => [opens, closes]));

  const sameDay = readings.filter(([opens, closes]) => opens < closes);
  if (sameDay.length) return sameDay.length === 1 ? sameDay[0] : null;
  return readings.length === 1 && isPlainlyANight(from, to, readings[0]) ? [starts[0], ends[0] + DAY_MINUTES] : null;
}
