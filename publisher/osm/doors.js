import { positionOf } from "./elementShapes.js";
import { floorOf, isRestricted, isSet, lookUp, nameOf, wheelchairOf } from "./tags.js";

/** A door drawn beside its wall, not on it, still belongs to it. */
const WALL_METRES = 2;

/** A door that only lets people out is as little use as a fire exit to somebody who wants to go in. */
const ENTRANCES = {
  main: "main",
  yes: "public",
  secondary: "public",
  entrance: "public",
  staircase: "public",
  shop: "public",
  restaurant: "public",
  service: "staff",
  staff: "staff",
  home: "staff",
  garage: "staff",
  emergency: "fireExit",
  exit: "fireExit",
};

function typeByPurpose(tags) {
  if (tags.emergency === "emergency_ward_entrance") {
    return tags.emergency_ward_entrance === "rescue_service" ? "staff" : "public";
  }
  if (tags.exit === "emergency" && tags.entrance !== "main") return "fireExit";
  if (tags.entrance) return lookUp(ENTRANCES, tags.entrance);
  return tags.building === "entrance" || (isSet(tags.door) && !tags.indoor) ? "public" : undefined;
}

/** main, public, staff or fireExit, or undefined for what is not known to be a door. */
export function doorType(tags) {
  const type = typeByPurpose(tags);
  return type && type !== "fireExit" && isRestricted(tags.foot ?? tags.access) ? "staff" : type;
}

const isLift = tags => [tags.highway, tags.room, tags["building:part"]].includes("elevator");

function toDoor(element, buildings) {
  const { id, tags } = element;
  const type = isLift(tags) ? "lift" : element.type === "node" && doorType(tags);
  const position = type && positionOf(element);
  if (!position || (type === "lift" && isRestricted(tags.access))) return [];
  const building = (type === "lift" && buildings.at(position)) || buildings.nearest(position, WALL_METRES)?.item;
  if (!building) return [];
  return {
    id,
    type,
    building: building.id,
    name: nameOf(tags) || (tags.ref && `${type === "lift" ? "Lift" : "Door"} ${tags.ref}`),
    floor: type === "lift" ? "" : floorOf(tags),
    wheelchair: wheelchairOf(tags),
    hours: tags.opening_hours,
    ...position,
  };
}

/** The doors in the walls of the hospital's buildings, and the public lifts inside them. */
export const findDoors = (elements, buildings) => elements.flatMap(element => toDoor(element, buildings));
