import { around } from "../../geometry/nearby.js";
import { TOUCH, apart, crossingShare, lengthOf, nearestOn, segmentsOf, touches } from "../../geometry/plane.js";
import { lineRound, outerCorners } from "../ground/corners.js";
import { siteOf } from "../ground/site.js";
import { networkOf } from "../network.js";

// A join is how a point meets the outdoor paths: { link, gap, beside }, where `gap` is the line from the point to the
// link. It never depends on the time or the switch, so no walk dodges a closure or steps by joining beyond them.

/** The longest gap, in metres, that a walk may cross without a path. */
export const REACH = 60;

/** Most points are close to a path, so a small circle is searched before the whole reach. */
const CLOSE = 15;

/** @example isOnMain(content, drive) // true */
export function isOnMain(content, { a, b }) {
  const { main } = networkOf(content);
  return main.has(a) || main.has(b);
}

/** Nobody climbs onto a flight of steps from its side. */
const isSideOfSteps = ({ link, foot, metres }) =>
  link.path.kind === "steps" && metres > TOUCH && foot !== link.a && foot !== link.b;

/**
 * The points of outdoor paths at which a walker from `point` might join them, nearest first.
 *
 * @example footholds(content, busStop, 60)[0] // { link, foot: { x, y }, metres: 4.2 }
 */
export function footholds(content, point, reach) {
  const found = [];
  for (const link of networkOf(content).linksNear(around(point), reach)) {
    if (link.indoors) continue;
    for (const foot of new Set([nearestOn(link, point), link.a, link.b])) {
      const foothold = { link, foot, metres: apart(foot, point) };
      if (foothold.metres <= reach && !isSideOfSteps(foothold)) found.push(foothold);
    }
  }
  return found.sort((one, other) => one.metres - other.metres);
}

/**
 * The join along a gap. Stray paths that it runs over are noted, so that their steps and closures bar it too.
 *
 * @example joinAlong(content, [door, foot], link).beside // [doorSteps]
 */
export function joinAlong(content, gap, link) {
  const strays = segmentsOf(gap).flatMap(segment =>
    networkOf(content)
      .linksNear(segment, TOUCH)
      .filter(near => !near.indoors && isOnMain(content, link) && !isOnMain(content, near))
      .filter(near => touches(segment, near.a) || touches(segment, near.b) || crossingShare(segment, near) !== null)
  );
  return { link, gap, beside: strays.map(stray => stray.path) };
}

function straightJoin(content, point, reach, accepts) {
  const { staysOutdoors } = siteOf(content);
  const nearest = footholds(content, point, reach).find(
    ({ link, foot, metres }) => accepts(link) && (metres <= TOUCH || staysOutdoors({ a: point, b: foot }))
  );
  return nearest ? joinAlong(content, [point, nearest.foot], nearest.link) : null;
}

/**
 * The straight join to the nearest point of the main network that no building hides, or null.
 *
 * @example mainJoin(content, busStop).link.path.id // "drive"
 */
export function mainJoin(content, point) {
  const onMain = link => isOnMain(content, link);
  return straightJoin(content, point, CLOSE, onMain) ?? straightJoin(content, point, REACH, onMain);
}

/** For a door that faces away from every path. */
function joinRound(content, building, point) {
  const site = siteOf(content);
  const length = line => lengthOf(segmentsOf(line));
  const fromCorners = outerCorners(site, building)
    .filter(corner => apart(corner, point) < REACH)
    .flatMap(corner => mainJoin(content, corner) ?? [])
    .filter(({ gap }) => length([point, ...gap]) <= REACH)
    .sort((one, other) => length([point, ...one.gap]) - length([point, ...other.gap]));

  for (const { link, gap } of fromCorners) {
    const toCorner = lineRound(site, building, point, gap[0]);
    if (toCorner && length([...toCorner, gap[1]]) <= REACH) return joinAlong(content, [...toCorner, gap[1]], link);
  }
  return null;
}

/**
 * How a point outdoors, or a door of `building`, meets the paths: the main network if it is in reach, and a stray path
 * if the point stands on one or has no other.
 *
 * @example joinsOf(content, farAway) // []
 */
export function joinsOf(content, point, building = null) {
  const main = mainJoin(content, point) ?? (building && joinRound(content, building, point));
  const stray = straightJoin(content, point, main ? TOUCH : REACH, link => !isOnMain(content, link));
  return [main, stray].filter(Boolean);
}
