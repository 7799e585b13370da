import { bearingOf, leastBy, lengthOf, turnBetween } from "../ground/plane.js";
import { runsOf } from "../legs.js";
import { buildingOver, landmarkAhead, landmarkAt, landmarkBeside } from "./landmarks.js";
import { landmarkName, spoken, wayWord } from "./names.js";
import { splitAtTurns, turnName } from "./turns.js";

const COMPASS = ["north", "north-east", "east", "south-east", "south", "south-west", "west", "north-west"];

/** From farther than this many metres, something on the way is a better guide than the end itself. */
const GOAL_IN_SIGHT = 120;

const TURN_WORDS = {
  straight: "Go straight ahead",
  left: "Turn left",
  right: "Turn right",
  bearLeft: "Bear left",
  bearRight: "Bear right",
  sharpLeft: "Turn sharp left",
  sharpRight: "Turn sharp right",
};

/** @example compassPoint(upTheDrive) // "north" */
export const compassPoint = heading => COMPASS.at(Math.round(bearingOf(heading) / 45));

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

/** What the walker will meet on the way, in order, and should not be surprised by. */
function onTheWay(content, { legs, bends }) {
  const things = [...new Set(legs.map(leg => metOn(content, leg)))].filter(Boolean);
  if (things.length) return `. On the way, ${things.join(", then ")}`;
  return bends ? `, and follow the ${wayWord(legs.at(-1).path)} round` : "";
}

/** Nobody knows which way the walker faces, so the way is given by what can be seen, or failing that by the compass. */
function settingOff(content, { legs, heading }, nextPiece) {
  const name = pathName(legs);
  const along = name && ` along ${name}`;
  const ahead = landmarkAhead(content, heading);
  if (ahead) return { text: `Head${along} towards ${ahead}`, landmark: ahead };

  const firstLegs = legs.slice(0, legs.findIndex(leg => leg.b === heading.b) + 1 || legs.length);
  const beside = landmarkBeside(content, firstLegs, () => true);
  if (beside) return { text: `Set off${along} with ${beside.name} on your ${beside.side}`, landmark: beside.name };

  const nextName = nextPiece && pathName(nextPiece.legs);
  const target = nextName && nextName !== name ? nextName : landmarkAt(content, legs.at(-1).b, () => true);
  return { text: `Head ${compassPoint(heading)}${along}${target ? ` to ${target}` : ""}`, landmark: target };
}

function landmarkWords(content, { legs, angles }, { isFresh, goal }) {
  if (goal) return { after: `, towards ${goal}` };
  const at = angles.length === 1 && landmarkAt(content, legs[0].a, isFresh);
  if (at) return { at: ` at ${at}`, landmark: at };
  const beside = landmarkBeside(content, legs, isFresh);
  return beside ? { after: `, past ${beside.name}`, landmark: beside.name } : {};
}

function turning(piece, { at = "", after = "", landmark }) {
  const [first, second] = piece.angles;
  const then =
    second === undefined ? "" : `, then ${second < 0 ? "left" : "right"}${first * second > 0 ? " again" : ""}`;
  const name = pathName(piece.legs);
  const onto = name && ` ${turnName(first) === "straight" ? "along" : "onto"} ${name}`;
  return { text: `${TURN_WORDS[turnName(first)]}${at}${then}${onto}${after}`, landmark };
}

/**
 * The steps of an outdoor run. `facing` is the heading of someone who has just come out of a door, `goal` names what
 * the run ends at, and `ends` are names that would confuse as landmarks.
 *
 * @example outdoorSteps(content, legs, { facing: null, goal: "Outpatients", ends: [] }).map(step => step.text)
 * // ["Head towards Main Building", "Turn right onto Main Walk", "Turn left, towards Outpatients"]
 */
export function outdoorSteps(content, legs, { facing, goal, ends }) {
  const told = new Set([...ends, goal]);
  const isFresh = name => !told.has(name);

  return splitAtTurns(legs).map((piece, index, pieces) => {
    const angles = index === 0 && facing ? [turnBetween(facing, piece.heading)] : piece.angles;
    const sights = { isFresh, goal: index === pieces.length - 1 && lengthOf(piece.legs) <= GOAL_IN_SIGHT && goal };
    const { text, landmark } = angles.length
      ? turning({ ...piece, angles }, landmarkWords(content, piece, sights))
      : settingOff(content, piece, pieces[index + 1]);
    told.add(landmark);
    const turn = angles.length ? turnName(angles[0]) : "start";
    return { text: text + onTheWay(content, piece), turn, legs: piece.legs };
  });
}
