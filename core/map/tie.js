import { flatGround } from "../geometry/flatGround.js";

/** Twice the area of a triangle, negative when its corners run the other way round. */
const spread = ([[ax, ay], [bx, by], [cx, cy]]) => (bx - ax) * (cy - ay) - (cx - ax) * (by - ay);

/** The turn, stretch and shift that take one triangle's corners to another's. */
function carrying(from, to) {
  const [a, b, c] = from;
  const whole = spread(from);
  return point => {
    const towardsB = spread([a, point, c]) / whole;
    const towardsC = spread([a, b, point]) / whole;
    const along = axis => to[0][axis] + towardsB * (to[1][axis] - to[0][axis]) + towardsC * (to[2][axis] - to[0][axis]);
    return [along(0), along(1)];
  };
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
