import { campusGraphOf } from "./campusGraph.js";
import { NO_FLOOR_CHANGE, floorChange } from "./ends/floorChange.js";
import { openWays } from "./ends/walkEnd.js";
import { cheapestLinks } from "./graph.js";
import { siteOf } from "./ground/site.js";
import { linkBetween } from "./network.js";
import { overlayOn } from "./overlay.js";
import { allowedBy } from "./rules.js";

// A course is a walk before it is drawn or worded: { from, to, wayOut, wayIn, links, seconds }.

/** An unhurried pace. */
export const METRES_A_SECOND = 1;

/** Corridors that the map does not show are longer than the straight line, by about this much. */
const INDOOR_WINDING = 1.4;

// What the search adds to a link's length, so that it guesses only when that saves a lot or nothing else is left.
const UNMAPPED_CROSSING_METRES = 300;
const UNSURE_DOOR_METRES = 1e4;
const RANK_METRES = 1e6;

/** @example wholeMinutes(130) // 3 */
export const wholeMinutes = seconds => Math.max(1, Math.ceil(Math.round(seconds) / 60));

const metresWalked = link => (link.indoors && !link.path ? link.metres * INDOOR_WINDING : link.metres);
const secondsFor = link => metresWalked(link) / METRES_A_SECOND + (link.way?.floors.seconds ?? 0);

function costUnder(rules) {
  const isUnsure = door => rules.hoursOf(door) === "unsure";
  return link => {
    const doubt = link.doors.some(isUnsure) ? UNSURE_DOOR_METRES : 0;
    if (link.way) return doubt + secondsFor(link) * METRES_A_SECOND + link.way.rank * RANK_METRES;
    return doubt + metresWalked(link) + (link.indoors && !link.path ? UNMAPPED_CROSSING_METRES : 0);
  };
}

function withinBuilding(content, from, to, rules) {
  const floors = floorChange(content, to, from.spot.floor, rules);
  if (!floors) return null;
  const wayOut = { kind: "within", point: from.point, doors: [], floors: NO_FLOOR_CHANGE };
  const wayIn = { kind: "within", point: to.point, doors: [], floors };
  const link = { ...linkBetween(from.point, to.point), indoors: true, building: to.building };
  return { from, to, wayOut, wayIn, links: [link], seconds: secondsFor(link) + floors.seconds };
}

function attachEnd(overlay, end, ways) {
  const node = { x: end.point.x, y: end.point.y };
  for (const way of ways) {
    const link = linkBetween(node, way.node ?? overlay.attach(way.join));
    overlay.add({ ...link, indoors: true, doors: way.doors, way });
  }
  return node;
}

/**
 * The best course between two ends under some rules, or null when they allow none.
 *
 * @example findCourse(content, walkEnd(content, carPark), walkEnd(content, eyeClinic), ANY_TIME).seconds // 264
 */
export function findCourse(content, from, to, rules) {
  const needsNoPath = from.spot.ref === to.spot.ref || (from.building && from.building === to.building);
  if (needsNoPath) return withinBuilding(content, from, to, rules);
  const waysOut = openWays(content, from, rules);
  const waysIn = openWays(content, to, rules);
  if (!waysOut.length || !waysIn.length) return null;

  const overlay = overlayOn(siteOf(content), campusGraphOf(content));
  const start = attachEnd(overlay, from, waysOut);
  const goal = attachEnd(overlay, to, waysIn);

  // The line runs from wall to wall, so a door is never reached from the inside of its own building.
  const isBetweenEnds = ({ building }) => !building || (building !== from.building && building !== to.building);
  const linksAt = allowedBy(rules, node => overlay.linksAt(node).filter(isBetweenEnds));
  const links = cheapestLinks(linksAt, start, goal, costUnder(rules));
  if (!links) return null;

  const seconds = links.reduce((sum, link) => sum + secondsFor(link), 0);
  return { from, to, wayOut: links[0].way, wayIn: links.at(-1).way, links: links.slice(1, -1), seconds };
}

/**
 * The doors and lifts that a course goes through, in order.
 *
 * @example doorsOn(course).map(door => door.id) // ["b3-main", "b3-lift"]
 */
export function doorsOn({ wayOut, links, wayIn }) {
  const doors = [wayOut, ...links, wayIn].flatMap(each => each.doors);
  return [...new Set([wayOut.floors.lift, ...doors, wayIn.floors.lift])].filter(Boolean);
}

/**
 * The paths, doors and lifts that a course depends on.
 *
 * @example partsOf(course).map(part => part.id) // ["drive", "main-walk", "b3-main", "b3-lift"]
 */
export const partsOf = course => [
  ...new Set(course.links.flatMap(link => link.path ?? link.beside)),
  ...doorsOn(course),
];
