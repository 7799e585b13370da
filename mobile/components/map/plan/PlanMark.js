import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { targetOf } from "../../../../core/map/inView.js";
import { MarkFace } from "../elements/MarkFace.js";
import { MarkTarget } from "./MarkTarget";

/** One mark on the site plan. The sheet's origin is `left` and `top` points into the layer that holds it. */
export const PlanMark = memo(function PlanMark({ mark, left, top, inSight, onOpen }) {
  const { minX, minY, maxX, maxY } = targetOf(mark);
  const box = { left: left + minX, top: top + minY, width: maxX - minX, height: maxY - minY };
  const face = <MarkFace mark={mark} />;
  const heard = inSight && Boolean(mark.label);

  if (!mark.opens) {
    const slant = { transform: [{ rotate: `${mark.angle ?? 0}rad` }] };
    const named = heard && { accessible: true, role: "img", "aria-label": mark.label };
    return (
      <View style={[styles.mark, styles.inert, box, slant]} aria-hidden={!heard} {...named}>
        {face}
      </View>
    );
  }

  // A caption takes taps for its pin, but it is the pin that a keyboard or a screen reader finds.
  return (
    <MarkTarget
      role={mark.label && "button"}
      aria-label={mark.label}
      aria-hidden={!heard}
      tabIndex={heard ? 0 : -1}
      onPress={() => onOpen(mark)}
      style={[styles.mark, styles.live, box]}
    >
      {face}
    </MarkTarget>
  );
});

const styles = StyleSheet.create({
  mark: { position: "absolute", alignItems: "center", justifyContent: "center" },
  live: { cursor: "pointer" },
  inert: { pointerEvents: "none" },
});
