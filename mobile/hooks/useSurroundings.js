import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { surroundings } from "../../core/places/surroundings.js";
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

/** What is a short walk from a place. Null until its page is painted, and on a campus with no paths. */
export function useSurroundings(place) {
  const content = useContent();
  const at = useNowInSight();
  const avoidSteps = useDeferredAvoidSteps();
  return useMemo(
    () => (avoidSteps !== null && hasWalks(content) ? surroundings(content, place, { at, avoidSteps }) : null),
    [content, place, at, avoidSteps]
  );
}
