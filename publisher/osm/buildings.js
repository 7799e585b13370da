import { holderFinder, wallFinder } from "../geometry/finders.js";
import { squareMetres } from "../geometry/shapes.js";
import { readSigns } from "./buildingSigns.js";
import { positionOf, shapesOf } from "./elementShapes.js";
import { isBuried, isSet, nameOf } from "./tags.js";

/** Tagged as buildings, but with no walls to walk around or nothing to go into. */
const NOT_ENTERED = new Set(["roof", "canopy", "carport", "storage_tank", "silo", "ruins", "demolished", "proposed"]);

export function isBuilding(element) {
  const { tags } = element;
  return isSet(tags.building) && !NOT_ENTERED.has(tags.building) && !isBuried(tags) && shapesOf(element).length > 0;
}

/** A named wing or block, drawn within a building's outline. */
export const isWing = element =>
  isSet(element.tags["building:part"]) && Boolean(nameOf(element.tags)) && shapesOf(element).length > 0;

const toBuilding = element => ({ id: element.id, element, shapes: shapesOf(element), ...readSigns(element.tags) });

/** The hospital's buildings, and ways to find the one at a point, the nearest wall, and the nearest with a sign. */
export function findBuildings(elements, grounds) {
  const whole = elements.filter(element => isBuilding(element) && grounds.owns(element)).map(toBuilding);
  const wholeAt = holderFinder(whole);
  const loneWings = elements.filter(each => isWing(each) && grounds.owns(each) && !wholeAt(positionOf(each)));
  const all = [...whole, ...loneWings.map(toBuilding)];
  return {
    all,
    at: holderFinder(all.toSorted((a, b) => squareMetres(a.shapes[0]) - squareMetres(b.shapes[0]))),
    nearest: wallFinder(all),
    nearestSigned: wallFinder(all.filter(building => building.name || building.number)),
  };
}
