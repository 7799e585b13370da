import { storeysAbove } from "../content/floors.js";
import { apart } from "../geometry/plane.js";
import { campusGraphOf } from "./campusGraph.js";
import { costUnder } from "./costs.js";
import { courseBy } from "./course.js";
import { NO_FLOOR_CHANGE, floorChange } from "./ends/floorChange.js";
import { guessAcross, indoorWalk } from "./ends/indoorWalk.js";
import { openWays } from "./ends/walkEnd.js";
import { cheapestLinks } from "./graph.js";
import { siteOf } from "./ground/site.js";
import { linkBetween } from "./network.js";
import { overlayOn } from "./overlay.js";
import { allowedBy } from "./rules.js";

/** Mapped corridors are taken to be on the ground floor, so they say nothing of a walk that stays above it. */
function withinBuilding(content, from, to, rules) {
  const floors = floorChange(content, to, from.spot.floor, rules);
  const links = [from, to].some(({ spot }) => storeysAbove(spot.floor, "") === 0)
    ? indoorWalk(content, to.building, from.point, to.point, rules)
    : [guessAcross(to.building, from.point, to.point)];
  if (!floors || !links) return null;
  const wayOut = { kind: "within", point: from.point, doors: [], floors: NO_FLOOR_CHANGE, inside: [] };
  const wayIn = { kind: "within", point: to.point, doors: [], floors, inside: [] };
  return courseBy({ from, wayOut, links, wayIn, to });
}

function attachEnd(overlay, end, ways) {
  const node = { x: end.point.x, y: end.point.y };
  for (const way of ways) {
    const link = linkBetween(node, way.node ?? overlay.attach(way.join));
    overlay.add({ ...link, indoors: true, doors: way.doors, way });
  }
  return node;
}

/** Two ends in one building go outside only to get round a barred corridor, each by the doors on its own side. */
function waysOnOwnSide(content, end, other, rules) {
  const ways = openWays(content, end, rules);
  if (!end.building || end.building !== other.building) return ways;
  return ways.filter(({ point }) => apart(point, end.point) < apart(point, other.point));
}

function alongPaths(content, from, to, rules) {
  const waysOut = waysOnOwnSide(content, from, to, rules);
  const waysIn = waysOnOwnSide(content, to, from, rules);
  if (!waysOut.length || !waysIn.length) return null;

  const overlay = overlayOn(siteOf(content), campusGraphOf(content));
  const start = attachEnd(overlay, from, waysOut);
  const goal = attachEnd(overlay, to, waysIn);

  // The search runs from wall to wall, so a door is never reached from the inside of its own building.
  const isBetweenEnds = ({ building }) => !building || (building !== from.building && building !== to.building);
  const linksAt = allowedBy(rules, node => overlay.linksAt(node).filter(isBetweenEnds));
  const links = cheapestLinks(linksAt, start, goal, costUnder(rules));
  return links && courseBy({ from, wayOut: links[0].way, links: links.slice(1, -1), wayIn: links.at(-1).way, to });
}

/**
 * The best course between two ends under some rules, or null when they allow none.
 *
 * @example findCourse(content, walkEnd(content, carPark), walkEnd(content, eyeClinic), ANY_TIME).seconds // 264
 */
export function findCourse(content, from, to, rules) {
  const needsNoPath = from.spot.ref === to.spot.ref || (from.building && from.building === to.building);
  return (needsNoPath && withinBuilding(content, from, to, rules)) || alongPaths(content, from, to, rules);
}
