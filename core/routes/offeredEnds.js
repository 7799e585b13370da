import { publicPlaces } from "../content/lookup.js";
import { entranceSpot, placeSpot, stopSpot } from "../content/spots.js";
import { closestFirst } from "../geometry/flatGround.js";
import { walkEnd } from "./ends/walkEnd.js";

/**
 * The spots offered as an end of a walk without a search, in groups. Entrances, car parks and stops come closest first
 * to the walk's `other` end. That end is left out, and so is a stop too far from the mapped paths to walk from.
 *
 * @example offeredEnds(content, { visited: [], favourites: [], other: null }).map(group => group.title)
 * // ["Entrances", "Car parks", "Stops"]
 */
export function offeredEnds(content, { visited = [], favourites, other }) {
  const carParks = publicPlaces(content, "parking");
  const ordered = spots => (other ? closestFirst(other, spots) : spots);
  const groups = {
    "Your visit today": visited.map(placeSpot),
    Favourites: favourites.filter(place => !visited.includes(place)).map(placeSpot),
    Entrances: ordered(content.gettingHere.entrances.map(entranceSpot)),
    "Car parks": ordered(carParks.map(placeSpot)),
    Stops: ordered(content.transport.map(stopSpot).filter(stop => walkEnd(content, stop).ways.length)),
  };
  return Object.entries(groups)
    .map(([title, spots]) => ({ title, spots: spots.filter(spot => spot.ref !== other?.ref) }))
    .filter(({ spots }) => spots.length);
}
