import { doorsOf, isPublicDoor } from "../../content/doors.js";
import { buildingOf } from "../../content/lookup.js";
import { oncePer } from "../../content/oncePer.js";
import { around } from "../../geometry/nearby.js";
import { TOUCH, partWay } from "../../geometry/plane.js";
import { connectedNodes } from "../campusGraph.js";
import { siteOf } from "../ground/site.js";
import { allowsDoor } from "../rules.js";
import { floorChange } from "./floorChange.js";
import { indoorWalk } from "./indoorWalk.js";
import { footholds, isOnMain, joinsOf, mainJoin } from "./joins.js";
import { wallJoins } from "./wallJoins.js";
import { waysInto } from "./waysIn.js";

/** A spot is in the building that the map puts it in, unless it is a position on a path that runs under that. */
function standing(content, spot) {
  const site = siteOf(content);
  const point = site.pointOf(spot);
  const named = buildingOf(content, spot);
  if (named && spot.kind !== "point") return { point, building: named };

  const underfoot = footholds(content, point, TOUCH).filter(({ link }) => isOnMain(content, link));
  const runsUnder = ({ foot }) => site.metresFromWall(named, foot) > TOUCH;
  if (named && !underfoot.some(runsUnder)) return { point, building: named };
  if (underfoot.length) return { point, building: null };

  const building = site.buildingAt(point);
  if (building && site.metresFromWall(building, point) > TOUCH) return { point, building };

  const outside = building ? site.nearestWall(building, point) : point;
  const enclosing = site.buildingsNear(around(point)).find(({ outline }) => site.holds({ outline }, point));
  return enclosing && !mainJoin(content, outside) ? { point, building: enclosing } : { point: outside, building: null };
}

const byJoin = kind => join => ({ kind, point: join.gap[0], doors: [], join });

/** Maps often draw a wing inside the outline of its whole block, and put the doors on the block. */
function blocksOver(site, wing, point) {
  const insideCorners = site.ringsOf(wing)[0].map(({ a }) => partWay(a, point, 0.05));
  const covers = other =>
    site.holds(other, point) ||
    insideCorners.filter(corner => site.holds(other, corner)).length > insideCorners.length / 2;
  return site.buildingsNear(around(point)).filter(other => other !== wing && covers(other));
}

function waysIndoors(content, wing, point) {
  const blocks = blocksOver(siteOf(content), wing, point);
  const connects = ({ join, node }) => (join ? isOnMain(content, join.link) : connectedNodes(content).has(node));

  const withDoors = [wing, ...blocks].find(building => waysInto(content, building).some(connects));
  if (withDoors) return { building: withDoors, ways: waysInto(content, withDoors) };
  for (const building of [wing, ...blocks]) {
    const walls = wallJoins(content, building, point).map(byJoin("wall"));
    if (walls.length) return { building, ways: [...waysInto(content, building), ...walls] };
  }
  return { building: wing, ways: waysInto(content, wing) };
}

function survey(content, spot) {
  const { point, building } = standing(content, spot);
  if (building) return { point, wing: building, ...waysIndoors(content, building, point) };
  return { point, wing: null, building: null, ways: joinsOf(content, point).map(byJoin("outdoors")) };
}

const knownEnds = oncePer(() => new WeakMap());

/**
 * A spot as the end of a walk: where it stands, the `wing` that it is in, the `building` by which that is entered
 * (nearly always the same), and all the ways to it. To a building's ways in, this adds the kinds "outdoors" and "wall".
 *
 * @example walkEnd(content, placeSpot(eyeClinic)) // { spot, point, wing, building, ways: [{ kind: "door", … }] }
 */
export function walkEnd(content, spot) {
  const known = knownEnds(content);
  const key = spot.item ?? spot;
  if (!known.has(key)) known.set(key, survey(content, spot));
  return { ...known.get(key), spot };
}

/** The place's own door, then its night door, then any other mapped way, and last the bare wall. */
function rankOf({ kind, doors }, { item }) {
  const named = [item?.doorId, item?.nightDoorId].findIndex(id => doors.some(door => door.id === id));
  if (named >= 0) return named;
  return kind === "wall" ? 3 : 2;
}

/** Stopping at the wall must not be a way round doors that are known to be barred. */
function mayLookForDoor(content, building, rules) {
  const doors = doorsOf(content, building).filter(isPublicDoor);
  return !doors.length || doors.some(door => allowsDoor(rules, door));
}

/**
 * The ways to an end that the rules allow, each with its change of floor, the links `inside` from the end to it, and
 * its rank, 0 being the most wanted.
 *
 * @example openWays(content, emergencyEnd, rulesAtNight)[0] // { kind: "door", doors: [nightDoor], rank: 0, … }
 */
export function openWays(content, end, rules) {
  const ways = end.ways
    .filter(({ doors }) => doors.every(door => allowsDoor(rules, door)))
    .filter(({ kind }) => kind !== "wall" || mayLookForDoor(content, end.building, rules))
    .map(way => ({
      ...way,
      floors: floorChange(content, end, way.doors[0]?.floor ?? "", rules),
      inside: end.building ? indoorWalk(content, end.building, end.point, way.point, rules) : [],
    }))
    .filter(way => way.floors && way.inside);
  const best = Math.min(...ways.map(way => rankOf(way, end.spot)));
  return ways.map(way => ({ ...way, rank: rankOf(way, end.spot) - best }));
}
