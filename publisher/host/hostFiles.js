import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import path from "node:path";
import { campusIdFrom } from "../../core/content/campusId.js";

// A host file is { path, bytes, sha256 }, as in the manifest. Until it is on the host it also has its bytes (`data`)
// or the file to copy them from (`source`).

const HASH_LENGTH = 12;
const NAME_LENGTH = 60;

export const MANIFEST = "manifest.json";
export const FILE_FOLDERS = ["bundles", "images", "videos"];

const PUBLISHED_PATH = new RegExp(`^(?:${FILE_FOLDERS.join("|")})/[a-z\\d-]+\\.([\\da-f]{${HASH_LENGTH}})\\.\\w+$`);

export const sha256Of = data => createHash("sha256").update(data).digest("hex");

/** A file's size and hash, or null when there is no such file. It is read in pieces, since a video may be large. */
export async function measure(file) {
  const hash = createHash("sha256");
  const stream = createReadStream(file);
  try {
    for await (const piece of stream) hash.update(piece);
  } catch (error) {
    if (error.code === "ENOENT") return null;
    throw error;
  }
  return { bytes: stream.bytesRead, sha256: hash.digest("hex") };
}

/** A path that changes whenever the bytes do, in characters that every server and phone takes as they are. */
export function publishedPath({ folder, name, extension }, sha256) {
  const words = campusIdFrom(name).match(/[a-z\d]+/g) ?? ["file"];
  return `${folder}/${words.join("-").slice(0, NAME_LENGTH)}.${sha256.slice(0, HASH_LENGTH)}.${extension}`;
}

/** The part of the hash that a path made by `publishedPath` carries, or null for any other path. */
export const hashInPath = hostPath => PUBLISHED_PATH.exec(hostPath)?.[1] ?? null;

export function hostFile(naming, data) {
  const sha256 = sha256Of(data);
  return { path: publishedPath(naming, sha256), bytes: data.length, sha256, data };
}

export function textFile(hostPath, text) {
  const data = Buffer.from(text);
  return { path: hostPath, bytes: data.length, sha256: sha256Of(data), data };
}

export const isIntact = async (folder, file) => (await measure(path.join(folder, file.path)))?.sha256 === file.sha256;
