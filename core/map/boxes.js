import { boundsOf } from "../geometry/outlines.js";

// A box is { minX, minY, maxX, maxY }, with y growing downwards.

/** @example boxAround({ x: 10, y: 10, width: 4, height: 2 }) // { minX: 8, minY: 9, maxX: 12, maxY: 11 } */
export const boxAround = ({ x, y, width, height = width }) => ({
  minX: x - width / 2,
  minY: y - height / 2,
  maxX: x + width / 2,
  maxY: y + height / 2,
});

/** @example boxOf([[1, 5], [3, 2]]) // { minX: 1, minY: 2, maxX: 3, maxY: 5 } */
export function boxOf(points) {
  const { south: minX, west: minY, north: maxX, east: maxY } = boundsOf(points);
  return { minX, minY, maxX, maxY };
}

/** @example cornersOf({ minX: 0, minY: 0, maxX: 4, maxY: 2 }) // [[0, 0], [0, 2], [4, 0], [4, 2]] */
export const cornersOf = box => [box.minX, box.maxX].flatMap(x => [box.minY, box.maxY].map(y => [x, y]));

/** @example middleOfBox({ minX: 0, minY: 0, maxX: 4, maxY: 2 }) // { x: 2, y: 1 } */
export const middleOfBox = box => ({ x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 });

/** @example grown({ minX: 0, minY: 0, maxX: 1, maxY: 1 }, 2).maxX // 3 */
export const grown = (box, sideways, upright = sideways) => ({
  minX: box.minX - sideways,
  minY: box.minY - upright,
  maxX: box.maxX + sideways,
  maxY: box.maxY + upright,
});

/** @example holds({ minX: 0, minY: 0, maxX: 1, maxY: 1 }, 1, 0.5) // true */
export const holds = (box, x, y) => x >= box.minX && x <= box.maxX && y >= box.minY && y <= box.maxY;

/** @example overlap(boxOf([[0, 0], [2, 2]]), boxOf([[1, 1], [3, 3]])) // true */
export const overlap = (a, b) => a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;
