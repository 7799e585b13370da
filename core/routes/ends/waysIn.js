import { doorsOf, isPublicDoor } from "../../content/doors.js";
import { oncePer } from "../../content/oncePer.js";
import { TOUCH, apart } from "../../geometry/plane.js";
import { siteOf } from "../ground/site.js";
import { networkOf } from "../network.js";
import { footholds, joinsOf } from "./joins.js";

// A way in is { kind, point, doors }, with either the `node` of the paths at which it lies or its `join` to them.
// Its kind is "door", "link" (a corridor from another building) or "opening" (a path runs in, with no door mapped).

/** A door placed by hand may miss its wall by this many metres. One deeper than that is an inside door. */
const NEAR_WALL = 5;

/**
 * The nodes at which corridors meet a building's walls, each with the doors that stand there.
 *
 * @example corridorMouths(content, outpatients) // [{ kind: "link", node, point, doors: [] }]
 */
export function corridorMouths(content, building) {
  const site = siteOf(content);
  const corridors = links => links.filter(link => link.indoors);
  const near = corridors(networkOf(content).linksNear(site.boxOf(building), TOUCH));

  return [...new Set(near.flatMap(({ a, b }) => [a, b]))].flatMap(node => {
    const here = corridors(node.links);
    const inside = here.filter(link => link.building === building);
    const passesBy = here.length > 1 && (!inside.length || inside.length === node.links.length);
    if (passesBy || site.metresFromWall(building, node) > TOUCH) return [];
    const doors = here.flatMap(link => link.doors).filter(door => apart(site.pointOf(door), node) <= 2 * TOUCH);
    return { kind: inside.length < here.length ? "link" : "opening", node, point: node, doors: [...new Set(doors)] };
  });
}

function doorstep(content, building, door) {
  const site = siteOf(content);
  const point = site.pointOf(door);
  if (!site.holds(building, point) || footholds(content, point, TOUCH).length) return point;
  const onWall = site.nearestWall(building, point);
  return apart(onWall, point) <= NEAR_WALL ? onWall : null;
}

const waysByBuilding = oncePer(content =>
  oncePer(building => {
    const mouths = corridorMouths(content, building);
    const links = mouths.filter(({ kind }) => kind === "link");
    const openings = mouths.filter(
      ({ kind, doors, node }) => kind === "opening" && !doors.length && node.links.some(link => !link.indoors)
    );
    const outerDoors = doorsOf(content, building)
      .filter(door => isPublicDoor(door) && !links.some(({ doors }) => doors.includes(door)))
      .flatMap(door => {
        const point = doorstep(content, building, door);
        const joins = point ? joinsOf(content, point, building) : [];
        return joins.map(join => ({ kind: "door", point, doors: [door], join }));
      });
    return [...outerDoors, ...links.filter(({ doors }) => doors.every(isPublicDoor)), ...openings];
  })
);

/**
 * Every mapped way by which the public can enter a building, at some time or other.
 *
 * @example waysInto(content, outpatients).map(way => way.kind) // ["door", "link"]
 */
export const waysInto = (content, building) => waysByBuilding(content)(building);
