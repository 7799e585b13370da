import { useEffect, useMemo } from "react";
import { whatBecameOf } from "../../core/content/remembered.js";
import {
  isFavourite,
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

    /** Adds the favourite if it is absent, and otherwise does `ifPresent`. Only the saved list can tell which. */
    async function addOr(favourite, ifPresent) {
      let full = false;
      await change(list => {
        if (isFavourite(list, favourite.placeId)) return ifPresent(list);
        const longer = withFavourite(list, favourite);
        full = longer === list;
        return longer;
      });
      if (full) tell("Favourites full");
    }

    return {
      toggle: favourite => addOr(favourite, list => withoutFavourite(list, favourite.placeId)),
      moveTo: (placeId, index) => change(list => withFavouriteAt(list, placeId, index)),
      remove(favourite) {
        change(list => withoutFavourite(list, favourite.placeId));
        tell(`${favourite.name} removed`, { label: "Undo", onPress: () => addOr(favourite, list => list) });
      },
    };
  }, [records, tell]);
}

/** The star of a place's own page. Showing it counts as having seen where the place is now. */
export function useStar(place) {
  const content = useContent();
  const [favourites, change] = useRecord("favourites");
  const { toggle } = useFavouriteChanges();

  useEffect(() => {
    change(list => withFavouriteSeen(list, content, place));
  }, [change, content, place]);

  return { starred: isFavourite(favourites, place.id), toggle: () => toggle(newFavourite(content, place, Date.now())) };
}
