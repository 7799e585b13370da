import { isEmail, readPhone } from "../../core/content/links.js";
import { requireUnused, writeNewFolder } from "../newFolder.js";
import { importReport } from "../osm/importReport.js";
import { mapFile } from "../osm/mapFile.js";
import { readOsm } from "../osm/readOsm.js";
import { surveyCampus } from "../osm/surveyCampus.js";
import { tableFiles } from "../osm/tableFiles.js";
import { Refusal } from "../refusal.js";

function requireSound({ email, emergency }) {
  if (email && !isEmail(email)) throw new Refusal("--email needs one email address, such as guide@example.org.");
  if (emergency && !readPhone(emergency)) throw new Refusal("--emergency needs one phone number, such as 999 or 112.");
}

export async function run(file, options) {
  requireSound(options);
  requireUnused(options.to);
  console.error(`Reading ${file}…`);
  const campus = surveyCampus(await readOsm(file), options.hospital);
  writeNewFolder(options.to, { ...tableFiles(campus, options), "map.geojson": mapFile(campus) });
  console.log(importReport(campus, options));
}
