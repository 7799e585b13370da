import { knowledge } from "./knowledge.js";
import { serviceMatches } from "./matches.js";
import { mayOffer, walkInsFor } from "./offers.js";

/** More than words can score, so that "not breathing" never puts the chest clinic first. */
const BEFORE_ALL_OTHERS = 50;
/** Less than any match scores. */
const AFTER_ALL_OTHERS = 0.1;
/** Each place to walk in at is worth this much of the one before it. */
const NEXT_BEST = 0.9;

const mayBePlace = phrase => phrase.mayBePlace;
const namesService = term => term.leads && term.senses.some(sense => sense.isName);
const isDepartment = service => service === knowledge().emergencyService;
const namesDepartment = term => term.senses.some(sense => sense.isName && isDepartment(sense.service));
const leadsToDepartment = term =>
  term.leads && term.senses.some(({ service }) => isDepartment(service) || isDepartment(service.otherwise[0]));

function suitability(index, { services, isForChild }, entry) {
  const audience = index.facts.get(entry).audience?.audience;
  if (!audience) return 1;
  return services.has(audience) || (isForChild && audience === knowledge().children) ? 2 : 0.5;
}

/**
 * Whether a question sounds urgent, and does not merely ask for the emergency department by name.
 *
 * @example isPlea(questionOf(index, "chest pain")) // true
 */
export const isPlea = ({ urgent, needed }) =>
  urgent.length > 0 && !(urgent.every(mayBePlace) && needed.some(namesDepartment));

/**
 * Whether a plea's words may lead anywhere but the emergency department, as "stroke" and "in labour" do. Taken one by
 * one, those of "pain in my chest" would find the Pain Clinic in the Chest Centre.
 *
 * @example mayNameService(questionOf(index, "chest pain")) // false: the Chest Pain Clinic is by referral
 */
export const mayNameService = ({ needed }) =>
  needed.length <= 1 && !needed[0]?.senses.some(({ service }) => service.byReferral);

/**
 * Whether a question asks for an emergency department, or for somewhere to be seen today, on a campus that lists none.
 *
 * @example hasNowhereToGo(dayHospital, questionOf(dayHospital, "casualty"), false) // true
 */
export function hasNowhereToGo(index, { needed, ailment }, isAnswered) {
  const isMissing = service => walkInsFor(index, service).length === 0;
  const named = needed.filter(namesService);
  if (named.length > 0 && named.every(namesDepartment)) return isMissing(knowledge().emergencyService);
  if (isAnswered) return false;
  return ailment
    ? ailment.seenAt.every(isMissing)
    : needed.some(leadsToDepartment) && isMissing(knowledge().emergencyService);
}

/**
 * Where to go for a plea, each with its least score. These come after the service that it names, if any.
 *
 * @example emergencyPlaces(index, questionOf(index, "chest pain"))[0].entry.name // "Emergency Department"
 */
export function emergencyPlaces(index, question) {
  if (!isPlea(question)) return [];
  const { emergencyService: service } = knowledge();
  const head = question.urgent.every(mayBePlace) && mayNameService(question) ? 0 : BEFORE_ALL_OTHERS;
  return [...serviceMatches(index, [{ service }])]
    .filter(([entry]) => entry.kind === "place" && mayOffer(index, entry, service))
    .map(([entry, match]) => ({ entry, score: head + suitability(index, question, entry) * match.quality }));
}

/**
 * The urgent phone lines to list with the Emergency card, each with its least score.
 *
 * @example urgentLines(index, questionOf(index, "overdose")).map(({ entry }) => entry.name) // ["Crisis Line"]
 */
export function urgentLines(index, question) {
  const senses = question.urgent.flatMap(({ lineOf }) => lineOf.map(service => ({ service })));
  const apt = serviceMatches(index, senses);
  return index.urgentLines.map(entry => ({ entry, score: apt.has(entry) ? BEFORE_ALL_OTHERS : 0 }));
}

/**
 * Where to be seen for a fresh injury or a sudden illness, each with its least score. These come first, unless the
 * question `isAnswered` by another place, or asks for one besides, as "physio for a sprain" does.
 *
 * @example walkInPlaces(index, questionOf(index, "burnt hand"), false)[0].entry.name // "Minor Injuries Unit"
 */
export function walkInPlaces(index, question, isAnswered) {
  const { words, seenAt } = question.ailment;
  const others = question.needed.filter(
    term => term.matches.size > 0 && term.words.some(word => !words.includes(word))
  );
  const asksForMore = others.some(term => term.decides || namesService(term));
  const most = isAnswered || asksForMore ? AFTER_ALL_OTHERS : BEFORE_ALL_OTHERS;
  return seenAt.flatMap((service, step) =>
    walkInsFor(index, service).map(entry => ({
      entry,
      score: most * suitability(index, question, entry) * NEXT_BEST ** step,
    }))
  );
}
