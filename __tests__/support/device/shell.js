import { AccessibilityInfo, AppState, Dimensions, Linking } from "react-native";
import { createURL } from "./otherApps.js";

export const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };

function events(source) {
  const listeners = new Set();
  source.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return event => [...listeners].forEach(listener => listener(event));
}

const tellAppState = events(AppState);
const tellLink = events(Linking);

/** The operating system around the app: its window, links, screen reader, and whether the app is in front. */
export const shell = {
  reset() {
    shell.announced = [];
    AccessibilityInfo.announceForAccessibilityWithOptions = text => shell.announced.push(text);
    shell.focused = null;
    AccessibilityInfo.sendAccessibilityEvent = ({ props }) =>
      (shell.focused = props.accessibilityLabel ?? props.children);
    shell.reducesMotion = false;
    AccessibilityInfo.isReduceMotionEnabled = async () => shell.reducesMotion;
    AppState.currentState = "active";
  },
  setWindow: window => Dimensions.set({ window, screen: window }),
  launchWith(link) {
    Linking.getInitialURL = async () => link && createURL(link);
  },
  followLink: link => tellLink({ url: createURL(link) }),
  setAppState(state) {
    AppState.currentState = state;
    tellAppState(state);
  },
};
