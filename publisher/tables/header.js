import { Origin } from "../campus/problems.js";
import { countNamed, matchNames, readFields, reportStray } from "./fields.js";

/** How far down a table's header may be, below its titles and notes. */
const HEADER_DEPTH = 30;

/** Columns that the words of a title would not fit. */
const TELLING_COLUMNS = ["category", "lat", "kind", "wheelchair", "startsAt", "phone", "email", "durationSec"];

/** The row near the top that names most of a table's columns, with what `matchNames` made of it, or null. */
export function findHeader(rows, columns) {
  const top = rows.slice(0, HEADER_DEPTH).map(row => row.cells.map(cell => cell.text.trim()));
  const counts = top.map(names => countNamed(columns, names));
  const index = counts.indexOf(Math.max(1, ...counts));
  return index < 0
    ? null
    : { index, number: rows[index].number, names: top[index], ...matchNames(columns, top[index]) };
}

/** Whether a row above the header is a title. Sorting a whole sheet puts the table's own rows there too. */
export function isTitle({ cells }, { indexes }, columns, settings) {
  const trial = new Origin([], null);
  const values = readFields(columns, cells, { indexes, origin: trial, settings });
  return trial.problems.length > 0 || !TELLING_COLUMNS.some(column => values[column]);
}

const neededColumns = columns =>
  Object.keys(columns).filter(name => columns[name].required || columns[name].mustHaveColumn);

/** Takes down a header's problems, and says whether it has every column that the table needs. */
export function checkHeader({ names, indexes, strays }, columns, origin) {
  for (const stray of strays) {
    const written = names[stray.index];
    reportStray(stray, written, { noun: "column", origin, column: written.slice(0, 40) });
  }
  const missing = neededColumns(columns).filter(name => !indexes.has(name));
  for (const name of missing) {
    if (!strays.some(stray => stray.meant === name)) origin.error(name, `The column ${name} is missing. Add it.`);
  }
  return !missing.length;
}
