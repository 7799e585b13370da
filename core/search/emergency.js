import { knowledge } from "./knowledge.js";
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
 * Whether a query holds one of the vocabulary's emergency phrases.
 *
 * @example soundsUrgent(queryWords("pain in my chest", campus)) // true
 * @example soundsUrgent(queryWords("chest pain clinic", campus)) // false
 */
export function soundsUrgent(words) {
  const { emergencies } = knowledge();
  const keys = words.map(word => word.keys.find(key => emergencies.has(key)) ?? word.key);
  return keys.some((key, position) => emergencies.get(key)?.some(phrase => isSaidAt(keys, position, phrase)));
}
