import { StyleSheet, View } from "react-native";
import { useRoom } from "../../../hooks/useRoom.js";
import { carded, colours, space } from "../../../styles/theme.js";
import { IconButton } from "../../common/Button.js";
import { BackButton } from "../../common/Page.js";
import { Heading } from "../../common/Words.js";
import { EndButton } from "../elements/EndButton.js";

/** From and to, with Back and the swap. They speak for themselves, so the heading is for screen readers alone. */
export function EndsCard({ ends, onChange, onSwap, style }) {
  const { tight } = useRoom(`${ends.from.name} ${ends.to.name}`);
  const swap = <IconButton label="Swap from and to" icon="swap-vertical" onPress={onSwap} />;
  return (
    <View style={[styles.card, tight && styles.stacked, style]}>
      <Heading level={1} unseen>
        Directions
      </Heading>
      <BackButton />
      {tight && swap}
      <View style={tight ? styles.endsBelow : styles.ends}>
        <EndButton caption="From" spot={ends.from} stacked={tight} onPress={() => onChange("from")} />
        <View style={styles.divider} />
        <EndButton caption="To" spot={ends.to} stacked={tight} bold onPress={() => onChange("to")} />
      </View>
      {!tight && swap}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...carded, flexDirection: "row", alignItems: "center", padding: 2, columnGap: space.s },
  stacked: { flexWrap: "wrap", justifyContent: "space-between" },
  endsBelow: { width: "100%", paddingHorizontal: space.s },
  ends: { flex: 1 },
  divider: { height: 1, backgroundColor: colours.line },
});
