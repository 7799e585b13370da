import Constants, { ExecutionEnvironment } from "expo-constants";
import { Platform } from "react-native";

/** Whether this build can show Google's map. One with no key would crash, and Expo Go cannot use the app's key. */
export const hasStreetMap = () =>
  Constants.executionEnvironment !== ExecutionEnvironment.StoreClient &&
  Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]);
