import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import * as v from "valibot";
import { manifestSchema } from "../../core/content/manifest.js";
import { Refusal } from "../refusal.js";
import { filesIn } from "./folders.js";
import { MANIFEST, textFile } from "./hostFiles.js";

// The host keeps a record of each recent version: its manifest, its videos, and what each picture was made from.

const HISTORY = "history";

const file = manifestSchema.entries.files.item;

const recordSchema = v.object({
  ...manifestSchema.entries,
  files: v.array(v.object({ ...file.entries, madeFrom: v.optional(v.string()), sitePlan: v.optional(v.unknown()) })),
  videos: v.optional(v.array(file), []),
});

export const recordPath = version => `${HISTORY}/version-${version}.json`;

export const recordFile = record => textFile(recordPath(record.version), JSON.stringify(v.parse(recordSchema, record)));

export const manifestFile = record => textFile(MANIFEST, JSON.stringify(v.parse(manifestSchema, record)));

/** A record or a manifest, or null when it is missing or damaged. */
export function readRecord(host, hostPath) {
  if (!existsSync(path.join(host, hostPath))) return null;
  const text = readFileSync(path.join(host, hostPath), "utf8");
  try {
    return v.parse(recordSchema, JSON.parse(text));
  } catch {
    return null;
  }
}

/**
 * What a host has published. `records` are the versions that can still be read, newest first. `highestVersion` counts
 * damaged records too, because a phone may hold that version and would ignore another of the same number.
 * `offeredVersion` is the manifest's, which is behind the others when a publish was killed before its last step.
 */
export function readHistory(host) {
  const manifest = readRecord(host, MANIFEST);
  const versions = filesIn(path.join(host, HISTORY)).flatMap(
    name => /^version-(\d{1,15})\.json$/.exec(name)?.[1] ?? []
  );
  const records = versions.flatMap(version => readRecord(host, recordPath(version)) ?? []);
  if (manifest && !records.some(record => record.version === manifest.version)) records.push(manifest);

  if (!records.length && existsSync(path.join(host, MANIFEST))) {
    throw new Refusal(
      `${path.join(host, MANIFEST)} is damaged or belongs to something else, and the host has no history, so there ` +
        "is no telling which version phones hold. Put back a good copy from your web server, or choose another folder."
    );
  }
  records.sort((a, b) => b.version - a.version);
  return {
    records,
    offeredVersion: manifest?.version,
    highestVersion: Math.max(records[0]?.version ?? 0, ...versions),
  };
}
