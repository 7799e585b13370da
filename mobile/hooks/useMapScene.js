import { useMemo } from "react";
import { closingAlerts } from "../../core/map/closures.js";
import { sceneOf } from "../../core/map/scene.js";
import { useTextScale } from "../styles/textSize";
import { useFavouritePlaces } from "./useFavourites.js";
import { useNow } from "./useNow.js";
import { useSteady } from "./useSteady.js";

/** Past this, a phone's screen would hold one label. The list has no such limit. */
const LARGEST_TEXT = 2;

/** The ids of the favourite places, as a Set. */
export function useStarredIds() {
  const places = useFavouritePlaces();
  return useMemo(() => new Set(places.map(place => place.id)), [places]);
}

/** What to draw on a sheet at a scale, with today's closures and the user's favourites. An untied picture has none. */
export function useMapScene(sheet, scale, { ends, only, walk, stretch, position, pointed }) {
  const chosen = useSteady([ends?.from?.ref !== ends?.to?.ref && ends.from, ends?.to].filter(Boolean));
  const closures = useSteady(closingAlerts(sheet.content, useNow()));
  const favourites = useStarredIds();
  const textScale = Math.min(useTextScale(), LARGEST_TEXT);

  return useMemo(() => {
    const shown = { chosen, closures, favourites, textScale, only, walk, stretch, position, pointed };
    return sheet.toSheet ? sceneOf(sheet, scale, shown) : null;
  }, [sheet, scale, chosen, closures, favourites, textScale, only, walk, stretch, position, pointed]);
}
