/** Days are numbered from Monday, 0, to Sunday, 6. Holidays count as an eighth day. */
export const HOLIDAY = 7;

/** Monday to Sunday. */
export const WEEK = [0, 1, 2, 3, 4, 5, 6];

const DAY_NAMES = [
  "mondays?|mon?",
  "tuesdays?|tues?|tu",
  "wednesdays?|weds?|we",
  "thursdays?|thurs?|thu?",
  "fridays?|fri?",
  "saturdays?|sat?",
  "sundays?|sun?",
];

const words = choices => new RegExp(`^(?:${choices})(?![a-z])`);
const shortWords = choices => new RegExp(`${words(choices).source}\\.?`);
const kind = name => () => ({ kind: name });
const daySet = days => () => ({ kind: "days", days });
const twelve = half => () => ({ kind: "time", hour: 12, minute: 0, half, padded: false });

function clockTime([, hour, minute = "0", half = null]) {
  return { kind: "time", hour: Number(hour), minute: Number(minute), half, padded: hour.startsWith("0") };
}

/** The first pattern that fits wins, so "24 hours" and "7 days" stand ahead of the times that they begin with. */
const PATTERNS = [
  [/^[ \t\r:()]+/, () => null],
  [words("24 ?[/x] ?7|24[ -]?(?:hours?|hrs?|h)(?: a day)?|always open|a?round the clock"), kind("allDay")],
  [words("365 days(?: a year)?|every day of the year"), daySet([...WEEK, HOLIDAY])],
  [words("daily|every ?day|all week|(?:7|seven) days(?: a week)?"), daySet(WEEK)],
  [words("week ?days?|m ?- ?f"), daySet([0, 1, 2, 3, 4])],
  [words("weekends?"), daySet([5, 6])],
  [words("(?:bank |public )?(?:holidays?|hols)|ph"), daySet([HOLIDAY])],
  ...DAY_NAMES.map((names, day) => [shortWords(names), () => ({ kind: "day", days: [day] })]),
  [words("(?:12(?:[:.]00)? ?)?(?:noon|midday)"), twelve("p")],
  [words("(?:12(?:[:.]00)? ?)?midnight"), twelve("a")],
  [/^(\d\d)(\d\d)(?!\d)(?: ?(?:hrs|h)\b)?/, clockTime],
  [/^(\d\d?)(?:[:.h](\d\d))?(?!\d)(?: ?([ap])(?:\. ?m\b\.?|m?\b)| ?(?:hrs|h)\b)?/, clockTime],
  [words("(?:closed |shut )?for lunch|lunch break"), kind("lunch")],
  [words("(?:closed|shut)(?: all day)?(?! from [a-z])|off"), kind("closed")],
  [shortWords("except(?: for)?|excluding|excl?|(?:but )?not"), kind("except")],
  [shortWords("including|incl?"), kind("including")],
  [words("opening (?:hours|times)|open"), kind("open")],
  [words("from|on|at|every|only"), () => null],
  [words("to|until|till?|through|thru"), kind("to")],
  [/^-+/, kind("to")],
  [/^(?:(?:, ?)?(?:and\b|&)|[,/])/, kind("and")],
  [/^[;\n|.][;\s|.]*/, kind("stop")],
];

/**
 * Splits written hours into days, times and the words that join them, or gives null at a word that it does not know.
 *
 * @example hoursTokens("Sat 9-noon").map(token => token.kind) // ["day", "time", "to", "time"]
 */
export function hoursTokens(text) {
  const tokens = [];
  let rest = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/ +/g, " ")
    .trim();

  while (rest) {
    const [pattern, toToken] = PATTERNS.find(([each]) => each.test(rest)) ?? [];
    if (!pattern) return null;
    const match = pattern.exec(rest);
    tokens.push(toToken(match));
    rest = rest.slice(match[0].length);
  }
  return tokens.filter(Boolean);
}
