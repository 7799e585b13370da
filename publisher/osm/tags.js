import { isEmail, readPhone } from "../../core/content/links.js";

const RESTRICTED = new Set(["no", "private", "permit", "staff", "employees", "delivery", "emergency", "military"]);
const OTHER_NAME = /^((alt|short|official|loc|int)_name(:[a-z]{2,3})?|name:[a-z]{2,3}(-\w+)?)$/;

/** The values of a tag that lists several, as "1;2;2A" does. */
export const valuesOf = (value = "") => value.split(/ ?; ?/).filter(Boolean);

/** What a table says for a tag's value. Values are anybody's text, so "constructor" must find nothing. */
export const lookUp = (table, value) => (Object.hasOwn(table, value) ? table[value] : undefined);

export const isSet = value => value !== undefined && value !== "no";

export const isBuried = tags => tags.tunnel === "yes" || [tags.location, tags.parking].includes("underground");

/** Whether an access tag keeps the public out. */
export const isRestricted = access => RESTRICTED.has(access);

/** Translations, short names and the like. */
export const otherNames = tags => Object.keys(tags).flatMap(key => (OTHER_NAME.test(key) ? valuesOf(tags[key]) : []));

export const nameOf = tags => tags.name ?? tags["name:en"] ?? tags.official_name ?? "";

/** "yes", "no" or nothing: "limited" promises too little to count as either. */
export const wheelchairOf = tags => lookUp({ yes: "yes", designated: "yes", no: "no" }, tags.wheelchair);

/** The first number that is written in full. Bare digits may lack their area code, and would dial somebody else. */
export const phoneOf = tags =>
  valuesOf(tags.phone ?? tags["contact:phone"]).find(text => /^([+(0]|\d{3}[ -]\d{3})/.test(text) && readPhone(text));

export const emailOf = tags => valuesOf(tags.email ?? tags["contact:email"]).find(isEmail);

/** The floor as signed where that is mapped, or else counted from the ground. Something on several floors has none. */
export function floorOf(tags) {
  const signed = tags["level:ref"] ?? tags["addr:floor"];
  if (signed) return signed.includes(";") ? "" : signed;
  if (tags.level === "0") return "Ground";
  return /^-?\d+$/.test(tags.level) ? tags.level : "";
}
