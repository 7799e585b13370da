import { createContext, useContext } from "react";

export const Beside = createContext(null);

/** In a tablet's second pane, the name of the screen in the first. Anywhere else, null. */
export const useBeside = () => useContext(Beside);

export const OpenBeside = createContext(null);

/** Whether a tablet shows the item with this id beside the list that asks. */
export function useIsOpenBeside(screen, id) {
  const route = useContext(OpenBeside);
  return route !== null && route.name === screen && route.params?.id === id;
}
