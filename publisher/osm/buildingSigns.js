import { nameOf } from "./tags.js";

const CODE = String.raw`[A-Z]{0,2}\d{1,4}(?:[.-]\d{1,3})?[A-Za-z]?`;
const WORD = String.raw`(?:Building|Bldg\.?|Gebäude|Geb\.|Haus|Bau|Bâtiment|Edificio|Edifício|Gebouw|Budynek|Bygning)`;
const DOTTED = String.raw`\d{1,3}\.\d{1,3}[a-z]?`;

/** The ways in which a name gives a building's number. "Ward 7", "Flats 21-29" and "Block 10" are only names. */
const NUMBER_IN_NAME = [
  `^(${CODE})$`,
  String.raw`(?:^|[,:(/–-] ?)${WORD} (${CODE}|[A-Z])(?:\)|$|(?=[ ,:]))`,
  String.raw`\(?(?<![\d.])(${DOTTED})\)?$`,
  `^(${DOTTED})(?= )`,
].map(pattern => new RegExp(pattern, "u"));

/** Longer references are entries in an asset register, not numbers on a sign. */
const SIGN_REF = /^[\p{L}\d][\p{L}\d ./-]{0,7}$/u;

const tidy = name => name.replace(/^[ ,:/–-]+|[ ,:/–-]+$/g, "").replace(/^\(([^()]*)\)$/, "$1");

function splitName(written) {
  const match = NUMBER_IN_NAME.map(pattern => pattern.exec(written)).find(Boolean);
  return match ? { name: tidy(written.replace(match[0], "")), number: match[1] } : { name: written, number: "" };
}

/**
 * A building's name and number. When the name and the `ref` disagree, neither is taken, and `rivals` holds both.
 *
 * @example readSigns({ name: "Augenklinik 18.12" }) // { name: "Augenklinik", number: "18.12", rivals: [] }
 */
export function readSigns(tags) {
  const { name, number } = splitName(nameOf(tags) || (tags["addr:housename"] ?? ""));
  // A car park's ref is the car park's, even when it fills a building.
  const written = tags["building:ref"] ?? (tags.amenity === "parking" ? "" : (tags.local_ref ?? tags.ref ?? ""));
  const ref = splitName(written).number || (SIGN_REF.test(written) ? written : "");
  if (ref && number && ref !== number) return { name, number: "", rivals: [number, ref] };
  return { name: name === ref ? "" : name, number: ref || number, rivals: [] };
}
