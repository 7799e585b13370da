import { oncePer } from "../content/oncePer.js";
import { metresFrom, segmentsOf } from "../geometry/plane.js";
import { boxAround } from "./boxes.js";
import { closedLines } from "./closures.js";
import { pacedAlong, traced } from "./shapes.js";

const WALK_WIDTH = 10;
const ARROW_INTERVAL = 56;
const ARROW_SIZE = 2.2;
const CROSS_SIZE = 9;

/**
 * Keeps whatever is put later off a walk's line.
 *
 * @example keepWalkClear(board, walk)
 */
export function keepWalkClear({ sheet, scale, keepClear }, walk) {
  for (const { x, y } of pacedAlong(traced(sheet, walk.line), (1.5 * WALK_WIDTH) / scale))
    keepClear(boxAround({ x: x * scale, y: y * scale, width: WALK_WIDTH }));
}

function arrowsAlong(line, scale) {
  const size = ARROW_SIZE / scale;
  return pacedAlong(line, ARROW_INTERVAL / scale)
    .filter(({ fromBend }) => fromBend > size)
    .map(({ x, y, angle }) => {
      const [ahead, aside] = [size * Math.cos(angle), size * Math.sin(angle)];
      const wing = side => [x - ahead / 2 + side * aside, y - aside / 2 - side * ahead];
      return [wing(1), [x + ahead, y + aside], wing(-1)];
    });
}

function crossAt([x, y], scale) {
  const size = CROSS_SIZE / scale;
  return [1, -1].map(slope => [-size, size].map(across => [x + across, y + slope * across]));
}

/** With no picture beneath, the paths have to be drawn too. */
const groundLines = oncePer(sheet => {
  const linesOf = wanted => sheet.content.paths.filter(wanted).map(path => traced(sheet, path.line));
  if (sheet.picture) return { roads: [], footways: [] };
  return { roads: linesOf(path => path.kind === "road"), footways: linesOf(path => path.kind !== "road") };
});

/**
 * The lines of a scene by their kind, in the sheet's metres.
 *
 * @example linesOf(board, { walk, closures: [] }).approximate.length // 1
 */
export function linesOf({ sheet, scale, leaders }, { walk, stretch, closures, pointed }) {
  const stretches = approximate =>
    (walk?.stretches ?? []).filter(each => each.approximate === approximate).map(each => traced(sheet, each.line));
  const walked = stretches(false);
  return {
    ...groundLines(sheet),
    closed: closures.flatMap(alert => closedLines(sheet, alert)),
    stressed: stretch?.length > 1 ? [traced(sheet, stretch)] : [],
    walked,
    approximate: stretches(true),
    arrows: walked.flatMap(line => arrowsAlong(line, scale)),
    leaders: leaders.map(ends => ends.map(({ x, y }) => [x / scale, y / scale])),
    cross: pointed ? crossAt(sheet.toSheet(pointed.lat, pointed.lng), scale) : [],
  };
}

const WAYSIDE_METRES = 25;

/**
 * Gives a test of whether a walk's steps name a spot, or its line passes close to it. A building has some `breadth`.
 *
 * @example passedBy(sheet, walkToEyeClinic)(mainBuildingSpot) // true
 */
export function passedBy(sheet, walk) {
  const segments = segmentsOf(traced(sheet, walk.line).map(([x, y]) => ({ x, y })));
  return ({ item, name, lat, lng, breadth = 0 }) => {
    if (walk.steps.some(({ text }) => text.includes(item.name || name))) return true;
    const [x, y] = sheet.toSheet(lat, lng);
    return segments.some(segment => metresFrom(segment, { x, y }) <= WAYSIDE_METRES + breadth / 2);
  };
}
