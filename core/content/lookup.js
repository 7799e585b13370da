import { oncePer } from "./oncePer.js";

const indexById = oncePer(items => new Map(items.map(item => [item.id, item])));

/**
 * The item with that id in any of the content's lists, or null.
 *
 * @example byId(content.buildings, "b3").name // "Outpatients"
 */
export const byId = (items, id) => indexById(items).get(id) ?? null;

/**
 * The places that users may see.
 *
 * @example listedPlaces(content).every(place => place.active) // true
 */
export const listedPlaces = oncePer(content => content.places.filter(place => place.active));

/**
 * The place with that id, or null when it is missing or inactive.
 *
 * @example listedPlace(content, "eye").name // "Eye Clinic"
 */
export function listedPlace(content, id) {
  const place = byId(content.places, id);
  return place?.active ? place : null;
}

/**
 * The building that a place, door or spot stands in, or null.
 *
 * @example buildingOf(content, eyeClinic).number // "3"
 */
export const buildingOf = (content, { buildingId }) => byId(content.buildings, buildingId);

/**
 * Every image that the content names, once each.
 *
 * @example imagePaths(content) // ["images/site-plan.4f2a9c1e.webp", "images/outpatients.77b0d3aa.jpg"]
 */
export function imagePaths(content) {
  const photos = [...content.buildings, ...content.places].map(each => each.photo);
  const thumbnails = content.videos.map(video => video.thumbnail);
  return [...new Set([content.sitePlanImage, ...photos, ...thumbnails])].filter(Boolean);
}

/**
 * The listed places that an alert or a contact names.
 *
 * @example placesNamedBy(content, bloodTestsMoved) // [phlebotomy]
 */
export const placesNamedBy = (content, { placeIds }) =>
  [...new Set(placeIds)].map(id => listedPlace(content, id)).filter(Boolean);

/**
 * The places of a category that visitors may use.
 *
 * @example publicPlaces(content, "parking") // [carParkA], and not the staff car park
 */
export const publicPlaces = (content, category) =>
  listedPlaces(content).filter(place => place.category === category && !place.staffOnly);
