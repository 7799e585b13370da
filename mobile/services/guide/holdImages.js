/** Makes sure that an edition's images will show with no network. On a phone they are files, so they already do. */
export function holdImages() {}
