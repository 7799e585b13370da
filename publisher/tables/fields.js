import { stripVTControlCharacters } from "node:util";
import { oncePer } from "../../core/content/oncePer.js";
import { FOLDER_LIMITS } from "../campus/limits.js";
import { quoted } from "../campus/problems.js";
import { Refusal } from "../refusal.js";
import { bareName, slipOf } from "./names.js";

// A field is a table's column, a setting or a map feature's property: a cell reader, and any other names it goes by.

export const optional = (read, ...otherNames) => ({ read, otherNames, required: false });
export const required = (read, ...otherNames) => ({ read, otherNames, required: true });

const INVISIBLE = /[^\P{Cc}\n]|[\u200B\uFEFF\u00AD\u2060\p{Bidi_Control}]/gu;
const WIDE_NUMBER = /^[\d０-９.．,+＋ －-]+$/;
const NOTHING = /^([-–—]|n\/a|null)?$/i;
const FAILED_FORMULA = /^(#(N\/A|REF!|NAME\?|VALUE!|DIV\/0!|NUM!|NULL!|SPILL!|CALC!|ERROR!|#+)|Err:\d{3})$/;

/** What is left of an accent or a curly quote after UTF-8 was opened as a legacy encoding and saved again. */
const GARBLED = /\uFFFD|[ÃÂ][\u00A1-\u00BF]|â€/;

/** A cell's text without what spreadsheets put around it to keep it text: ="04", '04 and '=sum. */
const cleaned = text =>
  stripVTControlCharacters(text)
    .replace(/\r\n?|[\v\u2028\u2029]/g, "\n")
    .replace(/[\t\p{Zs}]/gu, " ")
    .replace(INVISIBLE, "")
    .normalize("NFC")
    .trim()
    .replace(WIDE_NUMBER, number => number.normalize("NFKC"))
    .replace(/^[−–](?=\d)/, "-")
    .replace(/^="([^"]*)"$|^'(?=[=+\-@]|\d[^']*$)/, "$1");

function readCell(field, cell, where) {
  if (cell?.refusal) throw new Refusal(cell.refusal);
  if (cell?.text.length > FOLDER_LIMITS.cellCharacters) {
    throw new Refusal(`This is past the limit of ${FOLDER_LIMITS.cellCharacters} characters. Shorten it.`);
  }
  const text = cell?.text ? cleaned(cell.text) : "";
  if (field.required && !text) throw new Refusal("This is empty. Fill it in.");
  if (!field.required && NOTHING.test(text)) return null;
  if (FAILED_FORMULA.test(text)) throw new Refusal(`The cell shows the error ${text}. Mend it, or type the value.`);
  if (GARBLED.test(text)) {
    throw new Refusal(`${quoted(text)} has garbled letters, from a file once opened in the wrong encoding. Retype it.`);
  }
  return field.read({ ...cell, text }, where);
}

/** A cell's value: null when it is empty, and undefined when its error has been taken down. */
export const readField = (field, cell, where) => where.origin.attempt(where.column, () => readCell(field, cell, where));

/** Every field's value, given where `matchNames` found each among the cells. */
export function readFields(fields, cells, { indexes, origin, settings }) {
  const values = {};
  for (const [column, field] of Object.entries(fields)) {
    values[column] = indexes.has(column)
      ? readField(field, cells[indexes.get(column)], { origin, column, settings })
      : null;
  }
  return values;
}

const fieldsByName = oncePer(fields => {
  const namesOf = ([field, { otherNames }]) => [field, ...otherNames].map(name => [bareName(name), field]);
  return new Map(Object.entries(fields).flatMap(namesOf));
});

/** How many of the fields are among the names that the team wrote. */
export const countNamed = (fields, written) =>
  new Set(written.flatMap(name => fieldsByName(fields).get(bareName(name)) ?? [])).size;

/**
 * Finds the fields among the names that the team wrote. `indexes` maps a field to its index, and `strays` has the rest:
 * each `repeats` a field, is a slip for one that is `meant`, or is the team's own.
 *
 * @example matchNames(TABLES.places, ["ID", "phoen"]).strays // [{ index: 1, meant: "phone" }]
 */
export function matchNames(fields, written) {
  const bare = written.map(bareName);
  const indexes = new Map();
  const fieldNamed = fieldsByName(fields);
  fieldNamed.forEach((field, name) => {
    if (!indexes.has(field) && bare.includes(name)) indexes.set(field, bare.indexOf(name));
  });
  const absent = Object.keys(fields).filter(name => !indexes.has(name));
  const strays = bare.flatMap((name, index) => {
    const repeats = fieldNamed.get(name);
    if (!name || indexes.get(repeats) === index) return [];
    return repeats ? { index, repeats } : { index, meant: slipOf(name, absent) };
  });
  return { indexes, strays };
}

/** Says what is wrong with a stray column or setting. One of the team's own is only left unread. */
export function reportStray({ repeats, meant }, written, { noun, origin, column }) {
  if (repeats) origin.error(column, `The ${noun} ${repeats} is given twice. Remove or rename one.`);
  else if (!meant) origin.advise(column, `${quoted(written)} is not a ${noun} of the guide, so it is not published.`);
  else origin.error(column, `${quoted(written)} is not a ${noun}. Did you mean "${meant}"? Correct it, or rename it.`);
}
