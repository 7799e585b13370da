import { createURL } from "expo-linking";
import { Share } from "react-native";

/** The link that opens a place: under the app's scheme on a phone, and the page's own address in a browser. */
export const linkToPlace = id => `${createURL("place")}/${encodeURIComponent(id)}`;

/** Opens the device's share sheet, and resolves to whether it has one. A browser rejects when the user closes it. */
export const offerToShare = message =>
  Share.share({ message }).then(
    () => true,
    error => error.name === "AbortError"
  );
