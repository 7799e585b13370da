import { buildingOf } from "../content/lookup.js";
import { flatGround } from "../geometry/flatGround.js";
import { boxOf, grown, holds, middleOfBox } from "./boxes.js";
import { lookingAt } from "./camera.js";

// A view here also has the `insets` that cards cover, and the size of the `buttons` in its lower right corner.

/** Room for a pin and a few words at the edge of what is framed. */
export const MARGIN = 30;
const CLOSEST_FRAMING = 4;
const SMALLEST_ROOM = 48;

/**
 * The box of the screen that no card covers.
 *
 * @example clearBox({ width: 390, height: 700, insets: { top: 120, bottom: 0, left: 0, right: 0 } }).minY // 120
 */
export const clearBox = ({ width, height, insets }) => ({
  minX: insets.left,
  minY: insets.top,
  maxX: width - insets.right,
  maxY: height - insets.bottom,
});

/** @example buttonsBox(view).maxX // 390 */
export function buttonsBox(view) {
  const { maxX, maxY } = clearBox(view);
  return { minX: maxX - view.buttons.width, minY: maxY - view.buttons.height, maxX, maxY };
}

function fitting(box, room) {
  const fit = (least, most) =>
    Math.max(room[most] - room[least] - 2 * MARGIN, SMALLEST_ROOM) / (box[most] - box[least]);
  const scale = Math.min(fit("minX", "maxX"), fit("minY", "maxY"), CLOSEST_FRAMING);
  const { x, y } = middleOfBox(box);
  return lookingAt([x, y], middleOfBox(room), scale);
}

/**
 * Whether a camera puts any of a sheet's points inside a box of the screen.
 *
 * @example showsAny(camera, sheet.campus, clearBox(view)) // true
 */
export const showsAny = (camera, points, box) =>
  points.some(([x, y]) => holds(box, x * camera.scale + camera.x, y * camera.scale + camera.y));

/**
 * The closest camera that shows all these points of a sheet, clear of the cards and the buttons.
 *
 * @example framing(sheet.campus, view) // { x: 30, y: 280, scale: 1.5 }
 */
export function framing(points, view) {
  const [box, clear, buttons] = [boxOf(points), clearBox(view), buttonsBox(view)];
  const whole = fitting(box, clear);
  if (!showsAny(whole, points, grown(buttons, MARGIN / 2))) return whole;

  const beside = fitting(box, { ...clear, maxX: buttons.minX });
  const above = fitting(box, { ...clear, maxY: buttons.minY });
  return beside.scale > above.scale ? beside : above;
}

/**
 * What holds a camera's moves back: it zooms out to a little beyond all that there is to see.
 *
 * @example limitsOf(sheet, view).leastScale // 1.1
 */
export function limitsOf({ reach }, view) {
  return { width: view.width, height: view.height, reach, leastScale: 0.7 * fitting(reach, clearBox(view)).scale };
}

const SURROUNDINGS_METRES = 55;

/**
 * The [lat, lng] points to frame for a spot or a position: its whole building, and enough around it to tell where it is.
 *
 * @example frameAround(content, carParkSpot) // [[52.1992, -1.5002], [52.1982, -1.4986]]
 */
export function frameAround(content, spot) {
  const { toLatLng } = flatGround(spot);
  const corners = [-SURROUNDINGS_METRES, SURROUNDINGS_METRES].map(metres => toLatLng(metres, metres));
  return [...corners, ...(buildingOf(content, spot)?.outline ?? [])];
}
