import { useWindowDimensions } from "react-native";

/** Whether there is room for a list and its details side by side. A phone on its side is wide, but not tall enough. */
export function useTablet() {
  const { width, height } = useWindowDimensions();
  return width >= 720 && height >= 500;
}
