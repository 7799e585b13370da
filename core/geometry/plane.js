// A point is { x, y }, in metres east and south. A segment is { a, b }, two points.

/** Things that the map draws this close together, in metres, are taken to touch. */
export const TOUCH = 1.5;

/** @example apart({ x: 0, y: 0 }, { x: 3, y: 4 }) // 5 */
export function apart(a, b) {
  const east = a.x - b.x;
  const south = a.y - b.y;
  return Math.sqrt(east * east + south * south);
}

/** @example partWay({ x: 0, y: 0 }, { x: 8, y: 0 }, 0.25) // { x: 2, y: 0 } */
export const partWay = (a, b, share) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });

/** @example segmentsOf([p, q, r]) // [{ a: p, b: q }, { a: q, b: r }] */
export const segmentsOf = points => points.slice(1).map((b, index) => ({ a: points[index], b }));

/** @example pointsOf([{ a: p, b: q }, { a: q, b: r }]) // [p, q, r] */
export const pointsOf = segments => [segments[0].a, ...segments.map(({ b }) => b)];

/** @example lengthOf([{ a: { x: 0, y: 0 }, b: { x: 3, y: 4 } }]) // 5 */
export const lengthOf = segments => segments.reduce((sum, { a, b }) => sum + apart(a, b), 0);

/** @example nearestOn({ a: { x: 0, y: 0 }, b: { x: 8, y: 0 } }, { x: 2, y: 5 }) // { x: 2, y: 0 } */
export function nearestOn({ a, b }, { x, y }) {
  const east = b.x - a.x;
  const south = b.y - a.y;
  const share = ((x - a.x) * east + (y - a.y) * south) / (east * east + south * south);
  if (share >= 1) return b;
  return share > 0 ? partWay(a, b, share) : a;
}

/** @example metresFrom({ a: { x: 0, y: 0 }, b: { x: 8, y: 0 } }, { x: 2, y: 5 }) // 5 */
export const metresFrom = (segment, point) => apart(nearestOn(segment, point), point);

/** @example touches(corridor, door) // true */
export const touches = (segment, point) => metresFrom(segment, point) <= TOUCH;

/**
 * How far along one segment another crosses it, from 0 to 1, or null when it does not.
 *
 * @example crossingShare(path, wall) // 0.5
 */
export function crossingShare({ a, b }, { a: c, b: d }) {
  const slant = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  const share = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / slant;
  if (!(share >= 0 && share <= 1)) return null;
  const otherShare = ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / slant;
  return otherShare >= 0 && otherShare <= 1 ? share : null;
}

/** Degrees clockwise from north. */
const bearingOf = ({ a, b }) => (Math.atan2(b.x - a.x, a.y - b.y) * 180) / Math.PI;

/**
 * The turn from one heading to the next, in degrees: right is positive and left negative.
 *
 * @example turnBetween(goingNorth, goingWest) // -90
 */
export const turnBetween = (before, after) => ((bearingOf(after) - bearingOf(before) + 540) % 360) - 180;

/**
 * The item that measures least, or null when there are none.
 *
 * @example leastBy(lifts, lift => apart(lift, ward)) // the nearest lift
 */
export function leastBy(items, measure) {
  let best = null;
  let least = Infinity;
  for (const item of items) {
    const amount = measure(item);
    if (amount >= least) continue;
    best = item;
    least = amount;
  }
  return best;
}
