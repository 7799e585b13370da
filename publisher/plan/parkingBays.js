const BAY = { width: 2.6, depth: 4.8 };
const AISLE_METRES = 6;
const MAX_METRES = 1000;

function longestSide(ring) {
  const sides = ring.slice(1).map(([x, y], index) => [x - ring[index][0], y - ring[index][1]]);
  return sides.reduce((best, side) => (Math.hypot(...side) > Math.hypot(...best) ? side : best));
}

/** Where rows of bays start and end across a car park: one along each side, and back-to-back pairs between aisles. */
function rowsAcross(metres) {
  if (metres < BAY.depth * 1.5) return [[0, metres]];
  if (metres < BAY.depth * 2 + AISLE_METRES / 2) return [[0, BAY.depth]];
  const aisles = Math.max(1, Math.floor(metres / (BAY.depth * 2 + AISLE_METRES)));
  const spines = Array.from({ length: aisles + 1 }, (_, index) => (metres * index) / aisles);
  return spines.map(spine => [spine - BAY.depth, spine + BAY.depth]);
}

/** The lines between a car park's bays, square to its longest side, to be clipped to it. They only suggest a layout. */
export function parkingBays(ring, scale) {
  const [dx, dy] = longestSide(ring);
  const angle = Math.atan2(dy, dx);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const extent = measure => {
    const values = ring.map(point => measure(...point) / scale);
    return [Math.min(...values), Math.max(...values) - Math.min(...values)];
  };
  const [start, length] = extent((x, y) => x * cos + y * sin);
  const [side, breadth] = extent((x, y) => y * cos - x * sin);
  if (Math.max(length, breadth) > MAX_METRES) return [];

  const toPixels = (along, across) => [(along * cos - across * sin) * scale, (along * sin + across * cos) * scale];
  const bays = Math.round(length / BAY.width);
  const marks = Array.from({ length: bays - 1 }, (_, index) => start + (length * (index + 1)) / bays);
  return rowsAcross(breadth).flatMap(row => marks.map(along => row.map(across => toPixels(along, side + across))));
}
