import { existsSync, readFileSync } from "node:fs";
import { rm } from "node:fs/promises";
import path from "node:path";
import { imagePaths } from "../../core/content/lookup.js";
import { Refusal } from "../refusal.js";
import { readBundle } from "./bundle.js";
import { filesIn } from "./folders.js";
import { readRecord } from "./history.js";
import { isIntact, MANIFEST, textFile } from "./hostFiles.js";
import { supply } from "./supply.js";

const ORIGIN = "origin.txt";

function moduleFor(images) {
  const entry = image => `  "${image.path}": { sha256: "${image.sha256}", source: require("./${image.path}") },`;
  return [
    "// Written by `campus-guide embed`.",
    'export const content = require("./content.json");',
    "export const images = {",
    ...images.map(entry),
    "};\n",
  ].join("\n");
}

async function readCurrentVersion(host) {
  const refuse = hostPath => {
    throw new Refusal(`${path.join(host, hostPath)} is missing or damaged. Publish to ${host}, then embed it.`);
  };
  const manifest = readRecord(host, MANIFEST) ?? refuse(MANIFEST);
  const content = (await readBundle(host, manifest)) ?? refuse(manifest.bundleUrl);
  const listed = new Map(manifest.files.map(file => [file.path, { ...file, source: path.join(host, file.path) }]));
  const images = imagePaths(content).map(hostPath => listed.get(hostPath) ?? refuse(hostPath));
  for (const image of images) if (!(await isIntact(host, image))) refuse(image.path);
  return { content, images };
}

/**
 * Writes a host's current version into `folder` as a module that the app imports, and gives its content. Files arrive
 * before the module that names them and leave after it, so a running bundler never finds one missing.
 */
export async function embedHost(host, folder) {
  const { content, images } = await readCurrentVersion(host);
  const texts = [
    textFile(ORIGIN, path.relative(folder, host)),
    textFile("content.json", JSON.stringify(content)),
    textFile("index.js", moduleFor(images)),
  ];
  for (const file of [...images, ...texts]) await supply(folder, file);

  const wanted = new Set(images.map(image => image.path));
  const unwanted = filesIn(path.join(folder, "images")).filter(name => !wanted.has(`images/${name}`));
  for (const name of unwanted) await rm(path.join(folder, "images", name), { force: true });
  return content;
}

/** The host that was last embedded in a folder, or null. */
export function embeddedHost(folder) {
  const origin = path.join(folder, ORIGIN);
  return existsSync(origin) ? path.resolve(folder, readFileSync(origin, "utf8")) : null;
}
