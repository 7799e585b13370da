import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { Refusal } from "./refusal.js";

/** Refuses a path that holds anything. An empty folder has nothing to lose. */
export function requireUnused(folder) {
  const stats = statSync(folder, { throwIfNoEntry: false });
  if (stats && (!stats.isDirectory() || readdirSync(folder).length)) {
    throw new Refusal(`${folder} already exists, and was left as it is. Name a new folder.`);
  }
}

/** Makes a campus folder of these files, given by name: all of them, or none. */
export function writeNewFolder(folder, files) {
  requireUnused(folder);
  const made = mkdirSync(folder, { recursive: true });
  const paths = Object.keys(files).map(name => path.join(folder, name));
  try {
    Object.values(files).forEach((bytes, index) => writeFileSync(paths[index], bytes));
  } catch (error) {
    for (const each of made ? [made] : paths) rmSync(each, { recursive: true, force: true });
    throw error;
  }
  for (const media of ["images", "videos"]) mkdirSync(path.join(folder, media));
}
