import { knowledge } from "./knowledge.js";
import { WAYS } from "./matches.js";
import { RANKS } from "./plainRule.js";

/**
 * The one thing that a query names, as "ENT" and "the ENT clinic" do, or null when it says more or was corrected.
 *
 * @example soleTerm(terms).senses[0].text // "ENT"
 */
export function soleTerm(terms) {
  const [term, ...others] = terms.filter(({ words }) => !knowledge().silent.has(words[0].key));
  return term && others.length === 0 && term.slips === 0 && !term.unfinished && term.senses.length > 0 ? term : null;
}

/**
 * The rank of a hit when the query is one phrase of the vocabulary. Another name for the whole place comes just after
 * an exact name, and any place that is meant comes before one whose name merely starts with the same letters.
 *
 * @example rankByMeaning(earNoseAndThroat, ent) // RANKS.otherName
 */
export function rankByMeaning({ entry, rank, whole }, term) {
  const match = term.matches.get(entry);
  if (!match?.isMeant || !match.label.field.own || rank === RANKS.exact) return rank;
  const isName = match.way === WAYS.otherName || (match.way === WAYS.word && rank !== RANKS.substring);
  return isName && whole && match.step === 0 ? RANKS.otherName : Math.min(rank, RANKS.meant);
}

const byScore = (a, b) => b.score - a.score || a.entry.name.length - b.entry.name.length || a.position - b.position;
const byRank = (a, b) => a.rank - b.rank || byScore(a, b);

/**
 * The entries of one group's hits, best first. Ranked hits keep the order of their ranks. The others are dealt in
 * among them by score, but never ahead of an exact name or another name.
 *
 * @example inOrder(hits).map(entry => entry.name) // ["Ear, Nose and Throat", "Entrance B", "Dental"]
 */
export function inOrder(hits) {
  const ranked = hits.filter(hit => hit.rank > 0).sort(byRank);
  const others = hits.filter(hit => hit.rank === 0).sort(byScore);
  const entries = [];
  let next = 0;
  ranked.forEach(hit => {
    while (hit.rank > RANKS.otherName && next < others.length && others[next].score > hit.score) {
      entries.push(others[next++].entry);
    }
    entries.push(hit.entry);
  });
  return entries.concat(others.slice(next).map(hit => hit.entry));
}
