import { Pressable, StyleSheet } from "react-native";
import { useMarkedPress } from "../../hooks/useFocus.js";
import { size } from "../../styles/theme.js";

/** Whatever can be tapped is made of this, so that it has a name, is large enough for a thumb and shows the press. */
export function Tappable({ label, role = "button", style, disabled, onPress, ...rest }) {
  const pressing = useMarkedPress(onPress);
  if (!label) throw new Error("Anything that can be tapped needs a label.");
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressing}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
