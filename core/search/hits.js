import { FIELDS } from "./fields.js";
import { WAYS } from "./matches.js";

// A hit's score is the sum of its terms' weights, each by the quality of its match, and then these.

/** For a name that the query wholly accounts for, so that the general place comes before the qualified one. */
const WHOLE_NAME = 0.6;
const SPARE_SMALL_WORD = -0.01;
/** The content team's word for a place counts for nearly as much as its name. */
const TEAMS_WORD = 0.45;
/** What is left of those two for a roundabout match, so that it never passes a name that holds the very word. */
const ROUNDABOUT = 0.65;
/** For a children's, staff or private place that was not asked for. */
const OTHER_AUDIENCE = -0.7;
/** The same for a place that merely stands in such a building. */
const OTHER_AUDIENCES_BUILDING = -0.1;
/** "Paediatrics" asks for the children's clinic or ward before their emergency department. */
const EMERGENCY_UNASKED = -0.5;
/** A building or a gate is seldom where the walk should end. */
const NOT_A_PLACE = -0.2;
/** Other things being equal, people want the clinic and not the ward or the pharmacy of the same name. */
const NOT_A_CLINIC = -0.005;
/** More than any score, so that what was corrected always comes below what matches as typed. */
const CORRECTED = -100;

function count(bits) {
  let ones = 0;
  for (; bits !== 0; bits &= bits - 1) ones++;
  return ones;
}

/** Whether one match is reason enough to show its entry. */
function isEnough(term, { way, sense, label, isMeant, inNameOnly }) {
  if (way === WAYS.guess) return term.code.length > 0;
  // Not everything in the Heart Centre is cardiology.
  if (inNameOnly || (sense !== null && label.field === FIELDS.building)) return false;
  // The "car" of "my car" is a word, and not the start of Cardiology.
  return way !== WAYS.start || isMeant || term.senses.length === 0 || term.unfinished;
}

const isAudience = term => term.senses.some(({ service }) => service.section === "audience");

/**
 * Whether an entry that has a service in name only is asked for as what it really is, or by the words of its name. The
 * Emergency Car Park answers "A&E parking", but not "children's A&E".
 */
function isAskedFor(entry, name, needed) {
  const borrowed = needed.filter(({ matches }) => matches.get(entry)?.inNameOnly && matches.get(entry).label.field.own);
  const others = needed.filter(term => !borrowed.includes(term) && !isAudience(term));
  if (borrowed.length === 0 || others.some(({ matches }) => matches.get(entry)?.isMeant)) return true;
  const isQuoted = borrowed.every(({ matches }) => matches.get(entry).sense === null);
  return isQuoted && others.some(({ words }) => words[0].key === name.keys[0]);
}

function tally(entry, terms) {
  const sum = { score: 0, bits: 0, corrected: false, byTeam: false, direct: false, sure: false, inNameOnly: false };
  terms.forEach(term => {
    const match = term.matches.get(entry);
    if (!match) return;
    sum.score += term.weight * match.quality;
    if (!term.isLandmark) sum.bits |= match.bits;
    if (!term.needed) return;
    const { field } = match.label;
    sum.corrected ||= match.way === WAYS.guess || term.slips > 0;
    sum.byTeam ||= field === FIELDS.keyword || field === FIELDS.formerName;
    sum.direct ||= match.way.direct && match.step === 0;
    sum.sure ||= isEnough(term, match);
    sum.inNameOnly ||= match.inNameOnly;
  });
  return sum;
}

/**
 * An entry with its score for a question. It is `sure` when there is enough to show it for, and `whole` when the query
 * accounts for all of its name.
 *
 * @example hitOf(index, question, eyeClinic) // { entry: eyeClinic, score: 2.1, rank: 0, sure: true, whole: true, … }
 */
export function hitOf(index, { terms, needed, services }, entry) {
  const { position, name, audience } = index.facts.get(entry);
  const sum = tally(entry, terms);
  const words = name.telling || name.minor;
  const share = words && count(words & sum.bits) / count(words);
  const forOthers = audience !== null && !services.has(audience.audience);
  const isUnasked = entry.item.category === "emergency" && needed.every(isAudience);

  let score = sum.score + Math.max(WHOLE_NAME * share, sum.byTeam ? TEAMS_WORD : 0) * (sum.direct ? 1 : ROUNDABOUT);
  score += SPARE_SMALL_WORD * count(name.minor & ~sum.bits);
  if (forOthers) score += audience.field === FIELDS.building ? OTHER_AUDIENCES_BUILDING : OTHER_AUDIENCE;
  if (entry.kind !== "place") score += NOT_A_PLACE;
  if (entry.item.category !== "clinic") score += NOT_A_CLINIC;
  if (isUnasked) score += EMERGENCY_UNASKED;
  if (sum.corrected) score += CORRECTED;
  const sure = sum.sure && (!sum.inNameOnly || share === 1 || isAskedFor(entry, name, needed));
  return { entry, position, score, rank: 0, sure, whole: share === 1 && !forOthers && !isUnasked, bits: sum.bits };
}

/**
 * The hits that match every needed term.
 *
 * @example completeHits(index, childrensBloodTest).map(hit => hit.entry.name) // ["Paediatric Phlebotomy"]
 */
export function completeHits(index, question) {
  const needed = question.needed.map(term => term.matches);
  const [fewest = new Map(), ...others] = needed.sort((a, b) => a.size - b.size);
  return others
    .reduce((entries, matches) => entries.filter(entry => matches.has(entry)), [...fewest.keys()])
    .map(entry => hitOf(index, question, entry))
    .filter(hit => hit.sure);
}

/** Most short words are one slip from another, so such a correction needs the rest of the query to bear it out. */
const isLongShot = ({ words, code, slips }) =>
  slips >= 1 && words.length + code.length === 1 && words[0].spelling.length < 6;

function leadsTo(entry, { leads, matches }) {
  const match = leads && matches.get(entry);
  if (!match || match.way === WAYS.guess || match.way === WAYS.start) return false;
  return match.label.field.own || match.label.field === FIELDS.category;
}

/**
 * The hits that could be the answer though they match only a part of the query: a leading term, or their whole name.
 *
 * @example partialHits(index, dermatologyStMarys).map(hit => hit.entry.name) // ["Dermatology"]
 */
export function partialHits(index, question) {
  // A broad word gives way to a leading one: "drop off a sample" is not the drop-off point, nor "burnt hand" a clinic.
  const hasLead =
    question.ailment || question.needed.some(term => term.leads && !term.isLandmark && term.matches.size > 0);
  const needed = question.needed.filter(term => !term.isSort && !isLongShot(term) && (term.telling || !hasLead));
  function mayBeAnswer({ entry, whole, bits }) {
    const hasOtherCode = (index.facts.get(entry).name.codes & ~bits) !== 0;
    // "Oak 9" is not Oak 3.
    return (whole && !hasOtherCode) || needed.some(term => leadsTo(entry, term) && !(term.isByNumber && hasOtherCode));
  }
  const candidates = new Set();
  for (const { leads, matches } of needed) {
    matches.forEach((match, entry) => (leads || match.bits !== 0) && candidates.add(entry));
  }
  const hits = [...candidates].map(entry => hitOf(index, question, entry)).filter(hit => hit.sure && mayBeAnswer(hit));
  // A building named after a place that is not in it is a wrong address, and not a second answer.
  const isAddress = ({ entry }) => entry.kind === "building" && !needed[0].matches.has(entry);
  return hits.some(({ entry }) => entry.kind === "place") ? hits.filter(hit => !isAddress(hit)) : hits;
}
