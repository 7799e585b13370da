import { useWindowDimensions } from "react-native";

/** A font size or line height that follows the system's text size. Phones scale points by themselves. */
export const textSize = points => points;

/** How much larger than usual the user has made text. */
export const useTextScale = () => useWindowDimensions().fontScale;
