import { createStore, delMany, get, getMany, keys, set, setMany } from "idb-keyval";

// A browser has no files of its own, so each is a Blob in IndexedDB under the key [folder, name].
const blobs = createStore("campus-guide", "files");
const keysIn = async folder => (await keys(blobs)).filter(([holder]) => holder === folder);
let addresses = [];

export const shelf = {
  folders: async () => [...new Set((await keys(blobs)).map(([folder]) => folder))],
  create: async () => {},
  async rename(folder, newName) {
    const oldKeys = await keysIn(folder);
    const files = await getMany(oldKeys, blobs);
    await setMany(
      oldKeys.map(([, name], index) => [[newName, name], files[index]]),
      blobs
    );
    await delMany(oldKeys, blobs);
  },
  async remove(folder) {
    addresses.filter(each => each.folder === folder).forEach(({ uri }) => URL.revokeObjectURL(uri));
    addresses = addresses.filter(each => each.folder !== folder);
    await delMany(await keysIn(folder), blobs);
  },
  read: async (folder, name) => new Uint8Array(await (await get([folder, name], blobs)).arrayBuffer()),
  write: (folder, name, bytes) => set([folder, name], new Blob([bytes]), blobs),

  async locate(folder, name) {
    const blob = await get([folder, name], blobs);
    const uri = URL.createObjectURL(blob);
    addresses.push({ folder, uri });
    return { size: blob.size, uri };
  },
};
