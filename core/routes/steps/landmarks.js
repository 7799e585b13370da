import { listedPlaces } from "../../content/lookup.js";
import { oncePer } from "../../content/oncePer.js";
import { placeSpot, stopSpot } from "../../content/spots.js";
import { around, nearbyIndex } from "../../geometry/nearby.js";
import { TOUCH, apart, leastBy, lengthOf, partWay, segmentsOf, turnBetween } from "../../geometry/plane.js";
import { siteOf } from "../ground/site.js";
import { landmarkName, sightName } from "./names.js";

/** How far away, in metres, something can be and still be "at" a turn, beside the path, or seen ahead. */
const AT_TURN = 18;
const BESIDE = 30;
const AHEAD = 90;

/** From nearer than this a stop or car park is all around, and from farther than that no sign can be read. */
const UNDERFOOT = 4;
const FAR_OFF = 150;

const outdoorLandmarksNear = oncePer(content => {
  const { pointOf } = siteOf(content);
  const places = listedPlaces(content).filter(place => !place.buildingId);
  const stops = content.transport.filter(({ mode }) => mode === "bus" || mode === "tram");
  const spots = [...places.map(placeSpot), ...stops.map(stopSpot)];
  return nearbyIndex(spots.map(spot => ({ ...around(pointOf(spot)), name: sightName(spot) })));
});

/** Named buildings, outdoor places and stops that no building hides from a point, nearest first. */
function inSight(content, point, reach) {
  const site = siteOf(content);
  const buildings = site
    .buildingsNear(around(point), reach)
    .filter(landmarkName)
    .map(building => ({ name: landmarkName(building), a: point, b: site.nearestWall(building, point) }));
  const others = outdoorLandmarksNear(content)(around(point), reach).map(({ name, b }) => ({
    name,
    a: point,
    b,
    outdoors: true,
  }));
  return [...buildings, ...others]
    .filter(sight => apart(point, sight.b) <= reach && site.staysOutdoors(sight))
    .sort((one, other) => apart(point, one.b) - apart(point, other.b));
}

/** @example landmarkAt(content, junction, name => name !== "Car Park A") // "Outpatients" */
export const landmarkAt = (content, point, isWanted) =>
  inSight(content, point, AT_TURN).find(({ name }) => isWanted(name))?.name ?? null;

function pointAlong(legs, distance) {
  let left = distance;
  for (const leg of legs) {
    const metres = apart(leg.a, leg.b);
    if (left <= metres) return { leg, point: partWay(leg.a, leg.b, left / metres) };
    left -= metres;
  }
}

/**
 * Something that stands to one side of some legs, or of their first `metres`. Or null.
 *
 * @example landmarkBeside(content, legs, () => true) // { name: "Outpatients", side: "left" }
 */
export function landmarkBeside(content, legs, isWanted, metres = Infinity) {
  const sights = [0.5, 0.25, 0.75].flatMap(share => {
    const { leg, point } = pointAlong(legs, Math.min(metres, lengthOf(legs)) * share);
    return inSight(content, point, BESIDE).map(sight => ({ ...sight, angle: turnBetween(leg, sight) }));
  });
  const abreast = sights.filter(({ name, angle }) => isWanted(name) && Math.abs(Math.abs(angle) - 90) < 40);
  const nearest = leastBy(abreast, ({ a, b }) => apart(a, b));
  return nearest && { name: nearest.name, side: nearest.angle < 0 ? "left" : "right" };
}

/**
 * The named building that a heading points at, or null.
 *
 * @example landmarkAhead(content, upTheDrive) // "Main Building"
 */
export function landmarkAhead(content, { a, b }) {
  const sight = { a: partWay(a, b, 0.5), b: partWay(a, b, 1 + AHEAD / apart(a, b)) };
  const first = siteOf(content).wallCrossings(sight)[0];
  return (first && apart(a, first.point) <= FAR_OFF && landmarkName(first.building)) || null;
}

/**
 * The nearest thing in sight from the start of a leg, in any direction, with its angle from a heading. Or null.
 *
 * @example landmarkAround(content, firstLeg, upTheDrive, () => true) // { name: "Gatehouse", angle: 170 }
 */
export function landmarkAround(content, { a, b }, heading, isWanted) {
  const onePaceOn = partWay(a, b, Math.min(1, 1 / apart(a, b)));
  const isOfUse = sight => isWanted(sight.name) && (!sight.outdoors || apart(a, sight.b) > UNDERFOOT);
  const nearestWithin = reach => inSight(content, onePaceOn, reach).find(isOfUse);
  const sight = nearestWithin(BESIDE) ?? nearestWithin(FAR_OFF);
  return sight ? { name: sight.name, angle: turnBetween(heading, sight) } : null;
}

/**
 * The building that an outdoor leg passes under or through, or null. Clipping a corner does not count.
 *
 * @example buildingOver(content, legThroughArch).name // "Gatehouse"
 */
export function buildingOver(content, leg) {
  const site = siteOf(content);
  const crossings = site.wallCrossings(leg);
  const parts = segmentsOf([leg.a, ...crossings.map(({ point }) => point), leg.b]);
  const middles = parts.map(({ a, b }) => partWay(a, b, 0.5));
  const isUnder = building => point => site.holds(building, point) && site.metresFromWall(building, point) > TOUCH;
  return crossings.find(({ building }) => middles.some(isUnder(building)))?.building ?? null;
}
