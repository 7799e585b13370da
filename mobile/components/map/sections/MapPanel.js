import { ScrollView, StyleSheet, View } from "react-native";
import { colours, floating, radius, space } from "../../../styles/theme.js";
import { IconButton } from "../../common/Button.js";

/** How much of a wide map the panel covers. */
export const SIDE_PANEL = 372;

/** Holds the map's cards: at its foot, or down its side where it is `wide`. `room` is the height below the header. */
export function MapPanel({ wide, top, room, onLayout, children }) {
  const place = wide ? [styles.side, { top, maxHeight: room - space.m }] : [styles.foot, { maxHeight: 0.6 * room }];
  return (
    <View style={[styles.panel, place]} onLayout={onLayout}>
      <ScrollView contentContainerStyle={styles.cards}>{children}</ScrollView>
    </View>
  );
}

/** One card of the panel: what it says, its close button, and any `buttons` beneath. */
export function PanelCard({ closeLabel, onClose, buttons, children }) {
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View style={styles.words}>{children}</View>
        <IconButton label={closeLabel} icon="close" colour={colours.muted} onPress={onClose} style={styles.close} />
      </View>
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...floating, position: "absolute", zIndex: 1, backgroundColor: colours.card },
  foot: { left: 0, right: 0, bottom: 0, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  side: { left: space.m, width: SIDE_PANEL - space.m, borderRadius: radius.card },
  cards: { gap: space.xl, padding: space.l },
  card: { gap: space.m },
  row: { flexDirection: "row", alignItems: "flex-start" },
  words: { flex: 1, gap: 2 },
  close: { marginVertical: -space.m, marginRight: -space.m },
});
