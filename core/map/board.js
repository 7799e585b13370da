import RBush from "rbush";
import { oncePer } from "../content/oncePer.js";
import { pointSpot } from "../content/spots.js";
import { isInside } from "../geometry/outlines.js";
import { boxAround } from "./boxes.js";
import { typeset } from "./typeset.js";

// A mark is anything that keeps its size at every zoom: { key, kind, x, y, width, height }, with x and y its middle in
// points from the sheet's origin. One with a `label` is read out, one that `opens` something can be tapped, and one
// with both is a button.

const GAP = 1;

/** Buttons are 48 points wide and may share their edges. This far apart, each keeps its middle 24 to itself. */
const BUTTON_SPACING = 37;

/** Above and below come first, since a number, a name and a pin read best in a column. */
const COMPASS = [0, 4, 2, 6, 1, 7, 3, 5].map(eighth => (eighth * Math.PI) / 4);
const ring = radius => COMPASS.map(angle => [radius * Math.sin(angle), -radius * Math.cos(angle)]);

/**
 * Offsets to try: none, and then all round at each distance.
 *
 * @example nudges(10).length // 9
 */
export const nudges = (...distances) => [[0, 0], ...distances.flatMap(ring)];

const ASIDE = nudges(12, 24, 36, 48, 60);

/** @example isButton(buildingNumberMark) // true */
export const isButton = mark => Boolean(mark.label && mark.opens);

/**
 * A text that is the same for marks that look the same, wherever they are.
 *
 * @example faceOf(cafePin) === faceOf({ ...cafePin, x: 0 }) // true
 */
export const faceOf = ({ key, width, height, category, lines, fontSize, starred, forStaff }) =>
  [key, width, height, category, lines, fontSize, starred, forStaff].join();

const typesetFor = oncePer(() => new Map());

/**
 * A sheet at one scale, on which marks are put one by one so that none covers another. What is put first wins.
 *
 * @example emptyBoard(sheet, 2, 1).put({ key: "a", kind: "pin", x: 0, y: 0, width: 30, height: 30 }).x // 0
 */
export function emptyBoard(sheet, scale, textScale) {
  const [inked, buttons] = [new RBush(), new RBush()];
  const [marks, leaders] = [[], []];
  const typesets = typesetFor(sheet.content);

  const inkOf = ({ x, y, width, height }) => boxAround({ x, y, width: width + GAP, height: height + GAP });
  const isClear = box => !inked.collides(box);
  const keepClear = box => inked.insert(box);

  /** Puts a mark at the first of the offsets that is free and `allowed`. Gives the mark as put, or null. */
  function put(mark, offsets = nudges(), allowed = () => true) {
    for (const [right, down] of offsets) {
      const x = Math.round(mark.x + right);
      const y = Math.round(mark.y + down);
      const ink = inkOf({ x, y, width: mark.width, height: mark.height });
      if (!isClear(ink)) continue;
      const button = isButton(mark) && boxAround({ x, y, width: BUTTON_SPACING });
      if ((button && buttons.collides(button)) || !allowed({ x, y })) continue;

      keepClear(ink);
      if (button) buttons.insert(button);
      marks.push({ ...mark, x, y });
      return marks.at(-1);
    }
    return null;
  }

  /** Puts a mark that must show in the nearest free room, `preferred` if close, with a line back to where it belongs. */
  function insist(mark, preferred) {
    let placed = put(mark, ASIDE, preferred);
    for (let distance = 12; !placed; distance += 12) placed = put(mark, ring(distance));
    if (Math.hypot(placed.x - mark.x, placed.y - mark.y) > mark.height / 2) leaders.push([mark, placed]);
    return placed;
  }

  /** Turns a mark that has been put into one that is no larger, and frees the room that this saves. */
  function shrink(placed, smaller) {
    inked.remove(inkOf(placed), (a, b) => a.minX === b.minX && a.minY === b.minY);
    keepClear(inkOf(Object.assign(placed, smaller)));
  }

  function pointOf({ lat, lng }) {
    const [x, y] = sheet.toSheet(lat, lng);
    return { x: x * scale, y: y * scale };
  }

  function words(text, fontSize, mostLines) {
    const key = `${fontSize * textScale} ${mostLines} ${text}`;
    if (!typesets.has(key)) typesets.set(key, typeset(text, fontSize * textScale, mostLines));
    return typesets.get(key);
  }

  function groundAt({ x, y }) {
    const [lat, lng] = sheet.toLatLng(x / scale, y / scale);
    return { lat, lng };
  }
  const within = building => point => isInside(groundAt(point), building);
  const offOtherRoofs = spot => point =>
    [null, spot.buildingId].includes(pointSpot(sheet.content, groundAt(point)).buildingId);

  return {
    sheet,
    scale,
    marks,
    leaders,
    put,
    insist,
    shrink,
    isClear,
    keepClear,
    pointOf,
    words,
    within,
    offOtherRoofs,
  };
}
