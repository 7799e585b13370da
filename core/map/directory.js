import { floorLabel, floorLevel } from "../content/floors.js";
import { buildingOf, listedPlaces } from "../content/lookup.js";
import { buildingLabel } from "../content/whereabouts.js";

const { compare } = new Intl.Collator("en", { numeric: true });
const byName = (a, b) => compare(a.name, b.name);

/** Floors that can be counted come first, from the bottom up; then those that only have a name; then none. */
const heightOf = ({ floor }) => floorLevel(floor) ?? (floor ? 1e3 : 1e4);
const byFloor = (a, b) => heightOf(a) - heightOf(b) || (floorLevel(a.floor) === null ? compare(a.floor, b.floor) : 0);

/** Sorts by `order` and then by name, and cuts the list wherever `order` tells two neighbours apart. */
function runsOf(items, order) {
  const runs = [];
  for (const item of [...items].sort((a, b) => order(a, b) || byName(a, b))) {
    if (runs.length > 0 && order(runs.at(-1)[0], item) === 0) runs.at(-1).push(item);
    else runs.push([item]);
  }
  return runs;
}

/** @example alphabetical([ward10, ward9]) // [ward9, ward10] */
export const alphabetical = spots => [...spots].sort(byName);

/**
 * A building's places, floor by floor. "G", "Ground" and "0" are one floor.
 *
 * @example floorsOf(content, outpatients)[0] // { title: "Ground floor", places: [phlebotomy] }
 */
export function floorsOf(content, building) {
  const inside = listedPlaces(content).filter(place => place.buildingId === building.id);
  const floors = runsOf(inside, byFloor);
  const untitled = floors.length > 1 ? "Elsewhere in this building" : "In this building";
  return floors.map(places => ({ title: floorLabel(places[0].floor) || untitled, places }));
}

/**
 * The map as a list: spots by building, and then those out of doors, whose `building` is null.
 *
 * @example spotsByBuilding(content, mapSpots(content))[0].building.number // "1"
 */
export function spotsByBuilding(content, spots) {
  const housed = spots.map(spot => {
    const building = buildingOf(content, spot);
    const label = buildingLabel(building);
    return { name: spot.name, spot, label, building: label ? building : null };
  });
  const order = (a, b) =>
    a.building === b.building
      ? 0
      : !a.building - !b.building || compare(a.label, b.label) || compare(a.building.id, b.building.id);
  return runsOf(housed, order).map(run => ({ building: run[0].building, spots: run.map(({ spot }) => spot) }));
}
