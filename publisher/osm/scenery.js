import { flatGround, metresBetween } from "../../core/geometry/flatGround.js";
import { boundsOf } from "../../core/geometry/outlines.js";
import { FOLDER_LIMITS } from "../campus/limits.js";
import { REACH } from "../campus/positions.js";
import { edgesOf, toPair, toPoint } from "../geometry/shapes.js";
import { isBuilding } from "./buildings.js";
import { shapesOf } from "./elementShapes.js";
import { isBuried, isSet } from "./tags.js";
import { isRoad } from "./walkways.js";

const AROUND_METRES = 120;
const STOP_IN_VIEW_METRES = 400;

const GREEN = {
  landuse: /^(grass|forest|meadow|village_green|recreation_ground|cemetery|allotments|orchard|flowerbed)$/,
  leisure: /^(park|garden|pitch|playground|common|golf_course|dog_park)$/,
  natural: /^(wood|scrub|grassland|heath|shrubbery|wetland)$/,
};
const RAIL = /^(rail|tram|light_rail|subway|narrow_gauge|monorail)$/;

function areaKind(element) {
  const { tags, type } = element;
  if (isSet(tags.building)) return isBuilding(element) && "neighbour";
  if (tags.amenity === "parking") return "parking";
  if (tags.natural === "water" || tags.waterway === "riverbank" || tags.landuse === "reservoir") return "water";
  if (tags.place === "square" || (tags.highway && (tags.area === "yes" || type === "relation"))) return "plaza";
  return Object.keys(GREEN).some(key => GREEN[key].test(tags[key])) && "green";
}

function lineKind({ tags }) {
  if (RAIL.test(tags.railway)) return "rail";
  return isRoad(tags) && "street";
}

function viewOf(grounds, stops) {
  const { south, west, north, east } = boundsOf([...grounds.corners, ...stops.map(toPair)]);
  const [bottom, left] = flatGround({ lat: south, lng: west }).toLatLng(-AROUND_METRES, AROUND_METRES);
  const [top, right] = flatGround({ lat: north, lng: east }).toLatLng(AROUND_METRES, -AROUND_METRES);
  return ({ lat, lng }) => lat > bottom && lat < top && lng > left && lng < right;
}

/** A great lake or a national forest is more than a campus's map may hold. */
function fitsTheMap(shape, { centre }) {
  const points = edgesOf([shape]).flat();
  const isInReach = point => metresBetween(centre, toPoint(point)) < REACH.campus.refused;
  return points.length <= FOLDER_LIMITS.featurePoints && points.every(isInReach);
}

/** A long line is cut one node beyond where it first comes into view and last leaves it. */
function trim(run, inView) {
  const first = run.findIndex(inView);
  return first < 0 ? [] : [run.slice(Math.max(0, first - 1), run.findLastIndex(inView) + 2)];
}

/** What the site plan shows on and around the grounds, each with a `kind` and `shapes`, `nodes` or a position. */
export function findScenery(elements, { grounds, buildings, paths, stops }) {
  const inView = viewOf(
    grounds,
    stops.filter(stop => stop.metres < STOP_IN_VIEW_METRES)
  );
  const isSeen = ({ runs, members }) =>
    runs ? runs.some(run => run.some(inView)) : members?.some(({ element }) => element.runs && isSeen(element));
  const ownBuildings = new Set(buildings.all.map(building => building.id));
  const walkedNodes = new Map(paths.map(path => [path.id, path.nodes.length]));

  const sceneryOf = element => {
    const { id, type, tags, lat, lng, runs = [] } = element;
    if (type === "node") return tags.natural === "tree" && inView(element) ? { kind: "tree", lat, lng } : [];
    if (ownBuildings.has(id) || isBuried(tags) || !isSeen(element)) return [];
    const area = areaKind(element);
    const shapes = area ? shapesOf(element).filter(shape => fitsTheMap(shape, grounds)) : [];
    if (shapes.length) return shapes.map(shape => ({ kind: area, shapes: [shape] }));
    const kind = lineKind(element);
    const unwalked = kind ? runs.filter(run => kind === "rail" || run.length !== walkedNodes.get(id)) : [];
    return unwalked.flatMap(run => trim(run, inView)).map(nodes => ({ kind, tags, nodes }));
  };
  return [
    ...(grounds.isBounded ? [{ kind: "grounds", shapes: grounds.boundary }] : []),
    ...elements.flatMap(sceneryOf),
  ];
}
