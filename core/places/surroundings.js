import { publicPlaces } from "../content/lookup.js";
import { placeSpot } from "../content/spots.js";
import { closestFirst } from "../geometry/flatGround.js";
import { isKnownShut } from "../hours/openState.js";
import { findWalk } from "../routes/findWalk.js";
import { nearestOf } from "../routes/nearest.js";
import { noWalkWords, walkText } from "../routes/walkWords.js";
import { dotted, listed } from "../words/phrases.js";
import { spotsToArriveBy } from "./arrivals.js";

// A finding is { what, nearest }. `nearest` is null when the guide lists none that the paths lead to. Otherwise it is
// { spot, shut }, with the walk's `minutes` and `sameFloor` or, while every one is cut off, the `obstacle` in words.

const AMENITIES = ["toilets", "food", "pharmacy"];
const ARRIVES_AT = { foot: "entrance", car: "car park", disabledBay: "disabled parking", anyStop: "stop" };
const OBSTACLES = ["needsSteps", "closed", "shut"];

function spotsOf(content, kind) {
  if (!AMENITIES.includes(kind)) return spotsToArriveBy(content, kind);
  return publicPlaces(content, kind).map(placeSpot);
}

function closestCutOff(content, from, spots, options) {
  const [spot] = closestFirst(from, spots);
  const walk = spot && findWalk(content, from, spot, options);
  return OBSTACLES.includes(walk?.reason) ? { spot, obstacle: noWalkWords(walk).title } : null;
}

function finding(content, from, kind, options) {
  const spots = spotsOf(content, kind).filter(spot => spot.ref !== from.ref);
  const shut = spots.filter(({ item }) => isKnownShut(content, item.schedule, options.at));
  const open = spots.filter(spot => !shut.includes(spot));
  const nearest =
    nearestOf(content, from, open, options) ??
    nearestOf(content, from, shut, options) ??
    closestCutOff(content, from, spots, options);
  return { what: ARRIVES_AT[kind] ?? kind, nearest: nearest && { ...nearest, shut: shut.includes(nearest.spot) } };
}

const amenitiesFor = from => AMENITIES.filter(category => category !== from.category);

/** Not everyone who avoids steps may use a disabled bay, so it is offered beside the car park and not in its place. */
function parkingFor(content, from, { avoidSteps }) {
  if (from.category === "parking") return [];
  return avoidSteps && spotsToArriveBy(content, "disabledBay").length ? ["disabledBay", "car"] : ["car"];
}

/**
 * The findings for a place's page: its entrance, parking and stop, and its toilets, food and pharmacy. One that is shut
 * is found only when no other can be reached. Nothing is offered to a place of its own kind.
 *
 * @example surroundings(content, eyeClinic, options).amenities[0] // { what: "toilets", nearest: { sameFloor: true, … } }
 */
export function surroundings(content, place, options) {
  const from = placeSpot(place);
  const find = kind => finding(content, from, kind, options);
  const ways = place.category === "parking" ? ["foot"] : ["foot", ...parkingFor(content, from, options), "anyStop"];
  return { arrivals: ways.map(find).filter(({ nearest }) => nearest), amenities: amenitiesFor(from).map(find) };
}

/**
 * The findings for someone who is choosing where to go from a spot: toilets, food, pharmacy and parking.
 *
 * @example nearestNeeds(content, myPosition, options).map(({ what }) => what) // ["toilets", "food", "pharmacy", "car park"]
 */
export const nearestNeeds = (content, from, options) =>
  [...amenitiesFor(from), ...parkingFor(content, from, options)].map(kind => finding(content, from, kind, options));

/** @example findingText(nearestFood) // "Nearest food · 2 min walk" */
export const findingText = ({ what, nearest }) =>
  dotted(`Nearest ${what}`, nearest.minutes && (nearest.sameFloor ? "this floor" : walkText(nearest)));

/** @example findingWarning(nearestFoodAtNight) // "Closed" */
export const findingWarning = ({ nearest }) => dotted(nearest.shut && "Closed", nearest.obstacle);

/**
 * Names the findings that found nothing, or is "".
 *
 * @example lackingText(findings) // "This guide lists no food or pharmacy within reach."
 */
export function lackingText(findings) {
  const lacking = findings.filter(({ nearest }) => !nearest).map(({ what }) => what);
  return lacking.length ? `This guide lists no ${listed(lacking, "or")} within reach.` : "";
}
