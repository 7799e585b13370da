import { oncePer } from "../../core/content/oncePer.js";
import { metresBetween } from "../../core/geometry/flatGround.js";
import { between } from "../geometry/shapes.js";
import { groupBy } from "./groupBy.js";
import { endsOf, isNamedStreet, streetFinder } from "./streetNetwork.js";
import { isRestricted } from "./tags.js";
import { tellApart } from "./tellApart.js";

/** A boundary is often drawn along a street, which then strays in and out of it without leading anywhere. */
const STRAYS_METRES = 8;
const LEADS_IN_METRES = 10;
const FOLLOWED_METRES = 40;
const ON_THE_LINE_METRES = 0.5;
const STREET_METRES = 60;

/** Crossings closer than this are one entrance to a visitor: two lanes, or a road and its pavements. */
const APART_METRES = { byCar: 50, onFoot: 120 };

const isPublicStreet = link => isNamedStreet(link) && link.way.tags.highway !== "service";

const isForCars = ({ type, way: { tags } }, inward) =>
  type === "road" &&
  !isRestricted(tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access) &&
  tags.service !== "emergency_access" &&
  tags.oneway !== (inward ? "-1" : "yes");

function crossingPoint(outer, inner, isWithin) {
  if (metresBetween(outer, inner) < ON_THE_LINE_METRES) return { lat: inner.lat, lng: inner.lng };
  const middle = between(outer, inner, 0.5);
  return isWithin(middle) ? crossingPoint(outer, middle, isWithin) : crossingPoint(middle, inner, isWithin);
}

function findCrossings(links, grounds) {
  const linksAt = groupBy(links, endsOf);
  const isDeeperThan = (metres, point) => grounds.holds(point) && grounds.metresToEdge(point, metres) === Infinity;
  const slack = point => (linksAt.get(point)?.some(isPublicStreet) ? STRAYS_METRES : ON_THE_LINE_METRES);
  const isWithin = oncePer(point => isDeeperThan(slack(point), point));

  const streetOutside = streetFinder(links.filter(link => !endsOf(link).some(isWithin)));

  const leadsOut = ({ link, outer }) => isPublicStreet(link) || linksAt.get(outer).length > 1;

  function leadsIn(crossing) {
    const reached = new Set([crossing.inner]);
    for (const node of reached) {
      if (isDeeperThan(LEADS_IN_METRES, node)) return true;
      if (metresBetween(crossing, node) > FOLLOWED_METRES) continue;
      for (const next of linksAt.get(node).flatMap(endsOf).filter(isWithin)) reached.add(next);
    }
    return false;
  }

  return links
    .filter(link => link.type !== "corridor" && isWithin(link.from) !== isWithin(link.to))
    .map(link => {
      const [outer, inner] = isWithin(link.to) ? endsOf(link) : endsOf(link).reverse();
      const mode = isForCars(link, inner === link.to) ? "byCar" : "onFoot";
      const point = crossingPoint(outer, inner, isWithin);
      const comesFromOutside = isPublicStreet(link) && grounds.metresAway(outer, LEADS_IN_METRES) === Infinity;
      const street = comesFromOutside ? link.way.tags.name : streetOutside(point, STREET_METRES);
      return { link, outer, inner, mode, street, ...point };
    })
    .filter(crossing => crossing.street && leadsOut(crossing) && leadsIn(crossing));
}

const rank = ({ mode, link }) =>
  (mode === "byCar" ? 0 : 4) + (link.type === "steps" ? 2 : 0) + (link.way.tags.service ? 1 : 0);

function notesFor({ mode, link }) {
  if (link.type === "steps") return "On foot, by steps.";
  return mode === "byCar" ? "By road." : "On foot.";
}

/** Where ways that the public may use cross the boundary from a named street and lead into the grounds, roads first. */
export function findEntrances(links, grounds) {
  if (!grounds.isBounded) return [];
  const chosen = [];
  for (const crossing of findCrossings(links, grounds).sort((a, b) => rank(a) - rank(b))) {
    const { link, outer, inner, mode, street, lat, lng } = crossing;
    if (chosen.some(other => metresBetween(other, crossing) < APART_METRES[mode])) continue;
    const node = metresBetween(crossing, outer) < metresBetween(crossing, inner) ? outer : inner;
    const id = `${outer.id}-${inner.id}`;
    const wayIn = link.way.tags.name !== street && link.way.tags.name;
    chosen.push({ id, name: `${street} entrance`, street, wayIn, notes: notesFor(crossing), lat, lng, node });
  }
  return tellApart(chosen, [entrance => entrance.wayIn]);
}
