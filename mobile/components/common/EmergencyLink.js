import { StyleSheet } from "react-native";
import { useOpen } from "../../hooks/useOpen.js";
import { colours, radius, size, space } from "../../styles/theme.js";
import { Icon, SpareIcon } from "./Icon.js";
import { Tappable } from "./Tappable.js";
import { Words } from "./Words.js";

/** The way to the Emergency screen. */
export function EmergencyLink() {
  const open = useOpen();
  return (
    <Tappable label="Emergency" onPress={() => open("Emergency")} style={styles.link}>
      <Icon name="hospital-box" colour={colours.emergency} size={28} />
      <Words size="heading" tone="emergency" style={styles.words}>
        Emergency
      </Words>
      <SpareIcon name="chevron-right" colour={colours.emergency} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: size.pill,
    paddingHorizontal: 14,
    paddingVertical: space.s,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colours.emergency,
    backgroundColor: colours.card,
  },
  words: { flex: 1 },
});
