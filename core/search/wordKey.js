import { NUMBERS, SAME_WORDS, TENS } from "./vocabulary.js";
import { fold, wordsOf } from "./words.js";

const readAs = (word, others) => wordsOf(others).map(other => [fold(other), String(word)]);

const READ_AS = new Map([
  ...Object.entries(SAME_WORDS).flatMap(([word, others]) => readAs(word, others)),
  ...NUMBERS.split(",").flatMap((words, number) => readAs(number, words)),
  ...TENS.split(",").flatMap((word, position) => readAs(20 + 10 * position, word)),
]);

const NUMBER_TRIMMINGS = /^0+(?=[1-9])|(st|nd|rd|th)$/g;

const PLURALS = [
  [/ies$/, "y"],
  [/(ch|sh|ss|x)es?$/, "$1"],
  [/([^siu])s$/, "$1"],
];
const AMERICAN_SPELLINGS = [
  [/(?:\Ba|o)e\B/g, "e"],
  [/([bilm])our/, "$1or"],
  [/tre$/, "ter"],
  [/is(ation|ed?|ing)$/, "iz$1"],
];
const PERSON_TO_SERVICE = [/(olog|iatr|therap|ograph|ometr|oscop)(?:ist|er|ic|ical|ician)$/, "$1y"];
const RULES = [...PLURALS, ...AMERICAN_SPELLINGS, PERSON_TO_SERVICE];

/** Shorter words are mostly abbreviations, in which every letter counts. */
const SHORTEST_CHANGED = 4;

/** @example isNumber("14.21") // true */
export const isNumber = word => word[0] <= "9";

/** @example isCodeKey("b") && isCodeKey("42") // true */
export const isCodeKey = key => key.length === 1 || isNumber(key);

/**
 * The one form that stands for all forms of a word. Words match when their keys are equal.
 *
 * @example wordKey("haematologists") // "hematology"
 * @example wordKey("seven") === wordKey("07") // true
 */
export function wordKey(spelling) {
  if (isNumber(spelling)) return spelling.replace(NUMBER_TRIMMINGS, "");
  const word = READ_AS.get(spelling) ?? spelling;
  return word.length < SHORTEST_CHANGED ? word : RULES.reduce((key, rule) => key.replace(rule[0], rule[1]), word);
}
