import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { pixelOf } from "../../../../core/map/camera.js";

const LISTENER_ID = 0;

/**
 * It moves once a frame, however many fingers have: each move that a gesture handler meets makes the browser work out
 * the styles again. Chromium also repaints a moving layer, unless it is being animated, as this one idly is.
 */
export function MovingGround({ live, corner: [left, top], ...rest }) {
  const ref = useRef(null);

  useLayoutEffect(() => {
    const layer = ref.current;
    const idling = layer.animate({ transform: ["scale(1)", "scale(1)"] }, { duration: 1000, composite: "add" });
    idling.pause();

    let frame = null;
    function follow() {
      const { x, y } = pixelOf(live.get(), [left, top], devicePixelRatio);
      layer.style.transform = `translate(${x}px, ${y}px) scale(${live.get().scale})`;
      frame = null;
    }

    follow();
    live.addListener(LISTENER_ID, () => (frame ??= requestAnimationFrame(follow)));
    return () => {
      live.removeListener(LISTENER_ID);
      cancelAnimationFrame(frame);
      idling.cancel();
    };
  }, [live, left, top]);

  return <View ref={ref} {...rest} />;
}
