import { BUNDLE_LIMITS } from "../../core/content/limits.js";
import { readManifest } from "../../core/updates/readManifest.js";
import { UpdateFault } from "../../core/updates/UpdateFault.js";
import { sha256Of } from "../services/sha256.js";
import { hostAddress } from "./hostAddress.js";

/** The limit is on silence and not on the whole download, so a slow link that keeps moving can finish. */
const LONGEST_SILENCE = 15000;

/** A phone's fetch has no timeout, and can hang on after an abort, so each wait is raced against a timer. */
function beforeSilence(answer) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new UpdateFault("stalled")), LONGEST_SILENCE);
    answer.then(resolve, () => reject(new UpdateFault("unreachable"))).finally(() => clearTimeout(timer));
  });
}

/** The body at a URL, or null as soon as it runs past `mostBytes`. */
async function download(url, mostBytes) {
  const request = new AbortController();
  try {
    const response = await beforeSilence(fetch(url, { signal: request.signal, credentials: "omit" }));
    if (!response.ok) throw new UpdateFault(response.status === 511 ? "notTheHost" : "refused");

    const reader = response.body?.getReader();
    const bytes = new Uint8Array(mostBytes);
    let length = 0;
    while (reader) {
      const { done, value } = await beforeSilence(reader.read());
      if (done) break;
      if (length + value.length > mostBytes) return null;
      bytes.set(value, length);
      length += value.length;
    }
    return bytes.slice(0, length);
  } finally {
    request.abort();
  }
}

export async function fetchManifest() {
  const url = hostAddress("manifest.json");
  if (!url) throw new UpdateFault("noHost");
  // Phones keep an HTTP cache that cannot be turned off, so the address changes each time.
  const bytes = await download(`${url}?at=${Date.now()}`, BUNDLE_LIMITS.manifestBytes);
  if (!bytes) throw new UpdateFault("tooLarge");
  return readManifest(bytes);
}

/** The bytes of a file that a manifest lists. Android reports a body cut short as a success, so all are checked. */
export async function fetchFile(file) {
  const bytes = await download(hostAddress(file.path), file.bytes);
  if (bytes && bytes.length < file.bytes) throw new UpdateFault("cutShort");
  if (!bytes || (await sha256Of(bytes)) !== file.sha256) throw new UpdateFault("damaged");
  return bytes;
}
