import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Question } from "./components/common/Question.js";
import { useHeldImages } from "./hooks/useContent.js";
import { useFocusWatch } from "./hooks/useFocus.js";
import { Launched, useLaunch } from "./hooks/useLaunch.js";
import { useClockwork } from "./hooks/useNow.js";
import { useNetworkWatch } from "./hooks/useOnline.js";
import { useAutomaticUpdates } from "./hooks/useUpdates.js";
import { CampusTabs } from "./navigation/CampusTabs.js";
import { colours } from "./styles/theme.js";

/** What goes on whichever screen is showing. */
function Upkeep({ pushChannel }) {
  useClockwork();
  useFocusWatch();
  useNetworkWatch();
  useHeldImages();
  useAutomaticUpdates(pushChannel);
  return null;
}

/** `pushChannel` is optional: see services/pushChannel.js. */
export function App({ pushChannel }) {
  const launched = useLaunch();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {launched && (
          <Launched value={launched}>
            <CampusTabs />
            <Question />
            <Upkeep pushChannel={pushChannel} />
          </Launched>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colours.page },
});
