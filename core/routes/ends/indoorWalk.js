import { TOUCH, apart, leastBy, metresFrom, nearestOn } from "../../geometry/plane.js";
import { cheapestLinks } from "../graph.js";
import { siteOf } from "../ground/site.js";
import { linkBetween, networkOf } from "../network.js";
import { overlayOn } from "../overlay.js";
import { ANY_TIME, allowedBy } from "../rules.js";

/** A room or door within this many metres of a corridor opens onto it. */
const OPENS_ONTO = 5;

/** To two points that are both off them, corridors are of use when they leave less than this share to be guessed. */
const MOST_GUESSED = 0.75;

/**
 * The link across a building where the map shows no corridor.
 *
 * @example guessAcross(outpatients, frontDoor, eyeClinic) // { a, b, metres: 30, path: null, indoors: true, … }
 */
export const guessAcross = (building, a, b) => ({ ...linkBetween(a, b), indoors: true, building });

/** A room at a junction opens onto every corridor there, so that closing one does not cut it off. */
function corridorFoot(corridors, point) {
  const link = leastBy(corridors, each => metresFrom(each, point));
  const nearest = nearestOn(link, point);
  const foot = [link.a, link.b].find(end => end.links.length > 1 && apart(end, nearest) <= TOUCH) ?? nearest;
  return { link, foot, metres: apart(foot, point) };
}

/**
 * The links between two points of one building: its mapped corridors where they help, and guesses for the rest. When
 * the rules bar those corridors, it is null if both points open onto them, and otherwise a guess marked `doubtful`.
 *
 * @example indoorWalk(content, mainBuilding, reception, xRay, rules).map(link => link.path?.id)
 * // [undefined, "main-corridor", undefined]
 */
export function indoorWalk(content, building, from, to, rules) {
  const straight = guessAcross(building, from, to);
  const corridors = networkOf(content).corridors.filter(link => link.building === building);
  if (!corridors.length) return [straight];
  const feet = [from, to].map(point => corridorFoot(corridors, point));
  const mostGuessed = straight.metres * (feet.some(({ metres }) => metres <= TOUCH) ? 1 : MOST_GUESSED);
  if (feet[0].metres + feet[1].metres >= mostGuessed) return [straight];

  const overlay = overlayOn(siteOf(content));
  const [start, goal] = feet.map(({ link, foot }) => overlay.stopAt(link, foot));
  const corridorsAt = node => overlay.linksAt(node).filter(link => link.building === building);
  const search = someRules => cheapestLinks(allowedBy(someRules, corridorsAt), start, goal, link => link.metres);
  const gap = (a, b) => (apart(a, b) > TOUCH ? [guessAcross(building, a, b)] : []);

  const mapped = search(rules);
  if (mapped) return [...gap(from, start), ...mapped, ...gap(goal, to)];
  if (!search(ANY_TIME)) return [straight];
  return feet.every(({ metres }) => metres <= OPENS_ONTO) ? null : [{ ...straight, doubtful: true }];
}
