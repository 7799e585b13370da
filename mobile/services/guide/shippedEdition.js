import { oncePer } from "../../../core/content/oncePer.js";
import { isTimeZone } from "../../../core/time/campusClock.js";
import { content, images } from "../../assets/campus/index.js";

// An edition is one whole version of the guide: { content, imageSource(path), folder, files }. `folder` is its place on
// the shelf, and `files` the images that it keeps there.

/** The content was checked when it was embedded, but an old phone may not know its time zone. */
const onThisDevice = oncePer(shipped => (isTimeZone(shipped.timeZone) ? shipped : { ...shipped, timeZone: null }));

/** The edition inside the app. */
export const shippedEdition = () => ({
  content: onThisDevice(content),
  imageSource: path => images[path]?.source,
  folder: null,
  files: [],
});

/** The images inside the app, by hash. Later editions use them too, and so need not download them. */
export const shippedImages = () => new Map(Object.values(images).map(({ sha256, source }) => [sha256, source]));
