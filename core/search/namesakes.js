import { categoryLabel } from "../content/categories.js";
import { floorLabel } from "../content/floors.js";
import { buildingOf, listedPlaces } from "../content/lookup.js";
import { oncePer } from "../content/oncePer.js";
import { buildingShortLabel } from "../content/whereabouts.js";
import { metresBetween } from "../geometry/flatGround.js";
import { leastBy } from "../geometry/plane.js";
import { dotted } from "../words/phrases.js";
import { addTo } from "./lexicon.js";

const placesByName = oncePer(content => {
  const named = new Map();
  listedPlaces(content).forEach(place => addTo(named, place.name, place));
  return named;
});

/** For each content, a remembered way to find the nearest place whose name is its own. */
const landmarkFinder = oncePer(content => {
  const landmarks = [...placesByName(content).values()].filter(named => named.length === 1).flat();
  return oncePer(place => leastBy(landmarks, landmark => metresBetween(place, landmark)));
});

function whereInShort(content, place) {
  const building = buildingShortLabel(buildingOf(content, place));
  return dotted(building !== place.name && building, floorLabel(place.floor));
}

/**
 * Where a place is, with what it is near when another of its name would read just the same.
 *
 * @example whereExactly(content, oneOfTwoCarParks) // "Parking · Near Eye Clinic"
 */
export function whereExactly(content, place) {
  const where = whereInShort(content, place);
  const readsTheSame = other =>
    other !== place && other.floor === place.floor && whereInShort(content, other) === where;
  const landmark = placesByName(content).get(place.name)?.some(readsTheSame) && landmarkFinder(content)(place);
  return dotted(where || categoryLabel(place.category), landmark && `Near ${landmark.name}`);
}
