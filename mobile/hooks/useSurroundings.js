import { useMemo } from "react";
import { surroundings } from "../../core/places/surroundings.js";
import { hasWalks } from "../../core/routes/network.js";
import { useContent } from "./useContent.js";
import { useNow } from "./useNow.js";
import { usePainted } from "./usePainted.js";
import { useRecord } from "./useRecord.js";

/** What is a short walk from a place. Null until its page is painted, and on a campus with no paths. */
export function useSurroundings(place) {
  const content = useContent();
  const at = useNow();
  const [avoidSteps] = useRecord("avoidSteps");
  const wanted = usePainted() && hasWalks(content);
  return useMemo(
    () => (wanted ? surroundings(content, place, { at, avoidSteps }) : null),
    [wanted, content, place, at, avoidSteps]
  );
}
