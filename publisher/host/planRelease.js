import path from "node:path";
import { bundleOf, readBundle } from "./bundle.js";
import { changesBetween, everythingIn } from "./changes.js";
import { doubtsAbout } from "./doubts.js";
import { manifestFile, readHistory } from "./history.js";
import { isIntact } from "./hostFiles.js";
import { holdTo } from "./limits.js";
import { prepareMedia } from "./media.js";

/** The host is its own store of finished pictures, so it serves whichever computer publishes next. */
function finderOfMade(host, records) {
  const oldestFirst = records.toReversed().flatMap(record => record.files);
  const made = new Map(oldestFirst.map(file => [file.madeFrom, file]));
  return async madeFrom => {
    const file = made.get(madeFrom);
    return file && (await isIntact(host, file)) ? { ...file, source: path.join(host, file.path) } : null;
  };
}

/** The zip of the latest version if it holds this very content, and otherwise null. */
function unchangedBundle(latest, before, content) {
  const asLatest = { ...content, version: latest.version, publishedAt: latest.publishedAt };
  const published = latest.files.find(file => file.path === latest.bundleUrl);
  if (before) return JSON.stringify(before) === JSON.stringify(asLatest) ? published : null;
  const remade = bundleOf(asLatest);
  return remade.sha256 === published?.sha256 ? remade : null;
}

/**
 * Works out, without writing anything, what publishing a campus to a host would do. `record` is the version that the
 * host would then offer, which is the one that it has unless `isNew`.
 */
export async function planRelease(campus, { dir, host, at, onProgress }) {
  const { records, offeredVersion, highestVersion } = readHistory(host);
  const latest = records[0] ?? null;
  const before = latest && (await readBundle(host, latest));
  const findMade = finderOfMade(host, records);
  const { content, images, videos } = await prepareMedia(campus, { dir, findMade, onProgress });

  const unchanged = latest?.version === highestVersion && unchangedBundle(latest, before, content);
  const version = unchanged ? latest.version : highestVersion + 1;
  const publishedAt = unchanged ? latest.publishedAt : new Date(at).toISOString();
  const bundle = unchanged || bundleOf({ ...content, version, publishedAt });
  const files = [bundle, ...images];
  const record = { version, publishedAt, campusId: content.campusId, bundleUrl: bundle.path, files, videos };
  holdTo("manifestBytes", manifestFile(record).bytes);

  const release = { record, follows: highestVersion, campusName: content.campusName };
  if (unchanged) return { ...release, isNew: offeredVersion < version, changes: [], doubts: [] };
  if (!latest) return { ...release, isNew: true, changes: everythingIn(content), doubts: [] };
  return {
    ...release,
    isNew: true,
    changes: before ? changesBetween(before, content) : [],
    doubts: doubtsAbout({ latest, before, after: content }),
  };
}
