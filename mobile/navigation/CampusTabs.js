import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer, useIsFocused } from "@react-navigation/native";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SaveTrouble } from "../components/common/SaveTrouble.js";
import { Toast } from "../components/common/Toast.js";
import { TABS } from "../constants/tabs.js";
import { useContent } from "../hooks/useContent.js";
import { colours } from "../styles/theme.js";
import { links } from "./links.js";
import { TabStack } from "./TabStack.js";
import { TabStrip } from "./TabStrip.js";

const Tabs = createBottomTabNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: colours.brand, background: colours.page } };
/** A browser's Back retraces every change of tab. Android's visits each tab once. */
const BACK = Platform.OS === "web" ? "fullHistory" : "history";
const OWN_HEADERS = { headerShown: false };

// Messages take room of their own above the tabs, so they never cover anything. Past their share, they scroll.
const foot = props => (
  <>
    <ScrollView style={styles.messages} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
      <SaveTrouble />
      <Toast />
    </ScrollView>
    <TabStrip {...props} />
  </>
);

/** A browser keeps the other tabs behind the chosen one, where it would go on drawing them and let the keyboard in. */
function TabBody({ children }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[styles.body, !useIsFocused() && styles.behind, { paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </View>
  );
}
const tabBody = ({ children }) => <TabBody>{children}</TabBody>;

export function CampusTabs() {
  const { campusName } = useContent();
  const documentTitle = { formatter: options => [options?.title, campusName].filter(Boolean).join(" – ") };
  return (
    <NavigationContainer theme={THEME} linking={links} documentTitle={documentTitle}>
      <Tabs.Navigator backBehavior={BACK} screenOptions={OWN_HEADERS} screenLayout={tabBody} tabBar={foot}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  behind: Platform.select({ web: { contentVisibility: "hidden" } }),
  messages: { flexGrow: 0, flexShrink: 0, maxHeight: "34%" },
});
