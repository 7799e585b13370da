import { strFromU8, strToU8 } from "fflate";
import uuid from "react-native-uuid";
import { imagesNamedBy, readContent } from "../../../core/updates/readBundle.js";
import { sha256Of } from "../sha256.js";
import { shelf } from "./shelf";
import { shippedEdition, shippedImages } from "./shippedEdition.js";

// A stored edition is a folder "v<version>-<random>" holding content.json, the images that the app does not ship, and a
// marker. The marker is written last, so a folder without a whole one was never finished and is never used.

const CONTENT = "content.json";
const MARKER = "marker.json";

const fileNameOf = ({ path, sha256 }) => sha256 + (/\.\w+$/.exec(path)?.[0] ?? "");
const versionOf = folder => Number(/^v(\d+)-/.exec(folder)?.[1] ?? -1);
const orNull = promise => promise.catch(() => null);
const allFolders = async () => (await orNull(shelf.folders())) ?? [];

/** The folders of versions above the shipped one, newest first. */
async function newerFolders() {
  const folders = await allFolders();
  const { version } = shippedEdition().content;
  return folders.filter(folder => versionOf(folder) > version).sort((a, b) => versionOf(b) - versionOf(a));
}

/** Fails unless every image is either shipped or in the folder at its full size. */
async function assemble(folder, content, images) {
  const shipped = shippedImages();
  const files = images.filter(image => !shipped.has(image.sha256));
  const sources = new Map(images.map(image => [image.path, shipped.get(image.sha256)]));
  for (const file of files) {
    const { size, uri } = await shelf.locate(folder, fileNameOf(file));
    if (size !== file.bytes) throw new Error(`${file.path} is not whole`);
    sources.set(file.path, { uri });
  }
  return { content, imageSource: path => sources.get(path), folder, files };
}

async function open(folder) {
  const marker = JSON.parse(strFromU8(await shelf.read(folder, MARKER)));
  if (marker.campusId !== shippedEdition().content.campusId) return null;
  const contentBytes = await shelf.read(folder, CONTENT);
  if ((await sha256Of(contentBytes)) !== marker.contentSha256) return null;
  const content = readContent(contentBytes);
  return assemble(folder, content, imagesNamedBy(content, marker.images));
}

/** The newest edition that is whole. The shipped one always is. */
export async function newestEdition() {
  for (const folder of await newerFolders()) {
    const edition = await orNull(open(folder));
    if (edition) return edition;
  }
  return shippedEdition();
}

/** The bytes of an image if the edition keeps it undamaged, and otherwise null. */
export async function keptImage(edition, image) {
  const bytes = edition.folder && (await orNull(shelf.read(edition.folder, fileNameOf(image))));
  return bytes && (await sha256Of(bytes)) === image.sha256 ? bytes : null;
}

/** Writes an edition into a staging folder, renames that, and marks it. `bytesOf` gets each image that it must keep. */
export async function storeEdition({ content, contentBytes, images, bytesOf }) {
  const folder = `v${content.version}-${uuid.v4()}`;
  const staging = `staging-${folder}`;
  const shipped = shippedImages();
  const toKeep = new Map(images.filter(image => !shipped.has(image.sha256)).map(image => [fileNameOf(image), image]));

  try {
    await shelf.create(staging);
    await shelf.write(staging, CONTENT, contentBytes);
    for (const [name, image] of toKeep) await shelf.write(staging, name, await bytesOf(image));
    await shelf.rename(staging, folder);

    const edition = await assemble(folder, content, images);
    const { campusId } = shippedEdition().content;
    const marker = { campusId, contentSha256: await sha256Of(contentBytes), images };
    await shelf.write(folder, MARKER, strToU8(JSON.stringify(marker)));
    return edition;
  } catch (error) {
    await removeAll([staging, folder]);
    throw error;
  }
}

/** What cannot be removed now does no harm, and goes at a later check. */
const removeAll = folders => Promise.all(folders.map(folder => orNull(shelf.remove(folder))));

/** Removes what killed downloads left behind. */
export const clearStaging = async () => removeAll((await allFolders()).filter(folder => versionOf(folder) < 0));

/** Removes every folder but the host's latest edition and, to fall back on, the version before it. */
export async function clearAround(edition) {
  const spare = (await newerFolders()).find(folder => versionOf(folder) < edition.content.version);
  await removeAll((await allFolders()).filter(folder => folder !== edition.folder && folder !== spare));
}
