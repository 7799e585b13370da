import { readFileSync } from "node:fs";
import path from "node:path";
import { namesIn } from "../campus/files.js";
import { writeNewFolder } from "../newFolder.js";
import { inPackage } from "../packageRoot.js";

const STARTER = inPackage("publisher/campus/starter");

/** Without a byte-order mark, Excel saves a CSV file back in a legacy encoding. */
const starterFile = name => (name.endsWith(".csv") ? "\uFEFF" : "") + readFileSync(path.join(STARTER, name), "utf8");

export function run(dir) {
  writeNewFolder(dir, Object.fromEntries(namesIn(STARTER).map(name => [name, starterFile(name)])));
  console.log(`Started an invented campus in ${dir}. To make it your own:
  1. In settings.csv, give your hospital's name, time zone, email address and emergency number.
  2. Draw your buildings and paths in map.geojson, or start from OpenStreetMap with campus-guide import-osm.
  3. Replace the rows of the other tables, then remove the setting "sample".
  4. Run campus-guide check and campus-guide preview on the folder.`);
}
