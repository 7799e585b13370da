import pMap from "p-map";
import { Refusal } from "../refusal.js";
import { clearOldFiles } from "./clearOldFiles.js";
import { manifestFile, readHistory, recordFile } from "./history.js";
import { withLock } from "./lock.js";
import { supply } from "./supply.js";

/**
 * Writes whatever the host lacks of a planned release, and gives those files' paths. The manifest goes last, so the
 * host offers a whole version at every moment.
 */
export function writeRelease({ record, follows }, { host, at, onProgress }) {
  const written = [];
  async function put(file) {
    if (await supply(host, file)) written.push(file.path);
  }

  async function write(confirmTurn) {
    const { records, highestVersion } = readHistory(host);
    if (highestVersion !== follows) {
      throw new Refusal("Another publish reached the host first, so this one changed nothing. Publish again.");
    }
    await pMap([...record.videos, ...record.files], put, { concurrency: 8 });
    confirmTurn();
    // The outgoing version may be known only from the manifest that is about to be replaced.
    const outgoing = records.filter(each => each.version === record.version - 1);
    for (const each of [...outgoing, record]) await supply(host, recordFile(each));
    confirmTurn();
    await put(manifestFile(record));
    await clearOldFiles(host, at);
    return written.sort();
  }

  return withLock(host, write, () => onProgress?.("Waiting for another publish to this host to finish…"));
}
