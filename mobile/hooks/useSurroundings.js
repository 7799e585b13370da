import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { nearestNeeds, surroundings } from "../../core/places/surroundings.js";
import { hasWalks } from "../../core/routes/network.js";
import { useContent } from "./useContent.js";
import { useDeferredAvoidSteps } from "./useDeferredAvoidSteps.js";
import { useNow } from "./useNow.js";

/** The present, which stands still while the screen is covered, so that hidden pages do not search every minute. */
function useNowInSight() {
  const now = useNow();
  const [at, setAt] = useState(now);
  if (useIsFocused() && at !== now) setAt(now);
  return at;
}

/** Null until the screen is painted, and on a campus with no paths. */
function useFindings(find, from) {
  const content = useContent();
  const at = useNowInSight();
  const avoidSteps = useDeferredAvoidSteps();
  return useMemo(
    () => (avoidSteps !== null && hasWalks(content) ? find(content, from, { at, avoidSteps }) : null),
    [find, content, from, at, avoidSteps]
  );
}

/** What is a short walk from a place. */
export const useSurroundings = place => useFindings(surroundings, place);

/** The toilets, food, pharmacy and parking nearest to a spot. */
export const useNearestNeeds = spot => useFindings(nearestNeeds, spot);
