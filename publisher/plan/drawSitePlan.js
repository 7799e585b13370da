import { openPicture } from "../openPicture.js";
import { planFrame } from "./planFrame.js";
import { planSvg } from "./planSvg.js";

/** A lower quality tints the edge, which then shows against the colour that the app paints around it. */
const WEBP = { quality: 95, effort: 2 };

/**
 * The ground of a campus that has no site plan of its own, as a picture with no text, and three of its corners tied to
 * their coordinates.
 *
 * @example (await drawSitePlan(await readCampus("riverside"))).sitePlan // { width: 1440, height: 1120, points }
 */
export async function drawSitePlan({ content, ground }) {
  const frame = planFrame(content, ground);
  const { width, height } = frame;
  const drawing = await openPicture(Buffer.from(planSvg(content, ground, frame)), { unlimited: true });
  const bytes = await drawing.removeAlpha().webp(WEBP).toBuffer();

  const tied = (x, y) => {
    const [lat, lng] = frame.toLatLng(x, y);
    return { x, y, lat, lng };
  };
  return {
    bytes,
    extension: "webp",
    sitePlan: { width, height, points: [tied(0, 0), tied(width, 0), tied(0, height)] },
  };
}
