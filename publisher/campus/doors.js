import { heartOf } from "../../core/geometry/outlines.js";
import { claimOf } from "../tables/choices.js";
import { buildingFinder, buildingText, isAt, partAt } from "./buildings.js";
import { Directory } from "./directory.js";
import { scheduleOf } from "./hours.js";
import { positionOf } from "./positions.js";
import { quoted } from "./problems.js";

/** A door may stand this far from its building's outline, as under a porch. */
const PORCH_METRES = 25;

function drawnDoor({ ids, values: { type, ...values }, parts, origin }) {
  if (parts.length > 1) origin.error(null, "A door is one point. Draw each door as a feature of its own.");
  const [lng, lat] = parts[0] ?? [];
  return { values: { ...values, id: ids[0], kind: type, lat, lng }, origin };
}

/** The map's door that a row amends. Only a lift, or a row with a position, may be a new door instead. */
function amendedDoor({ values, origin }, onMap) {
  const mayBeNew = [undefined, "lift"].includes(values.kind) || values.lat !== null || values.lng !== null;
  return mayBeNew && !onMap.has(values.id) ? null : onMap.find(values.id, origin, "id");
}

/** The map's doors and the table's. What a row fills in replaces what the map says of the door with its id. */
function doorRows(table, map) {
  const drawn = new Set(map.features.filter(feature => feature.kind === "door").map(drawnDoor));
  const onMap = new Directory({ noun: "mapped door", cure: "For a new door, give its lat and lng.", whole: map.whole });
  for (const door of drawn) onMap.addById(door, door.values);

  const listed = table.rows.map(row => {
    const door = amendedDoor(row, onMap);
    if (!door) return row;
    drawn.delete(door);
    row.origin.failed ||= door.origin.failed;
    const filledIn = Object.fromEntries(Object.entries(row.values).filter(([, value]) => value !== null));
    return { ...row, values: { ...door.values, ...filledIn, id: door.values.id } };
  });
  return [...drawn, ...listed];
}

/** A door's building and position, or undefined when either is wrong. */
function whereIs(row, { map, buildings, buildingAt }) {
  const { values, origin } = row;
  const position = positionOf(row, map.middle);
  const parts = buildings.partsNamed(values.building, origin);
  if (position === undefined || parts === undefined || !map.whole) return undefined;

  if (!position) {
    if (values.kind !== "lift") return undefined;
    if (!parts) return origin.error("building", "A lift needs a building. Give its number, name or id.");
    return { buildingId: parts[0].id, ...heartOf(parts[0]) };
  }
  const building = parts ? partAt(parts, position) : buildingAt(position);
  if (building && isAt(position, building, PORCH_METRES)) return { buildingId: building.id, ...position };
  const where = building ? `at ${buildingText(building)}` : "on a building's wall";
  return origin.error("building", `This door is not ${where}. Correct its position, or name the building it is in.`);
}

function doorOf(row, campus) {
  const { id, name, kind, floor, wheelchair, hours } = row.values;
  const schedule = scheduleOf(row, "directions cannot tell when this door is shut");
  const where = whereIs(row, campus);
  row.origin.failed ||= !where;
  return { id, name, kind: kind ?? "public", floor, wheelchair: claimOf(wheelchair), hours, schedule, ...where };
}

/**
 * The doors and lifts, each as { item, origin }, and a directory of them.
 *
 * @example readDoors(tables.doors, { map, buildings }).entries[0].item.kind // "main"
 */
export function readDoors(table, { map, buildings }) {
  const rows = doorRows(table, map);
  const campus = { map, buildings, buildingAt: buildingFinder(buildings.all) };
  const entries = rows.map(row => ({ item: doorOf(row, campus), origin: row.origin }));

  const pathIds = new Set(map.features.flatMap(feature => (feature.kind === "path" ? feature.ids : [])));
  for (const { values, origin } of table.rows.filter(row => pathIds.has(row.values.id))) {
    origin.error("id", `A path has the id ${quoted(values.id)} too. Give this door its own.`);
  }

  const cure = "Use the id of a door on the map or in the doors table.";
  const directory = new Directory({ noun: "door", cure, whole: map.whole && table.whole });
  for (const { item } of entries) directory.addById(item);
  return { entries, directory };
}
