import { boxAround, boxOf, cornersOf, grown, holds } from "./boxes.js";
import { buttonsBox, framing, framingBox, MARGIN, showsAny } from "./framing.js";
import { askedMarks } from "./scene.js";
import { traced } from "./shapes.js";

/** Labels keep their size, and may change sides, as the map zooms out for them. */
const TRIES = 5;

/** With large text on a small map, a hidden label is better than a walk too small to follow. */
const MOST_SHRINKING = 0.5;

/** How far a label may reach into the margin around what is framed. */
const OVERHANG = MARGIN - 6;

/** The boxes of the marks that the user asked for, within a box of the sheet, and of their buildings' signs. */
function labelBoxes(sheet, scale, box, shown) {
  const isWithin = ({ lat, lng }) => holds(box, ...sheet.toSheet(lat, lng));
  const buildingIds = (shown?.chosen ?? []).filter(isWithin).map(spot => spot.buildingId);
  const belongs = spot => isWithin(spot) || (spot.kind === "building" && buildingIds.includes(spot.buildingId));
  return askedMarks(sheet, scale, shown)
    .filter(mark => mark.opens?.spots.some(belongs))
    .map(boxAround);
}

const cornersOnSheet = (boxes, { scale }) => boxes.flatMap(cornersOf).map(([x, y]) => [x / scale, y / scale]);

const showsAll = (camera, points, view) =>
  points.every(point => showsAny(camera, [point], framingBox(view))) && !showsAny(camera, points, buttonsBox(view));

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
    const labels = labelBoxes(sheet, camera.scale, box, view.shown);
    if (showsAll(camera, cornersOnSheet(labels, camera), view)) break;
    const cores = labels.map(label => grown(label, -OVERHANG));
    points.push(...cornersOnSheet(cores, camera));
    const wider = framing(points, view);
    if (wider.scale < MOST_SHRINKING * closest.scale) break;
    camera = wider;
  }
  return camera;
}
