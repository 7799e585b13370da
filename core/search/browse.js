import { CATEGORIES } from "../content/categories.js";
import { listedPlaces } from "../content/lookup.js";
import { oncePer } from "../content/oncePer.js";
import { entriesOf } from "./entries.js";
import { addTo } from "./lexicon.js";
import { fold, wordsOf } from "./words.js";

/** Numbers are padded, so that Ward 2 comes before Ward 10. */
const sortingText = name =>
  wordsOf(fold(name))
    .join(" ")
    .replace(/\d+/g, digits => digits.padStart(8, "0"));

const inSortingOrder = oncePer(content =>
  entriesOf(content)
    .filter(entry => entry.kind === "place")
    .map(entry => ({ entry, text: sortingText(entry.name) }))
    .sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)))
);

/**
 * The categories that this campus has places in.
 *
 * @example categoriesOf(content) // ["clinic", "food", "ward"]
 */
export const categoriesOf = oncePer(content => {
  const used = new Set(listedPlaces(content).map(place => place.category));
  return Object.keys(CATEGORIES).filter(category => used.has(category));
});

/** @example placesInCategory(content, "ward").map(entry => entry.name) // ["Ward 2", "Ward 10"] */
export const placesInCategory = (content, category) =>
  inSortingOrder(content).flatMap(({ entry }) => (entry.item.category === category ? entry : []));

/**
 * Every place, under its first letter.
 *
 * @example placesByLetter(content)[0] // { title: "A", entries: [audiology] }
 */
export const placesByLetter = oncePer(content => {
  const letters = new Map();
  inSortingOrder(content).forEach(({ entry, text }) =>
    addTo(letters, /^\p{L}/u.exec(text)?.[0].toUpperCase() ?? "#", entry)
  );
  return [...letters].map(([title, entries]) => ({ title, entries }));
});
