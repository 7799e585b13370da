/** A picture, opened by sharp. That is slow to load, and a search or a change of one word opens no picture. */
export const openPicture = async (source, options = {}) => (await import("sharp")).default(source, options);
