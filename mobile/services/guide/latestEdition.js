import { oncePer } from "../../../core/content/oncePer.js";
import { imagesNamedBy, readContent, unpackBundle } from "../../../core/updates/readBundle.js";
import { UpdateFault } from "../../../core/updates/UpdateFault.js";
import { fetchFile, fetchManifest } from "../../api/contentHost.js";
import { shippedEdition } from "./shippedEdition.js";
import { clearAround, clearStaging, keptImage, storeEdition } from "./storedEditions.js";

/** Launch looks only at the sizes of the images, to be quick. Their hashes are looked at here, once a run. */
const isUndamaged = oncePer(async edition => {
  for (const file of edition.files) if (!(await keptImage(edition, file))) return false;
  return true;
});

function mustBeThisCampus(campusId) {
  if (campusId !== shippedEdition().content.campusId) throw new UpdateFault("otherCampus");
}

async function download(manifest, current) {
  await clearStaging();
  const contentBytes = unpackBundle(await fetchFile(manifest.zip));
  const content = readContent(contentBytes);
  mustBeThisCampus(manifest.campusId || content.campusId);
  if (content.version !== manifest.version) throw new UpdateFault("damaged");

  const images = imagesNamedBy(content, manifest.images);
  const bytesOf = async image => (await keptImage(current, image)) ?? fetchFile(image);
  return storeEdition({ content, contentBytes, images, bytesOf });
}

/** The host's edition, downloaded and stored if `current` is not already it. A fault leaves every stored one as it was. */
export async function latestEdition(current) {
  const manifest = await fetchManifest();
  if (manifest.campusId) mustBeThisCampus(manifest.campusId);
  if (manifest.version < current.content.version) throw new UpdateFault("older");

  const isLatest = manifest.version === current.content.version && (await isUndamaged(current));
  const edition = isLatest ? current : await download(manifest, current);
  await clearAround(edition);
  return edition;
}
