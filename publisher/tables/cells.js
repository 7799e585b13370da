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

export function id(cell) {
  if (/[;,]/.test(cell.text)) throw new Refusal('An id cannot hold ";" or ",", which separate ids in a list.');
  return line(cell);
}

const listBy = separator => cell => {
  const items = cell.text.split(cell.text.includes(";") ? /[;\n]/ : separator);
  return [...new Set(items.map(item => line({ ...cell, text: item.trim() })).filter(Boolean))];
};

export const list = listBy(/[,\n]/);

/** A list whose items may hold commas, as "Ear, Nose and Throat" does. */
export const phrases = listBy("\n");

/** One of some words, in any case or spacing and singular or plural. `otherWords` maps further words to them. */
export function oneOf(choices, otherWords = {}) {
  const singular = word =>
    bareName(word)
      .replace(/ies$/, "y")
      .replace(/s(es)?$/, "");
  const words = [...choices.map(choice => [choice, choice]), ...Object.entries(otherWords)];
  const byWord = new Map(words.map(([word, choice]) => [singular(word), choice]));
  return ({ text }) => {
    const choice = byWord.get(singular(text));
    if (choice) return choice;
    const hint = didYouMean(nearestName(text, choices));
    throw new Refusal(`${quoted(text)} is not known.${hint} Use one of: ${choices.join(", ")}.`);
  };
}

export function yesNo({ text }) {
  if (/^(yes|y|true|t|1|ja|wahr)$/i.test(text)) return true;
  if (/^(no|n|false|f|0|nein|falsch)$/i.test(text)) return false;
  throw new Refusal(`${quoted(text)} is not known. Write yes or no.`);
}

/** Null where it is not plainly yes or no, so that nothing is claimed. */
export const yesNoUnknown = cell => (/^(unknown|limited|\?)$/i.test(cell.text) ? null : yesNo(cell));

const decimalIn = text => {
  const plain = text.replace(",", ".");
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(plain) ? Number(plain) : NaN;
};

const degrees = (name, most, [positive, negative], example) => {
  const compass = new RegExp(`^([\\d.,]+) ?°? ?(?:${positive}|(${negative}))$`, "i");
  return ({ text, number }) => {
    const [, digits = text.replace(/°$/, ""), isNegative] = compass.exec(text) ?? [];
    const value = number ?? decimalIn(digits) * (isNegative ? -1 : 1);
    if (Math.abs(value) <= most) return value;
    const swapped = Math.abs(value) <= 180 ? " Are lat and lng swapped?" : "";
    throw new Refusal(`${quoted(text)} is not a ${name}.${swapped} Write decimal degrees, such as ${example}.`);
  };
};

export const latitude = degrees("latitude", 90, "NS", "52.20134");
export const longitude = degrees("longitude", 180, "EW", "-1.49872");

export function metres({ text, number }) {
  const value = number ?? decimalIn(text.replace(/ ?m$/, ""));
  if (value > 0 && value < 100) return value;
  throw new Refusal(`${quoted(text)} is not a width. Write metres, such as 2.5.`);
}

/** A whole number below 10,000, or null. 1.000 may be one or a thousand. */
function countIn({ text, number }, unit) {
  const count = number ?? (/[.,]000\b/.test(text) ? NaN : decimalIn(text.replace(unit, "")));
  return Number.isInteger(count) && count >= 0 && count < 10000 ? count : null;
}

export function minutes(cell) {
  const count = countIn(cell, / ?min(ute)?s?\.?$/i);
  if (count !== null) return count;
  throw new Refusal(`${quoted(cell.text)} is not a number of minutes. Write a whole number, such as 5.`);
}

export function seconds(cell) {
  const clock = /^(?:00?:)?(\d\d?):([0-5]\d)$/.exec(cell.text);
  const count = clock ? clock[1] * 60 + Number(clock[2]) : countIn(cell, / ?(s|sec(ond)?s?)$/i);
  if (count !== null) return count;
  throw new Refusal(`${quoted(cell.text)} is not a number of seconds. Write digits alone, such as 70.`);
}

/** Long digits with no 0 or + before them have lost it, except in North America, whose numbers start with neither. */
function hasLostItsStart(text, { timeZone }) {
  const isNorthAmerican = /^(America|US|Canada)\/|Honolulu/.test(timeZone) && /^1?[2-9]\d\d[2-9]\d{6}$/.test(text);
  return /^[1-9]\d{6,}$/.test(text) && !isNorthAmerican;
}

/** A sum (+44-1632-960114 is one), a decimal, or thousands. */
const ARITHMETIC = /^(-\d+|0|\d+[.,]\d\d?|[1-9]\d{0,2}([.,]\d{3})+)$/;

export function phone(cell, { settings }) {
  const text = line(cell).replace(/^tel: ?/i, "");
  if (ARITHMETIC.test(text) || hasLostItsStart(text, settings)) {
    throw new Refusal(
      `${quoted(text)} looks like a phone number that a spreadsheet has turned into a number, losing any 0 or + ` +
        `at its start. ${AS_TEXT} with a space, such as 01632 960114.`
    );
  }
  if (readPhone(text)) return text;
  throw new Refusal(`${quoted(text)} cannot be dialled. Write one number, such as 01632 960114 ext. 22.`);
}

export function email({ text, link }) {
  const written = text.includes("@") ? text : (link?.split("?")[0] ?? text);
  const address = written.replace(/^mailto:/i, "");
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

export function planPoint({ text }) {
  const separator = [/ ?; */, / ?, +/, / ?, */, / +/].find(each => text.split(each).length === 4);
  const [x, y, lat, lng] = separator ? text.split(separator).map(decimalIn) : [];
  if (Number.isFinite(x + y) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { x, y, lat, lng };
  throw new Refusal(`${quoted(text)} is not a point. Write x, y, lat, lng, such as 120, 80, 52.20134, -1.49872.`);
}
