import { flatGround } from "../../core/geometry/flatGround.js";
import { boundsOf } from "../../core/geometry/outlines.js";
import { latLngs, toPair } from "../geometry/shapes.js";

const MAX_PIXELS = 4096;
const MAX_PIXELS_PER_METRE = 6;
const MARGIN = { share: 0.1, least: 45, most: 90 };

/** A far-off stop is left off the picture rather than blur all of it. Its pin still lands in the right spot. */
const STOP_REACH = { share: 0.5, least: 400 };

function campusPoints({ buildings, places, doors, gettingHere }, ground) {
  const boundary = ground.flatMap(({ properties, geometry }) =>
    properties.kind === "grounds" ? latLngs(geometry.coordinates[0]) : []
  );
  const spots = [...places, ...doors, ...gettingHere.entrances].map(toPair);
  return [...buildings.flatMap(building => building.outline), ...spots, ...boundary];
}

function boxOf(points, flat) {
  const { south, west, north, east } = boundsOf(points);
  const [left, top] = flat.toMetres(north, west);
  const [right, bottom] = flat.toMetres(south, east);
  return { left, top, right, bottom, span: Math.max(right - left, bottom - top) };
}

function stopsInReach(stops, { left, top, right, bottom, span }, flat) {
  const reach = Math.max(STOP_REACH.least, span * STOP_REACH.share);
  return stops.map(toPair).filter(stop => {
    const [x, y] = flat.toMetres(...stop);
    return Math.max(left - x, x - right, top - y, y - bottom) <= reach;
  });
}

/** The picture's size, its pixels to the metre, and conversions between its pixels and the ground, with north up. */
export function planFrame(content, ground) {
  const points = campusPoints(content, ground);
  const { north, west } = boundsOf(points);
  const flat = flatGround({ lat: north, lng: west });
  const box = boxOf([...points, ...stopsInReach(content.transport, boxOf(points, flat), flat)], flat);

  const margin = Math.min(MARGIN.most, Math.max(MARGIN.least, box.span * MARGIN.share));
  const scale = Math.min(MAX_PIXELS_PER_METRE, MAX_PIXELS / (box.span + 2 * margin));
  const [left, top] = [box.left - margin, box.top - margin];
  return {
    width: Math.round((box.right + margin - left) * scale),
    height: Math.round((box.bottom + margin - top) * scale),
    margin: margin * scale,
    scale,
    toPixels(lat, lng) {
      const [x, y] = flat.toMetres(lat, lng);
      return [(x - left) * scale, (y - top) * scale];
    },
    toLatLng: (x, y) => flat.toLatLng(left + x / scale, top + y / scale),
  };
}
