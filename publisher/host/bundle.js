import { readFile } from "node:fs/promises";
import path from "node:path";
import { strToU8, zipSync } from "fflate";
import { readContent, unpackBundle } from "../../core/updates/readBundle.js";
import { hostFile, isIntact } from "./hostFiles.js";
import { holdTo } from "./limits.js";

/** A zip stores local time, so a fixed local time gives the same bytes in every time zone. */
const ENTRY_TIME = new Date(2000, 0, 1, 12);

/** The host file that holds this content. The same content always gives the same bytes. */
export function bundleOf(content) {
  const json = strToU8(JSON.stringify(content));
  holdTo("contentBytes", json.length);
  const zip = zipSync({ "content.json": [json, { mtime: ENTRY_TIME }] });
  holdTo("zipBytes", zip.length);
  return hostFile({ folder: "bundles", name: "content", extension: "zip" }, zip);
}

/** The content of a published version, or null when its zip is missing or damaged. */
export async function readBundle(host, manifest) {
  const file = manifest.files.find(each => each.path === manifest.bundleUrl);
  if (!file || !(await isIntact(host, file))) return null;
  return readContent(unpackBundle(await readFile(path.join(host, file.path))));
}
