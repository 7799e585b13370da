import { z } from "zod";
import { BUNDLE_LIMITS } from "./limits.js";

/** A path that cannot leave its folder: plain names, joined by slashes, none starting with a dot. */
const insidePath = z
  .string()
  .max(200)
  .regex(/^[\w-][\w.-]*(\/[\w-][\w.-]*){0,4}$/);

const file = z.object({ path: insidePath, bytes: z.int().min(0), sha256: z.string().regex(/^[0-9a-f]{64}$/) });

/**
 * `manifest.json`. `files` lists the zip and every image, by paths relative to the manifest; the content names its
 * images by the same paths.
 *
 * @example manifestSchema.parse(JSON.parse(text)).bundleUrl // "bundles/content.9c1e4f2a.zip"
 */
export const manifestSchema = z.object({
  version: z.int().min(0),
  publishedAt: z.iso.datetime({ offset: true }),
  campusId: z.string().optional(),
  bundleUrl: insidePath,
  files: z.array(file).max(BUNDLE_LIMITS.images + 1),
});
