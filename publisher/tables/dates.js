import { addDays, instantOf, MINUTE, weekdayOf } from "../../core/time/campusClock.js";
import { quoted } from "../campus/problems.js";
import { Refusal } from "../refusal.js";

const MONTHS = "january february march april may june july august september october november december".split(" ");
const WEEKDAYS = "Monday Tuesday Wednesday Thursday Friday Saturday Sunday".split(" ");
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const BETWEEN_PARTS = /[ ,./-]+/g;
const ZONE = /(?<=:\d\d(?:[.,]\d{1,9})?|[ap]m) ?(?:z|utc|gmt|(?:utc|gmt)?([+-][01]\d):?([0-5]\d)?)$/;
const TIME = /(?:,? (?:at )?|t)(\d\d?)(?:[:.]([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?|(?= ?[ap]))(?: ?([ap])\.?m\.?)?$/;

function notADate(text, dateOrder) {
  const what = /^\d{5}([.,]\d+)?$/.test(text) ? "a spreadsheet's count of days, not a date" : "not a date";
  const inOrder = dateOrder ? ` in the dateOrder ${dateOrder}` : "";
  return new Refusal(`${quoted(text)} is ${what}${inOrder}. Write it as 2027-03-14 or 2027-03-14 09:30.`);
}

/** The day that three parts name when read in an order such as "dmy", or null. */
function dayInOrder(parts, order) {
  const [year, month, date] = [..."ymd"].map(letter => parts[order.indexOf(letter)]);
  const monthNumber = month.length > 2 ? String(MONTHS.findIndex(name => name.startsWith(month)) + 1) : month;
  const day = `${year.length === 2 ? "20" : ""}${year}-${monthNumber.padStart(2, "0")}-${date.padStart(2, "0")}`;
  const exists = /^(19[7-9]|2\d\d)\d-\d\d-\d\d$/.test(day) && !Number.isNaN(Date.parse(day)) && addDays(day, 0) === day;
  return exists ? day : null;
}

function possibleOrders([first, second], dateOrder) {
  if (/^\d{4}$/.test(first)) return ["ymd"];
  if (/^[a-z]/.test(first)) return ["mdy"];
  if (/^[a-z]/.test(second)) return ["dmy"];
  return dateOrder ? [dateOrder] : ["dmy", "mdy", "ymd"];
}

/** A weekday that does not fit shows that a part of the date is wrong, such as last year's number. */
function checkWeekday(day, written, text) {
  const weekday = WEEKDAYS[weekdayOf(day)];
  if (weekday.toLowerCase().startsWith(WEEKDAY.exec(written)?.[1] ?? "")) return;
  throw new Refusal(`${quoted(text)} cannot be right, since ${day} is a ${weekday}. Correct the date or the weekday.`);
}

/** With no year in full, marks that differ show two days and a month: "March 14-16" is no day of 2016. */
const isOneDay = date => /\d{4}/.test(date) || new Set(date.match(BETWEEN_PARTS)).size === 1;

function readDay(written, text, dateOrder) {
  const date = written
    .replace(WEEKDAY, "")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
    .replace(/(?<=\d)(st|nd|rd|th)\b/, "");
  const parts = date.split(BETWEEN_PARTS);
  const orders = parts.length === 3 && isOneDay(date) ? possibleOrders(parts, dateOrder) : [];
  const days = [...new Set(orders.map(order => dayInOrder(parts, order)))].filter(Boolean);
  if (days.length === 1) return days[0];
  if (!days.length) throw notADate(text, orders.includes(dateOrder) && dateOrder);
  throw new Refusal(
    `${quoted(text)} could be ${days.join(" or ")}. Write it in that form, or add the setting dateOrder: dmy or mdy.`
  );
}

function minutesOf([, hour, minute = 0, , half], text) {
  const minutes = (half ? (hour % 12) + (half === "p" ? 12 : 0) : hour) * 60 + Number(minute);
  if (minutes > 1440 || (half && hour > 12)) throw notADate(text);
  return minutes;
}

function readMoment(text, dateOrder) {
  const plain = text
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/\b(the|of) /g, "")
    .replace(/ (12 ?)?(noon|midday)$/, " 12:00");
  if (plain.length > 60) throw notADate(text);
  const zone = ZONE.exec(plain);
  const time = TIME.exec(plain.slice(0, zone?.index));
  const day = readDay(plain.slice(0, time?.index), text, dateOrder);
  checkWeekday(day, plain, text);
  return {
    day,
    minutes: time && minutesOf(time, text),
    seconds: Number(time?.[3] ?? 0),
    offset: zone && `${zone[1] ?? "+00"}:${zone[2] ?? "00"}`,
  };
}

function instantText({ day, minutes, seconds, offset }, { timeZone }) {
  const at = offset
    ? Date.parse(`${day}T00:00${offset}`) + minutes * MINUTE
    : instantOf({ day, minutes }, timeZone ?? "UTC");
  return new Date(at + seconds * 1000).toISOString();
}

/** A day with no time starts at the campus's midnight. */
export function start({ text }, { settings }) {
  const moment = readMoment(text, settings.dateOrder);
  return instantText({ ...moment, minutes: moment.minutes ?? 0 }, settings);
}

/** A day with no time lasts to its end. A spreadsheet adds 00:00 to a day when its column shows times. */
export function end({ text }, { origin, column, settings }) {
  const moment = readMoment(text, settings.dateOrder);
  if (moment.minutes === 0 && !moment.offset) {
    origin.advise(column, `This ends as ${moment.day} begins. To last through that day, give no time, or 23:59.`);
  }
  return instantText({ ...moment, minutes: moment.minutes ?? 1440 }, settings);
}

/** A list of days. The comma of "March 14, 2027" does not end one. */
export function days({ text }, { settings }) {
  const items = text.split(/[;|\n]|(?<=\d{4}|\d[-/.]\d\d?),/).map(item => item.trim());
  return items.filter(Boolean).map(item => readMoment(item, settings.dateOrder).day);
}
