import { CATEGORIES, MODES } from "../../core/content/categories.js";
import { quoted } from "../campus/problems.js";
import { Refusal } from "../refusal.js";
import { bareName, didYouMean, nearestName, slipOf } from "./names.js";

// Readers of the cells that hold one of a few words.

const singular = word =>
  bareName(word)
    .replace(/ies$/, "y")
    .replace(/s(es)?$/, "");

function choiceFinder(choices, otherWords = {}) {
  const wordsFor = choice => [choice, ...(otherWords[choice] ?? [])].map(word => [singular(word), choice]);
  const byWord = new Map(choices.flatMap(wordsFor));
  return text => byWord.get(singular(text));
}

function refuse(text, choices, meant = nearestName(text, choices)) {
  throw new Refusal(`${quoted(text)} is not known.${didYouMean(meant)} Use one of: ${choices.join(", ")}.`);
}

/** One of some words, in any case or spacing and singular or plural. `otherWords` lists further words for each. */
export function oneOf(choices, otherWords) {
  const find = choiceFinder(choices, otherWords);
  return ({ text }) => find(text) ?? refuse(text, choices);
}

export const mode = oneOf(Object.keys(MODES), {
  bus: ["coach"],
  train: ["rail", "railway", "metro", "subway", "underground"],
  tram: ["light rail", "streetcar"],
  shuttle: ["shuttle bus"],
});

export const dateOrder = oneOf(["dmy", "mdy", "ymd"], {
  dmy: ["day first", "day/month/year", "dd/mm/yyyy"],
  mdy: ["month first", "month/day/year", "mm/dd/yyyy"],
});

export const doorKind = oneOf(["main", "public", "staff", "fireExit", "lift"], {
  main: ["main entrance"],
  staff: ["staff only"],
  fireExit: ["emergency exit"],
  lift: ["elevator"],
});

export const pathType = oneOf(["footway", "road", "crossing", "corridor", "steps"], { steps: ["stairs"] });

const CATEGORY_NAMES = Object.keys(CATEGORIES);

const knownCategory = choiceFinder(CATEGORY_NAMES, {
  emergency: ["A&E", "emergency department"],
  food: ["café", "restaurant", "food and drink", "food & drink"],
  information: ["info"],
  parking: ["car park", "car parking"],
  toilets: ["WC", "restroom"],
});

/** The app shows a category that it does not know, so the team may have its own. One much like ours is a mistake. */
function ownCategory(text, { origin, column }) {
  const words = text.split(/\P{L}+/u).map(singular);
  const meant = CATEGORY_NAMES.find(name => words.includes(singular(name)) || slipOf(singular(text), [singular(name)]));
  if (meant || !/\p{L}{2}/u.test(text)) refuse(text, CATEGORY_NAMES, meant);
  origin.advise(
    column,
    `${quoted(text)} is not a category of the guide, so the place has a plain icon and is under no filter. ` +
      `The categories are: ${CATEGORY_NAMES.join(", ")}.`
  );
  return bareName(text);
}

export const category = ({ text }, where) => knownCategory(text) ?? ownCategory(text, where);

export function yesNo({ text }) {
  if (/^(yes|y|true|t|1|ja|wahr)$/i.test(text)) return true;
  if (/^(no|n|false|f|0|nein|falsch)$/i.test(text)) return false;
  throw new Refusal(`${quoted(text)} is not known. Write yes or no.`);
}

/** "unknown" is kept apart from an empty cell, so that a table can take back the map's "yes". */
export function yesNoUnknown(cell) {
  if (/^(unknown|limited|\?)$/i.test(cell.text)) return "unknown";
  return yesNo(cell) ? "yes" : "no";
}

/** What the content holds for such an answer: true, false, or null for no claim. */
export const claimOf = answer => ({ yes: true, no: false })[answer] ?? null;
