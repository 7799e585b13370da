import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colours } from "../../../styles/theme.js";

/** The ground of the status bar. The bar has one colour, so this turns pale when a pale screen opens beside Home. */
export function StatusBand() {
  const alone = useIsFocused();
  const band = { height: useSafeAreaInsets().top, backgroundColor: alone ? colours.brand : colours.page };
  return <View style={band}>{alone && <StatusBar style="light" />}</View>;
}
