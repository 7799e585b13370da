import { metresBetween } from "../../core/geometry/flatGround.js";

/** How many metres from the middle of the campus something is first doubted, and then refused. */
export const REACH = {
  campus: { doubted: 3000, refused: 10000 },
  transport: { doubted: 5000, refused: 50000 },
  map: { doubted: Infinity, refused: 50000 },
};

const farText = metres => (metres < 1000 ? `${Math.round(metres)} m` : `${Math.round(metres / 1000)} km`);

const median = numbers => numbers.sort((a, b) => a - b)[Math.floor((numbers.length - 1) / 2)];

/** The middle of some points, which a few wild ones do not move, or null when there are none. */
export const middleOf = points =>
  points.length ? { lat: median(points.map(point => point.lat)), lng: median(points.map(point => point.lng)) } : null;

/** Takes down a point that is swapped or far off, and says whether it can be used. */
export function checkNearby({ lat, lng }, middle, reach, { origin, column }) {
  const metres = middle ? metresBetween(middle, { lat, lng }) : 0;
  const fact = () => `The point at lat ${lat}, lng ${lng} is ${farText(metres)} from the middle of the campus.`;
  if (metres <= reach.refused) {
    if (metres > reach.doubted) origin.advise(column, `${fact()} See that this is meant.`);
    return true;
  }
  const isSwapped = metresBetween(middle, { lat: lng, lng: lat }) <= reach.refused;
  const near = `lat ${middle.lat.toFixed(4)}, lng ${middle.lng.toFixed(4)}`;
  const cure = isSwapped ? "Its lat and lng are swapped: change them over." : `Correct it: the campus is near ${near}.`;
  origin.error(column, `${fact()} ${cure}`);
  return false;
}

/** A row's lat and lng: null when it gives neither, and undefined when they are wrong. */
export function positionOf({ values: { lat, lng }, origin }, middle, reach = REACH.campus) {
  if (lat === null && lng === null) return null;
  if (lat === undefined || lng === undefined) return undefined;
  if (lat === null || lng === null) {
    return origin.error(lat === null ? "lat" : "lng", "Only one of lat and lng is given. Give both.");
  }
  return checkNearby({ lat, lng }, middle, reach, { origin, column: "lat" }) ? { lat, lng } : undefined;
}
