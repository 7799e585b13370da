import { FIELDS } from "./fields.js";
import { WAYS } from "./matches.js";

// A hit's score is the sum of its terms' weights, each by the quality of its match, and then these.

/** For a name that the query wholly accounts for, so that the general place comes before the qualified one. */
const WHOLE_NAME = 0.6;
const SPARE_SMALL_WORD = -0.01;
/** The content team's word for a place counts for nearly as much as its name. */
const TEAMS_WORD = 0.45;
/** For a children's, staff or private place that was not asked for. */
const OTHER_AUDIENCE = -0.7;
/** A building or a gate is seldom where the walk should end. */
const NOT_A_PLACE = -0.05;
/** More than any score, so that what was corrected always comes below what matches as typed. */
const CORRECTED = -100;

function count(bits) {
  let ones = 0;
  for (; bits !== 0; bits &= bits - 1) ones++;
  return ones;
}

function hitOf(entry, terms, { position, name, audience }, asked) {
  const hit = { entry, position, score: 0, rank: 0, complete: true, sure: false, leads: false, whole: false };
  let bits = 0;
  let corrected = false;
  let byTeam = false;
  terms.forEach(term => {
    const match = term.matches.get(entry);
    if (!match) return (hit.complete &&= !term.needed);
    hit.score += term.weight * match.quality;
    bits |= match.bits;
    if (!term.needed) return;
    const { field } = match.label;
    const guessed = match.way === WAYS.guess;
    corrected ||= guessed || term.slips > 0;
    byTeam ||= field === FIELDS.keyword || field === FIELDS.formerName;
    // Not everything in the Heart Centre is a cardiologist.
    hit.sure ||= guessed ? term.code.length > 0 : !(match.sense && field === FIELDS.building);
    hit.leads ||= term.leads && !guessed && match.way !== WAYS.start && (field.own || field === FIELDS.category);
  });

  const words = name.telling || name.minor;
  const share = words && count(words & bits) / count(words);
  const spare = count(name.minor & ~bits);
  const forOthers = audience !== null && !asked.has(audience.audience);
  hit.whole = share === 1 && !forOthers;
  hit.leads ||= share === 1 && (spare === 0 || !/\d|\b\w\b/.test(name.text));
  hit.score += Math.max(WHOLE_NAME * share, byTeam ? TEAMS_WORD : 0) + SPARE_SMALL_WORD * spare;
  if (forOthers) hit.score += OTHER_AUDIENCE * audience.field.quality ** 2;
  if (entry.kind !== "place") hit.score += NOT_A_PLACE;
  if (corrected) hit.score += CORRECTED;
  return hit;
}

/**
 * Scores each entry that matches a needed term. A hit is `complete` when it matches them all, `leads` when it could be
 * the answer without the rest, and is `whole` when the query accounts for its name. `asked` holds the services that
 * the query names.
 *
 * @example hitsOf(index, terms, asked).get(eyeClinic) // { entry: eyeClinic, score: 2, complete: true, … }
 */
export function hitsOf(index, terms, asked) {
  const hits = new Map();
  for (const term of terms.filter(({ needed }) => needed)) {
    term.matches.forEach((match, entry) => {
      if (!hits.has(entry)) hits.set(entry, hitOf(entry, terms, index.facts.get(entry), asked));
    });
  }
  return hits;
}
