import { useRoute } from "@react-navigation/native";
import { useMemo } from "react";
import { findWalk } from "../../core/routes/findWalk.js";
import { visitInstant } from "../../core/visits/visitTime.js";
import { useContent } from "./useContent.js";
import { useNow } from "./useNow.js";
import { useRecord } from "./useRecord.js";

/** The planned visit that the screen was opened for, while it is still to come and the walk still leads to it. */
function useComingVisit(to, now) {
  const content = useContent();
  const [visits] = useRecord("visits");
  const id = useRoute().params?.visit;
  return (
    visits.find(visit => visit.id === id && visit.placeId === to.ref && visitInstant(content, visit) > now) ?? null
  );
}

/** The walk between two ends, `at` the present moment or the time of a planned `visit`. */
export function useWalk({ from, to }) {
  const content = useContent();
  const now = useNow();
  const [avoidSteps] = useRecord("avoidSteps");
  const visit = useComingVisit(to, now);
  const at = visit ? visitInstant(content, visit) : now;

  // The walk is worked out afresh each minute. By way of its text, one that has not changed keeps its identity, so the
  // map stays where the user left it.
  const text = useMemo(
    () => JSON.stringify(findWalk(content, from, to, { at, avoidSteps })),
    [content, from, to, at, avoidSteps]
  );
  return { walk: useMemo(() => JSON.parse(text), [text]), at, visit };
}
