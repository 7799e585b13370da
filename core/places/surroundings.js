import { placeSpot } from "../content/spots.js";
import { nearestInCategory } from "../routes/nearest.js";
import { bestArrival } from "./arrivals.js";

const AMENITIES = ["toilets", "food"];

/**
 * The entrance, car park and stop with the shortest walk to a place, and its nearest toilets and food. An amenity that
 * the campus lacks has a `nearest` of null. Nothing is offered to a place of its own kind.
 *
 * @example surroundings(content, eyeClinic, options).amenities[0] // { category: "toilets", nearest: { sameFloor: true, … } }
 */
export function surroundings(content, place, options) {
  const ways = place.category === "parking" ? ["foot"] : ["foot", "car", "anyStop"];
  return {
    arrivals: ways.map(way => bestArrival(content, place, way, options)).filter(Boolean),
    amenities: AMENITIES.filter(category => category !== place.category).map(category => ({
      category,
      nearest: nearestInCategory(content, placeSpot(place), category, options),
    })),
  };
}
