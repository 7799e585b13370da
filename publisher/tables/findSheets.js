import { fileInside, namesIn, readBytes, readText } from "../campus/files.js";
import { FOLDER_LIMITS } from "../campus/limits.js";
import { Origin } from "../campus/problems.js";
import { TABLES } from "./columns.js";
import { csvRows } from "./csvRows.js";
import { bareName, slipOf } from "./names.js";

const TABLE_NAMES = Object.keys(TABLES);
const NEEDED = ["settings", "places"];
const WORKBOOK = /^campus\.xlsx$/i;
const TEXT_TABLE = /\.(csv|tsv|txt)$/i;
const OTHER_SPREADSHEET = /\.(xls[xmb]?|ods|numbers)$/i;

function csvSource(dir, file, problems) {
  const origin = new Origin(problems, file);
  const read = table => csvRows(readText(fileInside(dir, file), FOLDER_LIMITS.tableBytes), TABLES[table], origin);
  return { name: file.replace(TEXT_TABLE, ""), origin, read };
}

/** Undefined when the workbook cannot be read. */
async function workbookSources(dir, file, problems) {
  try {
    const bytes = readBytes(fileInside(dir, file), FOLDER_LIMITS.tableBytes);
    const { workbookSheets } = await import("./workbookSheets.js");
    return (await workbookSheets(bytes)).map(({ name, readRows }) => ({
      name,
      origin: new Origin(problems, `${file}, sheet ${name}`),
      read: () => ({ rows: readRows(), whole: true }),
    }));
  } catch (thrown) {
    return new Origin(problems, file).refuse(null, thrown);
  }
}

function reportUnknown({ name, origin }, absent) {
  const meant = slipOf(name, absent) ?? slipOf(name.replace(/\.csv$| ?\(\d+\)$|^.* - /gi, ""), absent);
  if (meant) origin.error(null, `This is not the name of a table. Did you mean "${meant}"? Rename it.`);
  else if (!/\.txt$/i.test(origin.file)) {
    origin.advise(null, `This is not read, since it is not one of the tables: ${TABLE_NAMES.join(", ")}.`);
  }
}

function reportOtherSpreadsheet(origin, absent) {
  const isWanted = absent.includes(bareName(origin.file.replace(OTHER_SPREADSHEET, "")));
  const message = "This is not read. Save each table as CSV UTF-8, or as a sheet of one workbook named campus.xlsx.";
  origin[isWanted ? "error" : "advise"](null, message);
}

function readSheet(table, [source, ...others]) {
  const { origin } = source;
  for (const other of others) other.origin.error(null, `The table ${table} is also in ${origin.file}. Keep only one.`);
  return { origin, ...(origin.attempt(null, () => source.read(table)) ?? { rows: [], whole: false }) };
}

/**
 * Each table's cells, from its CSV file or its sheet of campus.xlsx. A table that is not there has no rows.
 *
 * @example (await findSheets("riverside", problems)).places // { origin, rows, delimiter: ",", whole: true }
 */
export async function findSheets(dir, problems) {
  const files = namesIn(dir);
  const workbook = files.find(file => WORKBOOK.test(file));
  const inWorkbook = workbook ? await workbookSources(dir, workbook, problems) : [];
  const inFiles = files.filter(file => TEXT_TABLE.test(file)).map(file => csvSource(dir, file, problems));
  const sources = [...inFiles, ...(inWorkbook ?? [])];
  const sourcesOf = table => sources.filter(source => bareName(source.name) === table);

  const absent = TABLE_NAMES.filter(table => !sourcesOf(table).length);
  for (const source of sources) if (!TABLE_NAMES.includes(bareName(source.name))) reportUnknown(source, absent);
  for (const file of files) {
    if (file !== workbook && OTHER_SPREADSHEET.test(file)) reportOtherSpreadsheet(new Origin(problems, file), absent);
  }

  const noSheet = table => {
    const origin = new Origin(problems, `${table}.csv`);
    if (inWorkbook && NEEDED.includes(table)) {
      origin.error(null, `This table is missing. Add the file, or a sheet named ${table} to campus.xlsx.`);
    }
    return { origin, rows: [], whole: Boolean(inWorkbook) && !origin.failed };
  };
  return Object.fromEntries(
    TABLE_NAMES.map(table => [table, absent.includes(table) ? noSheet(table) : readSheet(table, sourcesOf(table))])
  );
}
