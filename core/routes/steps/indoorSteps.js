import { liftsOf } from "../../content/doors.js";
import { buildingLabel } from "../../content/whereabouts.js";
import { capitalised } from "../../words/phrases.js";
import { drawnInside } from "../course.js";
import { byDoor, corridorName, doorName, endName, spokenFloor } from "./names.js";

/** A corridor that is followed for fewer metres than this is only crossed. */
const WORTH_NAMING = 15;

/** A lift is named only where there is another to mistake it for. */
function climb(content, building, { by, lift }) {
  if (by === "lift") return `take ${liftsOf(content, building).length > 1 ? doorName(lift) : "the lift"}`;
  return by === "stairs" ? "take the stairs" : "go";
}

function wayOutWords({ from, links, wayOut: { kind, doors } }) {
  const name = endName(from) || "the building";
  if (kind === "wall") return `leave ${name} (line approximate)`;
  if (kind !== "link") return `leave ${name}${byDoor(doors[0])}`;
  const corridor = links.find(link => link.indoors && link.path);
  return `follow the signs in ${name} to ${corridor ? corridorName(corridor) : "the link corridor"}`;
}

/**
 * The step out of the building that a walk starts in.
 *
 * @example leavingStep(content, course).text // "Take the lift down and leave Outpatients by the East Door"
 */
export function leavingStep(content, course) {
  const { from, wayOut } = course;
  const { doors, floors } = wayOut;
  const out = wayOutWords(course);
  if (!floors.by) return { text: capitalised(out), turn: "leave" };

  const upOrDown = floors.storeys < 0 ? "up" : "down";
  const where = doors[0]?.floor ? `to ${spokenFloor(doors[0].floor)}` : upOrDown;
  return { text: capitalised(`${climb(content, from.building, floors)} ${where} and ${out}`), turn: "leave" };
}

/** Nobody is told to look for the Eye Hospital in the Eye Hospital. */
const isWholeWing = ({ spot, wing }) =>
  spot.kind !== "place" || spot.category === "building" || [wing.name, endName({ spot, wing })].includes(spot.name);

function onceInside(content, end, floors) {
  const { spot, building } = end;
  if (floors.by) return `${climb(content, building, floors)} to ${spokenFloor(spot.floor)}`;
  if (spot.floor) return `stay on ${spokenFloor(spot.floor)}`;
  return isWholeWing(end) ? "" : `follow the signs to ${spot.name}`;
}

function lookFor(end, label) {
  const { name, floor } = end.spot;
  const lead = isWholeWing(end) ? "You have reached" : `Look for ${name} in`;
  return `${lead} ${label}${floor && `, on ${spokenFloor(floor)}`}`;
}

/**
 * The last step of a walk that ends in a building, which names the building and the floor.
 *
 * @example enteringStep(content, course).text // "Enter Building 3 by the East Door and take the lift to floor 1"
 */
export function enteringStep(content, { to, wayIn }) {
  const { kind, doors, floors } = wayIn;
  const label = buildingLabel(to.wing) || endName(to) || "the building";
  const block = to.building !== to.wing && buildingLabel(to.building);
  const then = onceInside(content, to, floors);
  if (drawnInside(wayIn).length)
    return { text: floors.by ? `In ${label}, ${then}` : lookFor(to, label), turn: "arrive" };

  const first = kind === "link" ? `Carry on into ${block || label}` : `Enter ${block || label}${byDoor(doors[0])}`;
  const enter = block ? `${first}. Inside, find ${label}` : first;
  const corridor = wayIn.inside.findLast(link => link.path?.name && link.metres > WORTH_NAMING);
  const follow = corridor ? `, follow ${corridorName(corridor)}` : "";
  return { text: then ? `${enter}${follow} and ${then}` : enter, turn: "enter" };
}

/**
 * The one step between two spots in the same building.
 *
 * @example stayingStep(content, course, legs).text // "Stay in Building 3, Outpatients, on floor 1. Follow …"
 */
export function stayingStep(content, { to: { spot, building, wing }, wayIn: { floors } }, legs) {
  const floor = spot.floor && spokenFloor(spot.floor);
  const onFloor = floors.by ? ` and ${climb(content, building, floors)} to ${floor}` : floor && `, on ${floor}`;
  const corridors = new Set(legs.filter(leg => leg.path?.name).map(corridorName));
  const along = corridors.size ? ` along ${[...corridors].join(" and ")}` : "";
  const signs = spot.kind === "place" ? `. Follow the signs${along} to ${spot.name}` : "";
  const guessed = !legs.length || legs.some(leg => leg.approximate) ? " (line approximate)" : "";
  return {
    text: `Stay in ${buildingLabel(wing) || "this building"}${onFloor}${signs}${guessed}`,
    turn: "corridor",
    legs,
  };
}
