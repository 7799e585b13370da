import { useDeferredValue } from "react";

/** False in a component's first render and true just after, so that slow work never delays a screen. */
export const usePainted = () => useDeferredValue(true, false);
