import {
  Accuracy,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";
import { openSettings } from "expo-linking";

// With no least distance, a rough first fix gets better even while the user stands still.
const WATCHING = { accuracy: Accuracy.High, timeInterval: 2000, distanceInterval: 0 };

/**
 * Asks for permission, then gives `onFix` each fix's coords. `onTrouble` hears "denied" or "unavailable". Resolves to
 * the function that stops it.
 */
export async function followPosition(onFix, onTrouble) {
  try {
    if ((await requestForegroundPermissionsAsync()).granted) {
      const watch = await watchPositionAsync(WATCHING, ({ coords }) => onFix(coords));
      return () => watch.remove();
    }
    // iOS also refuses when location is off for every app.
    onTrouble((await hasServicesEnabledAsync()) ? "denied" : "unavailable");
  } catch {
    onTrouble("unavailable");
  }
  return () => {};
}

/** Opens the page where the user can allow location. */
export const openPermissions = () => openSettings();
