import { listedPlaces } from "../content/lookup.js";
import { entranceSpot, placeSpot, stopSpot } from "../content/spots.js";

/**
 * The spots offered as an end of a walk without a search, in groups. The walk's `other` end is left out.
 *
 * @example offeredEnds(content, { favourites: [], other: null }).map(group => group.title)
 * // ["Entrances", "Car parks", "Stops"]
 */
export function offeredEnds(content, { favourites, other }) {
  const carParks = listedPlaces(content).filter(place => place.category === "parking" && !place.staffOnly);
  const groups = {
    Favourites: favourites.map(placeSpot),
    Entrances: content.gettingHere.entrances.map(entranceSpot),
    "Car parks": carParks.map(placeSpot),
    Stops: content.transport.map(stopSpot),
  };
  return Object.entries(groups)
    .map(([title, spots]) => ({ title, spots: spots.filter(spot => spot.ref !== other?.ref) }))
    .filter(({ spots }) => spots.length);
}
