import { isAddressWord } from "./codes.js";
import { FIELDS } from "./fields.js";
import { knowledge } from "./knowledge.js";
import { mayOffer } from "./offers.js";

// A term's matches are a map from each entry to { quality, bits, label, way, sense, signed, step, isMeant }: how good
// the best match is, which words of the entry's name the term accounts for, where and how the best match was made, the
// sense asked for and the one on the sign, and whether the entry offers a service that the term means. A match that is
// `inNameOnly` has the service's name and may not be offered as it.

/** The ways in which a term can match, and how good each is. */
export const WAYS = {
  word: { quality: 1, direct: true },
  otherName: { quality: 0.95, direct: true },
  initials: { quality: 0.9, direct: true },
  everydayWord: { quality: 0.6, direct: false },
  start: { quality: 0.5, direct: false },
  guess: { quality: 0.4, direct: false },
};

/** Each fall-back is worth this much of the one before it. */
const STEP_DOWN = 0.85;
/** For a name that has the word and means it too: for "parking", North Parking and not Parking Office. */
const MEANT_TOO = 0.1;
/** What is left for a name that has the word and means something else by it: for "bloods", Blood Bank. */
const MEANT_OTHERWISE = 0.5;

const matchAt = ({ label, bits, sense: signed }, way, sense = null, step = 0) => ({
  quality: way.quality * label.field.quality * STEP_DOWN ** step,
  bits: label.field === FIELDS.name ? bits : 0,
  label,
  way,
  sense,
  signed,
  step,
  isMeant: signed !== undefined,
});

function better(a, b) {
  const best = a.quality >= b.quality ? a : b;
  const bits = a.bits | b.bits;
  const isMeant = a.isMeant || b.isMeant;
  return bits === best.bits && isMeant === best.isMeant ? best : { ...best, bits, isMeant };
}

function add(matches, match) {
  match.label.entries.forEach(entry => {
    const other = matches.get(entry);
    matches.set(entry, other ? better(other, match) : match);
  });
}

const isOwn = ({ label }) => label.field.own;

function wordMatches(index, { spelling, keys, begun, guesses }, isWanted = () => true) {
  const matches = new Map();
  const postingsOf = some => some.flatMap(key => index.byKey.get(key)?.filter(isWanted) ?? []);
  const addAs = way => posting => add(matches, matchAt(posting, way));
  // "bu" is not everything that is in a building, nor "cl" every clinic.
  const mayBeBegun = ({ label, bits }) => label.field.own || (spelling.length > 2 && label.telling & bits);

  postingsOf(keys).forEach(addAs(WAYS.word));
  postingsOf(begun).filter(mayBeBegun).forEach(addAs(WAYS.start));
  postingsOf(guesses).forEach(addAs(WAYS.guess));
  return matches;
}

/** The entries that match both, each as well as it matches the worse. */
function both(some, others) {
  const matches = new Map();
  others.forEach((other, entry) => {
    const match = some.get(entry);
    if (!match) return;
    matches.set(entry, { ...(other.quality < match.quality ? other : match), bits: match.bits | other.bits });
  });
  return matches;
}

/** Any place to eat stands in for a café, but not every office in the Information category for the front desk. */
function fallBacks(index, service) {
  const postings = index.byService.get(service);
  return service.section === "support" ? postings?.filter(isOwn) : postings;
}

/** Whether a posting has a place for everyone who would want the `asked` service. */
function servesAll(index, { label, sense }, asked) {
  function suits(entry) {
    const { audience } = index.facts.get(entry);
    const isForFew = audience?.field.own && !asked.partOf.includes(audience.audience);
    return entry.kind === "place" && !isForFew && mayOffer(index, entry, sense.service);
  }
  return (label.field.own || label.field === FIELDS.access) && label.entries.some(suits);
}

/**
 * The entries that offer the service of any of these senses, and then its fall-backs until one is a place for everyone.
 * A service that is `madeOf` its fall-backs gives them all.
 *
 * @example serviceMatches(index, [mri]) // MRI Suite, or where there is none, Radiology
 */
export function serviceMatches(index, senses, unfinished = false) {
  const matches = new Map();
  for (const sense of senses) {
    const way = unfinished ? WAYS.start : sense.isName ? WAYS.otherName : WAYS.everydayWord;
    const matchOf = (posting, step) =>
      posting.sense === sense && !unfinished ? matchAt(posting, WAYS.word) : matchAt(posting, way, sense, step);
    const choices = [
      index.byService.get(sense.service),
      ...sense.service.otherwise.map(other => fallBacks(index, other)),
    ];
    if (sense.isName) choices.push(index.byEverydayWord.get(sense.service));
    choices.some((postings = [], step) => {
      postings.forEach(posting => add(matches, matchOf(posting, step)));
      if (step > 0 && step < sense.service.madeOf.length) return false;
      return postings.some(posting => servesAll(index, posting, sense.service));
    });
  }
  return matches;
}

function addMeanings(matches, meanings) {
  matches.forEach((worded, entry) => {
    const isIdiom = worded.bits & worded.label.idioms && !meanings.has(entry);
    if (isIdiom) matches.set(entry, { ...worded, quality: worded.quality * MEANT_OTHERWISE });
  });
  meanings.forEach((meant, entry) => {
    const worded = matches.get(entry);
    const best = worded ? better(worded, meant) : meant;
    const agree = worded?.way === WAYS.word && worded.label === meant.label && meant.step === 0;
    matches.set(entry, agree ? { ...best, quality: best.quality + MEANT_TOO } : best);
  });
}

function markInNameOnly(index, matches, { senses, unfinished }) {
  const names = unfinished ? [] : senses.filter(sense => sense.isName);
  matches.forEach((match, entry) => {
    const isOffered = ({ service }) => mayOffer(index, entry, service);
    const isTrue = match.sense
      ? isOffered(match.sense) && isOffered(match.signed)
      : names.length === 0 || names.some(isOffered);
    if (!isTrue) matches.set(entry, { ...match, isMeant: false, inNameOnly: true });
  });
}

/** The 2 of "level 2" must be the floor's, and the 9 of "ward 9" the ward's own and not its floor's or building's. */
function codeMatches(index, { words, code, isAddress }) {
  const addresses = isAddress && new Set(index.byKey.get(words[0].key)?.map(({ label }) => label));
  const isWanted = addresses ? ({ label }) => addresses.has(label) : isOwn;
  // "Ward 7w" may be 7 West, but "car park c" is never Car Park A for the c of Car.
  return code.map((word, position) => wordMatches(index, position === 0 ? { ...word, begun: [] } : word, isWanted));
}

/**
 * Everything that one term of a query matches, by its words or by its meaning.
 *
 * @example matchesOf(index, bloodTest).get(phlebotomy).sense.text // "blood test"
 */
export function matchesOf(index, term) {
  const { silent } = knowledge();
  const [first, ...others] = term.words;
  // Everything is on a floor of a building, so without a number those words say nothing of a place.
  const isWanted = isAddressWord(first) && !term.isAddress ? isOwn : undefined;
  const matches = others
    .filter(word => !silent.has(word.key))
    .map(word => wordMatches(index, word))
    .reduce(both, wordMatches(index, first, isWanted));
  if (term.senses.length > 0) addMeanings(matches, serviceMatches(index, term.senses, term.unfinished));
  if (others.length === 0) first.initials.forEach(posting => add(matches, matchAt(posting, WAYS.initials)));
  if (term.senses.length > 0) markInNameOnly(index, matches, term);
  return codeMatches(index, term).reduce(both, matches);
}
