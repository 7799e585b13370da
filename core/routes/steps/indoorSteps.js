import { buildingLabel } from "../../content/whereabouts.js";
import { liftsOf } from "../ends/floorChange.js";
import { doorName, endName, landmarkName, spoken, spokenFloor } from "./names.js";

const capitalised = text => text[0].toUpperCase() + text.slice(1);
const byDoor = door => (door && (door.name || door.kind === "main") ? ` by ${doorName(door)}` : "");

/** A lift is named only where there is another to mistake it for. */
function climb(content, building, { by, lift }) {
  if (by === "lift") return `take ${liftsOf(content, building).length > 1 ? doorName(lift) : "the lift"}`;
  return by === "stairs" ? "take the stairs" : "go";
}

/**
 * The step out of the building that a walk starts in.
 *
 * @example leavingStep(content, course).text // "Take the lift down and leave Outpatients by the East Door"
 */
export function leavingStep(content, { from, wayOut: { kind, doors, floors, point } }) {
  const name = endName(from) || "the building";
  const leave = {
    link: `follow the signs in ${name} to the link corridor`,
    wall: `leave ${name} (line approximate)`,
  };
  const out = leave[kind] ?? `leave ${name}${byDoor(doors[0])}`;
  if (!floors.by || (kind === "link" && !doors[0]?.floor)) return { text: capitalised(out), turn: "leave", point };

  const upOrDown = floors.storeys < 0 ? "up" : "down";
  const where = doors[0]?.floor ? `to ${spokenFloor(doors[0].floor)}` : upOrDown;
  return { text: capitalised(`${climb(content, from.building, floors)} ${where} and ${out}`), turn: "leave", point };
}

/**
 * The step along corridors, through one building or between two.
 *
 * @example corridorStep(legs, { entering: false, leaving: false }).text // "Follow the Link Corridor"
 */
export function corridorStep(legs, { entering, leaving }) {
  const { building } = legs[0];
  const named = legs.find(leg => leg.path?.name)?.path.name;
  if (!building) return { text: `Follow ${named ? spoken(named) : "the link corridor"}`, turn: "corridor", legs };

  const name = landmarkName(building);
  const guessed = legs.some(leg => leg.approximate);
  const follow = `follow ${guessed ? "the signs" : spoken(named ?? "corridor")}`;
  const enter = `go into ${name || "the building"}${byDoor(legs[0].doors[0])}`;
  const through = entering ? `${enter} and ${follow}` : `${follow}${name && ` through ${name}`}`;
  const exit = legs.at(-1).doors.at(-1);
  const out = leaving ? ` to ${exit ? doorName(exit) : "the way out"}` : "";
  return { text: capitalised(`${through}${out}${guessed ? " (line approximate)" : ""}`), turn: "corridor", legs };
}

function onceInside(content, { spot, building, wing }, floors) {
  if (floors.by) return ` and ${climb(content, building, floors)} to ${spokenFloor(spot.floor)}`;
  if (spot.floor) return ` and stay on ${spokenFloor(spot.floor)}`;
  const isWholeWing =
    spot.kind !== "place" || spot.category === "building" || [wing.name, endName({ spot, wing })].includes(spot.name);
  return isWholeWing ? "" : ` and follow the signs to ${spot.name}`;
}

/**
 * The last step of a walk that ends in a building, which names the building and the floor.
 *
 * @example enteringStep(content, course).text // "Enter Building 3 by the East Door and take the lift to floor 1"
 */
export function enteringStep(content, { to, wayIn: { kind, doors, floors, point } }) {
  const label = buildingLabel(to.wing) || endName(to) || "the building";
  const block = to.building !== to.wing && buildingLabel(to.building);
  const first = kind === "link" ? `Carry on into ${block || label}` : `Enter ${block || label}${byDoor(doors[0])}`;
  const enter = block ? `${first}. Inside, find ${label}` : first;
  return { text: enter + onceInside(content, to, floors), turn: "enter", point };
}

/**
 * The one step between two spots in the same building.
 *
 * @example stayingStep(content, course, legs).text // "Stay in Building 3, Outpatients, on floor 1. Follow …"
 */
export function stayingStep(content, { to: { spot, building, wing }, wayIn: { floors, point } }, legs) {
  const floor = spot.floor && spokenFloor(spot.floor);
  const onFloor = floors.by ? ` and ${climb(content, building, floors)} to ${floor}` : floor && `, on ${floor}`;
  const signs = spot.kind === "place" ? `. Follow the signs to ${spot.name}` : "";
  const text = `Stay in ${buildingLabel(wing) || "this building"}${onFloor}${signs} (line approximate)`;
  return { text, turn: "corridor", legs, point };
}
