import { listedPlaces } from "../content/lookup.js";
import { oncePer } from "../content/oncePer.js";
import { flatGround } from "../geometry/flatGround.js";
import { boxOf, grown } from "./boxes.js";
import { mapSpots } from "./mapSpots.js";
import { tieOf } from "./tie.js";

// A sheet is the flat paper that a map is drawn on, measured in metres.
// - toSheet(lat, lng) and toLatLng(x, y) go between it and the ground.
// - `campus` holds the points that "Whole campus" shows, and `reach` is the box around all that there is to look at.
// - `picture` is the size of the site plan picture, whose corner lies at 0, 0; or null.

const NOWHERE = [[0, 0]];
const latLngOf = ({ lat, lng }) => [lat, lng];

/** Stops are left out, since a station may be a mile away. */
function campusPoints(content) {
  const corners = content.buildings.flatMap(building => building.outline);
  const points = [...corners, ...[...listedPlaces(content), ...content.gettingHere.entrances].map(latLngOf)];
  return points.length > 0 ? points : NOWHERE;
}

function sheetOf(content, toSheet, toLatLng, picture) {
  const campus = campusPoints(content).map(([lat, lng]) => toSheet(lat, lng));
  const reach = boxOf([...campus, ...mapSpots(content).map(({ lat, lng }) => toSheet(lat, lng))]);
  return { content, toSheet, toLatLng, campus, reach, picture };
}

/**
 * The sheet with north at the top and no picture: the street map's, and the site plan's when it has no tied picture.
 *
 * @example groundSheet(content).picture // null
 */
export const groundSheet = oncePer(content => {
  const [[lat, lng]] = campusPoints(content);
  const { toMetres, toLatLng } = flatGround({ lat, lng });
  return sheetOf(content, toMetres, toLatLng, null);
});

/**
 * The site plan's sheet. A tied picture stays upright, and the campus is turned to lie on it.
 *
 * @example planSheet(content).picture // { width: 250, height: 200 }
 */
export const planSheet = oncePer(content => {
  const { sitePlanImage, sitePlan } = content;
  const tie = sitePlanImage && sitePlan?.points && tieOf(sitePlan.points);
  if (!tie) return groundSheet(content);

  const { pixelsPerMetre } = tie;
  const toSheet = (lat, lng) => tie.toPixel(lat, lng).map(pixels => pixels / pixelsPerMetre);
  const toLatLng = (x, y) => tie.toLatLng(x * pixelsPerMetre, y * pixelsPerMetre);
  const picture = { width: sitePlan.width / pixelsPerMetre, height: sitePlan.height / pixelsPerMetre };
  return sheetOf(content, toSheet, toLatLng, picture);
});

/** An untied picture has no scale. This one lets it be zoomed about as far as a campus can. */
const SUPPOSED_WIDTH = 400;

/**
 * A sheet for viewing an untied picture by itself, or null when there is no such picture. It has no way to the ground,
 * so nothing can be drawn on it.
 *
 * @example looseSheet({ ...content, sitePlan: null }).toSheet // undefined
 */
export const looseSheet = oncePer(content => {
  if (!content.sitePlanImage || planSheet(content).picture) return null;
  const { width, height } = content.sitePlan ?? { width: 1, height: 1 };
  const picture = { width: SUPPOSED_WIDTH, height: (SUPPOSED_WIDTH * height) / width };
  const campus = [...NOWHERE, [picture.width, picture.height]];
  return { content, campus, reach: boxOf(campus), picture };
});

const MARGIN_METRES = 500;

/**
 * The box that holds every mark, starting at a whole metre. Someone outside it is too far away to be shown.
 *
 * @example holds(surroundsOf(sheet), ...sheet.toSheet(52.2, -1.5)) // true
 */
export const surroundsOf = ({ reach }) =>
  grown({ ...reach, minX: Math.floor(reach.minX), minY: Math.floor(reach.minY) }, MARGIN_METRES);
