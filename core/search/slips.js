import { oncePer } from "../content/oncePer.js";
import { addTo } from "./lexicon.js";
import { blurred, byEar } from "./sounds.js";
import { isNumber } from "./wordKey.js";

// A slip of the finger costs 1. Spelling by ear costs less, so "nefrology" is nearer nephrology than neurology.
const BY_EAR = 0.5;
const WRONG_VOWELS = 1.5;

/** The most that a word may cost, by its length. */
const ALLOWED = [0, 0, 0, 1, 1, 1, 1, 1.5, 2, 2.5];
const SHORTEST_UNFINISHED = 6;
const SHORTEST_MANGLED = 5;

/** An ending that half the language shares does not make a word any easier to recognise. */
const allowedFor = spelling => ALLOWED[spelling.replace(/(?<=.{4})(ing|tion|ed)s?$/, "-").length] ?? ALLOWED.at(-1);

/** How many letters must be added, dropped, changed or swapped, or Infinity when that is more than `most`. */
function slipsBetween(a, b, most, i = 0, j = 0) {
  for (; i < a.length && a[i] === b[j]; i++) j++;
  if (i >= a.length && j >= b.length) return 0;
  if (most < 1) return Infinity;
  const skipping = (inA, inB) => 1 + slipsBetween(a, b, most - 1, i + inA, j + inB);
  const swapped = a[i] === b[j + 1] && a[i + 1] === b[j];
  return Math.min(skipping(1, 0), skipping(0, 1), swapped ? skipping(2, 2) : skipping(1, 1));
}

/** Words are filed by their first sound and their ending, so that a slip is compared with a few and not with all. */
const shelvesOf = oncePer(({ keyBySpelling }) => {
  const spellings = [...keyBySpelling.keys()].filter(spelling => !isNumber(spelling));
  const sounds = byEar(spellings.join("\n")).split("\n");
  const shelves = new Map();
  spellings.forEach((spelling, position) => {
    const word = { spelling, heard: sounds[position], key: keyBySpelling.get(spelling) };
    addTo(shelves, word.heard[0], word);
    addTo(shelves, `-${spelling.slice(-3)}`, word);
  });
  return shelves;
});

/** One bit for each letter that a word has. */
const lettersIn = text => [...text].reduce((bits, letter) => bits | (1 << letter.charCodeAt(0)), 0);

/** Words that differ in more than four letters are more than two slips apart. */
function sharesLetters(a, b) {
  let differing = (a.letters ??= lettersIn(a.heard)) ^ (b.letters ??= lettersIn(b.heard));
  for (let allowed = 4; allowed > 0; allowed--) differing &= differing - 1;
  return differing === 0;
}

function costOf(typed, word, allowed) {
  const sameStart = typed.heard[0] === word.heard[0];
  const byFinger = slipsBetween(typed.spelling, word.spelling, sameStart ? allowed : 1);
  if (!sameStart) return byFinger;
  const byVowels = allowed >= WRONG_VOWELS && blurred(typed.heard) === blurred(word.heard) ? WRONG_VOWELS : Infinity;
  return Math.min(byFinger, byVowels, BY_EAR + slipsBetween(typed.heard, word.heard, allowed - BY_EAR));
}

/**
 * The words of a lexicon that may have been meant, each with what the mistake costs.
 *
 * @example corrections(campus, "flebotomy") // [{ spelling: "phlebotomy", key: "phlebotomy", cost: 0.5 }]
 */
export function corrections(lexicon, spelling, allowed = allowedFor(spelling)) {
  if (!allowed) return [];
  const typed = { spelling, heard: byEar(spelling) };
  const shelves = shelvesOf(lexicon);
  const isNear = word => Math.abs(word.spelling.length - spelling.length) <= allowed + 1 && sharesLetters(typed, word);

  return [...new Set([spelling[0], typed.heard[0], typed.heard[1], `-${spelling.slice(-3)}`])]
    .flatMap(shelf => shelves.get(shelf)?.filter(isNear) ?? [])
    .map(word => ({ spelling: word.spelling, key: word.key, cost: costOf(typed, word, allowed) }))
    .filter(({ cost }) => cost <= allowed);
}

/**
 * The words that start as this one does and are too far from it to be taken without other evidence.
 *
 * @example farCorrections(lexicon, "nucular")[0].key // "nuclear"
 */
export function farCorrections(lexicon, spelling) {
  if (spelling.length < SHORTEST_MANGLED) return [];
  return corrections(lexicon, spelling, ALLOWED.at(-1)).filter(word => word.spelling.startsWith(spelling.slice(0, 3)));
}

/**
 * The words that start by sounding like this one, for a word that is still being typed.
 *
 * @example unfinishedCorrections(campus, "flebot")[0].key // "phlebotomy"
 */
export function unfinishedCorrections(lexicon, spelling) {
  if (spelling.length < SHORTEST_UNFINISHED) return [];
  const heard = byEar(spelling);
  const slips = heard.length > SHORTEST_UNFINISHED + 1 ? 1 : 0;
  return (shelvesOf(lexicon).get(heard[0]) ?? [])
    .filter(word => slipsBetween(heard, word.heard.slice(0, heard.length), slips) <= slips)
    .map(word => ({ ...word, cost: ALLOWED.at(-1) }));
}
