import { closest, distance } from "fastest-levenshtein";
import { quoted } from "../campus/problems.js";

/** Longer text is no slip of a name, and comparing it would be slow. */
const LONGEST_NAME = 64;

/**
 * A name without its case, accents, spacing and punctuation.
 *
 * @example bareName(" Booking_URL ") // "bookingurl"
 */
export const bareName = name =>
  name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

/**
 * The name most like what was typed, or null when none is much like it.
 *
 * @example nearestName("Outpatents", ["Main Building", "Outpatients"]) // "Outpatients"
 */
export function nearestName(typed, names, bareNames = names.map(bareName)) {
  const bare = bareName(typed);
  if (!names.length || bare.length > LONGEST_NAME) return null;
  const nearest = closest(bare, bareNames);
  if (distance(bare, nearest) <= Math.max(bare.length, nearest.length) / 2) return names[bareNames.indexOf(nearest)];
  return (bare.length > 2 && names[bareNames.findIndex(name => name.includes(bare))]) || null;
}

const lettersOf = word => [...word].sort().join("");

/**
 * The name of which `typed` is almost surely a slip of the fingers, or null. "room" is not a slip of "door".
 *
 * @example slipOf("phoen", ["phone", "door"]) // "phone"
 */
export function slipOf(typed, names) {
  const bare = bareName(typed);
  const isSlip = name => {
    const edits = distance(bare, name);
    return edits <= (name.length > 7 ? 2 : 1) || (edits === 2 && lettersOf(bare) === lettersOf(name));
  };
  return (bare.length <= LONGEST_NAME && names.find(name => isSlip(bareName(name)))) || null;
}

/** @example didYouMean("phone") // ' Did you mean "phone"?' */
export const didYouMean = name => (name ? ` Did you mean ${quoted(name)}?` : "");
