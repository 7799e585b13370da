import { modeLabel } from "../../core/content/categories.js";
import { metresBetween } from "../../core/geometry/flatGround.js";
import { positionOf } from "./elementShapes.js";
import { groupBy } from "./groupBy.js";
import { lookUp, nameOf, valuesOf } from "./tags.js";
import { tellApart } from "./tellApart.js";

const REACH_METRES = { bus: 300, tram: 400, train: 1000 };
const MOST_OFF_THE_GROUNDS = 10;
const SAME_STOP_METRES = 60;

const ROUTE_MODES = {
  bus: "bus",
  trolleybus: "bus",
  coach: "bus",
  tram: "tram",
  light_rail: "tram",
  train: "train",
  subway: "train",
  monorail: "train",
};

const isStation = tags => ["station", "halt"].includes(tags.railway);

const isStop = ({ tags }) =>
  tags.disused !== "yes" &&
  (["platform", "stop_position"].includes(tags.public_transport) ||
    tags.highway === "bus_stop" ||
    tags.amenity === "bus_station" ||
    tags.railway === "tram_stop" ||
    isStation(tags));

/** A railway's platforms have no mode here: its station stands for them. */
function modesOf(tags, routes) {
  if (isStation(tags)) return [["light_rail", "tram"].includes(tags.station) ? "tram" : "train"];
  const served = Object.keys(ROUTE_MODES).filter(kind => tags[kind] === "yes" || routes.some(it => it.route === kind));
  const modes = new Set(served.map(kind => ROUTE_MODES[kind]));
  if (tags.highway === "bus_stop" || tags.amenity === "bus_station") modes.add("bus");
  if (tags.railway === "tram_stop") modes.add("tram");
  return ["bus", "tram"].filter(mode => modes.has(mode));
}

function toStops(element, relationsOf) {
  const { id, tags } = element;
  const area = relationsOf(element).find(relation => relation.tags.public_transport === "stop_area");
  const served = isStation(tags) && area ? area.members.map(member => member.element) : [element];
  const routes = served.flatMap(relationsOf).flatMap(each => (lookUp(ROUTE_MODES, each.tags.route) ? each.tags : []));
  const position = positionOf(element);
  return (position ? modesOf(tags, routes) : []).map(mode => {
    const own = routes.filter(({ route }) => (ROUTE_MODES[route] === "bus") === (mode === "bus"));
    return {
      id: `${id}-${mode}`,
      mode,
      name: nameOf(tags) || (area ? nameOf(area.tags) : ""),
      stand: tags.local_ref ?? (tags.ref?.length <= 2 ? tags.ref : undefined),
      towards: tags.towards,
      routes: [...valuesOf(tags.route_ref), ...own.flatMap(route => valuesOf(route.ref))],
      isOnTheTrack:
        tags.public_transport === "stop_position" || (tags.railway === "tram_stop" && !tags.public_transport),
      isNode: element.type === "node",
      ...position,
    };
  });
}

/** One stop is mapped up to three times: as a pole, as a platform, and as the point on the road where vehicles halt. */
function mergeDoubles(stops) {
  const form = stop => (stop.isOnTheTrack ? 2 : stop.isNode ? 0 : 1);
  const agree = (a, b) => !a || !b || a === b;
  const merged = [];
  for (const stop of stops.toSorted((a, b) => form(a) - form(b))) {
    const metres = other => metresBetween(stop, other);
    const [same] = merged
      .filter(other => form(other) < form(stop) && other.mode === stop.mode && metres(other) < SAME_STOP_METRES)
      .filter(other => agree(other.name, stop.name) && agree(other.stand, stop.stand))
      .sort((a, b) => metres(a) - metres(b));
    if (same) {
      for (const key of ["name", "stand", "towards"]) same[key] ||= stop[key];
      same.routes.push(...stop.routes);
    } else merged.push(stop);
  }
  return merged;
}

function describe(stop, nearestStreet) {
  const street = nearestStreet(stop, SAME_STOP_METRES);
  const plain = stop.mode === "train" ? "Station" : `${modeLabel(stop.mode)} stop`;
  return {
    ...stop,
    name: stop.name || (street ? `${plain} on ${street}` : plain),
    routes: [...new Set(stop.routes)].sort(new Intl.Collator("en", { numeric: true }).compare),
  };
}

/** The stops on the grounds and the nearest ones around them, nearest first. */
export function findStops(elements, { grounds, nearestStreet }) {
  const relations = groupBy(elements, ({ members = [] }) => members.map(member => member.element));
  const inReach = elements
    .filter(isStop)
    .flatMap(element => toStops(element, member => relations.get(member) ?? []))
    .map(stop => ({ ...stop, metres: grounds.metresAway(stop, REACH_METRES[stop.mode]) }))
    .filter(stop => stop.metres < Infinity);
  const nearestFirst = mergeDoubles(inReach).sort((a, b) => a.metres - b.metres);
  const kept = [...groupBy(nearestFirst, stop => [stop.mode]).values()].flatMap(stops => [
    ...stops.filter(stop => stop.metres === 0),
    ...stops.filter(stop => stop.metres > 0).slice(0, MOST_OFF_THE_GROUNDS),
  ]);
  return tellApart(
    kept.map(stop => describe(stop, nearestStreet)),
    [stop => stop.mode, ({ stand }) => stand && `stop ${stand}`, ({ towards }) => towards && `towards ${towards}`]
  );
}
