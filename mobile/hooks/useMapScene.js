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

/** What every map shows: the `chosen` ends, today's `closures` and the user's `favourites`, at their `textScale`. */
export function useAlwaysShown(content, { from, to } = {}) {
  return {
    chosen: useSteady([from?.ref !== to?.ref && from, to].filter(Boolean)),
    closures: useSteady(closingAlerts(content, useNow())),
    favourites: useStarredIds(),
    textScale: Math.min(useTextScale(), LARGEST_TEXT),
  };
}

/** What to draw on a sheet at a scale. An untied picture has nothing. */
export function useMapScene(
  sheet,
  scale,
  { chosen, closures, favourites, textScale, only, walk, stretch, position, pointed }
) {
  return useMemo(() => {
    const shown = { chosen, closures, favourites, textScale, only, walk, stretch, position, pointed };
    return sheet.toSheet ? sceneOf(sheet, scale, shown) : null;
  }, [sheet, scale, chosen, closures, favourites, textScale, only, walk, stretch, position, pointed]);
}
