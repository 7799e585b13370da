import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { inPackage } from "../../publisher/packageRoot.js";

/** A line for each file at or under a path, which changes when the file does. */
function stateOf(file) {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return [`${file} ${stats?.size} ${stats?.mtimeMs}`];
  return readdirSync(file).flatMap(name => stateOf(path.join(file, name)));
}

const fingerprint = paths => createHash("sha256").update(paths.flatMap(stateOf).join("\n")).digest("hex");

/** Runs `make` unless its inputs and its outputs are as they were when it last finished. */
export async function whenChanged({ name, inputs, outputs }, make) {
  const stamp = inPackage(".cache", `${name}.stamp`);
  const madeFrom = fingerprint(inputs);
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === madeFrom + fingerprint(outputs)) return;

  await make();
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, madeFrom + fingerprint(outputs));
}
