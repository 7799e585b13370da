import { existsSync, readdirSync } from "node:fs";

/** The names of the plain files in a folder. A folder that is not there has none. */
export function filesIn(folder) {
  const entries = existsSync(folder) ? readdirSync(folder, { withFileTypes: true }) : [];
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}
