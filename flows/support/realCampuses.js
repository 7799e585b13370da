import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { promisify } from "node:util";
import { inPackage } from "../../publisher/packageRoot.js";
import { scratchPath } from "./scratch.js";

const EXTRACTS = inPackage("../shared/campuses");

export const REAL_CAMPUSES = {
  wexner: { file: "osu-wexner-columbus.osm", emergency: "911" },
  gwent: { file: "royal-gwent-newport.osm", emergency: "999", hospital: "Royal Gwent Hospital" },
  woolos: { file: "royal-gwent-newport.osm", emergency: "999", hospital: "St Woolos Hospital" },
  duesseldorf: { file: "uniklinik-duesseldorf.osm", emergency: "112" },
};

/** Options for a test that reads the data kept beside the checkout. */
export const needsShared = { skip: !existsSync(EXTRACTS) && "../shared is not here" };

/** Imports one of REAL_CAMPUSES with the real command, and gives its campus folder. */
export async function realCampus(name) {
  const { file, emergency, hospital } = REAL_CAMPUSES[name];
  const folder = scratchPath(name);
  const options = ["--to", folder, "--email", "guide@example.org", "--emergency", emergency];
  if (hospital) options.push("--hospital", hospital);
  await promisify(execFile)(process.execPath, [
    inPackage("publisher/bin.js"),
    "import-osm",
    `${EXTRACTS}/${file}`,
    ...options,
  ]);
  return folder;
}
