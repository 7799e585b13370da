import { doorsOf, isPublicDoor } from "../../content/doors.js";
import { around } from "../../geometry/nearby.js";
import { TOUCH, apart, partWay, turnBetween } from "../../geometry/plane.js";
import { siteOf } from "../ground/site.js";
import { networkOf } from "../network.js";
import { REACH, footholds, isOnMain, joinAlong, joinsOf } from "./joins.js";

/** A line that ended closer than this to a fire exit or a staff door would seem to point at it. */
const CLEAR_OF_PRIVATE_DOORS = 6;
const WALL_SAMPLE_METRES = 8;
const NEARLY_AS_NEAR = 1.6;

/** Paths this many degrees apart, seen from a place, are on different sides of it. */
const ANOTHER_SIDE = 80;

/** A path that stops at a wall, or runs into it, most likely leads to a door. */
function pathsToWall(content, building, point) {
  const site = siteOf(content);
  const stopsAtWall = node => node.links.length === 1 && site.metresFromWall(building, node) <= TOUCH;
  return networkOf(content)
    .linksNear(site.boxOf(building), TOUCH)
    .filter(link => !link.indoors && isOnMain(content, link))
    .flatMap(link => {
      const crossings = site.wallCrossings(link, [building]).map(crossing => crossing.point);
      return [...[link.a, link.b].filter(stopsAtWall), ...crossings]
        .filter(end => apart(end, point) <= REACH)
        .map(end => joinAlong(content, [end, end], link));
    });
}

function joinThroughWall(content, building, point, { link, foot }) {
  const site = siteOf(content);
  const wall = site.wallCrossings({ a: point, b: foot }, [building]).at(-1)?.point;
  return wall && site.staysOutdoors({ a: wall, b: foot }) ? joinAlong(content, [wall, foot], link) : null;
}

/** The nearest path, and any on another side that is nearly as near, since the door is as likely to face that. */
function wallsFacingPaths(content, building, point, isFit) {
  const depth = siteOf(content).metresFromWall(building, point);
  const joins = [];
  let farthest = Infinity;
  for (const foothold of footholds(content, point, depth + REACH)) {
    const { link, foot, metres } = foothold;
    if (metres > farthest) break;
    const sameSide = ({ gap }) => Math.abs(turnBetween({ a: point, b: gap[1] }, { a: point, b: foot })) < ANOTHER_SIDE;
    const join =
      isOnMain(content, link) && !joins.some(sameSide) && joinThroughWall(content, building, point, foothold);
    if (!join || !isFit(join)) continue;
    joins.push(join);
    if (joins.length > 1) continue;
    // A path that comes towards the building and stops is the way to it, and its steps or closure must not be dodged.
    if (foot.links?.length === 1) break;
    farthest = metres * NEARLY_AS_NEAR;
  }
  return joins;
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
  const onFoot = likelyDoors.filter(({ link }) => link.path.kind !== "road");
  if (likelyDoors.length) return onFoot.length ? onFoot : likelyDoors;
  const facing = wallsFacingPaths(content, building, point, isFit);
  return facing.length ? facing : anyWall(content, building, point, isFit);
}
