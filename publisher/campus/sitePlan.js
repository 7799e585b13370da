import { flatGround } from "../../core/geometry/flatGround.js";
import { pictureSize } from "./media.js";
import { checkNearby, REACH } from "./positions.js";

const POINT_SETTINGS = ["sitePlanPoint1", "sitePlanPoint2", "sitePlanPoint3"];

/** Below this, a slip of a pixel in one point would move pins by tens of metres. */
const THINNEST = 0.02;

/** A plan drawn to scale has the same metres to a pixel every way. An artist's view may differ this much. */
const MOST_STRETCH = 1.25;

const sidesOf = corners =>
  corners.map(([x, y], at) => Math.hypot(x - corners.at(at - 1)[0], y - corners.at(at - 1)[1]));

/** A triangle's height over its longest side. The sign says which way round its corners run. */
function plumpness(corners) {
  const [[ax, ay], [bx, by], [cx, cy]] = corners;
  return ((bx - ax) * (cy - ay) - (by - ay) * (cx - ax)) / Math.max(...sidesOf(corners)) ** 2;
}

function checkTriangle(points, origin) {
  const onPicture = points.map(({ x, y }) => [x, y]);
  const onGround = points.map(({ lat, lng }) => flatGround(points[0]).toMetres(lat, lng));
  const scales = sidesOf(onGround).map((metres, side) => metres / sidesOf(onPicture)[side]);

  if (![onPicture, onGround].every(corners => Math.abs(plumpness(corners)) >= THINNEST)) {
    origin.error(
      "value",
      "The three site plan points lie on one line. Choose three that are far apart, in a wide triangle."
    );
  } else if (plumpness(onPicture) * plumpness(onGround) < 0) {
    const cure = "Count y down from the top of the picture, and see that each point has its own lat and lng.";
    origin.error("value", `The three site plan points would mirror the picture. ${cure}`);
  } else if (Math.max(...scales) > MOST_STRETCH * Math.min(...scales)) {
    origin.advise(
      "value",
      "The three site plan points stretch the picture. Unless it is not to scale, check each one."
    );
  }
}

function checkPoint(name, { width, height }, { settings, map }) {
  const [point, origin] = [settings.values[name], settings.originOf(name)];
  if (point === null) origin.error(null, `The setting ${name} is missing. Give all three points, or none.`);
  if (!point) return false;
  if (point.x < 0 || point.y < 0 || point.x > width || point.y > height) {
    const size = `${width} by ${height} pixels`;
    origin.error("value", `The point is off the picture, which is ${size}. Count x and y from its top left corner.`);
  }
  return checkNearby(point, map.middle, REACH.campus, { origin, column: "value" }) && !origin.failed;
}

function tiePoints(size, campus) {
  if (POINT_SETTINGS.map(name => checkPoint(name, size, campus)).includes(false)) return null;
  const points = POINT_SETTINGS.map(name => campus.settings.values[name]);
  const origin = campus.settings.originOf(POINT_SETTINGS.at(-1));
  checkTriangle(points, origin);
  return origin.failed ? null : points;
}

/**
 * The campus's own site plan, as the content's `sitePlanImage` and `sitePlan`. With no picture there is neither.
 *
 * @example (await readSitePlan(dir, campus)).sitePlan // { width: 2000, height: 1400, points: null }
 */
export async function readSitePlan(dir, campus) {
  const { values, originOf } = campus.settings;
  const firstPoint = POINT_SETTINGS.find(name => values[name] !== null);
  if (values.sitePlanImage === null && firstPoint) {
    originOf(firstPoint).error(
      "value",
      "The point has no picture. Add the setting sitePlanImage, or remove the points."
    );
  }

  const origin = originOf("sitePlanImage");
  const file = campus.media.image(values.sitePlanImage, origin, "value");
  const size = file && (await pictureSize(dir, { file, origin, column: "value" }));
  if (!size) return {};
  if (!firstPoint) {
    origin.advise("value", `The picture will have no pins. To tie it to the map, add ${POINT_SETTINGS.join(", ")}.`);
  }
  return { sitePlanImage: file, sitePlan: { ...size, points: firstPoint && tiePoints(size, campus) } };
}
