import { oncePer } from "../../core/content/oncePer.js";
import { flatGround } from "../../core/geometry/flatGround.js";

// A point is { lat, lng }, a pair is [lat, lng], and a shape is { outline, courtyards } in rings of pairs.

export const toPair = ({ lat, lng }) => [lat, lng];
export const toPoint = ([lat, lng]) => ({ lat, lng });

/** GeoJSON's [lng, lat] positions as pairs. */
export const latLngs = positions => positions.map(([lng, lat]) => [lat, lng]);

/** The point that lies a share of the way from one point to another. */
export const between = (from, to, share) => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: from.lng + (to.lng - from.lng) * share,
});

/** Every ring of these shapes. */
export const edgesOf = shapes => shapes.flatMap(shape => [shape.outline, ...shape.courtyards]);

/** The area inside a ring of [x, y], whether or not it repeats its first point. */
export const ringArea = ring =>
  Math.abs(ring.reduce((sum, [x, y], at) => sum + ring.at(at - 1)[0] * y - x * ring.at(at - 1)[1], 0)) / 2;

export const squareMetres = oncePer(({ outline }) => {
  const ground = flatGround(toPoint(outline[0]));
  return ringArea(outline.map(pair => ground.toMetres(...pair)));
});
