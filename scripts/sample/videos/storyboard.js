import { lengthOf, pacedAlong } from "../../../core/map/shapes.js";
import { distanceText, PLAIN_LOCALE } from "../../../core/words/measures.js";
import { dotted } from "../../../core/words/phrases.js";

/** The camera looks at the average of this many frames each side, so it glides round corners. */
const GLIDE_FRAMES = 20;

const meanOf = points => [0, 1].map(axis => points.reduce((sum, point) => sum + point[axis], 0) / points.length);

export function captionOf({ steps }, step) {
  const distance = step.metres > 0 && distanceText(step.metres, PLAIN_LOCALE);
  const number = steps.indexOf(step) + 1;
  const heading = dotted(`Step ${number} of ${steps.length}`, distance);
  return { heading, text: step.text, progress: number / steps.length };
}

/** What each of `frameCount` frames shows of a walk. Its steps have equal time, since each has to be read. */
export function storyboard(walk, toPixels, frameCount) {
  const steps = walk.steps.filter(step => step.metres > 0);
  const firstFrameOf = index => Math.round((index * frameCount) / steps.length);
  const paces = steps.flatMap((step, index) => {
    const line = toPixels(step.line);
    const stride = lengthOf(line) / (firstFrameOf(index + 1) - firstFrameOf(index));
    return pacedAlong(line, stride).map(({ x, y }) => ({ point: [x, y], caption: captionOf(walk, step) }));
  });

  const line = toPixels(walk.line);
  const points = paces.map(pace => pace.point);
  return paces.map(({ caption }, frame) => ({
    caption,
    line,
    walked: points.slice(0, frame + 1),
    centre: meanOf(points.slice(Math.max(0, frame - GLIDE_FRAMES), frame + GLIDE_FRAMES)),
  }));
}
