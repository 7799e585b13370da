import { Pressable, StyleSheet, View } from "react-native";
import { useMarkedPress } from "../../../hooks/useFocus.js";

/** Holds a mark, and takes its taps. Most gestures start on some mark, so it shows a press without rendering. */
export function MarkBox({ box, onPress, ...rest }) {
  const pressing = useMarkedPress(onPress);
  const dimTo = opacity => () => pressing.ref.current?.setNativeProps({ opacity });
  const style = [styles.box, box];

  if (!onPress) return <View accessible={!rest["aria-hidden"]} style={[style, styles.inert]} {...rest} />;
  return <Pressable {...pressing} onPressIn={dimTo(0.6)} onPressOut={dimTo(1)} style={style} {...rest} />;
}

const styles = StyleSheet.create({
  box: { position: "absolute", alignItems: "center", justifyContent: "center" },
  inert: { pointerEvents: "none" },
});
