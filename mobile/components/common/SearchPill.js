import { StyleSheet, View } from "react-native";
import { useOpen } from "../../hooks/useOpen.js";
import { colours, floating, size, space } from "../../styles/theme.js";
import { Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";
import { Words } from "./Words.js";

/** Looks like a search field, and opens the app's one search ready to type. Children are buttons at its end. */
export function SearchPill({ label, style, children }) {
  const open = useOpen();
  return (
    <View style={[styles.pill, style]}>
      <Tappable label={label} onPress={() => open("Search", { typing: true })} style={styles.prompt}>
        <Icon name="magnify" size={26} />
        <Words size="lead" tone="muted" style={styles.words}>
          {label}
        </Words>
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...floating,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: space.xs,
    borderRadius: size.pill / 2,
    backgroundColor: colours.card,
  },
  prompt: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    minHeight: size.pill,
    paddingLeft: space.l,
    paddingVertical: space.xs,
    borderRadius: size.pill / 2,
  },
  words: { flex: 1 },
});
