import { boundsOf } from "../geometry/outlines.js";

/** About 10 m, in degrees. */
const SURROUNDINGS = 0.0001;

/** With no walk, the start may be miles away, and only the destination is worth seeing. */
function pointsInView(walk, { from, to }) {
  const pins = (walk.found ? [from, to] : [to]).map(({ lat, lng }) => [lat, lng]);
  return [...pins, ...(walk.line ?? [])];
}

/**
 * The corners of a step or the whole walk, with room for what is around it.
 *
 * @example walkFrame(walk, { from: gate, to: eyeClinic }, null) // [[52.2001, -1.4997], [52.1981, -1.4974]]
 */
export function walkFrame(walk, ends, step) {
  const { north, south, east, west } = boundsOf(step?.line ?? pointsInView(walk, ends));
  const room = step ? 2 * SURROUNDINGS : SURROUNDINGS;
  return [
    [north + room, west - room],
    [south - room, east + room],
  ];
}
