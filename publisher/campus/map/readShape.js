import { Refusal } from "../../refusal.js";
import { FOLDER_LIMITS } from "../limits.js";

export const IN_DEGREES = "Save the map in WGS 84 (EPSG:4326), with longitude before latitude.";

const broken = why => new Refusal(`The shape ${why}. Draw it again.`);

function listOf(items, read) {
  if (!Array.isArray(items) || !items.length) throw broken("has no coordinates where it needs some");
  return items.map(read);
}

function position(written) {
  const [lng, lat] = listOf(written, each => (typeof each === "string" && each.trim() ? Number(each) : each));
  if (!Number.isFinite(lng) || !Number.isFinite(lat)) throw broken("has a point that is not two numbers");
  if (Math.abs(lng) > 180 || Math.abs(lat) > 90)
    throw new Refusal(`[${lng}, ${lat}] is not on the globe. ${IN_DEGREES}`);
  return [lng, lat];
}

function lineString(written) {
  const points = listOf(written, position);
  if (points.length < 2) throw broken("is a line of one point");
  return points;
}

function ring(written) {
  const points = listOf(written, position);
  const closed = String(points[0]) === String(points.at(-1)) ? points : [...points, points[0]];
  if (closed.length < 4) throw broken("has an outline of fewer than three corners");
  return closed;
}

const READERS = { Point: position, LineString: lineString, Polygon: rings => listOf(rings, ring) };

function partsOf(geometry, shape) {
  const type = typeof geometry?.type === "string" ? geometry.type.toLowerCase() : "";
  if (type === "geometrycollection") return listOf(geometry.geometries, each => partsOf(each, shape)).flat();
  if (type === `multi${shape.toLowerCase()}`) return listOf(geometry.coordinates, READERS[shape]);
  if (type === shape.toLowerCase()) return [READERS[shape](geometry.coordinates)];
  throw new Refusal(`A feature of this kind must be a ${shape}. Draw it as one, or change its kind.`);
}

export const pointCount = parts => parts.flat(Infinity).length / 2;

/**
 * The coordinates of each part of a geometry, without heights. GIS editors save even one part as a Multi shape.
 *
 * @example readShape({ type: "MultiPoint", coordinates: [[-1.5, 52.2, 40]] }, "Point") // [[-1.5, 52.2]]
 */
export function readShape(geometry, shape) {
  const parts = partsOf(geometry, shape);
  if (pointCount(parts) > FOLDER_LIMITS.featurePoints) {
    throw new Refusal(`The shape is past the limit of ${FOLDER_LIMITS.featurePoints} points. Simplify it.`);
  }
  return parts;
}
