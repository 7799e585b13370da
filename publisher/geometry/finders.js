import { flatGround } from "../../core/geometry/flatGround.js";
import { nearbyIndex } from "../../core/geometry/nearby.js";
import { boundsOf, isInside } from "../../core/geometry/outlines.js";
import { metresFrom } from "../../core/geometry/plane.js";
import { edgesOf, toPair } from "./shapes.js";

function boxAround(pairs) {
  const { south, west, north, east } = boundsOf(pairs);
  return { a: { x: west, y: south }, b: { x: east, y: north } };
}

/** Finds the entries whose `line` has a box that meets the box of some pairs, in the entries' own order. */
function boxSearch(entries) {
  const near = nearbyIndex(entries.map((entry, order) => ({ entry, order, ...boxAround(entry.line) })));
  return pairs =>
    near(boxAround(pairs))
      .sort((a, b) => a.order - b.order)
      .map(box => box.entry);
}

const metresFromOrigin = ([[ax, ay], [bx, by]]) =>
  metresFrom({ a: { x: ax, y: ay }, b: { x: bx, y: by } }, { x: 0, y: 0 });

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
    for (const { item, line } of search([ground.toLatLng(-reach, reach), ground.toLatLng(reach, -reach)])) {
      const metres = metresFromOrigin(line.map(pair => ground.toMetres(...pair)));
      if (metres < (nearest?.metres ?? reach)) nearest = { item, metres };
    }
    return nearest;
  };
}

/** A `nearestFinder` for the walls of the items' `shapes`, whose rings need not repeat their first point. */
export const wallFinder = items => nearestFinder(items, item => edgesOf(item.shapes).map(ring => [...ring, ring[0]]));

/**
 * Makes a function that gives the first item whose `shapes` hold a point.
 *
 * @example holderFinder(buildings)(cafe)?.name // "Outpatients"
 */
export function holderFinder(items) {
  const search = boxSearch(items.flatMap(item => item.shapes.map(shape => ({ item, shape, line: shape.outline }))));
  return point => search([toPair(point)]).find(({ shape }) => isInside(point, shape))?.item;
}
