import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const BIN = path.resolve("publisher/bin.js");

const scratchFolders = [];
afterAll(() => scratchFolders.forEach(folder => rmSync(folder, { recursive: true, force: true })));

/**
 * A new folder holding these files, removed when the test file ends.
 *
 * @example scratchFolder({ "places.csv": "id,name\n" })
 */
export function scratchFolder(files = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), "campus-guide-"));
  scratchFolders.push(folder);
  for (const [name, bytes] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), bytes);
  }
  return folder;
}

/**
 * Runs the real command.
 *
 * @example campusGuide("check", folder) // { status: 0, stdout: "…", stderr: "" }
 */
export const campusGuide = (...args) => spawnSync(process.execPath, [BIN, ...args], { encoding: "utf8" });
