import { turnBetween } from "../../geometry/plane.js";
import { landmarkAhead, landmarkAround, landmarkBeside } from "./landmarks.js";
import { endName, sightName } from "./names.js";

/** What stands beside the way is a guide to setting off only within this many metres of the start. */
const SEEN_FROM_START = 80;

const towards = name => ({ verb: "Head", words: `towards ${name}`, landmark: name });
const keeping = (name, where) => ({ verb: "Set off", words: `with ${name} ${where}`, landmark: name });

function byAngle({ name, angle }) {
  const side = angle < 0 ? "left" : "right";
  if (Math.abs(angle) < 25) return towards(name);
  if (Math.abs(angle) < 55) return keeping(name, `ahead on your ${side}`);
  return keeping(name, Math.abs(angle) < 135 ? `on your ${side}` : "behind you");
}

/** A stop is on the pavement, and the line on the middle of the road. */
function roadBeside({ legs: [gap, first], heading }, { spot }) {
  if (spot.kind !== "stop" || gap.path || first?.path?.kind !== "road") return null;
  if (heading.b === gap.b) return towards("the road");
  return keeping("the road", `on your ${turnBetween(gap, first) < 0 ? "right" : "left"}`);
}

function bearings(content, piece, from) {
  const { legs, heading } = piece;
  const ahead = landmarkAhead(content, heading);
  if (ahead && ahead !== endName(from)) return towards(ahead);

  // Someone who stands at a stop or in a car park has it on every side.
  const isWanted = name => from.building || name !== sightName(from.spot);
  const firstLegs = legs.slice(0, legs.findIndex(leg => leg.b === heading.b) + 1 || legs.length);
  const beside = landmarkBeside(content, firstLegs, isWanted, SEEN_FROM_START);
  if (beside) return keeping(beside.name, `on your ${beside.side}`);

  const around = landmarkAround(content, firstLegs.find(leg => leg.path) ?? legs[0], heading, isWanted);
  return roadBeside(piece, from) ?? (around && byAngle(around));
}

/**
 * The first words outdoors. Nobody knows which way the walker faces, nor does the walker know where north is, so the
 * way is given by what can be seen. `from` is the end being left, and `along` the path taken.
 *
 * @example settingOff(content, piece, { from: carParkEnd, along: "Main Walk" })
 * // { text: "Set off along Main Walk with Outpatients behind you", landmark: "Outpatients" }
 */
export function settingOff(content, piece, { from, along }) {
  const path = along && ` along ${along}`;
  const seen = bearings(content, piece, from);
  if (!seen) return { text: `Follow the line on the map${path}` };
  return { text: `${seen.verb}${path} ${seen.words}`, landmark: seen.landmark };
}
