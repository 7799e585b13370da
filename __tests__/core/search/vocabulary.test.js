import * as vocabulary from "../../../core/search/vocabulary.js";
import { ask, directoryOf } from "../../support/lakeside.js";

// These hold an edited vocabulary to what its heading promises.

const { AUDIENCES, CARE, TESTS, AMENITIES, SUPPORT, EMERGENCY_PHRASES, EMERGENCY_OR_PLACE } = vocabulary;
const listed = list => list?.split(",").map(phrase => phrase.trim()) ?? [];
const services = [...AUDIENCES, ...CARE, ...TESTS, ...AMENITIES, ...SUPPORT].map(({ names, words, otherwise }) => ({
  names: listed(names),
  words: listed(words),
  otherwise: listed(otherwise),
}));

/** The queries that fail to find a hospital's only place. */
function missing(name, queries) {
  const content = directoryOf([{ name }]);
  const finds = query => ask(query, content).groups.places.some(entry => entry.id === name);
  return queries.filter(query => !finds(query)).map(query => `"${query}" does not find ${name}`);
}

test("every name and everyday word finds its service", () => {
  expect(services.flatMap(({ names, words }) => missing(names[0], [...names, ...words]))).toEqual([]);
});

test("a service is found whichever name the sign has, and by each fall-back", () => {
  const misses = ({ names, otherwise }) => [...names, ...otherwise].flatMap(sign => missing(sign, [names[0]]));
  expect(services.flatMap(misses)).toEqual([]);
});

test("every way of saying every emergency phrase raises the card", () => {
  const withNext = (starts, choices) => starts.flatMap(start => choices.split("/").map(word => `${start} ${word}`));
  const sayings = listed(`${EMERGENCY_PHRASES},${EMERGENCY_OR_PLACE}`).flatMap(phrase =>
    phrase.split(/\s+/).reduce(withNext, [""])
  );
  expect(sayings.filter(saying => !ask(saying).emergency)).toEqual([]);
});
