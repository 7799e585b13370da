import { oncePer } from "../content/oncePer.js";

/**
 * A line of [lat, lng] as points of a sheet.
 *
 * @example traced(sheet, path.line) // [[40, 80], [140, 80]]
 */
export const traced = (sheet, line) => line.map(([lat, lng]) => sheet.toSheet(lat, lng));

/** Positive when the ring runs clockwise on the screen. */
const signedArea = ring =>
  ring.reduce((sum, [x, y], index) => sum + ring.at(index - 1)[0] * y - x * ring.at(index - 1)[1], 0) / 2;

const running = (ring, clockwise) => (signedArea(ring) > 0 === clockwise ? ring : ring.toReversed());

/**
 * Each building with its `area` and its `rings` on a sheet. Courtyards run against their outline, so that one path can
 * hold every building and still have holes in the right places.
 *
 * @example outlinesOn(sheet)[0].area // 3000
 */
export const outlinesOn = oncePer(sheet =>
  sheet.content.buildings.map(building => {
    const rings = [building.outline, ...building.courtyards].map((ring, index) =>
      running(traced(sheet, ring), index === 0)
    );
    return { building, rings, area: signedArea(rings[0]) };
  })
);

/** @example lengthOf([[0, 0], [3, 4]]) // 5 */
export const lengthOf = points =>
  points.slice(1).reduce((sum, [x, y], index) => sum + Math.hypot(x - points[index][0], y - points[index][1]), 0);

/**
 * Points at even intervals along a line, the first of them half an interval in. Each has the line's `angle` there, and
 * how far it is `fromBend`.
 *
 * @example pacedAlong([[0, 0], [10, 0]], 5).map(({ x }) => x) // [2.5, 7.5]
 */
export function pacedAlong(points, interval) {
  const paces = [];
  let next = interval / 2;
  points.slice(1).forEach(([toX, toY], index) => {
    const [x, y] = points[index];
    const [length, angle] = [Math.hypot(toX - x, toY - y), Math.atan2(toY - y, toX - x)];
    for (; next < length; next += interval) {
      const fromBend = Math.min(next, length - next);
      paces.push({ x: x + next * Math.cos(angle), y: y + next * Math.sin(angle), angle, fromBend });
    }
    next -= length;
  });
  return paces;
}
