import { knowledge } from "./knowledge.js";
import { phraseAt } from "./phrases.js";
import { isNumber } from "./wordKey.js";

/**
 * How much a term counts. A result must match every term that is `needed`. When nothing does, a term that `leads` is
 * enough by itself, and the user is told of any `telling` one that was left out.
 */
const ROLES = {
  filler: { weight: 0.1, needed: false, telling: false, leads: false },
  general: { weight: 0.4, needed: false, telling: false, leads: false },
  broad: { weight: 0.5, needed: true, telling: false, leads: false },
  narrowing: { weight: 0.5, needed: true, telling: true, leads: false },
  plain: { weight: 1, needed: true, telling: true, leads: false },
  leading: { weight: 1, needed: true, telling: true, leads: true },
  decisive: { weight: 1.25, needed: true, telling: true, leads: true },
};

/** People name what they want first and what it is near afterwards. */
const LATER_TERM = 0.92;

const isLetter = word => /^[a-z]$/.test(word.key);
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

function takesCode({ keys, guesses }, senses) {
  const lastWords = senses.map(({ text }) => text.slice(text.lastIndexOf(" ") + 1));
  return [...keys, ...guesses, ...lastWords].some(key => knowledge().numbered.has(key));
}

/** The "4" and "b" of "ward 4b", but not the "a" of "park a car" or the "x" of "outpatients x-ray". */
function codeAt(words, from) {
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

function roleOf({ words, code, senses, unfinished, isAddress, isPerson }, index) {
  const { filler, general, broad, lexicon } = knowledge();
  if (code.length > 0) return isAddress ? ROLES.narrowing : ROLES.decisive;

  const [first] = words;
  if (words.length === 1) {
    if (filler.has(first.key)) return ROLES.filler;
    const namesCampus = senses.length === 0 && index.campusNameKeys.includes(first.key);
    if (general.has(first.key) || namesCampus || isPerson || first.mayBeFiller || isLetter(first)) return ROLES.general;
  }

  const isIn = (...sections) => senses.some(({ service }) => sections.includes(service.section));
  if (isIn("audience")) return senses.some(sense => sense.isName) ? ROLES.narrowing : ROLES.broad;
  if (words.every(({ key }) => broad.has(key) || filler.has(key))) return ROLES.broad;
  if (unfinished) return ROLES.plain;
  if (isIn("test", "amenity")) return ROLES.decisive;
  const isProperName = index.campus.keys.has(first.key) && !lexicon.keys.has(first.key) && !isNumber(first.key);
  return senses.length > 0 || isProperName ? ROLES.leading : ROLES.plain;
}

function termAt(words, from) {
  const { length, senses, unfinished } = phraseAt(words, from);
  const own = words.slice(from, from + length);
  const code = takesCode(own.at(-1), senses) ? codeAt(words, from + length) : [];
  const isAddress = code.length > 0 && ["floor", "building"].includes(own[0].key);
  const slips = own.reduce((sum, word) => sum + word.slips, 0);
  const isPerson = senses.length === 0 && knowledge().titles.has(words[from - 1]?.key);
  return { words: own, code, senses, unfinished, isAddress, isPerson, slips };
}

/**
 * A query as the things that it asks for. A term is a word or a phrase of the vocabulary, with any `code` that follows.
 *
 * @example termsOf(queryWords("blood test, level 2", campus), index).length // 2
 */
export function termsOf(typed, index) {
  const words = withFloorsFirst(withoutDates(withoutNumberSigns(typed)));
  const terms = [];
  for (let from = 0, share = 1; from < words.length;) {
    const term = termAt(words, from);
    const role = roleOf(term, index);
    terms.push({ ...term, ...role, weight: role.weight * share, isFiller: role === ROLES.filler });
    if (role.leads) share *= LATER_TERM;
    from += term.words.length + term.code.length;
  }

  // In "main building" or "I need help" the small words are all there is.
  if (terms.some(term => term.needed)) return terms;
  return terms.map(term => ({ ...term, needed: !term.isFiller || term.senses.length > 0 }));
}
