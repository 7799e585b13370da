import { codeAt, isAddressWord, isLetter, withTidyCodes } from "./codes.js";
import { isCommonEnglish } from "./english.js";
import { knowledge } from "./knowledge.js";
import { phraseAt } from "./phrases.js";
import { isNumber } from "./wordKey.js";

/**
 * How much a term counts. A result must match every term that is `needed`. When nothing does, a term that `leads` is
 * enough by itself, and the user may be told of a `telling` one that was left out. One that `decides` says where to
 * go whatever else is said.
 */
const ROLES = {
  filler: { weight: 0.1, needed: false, telling: false, leads: false },
  general: { weight: 0.4, needed: false, telling: false, leads: false },
  broad: { weight: 0.5, needed: true, telling: false, leads: false },
  narrowing: { weight: 0.5, needed: true, telling: true, leads: false },
  plain: { weight: 1, needed: true, telling: true, leads: false },
  leading: { weight: 1, needed: true, telling: true, leads: true },
  decisive: { weight: 1.25, needed: true, telling: true, leads: true, decides: true },
};

/** People name what they want first and what it is near afterwards. */
const LATER_TERM = 0.92;
const LANDMARK = 0.4;

const isProperName = ({ key, spelling }, { campus }) =>
  campus.keys.has(key) && !knowledge().lexicon.keys.has(key) && !isNumber(key) && !isCommonEnglish(spelling);

function roleOf({ words, code, senses, unfinished, isAddress, isPerson }, index) {
  const { filler, general, broad } = knowledge();
  if (code.length > 0) return isAddress ? ROLES.narrowing : ROLES.decisive;

  const [first] = words;
  if (words.length === 1) {
    if (filler.has(first.key)) return ROLES.filler;
    if (first.mayBeFiller && !isLetter(first)) return first.begun.length > 0 ? ROLES.broad : ROLES.general;
    const namesCampus = senses.length === 0 && index.campusNameKeys.includes(first.key);
    const isStrayLetter = isLetter(first) && !first.inCode;
    if (general.has(first.key) || namesCampus || isPerson || isStrayLetter) return ROLES.general;
  }

  const isIn = (...sections) => senses.some(({ service }) => sections.includes(service.section));
  if (isIn("audience")) return senses.some(sense => sense.isName) ? ROLES.narrowing : ROLES.broad;
  const telling = words.filter(({ key }) => !filler.has(key));
  if (telling.length <= 1 && broad.has((telling[0] ?? first).key)) return ROLES.broad;
  if (unfinished) return ROLES.plain;
  if (isIn("test", "amenity")) return ROLES.decisive;
  return senses.length > 0 || isProperName(first, index) ? ROLES.leading : ROLES.plain;
}

/** Whether a term is the "shop" of "shoe shop", and so perhaps not the hospital's. */
const isSortOf = ({ words: [word, ...others], code }, before) =>
  knowledge().withSorts.has(word.key) &&
  others.length + code.length === 0 &&
  before?.mayNameSort === true &&
  before.words.at(-1).end + 1 >= word.start;

function termAt(words, from) {
  const { length, senses, unfinished } = phraseAt(words, from);
  const own = words.slice(from, from + length);
  const code = codeAt(words, from + length, senses);
  const isAddress = code.length > 0 && isAddressWord(own[0]);
  const slips = own.reduce((sum, word) => sum + word.slips, 0);
  const isPerson = !senses.some(sense => sense.isName) && knowledge().titles.has(words[from - 1]?.key);
  const isByNumber = [words[from - 1], words[from + length]].some(word => word && isNumber(word.key));
  return { words: own, code, senses, unfinished, isAddress, isPerson, isByNumber, slips };
}

/**
 * A query as the things that it asks for. A term is a word or a phrase of the vocabulary, with any `code` that follows.
 *
 * @example termsOf(queryWords("blood test, level 2", index), index).length // 2
 */
export function termsOf(typed, index) {
  const words = withTidyCodes(typed);
  const terms = [];
  let share = 1;
  let isLandmark = false;
  for (let from = 0; from < words.length;) {
    const term = termAt(words, from);
    const role = roleOf(term, index);
    const weight = role.weight * share * (isLandmark ? LANDMARK : 1);
    const mayNameSort = role === ROLES.plain;
    const isSort = isSortOf(term, terms.at(-1));
    terms.push({ ...term, ...role, weight, isLandmark, mayNameSort, isSort, isFiller: role === ROLES.filler });
    isLandmark = knowledge().near.has(words[from].key) || (isLandmark && !role.needed);
    if (role.leads) share *= LATER_TERM;
    from += term.words.length + term.code.length;
  }

  // In "main building", "I need help" or "grab n go" the small words are all there is.
  if (terms.some(term => term.needed)) return terms;
  const saysSomething = ({ senses, isFiller, words: [first] }) =>
    senses.length > 0 || first.initials.length > 0 || first.slips > 0 || !(isFiller || isLetter(first));
  const isName = terms.length > 1 && !terms.some(saysSomething) && words.every(({ key }) => index.campus.keys.has(key));
  return terms.map(term => ({ ...term, needed: isName || saysSomething(term) }));
}
