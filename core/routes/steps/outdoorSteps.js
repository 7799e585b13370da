import { leastBy, lengthOf, turnBetween } from "../../geometry/plane.js";
import { runsOf } from "../legs.js";
import { buildingOver, landmarkAhead, landmarkAt, landmarkBeside } from "./landmarks.js";
import { endName, landmarkName, sightName, spoken, wayWord } from "./names.js";
import { settingOff } from "./settingOff.js";
import { splitAtTurns, turnName, turnWords } from "./turns.js";

/** From farther than this many metres, something on the way is a better guide than the end itself. */
const GOAL_IN_SIGHT = 120;

/** On a stretch longer than this, a walker wants to know that it is still the right way. */
const LONG_STRETCH = 200;

/** The name of the path that most of some legs follow, or "". */
function pathName(legs) {
  const runs = runsOf(legs, leg => leg.path?.name ?? "");
  const longest = leastBy(runs, run => -lengthOf(run));
  return lengthOf(longest) > lengthOf(legs) / 2 ? spoken(longest[0].path?.name ?? "") : "";
}

function metOn(content, leg) {
  if (leg.path?.kind === "crossing") return "cross the road";
  if (leg.path?.kind === "steps") return "take the steps";
  const over = buildingOver(content, leg);
  return over && `pass under ${landmarkName(over) || "a building"}`;
}

/** How far to go, and what the walker will meet on the way, in order, and should not be surprised by. */
function onTheWay(content, { legs, bends }, target) {
  const things = [...new Set(legs.map(leg => metOn(content, leg)))].filter(Boolean);
  if (bends && !things.length) return `. Follow the ${wayWord(legs.at(-1).path)} round${target && ` to ${target}`}`;
  return (target && `, as far as ${target}`) + (things.length ? `. On the way, ${things.join(", then ")}` : "");
}

/** What a piece starts `at`, goes `past` and leads `towards`. What lies ahead is named only when nothing else is. */
function landmarksOf(content, { legs, angles, heading, bends }, { isFresh, goal, along, target }) {
  if (goal) return { towards: goal };
  const at = turnName(angles[0]) !== "straight" && landmarkAt(content, legs[0].a, isFresh);
  const isAnother = name => isFresh(name) && name !== at;
  const past = (!at || lengthOf(legs) > LONG_STRETCH) && landmarkBeside(content, legs, isAnother)?.name;
  if (at || past || along || target || bends) return { at, past };
  const ahead = landmarkAhead(content, heading);
  return { towards: isFresh(ahead) && ahead };
}

/** "Turn left, past the chapel" would be read as a turn that comes after the chapel. */
function turning([first, second], { before, along }, { at, past, towards }) {
  const isStraight = turnName(first) === "straight";
  const onto = along === before ? "to stay on" : "onto";
  const parts = [
    turnWords(first, second, at),
    along && ` ${isStraight ? "along" : onto} ${along}`,
    past && `${isStraight ? "," : " and go"} past ${past}`,
    towards && `, towards ${towards}`,
  ];
  return { text: parts.filter(Boolean).join(""), landmark: at || past };
}

/** The names of the path before a piece, of its own, and of another that starts where it ends. */
function namesAround(pieces, index) {
  const [before, along, next] = [-1, 0, 1].map(by => (pieces[index + by] ? pathName(pieces[index + by].legs) : ""));
  return { before, along, target: next !== along && pieces[index + 1]?.angles.length === 1 ? next : "" };
}

/**
 * The steps of an outdoor run. `facing` is the heading of someone who has just come out of a door, `goal` names what
 * the run ends at, and the walk's ends, `from` and `to`, would confuse as landmarks.
 *
 * @example outdoorSteps(content, legs, { facing: null, goal: "Outpatients", from, to }).map(step => step.text)
 * // ["Head towards Main Building", "Turn right onto Main Walk", "Turn left, towards Outpatients"]
 */
export function outdoorSteps(content, legs, { facing, goal, from, to }) {
  const told = new Set([goal, ...[from, to].flatMap(end => [endName(end), sightName(end.spot)])]);
  const isFresh = name => !told.has(name);

  return splitAtTurns(legs).map((piece, index, pieces) => {
    const angles = index === 0 && facing ? [turnBetween(facing, piece.heading)] : piece.angles;
    const sights = { isFresh, goal: index === pieces.length - 1 && lengthOf(piece.legs) <= GOAL_IN_SIGHT && goal };
    const names = namesAround(pieces, index);
    const { text, landmark } = angles.length
      ? turning(angles, names, landmarksOf(content, { ...piece, angles }, { ...sights, ...names }))
      : settingOff(content, piece, { from, along: names.along });
    told.add(landmark);
    const turn = angles.length ? turnName(angles[0]) : "start";
    return { text: text + onTheWay(content, piece, landmark ? "" : names.target), turn, legs: piece.legs };
  });
}
