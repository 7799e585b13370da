import { TOUCH, apart, lengthOf, segmentsOf, touches } from "../geometry/plane.js";
import { linkBetween } from "./network.js";

const SAME_POINT = 0.3;
const MAPPED_PATHS = { linksAt: node => node.links ?? [], stopsOn: link => [link.a, link.b] };

/**
 * Links laid over the mapped paths, or over another overlay, which is left as it was.
 *
 * @example const overlay = overlayOn(site);
 * overlay.linksAt(overlay.attach(joinOfBusStop)) // the link from the stop to its path
 */
export function overlayOn(site, beneath = MAPPED_PATHS) {
  const links = new Map();
  const stops = new Map();
  const linksAt = node => links.get(node) ?? beneath.linksAt(node);
  const stopsOn = link => stops.get(link) ?? beneath.stopsOn(link);

  function add(link) {
    for (const node of [link.a, link.b]) links.set(node, [...linksAt(node), link]);
  }

  /** A point at a junction belongs to every path there, so it is the junction's own node. */
  function stopAt(link, point) {
    const known = stopsOn(link).find(stop => apart(stop, point) <= SAME_POINT);
    if (known) return known;
    const node = { x: point.x, y: point.y };
    for (const other of stopsOn(link)) {
      const part = linkBetween(node, other, link.path);
      add({ ...part, building: link.building, doors: link.doors.filter(door => touches(part, site.pointOf(door))) });
    }
    stops.set(link, [...stopsOn(link), node]);
    return node;
  }

  /** Lays a join's gap, and returns the node at its outer end. A gap too short to matter is left out. */
  function attach({ link, gap, beside }) {
    const stop = stopAt(link, gap.at(-1));
    if (lengthOf(segmentsOf(gap)) <= TOUCH) return stop;
    const nodes = [...gap.slice(0, -1).map(({ x, y }) => ({ x, y })), stop];
    for (const { a, b } of segmentsOf(nodes)) add({ ...linkBetween(a, b), beside });
    return nodes[0];
  }

  return { linksAt, stopsOn, stopAt, add, attach };
}
