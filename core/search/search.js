import { soundsUrgent } from "./emergency.js";
import { isCurrent } from "./entries.js";
import { hitsOf } from "./hits.js";
import { knowledge } from "./knowledge.js";
import { matchesOf, serviceMatches } from "./matches.js";
import { inOrder, rankByMeaning, soleTerm } from "./order.js";
import { plainRanks } from "./plainRule.js";
import { queryWords } from "./queryWords.js";
import { searchIndex } from "./searchIndex.js";
import { termsOf } from "./terms.js";

/** The groups of results and their headings, in the order in which they are shown. */
export const GROUPS = {
  places: "Places",
  videos: "Videos",
  alerts: "Alerts",
  contacts: "Contacts",
  transport: "Transport",
  screens: "In this app",
};

/** Only this much of a query is read, so a pasted page costs no more than a paragraph. */
export const LONGEST_QUERY = 500;

/** In an emergency its department comes after a place that bears the very words, and before any other. */
const EMERGENCY_SCORE = 0.75;

/** @example isSearchable("p ") // false: a query needs two characters */
export const isSearchable = query => query.trim().length >= 2;

/** An entry found by more than its terms matches the whole query as typed. */
function keepWhole(hits, index, entry) {
  if (!hits.has(entry)) hits.set(entry, { entry, position: index.facts.get(entry).position, score: 0, rank: 0 });
  const hit = hits.get(entry);
  hit.score = Math.max(hit.score, 0);
  hit.complete = hit.sure = true;
  return hit;
}

function addEmergencyDepartment(hits, index) {
  const department = serviceMatches(index, [{ service: knowledge().emergencyService }]);
  department.forEach(({ quality, label }, entry) => {
    if (entry.kind !== "place" || !(label.field.own || entry.item.category === "emergency")) return;
    const hit = keepWhole(hits, index, entry);
    hit.score += index.facts.get(entry).audience ? quality : EMERGENCY_SCORE + quality;
  });
}

/** The telling words that no hit matches, as they were typed. Neighbours stay together, as in "St Mary's". */
function ignoredWords(query, terms, hits) {
  const runs = [];
  terms.forEach((term, position) => {
    if (!term.telling || hits.some(({ entry }) => term.matches.has(entry))) return;
    const edges = [...term.words, ...term.code].flatMap(({ start, end }) => [start, end]);
    const start = runs.at(-1)?.position === position - 1 ? runs.pop().start : Math.min(...edges);
    runs.push({ position, start, end: Math.max(...edges) });
  });
  return runs.map(({ start, end }) => query.slice(start, end));
}

function grouped(hits) {
  const groups = Object.fromEntries(Object.keys(GROUPS).map(group => [group, []]));
  hits.forEach(hit => groups[hit.entry.group].push(hit));
  return Object.fromEntries(Object.entries(groups).map(([group, own]) => [group, inOrder(own)]));
}

/**
 * What a query finds at an instant.
 * - `groups` holds a list of entries, best first, for each of the GROUPS.
 * - `emergency` says that the words may mean one.
 * - `ignored` lists the telling words that had to be left out to find anything.
 * - `query` and `terms` are for explaining an entry.
 *
 * @example search(content, "blood tset", now).groups.places[0].name // "Phlebotomy"
 */
export function search(content, typed, at) {
  const query = typed.trim().slice(0, LONGEST_QUERY);
  if (!isSearchable(query)) return { query, terms: [], emergency: false, ignored: [], groups: grouped([]) };

  const index = searchIndex(content);
  const words = queryWords(query, index.campus);
  const terms = termsOf(words, index).map(term => ({ ...term, matches: matchesOf(index, term) }));
  const emergency = soundsUrgent(words);

  const asked = new Set(terms.flatMap(term => term.senses.map(sense => sense.service)));
  const hits = hitsOf(index, terms, asked);
  plainRanks(index, query).forEach((rank, entry) => (keepWhole(hits, index, entry).rank = rank));
  if (emergency && !asked.has(knowledge().emergencyService)) addEmergencyDepartment(hits, index);

  const current = [...hits.values()].filter(hit => hit.sure && isCurrent(hit.entry, at));
  const hasAnswer = current.some(hit => hit.complete && hit.entry.kind === "place");
  const kept = current.filter(hit => hit.complete || (!hasAnswer && hit.leads));
  const ignored = kept.length === 0 || kept.some(hit => hit.complete) ? [] : ignoredWords(query, terms, kept);

  const sole = soleTerm(terms);
  if (sole) kept.forEach(hit => (hit.rank = rankByMeaning(hit, sole)));
  return { query, terms, emergency, ignored, groups: grouped(kept) };
}
