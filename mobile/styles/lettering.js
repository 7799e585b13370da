import { StyleSheet } from "react-native";
import { textSize } from "./textSize";
import { colours, fonts } from "./theme.js";

const face = (fontFamily, points, line) => ({
  fontFamily,
  fontSize: textSize(points),
  lineHeight: textSize(line),
  color: colours.ink,
  // Without this, a browser lets one long word push a whole row off the screen.
  minWidth: 0,
});

/** Every size of text. `small` is for captions of a word or two, never for anything longer. */
export const lettering = StyleSheet.create({
  display: face(fonts.bold, 28, 34),
  title: face(fonts.bold, 22, 28),
  heading: face(fonts.bold, 19, 25),
  lead: face(fonts.regular, 18, 24),
  body: face(fonts.regular, 17, 24),
  small: face(fonts.regular, 15, 21),
});
