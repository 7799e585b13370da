import { metresBetween } from "../../core/geometry/flatGround.js";
import { between } from "../geometry/shapes.js";
import { doorType } from "./doors.js";
import { isRestricted, isSet, wheelchairOf } from "./tags.js";

const ROAD =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|road|busway)$/;
const FOOTWAY = /^(footway|path|pedestrian|track|bridleway|cycleway|steps|corridor|platform|elevator)$/;
const ONLY_IF_SIGNED = /^(motorway|motorway_link|busway|cycleway)$/;

/** These stop vehicles, so their `access` says nothing of people on foot. */
const VEHICLE_BARRIER = /^(lift_gate|swing_gate|bollard|block|cycle_barrier|height_restrictor|kerb|cattle_grid)$/;
const SOLID_BARRIER = /^(wall|fence|hedge|retaining_wall)$/;
const WHEELCHAIR_BARRIER = /^(stile|turnstile|full-height_turnstile|kissing_gate|step)$/;
const SHORT_OF_BARRIER_METRES = 2;
const WALL_METRES = 1;

export const isRoad = tags => ROAD.test(tags.highway);

function isWalkable(tags) {
  if (!isRoad(tags) && !FOOTWAY.test(tags.highway) && tags.public_transport !== "platform") return false;
  if (tags.foot) return !isRestricted(tags.foot) && tags.foot !== "use_sidepath";
  if (ONLY_IF_SIGNED.test(tags.highway) || tags.motorroad === "yes") return false;
  if (!isRoad(tags)) return !isRestricted(tags.access);
  if (tags.tunnel === "yes" && !["both", "left", "right", "yes"].includes(tags.sidewalk)) return false;
  // On a road, permits and deliveries are about vehicles.
  return !isRestricted(tags.access) || ["permit", "delivery"].includes(tags.access);
}

function pathType(tags, run, buildings) {
  if (tags.highway === "steps") return "steps";
  if (isRoad(tags)) return "road";
  if ([tags.footway, tags.path, tags.cycleway].includes("crossing")) return "crossing";
  if (tags.highway === "corridor" || isSet(tags.indoor) || tags.tunnel === "building_passage") return "corridor";
  if (!isSet(tags.bridge) && !isSet(tags.tunnel)) return "footway";
  const linksBuildings = [run[0], run.at(-1)].every(end => buildings.at(end) ?? buildings.nearest(end, WALL_METRES));
  return linksBuildings ? "corridor" : "footway";
}

function barsTheWay({ tags }, type) {
  if (type === "corridor" && ["staff", "fireExit"].includes(doorType(tags))) return true;
  if (!isSet(tags.barrier)) return false;
  if (tags.foot) return isRestricted(tags.foot);
  if (VEHICLE_BARRIER.test(tags.barrier)) return false;
  return tags.locked === "yes" || (tags.access ? isRestricted(tags.access) : SOLID_BARRIER.test(tags.barrier));
}

/** A kerb, a crossing or a stop on a road's line is beside those who follow the road, not in their way. */
function barsWheelchairs({ tags }, type) {
  if (type === "road" && (!tags.barrier || tags.barrier === "kerb")) return false;
  if (tags.wheelchair) return tags.wheelchair === "no";
  return WHEELCHAIR_BARRIER.test(tags.barrier) || tags.kerb === "raised" || tags.highway === "steps";
}

/** Each side of a shut gate gets an end of its own, so that the two do not join. */
const shortOf = (barrier, other) => ({
  id: `${barrier.id}-${other.id}`,
  tags: {},
  ...between(barrier, other, Math.min(0.4, SHORT_OF_BARRIER_METRES / metresBetween(barrier, other))),
});

function linksOf(way, buildings) {
  return way.runs.flatMap(run => {
    const type = pathType(way.tags, run, buildings);
    const endAt = (node, other) => (barsTheWay(node, type) ? shortOf(node, other) : node);
    return run.slice(1).map((next, index) => {
      const [from, to] = [endAt(run[index], next), endAt(next, run[index])];
      const wheelchair = barsWheelchairs(from, type) || barsWheelchairs(to, type) ? "no" : wheelchairOf(way.tags);
      return { way, from, to, type, wheelchair, metres: metresBetween(from, to) };
    });
  });
}

/** A square drawn as a multipolygon is walked along its edges, which have no tags of their own. */
const asWay = element =>
  element.runs ? element : { ...element, runs: element.members.flatMap(member => member.element.runs ?? []) };

/** Every link between two nodes that the public may walk, as { way, from, to, type, wheelchair, metres }. */
export const findLinks = (elements, buildings) =>
  elements
    .filter(({ type, tags }) => type === "way" || (type === "relation" && tags.type === "multipolygon"))
    .filter(({ tags }) => isWalkable(tags))
    .flatMap(element => linksOf(asWay(element), buildings));
