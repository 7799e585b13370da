// A camera is { x, y, scale }: a sheet's point p is on the screen at p × scale + (x, y).
// A view is the map's { width, height } on the screen. Limits are a view with the sheet's `reach` and a `leastScale`.
// Gestures run these functions on the UI thread, which is why they are marked as worklets.

/** Points on the screen for a metre on the ground, at the closest zoom. */
export const GREATEST_SCALE = 10;

function between(value, least, most) {
  "worklet";
  return Math.min(Math.max(value, least), most);
}

/**
 * Holds a move back so that the middle of the view stays over the campus. A camera that was aimed beyond it, as at a
 * position outside, is not snatched back: it just cannot go farther.
 */
function keptInSight(before, after, { width, height, reach }) {
  "worklet";
  const held = (axis, middle, least, most) => {
    const was = (middle - before[axis]) / before.scale;
    return between(
      after[axis],
      middle - Math.max(most, was) * after.scale,
      middle - Math.min(least, was) * after.scale
    );
  };
  const x = held("x", width / 2, reach.minX, reach.maxX);
  return { x, y: held("y", height / 2, reach.minY, reach.maxY), scale: after.scale };
}

/** @example panned({ x: 0, y: 0, scale: 2 }, 30, 0, limits) // { x: 30, y: 0, scale: 2 } */
export function panned(camera, right, down, limits) {
  "worklet";
  return keptInSight(camera, { x: camera.x + right, y: camera.y + down, scale: camera.scale }, limits);
}

/**
 * Zooms so that what is under a point of the screen stays under it.
 *
 * @example zoomed({ x: 0, y: 0, scale: 2 }, 2, { x: 100, y: 50 }, limits) // { x: -100, y: -50, scale: 4 }
 */
export function zoomed(camera, times, about, limits) {
  "worklet";
  const [least, most] = [Math.min(limits.leastScale, camera.scale), Math.max(GREATEST_SCALE, camera.scale)];
  const scale = between(camera.scale * times, least, most);
  const growth = scale / camera.scale;
  const x = about.x - (about.x - camera.x) * growth;
  return keptInSight(camera, { x, y: about.y - (about.y - camera.y) * growth, scale }, limits);
}

/** @example middleOf({ width: 390, height: 700 }) // { x: 195, y: 350 } */
export const middleOf = view => ({ x: view.width / 2, y: view.height / 2 });

/**
 * The sheet's point that lies under a point of the screen.
 *
 * @example pointUnder({ x: 10, y: 0, scale: 2 }, { x: 30, y: 8 }) // [10, 4]
 */
export function pointUnder(camera, { x, y }) {
  "worklet";
  return [(x - camera.x) / camera.scale, (y - camera.y) / camera.scale];
}

/**
 * Where a sheet's point is on the screen, to the nearest whole pixel, so that text laid out from there is sharp.
 *
 * @example pixelOf({ x: 10.2, y: 0.4, scale: 2 }, [10, 4], 2) // { x: 30, y: 8.5 }
 */
export function pixelOf({ x, y, scale }, point, density) {
  "worklet";
  const rounded = points => Math.round(points * density) / density;
  return { x: rounded(x + point[0] * scale), y: rounded(y + point[1] * scale) };
}

/**
 * The camera that puts a sheet's point at a point of the screen.
 *
 * @example lookingAt([10, 4], { x: 30, y: 8 }, 2) // { x: 10, y: 0, scale: 2 }
 */
export const lookingAt = ([x, y], on, scale) => ({ x: on.x - x * scale, y: on.y - y * scale, scale });

/**
 * Whether two cameras show the same, to within what a street map rounds away.
 *
 * @example looksAlike({ x: 0, y: 0, scale: 2 }, { x: 0.4, y: 0, scale: 2 }) // true
 */
export function looksAlike(a, b) {
  "worklet";
  return a.scale === b.scale && Math.hypot(a.x - b.x, a.y - b.y) < 2;
}
