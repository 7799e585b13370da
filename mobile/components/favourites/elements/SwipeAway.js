import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { colours, space } from "../../../styles/theme.js";
import { Icon } from "../../common/Icon.js";

const FAR_ENOUGH = 96;
const SLACK = 14;

/** Slides its children left under the finger, and calls `onSwiped` if they are let go far enough along. */
export function SwipeAway({ id, onSwiped, children }) {
  const shift = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`swipe ${id}`)
        .runOnJS(true)
        .activeOffsetX(-SLACK)
        .failOffsetY([-SLACK, SLACK])
        .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, finished) => {
          shift.set(withTiming(0));
          if (finished && translationX < -FAR_ENOUGH) onSwiped();
        }),
    [id, shift, onSwiped]
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.track}>
        <View style={styles.behind}>
          <Icon name="trash-can-outline" size={28} />
        </View>
        <Animated.View style={[styles.face, sliding]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, justifyContent: "center", overflow: "hidden", backgroundColor: colours.selected },
  behind: { position: "absolute", right: space.xl },
  face: { backgroundColor: colours.card },
});
