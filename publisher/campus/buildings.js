import { oncePer } from "../../core/content/oncePer.js";
import { buildingLabel } from "../../core/content/whereabouts.js";
import { isInside } from "../../core/geometry/outlines.js";
import { holderFinder, wallFinder } from "../geometry/finders.js";
import { latLngs, squareMetres } from "../geometry/shapes.js";
import { Directory } from "./directory.js";
import { isSound, quoted } from "./problems.js";

/** How far outside its walls something may be put and still be taken as part of a building. */
const WALL_METRES = 5;

const ownWalls = oncePer(building => wallFinder([{ shapes: [building] }]));

/** Whether a point is in a building, or within some metres of its walls. */
export const isAt = (point, building, metres = WALL_METRES) =>
  isInside(point, building) || Boolean(ownWalls(building)(point, metres));

/** Makes a function that gives the building that a point is in or at. */
export function buildingFinder(buildings) {
  const items = buildings.map(building => ({ shapes: [building] }));
  const [holderOf, nearestWall] = [holderFinder(items), wallFinder(items)];
  return point => (holderOf(point) ?? nearestWall(point, WALL_METRES)?.item)?.shapes[0];
}

export const buildingText = building => quoted(buildingLabel(building) || building.id);

/** Of the parts of one building, the one at a point, or else the largest. */
export const partAt = (parts, point) =>
  (point && parts.length > 1 && parts.find(part => isAt(point, part))) || parts[0];

/** A building drawn in several pieces is published as several, largest first, all with its number and name. */
function partsOf({ ids, values, parts }) {
  return parts
    .map(rings => rings.map(ring => latLngs(ring.slice(0, -1))))
    .map(([outline, ...courtyards]) => ({ outline, courtyards }))
    .sort((a, b) => squareMetres(b) - squareMetres(a))
    .map((shape, index) => ({ ...values, ...shape, id: ids[index] }));
}

function directoryOf(features, whole) {
  const directory = new Directory({
    noun: "building",
    cure: "Use the number, name or id of a building on the map.",
    whole,
    loosen: name => name.replace(/^(building )?(0+(?=\d))?/, ""),
  });
  const namesOf = ({ values, ids }) => [values.number, values.name, ...ids, buildingLabel(values)];
  for (const feature of features) directory.add(feature, namesOf(feature));
  return directory;
}

/** The features, with the numbers, names and photos that the buildings table sets. */
function amended(features, table, { map, media }) {
  const onMap = directoryOf(features, map.whole);
  const changes = new Map();
  for (const { values, origin } of table.rows) {
    const column = ["id", "number", "name"].find(each => values[each] !== null);
    const feature = column
      ? onMap.find(values[column], origin, column)
      : origin.error("id", "This is empty. Give the building's id, or its number or name on the map.");
    const photo = media.image(values.photo, origin, "photo");
    if (!feature) continue;
    if (changes.has(feature) && !origin.failed)
      origin.error("id", "An earlier row is for this building too. Keep one.");
    changes.set(feature, {
      number: values.number ?? feature.values.number,
      name: values.name ?? feature.values.name,
      photo,
    });
  }
  return features.map(feature => ({ ...feature, values: { ...feature.values, ...changes.get(feature) } }));
}

function adviseOnSharedNumbers(features) {
  const numbers = new Set();
  for (const { values, origin } of features.filter(feature => feature.values.number)) {
    if (numbers.has(values.number)) {
      origin.advise("number", `Another building has the number ${quoted(values.number)} too. See that this is meant.`);
    }
    numbers.add(values.number);
  }
}

/**
 * The content's buildings, and `partsNamed`, which gives the parts of the building that a row's cell names.
 *
 * @example readBuildings(tables.buildings, { map, media }).partsNamed("3", origin)[0].name // "Outpatients"
 */
export function readBuildings(table, { map, media }) {
  const drawn = map.features.filter(feature => feature.kind === "building");
  const features = amended(drawn, table, { map, media });
  adviseOnSharedNumbers(features);

  const parts = new Map(features.filter(isSound).map(feature => [feature, partsOf(feature)]));
  const signsAreKnown =
    table.whole && table.rows.every(({ values }) => ![values.number, values.name].includes(undefined));
  const directory = directoryOf(features, map.whole && signsAreKnown);
  const partsNamed = (name, origin) => {
    const feature = directory.find(name, origin, "building");
    if (feature?.origin.failed) origin.failed = true;
    return feature && parts.get(feature);
  };
  return { all: [...parts.values()].flat(), partsNamed };
}
