import { parse } from "csv-parse/sync";
import { FOLDER_LIMITS, occursOver, pastLimit } from "../campus/limits.js";
import { Refusal } from "../refusal.js";
import { countNamed } from "./fields.js";

const DELIMITERS = [",", ";", "\t", "|"];
const TOP_LINES = 60;
const OPTIONS = { record_delimiter: ["\r\n", "\n", "\r"], relax_column_count: true, relax_quotes: true, trim: true };
const UNCLOSED =
  'A cell starts with a quote (") that does not close at its end, so the rows from here on were not read. ' +
  'Close it, and write any quote inside the cell twice ("").';

/** A quote that is never closed runs on to the next quote in the file, and takes the cells between with it. */
const swallowedCells = ({ record, raw }, delimiter) =>
  record.some(
    text =>
      text.startsWith('"') &&
      (text.includes(delimiter) || /[\r\n]/.test(text)) &&
      !raw.includes(`""${text.slice(0, 2)}`)
  );

/** The first rows, up to any that cannot be told from the next. */
function parseRows(text, delimiter, count) {
  const rows = [];
  const keep = parsed => {
    if (swallowedCells(parsed, delimiter)) throw new Error(UNCLOSED);
    return rows.push({ number: rows.length + 1, cells: parsed.record.map(cell => ({ text: cell })) });
  };
  try {
    parse(text, { ...OPTIONS, delimiter, to: count, raw: true, on_record: keep });
    return { rows, whole: true };
  } catch {
    return { rows, whole: false };
  }
}

/** The delimiter is the one with which most of the table's own columns appear. */
function delimiterOf(text, columns) {
  const lines = text.slice(0, 65536).split(/[\r\n]+/, TOP_LINES);
  const found = DELIMITERS.map(each =>
    Math.max(...lines.map(line => (line.includes(each) ? countNamed(columns, line.split(each)) : 0)))
  );
  return DELIMITERS[found.indexOf(Math.max(...found))];
}

/**
 * A CSV file's rows, numbered as a spreadsheet would number them. Excel does not show a first line such as "sep=;".
 *
 * @example csvRows("id;name\r\neye;Eye Clinic", TABLES.places, origin).rows[1].cells[0] // { text: "eye" }
 */
export function csvRows(written, columns, origin) {
  const text = written.replace(/^"?sep=."?(\r\n?|\n)/i, "");
  if (!text.trim()) throw new Refusal("The file is empty, as when a save fails. Save it again, or delete it.");
  const delimiter = delimiterOf(text, columns);
  const { csvCells, rows: mostRows } = FOLDER_LIMITS;
  if (occursOver(csvCells, new RegExp(`[${delimiter}]`, "g"), text)) throw pastLimit(`${csvCells} cells, empty or not`);
  const { rows, whole } = parseRows(text, delimiter, mostRows + 1);
  if (rows.length > mostRows) throw pastLimit(`${mostRows} rows, empty or not`);
  if (!whole) origin.atRow(rows.length + 1).error(null, UNCLOSED);
  return { rows, delimiter, whole };
}
