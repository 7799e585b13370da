// A course is a walk before it is drawn or worded: { from, to, wayOut, wayIn, links, seconds }. Its `links` are
// those to draw, and its `seconds` count the walk indoors at each end too.

/** An unhurried pace. */
export const METRES_A_SECOND = 1;

/** Corridors that the map does not show are longer than the straight line, by about this much. */
const INDOOR_WINDING = 1.4;

/** @example wholeMinutes(130) // 3 */
export const wholeMinutes = seconds => Math.max(1, Math.ceil(Math.round(seconds) / 60));

const metresWalked = link => (link.indoors && !link.path ? link.metres * INDOOR_WINDING : link.metres);
const secondsAlong = links => links.reduce((sum, link) => sum + metresWalked(link), 0) / METRES_A_SECOND;

/**
 * The time from an end to one of its ways in, with any change of floor.
 *
 * @example secondsInside(eyeClinicByMainDoor) // 95
 */
export const secondsInside = ({ inside, floors }) => secondsAlong(inside) + floors.seconds;

/**
 * The corridors to draw from an end to its way in. A line stops at an outside door, but a link corridor has none to
 * stop at, so there the line runs as near to the end as the map shows.
 *
 * @example drawnInside(byTowerLink).map(link => link.path.id) // ["main-corridor", "tower-link"]
 */
export const drawnInside = ({ kind, inside }) =>
  kind === "link" ? inside.filter((link, index) => index > 0 || link.path) : [];

const backAlong = links => links.map(link => ({ ...link, a: link.b, b: link.a })).reverse();

/**
 * The course between two ends, by the links from one's way out to the other's way in.
 *
 * @example courseBy({ from, wayOut, links, wayIn, to }).seconds // 264
 */
export function courseBy({ from, wayOut, links, wayIn, to }) {
  const drawn = [...drawnInside(wayOut), ...links, ...backAlong(drawnInside(wayIn))];
  const seconds = secondsInside(wayOut) + secondsAlong(links) + secondsInside(wayIn);
  return { from, to, wayOut, wayIn, links: drawn, seconds };
}

/**
 * The doors and lifts that a course goes through, in order.
 *
 * @example doorsOn(course).map(door => door.id) // ["b3-main", "b3-lift"]
 */
export function doorsOn({ wayOut, links, wayIn }) {
  const doors = [...wayOut.inside, wayOut, ...links, wayIn, ...backAlong(wayIn.inside)].flatMap(each => each.doors);
  return [...new Set([wayOut.floors.lift, ...doors, wayIn.floors.lift])].filter(Boolean);
}

/**
 * The paths, doors and lifts that a course depends on.
 *
 * @example partsOf(course).map(part => part.id) // ["drive", "main-walk", "b3-main", "b3-lift"]
 */
export function partsOf(course) {
  const links = [...course.wayOut.inside, ...course.links, ...course.wayIn.inside];
  return [...new Set(links.flatMap(link => link.path ?? link.beside)), ...doorsOn(course)];
}
