import { useEffect, useState } from "react";
import { watchReducedMotion } from "../services/motion.js";

/** Whether the user has asked for less motion. Reanimated's hook of this name misses a change until the next launch. */
export function useReducedMotion() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => watchReducedMotion(setReduced), []);
  return reduced;
}
