const METRES_PER_DEGREE = 111195;

/**
 * Treats the ground around `origin` as flat, which over a campus is right to a few centimetres in a hundred metres.
 * x is metres east and y is metres south, as on a screen.
 *
 * @example flatGround({ lat: 52.2, lng: -1.5 }).toMetres(52.201, -1.5) // [0, -111.195]
 */
export function flatGround(origin) {
  const metresPerLng = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    toMetres: (lat, lng) => [(lng - origin.lng) * metresPerLng, (origin.lat - lat) * METRES_PER_DEGREE],
    toLatLng: (x, y) => [origin.lat - y / METRES_PER_DEGREE, origin.lng + x / metresPerLng],
  };
}

/**
 * The straight distance between two nearby points.
 *
 * @example metresBetween({ lat: 52.2, lng: -1.5 }, { lat: 52.201, lng: -1.5 }) // 111.195
 */
export const metresBetween = (from, to) => Math.hypot(...flatGround(from).toMetres(to.lat, to.lng));

/**
 * Some points in order of their straight distance from another.
 *
 * @example closestFirst(eyeClinic, carParks)[0].name // "Car Park A"
 */
export const closestFirst = (from, points) =>
  points
    .map(point => ({ point, metres: metresBetween(from, point) }))
    .sort((one, other) => one.metres - other.metres)
    .map(({ point }) => point);
