import { oncePer } from "../../core/content/oncePer.js";
import { metresBetween } from "../../core/geometry/flatGround.js";
import { heartOf, isInside } from "../../core/geometry/outlines.js";
import { leastBy } from "../../core/geometry/plane.js";
import { between, squareMetres, toPair, toPoint } from "../geometry/shapes.js";
import { groupBy } from "./groupBy.js";

/** A boundary in more pieces than this is too broken to guess at. */
const MAX_GAPS = 50;

const isClosed = nodes => nodes[0] === nodes.at(-1);

/** Joins runs that share an end, whichever way round each was drawn. */
function chainsOf(runs) {
  const unused = new Set(runs);
  const atEnd = groupBy(runs, run => [run[0], run.at(-1)]);
  const extend = chain => {
    while (!isClosed(chain)) {
      const next = atEnd.get(chain.at(-1)).find(run => unused.has(run));
      if (!next) break;
      unused.delete(next);
      for (const node of (next[0] === chain.at(-1) ? next : next.toReversed()).slice(1)) chain.push(node);
    }
    return chain;
  };
  return runs.flatMap(run => (unused.delete(run) ? [extend(extend(run.toReversed()).reverse())] : []));
}

/** Makes rings of open chains, by a straight line from each open end to the nearest other one. */
function bridgeGaps(chains) {
  if (chains.length > MAX_GAPS) return [];
  const left = new Set(chains.toSorted((a, b) => b.length - a.length));
  const rings = [];
  for (let ring of left) {
    left.delete(ring);
    while (!isClosed(ring)) {
      const gap = end => metresBetween(ring.at(-1), end.node);
      const ends = [...left].flatMap(chain => [chain[0], chain.at(-1)].map(node => ({ node, chain })));
      const ownStart = { node: ring[0], chain: [ring[0]] };
      const { node, chain } = leastBy([ownStart, ...ends], gap);
      left.delete(chain);
      ring = ring.concat(chain[0] === node ? chain : chain.toReversed());
    }
    rings.push(ring);
  }
  return rings;
}

function runsByRole(element) {
  if (element.type === "way") return { outer: element.runs, inner: [] };
  const members = ["multipolygon", "boundary"].includes(element.tags.type) ? (element.members ?? []) : [];
  const runs = isInner => members.flatMap(each => ((each.role === "inner") === isInner && each.element.runs) || []);
  return { outer: runs(false), inner: runs(true) };
}

function assemble(element, mend) {
  const { outer, inner } = runsByRole(element);
  const ringsOf = runs => {
    const chains = chainsOf(runs);
    const rings = [...chains.filter(isClosed), ...mend(chains.filter(chain => !isClosed(chain)))];
    return rings.map(ring => ({ outline: ring.map(toPair), courtyards: [] })).filter(ring => squareMetres(ring) > 0.5);
  };
  const shapes = ringsOf(outer).sort((a, b) => squareMetres(b) - squareMetres(a));
  const solids = shapes.map(({ outline }) => ({ outline }));
  for (const { outline } of ringsOf(inner)) {
    const around = solids.findLastIndex(solid => outline.every(point => isInside(toPoint(point), solid)));
    shapes[around]?.courtyards.push(outline);
  }
  return shapes;
}

/** The areas that a closed way or a multipolygon covers, largest first, as { outline, courtyards } of closed rings. */
export const shapesOf = oncePer(element => assemble(element, () => []));

/** The same for a boundary, which is worth having even when its ends do not meet. */
export const mendedShapesOf = element => assemble(element, bridgeGaps);

/** One point that stands for an element, or undefined when the export holds none of it. */
export function positionOf(element) {
  if (element.type === "node") return { lat: element.lat, lng: element.lng };
  const [shape] = shapesOf(element);
  if (shape) return heartOf(shape);
  const run = element.runs?.[0];
  return run && between(run[(run.length - 1) >> 1], run[run.length >> 1], 0.5);
}

/** The corners of an area, or the position of anything else. */
export function cornersOf(element) {
  const [shape] = shapesOf(element);
  return shape ? shape.outline.map(toPoint) : [positionOf(element)].filter(Boolean);
}
