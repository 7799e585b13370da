import { createContext, useContext, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";
import { colours, size, space } from "../../../styles/theme.js";
import { Icon } from "../../common/Icon.js";

/** Provides what `useRowDrag` returns. */
export const Dragging = createContext(null);

const KeepDrawn = createContext(null);

/** A cell of the list, which follows the finger when it is the one dragged, and otherwise makes way. */
export function MovingCell({ cellKey, index, onLayout, onFocusCapture, children }) {
  const { drag, measure } = useContext(Dragging);
  // The list goes on drawing the cell that last had the focus, however far it is scrolled.
  const keepDrawn = useLatestCallback(onFocusCapture);

  const aside = useDerivedValue(() => {
    const { from, to, height } = drag.get();
    if (from < index && index <= to) return -height;
    return to <= index && index < from ? height : 0;
  });
  const gliding = useDerivedValue(() => withTiming(aside.get(), { duration: 150 }));
  const moving = useAnimatedStyle(() => {
    const { from, distance } = drag.get();
    if (from === index) return { zIndex: 1, transform: [{ translateY: distance }, { scale: 1.03 }] };
    return { zIndex: 0, transform: [{ translateY: from < 0 ? 0 : gliding.get() }, { scale: 1 }] };
  });

  function laidOut(event) {
    measure(cellKey, event.nativeEvent.layout.height);
    onLayout(event);
  }

  return (
    <Animated.View onLayout={laidOut} onFocus={keepDrawn} style={[styles.cell, moving]}>
      <KeepDrawn value={keepDrawn}>{children}</KeepDrawn>
    </Animated.View>
  );
}

/** The dots by which the row with this id is dragged. */
export function DragHandle({ id }) {
  const { lift, move, drop } = useContext(Dragging);
  const keepDrawn = useContext(KeepDrawn);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`drag ${id}`)
        .runOnJS(true)
        // Sooner than the list can take the finger for a scroll.
        .minDistance(2)
        .onStart(() => {
          keepDrawn();
          lift(id);
        })
        .onUpdate(event => move(id, event))
        .onEnd((_, finished) => drop(id, finished)),
    [id, keepDrawn, lift, move, drop]
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.handle}>
        <Icon name="drag-vertical" colour={colours.muted} size={28} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: space.s },
  handle: { width: size.target, alignItems: "center", justifyContent: "center", backgroundColor: colours.page },
});
