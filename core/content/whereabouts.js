import { dotted } from "../words/phrases.js";
import { floorLabel } from "./floors.js";
import { buildingOf } from "./lookup.js";

/**
 * A building in as few words as its signs allow.
 *
 * @example buildingShortLabel(outpatients) // "Building 3"
 */
export const buildingShortLabel = building =>
  building?.number ? `Building ${building.number}` : (building?.name ?? "");

/**
 * A building's number and name, or as much as it has. No building gives "".
 *
 * @example buildingLabel(outpatients) // "Building 3, Outpatients"
 */
export function buildingLabel(building) {
  return [...new Set([buildingShortLabel(building), building?.name])].filter(Boolean).join(", ");
}

/**
 * Where a place is, on one line. A place that is a whole building does not repeat its own name.
 *
 * @example whereabouts(content, eyeClinic) // "Building 3, Outpatients · Floor 1"
 */
export function whereabouts(content, place) {
  const building = buildingOf(content, place);
  const told = building?.name === place.name ? { ...building, name: "" } : building;
  return dotted(buildingLabel(told), floorLabel(place.floor));
}
