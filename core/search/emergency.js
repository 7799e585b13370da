import { knowledge } from "./knowledge.js";
import { serviceMatches } from "./matches.js";
import { isNumber } from "./wordKey.js";

/** How far apart the words of a phrase may lie, as in "pain in the middle of my chest". */
const REACH = 6;

/** Someone in a hurry leaves the end off "breathing". */
const readingsOf = word => (word.spelling.length > 5 && word.endings?.length > 0 ? word.endings : word.keys);
const isAmong = (choices, word) => word !== undefined && readingsOf(word).some(key => choices.includes(key));

/** A corrected word with no other to bear it out must be close, and not a name: Dr Browning is not drowning. */
const isFarFetched = ([{ slips, start, written }, ...others]) =>
  others.length === 0 && slips > 0 && (slips >= 2 || (start > 0 && /^[A-Z][a-z]/.test(written)));

/** For each phrase of a list that is said, the words that say it. `find` gives the word for a later choice. */
function sayings(phrases, words, find) {
  const startingAt = (word, at) =>
    readingsOf(word)
      .flatMap(key => phrases.get(key) ?? [])
      .map(others => [word, ...others.map((choices, nth) => find(choices, at, nth))]);
  return words.flatMap(startingAt).filter(said => said.every(Boolean) && !isFarFetched(said));
}

function withoutHarmless(words) {
  const next = (choices, at, nth) => isAmong(choices, words[at + nth + 1]) && words[at + nth + 1];
  const harmless = sayings(knowledge().notEmergencies, words, next).flat();
  return words.filter(word => !harmless.includes(word));
}

function standsByPlaceWord(words, said) {
  const positions = said.map(word => words.indexOf(word));
  const before = words.slice(0, Math.min(...positions)).findLast(({ key }) => !isNumber(key));
  return [before, ...positions.map(position => words[position + 1])].some(word => knowledge().calm.has(word?.key));
}

const namesService = (words, said) => said.includes(words.at(-2)) && knowledge().serviceEndings.has(words.at(-1).key);

/**
 * The vocabulary's emergency phrases that a query holds.
 *
 * @example urgentPhrases(queryWords("pain in my chest", index)).length // 1
 * @example urgentPhrases(queryWords("chest pain clinic", index)).length // 0
 */
export function urgentPhrases(words) {
  const { emergencies, emergenciesOrPlaces } = knowledge();
  const telling = withoutHarmless(words);
  const nearby = (choices, first) =>
    telling.find((word, at) => at !== first && Math.abs(at - first) <= REACH && isAmong(choices, word));
  const doubtful = sayings(emergenciesOrPlaces, telling, nearby).filter(said => !standsByPlaceWord(words, said));
  const sure = sayings(emergencies, telling, nearby).filter(said => !namesService(words, said));
  return [...sure.map(() => ({ mayBePlace: false })), ...doubtful.map(() => ({ mayBePlace: true }))];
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
