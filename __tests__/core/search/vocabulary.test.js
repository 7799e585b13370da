import * as vocabulary from "../../../core/search/vocabulary.js";
import { ask, directoryOf } from "../../support/lakeside.js";

// These hold an edited vocabulary to what its heading promises.

const { AUDIENCES, CARE, TESTS, AMENITIES, SUPPORT, EMERGENCY_PHRASES, EMERGENCY_OR_PLACE, AILMENTS } = vocabulary;
const listed = list => list?.split(",").map(phrase => phrase.trim()) ?? [];
const services = [...AUDIENCES, ...CARE, ...TESTS, ...AMENITIES, ...SUPPORT].map(service => ({
  names: listed(service.names),
  words: listed(service.words),
  otherwise: listed(service.otherwise ?? service.partOf),
}));

const hospital = directoryOf([{ name: "Only Place" }]);

/** The queries that fail to find a hospital's only place. */
function missing(name, queries, category = "clinic") {
  const content = { ...hospital, places: [{ ...hospital.places[0], id: name, name, category }] };
  const finds = query => ask(query, content).groups.places.some(entry => entry.id === name);
  return queries.filter(query => !finds(query)).map(query => `"${query}" does not find ${name}`);
}

test("every name and everyday word finds its service", () => {
  expect(services.flatMap(({ names, words }) => missing(names[0], [...names, ...words]))).toEqual([]);
});

test("a service is found whichever name the sign has, and by each fall-back", () => {
  const misses = ({ names, otherwise }) =>
    [...names, ...otherwise].flatMap(sign => missing(sign, [names[0]], "emergency"));
  expect(services.flatMap(misses)).toEqual([]);
});

test("no name of a service raises the card, unless it is one for emergencies", () => {
  const signs = services.flatMap(({ names }) => names).filter(name => !/emergency|suicid|seizure/.test(name));
  expect(signs.filter(sign => ask(sign).emergency)).toEqual([]);
});

function sayingsOf(phrase) {
  const choices = phrase.split(/\s+/).map(word => word.split("/"));
  const firsts = choices.map(([first]) => first);
  return choices.flatMap((words, position) => words.map(word => firsts.with(position, word).join(" ")));
}

test("every choice in every injury and illness lists somewhere to be seen", () => {
  const sayings = AILMENTS.flatMap(({ phrases }) => listed(phrases)).flatMap(sayingsOf);
  const isSeen = saying => ask(saying).groups.places.some(({ name }) => name === "Accident & Emergency");
  expect(sayings.filter(saying => !isSeen(saying))).toEqual([]);
});

test("every choice in every emergency phrase raises the card", () => {
  const sayings = [...Object.values(EMERGENCY_PHRASES), EMERGENCY_OR_PLACE].flatMap(listed).flatMap(sayingsOf);
  expect(sayings.filter(saying => !ask(saying).emergency)).toEqual([]);
});
