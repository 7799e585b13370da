import { knowledge } from "./knowledge.js";
import { phraseAt } from "./phrases.js";
import { isNumber } from "./wordKey.js";

/** @example isLetter({ key: "b" }) // true */
export const isLetter = word => /^[a-z]$/.test(word.key);

/** @example isAddressWord({ key: "floor" }) // true */
export const isAddressWord = ({ key }) => key === "floor" || key === "building";

const isCode = word => Boolean(word) && (isNumber(word.key) || isLetter(word) || word.key === "ground");

/** Reads "second floor" as "floor 2". */
function withFloorsFirst(words) {
  const at = words.findIndex(
    (word, position) => word.key === "floor" && isCode(words[position - 1]) && !isCode(words[position + 1])
  );
  return at < 0 ? words : words.toSpliced(at - 1, 2, words[at], words[at - 1]);
}

/** Reads "ward no. 2" as "ward 2". */
const withoutNumberSigns = words =>
  words.filter(({ key }, position) => !((key === "no" || key === "number") && isCode(words[position + 1])));

function withoutDates(words) {
  const { dates } = knowledge();
  const isDate = (word, position) =>
    isNumber(word.key) &&
    !knowledge().numbered.has(words[position - 1]?.key) &&
    (word.key.includes(":") || dates.has(words[position - 1]?.key) || dates.has(words[position + 1]?.key));
  return words.filter((word, position) => !isDate(word, position));
}

/**
 * A query's words with its dates and times dropped, and each code just after what it numbers.
 *
 * @example withTidyCodes(queryWords("2nd floor 10:30", index)) // the words "floor" and "2"
 */
export const withTidyCodes = words => withFloorsFirst(withoutDates(withoutNumberSigns(words)));

function takesCode(word, next, senses) {
  const { keys, guesses } = word;
  if (isLetter(word)) return isNumber(next.key) && (word.end === next.start || !knowledge().filler.has(word.key));
  const lastWords = senses.map(({ text }) => text.slice(text.lastIndexOf(" ") + 1));
  return [...keys, ...guesses, ...lastWords].some(key => knowledge().numbered.has(key));
}

/**
 * The words that number the phrase or the letter just before `from`, given its senses. The "a" of "park a car" and the
 * "x" of "outpatients x-ray" are not such words.
 *
 * @example codeAt(queryWords("ward 4b east", index), 1, []) // the words "4" and "b"
 */
export function codeAt(words, from, senses) {
  if (!isCode(words[from]) || !takesCode(words[from - 1], words[from], senses)) return [];
  const { filler } = knowledge();
  function belongs(position) {
    const word = words[position];
    if (!isCode(word)) return false;
    if (word.start === words[position - 1].end) return true;
    if (!isLetter(word)) return position === from;
    return word === words.at(-1) || (!filler.has(word.key) && phraseAt(words, position).length === 1);
  }
  let to = from;
  while (belongs(to)) to++;
  return words.slice(from, to);
}
