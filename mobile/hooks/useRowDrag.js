import { useEffect, useLayoutEffect, useMemo, useRef } from "react";
import { useSharedValue } from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";
import { edgeScroll, positionAfterDrag, withinList } from "../../core/favourites/dragging.js";

const AT_REST = { from: -1, to: -1, distance: 0, height: 0 };

/**
 * Reordering by drag, for a list that draws only the rows in sight. `ids` are its rows, and `onDrop(id, position)` hears
 * where one was let go. `drag` is a shared value, so nothing renders while a row moves.
 *
 * Give `frame` to a view around the list, and `scrolling` to the list. Rows report with `measure`, and their handles
 * with `lift`, `move` and `drop`.
 */
export function useRowDrag(ids, onDrop) {
  const drag = useSharedValue(AT_REST);
  const frame = useRef(null);
  const list = useRef(null);
  const latestIds = useLatestCallback(() => ids);

  const dragging = useMemo(() => {
    const heights = new Map();
    let scrolled = 0;
    let held = null;

    function show() {
      const { from, travel, scrolledAtLift } = held;
      const rows = latestIds().map(id => heights.get(id));
      const distance = withinList(rows, from, travel + scrolled - scrolledAtLift);
      held.to = positionAfterDrag(rows, from, distance);
      drag.set({ from, to: held.to, distance, height: rows[from] });
    }

    function scrollNearEdges() {
      if (!held) return;
      const step = held.edges ? edgeScroll(held.y, held.edges) : 0;
      // A row lifted near an edge scrolls the list only once it is moved that way.
      if (step * held.travel > 0)
        list.current.scrollToOffset({ offset: Math.max(0, scrolled + step), animated: false });
      requestAnimationFrame(scrollNearEdges);
    }

    function onScroll({ nativeEvent }) {
      scrolled = nativeEvent.contentOffset.y;
      if (held) show();
    }

    return {
      drag,
      frame,
      scrolling: { ref: list, onScroll, scrollEventThrottle: 16 },
      measure: (id, height) => heights.set(id, height),
      lift(id) {
        if (held) return;
        const from = latestIds().indexOf(id);
        const lifted = { id, from, to: from, travel: 0, scrolledAtLift: scrolled };
        held = lifted;
        frame.current.measureInWindow((x, top, width, height) => (lifted.edges = { top, bottom: top + height }));
        scrollNearEdges();
      },
      move(id, { translationY, absoluteY }) {
        if (held?.id !== id) return;
        Object.assign(held, { travel: translationY, y: absoluteY });
        show();
      },
      drop(id, finished) {
        if (held?.id !== id) return;
        if (finished && held.to !== held.from) onDrop(id, held.to);
        else drag.set(AT_REST);
        held = null;
      },
      letGo: () => void (held = null),
    };
  }, [drag, latestIds, onDrop]);

  // A dropped row stays where it was let go until the list comes back in its new order.
  useLayoutEffect(() => drag.set(AT_REST), [drag, ids]);
  useEffect(() => dragging.letGo, [dragging]);

  return dragging;
}
