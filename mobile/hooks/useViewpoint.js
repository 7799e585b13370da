import { useDeferredValue, useEffect, useLayoutEffect, useMemo, useState } from "react";
import { middleOfBox } from "../../core/map/boxes.js";
import { panned, zoomed } from "../../core/map/camera.js";
import { clearBox, limitsOf } from "../../core/map/framing.js";
import { adjustedTo, cameToRest, firstViewpoint, revealing, sentTo } from "../../core/map/viewpoint.js";
import { useSteady } from "./useSteady.js";

/** Where a map is looking. A surface moves to each new `aim`, and tells `steering.rest` whenever it stops moving. */
export function useViewpoint(sheet, view, frame, only = []) {
  const given = useMemo(() => ({ sheet, view, frame }), [sheet, view, frame]);
  const [kept, change] = useState(() => firstViewpoint(given));
  const viewpoint = useMemo(() => adjustedTo(kept, given), [kept, given]);

  // State that is set in the course of a deferred render can be lost, so this waits for the commit.
  useLayoutEffect(() => {
    if (viewpoint !== kept) change(now => (now === kept ? viewpoint : adjustedTo(now, given)));
  }, [viewpoint, kept, given]);

  const filtered = useSteady(only);
  useEffect(() => {
    if (filtered.length > 0) change(now => revealing(now, filtered));
  }, [filtered]);

  const steering = useMemo(() => {
    const steer = move =>
      change(now =>
        sentTo(now, { aim: move(now.heading, limitsOf(now.sheet, now.view), middleOfBox(clearBox(now.view))) })
      );
    return {
      zoomBy: times => steer((camera, limits, middle) => zoomed(camera, times, middle, limits)),
      panBy: (right, down) => steer((camera, limits) => panned(camera, right, down, limits)),
      showCampus: () => change(now => sentTo(now, { subject: "campus" })),
      holdStill: () => change(now => (now.subject ? { ...now, subject: null } : now)),
      rest: camera => change(now => cameToRest(now, camera)),
    };
  }, []);

  const limits = useMemo(() => limitsOf(sheet, view), [sheet, view]);
  // The redraw after one gesture gives way to the next.
  const { camera, aim, heading } = useDeferredValue(viewpoint);
  return { camera, aim, heading, limits, steering };
}
