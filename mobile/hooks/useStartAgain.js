import { useNavigation } from "@react-navigation/native";
import { TABS } from "../constants/tabs.js";

/** Closes every screen in every tab, with whatever they held, and shows a new Home. */
export function useStartAgain() {
  const tabs = useNavigation().getParent();
  return () => tabs.reset({ routes: [{ name: TABS[0].name }] });
}
