import { useEffect, useMemo } from "react";
import { whatBecameOf } from "../../core/content/remembered.js";
import {
  isFavourite,
  MOST_FAVOURITES,
  newFavourite,
  withFavourite,
  withFavouriteAt,
  withFavouriteSeen,
  withoutFavourite,
} from "../../core/favourites/favourites.js";
import { useContent } from "./useContent.js";
import { useLaunched } from "./useLaunch.js";
import { useMessages } from "./useMessages.js";
import { useRecord } from "./useRecord.js";

/** The favourite places that are still listed, in the user's order. */
export function useFavouritePlaces() {
  const content = useContent();
  const [favourites] = useRecord("favourites");
  return useMemo(
    () => favourites.map(favourite => whatBecameOf(content, favourite).place).filter(Boolean),
    [content, favourites]
  );
}

/** Changes to the list. They keep their identity, so a row that uses them does not render when another changes. */
export function useFavouriteChanges() {
  const { records } = useLaunched();
  const { tell } = useMessages();

  return useMemo(() => {
    const change = makeChange => records.change("favourites", makeChange);

    async function add(favourite) {
      await change(list => withFavourite(list, favourite));
      const { favourites } = records.store.getState().values;
      if (favourites.length >= MOST_FAVOURITES && !isFavourite(favourites, favourite.placeId)) tell("Favourites full");
    }

    return {
      add,
      moveTo: (placeId, index) => change(list => withFavouriteAt(list, placeId, index)),
      remove(favourite) {
        change(list => withoutFavourite(list, favourite.placeId));
        tell(`${favourite.name} removed`, { label: "Undo", onPress: () => add(favourite) });
      },
    };
  }, [records, tell]);
}

/** The star of a place's own page. Showing it counts as having seen where the place is now. */
export function useStar(place) {
  const content = useContent();
  const [favourites, change] = useRecord("favourites");
  const { add } = useFavouriteChanges();

  useEffect(() => {
    change(list => withFavouriteSeen(list, content, place));
  }, [change, content, place]);

  // A tap means the opposite of what the user sees, which is not what is stored while the list cannot be read.
  const starred = isFavourite(favourites, place.id);
  const star = () => add(newFavourite(content, place, Date.now()));
  const unstar = () => change(list => withoutFavourite(list, place.id));
  return { starred, toggle: starred ? unstar : star };
}
