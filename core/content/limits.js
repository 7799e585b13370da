const MB = 1024 * 1024;

/** What a published version may hold. The publisher writes nothing larger, and the app accepts nothing larger. */
export const BUNDLE_LIMITS = {
  manifestBytes: 2 * MB,
  zipBytes: 8 * MB,
  contentBytes: 32 * MB,
  images: 5000,
  imageBytes: 12 * MB,
  allImagesBytes: 500 * MB,
};
