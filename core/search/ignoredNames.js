import { isCommonEnglish } from "./english.js";
import { knowledge } from "./knowledge.js";

function mayBeName({ key, spelling, written, start, slips }) {
  const { lexicon, hospitalNames } = knowledge();
  if (hospitalNames.has(key) || (start > 0 && /^\p{Lu}\p{Ll}/u.test(written))) return true;
  return !(slips === 0 && lexicon.keys.has(key)) && !isCommonEnglish(spelling);
}

/** Each run of telling terms that no hit matches, as the positions of its first and last. */
function runsLeftOut(terms, hits) {
  const runs = [];
  terms.forEach((term, position) => {
    if (!term.telling || hits.some(({ entry }) => term.matches.has(entry))) return;
    runs.push({ first: runs.at(-1)?.last === position - 1 ? runs.pop().first : position, last: position });
  });
  return runs;
}

/**
 * The words that no hit matches and that could name another place, as they were typed. Ordinary words are not listed.
 *
 * @example ignoredNames(questionOf(index, "Dermatology, St Mary's"), hits) // ["St Mary's"]
 * @example ignoredNames(questionOf(index, "x-ray results"), hits) // []
 */
export function ignoredNames({ query, terms }, hits) {
  return runsLeftOut(terms, hits).flatMap(({ first, last }) => {
    const run = terms.slice(first, last + 1);
    const words = run.flatMap(term => [...term.words, ...term.code]);
    const isBeforeSite = knowledge().sites.has(terms[last + 1]?.words[0].key);
    if (!isBeforeSite && !run.some(term => term.code.length > 0) && !words.some(mayBeName)) return [];
    return query.slice(Math.min(...words.map(word => word.start)), Math.max(...words.map(word => word.end)));
  });
}
