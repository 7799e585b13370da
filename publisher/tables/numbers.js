import { quoted } from "../campus/problems.js";
import { Refusal } from "../refusal.js";

// Readers of the cells that hold numbers. A workbook's coordinate keeps all its digits, however few its cell shows.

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

/** A whole number below 10,000, or null. 1.000 may be one or a thousand. A formula's 2.6 that shows as 3 is 3. */
function countIn({ text, number }, unit) {
  const shown = /[.,]000\b/.test(text) ? NaN : decimalIn(text.replace(unit, ""));
  const count = Number.isInteger(shown) ? shown : number;
  return Number.isInteger(count) && count >= 0 && count < 10000 ? count : null;
}

export function minutes(cell) {
  const count = countIn(cell, / ?min(ute)?s?\.?$/i);
  if (count !== null) return count;
  throw new Refusal(`${quoted(cell.text)} is not a number of minutes. Write a whole number, such as 5.`);
}

/**
 * A spreadsheet takes 1:10 for a time of day, and saves it as 01:10:00. No video guide lasts an hour or under ten
 * seconds, so that is 70 and 00:02:00 is 120, but 00:15:00 could be either and gives null.
 */
function secondsOnClock([first, second, third]) {
  const lead = first * 60 + second;
  if (third === undefined || (first > 0 && third === 0)) return lead;
  return first === 0 && (third > 0 || lead < 10) ? lead * 60 + third : null;
}

export function seconds(cell) {
  const isClock = /^\d\d?(:[0-5]\d){1,2}$/.test(cell.text);
  const count = isClock ? secondsOnClock(cell.text.split(":").map(Number)) : countIn(cell, / ?(s|sec(ond)?s?)$/i);
  if (count !== null) return count;
  throw new Refusal(`${quoted(cell.text)} is not a number of seconds. Write digits alone, such as 70.`);
}

export function planPoint({ text }) {
  const separator = [/ ?; */, / ?, +/, / ?, */, / +/].find(each => text.split(each).length === 4);
  const [x, y, lat, lng] = separator ? text.split(separator).map(decimalIn) : [];
  if (Number.isFinite(x + y) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { x, y, lat, lng };
  throw new Refusal(`${quoted(text)} is not a point. Write x, y, lat, lng, such as 120, 80, 52.20134, -1.49872.`);
}
