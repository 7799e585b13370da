import * as v from "valibot";
import { BUNDLE_LIMITS } from "./limits.js";

/** A path that cannot leave its folder: plain names, joined by slashes, none starting with a dot. */
const insidePath = v.pipe(v.string(), v.maxLength(200), v.regex(/^[\w-][\w.-]*(\/[\w-][\w.-]*){0,4}$/));

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const file = v.object({ path: insidePath, bytes: count, sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)) });

/**
 * `manifest.json`. `files` lists the zip and every image, by paths relative to the manifest; the content names its
 * images by the same paths.
 *
 * @example v.parse(manifestSchema, JSON.parse(text)).bundleUrl // "bundles/content.9c1e4f2a.zip"
 */
export const manifestSchema = v.object({
  version: count,
  publishedAt: v.pipe(v.string(), v.isoTimestamp()),
  campusId: v.optional(v.string()),
  bundleUrl: insidePath,
  files: v.pipe(v.array(file), v.maxLength(BUNDLE_LIMITS.images + 1)),
});
