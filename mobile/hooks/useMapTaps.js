import { useState } from "react";
import useLatestCallback from "use-latest-callback";
import { buildingUnder, isOnMark } from "../../core/map/inView.js";
import { doorAt } from "../../core/map/thingsAt.js";
import { useOpen } from "./useOpen.js";

/**
 * What taps on a map do: `onOpen` takes a mark's key, and `onTap` a point of the sheet. Both keep their identity, so
 * marks and gestures need not be made again. `count` is the count whose places are being listed.
 */
export function useMapTaps(sheet, scene, steering, { onOpenSpot, onPoint }) {
  const open = useOpen();
  const [count, setCount] = useState(null);

  function pointAt({ lat, lng }) {
    if (!onPoint) return null;
    const point = { lat, lng, scale: scene.scale };
    steering.holdStill();
    onPoint(point);
    return point;
  }

  const onOpen = useLatestCallback(key => {
    const mark = scene.marks.find(each => each.key === key);
    if (!mark?.opens) return;
    const { alert, spots } = mark.opens;
    if (alert) return open("Alert", { id: alert.id });
    if (spots.length > 1) return setCount(mark);
    if (spots[0].kind === "building") pointAt(spots[0]);
    onOpenSpot(spots[0]);
  });

  const onTap = useLatestCallback(onSheet => {
    if (!scene || isOnMark(scene, onSheet)) return;
    const [lat, lng] = sheet.toLatLng(...onSheet);
    const point = pointAt({ lat, lng });
    // Someone who points at a door wants its id, not the directory behind it.
    if (point && doorAt(sheet.content, point)) return;
    const building = buildingUnder(sheet.content, { lat, lng });
    if (building) onOpenSpot(building);
  });

  return { onOpen, onTap, count, closeCount: () => setCount(null) };
}
