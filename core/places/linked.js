import { buildingOf, listedPlaces } from "../content/lookup.js";

/**
 * A place's own photo, or else its building's, or null.
 *
 * @example photoOf(content, eyeClinic) // "images/outpatients.77b0d3aa.jpg"
 */
export const photoOf = (content, place) => place.photo ?? buildingOf(content, place)?.photo ?? null;

/**
 * A place's building if it holds other places too, and otherwise null.
 *
 * @example sharedBuildingOf(content, eyeClinic).name // "Outpatients"
 */
export function sharedBuildingOf(content, place) {
  const isShared = listedPlaces(content).some(other => other !== place && other.buildingId === place.buildingId);
  return isShared ? buildingOf(content, place) : null;
}

/** @example contactsFor(content, eyeClinic)[0].name // "Appointments Line" */
export const contactsFor = (content, { id }) => content.contacts.filter(contact => contact.placeIds.includes(id));

/**
 * The video guides that lead to a place, and then those that start from it.
 *
 * @example videosFor(content, eyeClinic)[0].title // "Car Park A to the Eye Clinic"
 */
export function videosFor({ videos }, { id }) {
  const leadingThere = videos.filter(video => video.toPlaceId === id);
  return [...new Set([...leadingThere, ...videos.filter(video => video.fromPlaceId === id)])];
}
