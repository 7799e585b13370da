import { metresBetween } from "../../core/geometry/flatGround.js";
import { nearestFinder } from "../geometry/finders.js";
import { toPair } from "../geometry/shapes.js";
import { groupBy } from "./groupBy.js";
import createGraph from "ngraph.graph";
import pathSearch from "ngraph.path";

export const endsOf = link => [link.from, link.to];

export const linkFinder = links => nearestFinder(links, link => [endsOf(link).map(toPair)]);

export const isNamedStreet = link => link.type === "road" && Boolean(link.way.tags.name);

/** Makes a function of a point and a reach in metres, which gives the name of the nearest street in reach. */
export function streetFinder(links) {
  const nearest = linkFinder(links.filter(isNamedStreet));
  return (point, reach) => nearest(point, reach)?.item.way.tags.name;
}

export const nearestTo = (point, candidates) =>
  candidates.toSorted((a, b) => metresBetween(point, a) - metresBetween(point, b));

/** The links in groups, within each of which one can walk from any link to any other. */
export function connectedParts(links) {
  const unvisited = groupBy(links, endsOf);
  const parts = [];
  for (const [first] of unvisited.values()) {
    const part = new Set([first]);
    for (const link of part) {
      for (const node of endsOf(link)) {
        unvisited.get(node)?.forEach(next => part.add(next));
        unvisited.delete(node);
      }
    }
    parts.push([...part]);
  }
  return parts;
}

/** Makes a function that gives the links of the shortest walk between two nodes, or null when there is none. */
export function walkFinder(links) {
  const graph = createGraph();
  for (const node of new Set(links.flatMap(endsOf))) graph.addNode(node.id, node);
  for (const link of links) graph.addLink(link.from.id, link.to.id, link);
  const search = pathSearch.nba(graph, {
    distance: (_from, _to, { data }) => data.metres,
    heuristic: (from, to) => metresBetween(from.data, to.data),
  });
  const linkBetween = (a, b) => (graph.getLink(a.id, b.id) ?? graph.getLink(b.id, a.id)).data;
  return (from, to) => {
    if (from === to) return [];
    const nodes = graph.hasNode(from.id) && graph.hasNode(to.id) ? search.find(from.id, to.id) : [];
    return nodes.length ? nodes.slice(1).map((node, index) => linkBetween(nodes[index], node)) : null;
  };
}

export const lengthOf = links => links.reduce((sum, link) => sum + link.metres, 0);
