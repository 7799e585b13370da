import Flatbush from "flatbush";

/**
 * Indexes items that each fill the box between their points `a` and `b`. The result lists those whose box comes within
 * a margin of another such box.
 *
 * @example nearbyIndex(links)({ a: door, b: door }, 20) // the links that may be within 20 m of the door
 */
export function nearbyIndex(items) {
  if (!items.length) return () => [];
  const { min, max } = Math;
  const index = new Flatbush(items.length);
  for (const { a, b } of items) index.add(min(a.x, b.x), min(a.y, b.y), max(a.x, b.x), max(a.y, b.y));
  index.finish();

  return ({ a, b }, margin = 0) =>
    index
      .search(min(a.x, b.x) - margin, min(a.y, b.y) - margin, max(a.x, b.x) + margin, max(a.y, b.y) + margin)
      .map(found => items[found]);
}

/** @example linksNear(around(door), 20) */
export const around = point => ({ a: point, b: point });
