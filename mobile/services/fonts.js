import { AtkinsonHyperlegibleNext_400Regular } from "@expo-google-fonts/atkinson-hyperlegible-next/400Regular";
import { AtkinsonHyperlegibleNext_700Bold } from "@expo-google-fonts/atkinson-hyperlegible-next/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync } from "expo-font";
import { fonts } from "../styles/theme.js";

/** Loads the app's lettering. If it cannot, the guide still opens, in the system's own. */
export const loadFonts = () =>
  loadAsync({
    [fonts.regular]: AtkinsonHyperlegibleNext_400Regular,
    [fonts.bold]: AtkinsonHyperlegibleNext_700Bold,
    ...MaterialCommunityIcons.font,
  }).catch(() => {});
