import { buildingOf } from "../content/lookup.js";
import { flatGround } from "../geometry/flatGround.js";
import { boxOf, grown, holds, middleOfBox } from "./boxes.js";
import { lookingAt } from "./camera.js";

// A view here also has the `insets` that cards cover, the size of the `buttons` in its lower right corner, and the
// height of any `credit` along its foot.

/** Room for a pin at the edge of what is framed, and for one with a short name beside the buttons. */
export const MARGIN = 20;
const BUTTONS_MARGIN = 36;
const CLOSEST_FRAMING = 4;
const SMALLEST_ROOM = 48;

/** How much of the buttons' width, or of their height, a frame may give up. Few campuses fill the corner they are in. */
const SHARES = [0, 1, 2, 3, 4, 5, 6, 7, 8].map(eighths => eighths / 8);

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

/** @example framingBox({ ...view, credit: 18 }).maxY // clearBox(view).maxY - 18 */
export const framingBox = view => ({ ...clearBox(view), maxY: clearBox(view).maxY - (view.credit ?? 0) });

/** @example buttonsBox(view).maxX // 390 */
export function buttonsBox(view) {
  const { maxX, maxY } = clearBox(view);
  return { minX: maxX - view.buttons.width, minY: maxY - view.buttons.height, maxX, maxY };
}

/** The closest camera that has a box in the middle of some room. */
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
  points.some(point => holds(box, point[0] * camera.scale + camera.x, point[1] * camera.scale + camera.y));

/**
 * The closest camera that shows all these points of a sheet, clear of the cards and the buttons.
 *
 * @example framing(sheet.campus, view) // { x: 30, y: 280, scale: 1.5 }
 */
export function framing(points, view) {
  const [box, clear, buttons] = [boxOf(points), framingBox(view), grown(buttonsBox(view), BUTTONS_MARGIN)];

  function givingWay(edge, buttonsEdge) {
    const most = clear[edge] - buttonsEdge - MARGIN;
    const cameras = SHARES.map(share => fitting(box, { ...clear, [edge]: clear[edge] - share * most }));
    return cameras.find(camera => !showsAny(camera, points, buttons)) ?? cameras.at(-1);
  }

  const [beside, above] = [givingWay("maxX", buttons.minX), givingWay("maxY", buttons.minY)];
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
