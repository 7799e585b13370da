import { oncePer } from "../content/oncePer.js";
import { boxAround } from "./boxes.js";
import { lengthOf, pacedAlong, traced } from "./shapes.js";

const NAMED_FROM = 1.2;
const NAME_SIZE = 12;
const REPEAT_AFTER = 320;

/** A stretch counts as straight while it is no more than this much longer than the line between its ends. */
const MOST_WANDER = 1.002;

function straightRuns(points) {
  const runs = [];
  let [start, walked] = [points[0], 0];
  points.slice(1).forEach((point, index) => {
    const step = lengthOf([points[index], point]);
    if (walked + step > MOST_WANDER * lengthOf([start, point])) {
      runs.push([start, points[index]]);
      [start, walked] = [points[index], 0];
    }
    walked += step;
  });
  return [...runs, [start, points.at(-1)]];
}

/** Every straight run of a named path, longest first. Each runs left to right, so that no name is upside down. */
const namedRuns = oncePer(sheet =>
  sheet.content.paths
    .filter(path => path.name && path.kind !== "corridor")
    .flatMap(({ name, line }) => straightRuns(traced(sheet, line)).map(ends => ({ name, ends })))
    .map(({ name, ends }) => ({ name, ends: ends.sort((a, b) => a[0] - b[0]), length: lengthOf(ends) }))
    .sort((a, b) => b.length - a.length)
);

/** A slanting name is covered by a row of small boxes, since one box around it would be mostly empty. */
function boxesAlong({ x, y, angle, width, height }) {
  const [across, down] = [Math.cos(angle), Math.sin(angle)];
  const count = Math.ceil(width / height);
  return Array.from({ length: count }, (_, index) => {
    const along = (index - (count - 1) / 2) * height;
    return boxAround({ x: x + along * across, y: y + along * down, width: height * (across + Math.abs(down)) });
  });
}

/**
 * Writes the names of roads and paths along them, where they run straight for long enough and nothing else is.
 *
 * @example putRoadNames(board) // adds "Main Walk"
 */
export function putRoadNames(board) {
  const { sheet, scale } = board;
  if (scale < NAMED_FROM) return;
  const written = new Map();

  for (const { name, ends, length } of namedRuns(sheet)) {
    const words = board.words(name, NAME_SIZE, 1);
    const fits = Math.floor((length * scale) / words.width);
    if (fits === 0) continue;

    const others = written.get(name) ?? written.set(name, []).get(name);
    for (const { x, y, angle } of [...pacedAlong(ends, length), ...pacedAlong(ends, length / fits)]) {
      const mark = { key: `road ${name} ${others.length}`, kind: "road", x: x * scale, y: y * scale, angle, ...words };
      if (others.some(other => Math.hypot(other.x - mark.x, other.y - mark.y) < REPEAT_AFTER)) continue;
      const boxes = boxesAlong(mark);
      if (!boxes.every(board.isClear)) continue;
      boxes.forEach(board.keepClear);
      board.marks.push(mark);
      others.push(mark);
    }
  }
}
