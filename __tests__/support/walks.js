import { findSpot } from "../../core/content/spots.js";
import { flatGround } from "../../core/geometry/flatGround.js";
import { boundsOf, isInside } from "../../core/geometry/outlines.js";
import { readHours } from "../../core/hours/readHours.js";
import { findWalk } from "../../core/routes/findWalk.js";
import { WEDNESDAY_MORNING, box, lineThrough, pointAt, riverside } from "./riverside.js";

// Small campuses for trying walks on. Positions are [x, y], in metres east and south.

export const NIGHT = Date.parse("2027-01-06T23:00:00Z");
export const DAYTIME = { hours: "Daily 07:00-19:00", schedule: readHours("Daily 07:00-19:00") };

/** @example way("ramp", "0,0 20,0 20,10") */
export function way(id, points, more) {
  const line = lineThrough(...points.split(" ").map(point => point.split(",").map(Number)));
  return { id, kind: "footway", line, wheelchair: true, ...more };
}

export const block = (id, area, more) => ({ id, name: `${id} Block`, outline: box(...area), ...more });
export const doorOf = (buildingId, id, at, more) => ({
  id,
  buildingId,
  kind: "public",
  wheelchair: true,
  ...pointAt(...at),
  ...more,
});
export const placeAt = (id, at, more) => ({ id, name: id, category: "clinic", ...pointAt(...at), ...more });
export const closing = (...closes) => ({
  id: "works",
  title: "Building works",
  startsAt: "2027-01-01T00:00:00Z",
  closes,
});

/** A street from the gate eastwards, and north of it the clinic in A Block, which has no doors until given some. */
export const STREET = way("street", "0,100 100,100 160,100 300,100");
export const A_BLOCK = block("A", [80, 20, 40, 40]);
export const GATE = placeAt("gate", [0, 100], { category: "parking" });
export const CLINIC = placeAt("clinic", [100, 45], { buildingId: "A", floor: "Ground" });

export const sketch = parts =>
  riverside({
    ...{ buildings: [A_BLOCK], places: [GATE, CLINIC], paths: [STREET] },
    ...{ doors: [], alerts: [], transport: [], videos: [] },
    ...parts,
  });

/** Ends are refs or positions. */
export function walkOn(content, from, to, options) {
  const spot = end => findSpot(content, Array.isArray(end) ? lineThrough(end)[0].join(",") : end);
  return findWalk(content, spot(from), spot(to), { at: WEDNESDAY_MORNING, ...options });
}

const ground = flatGround(pointAt(0, 0));

export const positionsOf = line => line.map(point => ground.toMetres(...point).map(metres => Math.round(metres) + 0));
export const endOf = walk => positionsOf(walk.line).at(-1);
export const textsOf = walk => walk.steps.map(step => step.text);

/** How many metres of a line lie in a building, sampled every quarter of a metre. */
export function metresInside(line, building) {
  const { toMetres } = flatGround({ lat: line[0][0], lng: line[0][1] });
  const { north, south, east, west } = boundsOf(building.outline);
  let inside = 0;
  line.slice(1).forEach((to, index) => {
    const from = line[index];
    const span = boundsOf([from, to]);
    if (span.south > north || span.north < south || span.west > east || span.east < west) return;
    const [[x1, y1], [x2, y2]] = [toMetres(...from), toMetres(...to)];
    const samples = Math.hypot(x2 - x1, y2 - y1) * 4;
    for (let sample = 0.5; sample < samples; sample++) {
      const [lat, lng] = from.map((degrees, axis) => degrees + ((to[axis] - degrees) * sample) / samples);
      if (isInside({ lat, lng }, building)) inside += 0.25;
    }
  });
  return inside;
}
