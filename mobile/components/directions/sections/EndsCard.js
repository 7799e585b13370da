import { StyleSheet, View } from "react-native";
import { colours, radius, space } from "../../../styles/theme.js";
import { IconButton } from "../../common/Button.js";
import { BackButton } from "../../common/Page.js";
import { Heading } from "../../common/Words.js";
import { EndButton } from "../elements/EndButton.js";

/** From and to, with Back and the swap. They speak for themselves, so the heading is for screen readers alone. */
export function EndsCard({ ends, onChange, onSwap, style }) {
  return (
    <View style={[styles.card, style]}>
      <Heading level={1} style={styles.unseen}>
        Directions
      </Heading>
      <BackButton />
      <View style={styles.ends}>
        <EndButton caption="From" spot={ends.from} onPress={() => onChange("from")} />
        <View style={styles.divider} />
        <EndButton caption="To" spot={ends.to} bold onPress={() => onChange("to")} />
      </View>
      <IconButton label="Swap from and to" icon="swap-vertical" onPress={onSwap} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: 2,
    gap: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
  ends: { flex: 1 },
  divider: { height: 1, backgroundColor: colours.line },
});
