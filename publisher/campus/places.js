import { heartOf } from "../../core/geometry/outlines.js";
import { buildingText, isAt, partAt } from "./buildings.js";
import { Directory } from "./directory.js";
import { scheduleOf } from "./hours.js";
import { positionOf } from "./positions.js";
import { quoted } from "./problems.js";

/** A pin this far outside its building would send people to another one. */
const STRAY_METRES = 100;

const NOT_FOR_THE_PUBLIC = { fireExit: "a fire exit", lift: "a lift", staff: "a staff door" };

function checkInBuilding(position, building, origin) {
  if (isAt(position, building)) return;
  const cure = "Correct the building or the point, or leave lat and lng empty.";
  const message = `The point is outside ${buildingText(building)}. ${cure}`;
  origin[isAt(position, building, STRAY_METRES) ? "advise" : "error"]("lat", message);
}

/** A place's building and position, or undefined when either is wrong. */
function whereIs(row, { map, buildings }) {
  const position = positionOf(row, map.middle);
  const parts = buildings.partsNamed(row.values.building, row.origin);
  if (position === undefined || parts === undefined) return undefined;
  if (!parts) return position ?? row.origin.error("building", "The place is nowhere. Give a building, or lat and lng.");

  const building = partAt(parts, position);
  if (position) checkInBuilding(position, building, row.origin);
  return { buildingId: building.id, ...(position ?? heartOf(building)) };
}

function doorId({ values, origin }, column, where, doors) {
  const door = doors.directory.find(values[column], origin, column);
  if (!door) return null;
  const refuse = what =>
    origin.error(column, `${quoted(door.id)} is ${what}. Name a public door of the place's building.`);
  const isOwnStaffDoor = door.kind === "staff" && values.staffOnly;
  if (NOT_FOR_THE_PUBLIC[door.kind] && !isOwnStaffDoor) refuse(NOT_FOR_THE_PUBLIC[door.kind]);
  else if (where?.buildingId && door.buildingId && door.buildingId !== where.buildingId) refuse("in another building");
  return door.id;
}

function placeOf(row, campus) {
  const where = whereIs(row, campus);
  return {
    ...row.values,
    ...where,
    photo: campus.media.image(row.values.photo, row.origin, "photo"),
    schedule: scheduleOf(row, "it is shown as written, with no Open or Closed"),
    doorId: doorId(row, "door", where, campus.doors),
    nightDoorId: doorId(row, "nightDoor", where, campus.doors),
  };
}

/**
 * The places, each as { item, origin }, and a directory of them.
 *
 * @example readPlaces(tables.places, campus).directory.find("eye", origin, "placeIds").name // "Eye Clinic"
 */
export function readPlaces(table, campus) {
  if (table.whole && !table.rows.length) table.origin.error(null, "The table lists no places. Add at least one.");
  const entries = table.rows.map(row => ({ item: placeOf(row, campus), origin: row.origin }));
  const directory = new Directory({ noun: "place", cure: "Use an id from the places table.", whole: table.whole });
  for (const { item } of entries) directory.addById(item);
  return { entries, directory };
}
