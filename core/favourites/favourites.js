import { rememberPlace } from "../content/remembered.js";

export const MOST_FAVOURITES = 200;

const numbered = favourites =>
  favourites.map((favourite, order) => (favourite.order === order ? favourite : { ...favourite, order }));

/** @example isFavourite(favourites, "eye") // true */
export const isFavourite = (favourites, placeId) => favourites.some(favourite => favourite.placeId === placeId);

/**
 * A favourite that will go at the end of the list.
 *
 * @example newFavourite(content, eyeClinic, now).name // "Eye Clinic"
 */
export const newFavourite = (content, place, at) => ({
  ...rememberPlace(content, place),
  order: MOST_FAVOURITES,
  addedAt: new Date(at).toISOString(),
});

/**
 * The list with a favourite put at its own `order`, so that Undo puts it back where it was. A full list is unchanged.
 *
 * @example withFavourite([], newFavourite(content, eyeClinic, now))[0].order // 0
 */
export function withFavourite(favourites, favourite) {
  if (isFavourite(favourites, favourite.placeId) || favourites.length >= MOST_FAVOURITES) return favourites;
  return numbered(favourites.toSpliced(favourite.order, 0, favourite));
}

/** @example withoutFavourite(favourites, "eye") */
export const withoutFavourite = (favourites, placeId) =>
  numbered(favourites.filter(favourite => favourite.placeId !== placeId));

/** @example withFavouriteAt(favourites, "eye", 0)[0].placeId // "eye" */
export function withFavouriteAt(favourites, placeId, index) {
  const moving = favourites.find(favourite => favourite.placeId === placeId);
  if (!moving) return favourites;
  return numbered(favourites.filter(favourite => favourite !== moving).toSpliced(Math.max(0, index), 0, moving));
}

/**
 * The list once the user has seen a place as it is now, which ends its "Moved".
 *
 * @example withFavouriteSeen(favourites, content, eyeClinic)
 */
export function withFavouriteSeen(favourites, content, place) {
  const now = rememberPlace(content, place);
  const isStale = favourite =>
    favourite.placeId === place.id && Object.entries(now).some(([field, value]) => favourite[field] !== value);
  if (!favourites.some(isStale)) return favourites;
  return favourites.map(favourite => (isStale(favourite) ? { ...favourite, ...now } : favourite));
}
