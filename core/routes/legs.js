import { segmentsOf } from "../geometry/plane.js";
import { lineWithin } from "./ground/corners.js";

const TOO_SHORT_TO_DRAW = 0.02;

/**
 * A course's links as they are drawn. A guess across a building bends round its corners, and whatever the map does not
 * vouch for is `approximate`.
 *
 * @example legsOf(site, course).at(-1) // { a, b, path: null, approximate: true, … }
 */
export function legsOf(site, { links, wayIn }) {
  const legs = links
    .filter(link => link.metres > TOO_SHORT_TO_DRAW)
    .flatMap(link => {
      const bent = link.indoors && !link.path && lineWithin(site, link.building, link.a, link.b);
      return (bent ? segmentsOf(bent) : [link]).map(({ a, b }) => ({ ...link, a, b, approximate: !link.path }));
    });
  if (wayIn.kind === "wall" && legs.length) legs.at(-1).approximate = true;
  return legs;
}

/**
 * Splits legs wherever their key changes.
 *
 * @example runsOf(legs, leg => leg.indoors) // [[outdoors, outdoors], [corridor], [outdoors]]
 */
export function runsOf(legs, keyOf) {
  const runs = [];
  legs.forEach((leg, index) => {
    if (index && keyOf(leg) === keyOf(legs[index - 1])) runs.at(-1).push(leg);
    else runs.push([leg]);
  });
  return runs;
}
