import { isPublicDoor } from "../content/doors.js";
import { buildingOf } from "../content/lookup.js";
import { oncePer } from "../content/oncePer.js";
import { around, segmentIndex } from "../geometry/nearby.js";
import { TOUCH, apart, nearestOn, partWay, segmentsOf, touches } from "../geometry/plane.js";
import { largestPart } from "./graph.js";
import { siteOf } from "./ground/site.js";

const NONE = Object.freeze([]);

/**
 * Whether the campus maps any paths. Without them it offers no directions.
 *
 * @example hasWalks(content) // true
 */
export const hasWalks = content => content.paths.length > 0;

/**
 * A straight link between two nodes. With no `path` it is a guess, which is barred whenever a path `beside` it is.
 * `building` is the one that an indoor link lies in, and `doors` are those that it passes through.
 *
 * @example linkBetween(gate, junction, drive).metres // 40
 */
export const linkBetween = (a, b, path = null) => ({
  a,
  b,
  metres: apart(a, b),
  path,
  indoors: path?.kind === "corridor",
  building: null,
  doors: NONE,
  beside: NONE,
});

/** Adds a point wherever a corridor passes a wall, so that each of its links is in one building or in none. */
function cutAtWalls(site, points) {
  const cut = [points[0]];
  for (const segment of segmentsOf(points)) {
    for (const { point } of site.wallCrossings(segment)) {
      if (apart(point, cut.at(-1)) > TOUCH && apart(point, segment.b) > TOUCH) cut.push(point);
    }
    cut.push(segment.b);
  }
  return cut;
}

function linkPaths(site, paths) {
  const nodes = new Map();
  const links = [];

  function nodeAt({ x, y }) {
    const centimetre = Math.round(x * 100) * 1e8 + Math.round(y * 100);
    return nodes.get(centimetre) ?? nodes.set(centimetre, { x, y, links: [] }).get(centimetre);
  }

  for (const path of paths) {
    const points = path.line.map(point => site.pointAt(point[0], point[1]));
    const stops = (path.kind === "corridor" ? cutAtWalls(site, points) : points).map(nodeAt);
    for (let index = 1; index < stops.length; index++) {
      const link = linkBetween(stops[index - 1], stops[index], path);
      if (link.a === link.b) continue;
      if (link.indoors) link.building = site.buildingAt(partWay(link.a, link.b, 0.5));
      link.a.links.push(link);
      link.b.links.push(link);
      links.push(link);
    }
  }
  return { nodes: [...nodes.values()], links };
}

/** Tells a path that goes in at a door from one that only passes it, along the wall. */
function goesInside(site, link, doorway, building) {
  const from = nearestOn(link, doorway);
  return [link.a, link.b].some(end => {
    if (apart(from, end) <= TOUCH / 2) return false;
    const beyond = partWay(from, end, Math.min(1, (2 * TOUCH) / apart(from, end)));
    return site.holds(building, beyond) && site.metresFromWall(building, beyond) > TOUCH / 2;
  });
}

function hangDoors(content, site, linksNear) {
  for (const door of content.doors) {
    const building = door.kind !== "lift" && buildingOf(content, door);
    if (!building) continue;
    const doorway = site.pointOf(door);
    linksNear(around(doorway), TOUCH).forEach(link => {
      const passesThrough = touches(link, doorway) && (link.indoors || goesInside(site, link, doorway, building));
      if (passesThrough) link.doors = link.doors.concat(door);
    });
  }
}

/** Few links have a door, so only the nodes beside a private one need their links sifted. */
function publicGraph(links) {
  const barred = links.filter(({ doors }) => doors !== NONE && !doors.every(isPublicDoor));
  const ends = barred.flatMap(({ a, b }) => [a, b]);
  const sifted = new Map(ends.map(node => [node, node.links.filter(({ doors }) => doors.every(isPublicDoor))]));
  return node => sifted.get(node) ?? node.links;
}

/**
 * The mapped paths as nodes and links. `main` holds the nodes of the largest network that the public can walk.
 *
 * @example networkOf(content).linksNear(around(door), 20) // [{ a, b, metres, path, … }]
 */
export const networkOf = oncePer(content => {
  const site = siteOf(content);
  const { nodes, links } = linkPaths(site, content.paths);
  const linksNear = segmentIndex(links);
  hangDoors(content, site, linksNear);
  const corridors = links.filter(link => link.indoors);
  return { corridors, linksNear, main: largestPart(publicGraph(links), nodes) };
});
