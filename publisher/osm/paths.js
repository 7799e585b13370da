import { oncePer } from "../../core/content/oncePer.js";
import { metresBetween } from "../../core/geometry/flatGround.js";
import { groupBy } from "./groupBy.js";
import { connectedParts, endsOf, lengthOf, linkFinder, nearestTo, walkFinder } from "./streetNetwork.js";

/** Wide enough to take in the streets along the boundary and their far pavements. */
const SURROUNDS_METRES = 30;
const STOP_TO_PATH_METRES = 60;
const ENTRANCES_TRIED = 3;

const avoidsSteps = link => link.type !== "steps" && link.wheelchair !== "no";

/** Joins each way's links into as few lines as they allow. A way's first line has the way's own id. */
function toPaths(links) {
  return [...groupBy(links, link => [link.way])].flatMap(([{ id, tags }, own]) => {
    const paths = [];
    for (const { from, to, type, wheelchair } of own) {
      const last = paths.at(-1);
      if (last?.nodes.at(-1) === from && last.wheelchair === wheelchair) last.nodes.push(to);
      else paths.push({ id: last ? `${id}-${paths.length + 1}` : id, tags, type, wheelchair, nodes: [from, to] });
    }
    return paths;
  });
}

/**
 * The paths on and around the grounds, with the streets that join their parts and entrances and lead to the stops, by
 * the shortest way and by the shortest without steps. `metresFrom` gives each stop's walk to its nearest entrance,
 * where it has one.
 */
export function choosePaths(links, { grounds, stops, entrances }) {
  const isClose = oncePer(node => grounds.metresAway(node, SURROUNDS_METRES) < Infinity);
  const isOwn = link => endsOf(link).some(grounds.isBounded ? grounds.holds : isClose);
  const close = links.filter(link => endsOf(link).some(isClose));
  const ownParts = connectedParts(close).filter(part => part.some(isOwn));
  const kept = new Set(ownParts.flat());
  const metresFrom = new Map();
  if (!kept.size) return { paths: [], metresFrom };

  const ownLength = oncePer(part => lengthOf(part.filter(isOwn)));
  const [network] = connectedParts(links).sort((a, b) => ownLength(b) - ownLength(a));
  const innermost = part => nearestTo(grounds.centre, part.filter(isOwn).flatMap(endsOf))[0];
  const hub = innermost(network);
  const finders = [walkFinder(network), walkFinder(network.filter(avoidsSteps))];

  function keepWalk(from, to) {
    const walks = finders.map(find => find(from, to));
    walks.forEach(walk => walk?.forEach(link => kept.add(link)));
    return walks[0] ? lengthOf(walks[0]) : Infinity;
  }

  for (const part of ownParts) keepWalk(innermost(part), hub);
  for (const entrance of entrances) {
    for (const { node } of nearestTo(entrance, entrances).slice(1, 1 + ENTRANCES_TRIED)) keepWalk(entrance.node, node);
  }

  const nearestLink = linkFinder(network);
  for (const stop of stops) {
    const link = nearestLink(stop, STOP_TO_PATH_METRES)?.item;
    if (!link) continue;
    kept.add(link);
    keepWalk(link.from, hub);
    const tried = nearestTo(stop, entrances).slice(0, ENTRANCES_TRIED);
    const walks = tried.flatMap(({ node }) => endsOf(link).map(end => metresBetween(stop, end) + keepWalk(end, node)));
    if (Math.min(...walks) < Infinity) metresFrom.set(stop, Math.min(...walks));
  }
  return { paths: toPaths(links.filter(link => kept.has(link))), metresFrom };
}
