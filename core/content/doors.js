import { storeysAbove } from "./floors.js";
import { buildingOf } from "./lookup.js";
import { oncePer } from "./oncePer.js";

const doorsByBuilding = oncePer(content => {
  const groups = new Map(content.buildings.map(({ id }) => [id, []]));
  for (const door of content.doors) groups.get(door.buildingId)?.push(door);
  return groups;
});

/**
 * A building's doors and lifts.
 *
 * @example doorsOf(content, outpatients).map(door => door.kind) // ["main", "lift"]
 */
export const doorsOf = (content, building) => doorsByBuilding(content).get(building.id);

/** @example isPublicDoor({ kind: "fireExit" }) // false */
export const isPublicDoor = ({ kind }) => kind === "main" || kind === "public";

/** @example liftsOf(content, outpatients).length // 1 */
export const liftsOf = (content, building) => doorsOf(content, building).filter(door => door.kind === "lift");

/**
 * The lifts that a place depends on: its building's, unless it is on the floor of a public door.
 *
 * @example liftsTo(content, eyeClinic) // [outpatientsLift]
 */
export function liftsTo(content, place) {
  const building = place.floor && buildingOf(content, place);
  if (!building) return [];
  const doors = doorsOf(content, building).filter(isPublicDoor);
  const enteredOn = doors.length ? doors.map(door => door.floor) : [""];
  return enteredOn.some(floor => storeysAbove(place.floor, floor) === 0) ? [] : liftsOf(content, building);
}
