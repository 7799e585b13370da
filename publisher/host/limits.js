import { BUNDLE_LIMITS } from "../../core/content/limits.js";
import { MB } from "../campus/limits.js";
import { Refusal } from "../refusal.js";

const megabytes = bytes => `${Math.ceil((bytes / MB) * 10) / 10} MB`;

const LESS_TEXT = "Shorten the longest cells, or simplify map.geojson.";
const FEWER_PHOTOS = "Use fewer photos: a place with none shows its building's.";

const WORDS = {
  contentBytes: ["The text and the map come to", megabytes, LESS_TEXT],
  zipBytes: ["Zipped, the text and the map come to", megabytes, LESS_TEXT],
  manifestBytes: ["The list of files comes to", megabytes, "Use fewer photos and videos."],
  images: ["The number of pictures is", String, FEWER_PHOTOS],
  allImagesBytes: ["The pictures come to at least", megabytes, FEWER_PHOTOS],
  imageBytes: ["The site plan comes to", megabytes, "Use a smaller or plainer picture."],
};

/** Refuses what phones would refuse to download. `limit` is a key of BUNDLE_LIMITS. */
export function holdTo(limit, amount) {
  if (amount <= BUNDLE_LIMITS[limit]) return;
  const [subject, told, cure] = WORDS[limit];
  throw new Refusal(`${subject} ${told(amount)}, and phones accept at most ${told(BUNDLE_LIMITS[limit])}. ${cure}`);
}
