import { oncePer } from "../content/oncePer.js";
import { FIELDS } from "./fields.js";
import { fold } from "./words.js";

/** The order that no score can change. A result with no rank takes its place among these by its score. */
export const RANKS = { exact: 1, otherName: 2, firstWords: 3, meant: 4, prefix: 5, substring: 6 };

const endsWord = letter => letter === undefined || !/[\p{L}\p{N}]/u.test(letter);

function rankOf({ field, folded }, typed) {
  if (!folded.startsWith(typed)) return RANKS.substring;
  if (folded === typed && field === FIELDS.name) return RANKS.exact;
  if (folded === typed && field !== FIELDS.keyword && field !== FIELDS.shortName) return RANKS.otherName;
  return endsWord(folded[typed.length]) ? RANKS.firstWords : RANKS.prefix;
}

/** One look through this shows that most longer queries are in no text at all. */
const allTextsOf = oncePer(({ ownLabels }) => ownLabels.map(({ folded }) => folded).join("\n"));

/** A text without its spaces and punctuation, but for those that part two numbers. */
const squeezed = folded => folded.replace(/(?<!\d)[ '’.,-]+|[ '’.,-]+(?=[a-z])/g, "");

function namedButForSpacing(index, typed) {
  const wanted = squeezed(typed);
  const isSame = ({ folded }) => folded.endsWith(wanted.slice(-2)) && squeezed(folded) === wanted;
  return index.namesByLetter.get(wanted[0])?.filter(isSame) ?? [];
}

/**
 * The plain rule: every entry whose own texts hold the query, case and accents aside, with its rank. A name that is only
 * spaced differently counts as another name.
 *
 * @example plainRanks(index, "pha").get(pharmacy) // RANKS.prefix
 */
export function plainRanks(index, query) {
  const typed = fold(query);
  const ranks = new Map();
  namedButForSpacing(index, typed).forEach(label => label.entries.forEach(entry => ranks.set(entry, RANKS.otherName)));
  if (!typed || !allTextsOf(index).includes(typed)) return ranks;
  for (const label of index.ownLabels.filter(({ folded }) => folded.includes(typed))) {
    const rank = rankOf(label, typed);
    label.entries.forEach(entry => ranks.set(entry, Math.min(rank, ranks.get(entry) ?? rank)));
  }
  return ranks;
}
