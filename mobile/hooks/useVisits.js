import { useMemo } from "react";
import { mayBeLate, visitPlan } from "../../core/visits/visitPlan.js";
import { nextVisit, withoutVisit, withVisit } from "../../core/visits/visits.js";
import { visitClock } from "../../core/visits/visitTime.js";
import { visitWarnings } from "../../core/visits/visitWarnings.js";
import { useContent } from "./useContent.js";
import { useDeferredAvoidSteps } from "./useDeferredAvoidSteps.js";
import { useMessages } from "./useMessages.js";
import { useNow } from "./useNow.js";
import { useRecord } from "./useRecord.js";

/** The day that it is on the campus. */
export const useToday = () => visitClock(useContent(), useNow()).day;

/** The user's visits, earliest first, the `next` of them, and the ways to change them. */
export function useVisits() {
  const [visits, change] = useRecord("visits");
  const { tell } = useMessages();

  const save = visit => change(list => withVisit(list, visit));
  function remove(visit) {
    change(list => withoutVisit(list, visit.id));
    tell(`Visit to ${visit.name} deleted`, { label: "Undo", onPress: () => save(visit) });
  }

  return { visits, next: nextVisit(useContent(), visits, useNow()), save, remove };
}

/** A visit's plan, with its `warnings` and whether the user may be `late`. Null until the screen is painted. */
export function useVisitPlan(visit) {
  const content = useContent();
  const now = useNow();
  const avoidSteps = useDeferredAvoidSteps();
  const [car] = useRecord("parkedCar");

  const planned = useMemo(() => {
    if (avoidSteps === null) return null;
    const plan = visitPlan(content, visit, { avoidSteps, car });
    return { ...plan, warnings: visitWarnings(content, plan) };
  }, [content, visit, avoidSteps, car]);
  return planned && { ...planned, late: mayBeLate(content, planned, now) };
}
