import { readFile } from "node:fs/promises";
import path from "node:path";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { contentSchema } from "../../core/content/schema.js";
import { hostFile, isIntact } from "./hostFiles.js";
import { holdTo } from "./limits.js";

const ENTRY = "content.json";

/** A zip stores local time, so a fixed local time gives the same bytes in every time zone. */
const ENTRY_TIME = new Date(2000, 0, 1, 12);

/** The host file that holds this content. The same content always gives the same bytes. */
export function bundleOf(content) {
  const json = strToU8(JSON.stringify(content));
  holdTo("contentBytes", json.length);
  const zip = zipSync({ [ENTRY]: [json, { mtime: ENTRY_TIME }] });
  holdTo("zipBytes", zip.length);
  return hostFile({ folder: "bundles", name: "content", extension: "zip" }, zip);
}

/** The content of a published version, or null when its zip is missing or damaged. */
export async function readBundle(host, manifest) {
  const file = manifest.files.find(each => each.path === manifest.bundleUrl);
  if (!file || !(await isIntact(host, file))) return null;
  const entries = unzipSync(await readFile(path.join(host, file.path)));
  return contentSchema.parse(JSON.parse(strFromU8(entries[ENTRY])));
}
