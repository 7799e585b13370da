import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import polylabel from "polylabel";
import { oncePer } from "../content/oncePer.js";
import { flatGround } from "./flatGround.js";

// A shape is { outline, courtyards? }, as a building is: rings of [lat, lng] that need not repeat their first point.

const ringsOf = ({ outline, courtyards = [] }) => [outline, ...courtyards];

/**
 * The box around some [lat, lng] points.
 *
 * @example boundsOf([[52.2, -1.5], [52.3, -1.4]]) // { south: 52.2, west: -1.5, north: 52.3, east: -1.4 }
 */
export function boundsOf(points) {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  // Without a JIT, destructuring each point would cost more than all the rest.
  points.forEach(point => {
    if (point[0] < bounds.south) bounds.south = point[0];
    if (point[0] > bounds.north) bounds.north = point[0];
    if (point[1] < bounds.west) bounds.west = point[1];
    if (point[1] > bounds.east) bounds.east = point[1];
  });
  return bounds;
}

const polygonOf = oncePer(shape => {
  const { west, south, east, north } = boundsOf(shape.outline);
  const coordinates = ringsOf(shape).map(ring => [...ring, ring[0]].map(point => [point[1], point[0]]));
  return { type: "Polygon", coordinates, bbox: [west, south, east, north] };
});

/**
 * Whether a point is inside a shape or on its wall. A courtyard is outside.
 *
 * @example isInside(eyeClinic, outpatients) // true
 */
export const isInside = ({ lat, lng }, shape) => booleanPointInPolygon([lng, lat], polygonOf(shape));

/**
 * The point inside a shape that is farthest from its walls. Unlike the centre, it is inside an L or a ring too.
 *
 * @example isInside(heartOf(building), building) // true
 */
export const heartOf = oncePer(shape => {
  const ground = flatGround({ lat: shape.outline[0][0], lng: shape.outline[0][1] });
  const rings = ringsOf(shape).map(ring => ring.map(point => ground.toMetres(...point)));
  const [lat, lng] = ground.toLatLng(...polylabel(rings, 0.5));
  return { lat, lng };
});
