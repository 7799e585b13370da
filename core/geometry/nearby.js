import Flatbush from "flatbush";

/** Without a JIT, a search is quickest when each level of the index has few boxes. */
const BOXES_A_LEVEL = 6;

const edgesOf = ({ a, b }, margin = 0) => ({
  west: Math.min(a.x, b.x) - margin,
  north: Math.min(a.y, b.y) - margin,
  east: Math.max(a.x, b.x) + margin,
  south: Math.max(a.y, b.y) + margin,
});

/**
 * Indexes items that each fill the box between their points `a` and `b`. The result lists those whose box comes within
 * a margin of another such box.
 *
 * @example nearbyIndex(boxes)({ a: door, b: door }, 20) // the boxes that may be within 20 m of the door
 */
export function nearbyIndex(items) {
  if (!items.length) return () => [];
  const index = new Flatbush(items.length, BOXES_A_LEVEL);
  items.forEach(item => {
    const { west, north, east, south } = edgesOf(item);
    index.add(west, north, east, south);
  });
  index.finish();
  return (box, margin) => {
    const { west, north, east, south } = edgesOf(box, margin);
    return index.search(west, north, east, south).map(found => items[found]);
  };
}

const CHAIN_LENGTH = 12;

function chainsOf(segments) {
  const chains = [];
  let chain = null;
  segments.forEach((segment, index) => {
    const { a, b } = segment;
    if (a !== segments[index - 1]?.b || chain.segments.length === CHAIN_LENGTH) {
      chain = { a: { x: a.x, y: a.y }, b: { x: a.x, y: a.y }, segments: [] };
      chains.push(chain);
    }
    chain.segments.push(segment);
    if (b.x < chain.a.x) chain.a.x = b.x;
    if (b.y < chain.a.y) chain.a.y = b.y;
    if (b.x > chain.b.x) chain.b.x = b.x;
    if (b.y > chain.b.y) chain.b.y = b.y;
  });
  return chains;
}

const spans = (one, other, low, high) => (one >= low || other >= low) && (one <= high || other <= high);

/**
 * As `nearbyIndex`, for segments that mostly follow on from each other. Indexing them in short chains makes the
 * index much quicker to build.
 *
 * @example segmentIndex(links)(around(door), 20) // the links that may be within 20 m of the door
 */
export function segmentIndex(segments) {
  const chainsNear = nearbyIndex(chainsOf(segments));
  return (box, margin) => {
    const { west, north, east, south } = edgesOf(box, margin);
    const isNear = ({ a, b }) => spans(a.x, b.x, west, east) && spans(a.y, b.y, north, south);
    return chainsNear(box, margin).flatMap(chain => chain.segments.filter(isNear));
  };
}

/** @example linksNear(around(door), 20) */
export const around = point => ({ a: point, b: point });
