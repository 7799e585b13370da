import { PixelRatio } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { pixelOf } from "../../../../core/map/camera.js";

/** A layer that follows the `live` camera without rendering. Its top left lies at the sheet's point `corner`. */
export function MovingGround({ live, corner: [left, top], style, children }) {
  const density = PixelRatio.get();
  const following = useAnimatedStyle(() => {
    const { x, y } = pixelOf(live.get(), [left, top], density);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: live.get().scale }] };
  });
  return <Animated.View style={[style, following]}>{children}</Animated.View>;
}
