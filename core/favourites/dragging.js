/**
 * The position that a dragged row has reached: it takes a neighbour's once it has passed half of it. `heights` are
 * those of all the rows, gap included. A row that was never drawn has none, and cannot be passed.
 *
 * @example positionAfterDrag([80, 120, 80], 2, -100) // 1
 */
export function positionAfterDrag(heights, from, distance) {
  const step = Math.sign(distance);
  let position = from;
  let left = Math.abs(distance);
  while (left > heights[position + step] / 2) {
    position += step;
    left -= heights[position];
  }
  return position;
}

const total = heights => heights.reduce((sum, height = 0) => sum + height, 0);

/**
 * A drag's distance, cut short at either end of the list.
 *
 * @example withinList([80, 120, 80], 1, 500) // 80
 */
export const withinList = (heights, from, distance) =>
  Math.max(-total(heights.slice(0, from)), Math.min(total(heights.slice(from + 1)), distance));

const EDGE = 72;
const FASTEST = 18;

/**
 * How far a list should scroll in one frame while a row is held at `y`: more, the nearer it is to either end.
 *
 * @example edgeScroll(790, { top: 100, bottom: 790 }) // 18
 */
export function edgeScroll(y, { top, bottom }) {
  const pull = Math.max(0, y - (bottom - EDGE)) - Math.max(0, top + EDGE - y);
  return FASTEST * Math.max(-1, Math.min(1, pull / EDGE));
}
