import { hoursPhrases } from "./hoursPhrases.js";
import { hoursRules } from "./hoursRules.js";
import { HOLIDAY, hoursTokens, WEEK } from "./hoursTokens.js";
import { needs24HourClock } from "./readSpan.js";
import { DAY_MINUTES, joined, overlap } from "./spans.js";

const LONGEST_HOURS = 500;

const OPEN_STREET_MAP_FORM = /^(?:Mo|Tu|We|Th|Fr|Sa|Su|PH|off|closed|24\/7|\d\d:\d\d|[-,; ])+$/;

function isOn24HourClock(tokens, text) {
  const times = tokens.filter(token => token.kind === "time");
  if (times.some(time => time.half)) return false;
  return times.some(needs24HourClock) || text.match(/\d\d:\d\d/g)?.length === times.length;
}

/** In OpenStreetMap's form a rule after ";" replaces a day's hours, and one after "," adds to them. */
function settleAsMapped(spans, rule, first) {
  if (!rule.afterStop && rule.spans.length) return joined([...spans, ...rule.spans]);
  const undoesFirstRule = first.days.every(day => rule.days.includes(day));
  return undoesFirstRule ? null : rule.spans;
}

/** In plain words, "Mon-Fri 9-5, Wed 9-1" is an exception, but "Mon-Fri 9-12, Wed 2-4" may be instead or as well. */
function settleAsWritten(spans, rule, first) {
  if (!rule.days.every(day => day === HOLIDAY || first.days.includes(day))) return null;
  const isException = first.days.some(day => !rule.days.includes(day));
  const contradicts = !rule.spans.length || overlap(spans, rule.spans);
  if (isException) return contradicts ? rule.spans : null;
  return contradicts || !spans.length ? null : joined([...spans, ...rule.spans]);
}

/** A day's spans: undefined when no rule names the day, and null when the rules that do cannot be reconciled. */
function spansOn(day, rules, settle) {
  const [first, ...later] = rules.filter(rule => rule.days.includes(day));
  if (!first) return rules.some(rule => rule.except.includes(day)) ? [] : undefined;
  return later.reduce((spans, rule) => spans && settle(spans, rule, first), joined(first.spans));
}

function isClear(days) {
  if (days.includes(null)) return false;
  const nightRunsIntoClosedDay = day => days[day]?.at(-1)?.[1] > DAY_MINUTES && days[(day + 1) % 7]?.length === 0;
  if (WEEK.some(nightRunsIntoClosedDay)) return false;
  // "Closed Sunday" alone says nothing of the other days.
  return WEEK.some(day => days[day]?.length) || WEEK.every(day => days[day]);
}

/**
 * The schedule that written hours describe, or null unless every word is understood and can mean only one thing.
 *
 * @example readHours("Mon-Fri 8.30am-5pm").week[0] // [[510, 1020]]
 * @example readHours("Mon-Fri 9-5, except first Tuesday") // null
 */
export function readHours(text) {
  const tokens = text.length <= LONGEST_HOURS && hoursTokens(text);
  const rules = tokens && hoursRules(hoursPhrases(tokens, isOn24HourClock(tokens, text)));
  if (!rules) return null;

  const settle = OPEN_STREET_MAP_FORM.test(text) ? settleAsMapped : settleAsWritten;
  const days = [...WEEK, HOLIDAY].map(day => spansOn(day, rules, settle));
  return isClear(days) ? { week: WEEK.map(day => days[day] ?? []), holiday: days[HOLIDAY] ?? null } : null;
}
