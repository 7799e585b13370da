import { urgentPhrases } from "./emergency.js";
import { matchesOf } from "./matches.js";
import { queryWords } from "./queryWords.js";
import { termsOf } from "./terms.js";

/**
 * A query understood: its terms with what each matches, the `needed` ones among them, the services that it names, and
 * its emergency phrases.
 *
 * @example questionOf(index, "kids x-ray").terms.length // 2
 */
export function questionOf(index, query) {
  const words = queryWords(query, index);
  const urgent = urgentPhrases(words);
  // Someone who types "want to die" is not on the way to typing Dietetics.
  const meant = urgent.length > 0 ? words.map(word => ({ ...word, begun: [], guesses: [] })) : words;
  const terms = termsOf(meant, index).map(term => ({ ...term, matches: matchesOf(index, term) }));
  const services = new Set(terms.flatMap(term => term.senses.map(sense => sense.service)));
  return { query, terms, needed: terms.filter(term => term.needed), services, urgent };
}

/**
 * The telling words that no hit matches, as they were typed. Neighbours stay together.
 *
 * @example ignoredWords(questionOf(index, "Dermatology, St Mary's"), hits) // ["St Mary's"]
 */
export function ignoredWords({ query, terms }, hits) {
  const runs = [];
  terms.forEach((term, position) => {
    if (!term.telling || hits.some(({ entry }) => term.matches.has(entry))) return;
    const edges = [...term.words, ...term.code].flatMap(({ start, end }) => [start, end]);
    const start = runs.at(-1)?.position === position - 1 ? runs.pop().start : Math.min(...edges);
    runs.push({ position, start, end: Math.max(...edges) });
  });
  return runs.map(({ start, end }) => query.slice(start, end));
}
