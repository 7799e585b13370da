import { buildingOf, listedPlaces } from "../content/lookup.js";
import { buildingSpot, pointSpot } from "../content/spots.js";
import { isButton } from "./board.js";
import { boxAround, grown, holds, overlap } from "./boxes.js";
import { buttonsBox, clearBox } from "./framing.js";

const TARGET = 48;

/**
 * The box in which a mark takes taps. A button's is large enough for a thumb, however small it is drawn.
 *
 * @example targetOf(pinAt100By100) // { minX: 76, minY: 76, maxX: 124, maxY: 124 }
 */
export function targetOf(mark) {
  const least = isButton(mark) ? TARGET : 0;
  return boxAround({ x: mark.x, y: mark.y, width: Math.max(mark.width, least), height: Math.max(mark.height, least) });
}

/**
 * Whether a mark takes a tap at a sheet's point, so that the ground beneath should not.
 *
 * @example isOnMark(scene, [140, 35]) // true
 */
export const isOnMark = ({ marks, scale }, [x, y]) =>
  marks.some(mark => mark.opens && holds(targetOf(mark), x * scale, y * scale));

/**
 * The building under a tap, as a spot. One with no number, name or place has nothing to show, and gives null.
 *
 * @example buildingUnder(content, eyeClinic).ref // "building:b3"
 */
export function buildingUnder(content, point) {
  const building = buildingOf(content, pointSpot(content, point));
  if (!building) return null;
  const isKnown =
    building.number || building.name || listedPlaces(content).some(place => place.buildingId === building.id);
  return isKnown ? buildingSpot(building) : null;
}

/**
 * The marks on the screen, and those that a short drag would bring onto it.
 *
 * @example marksNear(scene, camera, view).length // 40
 */
export function marksNear({ marks }, camera, { width, height }) {
  const screen = { minX: -camera.x, minY: -camera.y, maxX: width - camera.x, maxY: height - camera.y };
  const near = grown(screen, Math.min(width, height) / 2);
  return marks.filter(mark => overlap(near, boxAround(mark)));
}

/**
 * Whether the middle of a mark is in plain sight. Only then should a keyboard or a screen reader stop at it.
 *
 * @example isInSight(markBehindTheSearchPill, camera, view) // false
 */
export function isInSight(mark, camera, view) {
  const [x, y] = [mark.x + camera.x, mark.y + camera.y];
  return holds(grown(clearBox(view), -TARGET / 4), x, y) && !holds(grown(buttonsBox(view), TARGET / 4), x, y);
}
