import { StyleSheet, Text } from "react-native";
import { lettering } from "../../styles/lettering.js";
import { colours, fonts } from "../../styles/theme.js";

const tones = StyleSheet.create(Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])));

/** All text. `size` is a name from the lettering and `tone` a name from the colours. */
export function Words({ size = "body", tone, bold, centred, style, ...rest }) {
  return (
    <Text style={[lettering[size], tones[tone], bold && styles.bold, centred && styles.centred, style]} {...rest} />
  );
}

/** Bold words inside other words. */
export function Strong({ tone, children }) {
  return <Text style={[styles.bold, tones[tone]]}>{children}</Text>;
}

/** A screen has one heading of level 1. */
export function Heading({ level = 2, size = level === 1 ? "title" : "heading", ...rest }) {
  return <Words role="heading" aria-level={level} size={size} {...rest} />;
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.bold },
  centred: { textAlign: "center" },
});
