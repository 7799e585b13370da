import { Refusal } from "../../refusal.js";
import { checkIds } from "../../tables/readTable.js";
import { fileInside, MAP_FILE, mapFileIn, readJson } from "../files.js";
import { FOLDER_LIMITS, pastLimit } from "../limits.js";
import { checkNearby, middleOf, REACH } from "../positions.js";
import { Origin, quoted } from "../problems.js";
import { withIds } from "./featureIds.js";
import { readFeature } from "./readFeature.js";
import { IN_DEGREES, pointCount } from "./readShape.js";

function writtenFeatures(dir) {
  const file = mapFileIn(dir);
  if (!file) throw new Refusal("The map is missing. Start one with campus-guide import-osm or campus-guide init.");
  const map = readJson(fileInside(dir, file), FOLDER_LIMITS.mapBytes);

  const system = JSON.stringify(map?.crs?.properties ?? "CRS84");
  if (!/CRS:?84|\b(4326|4979|4258|4269|4283)\b/i.test(system)) {
    throw new Refusal(
      `The map is in the coordinate system ${quoted(system.replace(/^.*?":|["}]/g, ""))}. ${IN_DEGREES}`
    );
  }
  const features = map?.type === "Feature" ? [map] : map?.features;
  if (!Array.isArray(features))
    throw new Refusal("It has no list of features. Save it as a GeoJSON FeatureCollection.");
  if (features.length > FOLDER_LIMITS.mapFeatures) throw pastLimit(`${FOLDER_LIMITS.mapFeatures} features`);
  return features;
}

function readFeatures(dir, origin) {
  let points = 0;
  return writtenFeatures(dir).flatMap((written, index) => {
    const feature = readFeature(written, origin.atRow(index + 1));
    points += pointCount(feature?.parts ?? []);
    if (points > FOLDER_LIMITS.mapPoints) throw pastLimit(`${FOLDER_LIMITS.mapPoints} points`);
    return feature ?? [];
  });
}

function pointsOf({ parts }) {
  const degrees = parts.flat(Infinity);
  return Array.from({ length: degrees.length / 2 }, (_, at) => ({ lng: degrees[2 * at], lat: degrees[2 * at + 1] }));
}

/**
 * The map's features, and the middle of the campus (null when nothing is drawn).
 *
 * @example readMap("riverside", problems).features[0] // { kind: "building", ids, values, parts, origin }
 */
export function readMap(dir, problems) {
  const origin = new Origin(problems, MAP_FILE);
  const features = origin.attempt(null, () => readFeatures(dir, origin)) ?? [];
  const buildings = features.filter(feature => feature.kind === "building");
  const others = features.filter(feature => feature.kind !== "building");
  for (const group of [buildings, others]) checkIds(group, "feature");

  const middle = middleOf((buildings.length ? buildings : features).flatMap(feature => pointsOf(feature).slice(0, 1)));
  for (const feature of features) {
    pointsOf(feature).every(point => checkNearby(point, middle, REACH.map, { origin: feature.origin, column: null }));
  }
  return { features: withIds(features), middle, whole: !origin.failed };
}
