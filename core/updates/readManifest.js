import { strFromU8 } from "fflate";
import { parse } from "valibot";
import { BUNDLE_LIMITS } from "../content/limits.js";
import { manifestSchema } from "../content/manifest.js";
import { orFault, UpdateFault } from "./UpdateFault.js";

/**
 * A manifest, with its files sorted into the `zip` and the `images`. Throws an UpdateFault for anything else.
 *
 * @example readManifest(bytes).zip // { path: "bundles/content.9c1e4f2a.zip", bytes: 14210, sha256: "9c1e…" }
 */
export function readManifest(bytes) {
  const json = orFault("notTheHost", () => JSON.parse(strFromU8(bytes)));
  const { version, campusId, bundleUrl, files } = orFault("damaged", () => parse(manifestSchema, json));

  const zip = files.find(file => file.path === bundleUrl);
  if (!zip) throw new UpdateFault("damaged");
  const images = files.filter(file => file !== zip);

  const tooLarge =
    zip.bytes > BUNDLE_LIMITS.zipBytes ||
    images.some(image => image.bytes > BUNDLE_LIMITS.imageBytes) ||
    images.reduce((sum, image) => sum + image.bytes, 0) > BUNDLE_LIMITS.allImagesBytes;
  if (tooLarge) throw new UpdateFault("tooLarge");
  return { version, campusId, zip, images };
}
