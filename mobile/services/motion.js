import { AccessibilityInfo } from "react-native";

/** Tells `heed` whether the user has asked for less motion, now and at each change. Gives a way to stop. */
export function watchReducedMotion(heed) {
  AccessibilityInfo.isReduceMotionEnabled().then(heed);
  const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", heed);
  return () => subscription.remove();
}
