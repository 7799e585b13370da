import debounce from "lodash.debounce";
import { useEffect, useRef } from "react";
import { zoomed } from "../../core/map/camera.js";

const WHEEL_PAUSE = 160;
const STRIDE = 100;
const SHAKE = 8;

const KEYS = new Map([
  ["ArrowLeft", steering => steering.panBy(STRIDE, 0)],
  ["ArrowRight", steering => steering.panBy(-STRIDE, 0)],
  ["ArrowUp", steering => steering.panBy(0, STRIDE)],
  ["ArrowDown", steering => steering.panBy(0, -STRIDE)],
  ["+", steering => steering.zoomBy(2)],
  ["=", steering => steering.zoomBy(2)],
  ["-", steering => steering.zoomBy(0.5)],
  ["0", steering => steering.showCampus()],
]);

/** A pinch on a trackpad arrives as small turns of the wheel with Ctrl held. */
const zoomOf = ({ deltaY, ctrlKey }) => 2 ** Math.max(-1, Math.min(1, -deltaY / (ctrlKey ? 60 : 240)));

export function useMouseAndKeys(live, limits, steering) {
  const ref = useRef(null);

  useEffect(() => {
    const plan = ref.current;
    const listening = new AbortController();
    const on = (type, listener) =>
      plan.addEventListener(type, listener, { capture: true, passive: false, signal: listening.signal });
    const restSoon = debounce(() => steering.rest(live.get()), WHEEL_PAUSE);

    on("wheel", event => {
      event.preventDefault();
      const { left, top } = plan.getBoundingClientRect();
      live.set(zoomed(live.get(), zoomOf(event), { x: event.clientX - left, y: event.clientY - top }, limits));
      restSoon();
    });

    on("keydown", event => {
      if (!KEYS.has(event.key) || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      // The pin that has the focus may be gone after the move.
      plan.focus();
      KEYS.get(event.key)(steering);
    });

    // A pin moves with the mouse that drags it, so the browser takes the drag's end for a click on the pin.
    let pressed = null;
    on("pointerdown", event => (pressed = event));
    on("click", event => {
      if (event.detail > 0 && pressed && Math.hypot(event.x - pressed.x, event.y - pressed.y) > SHAKE)
        event.stopPropagation();
    });

    return () => {
      listening.abort();
      restSoon.flush();
    };
  }, [live, limits, steering]);

  return { ref, tabIndex: 0 };
}
