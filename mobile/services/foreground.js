import { AppState } from "react-native";

/** Tells `listener` true each time the app returns to the front, and false each time it goes behind. */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener("change", state => {
    if (state !== "inactive") listener(state === "active");
  });
  return () => subscription.remove();
}
