import ExcelJS from "exceljs";
import { format } from "numfmt";
import { DAY } from "../../core/time/campusClock.js";
import { FOLDER_LIMITS } from "../campus/limits.js";
import { Refusal } from "../refusal.js";
import { cellsOnly } from "./workbookParts.js";

const LAST_ROW = 1048576;
const NOT_CELLS = ["cols", "conditionalFormatting", "dataValidations", "drawing", "extLst", "picture", "tableParts"];
const EMPTY = { text: "" };

/** A workbook counts its days from one of these. */
const DAY_ZEROS = ["1899-12-30", "1904-01-01"].map(Date.parse);

const NO_RESULT = "The formula has no saved result. Open the workbook in a spreadsheet program and save it again.";
const UNREADABLE = 'It cannot be read as a workbook. Save it again as "Excel Workbook (.xlsx)", with no password.';

/** A number as its cell shows it, unless the format hides it, as those that show 0 as a dash do. */
function shown(number, pattern) {
  const text = !pattern || /^(general|@)$/i.test(pattern) ? "" : format(pattern, number, { throws: false });
  return /[\p{L}\d]/u.test(text) ? text : String(Number(number.toPrecision(15)));
}

/**
 * A real date is written year first, so it is never ambiguous. A time alone is stored as a part of day zero, and a
 * formula that gives no date comes as day zero itself.
 */
function dateCell(date, pattern) {
  const days = DAY_ZEROS.map(zero => (date - zero) / DAY).find(count => count >= 0 && count < 7);
  if (days === 0 && /[dy]/i.test(pattern)) return EMPTY;
  if (days !== undefined) return { text: shown(days, pattern) };
  const [day, time] = (new Date(Math.round(date / 1000) * 1000).toJSON() ?? "#NUM!").split(/T|(?::00)?\.000Z/);
  const hasTime = time && (time !== "00:00" || /h/i.test(pattern));
  return { text: hasTime ? `${day} ${time}` : day, isDate: true };
}

function cellOf(value, pattern) {
  if (value === null || value === undefined) return EMPTY;
  if (typeof value === "number")
    return Number.isNaN(value) ? { text: "#NUM!" } : { text: shown(value, pattern), number: value };
  if (typeof value !== "object") return { text: String(value) };
  if (value.richText) return { text: value.richText.map(run => run.text).join("") };
  if (value.hyperlink) return { ...cellOf(value.text, pattern), link: value.hyperlink };
  return value instanceof Date ? dateCell(value, pattern) : { text: value.error ?? "" };
}

/** A cell merged downwards speaks for each of its rows. One merged sideways belongs to its first column. */
function readCell(written) {
  if (!written || written.master.col !== written.col) return EMPTY;
  const cell = written.master;
  if (cell.type !== ExcelJS.ValueType.Formula) return cellOf(cell.value, cell.numFmt);
  if (cell.result === undefined) return { text: "", refusal: NO_RESULT };
  return { ...cellOf(cell.result, cell.numFmt), link: /^HYPERLINK\("([^"]+)" ?[,)]/i.exec(cell.value.formula)?.[1] };
}

function rowsOf(sheet) {
  const rows = [];
  const lastRow = Math.min(sheet.rowCount, LAST_ROW);
  for (let number = 1; number <= lastRow; number++) {
    const row = sheet.findRow(number);
    if (!row) continue;
    const length = Math.min(row.cellCount, FOLDER_LIMITS.columns);
    const cells = Array.from({ length }, (_, index) => readCell(row.findCell(index + 1)));
    if (row.cellCount > length) cells.push(readCell(row.findCell(row.cellCount)));
    if (cells.some(cell => cell !== EMPTY)) rows.push({ number, cells });
  }
  return rows;
}

/**
 * A workbook's sheets, each with a way to read its rows.
 *
 * @example (await workbookSheets(bytes))[0].readRows() // [{ number: 1, cells: [{ text: "id" }, …] }, …]
 */
export async function workbookSheets(bytes) {
  const workbook = new ExcelJS.Workbook();
  try {
    await workbook.xlsx.load(cellsOnly(bytes), { ignoreNodes: NOT_CELLS });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(UNREADABLE);
  }
  if (!workbook.worksheets.length) throw new Refusal(UNREADABLE);
  return workbook.worksheets.map(sheet => ({ name: sheet.name, readRows: () => rowsOf(sheet) }));
}
