import { useShallow } from "zustand/react/shallow";

/** The same array as last time, for as long as it holds the same things. */
export const useSteady = items => useShallow(each => each)(items);
