import { HOLIDAY, WEEK } from "./hoursTokens.js";
import { readSpan } from "./readSpan.js";

/**
 * Whether the tokens or phrases at an index are of these kinds.
 *
 * @example runsAs(hoursTokens("Mon-Fri"), 0, "day", "to", "day") // true
 */
export const runsAs = (items, index, ...kinds) => kinds.every((kind, step) => items[index + step]?.kind === kind);

const daysFromTo = (first, last) => WEEK.slice(0, ((last - first + 7) % 7) + 1).map(step => (first + step) % 7);

function daysAt(tokens, index) {
  if (runsAs(tokens, index, "day", "to", "day")) {
    const days = daysFromTo(tokens[index].days[0], tokens[index + 2].days[0]);
    return days.length > 1 ? { items: days, length: 3 } : null;
  }
  const days = tokens[index]?.days;
  // "Bank holiday Monday" is one kind of day, not a list of two.
  const narrowed = days?.includes(HOLIDAY) && tokens[index + 1]?.days;
  return days && !narrowed ? { items: days, length: 1 } : null;
}

/** In "Daily, Monday to Friday" the second item narrows the first, so a list may repeat itself only in full. */
function moreDaysAt(tokens, index, earlier) {
  const next = daysAt(tokens, index);
  const repeats = day => next?.items.includes(day);
  const isSameWeek = WEEK.every(day => repeats(day) === earlier.includes(day));
  return earlier.some(repeats) && !isSameWeek ? null : next;
}

function spanAt(tokens, index, earlier, on24HourClock) {
  if (!runsAs(tokens, index, "time", "to", "time")) return null;
  const span = readSpan(tokens[index], tokens[index + 2], { on24HourClock, after: earlier.at(-1)?.[1] ?? 0 });
  return span && { items: [span], length: 3 };
}

function listAt(tokens, start, itemsAt) {
  const items = [];
  let end = start;
  for (;;) {
    const index = items.length && runsAs(tokens, end, "and") ? end + 1 : end;
    const next = itemsAt(index, items);
    if (!next) return items.length ? { items, end } : null;
    items.push(...next.items);
    end = index + next.length;
  }
}

/**
 * Gathers each list of days into one "days" phrase, and each list of times into one "spans" phrase. Other tokens stay.
 *
 * @example hoursPhrases(hoursTokens("Sat & Sun 9-5"), false)
 * // [{ kind: "days", days: [5, 6] }, { kind: "spans", spans: [[540, 1020]] }]
 */
export function hoursPhrases(tokens, on24HourClock) {
  const phrases = [];
  for (let start = 0; start < tokens.length;) {
    const days = listAt(tokens, start, (index, earlier) => moreDaysAt(tokens, index, earlier));
    const spans = listAt(tokens, start, (index, earlier) => spanAt(tokens, index, earlier, on24HourClock));
    if (days) phrases.push({ kind: "days", days: [...new Set(days.items)] });
    else phrases.push(spans ? { kind: "spans", spans: spans.items } : tokens[start]);
    start = (days ?? spans)?.end ?? start + 1;
  }
  // "Open" only keeps two lists of days apart, as in "closed Sunday, open Saturday".
  return phrases.filter(phrase => phrase.kind !== "open");
}
