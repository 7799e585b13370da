import { aStar } from "ngraph.path";
import { apart, leastBy, segmentsOf } from "./ground/plane.js";

// A graph is a function from a node, which is a point, to its links. A link is a segment between two nodes, and can be
// walked either way.

const farEnd = (link, node) => (link.a === node ? link.b : link.a);

/**
 * The cheapest links from one node to another, each turned to face the way it is walked, or null when there are none.
 * No link may cost less than its length.
 *
 * @example cheapestLinks(node => node.links, gate, door, link => link.metres).at(-1).b === door // true
 */
export function cheapestLinks(linksAt, start, goal, costOf) {
  const wrapped = new Map();
  const getNode = id => wrapped.get(id) ?? wrapped.set(id, { id }).get(id);

  // ngraph.path reads a graph through these two methods alone. Handing it a view lets one network serve every search,
  // and keeps barred links out of its sight: its own `blocked` option still reports a goal that lies beyond them.
  const view = {
    getNode,
    forEachLinkedNode: (node, visit) => linksAt(node).forEach(link => visit(getNode(farEnd(link, node)), link)),
  };
  const finder = aStar(view, { distance: (_to, _from, link) => costOf(link), heuristic: ({ id }) => apart(id, goal) });
  const nodes = finder.find(start, goal).map(({ id }) => id);
  if (!nodes.length) return null;

  return segmentsOf(nodes.reverse()).map(({ a, b }) => {
    const sideBySide = linksAt(a).filter(link => farEnd(link, a) === b);
    return { ...leastBy(sideBySide, costOf), a, b };
  });
}

/**
 * Every node that can be reached from some others.
 *
 * @example reachedFrom(node => node.links, [gate]).has(door) // true
 */
export function reachedFrom(linksAt, starts) {
  const reached = new Set(starts);
  reached.forEach(node => linksAt(node).forEach(link => reached.add(farEnd(link, node))));
  return reached;
}

/**
 * The nodes of the connected part that has the most metres of outdoor path.
 *
 * @example largestPart(node => node.links, nodes).has(gate) // true
 */
export function largestPart(linksAt, nodes) {
  const seen = new Set();
  const parts = [];
  for (const start of nodes) {
    if (seen.has(start)) continue;
    const part = { nodes: reachedFrom(linksAt, [start]), metres: 0 };
    const measure = link => (part.metres += link.indoors ? 0 : link.metres);
    part.nodes.forEach(node => {
      seen.add(node);
      linksAt(node).forEach(measure);
    });
    parts.push(part);
  }
  return leastBy(parts, part => -part.metres)?.nodes ?? new Set();
}
