import { hide, preventAutoHideAsync } from "expo-splash-screen";

// Left alone, the splash goes at the first view, which is blank until the guide is open.
preventAutoHideAsync();

export const hideSplash = hide;
