import { apart, leastBy, lengthOf, metresFrom, nearestOn, partWay, turnBetween } from "../../geometry/plane.js";
import { siteOf } from "../ground/site.js";
import { runsOf } from "../legs.js";
import { corridorSteps } from "./corridorSteps.js";
import { enteringStep, leavingStep, stayingStep } from "./indoorSteps.js";
import { endName, landmarkName, sightName, spoken, wayWord } from "./names.js";
import { outdoorSteps } from "./outdoorSteps.js";
import { settingOff } from "./settingOff.js";
import { turnName } from "./turns.js";

/** A gap shorter than this at the start, in metres, is plain to see and needs no step of its own. */
const PLAIN_GAP = 12;

const isGap = leg => !leg.indoors && !leg.path;

/** Runs of legs that are each told in one manner: a gap, outdoor paths, or corridors. */
function passagesOf(legs) {
  const runs = runsOf(legs, leg => (leg.indoors ? "indoors" : isGap(leg)));
  const [first, second, ...rest] = runs;
  const startsPlainly = second && isGap(first[0]) && !second[0].indoors && lengthOf(first) < PLAIN_GAP;
  return startsPlainly ? [[...first, ...second], ...rest] : runs;
}

/** Someone who comes out of a door has their back to its wall. */
function facingOut(site, building, door) {
  const wall = leastBy(site.ringsOf(building).flat(), each => metresFrom(each, door));
  const a = nearestOn(wall, door);
  const across = { x: a.x + wall.b.y - wall.a.y, y: a.y - wall.b.x + wall.a.x };
  const b = partWay(a, across, 0.3 / apart(a, across));
  return site.holds(building, b) ? { a: b, b: a } : { a, b };
}

function gapStep(content, legs, next, from) {
  const path = next && !next[0].indoors && next[0].path;
  const target = path ? `, to reach ${path.name ? spoken(path.name) : `the ${wayWord(path)}`}` : "";
  const { text } = settingOff(content, { legs, heading: legs[0] }, { from, along: "" });
  return { text: `${text}${target} (line approximate)`, turn: "gap", legs };
}

function stepsBetweenEnds(content, { from, to, wayOut }, runs) {
  const end = to.building || to.spot.kind === "point" ? endName(to) : sightName(to.spot);
  const leftByDoor = wayOut.kind !== "wall" && from.building;
  const isOutdoors = run => Boolean(run) && !run[0].indoors;

  return runs.flatMap((run, index) => {
    const [before, next] = [runs[index - 1], runs[index + 1]];
    if (run[0].indoors) return corridorSteps(run, { entering: isOutdoors(before), leaving: isOutdoors(next) });
    if (run.every(isGap)) return before && !next ? [] : gapStep(content, run, next, from);

    const behind = before ? before.at(-1).building : leftByDoor;
    const facing = behind ? facingOut(siteOf(content), behind, run[0].a) : before?.at(-1);
    const goal = next?.[0].indoors ? next[0].building && landmarkName(next[0].building) : end;
    return outdoorSteps(content, run, { facing, goal, from, to });
  });
}

function sideOf(before, gap) {
  const angle = turnBetween(before.at(-1), gap[0]);
  return turnName(angle) === "straight" ? "ahead" : `on your ${angle < 0 ? "left" : "right"}`;
}

/** A last stretch with no path is part of the last step, which says where to look. */
function lastStep(content, course, runs) {
  const { to, wayIn } = course;
  const legs = runs.length > 1 && runs.at(-1).every(isGap) ? runs.at(-1) : [];
  const where = legs.length ? ` ${sideOf(runs.at(-2), legs)}` : "";

  if (!to.building) {
    const name = endName(to) || "the spot";
    const text = where ? `Look for ${name}${where} (line approximate)` : `You have reached ${name}`;
    return { text, turn: "arrive", legs };
  }
  const step = enteringStep(content, course);
  if (!where && wayIn.kind !== "wall") return step;
  const door = wayIn.kind === "wall" ? "a public door" : "the door";
  return { ...step, legs, text: `Look for ${door}${where} (line approximate). ${step.text}` };
}

function allSteps(content, course, legs) {
  const { from, to, wayIn } = course;
  if (from.spot.ref === to.spot.ref) return [{ text: "You are already there", turn: "arrive" }];
  if (wayIn.kind === "within") return [stayingStep(content, course, legs)];
  const runs = passagesOf(legs);
  const first = from.building ? [leavingStep(content, course)] : [];
  return [...first, ...stepsBetweenEnds(content, course, runs), lastStep(content, course, runs)];
}

/**
 * A course in words. A step covers some `legs`, or none at an end; `turn` chooses its icon. The steps' whole
 * metres add up to the walk's.
 *
 * @example wordSteps(content, course, legs)[1] // { text: "Turn right onto Main Walk", turn: "right", metres: 100, … }
 */
export function wordSteps(content, course, legs) {
  let walked = 0;
  return allSteps(content, course, legs).map(({ legs: covered = [], ...step }) => {
    const before = Math.round(walked);
    walked += lengthOf(covered);
    return { ...step, legs: covered, metres: Math.round(walked) - before };
  });
}
