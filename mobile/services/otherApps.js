import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";

/** Hands a link to the app that opens it, and resolves to whether one did. Asking first is unreliable on both phones. */
export const handOver = url =>
  openURL(url).then(
    () => true,
    () => false
  );

/** Resolves to whether the text is now on the clipboard. */
export const copyText = text => setStringAsync(text).catch(() => false);
