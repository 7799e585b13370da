import { matchNames, reportStray } from "./fields.js";

/** How far down a table's header may be, below its titles and notes. */
export const HEADER_DEPTH = 30;

/** The row near the top that names most of a table's columns, with what `matchNames` made of it, or null. */
export function findHeader(rows, columns) {
  let header = null;
  for (const [index, row] of rows.slice(0, HEADER_DEPTH).entries()) {
    const names = row.cells.map(cell => cell.text.trim());
    const match = matchNames(columns, names);
    if (match.indexes.size > (header?.indexes.size ?? 0)) header = { index, number: row.number, names, ...match };
  }
  return header;
}

export const neededColumns = columns =>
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
