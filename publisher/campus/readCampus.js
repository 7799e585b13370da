import { existsSync } from "node:fs";
import path from "node:path";
import { parseContent } from "../../core/content/schema.js";
import { Refusal } from "../refusal.js";
import { TABLES } from "../tables/columns.js";
import { findSheets } from "../tables/findSheets.js";
import { readTable } from "../tables/readTable.js";
import { readBuildings } from "./buildings.js";
import { readDoors } from "./doors.js";
import { isFolder, mapFileIn } from "./files.js";
import { readListings } from "./listings.js";
import { groundOf, pathsOf } from "./map/drawn.js";
import { readMap } from "./map/readMap.js";
import { mediaIn } from "./media.js";
import { readPlaces } from "./places.js";
import { inReadingOrder, isSound } from "./problems.js";
import { readSettings } from "./settings.js";
import { readSitePlan } from "./sitePlan.js";

const sound = entries => entries.filter(isSound).map(entry => entry.item);
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

function requireCampusFolder(dir) {
  if (!existsSync(dir))
    throw new Refusal(`There is no folder ${dir}. Correct the name, or start one with campus-guide init.`);
  if (!isFolder(dir)) throw new Refusal(`${dir} is a file. Give the folder that holds the tables and the map.`);
  if (existsSync(path.join(dir, "manifest.json")) && !mapFileIn(dir)) {
    throw new Refusal(`${dir} is a host folder. Give the campus folder that is published to it.`);
  }
}

async function readParts(dir, problems) {
  const { settings: settingsSheet, ...sheets } = await findSheets(dir, problems);
  const settings = readSettings(settingsSheet);
  const tables = mapValues(sheets, (sheet, name) => readTable(sheet, TABLES[name], settings.values));

  const map = readMap(dir, problems);
  const media = mediaIn(dir, problems);
  const buildings = readBuildings(tables.buildings, { map, media });
  const doors = readDoors(tables.doors, { map, buildings });
  const places = readPlaces(tables.places, { map, media, buildings, doors });
  const lists = {
    places: places.entries,
    doors: doors.entries,
    ...readListings(tables, { map, media, doors, places }),
  };
  return { settings, map, media, buildings, lists, plan: await readSitePlan(dir, { settings, map, media }) };
}

function contentOf({ settings, map, buildings, lists, plan }, at) {
  const { entrances, ...items } = mapValues(lists, sound);
  return parseContent({
    ...settings.values,
    ...plan,
    ...items,
    version: 0,
    publishedAt: new Date(at).toISOString(),
    gettingHere: { text: settings.values.gettingHere, entrances },
    buildings: buildings.all,
    paths: pathsOf(map),
  });
}

/**
 * Reads a campus folder. `content` leaves out each row with an error, and is null when the campus has not even a name.
 * `ground` is the map's features, for drawing the site plan. `examine({ dir, at, content, ...parts })` may take down
 * more problems, of the kinds that cost too much to look for on every reading.
 *
 * @example await readCampus("riverside") // { content, ground, problems: [] }
 */
export async function readCampus(dir, { at = Date.now(), examine } = {}) {
  requireCampusFolder(dir);
  const problems = [];
  const parts = await readParts(dir, problems);
  const content = parts.settings.values.campusName ? contentOf(parts, at) : null;
  if (content) await examine?.({ dir, at, content, ...parts });
  return { content, ground: groundOf(parts.map), problems: inReadingOrder(problems) };
}
