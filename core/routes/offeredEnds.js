import { listedPlaces } from "../content/lookup.js";
import { entranceSpot, placeSpot, stopSpot } from "../content/spots.js";
import { walkEnd } from "./ends/walkEnd.js";

/**
 * The spots offered as an end of a walk without a search, in groups. The walk's `other` end is left out, and so is a
 * stop too far from the mapped paths to walk from.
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
    Stops: content.transport.map(stopSpot).filter(stop => walkEnd(content, stop).ways.length),
  };
  return Object.entries(groups)
    .map(([title, spots]) => ({ title, spots: spots.filter(spot => spot.ref !== other?.ref) }))
    .filter(({ spots }) => spots.length);
}
