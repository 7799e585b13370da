import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { Refusal } from "../refusal.js";
import { isIntact, measure } from "./hostFiles.js";

/** Unfinished files lie beside their destination, since a rename is one step only within one disk. */
export const workFolder = folder => path.join(folder, ".campus-guide");

/**
 * Puts a host file into a folder unless it is there already, and says whether it had to. That takes one step: a
 * reader, a kill or a power cut meets all of the file or none of it.
 */
export async function supply(folder, file) {
  if (await isIntact(folder, file)) return false;
  const unfinished = path.join(workFolder(folder), `${randomUUID()}.part`);
  const finished = path.join(folder, file.path);
  for (const each of [unfinished, finished]) await mkdir(path.dirname(each), { recursive: true });

  try {
    await writeFile(unfinished, file.data ?? createReadStream(file.source), { flush: true });
    if (!file.data && (await measure(unfinished)).sha256 !== file.sha256) {
      throw new Refusal(`${file.source} changed while it was being copied. Run the command again.`);
    }
    await rename(unfinished, finished);
    return true;
  } finally {
    await rm(unfinished, { force: true });
  }
}
