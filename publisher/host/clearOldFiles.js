import { rm } from "node:fs/promises";
import path from "node:path";
import { DAY } from "../../core/time/campusClock.js";
import { filesIn } from "./folders.js";
import { readHistory, recordPath } from "./history.js";
import { FILE_FOLDERS, hashInPath, measure } from "./hostFiles.js";

const KEPT_VERSIONS = 5;
const KEPT_AFTER_REPLACEMENT = 7 * DAY;

/** A file is ours when its name carries the hash of its own bytes, which a name that only looks like ours does not. */
async function isOurs(host, hostPath) {
  const hash = hashInPath(hostPath);
  return hash !== null && (await measure(path.join(host, hostPath)))?.sha256.startsWith(hash);
}

/** Removes the versions that no phone can still be fetching, and the files of ours that no other version names. */
export async function clearOldFiles(host, at) {
  const { records } = readHistory(host);
  const replacedAt = index => Date.parse(records[index - 1].publishedAt);
  const recent = records.filter((_, index) => index < KEPT_VERSIONS || at - replacedAt(index) < KEPT_AFTER_REPLACEMENT);
  const named = new Set(recent.flatMap(record => [...record.files, ...record.videos]).map(file => file.path));

  for (const record of records.filter(each => !recent.includes(each))) {
    await rm(path.join(host, recordPath(record.version)), { force: true });
  }
  const present = FILE_FOLDERS.flatMap(folder => filesIn(path.join(host, folder)).map(name => `${folder}/${name}`));
  for (const hostPath of present.filter(each => !named.has(each))) {
    if (await isOurs(host, hostPath)) await rm(path.join(host, hostPath));
  }
}
