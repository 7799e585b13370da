import { CATEGORIES, categoryLabel, stopServices } from "../content/categories.js";
import { buildingOf, listedPlaces } from "../content/lookup.js";
import { oncePer } from "../content/oncePer.js";
import { entranceSpot, placeSpot, stopSpot } from "../content/spots.js";
import { buildingShortLabel, whereabouts } from "../content/whereabouts.js";
import { dotted } from "../words/phrases.js";

/**
 * Everything that can have a pin.
 *
 * @example mapSpots(content).map(spot => spot.kind) // ["place", "place", "entrance", "stop"]
 */
export const mapSpots = oncePer(content => [
  ...listedPlaces(content).map(placeSpot),
  ...content.gettingHere.entrances.map(entranceSpot),
  ...content.transport.map(stopSpot),
]);

const FILTERS = [
  { id: "favourites", label: "Favourites", category: "favourite", keeps: (spot, starred) => starred.has(spot.ref) },
  ...Object.entries(CATEGORIES)
    .filter(([category]) => category !== "building")
    .map(([category, label]) => ({ id: category, label, category, keeps: spot => spot.category === category })),
  { id: "entrances", label: "Entrances", category: "entrance", keeps: spot => spot.kind === "entrance" },
  { id: "transport", label: "Transport", category: "bus", keeps: spot => spot.kind === "stop" },
];

/**
 * The chips that would show something, each with its spots. `starred` is the Set of favourite place ids.
 *
 * @example mapFilters(content, new Set())[0] // { id: "clinic", label: "Clinic", category: "clinic", spots: […] }
 */
export const mapFilters = (content, starred) =>
  FILTERS.map(({ keeps, ...filter }) => ({
    ...filter,
    spots: mapSpots(content).filter(spot => keeps(spot, starred)),
  })).filter(({ spots }) => spots.length > 0);

/**
 * Whether a place is just its building, listed so that it can be found. The building's own label stands for it.
 *
 * @example isWholeBuilding(content, eyeClinic) // false
 */
export function isWholeBuilding(content, spot) {
  const building = spot.category === "building" && buildingOf(content, spot);
  const called = building && (building.name || buildingShortLabel(building));
  return Boolean(called) && spot.name.startsWith(called);
}

/**
 * What a spot is and where, to go beneath its name.
 *
 * @example spotSummary(content, eyeClinicSpot) // "Clinic · Building 3, Outpatients · Floor 1"
 */
export function spotSummary(content, spot) {
  if (spot.kind === "stop") return stopServices(spot.item);
  if (spot.kind === "entrance") return dotted("Entrance", spot.item.address);
  if (spot.kind === "building") return "";
  return dotted(
    spot.item && categoryLabel(spot.category),
    whereabouts(content, spot),
    spot.item?.staffOnly && "Staff only"
  );
}
