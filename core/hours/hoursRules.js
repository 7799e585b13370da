import { runsAs } from "./hoursPhrases.js";
import { HOLIDAY, WEEK } from "./hoursTokens.js";
import { DAY_MINUTES, overlap, withBreak } from "./spans.js";

const timed = shape => ["spans", "allDay"].map(times => shape.replace("times", times).split(" "));

const DAYS_FIRST = [...timed("days times"), ...timed("days and times"), ...timed("days to times")];
const DAYS_LAST = [...timed("times days"), ...timed("times and days")];
const SHAPES = [...DAYS_FIRST, ...DAYS_LAST, ["days", "closed"], ["days", "to", "closed"], ["closed", "days"]];

/** "24 hours" and "Closed" need no days when they come first. Other times do: "9-5" may well mean weekdays. */
const OPENING_SHAPES = [...SHAPES, ["allDay"], ["closed"]];

const together = phrases => Object.assign({}, ...phrases);

function ruleFrom(phrases) {
  const { days = [...WEEK, HOLIDAY], spans = [] } = together(phrases);
  const allDay = phrases.some(phrase => phrase.kind === "allDay");
  return { days, spans: allDay ? [[0, DAY_MINUTES]] : spans, except: [] };
}

function takeBreak(rule, { spans: breaks }, earlier) {
  // After several rules, a break may be meant for the last or for all.
  if (earlier.some(({ spans }) => overlap(spans, breaks))) return null;
  const spans = breaks.reduce((left, each) => left && withBreak(left, each), rule.spans);
  return spans && { ...rule, spans };
}

function leaveOut(rule, { days }) {
  if (!rule.spans.length) return null;
  return { ...rule, days: rule.days.filter(day => !days.includes(day)), except: [...rule.except, ...days] };
}

function takeIn(rule, { days }) {
  if (days.some(day => day !== HOLIDAY && !rule.days.includes(day))) return null;
  // "Mon-Fri including holidays" does not open on a holiday that falls on a Sunday, so it settles no holiday's hours.
  const allWeek = WEEK.every(day => rule.days.includes(day));
  return allWeek ? { ...rule, days: [...new Set([...rule.days, ...days])] } : rule;
}

const AMENDMENTS = [
  [["lunch", "spans"], takeBreak],
  [["closed", "spans", "lunch"], takeBreak],
  [["closed", "spans"], takeBreak],
  [["except", "spans"], takeBreak],
  [["except", "days"], leaveOut],
  [["including", "days"], takeIn],
].flatMap(([shape, amend]) => [[], ["and"], ["stop"]].map(joint => [[...joint, ...shape], amend]));

function ruleAt(phrases, start, earlier) {
  const shape = (earlier.length ? SHAPES : OPENING_SHAPES).find(each => runsAs(phrases, start, ...each));
  // In "9-5 Mon-Fri, Sat 9-12, 2-4 Sun" nothing says which times are Saturday's.
  if (!shape || (DAYS_LAST.includes(shape) && runsAs(phrases, start - 1, "days"))) return null;

  let end = start + shape.length;
  let rule = ruleFrom(phrases.slice(start, end));
  while (rule) {
    const [amendment, amend] = AMENDMENTS.find(([each]) => runsAs(phrases, end, ...each)) ?? [];
    if (!amendment) return { rule, end };
    rule = amend(rule, together(phrases.slice(end, end + amendment.length)), earlier);
    end += amendment.length;
  }
  return null;
}

/** "Daily except Sunday 9-5" says the same as "Daily 9-5 except Sunday". */
function withExceptionLast(phrases) {
  if (!runsAs(phrases, 0, "days", "except", "days", "spans")) return phrases;
  const [days, except, exceptions, spans, ...rest] = phrases;
  return [days, spans, except, exceptions, ...rest];
}

/**
 * Pairs days with their times, or gives null when any phrase is left over. A closed day has no spans.
 *
 * @example hoursRules(phrasesOf("Sat 9-5; closed Sun"))[1] // { days: [6], spans: [], except: [], afterStop: true }
 */
export function hoursRules(written) {
  const phrases = withExceptionLast(written);
  const rules = [];
  for (let start = 0; start < phrases.length;) {
    const found = ruleAt(phrases, start, rules);
    if (!found) return null;
    rules.push({ ...found.rule, afterStop: runsAs(phrases, start - 1, "stop") });
    start = ["and", "stop"].includes(phrases[found.end]?.kind) ? found.end + 1 : found.end;
  }
  return rules;
}
