import { isCommonEnglish } from "./english.js";
import { namesWithInitials } from "./initials.js";
import { knowledge } from "./knowledge.js";
import { startingWith } from "./lexicon.js";
import { isKnown, parted, rejoined } from "./respace.js";
import { corrections, farCorrections, unfinishedCorrections } from "./slips.js";
import { isNumber, wordKey } from "./wordKey.js";
import { placedWordsOf, spellingsOf } from "./words.js";

/** Enough for any line of a letter, and few enough for one bit each. */
const MOST_WORDS = 30;

/** "Coughing" is a cough, but "caring" is not a car. */
const VERB_ENDING = /(?<=.{4})(ed|ing)$/;

function typedWord({ written, start, end }, before, after, campus) {
  const spellings = spellingsOf(written);
  const spelling = spellings.find(each => campus.keyBySpelling.has(each)) ?? spellings[0];
  const inCode = before?.end === start || after?.start === end;
  const key = campus.keyBySpelling.get(spelling) ?? wordKey(spelling);
  return { spelling, key, start, end, inCode, written };
}

const asTyped = (word, begun = []) => ({ ...word, keys: [word.key], begun, guesses: [], initials: [], slips: 0 });

function corrected(word, candidates) {
  const slips = Math.min(...candidates.map(({ cost }) => cost));
  const keys = [...new Set(candidates.filter(({ cost }) => cost === slips).map(({ key }) => key))];
  const guesses = candidates.map(({ key }) => key).filter(key => !keys.includes(key));
  return { ...asTyped(word), key: keys[0], keys, guesses, slips };
}

/** A word that is probably meant as it is, with the campus's words that it could be if the rest of the query agrees. */
function withGuesses(word, campus) {
  const near = corrections(campus, word.spelling).filter(({ key, cost }) => cost <= 1 && !knowledge().joining.has(key));
  return { ...asTyped(word), guesses: near.map(({ key }) => key) };
}

const sortedLetters = spelling => [...spelling].sort().join("");

/** The vocabulary is so large that most short words lie near one of its own, so it takes only the likeliest slips. */
const isLikelySlipFor =
  typed =>
  ({ spelling, cost }) =>
    typed.length > 7 ||
    cost < 1 ||
    (cost === 1 && Math.max(typed.length, spelling.length) > 4 && typed[0] === spelling[0]) ||
    sortedLetters(typed) === sortedLetters(spelling);

function readUnknown(word, campus, isLast) {
  const { lexicon, senses } = knowledge();
  const { spelling } = word;
  const stem = spelling.replace(VERB_ENDING, "");
  if (senses.has(stem)) return asTyped({ ...word, key: stem });
  if (isCommonEnglish(spelling)) return withGuesses(word, campus);

  const isCampusWord = part => campus.keyBySpelling.has(part);
  const near = [
    ...(spelling.length > 3 ? corrections(campus, spelling) : []),
    ...corrections(lexicon, spelling).filter(isLikelySlipFor(spelling)),
  ];

  const isOneSlip = near.some(({ cost }) => cost <= 1);
  const isLongWord = part => part.length > 2 && (isCampusWord(part) || lexicon.keyBySpelling.has(part));
  const parts = parted(word, isCampusWord) ?? (isOneSlip ? null : parted(word, isLongWord));
  if (parts) return parts.map(part => asTyped(part));

  const candidates = near.length === 0 && isLast ? unfinishedCorrections(campus, spelling) : near;
  return candidates.length > 0 ? corrected(word, candidates) : { ...withGuesses(word, campus), isStrange: true };
}

function readWord(word, index, isLast) {
  const { lexicon, senses, filler, general } = knowledge();
  const { campus } = index;
  const { spelling, key } = word;
  if (isNumber(key)) return asTyped(word);

  const known = isKnown(key, campus);
  // The "med" of "med surg" is a word of the vocabulary too.
  const isWhole = () => known && (campus.keys.has(key) || spelling.length < 3 || isCommonEnglish(spelling));
  const mayBeCutShort = isLast || (spelling.length > 1 ? !isWhole() : word.inCode);
  const begun = mayBeCutShort
    ? [...new Set(startingWith(campus.keyBySpelling, spelling))].filter(other => other !== key)
    : [];
  // "neuros" is on its way to Neurosurgery, and no plural of "neuro".
  const isCutAtS =
    spelling === `${key}s` && begun.length > 0 && !campus.keys.has(key) && !lexicon.keyBySpelling.has(spelling);
  if (isCutAtS) return asTyped({ ...word, key: spelling }, begun);

  const initials = namesWithInitials(index, word, begun);
  const meansSomething = campus.keys.has(key) || senses.has(key) || filler.has(key) || general.has(key);
  if (meansSomething || initials.length > 0) return { ...asTyped(word, begun), initials };

  const endings = isLast && !known ? startingWith(lexicon.keyBySpelling, spelling) : [];
  const mayBeFiller = endings.some(other => filler.has(other) || general.has(other));
  if (begun.length > 0) return { ...asTyped(word, begun), mayBeFiller };
  return known || endings.length > 0
    ? { ...withGuesses(word, campus), endings, mayBeFiller }
    : readUnknown(word, campus, isLast);
}

/**
 * Of the words that a slip may be, takes one that makes a phrase with a neighbour: "intensive cair" is no car. Such a
 * phrase also bears out a bolder correction, as in "nucular medicine".
 */
function settledByNeighbours(word, position, words) {
  if (words.length === 1 || (word.slips === 0 && !word.isStrange)) return word;
  const { senses, lexicon } = knowledge();
  const makesPhrase = key =>
    words[position - 1]?.keys.some(before => senses.has(before + key)) ||
    words[position + 1]?.keys.some(after => senses.has(key + after));
  const key = word.slips > 0 && [...word.keys, ...word.guesses].find(makesPhrase);
  if (key) return { ...word, key, keys: [key] };
  const bolder = word.isStrange ? farCorrections(lexicon, word.spelling).filter(far => makesPhrase(far.key)) : [];
  return bolder.length > 0 ? corrected(word, bolder) : word;
}

/**
 * The words of a query, respaced and corrected. Each has:
 * - `keys`: what it is, or after `slips` what it most likely is. A real word is never corrected.
 * - `begun`: the campus's words that it may be the start of. Where there are none, `endings` has the vocabulary's.
 * - `guesses`: other words that it is near, which count only where the rest of the query agrees.
 * - `initials`: the postings of the names that it is the initials of.
 * - `mayBeFiller`: whether it could be the start of a small word, as "depar" could.
 * - `isStrange`: whether it is no known word, nor near one.
 * - `inCode`: whether it touches its neighbour, as the X and the 5 of "X5" do.
 *
 * @example queryWords("blood tset", index).map(word => word.key) // ["blood", "test"]
 */
export function queryWords(query, index) {
  const { campus } = index;
  const placed = placedWordsOf(query).slice(0, MOST_WORDS);
  const words = rejoined(
    placed.map((word, position) => typedWord(word, placed[position - 1], placed[position + 1], campus)),
    campus
  );
  return words
    .flatMap(word => readWord(word, index, word === words.at(-1)))
    .slice(0, MOST_WORDS)
    .map(settledByNeighbours);
}
