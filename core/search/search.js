import { emergencyPlaces } from "./emergency.js";
import { isCurrent } from "./entries.js";
import { completeHits, hitOf, partialHits } from "./hits.js";
import { inOrder, rankByMeaning, soleTerm } from "./order.js";
import { plainRanks } from "./plainRule.js";
import { ignoredWords, questionOf } from "./question.js";
import { searchIndex } from "./searchIndex.js";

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

/** @example isSearchable("p ") // false: a query needs two characters */
export const isSearchable = query => query.trim().length >= 2;

/** The hits that answer all of a query: by its terms, by the plain rule, or as where to go in an emergency. */
function answersTo(index, question) {
  const hits = new Map();
  const urgently = emergencyPlaces(index, question);
  // Taken one by one, the words of "chest pain" would find the Pain Clinic in the Chest Centre.
  const isPlea = urgently.length > 0 && question.needed.length > 1;
  if (!isPlea) completeHits(index, question).forEach(hit => hits.set(hit.entry, hit));

  function keep(entry, leastScore) {
    const hit = hits.get(entry) ?? hitOf(index, question, entry);
    hit.score = Math.max(hit.score, leastScore);
    hits.set(entry, hit);
    return hit;
  }
  plainRanks(index, question.query).forEach((rank, entry) => (keep(entry, 0).rank = rank));
  urgently.forEach(({ entry, score }) => keep(entry, score));
  return hits;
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
  const question = questionOf(index, query);
  const { terms, urgent } = question;
  const current = hits => hits.filter(hit => isCurrent(hit.entry, at));

  const answers = answersTo(index, question);
  const whole = current([...answers.values()]);
  const hasPlace = whole.some(hit => hit.entry.kind === "place");
  const emergency = urgent.length > 0;
  const partial =
    hasPlace || emergency ? [] : current(partialHits(index, question).filter(hit => !answers.has(hit.entry)));
  const ignored = whole.length === 0 && partial.length > 0 ? ignoredWords(question, partial) : [];

  const sole = soleTerm(terms);
  if (sole) whole.forEach(hit => (hit.rank = rankByMeaning(hit, sole)));
  return { query, terms, emergency, ignored, groups: grouped([...whole, ...partial]) };
}
