import { FIELDS } from "./fields.js";
import { knowledge } from "./knowledge.js";

// A term's matches are a map from each entry to { quality, bits, label, way, sense }: how good the best match is, which
// words of the entry's name the term accounts for, and where and how the best match was made.

/** The ways in which a term can match, and how good each is. */
export const WAYS = {
  word: { quality: 1 },
  otherName: { quality: 0.95 },
  initials: { quality: 0.7 },
  everydayWord: { quality: 0.6 },
  start: { quality: 0.5 },
  guess: { quality: 0.4 },
};

/** Each fall-back is worth this much of the one before it. */
const STEP_DOWN = 0.85;

function addMatches(matches, postings, way, sense = null, step = 0) {
  const worth = way.quality * STEP_DOWN ** step;
  postings?.forEach(({ label, bits: labelBits }) => {
    const bits = label.field === FIELDS.name ? labelBits : 0;
    const match = { quality: worth * label.field.quality, bits, label, way, sense, step };
    label.entries.forEach(entry => {
      const other = matches.get(entry);
      if (!other) return matches.set(entry, match);
      const best = other.quality >= match.quality ? other : match;
      const allBits = other.bits | bits;
      matches.set(entry, allBits === best.bits ? best : { ...best, bits: allBits });
    });
  });
  return matches;
}

function wordMatches(index, { keys, begun, guesses }, isWanted) {
  const matches = new Map();
  const add = way => key =>
    addMatches(matches, isWanted ? index.byKey.get(key)?.filter(isWanted) : index.byKey.get(key), way);
  keys.forEach(add(WAYS.word));
  begun.forEach(add(WAYS.start));
  guesses.forEach(add(WAYS.guess));
  return matches;
}

/** The entries that match both, each as well as it matches the worse. */
function both(some, others) {
  const matches = new Map();
  others.forEach((other, entry) => {
    const match = some.get(entry);
    if (match)
      matches.set(entry, { ...(other.quality < match.quality ? other : match), bits: match.bits | other.bits });
  });
  return matches;
}

const isForEveryone =
  index =>
  ({ label }) =>
    label.field.own &&
    label.entries.some(entry => entry.kind === "place" && !index.facts.get(entry).audience?.field.own);

/**
 * Adds the places that offer a service, and then its fall-backs until one is for everyone.
 *
 * @example addService(new Map(), index, mri) // MRI Suite, or where there is none, Radiology
 */
export function addService(matches, index, sense, way = sense.isName ? WAYS.otherName : WAYS.everydayWord) {
  [sense.service, ...sense.service.otherwise].some((service, step) => {
    const postings = index.byService.get(service);
    addMatches(matches, postings, way, sense, step);
    return postings?.some(isForEveryone(index));
  });
  return matches;
}

/** The 2 of "level 2" must be the floor's, and the 9 of "ward 9" the ward's own and not its floor's or building's. */
function codeMatches(index, { words, code, isAddress }) {
  const addresses = isAddress && new Set(index.byKey.get(words[0].key)?.map(({ label }) => label));
  const isWanted = ({ label }) => (addresses ? addresses.has(label) : label.field.own);
  return code.map(word => wordMatches(index, word, isWanted));
}

/**
 * Everything that one term of a query matches, by its words or by its meaning.
 *
 * @example matchesOf(index, bloodTest).get(phlebotomy).sense.text // "blood test"
 */
export function matchesOf(index, term) {
  const { words, senses, unfinished } = term;
  const matches = words
    .filter(word => words.length === 1 || !knowledge().silent.has(word.key))
    .map(word => wordMatches(index, word))
    .reduce(both);
  senses.forEach(sense => addService(matches, index, sense, unfinished ? WAYS.start : undefined));
  if (words.length === 1 && !knowledge().lexicon.keyBySpelling.has(words[0].spelling)) {
    addMatches(matches, index.byInitials.get(words[0].spelling), WAYS.initials);
  }
  return codeMatches(index, term).reduce(both, matches);
}
