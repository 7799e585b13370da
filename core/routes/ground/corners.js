import { apart, partWay, pointsOf } from "../../geometry/plane.js";
import { cheapestLinks } from "../graph.js";

const ELBOW_ROOM = 1;

/** A point just off each corner, on the side where the walls make the wider angle: the only side a line bends round. */
function turningPoints(site, building) {
  return site.ringsOf(building).flatMap(walls =>
    walls.flatMap(({ a: corner, b: next }, index) => {
      const along = neighbour => partWay(corner, neighbour, 1 / apart(corner, neighbour));
      const inAngle = partWay(along(walls.at(index - 1).a), along(next), 0.5);
      const depth = apart(corner, inAngle);
      return depth < 0.02 ? [] : [partWay(corner, inAngle, -ELBOW_ROOM / depth)];
    })
  );
}

function bendRound(corners, from, to, isClear) {
  const stops = [...corners, to];
  const linksAt = a => stops.map(b => ({ a, b })).filter(link => link.b !== a && isClear(link));
  const links = cheapestLinks(linksAt, from, to, ({ a, b }) => apart(a, b));
  return links && pointsOf(links);
}

/**
 * The points at which a line can turn round the outside of a building.
 *
 * @example outerCorners(site, outpatients).length // 4
 */
export const outerCorners = (site, building) => turningPoints(site, building).filter(point => !site.buildingAt(point));

/**
 * The shortest line round the outside of a building, or null when other buildings are in the way.
 *
 * @example lineRound(site, outpatients, backDoor, frontCorner) // [backDoor, backCorner, frontCorner]
 */
export const lineRound = (site, building, from, to) =>
  bendRound(outerCorners(site, building), from, to, site.staysOutdoors);

/**
 * The shortest line that stays within a building's walls and out of its courtyards, or null when there is none.
 *
 * @example lineWithin(site, lShapedBlock, westWing, northWing) // [westWing, innerCorner, northWing]
 */
export function lineWithin(site, building, from, to) {
  const isClear = segment => site.staysInside(building, segment);
  if (isClear({ a: from, b: to })) return [from, to];
  const corners = turningPoints(site, building).filter(point => site.holds(building, point));
  return bendRound(corners, from, to, isClear);
}
