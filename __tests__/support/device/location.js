import { Platform } from "react-native";
import { shell } from "./shell.js";

const watchers = new Set();

/** The device's location service. Set `allowed` and `switchedOn` before the app asks; `asked` counts its prompts. */
export const location = {
  reset() {
    Object.assign(location, { allowed: true, switchedOn: true, asked: 0, coords: null });
    watchers.clear();
  },
  /** Puts the device somewhere. Until then it has no fix. */
  moveTo({ lat, lng }, accuracy = 10) {
    location.coords = { latitude: lat, longitude: lng, accuracy };
    watchers.forEach(watcher => watcher({ coords: location.coords }));
  },
  isWatched: () => watchers.size > 0,
};

export const Accuracy = { High: 4 };

export const hasServicesEnabledAsync = async () => location.switchedOn;

export async function requestForegroundPermissionsAsync() {
  location.asked += 1;
  await Promise.resolve();
  // The prompt covers the app, which Android reports as going behind.
  shell.setAppState(Platform.OS === "android" ? "background" : "inactive");
  shell.setAppState("active");
  return { granted: location.allowed };
}

export async function watchPositionAsync(options, watcher) {
  if (!location.allowed || !location.switchedOn) throw new Error("Location request failed");
  watchers.add(watcher);
  if (location.coords) watcher({ coords: location.coords });
  return { remove: () => watchers.delete(watcher) };
}
