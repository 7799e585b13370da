import { urgencyOf } from "./emergency.js";
import { matchesOf } from "./matches.js";
import { queryWords } from "./queryWords.js";
import { termsOf } from "./terms.js";

/**
 * A query understood: its terms with what each matches, the `needed` ones among them, the services that it names, and
 * how pressing it sounds.
 *
 * @example questionOf(index, "kids x-ray").terms.length // 2
 */
export function questionOf(index, query) {
  const words = queryWords(query, index);
  const urgency = urgencyOf(index, words);
  // Someone who types "want to die" is not on the way to typing Dietetics.
  const meant = urgency.urgent.length > 0 ? words.map(word => ({ ...word, begun: [], guesses: [] })) : words;
  const terms = termsOf(meant, index).map(term => ({ ...term, matches: matchesOf(index, term) }));
  const services = new Set(terms.flatMap(term => term.senses.flatMap(({ service }) => [service, ...service.partOf])));
  return { query, terms, needed: terms.filter(term => term.needed), services, ...urgency };
}
