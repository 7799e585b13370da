import { oncePer } from "../content/oncePer.js";
import { MINUTE } from "../time/campusClock.js";

// A locale is { tag, hour12, units }: a language tag, whether clocks show am and pm (undefined leaves it to the tag),
// and "metric", "uk" or "us".

/** The locale of the command line, and of anything else that has no device to ask. */
export const PLAIN_LOCALE = { tag: "en-GB", hour12: false, units: "metric" };

const formatter = (tag, options) => new Intl.DateTimeFormat(tag, { timeZone: "UTC", calendar: "gregory", ...options });

const clock = oncePer(({ tag, hour12 }) => {
  const chosen = { hour: hour12 ? "numeric" : "2-digit", minute: "2-digit", hourCycle: hour12 ? "h12" : "h23" };
  return formatter(tag, hour12 === undefined ? { timeStyle: "short" } : chosen);
});

/** Days stand in English sentences, so they take only their order from the locale's region. */
const inEnglish = options => oncePer(({ tag }) => formatter(tag.replace(/^[a-z]+(-[A-Z][a-z]{3})?/, "en"), options));

const DAY_STYLES = {
  weekday: inEnglish({ weekday: "long" }),
  shortWeekday: inEnglish({ weekday: "short" }),
  weekdayLetter: inEnglish({ weekday: "narrow" }),
  month: inEnglish({ month: "long", year: "numeric" }),
  date: inEnglish({ day: "numeric", month: "long" }),
  withWeekday: inEnglish({ weekday: "long", day: "numeric", month: "long" }),
  inFull: inEnglish({ dateStyle: "full" }),
  withYear: inEnglish({ day: "numeric", month: "long", year: "numeric" }),
};

/** @example timeText(1020, PLAIN_LOCALE) // "17:00" */
export const timeText = (minutes, locale) => clock(locale).format(minutes * MINUTE);

/**
 * A day in one of the DAY_STYLES.
 *
 * @example dayText("2027-03-14", PLAIN_LOCALE) // "14 March"
 */
export const dayText = (day, locale, style = "date") => DAY_STYLES[style](locale).format(Date.parse(day));

const UNITS = { metric: [1, "m"], uk: [1.09361, "yd"], us: [3.28084, "ft"] };

/**
 * A walking distance, rounded as a sign would round it.
 *
 * @example distanceText(243, PLAIN_LOCALE) // "240 m"
 */
export function distanceText(metres, locale) {
  const [perMetre, unit] = UNITS[locale.units];
  const amount = metres * perMetre;
  const step = amount < 100 ? 5 : 10;
  return `${Math.max(step, Math.round(amount / step) * step)} ${unit}`;
}

/** @example durationText(70) // "1 min 10 s" */
export function durationText(seconds) {
  const minutes = Math.floor(seconds / 60);
  if (!minutes) return `${seconds} s`;
  return seconds % 60 ? `${minutes} min ${seconds % 60} s` : `${minutes} min`;
}
