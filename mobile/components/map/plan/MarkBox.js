import { useRef } from "react";
import { Pressable, StyleSheet, View } from "react-native";

/** Holds a mark, and takes its taps. Most gestures start on some mark, so it shows a press without rendering. */
export function MarkBox({ box, onPress, ...rest }) {
  const ref = useRef(null);
  const dimTo = opacity => () => ref.current?.setNativeProps({ opacity });
  const style = [styles.box, box];

  if (!onPress) return <View accessible={!rest["aria-hidden"]} style={[style, styles.inert]} {...rest} />;
  return <Pressable ref={ref} onPress={onPress} onPressIn={dimTo(0.6)} onPressOut={dimTo(1)} style={style} {...rest} />;
}

const styles = StyleSheet.create({
  box: { position: "absolute", alignItems: "center", justifyContent: "center" },
  inert: { pointerEvents: "none" },
});
