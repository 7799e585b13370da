import { statSync } from "node:fs";
import path from "node:path";
import { openPicture } from "../openPicture.js";
import { Refusal } from "../refusal.js";
import { Directory } from "./directory.js";
import { fileInside, filesUnder, isFolder } from "./files.js";
import { FOLDER_LIMITS, MB } from "./limits.js";
import { Origin, quoted } from "./problems.js";

const KINDS = {
  image: {
    folder: "images",
    types: ["jpg", "jpeg", "png", "webp", "avif", "gif", "tif", "tiff"],
    limit: FOLDER_LIMITS.imageBytes,
  },
  video: { folder: "videos", types: ["mp4", "m4v", "mov", "webm"], limit: FOLDER_LIMITS.videoBytes },
};

function nameInFolder(written, { folder }) {
  const name = path.posix.normalize(written.replaceAll("\\", "/")).replace(new RegExp(`^/?${folder}/`, "i"), "");
  if (/^(\/|\.\.\/|[a-z]+:)/i.test(name)) {
    throw new Refusal(
      `${quoted(written)} is outside the campus folder. Copy the file into ${folder}/ and give its name.`
    );
  }
  return name;
}

function checkedFile(dir, file, { types, limit }) {
  const stats = statSync(fileInside(dir, file));
  if (!types.includes(path.extname(file).slice(1).toLowerCase())) {
    throw new Refusal(`${quoted(file)} is of a type that cannot be published. Save it as one of: ${types.join(", ")}.`);
  }
  if (!stats.isFile() || !stats.size) throw new Refusal(`${quoted(file)} is empty. Copy the file in again.`);
  if (stats.size > limit) throw new Refusal(`${quoted(file)} is past the limit of ${limit / MB} MB. Make it smaller.`);
  return file;
}

function directoryOf(dir, noun, problems) {
  const { folder } = KINDS[noun];
  const list = () => (isFolder(path.join(dir, folder)) ? filesUnder(fileInside(dir, folder)) : []);
  const names = new Origin(problems, folder).attempt(null, list);
  const files = new Directory({
    noun,
    cure: `Put the file in ${folder}/, or correct its name.`,
    whole: Boolean(names),
  });
  for (const name of names ?? []) files.add(`${folder}/${name}`, [name]);
  return files;
}

/**
 * Finds the images and videos that cells name, as paths from the campus folder. `uses` remembers where each was named.
 *
 * @example mediaIn("riverside", problems).image("eye.jpg", origin, "photo") // "images/eye.jpg"
 */
export function mediaIn(dir, problems) {
  const uses = [];
  const finder = noun => {
    const kind = KINDS[noun];
    const files = directoryOf(dir, noun, problems);
    return (written, origin, column) => {
      const name = written && origin.attempt(column, () => nameInFolder(written, kind));
      const listed = files.find(name, origin, column);
      const file = listed && origin.attempt(column, () => checkedFile(dir, listed, kind));
      if (file) uses.push({ noun, file, origin, column });
      return file;
    };
  };
  return { image: finder("image"), video: finder("video"), uses };
}

/** The size in pixels of a picture once it is turned upright, or undefined when its error has been taken down. */
export async function pictureSize(dir, { file, origin, column }) {
  const picture = await openPicture(path.join(dir, file));
  try {
    return (await picture.metadata()).autoOrient;
  } catch {
    return origin.error(column, `${quoted(file)} cannot be read as a picture. Save it again as a JPEG or PNG.`);
  }
}
