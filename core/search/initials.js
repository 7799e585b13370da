import { knowledge } from "./knowledge.js";
import { isCodeKey } from "./wordKey.js";

const MOST_INITIALS = 7;

function mayBeLeftOut(key) {
  const { general, filler } = knowledge();
  return general.has(key) || filler.has(key) || isCodeKey(key);
}

/** Small words count or not, as in HITH and JP. A last word may be an abbreviation itself, as in Burns ICU. */
function spell(letters, keys, at) {
  if (at === keys.length) return letters === "";
  const key = keys[at];
  return (
    (letters[0] === key[0] && spell(letters === key ? "" : letters.slice(1), keys, at + 1)) ||
    (mayBeLeftOut(key) && spell(letters, keys, at + 1))
  );
}

function mayBeInitials({ spelling, key, written }, begun) {
  const { lexicon, senses } = knowledge();
  if (spelling.length < 2 || spelling.length > MOST_INITIALS) return false;
  const inCapitals = written === written.toUpperCase();
  // "ph" is on its way to Pharmacy, and not Public Health.
  if (!lexicon.keys.has(key)) return inCapitals || begun.length === 0;
  // CT is never Camera Tests, nor MRI the Medical Research Institute.
  const isOpenToOthers = ({ text, service }) => /^[A-Z]{3,}$/.test(text) && service.section !== "test";
  return senses.get(key)?.every(isOpenToOthers) ?? inCapitals;
}

/**
 * The postings of the names that a word of a query is the initials of, given the campus's words that it begins.
 *
 * @example namesWithInitials(index, hith, [])[0].label.text // "Hospital in the Home"
 */
export function namesWithInitials(index, word, begun) {
  if (!mayBeInitials(word, begun)) return [];
  const rest = word.spelling.slice(1);
  return (index.namesByLetter.get(word.spelling[0]) ?? [])
    .filter(label => spell(rest, label.keys, 1))
    .map(label => ({ label, bits: (label.telling | label.minor) & ~label.codes }));
}
