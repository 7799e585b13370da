import { lookingAt, looksAlike, middleOf, pointUnder } from "./camera.js";
import { clearBox, frameAround, framing, showsAny } from "./framing.js";
import { labelledFraming } from "./labelledFraming.js";

// A viewpoint is what a map is looking at, and why:
// - `camera` is where the map last came to rest, and `aim` where it was last sent. `heading` is the later of the two.
// - `subject` is what stays framed as cards come and go: "campus", some [lat, lng] points, or null once the user has
//   moved the map.
// - `sheet`, `view` and `frame` are what all that was worked out for.

function framed({ sheet, view, subject }) {
  return subject === "campus" || !sheet.toSheet ? framing(sheet.campus, view) : labelledFraming(sheet, subject, view);
}

const restingAt = (viewpoint, camera) => ({ ...viewpoint, camera, aim: camera, heading: camera });
const subjectOf = frame => (frame?.length > 0 ? frame : null);

/** @example firstViewpoint({ sheet, view, frame: null }).subject // "campus" */
export function firstViewpoint(given) {
  const viewpoint = { ...given, subject: subjectOf(given.frame) ?? "campus" };
  return restingAt(viewpoint, framed(viewpoint));
}

/**
 * Sends the map to a camera, or to a subject to be kept framed.
 *
 * @example sentTo(viewpoint, { subject: "campus" }).aim // framing(sheet.campus, view)
 */
export function sentTo(viewpoint, { subject = null, aim = framed({ ...viewpoint, subject }) }) {
  return { ...viewpoint, subject, aim, heading: aim };
}

/**
 * Brings some spots into view, unless one of them is already: the toilets nearby matter more than all of them.
 *
 * @example revealing(viewpoint, toilets).subject // points around every toilet
 */
export function revealing(viewpoint, spots) {
  const { sheet, view, heading } = viewpoint;
  const points = spots.map(({ lat, lng }) => sheet.toSheet(lat, lng));
  if (showsAny(heading, points, clearBox(view))) return viewpoint;
  return sentTo(viewpoint, { subject: spots.flatMap(spot => frameAround(sheet.content, spot)) });
}

/**
 * The map has come to rest. If that is not where it was sent, the user has taken over.
 *
 * @example cameToRest(viewpoint, draggedCamera).subject // null
 */
export function cameToRest(viewpoint, camera) {
  if (looksAlike(camera, viewpoint.camera) && looksAlike(camera, viewpoint.heading)) return viewpoint;
  return {
    ...viewpoint,
    camera,
    heading: camera,
    subject: looksAlike(camera, viewpoint.aim) ? viewpoint.subject : null,
  };
}

/** The same ground in the middle, at the same zoom, on another sheet or in a view of another size. */
function carriedOver(before, { sheet, view }) {
  const middle = pointUnder(before.heading, middleOf(before.view));
  const there = sheet === before.sheet ? middle : sheet.toSheet(...before.sheet.toLatLng(...middle));
  return lookingAt(there, middleOf(view), before.heading.scale);
}

/**
 * The viewpoint for a new sheet, view or frame. A new frame becomes the subject. Without one the user's place is kept.
 *
 * @example adjustedTo(viewpoint, { sheet, view: turnedSideways, frame }).aim // frames the same subject again
 */
export function adjustedTo(before, given) {
  const { sheet, view, frame } = given;
  if (sheet === before.sheet && view === before.view && frame === before.frame) return before;
  const next = { ...before, ...given, subject: frame === before.frame ? before.subject : subjectOf(frame) };

  if (sheet !== before.sheet) {
    if (!sheet.toSheet || !before.sheet.toSheet) return firstViewpoint(given);
    return restingAt(next, next.subject ? framed(next) : carriedOver(before, given));
  }
  if (next.subject) return sentTo(next, { subject: next.subject });
  const isResized = view.width !== before.view.width || view.height !== before.view.height;
  return isResized ? sentTo(next, { aim: carriedOver(before, given) }) : next;
}
