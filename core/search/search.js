import { isCurrent } from "./entries.js";
import { completeHits, hitOf, partialHits } from "./hits.js";
import { ignoredNames } from "./ignoredNames.js";
import { inOrder, rankByMeaning, soleTerm } from "./order.js";
import { plainRanks } from "./plainRule.js";
import { questionOf } from "./question.js";
import { searchIndex } from "./searchIndex.js";
import { emergencyPlaces, hasNowhereToGo, isPlea, mayNameService, urgentLines, walkInPlaces } from "./urgentPlaces.js";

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

const isPlace = hit => hit.entry.kind === "place";
const byEntry = hits => new Map(hits.map(hit => [hit.entry, hit]));

/** Gives an entry's hit among `hits`, adding it if need be, with no less than this score. */
function keep(index, question, hits, { entry, score }) {
  const hit = hits.get(entry) ?? hitOf(index, question, entry);
  hit.score = Math.max(hit.score, score);
  hits.set(entry, hit);
  return hit;
}

/** The hits that answer all of a query: by its terms, by the plain rule, or as where to go in an emergency. */
function answersTo(index, question) {
  const hits = byEntry(isPlea(question) && !mayNameService(question) ? [] : completeHits(index, question));
  plainRanks(index, question.query).forEach((rank, entry) => {
    keep(index, question, hits, { entry, score: 0 }).rank = rank;
  });
  emergencyPlaces(index, question).forEach(place => keep(index, question, hits, place));
  return hits;
}

function withAdded(index, question, found, added) {
  if (added.length === 0) return found;
  const hits = byEntry(found);
  added.forEach(each => keep(index, question, hits, each));
  return [...hits.values()];
}

function grouped(hits) {
  const groups = Object.fromEntries(Object.keys(GROUPS).map(group => [group, []]));
  hits.forEach(hit => groups[hit.entry.group].push(hit));
  return Object.fromEntries(Object.entries(groups).map(([group, own]) => [group, inOrder(own)]));
}

/**
 * What a query finds at an instant.
 * - `groups` holds a list of entries, best first, for each of the GROUPS.
 * - `emergency` says that the words may mean one, or ask for urgent care that the campus does not have.
 * - `ignored` lists the words that had to be left out to find anything, if they could name another place.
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
  const hasPlace = whole.some(isPlace);
  const partial =
    hasPlace || urgent.length > 0 ? [] : current(partialHits(index, question).filter(hit => !answers.has(hit.entry)));
  const emergency = urgent.length > 0 || hasNowhereToGo(index, question, hasPlace || partial.some(isPlace));
  const ignored = whole.length === 0 && partial.length > 0 ? ignoredNames(question, partial) : [];

  const sole = soleTerm(terms);
  if (sole) whole.forEach(hit => (hit.rank = rankByMeaning(hit, sole)));
  const walkIns = question.ailment ? walkInPlaces(index, question, hasPlace) : [];
  const lines = emergency ? urgentLines(index, question) : [];
  const hits = withAdded(index, question, [...whole, ...partial], [...walkIns, ...lines]);
  return { query, terms, emergency, ignored, groups: grouped(hits) };
}

/**
 * Builds the index, and the tables that a first query would otherwise wait for, by asking for a half-typed slip.
 *
 * @example prepareSearch(content)
 */
export const prepareSearch = content => void search(content, "recepshun de", 0);
