import { buildingOf } from "../content/lookup.js";
import { pointSpot } from "../content/spots.js";
import { buildingLabel } from "../content/whereabouts.js";
import { flatGround, metresBetween } from "../geometry/flatGround.js";
import { metresFrom, segmentsOf } from "../geometry/plane.js";
import { dotted } from "../words/phrases.js";

/** How far from a path or a door, in points on the screen, a click still means it. */
const REACH = 12;

const ORIGIN = { x: 0, y: 0 };

function metresToLine(point, line) {
  const { toMetres } = flatGround(point);
  const corners = line.map(([lat, lng]) => toMetres(lat, lng)).map(([x, y]) => ({ x, y }));
  return Math.min(...segmentsOf(corners).map(segment => metresFrom(segment, ORIGIN)));
}

const nearest = (items, scale, metresTo) =>
  items
    .map(item => ({ item, metres: metresTo(item) }))
    .filter(({ metres }) => metres * scale <= REACH)
    .sort((a, b) => a.metres - b.metres)[0]?.item;

/**
 * The door or lift at a click, which is { lat, lng } with the map's `scale`.
 *
 * @example doorAt(content, { ...mainEntrance, scale: 2 }).id // "b1-main"
 */
export const doorAt = (content, point) => nearest(content.doors, point.scale, door => metresBetween(point, door));

/**
 * What the content team may want to copy from a click: its coordinates, and the ids of the door, path and
 * building there.
 *
 * @example thingsAt(content, onTheMainWalk)[1] // { what: "Path id · Main Walk", text: "main-walk" }
 */
export function thingsAt(content, point) {
  const door = doorAt(content, point);
  const path = nearest(content.paths, point.scale, each => metresToLine(point, each.line));
  const building = buildingOf(content, pointSpot(content, point));
  return [
    { what: "lat, lng", text: `${point.lat.toFixed(6)}, ${point.lng.toFixed(6)}` },
    door && { what: dotted(door.kind === "lift" ? "Lift id" : "Door id", door.name), text: door.id },
    path && { what: dotted("Path id", path.name), text: path.id },
    building && { what: dotted("Building id", buildingLabel(building)), text: building.id },
  ].filter(Boolean);
}
