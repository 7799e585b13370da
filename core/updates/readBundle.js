import { strFromU8, unzipSync } from "fflate";
import { BUNDLE_LIMITS } from "../content/limits.js";
import { imagePaths } from "../content/lookup.js";
import { parseContent } from "../content/schema.js";
import { orFault, UpdateFault } from "./UpdateFault.js";

const MOST_ENTRIES = 100;
const LEAVES_ITS_FOLDER = /^([/\\]|\w:)|(^|[/\\])\.\.([/\\]|$)/;

/**
 * The bytes of a bundle's content.json. No other entry is unpacked, and no entry's name is ever used as a path.
 *
 * @example readContent(unpackBundle(zipBytes)).version // 6
 */
export function unpackBundle(zipBytes) {
  let entries = 0;
  function filter({ name, originalSize }) {
    if (++entries > MOST_ENTRIES || originalSize > BUNDLE_LIMITS.contentBytes) throw new UpdateFault("tooLarge");
    if (LEAVES_ITS_FOLDER.test(name)) throw new UpdateFault("damaged");
    return name === "content.json";
  }
  const { "content.json": bytes } = orFault("damaged", () => unzipSync(zipBytes, { filter }));
  if (!bytes) throw new UpdateFault("damaged");
  return bytes;
}

/** @example readContent(bytes).campusName // "Riverside Hospital" */
export const readContent = bytes => orFault("damaged", () => parseContent(JSON.parse(strFromU8(bytes))));

/**
 * The entry of `images` for each image that the content names. A version that lacks one is damaged.
 *
 * @example imagesNamedBy(content, manifest.images) // [{ path, bytes, sha256 }, …]
 */
export function imagesNamedBy(content, images) {
  const byPath = new Map(images.map(image => [image.path, image]));
  const named = imagePaths(content).map(path => byPath.get(path));
  if (named.includes(undefined)) throw new UpdateFault("damaged");
  return named;
}
