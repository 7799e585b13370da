import { Directory, File, Paths } from "expo-file-system";

// iOS moves the app's documents when the app is updated, so every path is worked out afresh and none is stored.
const folderAt = (...names) => new Directory(Paths.document, "guide", ...names);
const fileAt = (folder, name) => new File(folderAt(folder), name);

/** Where downloaded versions are kept: named folders, each holding named files. */
export const shelf = {
  async folders() {
    const root = folderAt();
    return root.exists ? root.list().map(entry => entry.name) : [];
  },
  create: async folder => folderAt(folder).create({ intermediates: true }),
  // Unlike `rename`, `move` keeps a folder's files on Android 7. The new name must not be in use.
  rename: (folder, newName) => folderAt(folder).move(folderAt(newName)),
  remove: async folder => folderAt(folder).delete(),
  read: (folder, name) => fileAt(folder, name).bytes(),
  write: async (folder, name, bytes) => fileAt(folder, name).write(bytes),

  /** A file's size, and an address by which an image can show it. */
  async locate(folder, name) {
    const { size, uri } = fileAt(folder, name);
    return { size, uri };
  },
};
