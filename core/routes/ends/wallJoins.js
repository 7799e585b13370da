import { around } from "../ground/nearby.js";
import { TOUCH, apart, partWay } from "../ground/plane.js";
import { siteOf } from "../ground/site.js";
import { doorsOf, networkOf } from "../network.js";
import { isPublicDoor } from "../rules.js";
import { REACH, footholds, isOnMain, joinAlong, joinsOf } from "./joins.js";

/** A line that ended closer than this to a fire exit or a staff door would seem to point at it. */
const CLEAR_OF_PRIVATE_DOORS = 6;
const WALL_SAMPLE_METRES = 8;

/** A path that stops at a wall, or runs into it, most likely leads to a door. */
function pathsToWall(content, building, point) {
  const site = siteOf(content);
  const stopsAtWall = node => node.links.length === 1 && site.metresFromWall(building, node) <= TOUCH;
  return networkOf(content)
    .linksNear(site.boxOf(building), TOUCH)
    .filter(link => !link.indoors && link.path.kind !== "road" && isOnMain(content, link))
    .flatMap(link => {
      const crossings = site.wallCrossings(link, [building]).map(crossing => crossing.point);
      return [...[link.a, link.b].filter(stopsAtWall), ...crossings]
        .filter(end => apart(end, point) <= REACH)
        .map(end => joinAlong(content, [end, end], link));
    });
}

function wallFacingPath(content, building, point, isFit) {
  const site = siteOf(content);
  const depth = site.metresFromWall(building, point);
  for (const { link, foot } of footholds(content, point, depth + REACH)) {
    if (!isOnMain(content, link)) continue;
    const wall = site.wallCrossings({ a: point, b: foot }, [building]).at(-1)?.point;
    if (!wall || !site.staysOutdoors({ a: wall, b: foot })) continue;
    const join = joinAlong(content, [wall, foot], link);
    if (isFit(join)) return [join];
  }
  return null;
}

function anyWall(content, building, point, isFit) {
  const site = siteOf(content);
  const samples = site.ringsOf(building)[0].flatMap(({ a, b }) => {
    const count = Math.ceil(apart(a, b) / WALL_SAMPLE_METRES);
    return Array.from({ length: count }, (_, index) => partWay(a, b, (index + 0.5) / count));
  });
  const isPartyWall = sample =>
    site
      .buildingsNear(around(sample), TOUCH)
      .some(other => other !== building && site.metresFromWall(other, sample) < TOUCH / 2);

  let strays = [];
  for (const sample of samples.sort((one, other) => apart(one, point) - apart(other, point))) {
    const joins = isPartyWall(sample) ? [] : joinsOf(content, sample).filter(isFit);
    if (joins.some(({ link }) => isOnMain(content, link))) return joins;
    if (!strays.length) strays = joins;
  }
  return strays;
}

/**
 * Where a walk to `point` stops when the map gives its building no public door to stop at. Each gap starts on the wall.
 *
 * @example wallJoins(content, doorlessBlock, ward)[0].gap // [onTheWall, onThePath]
 */
export function wallJoins(content, building, point) {
  const privateDoors = doorsOf(content, building)
    .filter(door => door.kind !== "lift" && !isPublicDoor(door))
    .map(siteOf(content).pointOf);
  const isFit = ({ gap }) => privateDoors.every(door => apart(door, gap[0]) >= CLEAR_OF_PRIVATE_DOORS);

  const likelyDoors = pathsToWall(content, building, point).filter(isFit);
  if (likelyDoors.length) return likelyDoors;
  return wallFacingPath(content, building, point, isFit) ?? anyWall(content, building, point, isFit);
}
