import { isOver } from "./visits.js";
import { visitInstant } from "./visitTime.js";

const TYPED_TIME = /^(\d\d??)(?:[:.,h ]?(\d\d))? ?(?:([ap])\.?m?\.?)?$/;

/**
 * Clinics run by day, so "7" is the morning and "4" the afternoon. Between them lie both admissions and visiting, where
 * only a leading zero tells. "04" speaks both ways.
 */
function likelierHalf(typed, morning) {
  if (morning >= 7 * 60) return 0;
  if (typed.startsWith("0")) return morning >= 5 * 60 ? 0 : null;
  return morning >= 5 * 60 ? null : 1;
}

function meaningsOf(typed) {
  const [, hour, minute = 0, letter] = TYPED_TIME.exec(typed) ?? [];
  if (!hour || hour > 23 || minute > 59) return [];

  const hours = hour > 12 || Number(hour) === 0 ? [Number(hour)] : [hour % 12, (hour % 12) + 12];
  return hours.filter(each => letter !== (each < 12 ? "p" : "a")).map(each => each * 60 + Number(minute));
}

/**
 * What a typed time can mean, and the meaning that stands: the one in the chosen `half` of the day (0 for the morning,
 * 1 for after noon), or else any likelier one. A phone's number pad has no colon, so none is needed.
 *
 * @example readTypedTime("230") // { meanings: [150, 870], minutes: 870 }
 * @example readTypedTime("25:00") // { meanings: [], minutes: null }
 */
export function readTypedTime(typed, half) {
  const plain = typed.normalize("NFKC").trim().toLowerCase();
  const meanings = meaningsOf(plain);
  const standing = meanings.length > 1 ? (half ?? likelierHalf(plain, meanings[0])) : 0;
  return { meanings, minutes: meanings[standing] ?? null };
}

/**
 * What to type, and the half of the day to choose, for a time that is already known.
 *
 * @example typedTimeOf(870) // { typed: "2:30", half: 1 }
 */
export function typedTimeOf(minutes) {
  const hour = Math.floor(minutes / 60);
  return { typed: `${hour % 12 || 12}:${String(minutes % 60).padStart(2, "0")}`, half: hour < 12 ? 0 : 1 };
}

/**
 * What is wrong with the day and time of a visit, by field. Empty when it can be kept.
 *
 * @example visitErrors(content, { day: null, minutes: 630 }, now) // { day: "Choose the day of your visit" }
 */
export function visitErrors(content, { day, minutes, meanings = [] }, at) {
  if (day && minutes !== null) {
    return isOver(content, { day, minutes }, at) ? { time: "That time has passed. Check the day and time" } : {};
  }
  return {
    ...(!day && { day: "Choose the day of your visit" }),
    ...(minutes === null && {
      time: meanings.length ? "Choose which time you mean" : "Type the time, such as 10:30 or 1030",
    }),
  };
}

/**
 * A caution about a time that has gone but can still be kept, or "".
 *
 * @example pastTimeCaution(content, visitAtTen, halfPastTen) // "That time has passed. Save it only if …"
 */
export function pastTimeCaution(content, visit, at) {
  const hasGone = visit.day && visit.minutes !== null && visitInstant(content, visit) < at;
  return hasGone && !isOver(content, visit, at) ? "That time has passed. Save it only if you are running late." : "";
}
