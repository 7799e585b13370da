import { Refusal } from "../refusal.js";

export const MB = 1024 * 1024;

/** What a campus folder may hold. Each is many times what the largest real campus needs. */
export const FOLDER_LIMITS = {
  tableBytes: 16 * MB,
  rows: 50000,
  columns: 256,
  csvCells: 2000000,
  cellCharacters: 10000,
  workbookUnpackedBytes: 48 * MB,
  workbookParts: 2000,
  workbookElements: 2000000,
  mergedRanges: 2000,
  mergedCells: 100000,
  mapBytes: 32 * MB,
  mapFeatures: 100000,
  mapPoints: 500000,
  featurePoints: 10000,
  jsonDepth: 32,
  jsonNodes: 2000000,
  imageBytes: 50 * MB,
  videoBytes: 1000 * MB,
};

/** @example pastLimit("50000 rows").message // "It is past the limit of 50000 rows. Remove what …" */
export const pastLimit = limit => new Refusal(`It is past the limit of ${limit}. Remove what the guide does not need.`);

/** Whether a global pattern occurs more than some number of times, found without keeping or finishing the count. */
export function occursOver(most, pattern, text) {
  const search = new RegExp(pattern);
  let count = 0;
  while (count <= most && search.test(text)) count++;
  return count > most;
}
