export const MB = 1024 * 1024;

/** What a campus folder may hold. Each is many times what the largest real campus needs. */
export const FOLDER_LIMITS = {
  tableBytes: 16 * MB,
  rows: 50000,
  cellCharacters: 10000,
  workbookUnpackedBytes: 48 * MB,
  workbookParts: 2000,
  workbookColumns: 256,
  mergedRanges: 2000,
  mergedCells: 100000,
  mapBytes: 32 * MB,
  mapFeatures: 100000,
  mapPoints: 500000,
  featurePoints: 10000,
  jsonDepth: 32,
  imageBytes: 50 * MB,
  videoBytes: 1000 * MB,
};
