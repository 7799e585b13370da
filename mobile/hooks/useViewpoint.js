import { useEffect, useMemo, useState } from "react";
import { middleOfBox } from "../../core/map/boxes.js";
import { panned, zoomed } from "../../core/map/camera.js";
import { clearBox, limitsOf } from "../../core/map/framing.js";
import { adjustedTo, cameToRest, firstViewpoint, revealing, sentTo } from "../../core/map/viewpoint.js";
import { useSteady } from "./useSteady.js";

/** Where a map is looking. A surface moves to each new `aim`, and tells `steering.rest` whenever it stops moving. */
export function useViewpoint(sheet, view, frame, only = []) {
  const [kept, change] = useState(() => firstViewpoint({ sheet, view, frame }));
  const isCurrent = kept.sheet === sheet && kept.view === view && kept.frame === frame;
  const viewpoint = isCurrent ? kept : adjustedTo(kept, { sheet, view, frame });
  if (!isCurrent) change(viewpoint);

  const filtered = useSteady(only);
  useEffect(() => change(now => revealing(now, filtered)), [filtered]);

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
  return { camera: viewpoint.camera, aim: viewpoint.aim, limits, steering };
}
