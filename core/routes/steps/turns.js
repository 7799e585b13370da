import simplify from "simplify-js";
import { apart, lengthOf, pointsOf, segmentsOf, turnBetween } from "../../geometry/plane.js";
import { runsOf } from "../legs.js";

/** Wiggles narrower than this many metres are ironed out, and wide ones too when a walk has many steps. */
const WIGGLE = 5;
const WIDE_WIGGLE = 8;
const METRES_A_STEP = 75;
const LEAST_TURN = 35;
const LEAST_BEND = 60;

/** Two turns closer than this are told in one breath, and a last turn this close to the end is not told at all. */
const ONE_BREATH = 25;
const FEW_PACES = 6;

/** A way that is entered without a turn gets a step of its own when it is followed for this many metres. */
const WORTH_NAMING = 40;

const TURN_WORDS = {
  straight: "Go straight ahead",
  left: "Turn left",
  right: "Turn right",
  bearLeft: "Bear left",
  bearRight: "Bear right",
  sharpLeft: "Turn sharp left",
  sharpRight: "Turn sharp right",
};

const isJunction = node => node.links?.length > 2;

/**
 * A bend within one path, where no other leaves, needs no step of its own: there is nowhere else to go. Where one path
 * gives way to another there may be a junction that the map leaves out, as it does on the streets to a stop.
 */
function turnsAlong(legs, wiggle) {
  const points = pointsOf(legs);
  const endsAtChoice = ({ b, path }, index) => isJunction(b) || !path || path !== legs[index + 1]?.path;
  const choices = legs.filter(endsAtChoice).map(leg => leg.b);
  const headings = segmentsOf(simplify(points, wiggle, true));
  const corners = headings
    .slice(1)
    .map((heading, index) => ({ heading, angle: turnBetween(headings[index], heading), at: points.indexOf(heading.a) }))
    .filter(({ angle }) => Math.abs(angle) >= LEAST_TURN)
    .filter(({ at }) => Math.min(lengthOf(legs.slice(0, at)), lengthOf(legs.slice(at))) > FEW_PACES);
  const turns = corners.filter(({ heading }) => choices.some(choice => apart(choice, heading.a) <= 2 * wiggle));
  const bends = corners.filter(corner => !turns.includes(corner) && Math.abs(corner.angle) >= LEAST_BEND);
  return { firstHeading: headings[0], turns, bends };
}

/** Where a walk goes straight on into a way with a new name, well away from any turn. */
function newNames(legs, turns) {
  const nameOf = leg => leg.path?.name;
  const metresBetween = (one, other) => lengthOf(legs.slice(Math.min(one, other), Math.max(one, other)));
  return runsOf(legs, nameOf)
    .filter(run => nameOf(run[0]) && lengthOf(run) > WORTH_NAMING)
    .map(([heading]) => ({ heading, angle: 0, at: legs.indexOf(heading) }))
    .filter(({ heading, at }) => legs.findIndex(leg => nameOf(leg) === nameOf(heading)) === at)
    .filter(({ at }) => [{ at: 0 }, ...turns].every(turn => metresBetween(turn.at, at) > ONE_BREATH));
}

function splitAt(legs, { firstHeading, turns, bends }) {
  const starts = [{ at: 0, angles: [], heading: firstHeading }];
  for (const { at, angle, heading } of turns) {
    const last = starts.at(-1);
    const comesQuickly = last.angles.length === 1 && lengthOf(legs.slice(last.at, at)) < ONE_BREATH;
    if (comesQuickly) Object.assign(last, { angles: [...last.angles, angle], heading });
    else starts.push({ at, angles: [angle], heading });
  }
  return starts.map(({ at, ...start }, index) => {
    const end = starts[index + 1]?.at ?? legs.length;
    return { ...start, legs: legs.slice(at, end), bends: bends.some(bend => bend.at > at && bend.at < end) };
  });
}

/**
 * Splits a run at the turns and the new names worth telling. Each piece starts with the turns in its `angles` (none for
 * the first, and two for a quick left and right), goes on along its `heading`, and perhaps `bends`.
 *
 * @example splitAtTurns(legs).map(piece => piece.angles) // [[], [90], [-90, 85]]
 */
export function splitAtTurns(legs) {
  const fine = turnsAlong(legs, WIGGLE);
  const isBrief = splitAt(legs, fine).length <= 2 + lengthOf(legs) / METRES_A_STEP;
  const shape = isBrief ? fine : turnsAlong(legs, WIDE_WIGGLE);
  const turns = [...shape.turns, ...newNames(legs, shape.turns)].sort((one, other) => one.at - other.at);
  return splitAt(legs, { ...shape, turns });
}

/**
 * A turn's name: "straight", or "left" or "right" with "bear" or "sharp" before it where that fits.
 *
 * @example turnName(-45) // "bearLeft"
 */
export function turnName(angle) {
  const size = Math.abs(angle);
  if (size < LEAST_TURN) return "straight";
  if (size < 55) return angle < 0 ? "bearLeft" : "bearRight";
  if (size > 135) return angle < 0 ? "sharpLeft" : "sharpRight";
  return angle < 0 ? "left" : "right";
}

/**
 * One turn in words, perhaps `at` a landmark, or two that are told in one breath.
 *
 * @example turnWords(-90, -80, "Gatehouse") // "Turn left at Gatehouse, then left again"
 */
export function turnWords(first, second, at) {
  const words = TURN_WORDS[turnName(first)] + (at ? ` at ${at}` : "");
  if (!second) return words;
  const then = TURN_WORDS[turnName(second)].replace("Turn ", "").toLowerCase();
  return `${words}, then ${then}${turnName(first) === turnName(second) ? " again" : ""}`;
}
