import { createContext, useContext } from "react";

export const Beside = createContext(null);

/** In a tablet's second pane, the name of the screen in the first. Anywhere else, null. */
export const useBeside = () => useContext(Beside);
