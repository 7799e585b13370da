import { imagePaths } from "../../../core/content/lookup.js";
import { oncePer } from "../../../core/content/oncePer.js";

/** A browser fetches even the shipped images, but shows one offline for as long as the page holds on to it. */
export const holdImages = oncePer(({ content, imageSource }) =>
  imagePaths(content).map(path => Object.assign(new Image(), { fetchPriority: "low", src: imageSource(path).uri }))
);
