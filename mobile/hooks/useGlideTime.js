import { useLayoutEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

const GLIDE = 300;

/** A ref to the milliseconds that a map takes to move by itself: none, when the user has asked for less motion. */
export function useGlideTime() {
  const glideTime = useRef(0);
  useLayoutEffect(() => {
    const heed = reduced => (glideTime.current = reduced ? 0 : GLIDE);
    AccessibilityInfo.isReduceMotionEnabled().then(heed);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", heed);
    return () => subscription.remove();
  }, []);
  return glideTime;
}
