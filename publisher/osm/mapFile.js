import { toPair } from "../geometry/shapes.js";
import { lookUp } from "./tags.js";

/** How wide to draw each class of road, in metres. Lesser ways take the site plan's own widths. */
const ROAD_WIDTHS = { motorway: 11, trunk: 10, primary: 10, secondary: 9, tertiary: 8, service: 4.5 };

export const rounded = degrees => Number(degrees.toFixed(7));

const toPosition = ([lat, lng]) => [rounded(lng), rounded(lat)];

function geometryOf(item) {
  if (item.nodes) return { type: "LineString", coordinates: item.nodes.map(node => toPosition(toPair(node))) };
  if (!item.shapes) return { type: "Point", coordinates: toPosition(toPair(item)) };
  const polygons = item.shapes.map(shape => [shape.outline, ...shape.courtyards].map(ring => ring.map(toPosition)));
  if (polygons.length > 1) return { type: "MultiPolygon", coordinates: polygons };
  return { type: "Polygon", coordinates: polygons[0] };
}

function feature(item, properties) {
  const given = Object.fromEntries(Object.entries(properties).filter(([, value]) => value));
  return JSON.stringify({ type: "Feature", properties: given, geometry: geometryOf(item) });
}

const widthOf = ({ tags }) => lookUp(ROAD_WIDTHS, tags?.highway);

function buildingFeature(building) {
  const { id, number, name } = building;
  return feature(building, { kind: "building", id, number, name });
}

function doorFeature(door) {
  const { id, type, building, name, floor, wheelchair, hours } = door;
  return feature(door, { kind: "door", id, type, building, name, floor, wheelchair, hours });
}

function pathFeature(path) {
  const { id, type, tags, wheelchair } = path;
  return feature(path, { kind: "path", id, type, name: tags.name, wheelchair, width: widthOf(path) });
}

/** The text of map.geojson, a feature to a line, so that one is easy to find and to edit by hand. */
export function mapFile({ buildings, doors, paths, scenery }) {
  const features = [
    ...buildings.map(buildingFeature),
    ...doors.map(doorFeature),
    ...paths.map(pathFeature),
    ...scenery.map(item => feature(item, { kind: item.kind, width: widthOf(item) })),
  ];
  return `{"type":"FeatureCollection","features":[\n${features.join(",\n")}\n]}\n`;
}
