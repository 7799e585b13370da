import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { parse } from "csv-parse/sync";
import sharp from "sharp";
import { buildingOf } from "../../core/content/lookup.js";
import { findSpot } from "../../core/content/spots.js";
import { findWalk } from "../../core/routes/findWalk.js";
import { dotted } from "../../core/words/phrases.js";
import { readCampus } from "../../publisher/campus/readCampus.js";
import { inPackage } from "../../publisher/packageRoot.js";
import { repeat } from "./drawing.js";
import { drawBackdrop } from "./videos/backdrop.js";
import { FRAME, mapFrame, photoFrame } from "./videos/frames.js";
import { captionOf, storyboard } from "./videos/storyboard.js";

const FPS = 24;
const TITLE_FRAMES = 2 * FPS;
const ARRIVAL_FRAMES = 5 * FPS;
const WEEKDAY_MORNING = Date.parse("2027-01-06T10:00:00Z");

const inSample = (...parts) => inPackage("sample-campus", ...parts);

async function encode(frames, file) {
  const input = `-y -loglevel error -f rawvideo -pix_fmt rgba -s ${FRAME.width}x${FRAME.height} -r ${FPS} -i -`;
  const output = "-c:v libx264 -preset slow -crf 29 -pix_fmt yuv420p -colorspace smpte170m -movflags +faststart";
  const ffmpeg = spawn("ffmpeg", [...`${input} ${output}`.split(" "), file], { stdio: ["pipe", "inherit", "inherit"] });
  const [[status]] = await Promise.all([once(ffmpeg, "close"), pipeline(frames, ffmpeg.stdin)]);
  if (status !== 0) throw new Error(`ffmpeg could not write ${file}.`);
}

async function makeVideo(campus, video) {
  const [from, to] = [video.fromPlaceId, video.toPlaceId].map(id => findSpot(campus.content, id));
  const walk = findWalk(campus.content, from, to, { at: WEEKDAY_MORNING, avoidSteps: true });
  if (walk.access !== "stepFree") throw new Error(`There is no step-free walk for "${video.title}".`);

  const building = buildingOf(campus.content, to);
  const backdrop = await drawBackdrop(campus, from, building);
  const shots = storyboard(walk, backdrop.toPixels, video.durationSec * FPS - TITLE_FRAMES - ARRIVAL_FRAMES);
  const title = { heading: dotted(`${walk.minutes} min walk`, "Step-free"), text: video.title, progress: 0 };
  const opening = await mapFrame(backdrop, { ...shots[0], caption: title });
  const arrival = await photoFrame(inSample(building.photo), captionOf(walk, walk.steps.at(-1)));

  async function* frames() {
    yield* repeat(TITLE_FRAMES, () => opening);
    for (const shot of shots) yield mapFrame(backdrop, shot);
    yield* repeat(ARRIVAL_FRAMES, () => arrival);
  }
  await encode(frames(), inSample("videos", video.streamPath));

  const still = await photoFrame(inSample(building.photo), title);
  await sharp(still, { raw: { ...FRAME, channels: 4 } }).toFile(inSample("images", video.thumbnail));
}

// The table is read directly, since readCampus leaves out a video whose files are not there yet.
const campus = await readCampus(inSample());
for (const video of parse(await readFile(inSample("videos.csv")), { columns: true })) await makeVideo(campus, video);
