import { boundsOf } from "../geometry/outlines.js";

/** About 20 m, in degrees. */
const SURROUNDINGS = 0.0002;

/** With no walk, the start may be miles away, and only the destination is worth seeing. */
function pointsInView(walk, { from, to }) {
  const pins = (walk.found ? [from, to] : [to]).map(({ lat, lng }) => [lat, lng]);
  return [...pins, ...(walk.line ?? [])];
}

/**
 * The corners of a step or the whole walk, with room for what is around it and for the names beside its pins.
 *
 * @example walkFrame(walk, { from: gate, to: eyeClinic }, null) // [[52.2001, -1.4997], [52.1981, -1.4974]]
 */
export function walkFrame(walk, ends, step) {
  const { north, south, east, west } = boundsOf(step?.line ?? pointsInView(walk, ends));
  const [tall, wide] = [north - south, east - west].map(span => Math.max(SURROUNDINGS, span / 6));
  return [
    [north + tall / 2, west - wide],
    [south - tall, east + wide],
  ];
}
