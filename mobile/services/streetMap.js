import Constants, { ExecutionEnvironment } from "expo-constants";
import { Platform } from "react-native";

/**
 * Whose street map this build can show: "google", "apple" or null. Android crashes on a map with no key. Expo Go cannot
 * use the app's key, and its own build of react-native-maps draws no outlines on Apple's map.
 */
export function streetMapMaker() {
  if (Constants.executionEnvironment === ExecutionEnvironment.StoreClient) return null;
  if (Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]) return "google";
  return Platform.OS === "ios" ? "apple" : null;
}
