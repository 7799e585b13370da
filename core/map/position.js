import { buildingOf } from "../content/lookup.js";
import { pointSpot } from "../content/spots.js";
import { buildingLabel } from "../content/whereabouts.js";
import { metresBetween } from "../geometry/flatGround.js";
import { grown, holds } from "./boxes.js";
import { groundSheet, surroundsOf } from "./sheet.js";

/** A fix vaguer than this, in metres, could put someone in the wrong building. */
const VAGUEST = 50;

/**
 * What a fix, { lat, lng, accuracy }, is good for: "found", or else too "far" or too "vague" to show.
 *
 * @example fixStatus(content, { lat: 52.2, lng: -1.5, accuracy: 2000 }) // "vague"
 */
export function fixStatus(content, { lat, lng, accuracy }) {
  const sheet = groundSheet(content);
  if (!holds(grown(surroundsOf(sheet), accuracy ?? 0), ...sheet.toSheet(lat, lng))) return "far";
  return accuracy !== null && accuracy >= 0 && accuracy <= VAGUEST ? "found" : "vague";
}

const JITTER = 2;

/**
 * Whether a fix differs from the last by no more than a still phone's does, so that the map need not be redrawn.
 *
 * @example isSameFix(fix, { ...fix, accuracy: fix.accuracy + 1 }) // true
 */
export const isSameFix = (a, b) => metresBetween(a, b) < JITTER && Math.abs(a.accuracy - b.accuracy) < JITTER;

const MESSAGES = {
  off: () => "",
  finding: () => "Finding your position…",
  denied: () => "This app is not allowed to use your position.",
  unavailable: () => "This device cannot tell where you are. Its location may be turned off.",
  slow: () => "Still looking for your position. It is harder to find indoors.",
  vague: () => "Your position is too rough to show. Go outside, or turn on precise location.",
  far: content => `You seem to be a long way from ${content.campusName}.`,
  found(content, position) {
    const building = buildingLabel(buildingOf(content, pointSpot(content, position)));
    return building ? `You are in ${building}.` : "You are at the blue dot.";
  },
};

/**
 * What to tell the user about their position.
 *
 * @example positionMessage(content, "found", position) // "You are in Building 3, Outpatients."
 */
export const positionMessage = (content, status, position) => MESSAGES[status](content, position);
