import { useDeferredValue } from "react";

/** False in a component's first render and true just after, so that working out a walk never delays a screen. */
export const usePainted = () => useDeferredValue(true, false);
