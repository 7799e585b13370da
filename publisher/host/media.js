import { readFile } from "node:fs/promises";
import path from "node:path";
import pMap from "p-map";
import { imagePaths } from "../../core/content/lookup.js";
import { parseContent } from "../../core/content/schema.js";
import { drawSitePlan } from "../plan/drawSitePlan.js";
import { planFrame } from "../plan/planFrame.js";
import { planSvg } from "../plan/planSvg.js";
import { Refusal } from "../refusal.js";
import { hostFile, measure, publishedPath, sha256Of } from "./hostFiles.js";
import { holdTo } from "./limits.js";
import { OWN_PLAN, PHOTO, planSizedTo } from "./pictures.js";

const AT_ONCE = { concurrency: 4 };
const PHOTOS_PER_REPORT = 50;

async function pictureFile(source, recipe, { dir, findMade }) {
  const original = await readFile(path.join(dir, source));
  const madeFrom = sha256Of(`${recipe.name} ${source} ${sha256Of(original)}`);
  const made = await findMade(madeFrom);
  if (made) return made;

  const { extension, data } = await recipe.make(original).catch(() => {
    throw new Refusal(`${source} is damaged or is not a picture. Save it again as a JPEG or a PNG.`);
  });
  return { ...hostFile({ folder: "images", name: path.parse(source).name, extension }, data), madeFrom };
}

async function photoFiles(sources, options) {
  let done = 0;
  let bytes = 0;
  const prepare = async source => {
    const file = await pictureFile(source, PHOTO, options);
    holdTo("allImagesBytes", (bytes += file.bytes));
    if (++done % PHOTOS_PER_REPORT === 0) options.onProgress?.(`${done} of ${sources.length} photos are ready.`);
    return [source, file];
  };
  return new Map(await pMap(sources, prepare, AT_ONCE));
}

async function videoFiles(videos, { dir }) {
  const prepare = async streamPath => {
    const source = path.join(dir, streamPath);
    const { name, ext } = path.parse(source);
    const measured = await measure(source);
    const naming = { folder: "videos", name, extension: ext.slice(1).toLowerCase() };
    return [streamPath, { path: publishedPath(naming, measured.sha256), ...measured, source }];
  };
  return new Map(await pMap(new Set(videos.map(video => video.streamPath)), prepare, AT_ONCE));
}

async function ownPlan({ content }, options) {
  const file = await pictureFile(content.sitePlanImage, OWN_PLAN, options);
  return { ...file, sitePlan: await planSizedTo(file, content.sitePlan) };
}

/** Rendering is the slowest part of a publish, so it is done only when the drawing or the ground under it differs. */
async function drawnPlan(campus, { findMade }) {
  const frame = planFrame(campus.content, campus.ground);
  const madeFrom = sha256Of(`${frame.toLatLng(0, 0)} ${frame.scale} ${planSvg(campus.content, campus.ground, frame)}`);
  const made = await findMade(madeFrom);
  if (made) return made;

  const { bytes, extension, sitePlan } = await drawSitePlan(campus);
  return { ...hostFile({ folder: "images", name: "site-plan", extension }, bytes), madeFrom, sitePlan };
}

function withHostPaths(content, { plan, photos, videos }) {
  const withPhoto = item => ({ ...item, photo: photos.get(item.photo)?.path });
  return parseContent({
    ...content,
    sitePlanImage: plan.path,
    sitePlan: plan.sitePlan,
    buildings: content.buildings.map(withPhoto),
    places: content.places.map(withPhoto),
    videos: content.videos.map(video => ({
      ...video,
      thumbnail: photos.get(video.thumbnail)?.path,
      streamPath: videos.get(video.streamPath).path,
    })),
  });
}

const onceEach = files => [...new Map(files.map(file => [file.path, file])).values()];

/**
 * A campus as phones get it: the host files of its pictures and videos, and its content naming them by their paths on
 * the host. `options.findMade(madeFrom)` may offer a picture that was made from the same original before.
 */
export async function prepareMedia(campus, options) {
  const { content } = campus;
  const photoSources = imagePaths({ ...content, sitePlanImage: "" });
  holdTo("images", photoSources.length + 1);

  const [plan, photos, videos] = await Promise.all([
    content.sitePlanImage ? ownPlan(campus, options) : drawnPlan(campus, options),
    photoFiles(photoSources, options),
    videoFiles(content.videos, options),
  ]);
  const images = onceEach([plan, ...photos.values()]);
  const allBytes = images.reduce((sum, image) => sum + image.bytes, 0);
  holdTo("imageBytes", plan.bytes);
  holdTo("allImagesBytes", allBytes);

  return { content: withHostPaths(content, { plan, photos, videos }), images, videos: onceEach([...videos.values()]) };
}
