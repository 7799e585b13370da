import { createHash } from "node:crypto";
import { strToU8, zipSync } from "fflate";
import { imagePaths } from "../../core/content/lookup.js";

export const sha256 = bytes => createHash("sha256").update(bytes).digest("hex");

/** The bytes of a test image follow from its name, so that a test can tell that the right ones arrived. */
export const imageBytes = path => strToU8(`picture of ${path} `.repeat(20));

/** What the app ships when this content is embedded. */
export const embedded = content => ({
  content,
  images: Object.fromEntries(
    imagePaths(content).map(path => [path, { sha256: sha256(imageBytes(path)), source: { uri: `asset:///${path}` } }])
  ),
});

/** The files of a host that holds this content, by path. `entries` go into the zip, and `amend` changes the manifest. */
export function hostFiles(content, { entries, amend = manifest => manifest } = {}) {
  const { version, publishedAt, campusId } = content;
  const bundleUrl = `bundles/content.${version}.zip`;
  const zip = zipSync({ "content.json": strToU8(JSON.stringify(content)), ...entries }, { mtime: publishedAt });
  const served = [[bundleUrl, zip], ...imagePaths(content).map(path => [path, imageBytes(path)])];
  const files = served.map(([path, bytes]) => ({ path, bytes: bytes.length, sha256: sha256(bytes) }));
  const manifest = amend({ version, publishedAt, campusId, bundleUrl, files });
  return new Map([["manifest.json", strToU8(JSON.stringify(manifest))], ...served]);
}
