import { apart, leastBy, lengthOf, nearestOn, partWay } from "../ground/plane.js";
import { siteOf } from "../ground/site.js";
import { runsOf } from "../legs.js";
import { corridorStep, enteringStep, leavingStep, stayingStep } from "./indoorSteps.js";
import { landmarkAhead } from "./landmarks.js";
import { landmarkName, spoken } from "./names.js";
import { compassPoint, outdoorSteps } from "./outdoorSteps.js";

/** A gap shorter than this at the start, in metres, is plain to see and needs no step of its own. */
const PLAIN_GAP = 12;

const isGap = leg => !leg.indoors && !leg.path;
const nameOf = ({ spot, building }) => (building ? landmarkName(building) : spot.kind !== "point" && spot.name) || "";

/** Runs of legs that are each told in one manner: a gap, outdoor paths, or corridors in one building. */
function passagesOf(legs) {
  const runs = runsOf(legs, leg => (leg.indoors ? leg.building : isGap(leg)));
  const [first, second, ...rest] = runs;
  const startsPlainly = second && isGap(first[0]) && !second[0].indoors && lengthOf(first) < PLAIN_GAP;
  return startsPlainly ? [[...first, ...second], ...rest] : runs;
}

/** Someone who comes out of a door has their back to its wall. */
function facingOut(site, building, door) {
  const wall = leastBy(site.ringsOf(building).flat(), each => apart(nearestOn(each, door), door));
  const a = nearestOn(wall, door);
  const across = { x: a.x + wall.b.y - wall.a.y, y: a.y - wall.b.x + wall.a.x };
  const b = partWay(a, across, 0.3 / apart(a, across));
  return site.holds(building, b) ? { a: b, b: a } : { a, b };
}

function gapStep(content, legs, next, goal) {
  const heading = { a: legs[0].a, b: legs.at(-1).b };
  const path = next && !next[0].indoors && next[0].path;
  if (!path) {
    return {
      text: `Leave the path and make for ${goal || "the end of the line"} (line approximate)`,
      turn: "gap",
      legs,
    };
  }
  const ahead = landmarkAhead(content, heading);
  const target = path.name ? spoken(path.name) : `the ${path.kind === "road" ? "road" : "path"}`;
  const direction = ahead ? `towards ${ahead}` : compassPoint(heading);
  return { text: `Head ${direction} to reach ${target} (line approximate)`, turn: "gap", legs };
}

function stepsBetweenEnds(content, { from, to, wayOut }, legs) {
  const ends = [nameOf(from), nameOf(to)];
  const leftByDoor = wayOut.kind !== "wall" && from.building;

  return passagesOf(legs).flatMap((run, index, runs) => {
    const [before, next] = [runs[index - 1], runs[index + 1]];
    const isOutdoors = other => Boolean(other) && !other[0].indoors;
    if (run[0].indoors) return corridorStep(run, { entering: isOutdoors(before), leaving: isOutdoors(next) });

    const nextBuilding = runs.slice(index + 1).find(other => other[0].indoors)?.[0].building;
    const goal = nextBuilding ? landmarkName(nextBuilding) : nameOf(to);
    if (run.every(isGap)) return gapStep(content, run, next, goal);

    const behind = before ? before[0].building : leftByDoor;
    const facing = behind ? facingOut(siteOf(content), behind, run[0].a) : null;
    return outdoorSteps(content, run, { facing, goal: isOutdoors(next) ? "" : goal, ends });
  });
}

function allSteps(content, course, legs) {
  const { from, to, wayIn } = course;
  const arrival = text => ({ text, turn: "arrive", point: wayIn.point });
  if (from.spot.ref === to.spot.ref) return [arrival("You are already there")];
  if (wayIn.kind === "within") return [stayingStep(content, course, legs)];
  return [
    ...(from.building ? [leavingStep(content, course)] : []),
    ...stepsBetweenEnds(content, course, legs),
    to.building ? enteringStep(content, course) : arrival(`You have reached ${nameOf(to) || "the spot"}`),
  ];
}

/**
 * A course in words. A step covers some `legs`, or happens at a `point`; `turn` chooses its icon. The steps' whole
 * metres add up to the walk's.
 *
 * @example wordSteps(content, course, legs)[1] // { text: "Turn right along Main Walk", turn: "right", metres: 100, legs }
 */
export function wordSteps(content, course, legs) {
  let walked = 0;
  return allSteps(content, course, legs).map(({ legs: covered = [], ...step }) => {
    const before = Math.round(walked);
    walked += lengthOf(covered);
    return { ...step, legs: covered, metres: Math.round(walked) - before };
  });
}
