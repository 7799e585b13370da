import { FOLDER_LIMITS, pastLimit } from "../campus/limits.js";
import { quoted } from "../campus/problems.js";
import { readFields } from "./fields.js";
import { checkHeader, findHeader, isTitle } from "./header.js";

const isFilled = cell => Boolean(cell.text.trim() || cell.refusal);
const repeatsHeader = ({ cells }, { names }) => names.every((name, index) => name === cells[index]?.text.trim());

/**
 * A delimiter typed in a cell of a CSV file, as in 52,2 or "Ear, Nose and Throat", pushes the cells after it into the
 * wrong columns. Empty cells past the header are a sign of that too, unless every row has them.
 */
function overflowTest(rows, header) {
  const width = header.names.length;
  const usual = rows.reduce((fewest, row) => Math.min(fewest, row.cells.length), Infinity);
  return ({ cells }) => cells.length > Math.max(width, usual) || cells.slice(width).some(isFilled);
}

const overflowText = (row, header, delimiter) =>
  `The row has ${row.cells.length} cells and the header has ${header.names.length}. Put quotes around any cell that ` +
  `holds ${JSON.stringify(delimiter)}, such as a number with a decimal comma, or remove the extra cells.`;

const misplacedText = header =>
  `This row is above the header, which is row ${header.number}, so it is not read. Move the header to the top.`;

function adviseOnUnheaded(rows, { names }, origin) {
  const unheaded = row => row.cells.find((cell, index) => !names[index] && isFilled(cell));
  const row = rows.find(unheaded);
  const message = row && `${quoted(unheaded(row).text)} is in a column with no heading, which is not published.`;
  if (row) origin.atRow(row.number).advise(null, message);
}

/** Takes down each id that an earlier row has, whatever its letter case. */
export function checkIds(rows, rowWord = "row") {
  const firstRows = new Map();
  for (const { values, origin } of rows.filter(row => row.values.id)) {
    const first = firstRows.get(values.id.toLowerCase());
    if (!first) firstRows.set(values.id.toLowerCase(), origin.row);
    else
      origin.error("id", `The id ${quoted(values.id)} is already used in ${rowWord} ${first}. Give this one its own.`);
  }
}

/**
 * A sheet's rows, each as { values, origin }. `whole` is false when some could not be read at all, so that what other
 * tables say of them is not taken for a mistake too.
 *
 * @example readTable(sheet, TABLES.places, settings).rows[0].values.category // "clinic"
 */
export function readTable({ rows: written, delimiter, whole, origin }, columns, settings) {
  const unread = message => {
    if (whole) origin.error(null, message);
    return { rows: [], whole: false, origin };
  };
  if (written.some(row => row.cells.findLastIndex(isFilled) >= FOLDER_LIMITS.columns)) {
    return unread(pastLimit(`${FOLDER_LIMITS.columns} columns`).message);
  }
  const filled = written.filter(row => row.cells.some(isFilled));
  if (!filled.length) return { rows: [], whole, origin };
  const header = findHeader(filled, columns);
  if (!header) {
    return unread(`No row names the columns. Start with a row of headings: ${Object.keys(columns).join(", ")}.`);
  }

  const misplaced = filled.slice(0, header.index).filter(row => !isTitle(row, header, columns, settings));
  for (const row of misplaced) origin.atRow(row.number).error(null, misplacedText(header));

  const hasColumns = checkHeader(header, columns, origin.atRow(header.number));
  const body = filled.slice(header.index + 1).filter(row => !repeatsHeader(row, header));
  const overflows = delimiter ? overflowTest(body, header) : () => false;
  for (const row of body.filter(overflows)) origin.atRow(row.number).error(null, overflowText(row, header, delimiter));
  const aligned = body.filter(row => !overflows(row));
  adviseOnUnheaded(aligned, header, origin);

  const rows = aligned.map(({ number, cells }) => {
    const rowOrigin = origin.atRow(number);
    rowOrigin.failed = !hasColumns;
    return {
      values: readFields(columns, cells, { indexes: header.indexes, origin: rowOrigin, settings }),
      origin: rowOrigin,
    };
  });
  checkIds(rows);
  return { rows, whole: whole && hasColumns && !misplaced.length && aligned.length === body.length, origin };
}
