import { knowledge } from "./knowledge.js";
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

const inARow = (phrases, words) =>
  sayings(phrases, words, (choices, at, nth) => isAmong(choices, words[at + nth + 1]) && words[at + nth + 1]);

const inAnyOrder = (phrases, words) =>
  sayings(phrases, words, (choices, first) =>
    words.find((word, at) => at !== first && Math.abs(at - first) <= REACH && isAmong(choices, word))
  );

const namesPlace = ({ keys, entries }, said) =>
  entries[0].kind === "place" && said.every(({ key }) => keys.includes(key));

function standsByPlaceWord(index, words, said) {
  const { calm, lexicon } = knowledge();
  // The "beech" of "stroke beech", where there is a Beech Stroke Ward.
  const isInSameName = key =>
    !lexicon.keys.has(key) && index.byKey.get(key)?.some(({ label }) => namesPlace(label, said));
  const positions = said.map(word => words.indexOf(word));
  const before = words.slice(0, Math.min(...positions)).findLast(({ key }) => !isNumber(key));
  const neighbours = [before, ...positions.map(position => words[position + 1])].filter(Boolean);
  return neighbours.some(({ key }) => calm.has(key) || isInSameName(key));
}

const namesService = (words, said) => said.includes(words.at(-2)) && knowledge().serviceEndings.has(words.at(-1).key);

/**
 * How pressing a query sounds: its `urgent` phrases, or else any `ailment` with its words and where it is seen, and
 * whether the patient is a child.
 *
 * @example urgencyOf(index, queryWords("pain in my chest", index)).urgent.length // 1
 * @example urgencyOf(index, queryWords("chest pain clinic", index)).urgent.length // 0
 */
export function urgencyOf(index, words) {
  const { emergencies, emergenciesOrPlaces, notEmergencies, ailments, childPhrases, unborn } = knowledge();
  const harmless = inARow(notEmergencies, words).flat();
  const telling = words.filter(word => !harmless.includes(word));
  const saidOf = phrases => inAnyOrder(phrases, telling).filter(said => !namesService(words, said));
  const keys = telling.flatMap(readingsOf);
  const isSaid = ({ phrases }) => keys.some(key => phrases.has(key)) && saidOf(phrases).length > 0;
  const doubtful = saidOf(emergenciesOrPlaces).filter(said => !standsByPlaceWord(index, words, said));
  const urgent = [
    ...emergencies.filter(isSaid).map(({ lineOf }) => ({ mayBePlace: false, lineOf })),
    ...doubtful.map(() => ({ mayBePlace: true, lineOf: [] })),
  ];
  const ailment = (urgent.length > 0 ? [] : ailments)
    .map(({ phrases, seenAt }) => ({ words: saidOf(phrases).flat(), seenAt }))
    .find(each => each.words.length > 0);
  const isForChild = inARow(childPhrases, words).length > 0 && !words.some(({ key }) => unborn.has(key));
  return { urgent, ailment, isForChild };
}
