import { boxAround, boxOf, cornersOf, holds } from "./boxes.js";
import { buttonsBox, clearBox, framing, showsAny } from "./framing.js";
import { askedMarks } from "./scene.js";
import { traced } from "./shapes.js";

/** Labels keep their size, and may change sides, as the map zooms out for them. */
const TRIES = 3;

/** With large text on a small map, a hidden label is better than a walk too small to follow. */
const MOST_SHRINKING = 0.6;

/** The corners, on the sheet, of the marks that the user asked for within a box of it. */
function labelCorners(sheet, scale, box, shown) {
  const isWithin = ({ lat, lng }) => holds(box, ...sheet.toSheet(lat, lng));
  return askedMarks(sheet, scale, shown)
    .filter(mark => mark.opens?.spots.some(isWithin))
    .flatMap(mark => cornersOf(boxAround(mark)))
    .map(([x, y]) => [x / scale, y / scale]);
}

const showsAll = (camera, points, view) =>
  points.every(point => showsAny(camera, [point], clearBox(view))) && !showsAny(camera, points, buttonsBox(view));

/**
 * The camera for the ground that some [lat, lng] points span. Of what the view has `shown`, as a scene has, the pins
 * and names on that ground are kept clear of the cards too.
 *
 * @example labelledFraming(sheet, walk.line, { ...view, shown: { walk, chosen: [gate, eyeClinic] } }).scale // 0.8
 */
export function labelledFraming(sheet, frame, view) {
  // All four corners, since a sheet may be any way up.
  const points = traced(sheet, cornersOf(boxOf(frame)));
  const [box, closest] = [boxOf(points), framing(points, view)];

  let camera = closest;
  for (let tries = 0; tries < TRIES; tries++) {
    const corners = labelCorners(sheet, camera.scale, box, view.shown);
    if (showsAll(camera, corners, view)) break;
    points.push(...corners);
    const wider = framing(points, view);
    if (wider.scale < MOST_SHRINKING * closest.scale) break;
    camera = wider;
  }
  return camera;
}
