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
  for (const [lat, lng] of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

const polygonOf = oncePer(shape => {
  const { west, south, east, north } = boundsOf(shape.outline);
  const coordinates = ringsOf(shape).map(ring => [...ring, ring[0]].map(([lat, lng]) => [lng, lat]));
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
