import { knowledge } from "./knowledge.js";
import { serviceMatches } from "./matches.js";
import { isNumber } from "./wordKey.js";

/** How far apart the words of a phrase may lie, as in "pain in the middle of my chest". */
const REACH = 6;

function standsByPlaceWord(keys, positions) {
  const before = keys.slice(0, Math.min(...positions)).findLast(key => !isNumber(key));
  return [before, ...positions.map(position => keys[position + 1])].some(key => knowledge().calm.has(key));
}

function isSaidAt(keys, first, { others, mayBePlace }) {
  const findNear = choices => keys.findIndex((key, at) => Math.abs(at - first) <= REACH && choices.includes(key));
  const positions = [first, ...others.map(findNear)];
  return !positions.includes(-1) && !(mayBePlace && standsByPlaceWord(keys, positions));
}

/**
 * The vocabulary's emergency phrases that a query holds.
 *
 * @example urgentPhrases(queryWords("pain in my chest", campus)).length // 1
 * @example urgentPhrases(queryWords("chest pain clinic", campus)).length // 0
 */
export function urgentPhrases(words) {
  const { emergencies } = knowledge();
  const keys = words.map(word => word.keys.find(key => emergencies.has(key)) ?? word.key);
  return keys.flatMap(
    (key, position) => emergencies.get(key)?.filter(phrase => isSaidAt(keys, position, phrase)) ?? []
  );
}

/** More than words can score, so that "not breathing" never puts the chest clinic first. */
const BEFORE_ALL_OTHERS = 50;

const mayBePlace = phrase => phrase.mayBePlace;

/**
 * Where to go when a question sounds urgent and does not itself ask for that, each with its least score. A query that
 * names just one service, such as "stroke" or "in labour", has that service first and these after it.
 *
 * @example emergencyPlaces(index, questionOf(index, "chest pain"))[0].entry.name // "Emergency Department"
 */
export function emergencyPlaces(index, { urgent, services, needed }) {
  const { emergencyService: service } = knowledge();
  const namesIt = term => term.senses.some(sense => sense.isName && sense.service === service);
  if (urgent.length === 0 || (urgent.every(mayBePlace) && needed.some(namesIt))) return [];

  const named = [...serviceMatches(index, [{ service }])].filter(([entry]) => entry.kind === "place");
  const filed = named.filter(([entry]) => entry.item.category === "emergency");
  const namesOneService = urgent.every(mayBePlace) && needed.length === 1;
  const head = namesOneService ? 0 : BEFORE_ALL_OTHERS;

  return (filed.length > 0 ? filed : named.filter(([, match]) => match.label.field.own)).map(([entry, match]) => {
    const audience = index.facts.get(entry).audience?.audience;
    const suitability = audience ? (services.has(audience) ? 2 : 0.5) : 1;
    return { entry, score: head + suitability * match.quality };
  });
}
