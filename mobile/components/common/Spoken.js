import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";

/**
 * Has a screen reader say `text` when it appears or changes; the children show the same. Browsers go by the role and
 * phones are told, since iOS has no live regions.
 */
export function Spoken({ text, urgent, ...rest }) {
  useAnnouncement(text);
  return <View role={urgent ? "alert" : "status"} {...rest} />;
}
