import { httpsUrl, isEmail, readPhone } from "../../core/content/links.js";
import { isTimeZone } from "../../core/time/campusClock.js";
import { quoted } from "../campus/problems.js";
import { Refusal } from "../refusal.js";
import { bareName, didYouMean, nearestName } from "./names.js";

// One reader for each kind of value. It is given a cell that is not empty and { origin, column, settings }, and returns
// the value or throws a Refusal. A cell is { text, number?, link?, isDate? }: the text that the spreadsheet shows and,
// from a workbook, what lies behind it.

const AS_TEXT = "Format the column as Text and type it";
const MONTH = "(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)";
const SHORT_DATE = new RegExp(`^(\\d\\d?-${MONTH}|${MONTH}-\\d\\d)$`);
const DATE_IN_DIGITS = /^\d{1,4}([/.-])\d\d?\1\d{2,4}$/;
const SCIENTIFIC = /^\d([.,]\d+)?e\+\d+$/i;

/** Text that may run over several lines. */
export const prose = ({ text }) => text;

/** Text that is never a date or a power of ten, unless a spreadsheet has made one of 9-12, 1/2 or a long number. */
export function asTyped({ text, isDate }) {
  const turnedInto = isDate || SHORT_DATE.test(text) ? "date" : SCIENTIFIC.test(text) && "number";
  if (!turnedInto) return text;
  throw new Refusal(`The spreadsheet has turned this into the ${turnedInto} ${text}. ${AS_TEXT} again.`);
}

/** Text on one line. GIS editors and exports write 3 as 3.0. */
export const line = cell =>
  asTyped(cell)
    .replace(/\s+/g, " ")
    .replace(/^(-?\d+)\.0$/, "$1");

/** For floors and hours, where 07/24/27 is what a spreadsheet made of 24/7. An id or a list of routes may look so. */
export const neverADate = read => cell => read({ ...cell, isDate: cell.isDate || DATE_IN_DIGITS.test(cell.text) });

export function id(cell) {
  if (/[;,|]/.test(cell.text)) throw new Refusal('An id cannot hold ";", "," or "|", which separate ids in a list.');
  return line(cell);
}

/** A database or a script exports a list as ["a", "b"] or ['a', 'b']. */
const EXPORTED_LIST = /^\[[^[\]]*\]$/;
const EXPORTED_ITEM = /"([^"]*)"|'([^']*)'|([^\s,[\]][^,\]]*)/g;

function itemsIn(text, separator) {
  if (!EXPORTED_LIST.test(text)) return text.split(separator);
  return [...text.matchAll(EXPORTED_ITEM)].map(([, ...forms]) => forms.join(""));
}

function listOf(cell, separator) {
  const items = itemsIn(cell.text, separator).map(item => line({ ...cell, text: item.trim() }));
  return [...new Set(items.filter(Boolean))];
}

export const ids = cell => listOf(cell, /[;|,\n]/);

/** A list whose items may hold commas, as "Ear, Nose and Throat" does. */
export const phrases = cell => listOf(cell, /[;|\n]/);

/** A list that commas split unless something stronger does. */
export const list = cell => (/[;|]/.test(cell.text) ? phrases(cell) : ids(cell));

/** Long digits with no 0 or + before them have lost it, except in North America, whose numbers start with neither. */
function hasLostItsStart(text, { timeZone }) {
  const isNorthAmerican = /^(America|US|Canada)\/|Honolulu/.test(timeZone) && /^1?[2-9]\d\d[2-9]\d{6}$/.test(text);
  return /^[1-9]\d{6,}$/.test(text) && !isNorthAmerican;
}

/** A sum (+44-1632-960114 is one), a decimal, or thousands. */
const ARITHMETIC = /^(-\d+|0|\d+[.,]\d\d?|[1-9]\d{0,2}([.,]\d{3})+)$/;

const NUMBER_ON_A_NEW_LINE = /\n *[(+\d]/;

export function phone(cell, { settings }) {
  const text = line(cell).replace(/^tel: ?/i, "");
  if (ARITHMETIC.test(text) || hasLostItsStart(text, settings)) {
    throw new Refusal(
      `${quoted(text)} looks like a phone number that a spreadsheet has turned into a number, losing any 0 or + ` +
        `at its start. ${AS_TEXT} with a space, such as 01632 960114.`
    );
  }
  if (readPhone(text) && !NUMBER_ON_A_NEW_LINE.test(cell.text)) return text;
  throw new Refusal(`${quoted(text)} cannot be dialled. Write one number on one line, such as 01632 960114 ext. 22.`);
}

/** A mail program copies an address as "Name <address>". */
export function email({ text, link }) {
  const written = text.includes("@") ? text : (link?.split("?")[0] ?? text);
  const address = written.replace(/^[^<@]*<([^<>]*)>$/, "$1").replace(/^mailto:/i, "");
  if (isEmail(address)) return address;
  throw new Refusal(`${quoted(text)} is not an email address. Write one address, such as guide@example.org.`);
}

/** The address that the cell shows wins over its link, which a spreadsheet keeps when the cell is typed over. */
export function webPage({ text, link }) {
  const address = text.includes("://") ? text : (link ?? text);
  if (httpsUrl(address)) return address;
  throw new Refusal(`${quoted(address)} is not a secure web address. Write it in full, starting with https://.`);
}

/** An abbreviation or an offset would miss the clock changes, and Intl takes BST for Bangladesh. */
export function timeZone({ text }) {
  const zones = Intl.supportedValuesOf("timeZone");
  if (/\/|^UTC$/.test(text) && isTimeZone(text)) return zones.find(zone => bareName(zone) === bareName(text)) ?? text;
  const hint = didYouMean(nearestName(text, zones));
  throw new Refusal(`${quoted(text)} is not a time zone.${hint} Write a region and city, such as Europe/London.`);
}
