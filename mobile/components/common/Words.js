import { Children } from "react";
import { StyleSheet, Text } from "react-native";
import { useBeside } from "../../hooks/useBeside.js";
import { useHeadingFocus } from "../../hooks/useFocus.js";
import { useRoom } from "../../hooks/useRoom.js";
import { lettering } from "../../styles/lettering.js";
import { colours, fonts } from "../../styles/theme.js";

const tones = StyleSheet.create(Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])));

/** No line starts with the dot between two phrases, or breaks the name of a floor. */
const TIES = / (?=·)|(?<=Floor) |(?<=Ground) (?=floor)/g;
const tied = part => (typeof part === "string" ? part.replace(TIES, "\u00A0") : part);

/** All text. `size` is a name from the lettering and `tone` one from the colours. `unseen` is for screen readers alone. */
export function Words({ size = "body", tone, bold, centred, unseen, style, children, ...rest }) {
  const dress = [lettering[size], tones[tone], bold && styles.bold, centred && styles.centred, unseen && styles.unseen];
  return (
    <Text style={[dress, style]} {...rest}>
      {Array.isArray(children) ? Children.map(children, tied) : tied(children)}
    </Text>
  );
}

/** Bold words inside other words. */
export function Strong({ tone, children }) {
  return <Text style={[styles.bold, tones[tone]]}>{tied(children)}</Text>;
}

const FocusedWords = props => <Words ref={useHeadingFocus()} {...props} />;

/**
 * A screen has one heading of level 1, which takes the focus. In a tablet's second pane every heading is a level lower.
 * In large text all are of one size, since a larger one would not hold a long word.
 */
export function Heading({ level = 2, size = level === 1 ? "title" : "heading", ...rest }) {
  const { tight } = useRoom();
  const Kind = level === 1 ? FocusedWords : Words;
  return <Kind role="heading" aria-level={useBeside() ? level + 1 : level} size={tight ? "heading" : size} {...rest} />;
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.bold },
  centred: { textAlign: "center" },
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});
