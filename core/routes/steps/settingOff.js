import { landmarkAhead, landmarkAround, landmarkBeside } from "./landmarks.js";

const towards = name => ({ verb: "Head", words: `towards ${name}`, landmark: name });
const keeping = (name, where) => ({ verb: "Set off", words: `with ${name} ${where}`, landmark: name });

function byAngle({ name, angle }) {
  const side = angle < 0 ? "left" : "right";
  if (Math.abs(angle) < 25) return towards(name);
  if (Math.abs(angle) < 55) return keeping(name, `ahead on your ${side}`);
  return keeping(name, Math.abs(angle) < 135 ? `on your ${side}` : "behind you");
}

function bearings(content, { legs, heading }, start) {
  const ahead = landmarkAhead(content, heading);
  if (ahead && ahead !== start) return towards(ahead);

  const firstLegs = legs.slice(0, legs.findIndex(leg => leg.b === heading.b) + 1 || legs.length);
  const beside = landmarkBeside(content, firstLegs, () => true);
  if (beside) return keeping(beside.name, `on your ${beside.side}`);

  const around = landmarkAround(content, firstLegs.find(leg => leg.path) ?? legs[0], heading);
  return around && byAngle(around);
}

/**
 * The first words outdoors. Nobody knows which way the walker faces, nor does the walker know where north is, so the
 * way is given by what can be seen. `start` names what is being left, and `along` the path taken.
 *
 * @example settingOff(content, piece, { start: "Car Park A", along: "Main Walk" })
 * // { text: "Set off along Main Walk with Outpatients behind you", landmark: "Outpatients" }
 */
export function settingOff(content, piece, { start, along }) {
  const path = along && ` along ${along}`;
  const seen = bearings(content, piece, start);
  if (!seen) return { text: `Follow the line on the map${path}` };
  return { text: `${seen.verb}${path} ${seen.words}`, landmark: seen.landmark };
}
