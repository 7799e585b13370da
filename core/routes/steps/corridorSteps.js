import { turnBetween } from "../../geometry/plane.js";
import { runsOf } from "../legs.js";
import { byDoor, corridorName, doorName, landmarkName } from "./names.js";
import { splitAtTurns, turnName, turnWords } from "./turns.js";

const buildingName = building => landmarkName(building) || "the building";

/** A new step starts where the name on the signs changes, and at a turn. */
const piecesOf = legs =>
  runsOf(legs, leg => leg.path?.name).flatMap(run => (run[0].path ? splitAtTurns(run) : { legs: run, angles: [] }));

function opening({ legs: [first], angles }, before, entering) {
  const way = first.path ? corridorName(first) : "the signs";
  const angle = angles[0] ?? (before?.path && first.path ? turnBetween(before, first) : 0);
  if (turnName(angle) !== "straight") return `${turnWords(angle, angles[1])} along ${way}`;
  if (before || !entering || !first.building) return `Follow ${way}`;
  return `Go into ${buildingName(first.building)}${byDoor(first.doors[0])} and follow ${way}`;
}

/** An unnamed corridor in the same building is nothing to look out for. */
function upTo(last, next) {
  if (next.building && next.building !== last.building) return ` into ${buildingName(next.building)}`;
  const standsOut = next.path && (next.path.name || !next.building) && next.path.name !== last.path?.name;
  return standsOut ? ` to ${corridorName(next)}` : "";
}

function leadsTo(legs, next, leaving) {
  const last = legs.at(-1);
  const entered = runsOf(legs, leg => leg.building).flatMap(([leg], index) => (index && leg.building) || []);
  const passed = entered.map(building => {
    const staysIn = building === last.building && (next || !leaving);
    return ` ${staysIn ? "into" : "through"} ${buildingName(building)}`;
  });
  if (next) return passed.join() || upTo(last, next);
  const exit = last.doors.at(-1);
  return passed.join() + (leaving ? ` to ${exit ? doorName(exit) : "the way out"}` : "");
}

/**
 * The steps of a run indoors, which may be `entering` from outdoors and `leaving` again.
 *
 * @example corridorSteps(legs, { entering: false, leaving: false }).map(step => step.text)
 * // ["Follow the Main Corridor to the Tower Link", "Turn right along the Tower Link into Beech Tower"]
 */
export const corridorSteps = (run, { entering, leaving }) =>
  piecesOf(run).map((piece, index, pieces) => {
    const { legs } = piece;
    const [before, next] = [pieces[index - 1]?.legs.at(-1), pieces[index + 1]?.legs[0]];
    const text = opening(piece, before, entering) + leadsTo(legs, next, leaving);
    return { text: legs[0].path ? text : `${text} (line approximate)`, turn: "corridor", legs };
  });
