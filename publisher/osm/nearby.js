import Flatbush from "flatbush";
import { flatGround } from "../../core/geometry/flatGround.js";
import { boundsOf, isInside } from "../../core/geometry/outlines.js";
import { nearestOn } from "../../core/routes/ground/plane.js";

/** Finds the entries whose `line` has a box that meets another box, in the entries' own order. */
function boxSearch(entries) {
  if (!entries.length) return () => [];
  const index = new Flatbush(entries.length);
  for (const { line } of entries) {
    const { south, west, north, east } = boundsOf(line);
    index.add(south, west, north, east);
  }
  index.finish();
  return (southWest, northEast) =>
    index
      .search(...southWest, ...northEast)
      .sort((a, b) => a - b)
      .map(position => entries[position]);
}

function metresFromOrigin([ax, ay], [bx, by]) {
  const { x, y } = nearestOn({ a: { x: ax, y: ay }, b: { x: bx, y: by } }, { x: 0, y: 0 });
  return Math.hypot(x, y);
}

/**
 * Makes a function of a point and a reach in metres, which gives the nearest item in reach as { item, metres }.
 *
 * @example nearestFinder(streets, street => [street.line])(stop, 50)?.item.name // "Cardiff Road"
 */
export function nearestFinder(items, linesOf) {
  const piecesOf = item =>
    linesOf(item).flatMap(line => line.slice(1).map((end, index) => ({ item, line: [line[index], end] })));
  const search = boxSearch(items.flatMap(piecesOf));
  return (point, reach) => {
    const ground = flatGround(point);
    let nearest;
    for (const { item, line } of search(ground.toLatLng(-reach, reach), ground.toLatLng(reach, -reach))) {
      const metres = metresFromOrigin(ground.toMetres(...line[0]), ground.toMetres(...line[1]));
      if (metres < (nearest?.metres ?? reach)) nearest = { item, metres };
    }
    return nearest;
  };
}

/**
 * Makes a function that gives the first item whose `shapes` hold a point.
 *
 * @example holderFinder(buildings)(cafe)?.name // "Outpatients"
 */
export function holderFinder(items) {
  const search = boxSearch(items.flatMap(item => item.shapes.map(shape => ({ item, shape, line: shape.outline }))));
  return point => {
    const pair = [point.lat, point.lng];
    return search(pair, pair).find(({ shape }) => isInside(point, shape))?.item;
  };
}
