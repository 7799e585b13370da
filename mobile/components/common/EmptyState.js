import { StyleSheet, View } from "react-native";
import { useRoom } from "../../hooks/useRoom.js";
import { space } from "../../styles/theme.js";
import { Badge } from "./Icon.js";
import { Words } from "./Words.js";

/** Says why there is nothing here. Its children are what to do next. */
export function EmptyState({ icon, title, text, children }) {
  const { low } = useRoom();
  return (
    <View style={[styles.middle, !low && styles.airy]}>
      {!low && <Badge icon={icon} size={80} />}
      <Words size="heading" centred style={styles.words}>
        {title}
      </Words>
      {Boolean(text) && (
        <Words tone="muted" centred style={styles.words}>
          {text}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: "center", gap: space.m },
  airy: { paddingVertical: space.xl * 2, paddingHorizontal: space.s },
  words: { maxWidth: "100%" },
});
