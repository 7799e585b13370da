import { findFocusedRoute, getPathFromState, getStateFromPath } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { tabRootedAt, TABS } from "../constants/tabs.js";
import { SCREENS } from "./screens.js";

// A screen has one link whichever tab it was opened in, so links are read and written as if there were no tabs.
const FLAT = { screens: Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])) };

function linkedPart({ name, params = {} }) {
  const { path, query = [] } = SCREENS[name];
  const isLinked = ([key, value]) =>
    typeof value === "string" && value && (query.includes(key) || path.endsWith(`:${key}`));
  return { name, params: Object.fromEntries(Object.entries(params).filter(isLinked)) };
}

function screenAt(path) {
  try {
    return linkedPart(getStateFromPath(path, FLAT).routes[0]);
  } catch {
    return { name: "Home" };
  }
}

export const links = {
  prefixes: [createURL("/")],

  getStateFromPath(path) {
    const screen = screenAt(path);
    const ownTab = tabRootedAt(screen.name);
    const routes = ownTab ? [screen] : [{ name: "Home" }, screen];
    return { routes: [{ name: (ownTab ?? TABS[0]).name, state: { index: routes.length - 1, routes } }] };
  },

  getActionFromState(state) {
    const { name, params } = findFocusedRoute(state);
    const within = { screen: name, params, ...(tabRootedAt(name) ? { pop: true } : { initial: false }) };
    return { type: "NAVIGATE", payload: { name: state.routes[0].name, params: within } };
  },

  getPathFromState(state) {
    const focused = findFocusedRoute(state);
    // A tab that has not opened anything yet has no state of its own.
    const untouchedTab = TABS.find(tab => tab.name === focused.name);
    const screen = untouchedTab ? { name: untouchedTab.root, params: focused.params?.params } : focused;
    return getPathFromState({ routes: [linkedPart(screen)] }, FLAT);
  },
};
