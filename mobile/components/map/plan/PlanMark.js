import { memo } from "react";
import { faceOf } from "../../../../core/map/board.js";
import { targetOf } from "../../../../core/map/inView.js";
import { MarkFace } from "../elements/MarkFace.js";
import { MarkBox } from "./MarkBox";

/** Every scene makes its marks afresh, but most of them have at most moved. */
const SteadyFace = memo(MarkFace, (before, after) => faceOf(before.mark) === faceOf(after.mark));

/** One mark on the site plan. The sheet's origin is `left` and `top` points into the layer that holds it. */
export const PlanMark = memo(function PlanMark({ mark, left, top, inSight, onOpen }) {
  const { key, label, opens, angle } = mark;
  const { minX, minY, maxX, maxY } = targetOf(mark);
  const transform = angle ? `rotate(${angle.toFixed(4)}rad)` : undefined;
  const box = { left: left + minX, top: top + minY, width: maxX - minX, height: maxY - minY, transform };

  // A caption takes taps for its pin, but it is the pin that a keyboard or a screen reader finds.
  const heard = inSight && Boolean(label);
  const named = label && { role: opens ? "button" : "img", "aria-label": label };
  const tappable = opens && { tabIndex: heard ? 0 : -1, onPress: () => onOpen(key) };
  return (
    <MarkBox box={box} aria-hidden={!heard} {...named} {...tappable}>
      <SteadyFace mark={mark} />
    </MarkBox>
  );
});
