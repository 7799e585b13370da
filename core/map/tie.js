import { flatGround } from "../geometry/flatGround.js";

/** Twice the area of a triangle, negative when its corners run the other way round. */
const spread = ([[ax, ay], [bx, by], [cx, cy]]) => (bx - ax) * (cy - ay) - (cx - ax) * (by - ay);

/** The turn, stretch and shift that take one triangle's corners to another's. */
function carrying(from, to) {
  const [across, down] = [0, 1].map(axis => {
    const perX = spread(from.map(([, y], corner) => [to[corner][axis], y])) / spread(from);
    const perY = spread(from.map(([x], corner) => [x, to[corner][axis]])) / spread(from);
    const shift = to[0][axis] - perX * from[0][0] - perY * from[0][1];
    return point => perX * point[0] + perY * point[1] + shift;
  });
  return point => [across(point), down(point)];
}

/**
 * Ties a picture to the ground by three of its pixels, whichever way up it was drawn. Three points in a line tie
 * nothing, and give null.
 *
 * @example tieOf(content.sitePlan.points).toPixel(52.2, -1.5) // [0, 0]
 */
export function tieOf(points) {
  const ground = flatGround(points[0]);
  const metres = points.map(({ lat, lng }) => ground.toMetres(lat, lng));
  const pixels = points.map(({ x, y }) => [x, y]);
  if (Math.abs(spread(metres)) < 1 || Math.abs(spread(pixels)) < 1) return null;

  const toPixel = carrying(metres, pixels);
  const toMetres = carrying(pixels, metres);
  return {
    toPixel: (lat, lng) => toPixel(ground.toMetres(lat, lng)),
    toLatLng: (x, y) => ground.toLatLng(...toMetres([x, y])),
    pixelsPerMetre: Math.sqrt(Math.abs(spread(pixels) / spread(metres))),
  };
}
