import { useLayoutEffect, useRef } from "react";
import { watchReducedMotion } from "../services/motion.js";

const GLIDE = 300;

/** A ref to the milliseconds that a map takes to move by itself: none, when the user has asked for less motion. */
export function useGlideTime() {
  const glideTime = useRef(0);
  useLayoutEffect(() => watchReducedMotion(reduced => (glideTime.current = reduced ? 0 : GLIDE)), []);
  return glideTime;
}
