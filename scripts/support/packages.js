import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { Refusal } from "../../publisher/refusal.js";

// This runs before anything is installed, so it imports no package.

const readJson = file => (existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : null);

/** npm writes its list of what is installed last, so an install that was cut short does not count. */
export function isInstalled(root) {
  const locked = readJson(path.join(root, "package-lock.json")).packages;
  const installed = readJson(path.join(root, "node_modules/.package-lock.json"))?.packages ?? {};
  return Object.entries(locked)
    .filter(([folder, { optional }]) => folder && !optional)
    .every(([folder, { version }]) => installed[folder]?.version === version && existsSync(path.join(root, folder)));
}

/** Installs what the lock file names unless it is all there, whatever NODE_ENV or an outer npm command would omit. */
export function installMissing(root) {
  if (isInstalled(root)) return;
  console.error("Installing packages. The first time, this takes a minute or two…");
  const command =
    "npm install --include=dev --include=optional --no-save --no-audit --no-fund --no-global --no-dry-run";
  const { status } = spawnSync(command, { cwd: root, shell: true, stdio: ["ignore", process.stderr, "inherit"] });
  if (status !== 0) throw new Refusal("npm could not install the packages. The reason is above.");
}
