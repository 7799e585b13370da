import { CommonActions } from "@react-navigation/native";
import { createContext, useCallback, useContext } from "react";
import { Keyboard } from "react-native";
import { tabRootedAt } from "../constants/tabs.js";

export const Opener = createContext(null);

/**
 * Opens a screen by its name, with ids for parameters. It goes directly above the calling screen, so that a list beside
 * its details swaps them, and a double tap opens one screen. A tab's own screen opens in its tab.
 *
 * @example open("Place", { id: "eye" });
 */
export const useOpen = () => useContext(Opener);

/** A screen's Opener. It outlasts changes to the screen's parameters, so that they do not draw every row again. */
export function useOpener(navigation, key) {
  return useCallback(
    (name, params) => {
      Keyboard.dismiss();
      const tab = tabRootedAt(name);
      if (tab) return navigation.navigate(tab.name, { screen: name, params: { ...params }, pop: true });

      navigation.dispatch(state => {
        const kept = state.routes.slice(0, state.routes.findIndex(route => route.key === key) + 1);
        return CommonActions.reset({ ...state, index: kept.length, routes: [...kept, { name, params }] });
      });
    },
    [navigation, key]
  );
}

const SCREEN_OF_SPOT = { place: "Place", stop: "Stop", building: "Building", entrance: "GettingHere" };

/** Opens the page of a place, stop, building or entrance. */
export function useOpenSpot() {
  const open = useOpen();
  return useCallback(spot => spot.item && open(SCREEN_OF_SPOT[spot.kind], { id: spot.item.id }), [open]);
}
