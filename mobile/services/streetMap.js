import Constants, { ExecutionEnvironment } from "expo-constants";
import { Platform } from "react-native";

/**
 * Whose street map this build can show: "google", "apple" or null. Android crashes on a map with no key, and Expo Go
 * cannot use the app's key.
 */
export function streetMapMaker() {
  const inExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  if (!inExpoGo && Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]) return "google";
  return Platform.OS === "ios" ? "apple" : null;
}
