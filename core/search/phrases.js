import { isCommonEnglish } from "./english.js";
import { knowledge, LONGEST_PHRASE } from "./knowledge.js";
import { startingWith } from "./lexicon.js";

const sensesOf = phrases => phrases.flatMap(phrase => knowledge().senses.get(phrase) ?? []);
const sensesStarting = phrases => phrases.flatMap(phrase => startingWith(knowledge().senses, phrase).flat());

/**
 * The last word of a query may be half typed. A word alone is finished by the campus's own words, if it can be. Three
 * letters are as likely to be an abbreviation that nobody knows.
 */
function isUnfinished({ spelling, key, begun, initials, slips }, isAlone) {
  const { lexicon } = knowledge();
  if (slips > 0 || initials.length > 0 || lexicon.keys.has(key)) return false;
  return isAlone ? spelling.length > 3 && begun.length === 0 && !isCommonEnglish(spelling) : spelling.length > 1;
}

/**
 * The longest phrase of the vocabulary that starts at a word of the query: how many words it takes, and its senses.
 * Where none starts, that is one word with no senses. Two words may come in either order.
 *
 * @example phraseAt(queryWords("my blood test", index), 1) // { length: 2, senses: [{ text: "blood test", … }] }
 */
export function phraseAt(words, from) {
  const { silent, filler } = knowledge();
  let longest = { length: 1, senses: [], unfinished: false };
  if (silent.has(words[from].key)) return longest;

  const second = words.find((word, at) => at > from && !silent.has(word.key));
  let phrases = [""];
  words.slice(from, from + LONGEST_PHRASE).forEach((word, position) => {
    if (silent.has(word.key)) return;
    // A corrected word may be any of several. Dead ends are dropped before they multiply.
    if (phrases.length > 1) phrases = phrases.filter(phrase => sensesStarting([phrase]).length > 0);
    phrases = phrases.flatMap(phrase => word.keys.map(key => phrase + key));
    const inOrder = sensesOf(phrases);
    const mayTurn = inOrder.length === 0 && word === second && word.key.length > 1 && !filler.has(word.key);
    const whole = mayTurn ? sensesOf([word.key + words[from].key]) : inOrder;
    const unfinished = whole.length === 0 && word === words.at(-1) && isUnfinished(word, position === 0);
    const senses = unfinished ? sensesStarting(phrases) : whole;
    if (senses.length > 0) longest = { length: position + 1, senses, unfinished };
  });
  return longest;
}
