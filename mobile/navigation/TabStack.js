import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { TABS } from "../constants/tabs.js";
import { useReducedMotion } from "../hooks/useReducedMotion.js";
import { useTablet } from "../hooks/useTablet.js";
import { SCREENS } from "./screens.js";
import { ScreenShell } from "./ScreenShell.js";
import { SideBySide } from "./SideBySide.js";

const Stack = createNativeStackNavigator();

// On iOS a swipe anywhere would go back, and so would a drag of the map.
const SLIDING = { headerShown: false, fullScreenGestureEnabled: false };
const STILL = { ...SLIDING, animation: "none" };
const inShell = props => <ScreenShell {...props} />;
const sideBySide = ({ state, descriptors }) => <SideBySide state={state} descriptors={descriptors} />;

const screens = Object.entries(SCREENS).map(([name, { title, load }]) => (
  <Stack.Screen key={name} name={name} getComponent={load} options={{ title }} />
));

/** One tab's stack. Any screen can open in any tab, so the tabs stay in sight and Back retraces the user's steps. */
export function TabStack({ route }) {
  const { root } = TABS.find(tab => tab.name === route.name);
  const options = useReducedMotion() ? STILL : SLIDING;
  const layout = useTablet() ? sideBySide : undefined;
  return (
    <Stack.Navigator initialRouteName={root} screenOptions={options} screenLayout={inShell} layout={layout}>
      {screens}
    </Stack.Navigator>
  );
}
