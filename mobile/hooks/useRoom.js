import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";
import { useTextScale } from "../styles/textSize";
import { useTablet } from "./useTablet.js";

/** About how much of a wide window its narrower pane takes. */
const PANE_SHARE = 0.42;

/** True within a pane that a screen makes for itself. On a tablet, every screen may be in a pane. */
export const InPane = createContext(false);

const hasWordOf = (letters, text) => text.split(/[\s,/-]/).some(word => word.length >= letters);

/**
 * How little room words have. Doubling the text does the same as halving the screen.
 * - `narrow`: a small phone. Decoration gives way where buttons share a line with words.
 * - `tight`: large text, or a small phone and a `text` with a word of `longWord` letters. Words take the whole width.
 * - `low`: a phone on its side, or large text. Nothing more can be fixed above what scrolls.
 */
export function useRoom(text = "", longWord = 18) {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const inPane = useContext(InPane);
  const across = (useTablet() || inPane ? width * PANE_SHARE : width) / textScale;
  const narrow = across < 370;
  return { narrow, tight: across < 280 || (narrow && hasWordOf(longWord, text)), low: height / textScale < 500 };
}
