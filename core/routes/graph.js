import { aStar } from "ngraph.path";
import { apart, leastBy, segmentsOf } from "../geometry/plane.js";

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
  // ngraph.path reads a graph through these two methods alone. Handing it a view lets one network serve every search,
  // and keeps barred links out of its sight: its own `blocked` option still reports a goal that lies beyond them. As
  // it does not promise to take a view, its version is pinned.
  const goalNode = { id: goal };
  const getNode = id => (id === goal ? goalNode : { id });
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
 * Every node that can be reached from some others. `onLink` hears of each link on the way, once from each end.
 *
 * @example reachedFrom(node => node.links, [gate]).has(door) // true
 */
export function reachedFrom(linksAt, starts, onLink) {
  const reached = new Set(starts);
  reached.forEach(node => {
    const links = linksAt(node);
    for (let index = 0; index < links.length; index++) {
      reached.add(farEnd(links[index], node));
      onLink?.(links[index]);
    }
  });
  return reached;
}

/**
 * The nodes of the connected part that has the most metres of outdoor path.
 *
 * @example largestPart(node => node.links, nodes).has(gate) // true
 */
export function largestPart(linksAt, nodes) {
  const smaller = new Set();
  let largest = { part: new Set(), metres: -1 };
  nodes.forEach(start => {
    if (largest.part.has(start) || smaller.has(start)) return;
    let metres = 0;
    const part = reachedFrom(linksAt, [start], link => (metres += link.indoors ? 0 : link.metres));
    (metres > largest.metres ? largest.part : part).forEach(node => smaller.add(node));
    if (metres > largest.metres) largest = { part, metres };
  });
  return largest.part;
}
