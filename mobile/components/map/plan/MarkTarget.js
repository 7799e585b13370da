import { useRef } from "react";
import { Pressable } from "react-native";

/** Takes a mark's taps. Most gestures start on some mark, so unlike a Tappable it shows a press without rendering. */
export function MarkTarget(props) {
  const ref = useRef(null);
  const dimTo = opacity => () => ref.current?.setNativeProps({ opacity });
  return <Pressable ref={ref} onPressIn={dimTo(0.6)} onPressOut={dimTo(1)} {...props} />;
}
