import { floorLabel } from "../../content/floors.js";
import { fullName } from "../../content/spots.js";
import { buildingShortLabel } from "../../content/whereabouts.js";

const TAKES_THE = /^(?!the\b).*\b(entrance|doors?|exit|corridor|link|bridge|walkway|lifts?|steps|ramp|path)$/i;
const LONG_NAME = 28;

/**
 * A door's, lift's or path's name as it is said in a sentence.
 *
 * @example spoken("East Door") // "the East Door"
 * @example spoken("Lift B") // "Lift B"
 */
export const spoken = name => (TAKES_THE.test(name) ? `the ${name}` : name);

/**
 * A building as a landmark: its name, unless it has a number and the name is a mouthful. With neither it is "".
 *
 * @example landmarkName(outpatients) // "Outpatients"
 */
export const landmarkName = building =>
  building.name && building.name.length <= LONG_NAME ? building.name : buildingShortLabel(building);

/**
 * @example spokenFloor("1") // "floor 1"
 * @example spokenFloor("Ground") // "the ground floor"
 */
export function spokenFloor(floor) {
  const label = floorLabel(floor);
  return / floor$/i.test(label) ? `the ${label.toLowerCase()}` : label.replace(/^Floor /, "floor ");
}

/** @example doorName({ name: "", kind: "main" }) // "the main entrance" */
export function doorName({ name, kind }) {
  if (name) return spoken(name);
  return { main: "the main entrance", lift: "the lift" }[kind] ?? "the door";
}

/**
 * Names a door that has a sign to look for.
 *
 * @example `Enter Outpatients${byDoor(eastDoor)}` // "Enter Outpatients by the East Door"
 */
export const byDoor = door => (door && (door.name || door.kind === "main") ? ` by ${doorName(door)}` : "");

/** @example corridorName(legBetweenTwoBuildings) // "the link corridor" */
export const corridorName = ({ path, building }) => spoken(path.name || (building ? "corridor" : "link corridor"));

/**
 * An end of a walk, by the name that is looked for on the way to it. A bare position has none.
 *
 * @example endName({ spot: infirmaryRoad, wing: null }) // "Infirmary Road bus stop"
 */
export function endName({ spot, wing }) {
  if (wing) return landmarkName(wing) || (spot.kind === "place" ? spot.name : "");
  return spot.kind === "point" ? "" : fullName(spot);
}

/**
 * An outdoor spot as it looks from a distance. "Car park by Fry Hall" is a description, which no sign shows.
 *
 * @example sightName(infirmaryRoad) // "the bus stop"
 */
export function sightName(spot) {
  if (["bus", "tram"].includes(spot.category)) return `the ${spot.category} stop`;
  return /^car park (by|near) /i.test(spot.name) ? "the car park" : fullName(spot);
}

/** @example wayWord(serviceRoad) // "road" */
export const wayWord = path => (path?.kind === "road" ? "road" : "path");
