import { knowledge } from "./knowledge.js";
import { isNumber, wordKey } from "./wordKey.js";

const LONGEST_RUN = 30;

/** @example isKnown("nephrology", campus) // true, though this campus has no such place */
export const isKnown = (key, campus) =>
  campus.keys.has(key) || knowledge().lexicon.keys.has(key) || knowledge().senses.has(key);

function joinedKey(first, second, campus) {
  const { tens, lexicon } = knowledge();
  const isSpeltOut = tens.has(first.key) && !isNumber(first.spelling) && /^[1-9]$/.test(second.key);
  if (isSpeltOut) return String(Number(first.key) + Number(second.key));
  if (isNumber(first.key) || isNumber(second.key)) return null;

  const spelling = first.spelling + second.spelling;
  if (second.spelling === "t" && wordKey(spelling) === "not") return "not";
  const bothKnown = isKnown(first.key, campus) && isKnown(second.key, campus);
  if (bothKnown) return second.spelling.length > 2 ? campus.keyBySpelling.get(spelling) : null;
  return campus.keyBySpelling.get(spelling) ?? lexicon.keyBySpelling.get(spelling);
}

/**
 * Joins the halves of words that were typed apart.
 *
 * @example rejoined(wordsOfQuery("out patients twenty one"), campus) // the words "outpatients" and "21"
 */
export function rejoined(words, campus) {
  const whole = [];
  for (const word of words) {
    const before = whole.at(-1);
    const key = before && joinedKey(before, word, campus);
    if (key) whole[whole.length - 1] = { ...before, spelling: before.spelling + word.spelling, key, end: word.end };
    else whole.push(word);
  }
  return whole;
}

function partsOf(spelling, isWord, most) {
  if (isWord(spelling)) return [spelling];
  for (let cut = most > 1 ? spelling.length - 1 : 0; cut > 1; cut--) {
    const rest = isWord(spelling.slice(0, cut)) && partsOf(spelling.slice(cut), isWord, most - 1);
    if (rest) return [spelling.slice(0, cut), ...rest];
  }
  return null;
}

/**
 * Parts words that were run together, or gives null when this is not two or three words.
 *
 * @example parted(mainentrance, spelling => campus.keyBySpelling.has(spelling)) // the words "main" and "entrance"
 */
export function parted(word, isWord) {
  const parts = word.spelling.length <= LONGEST_RUN ? partsOf(word.spelling, isWord, 3) : null;
  return parts?.map(spelling => ({ ...word, spelling, key: wordKey(spelling) })) ?? null;
}
