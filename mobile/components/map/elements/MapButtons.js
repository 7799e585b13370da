import { StyleSheet, View } from "react-native";
import { colours, floating, radius, size, space } from "../../../styles/theme.js";
import { IconButton } from "../../common/Button.js";

/** The strip at the map's foot that is left to the credit and the street map's logo. */
export const CREDIT_STRIP = 28;

const JOINED = 3 * size.target;

/** The room that the buttons take. They stand in a column, and spread sideways as the map gets too low for that. */
export function buttonsSize(clearHeight, hasExtra) {
  const extra = hasExtra ? size.target + space.s : 0;
  const room = clearHeight - CREDIT_STRIP - space.s;
  const [upright, stacked] = [room >= JOINED, room >= JOINED + extra];
  const width = (upright ? size.target : JOINED) + (stacked ? 0 : extra) + space.m;
  const height = (upright ? JOINED : size.target) + (stacked ? extra : 0) + CREDIT_STRIP;
  return { width, height, upright, stacked };
}

/** Zoom and whole campus. Children are one more button. */
export function MapButtons({ layout: { upright, stacked }, steering, children }) {
  return (
    <View style={[styles.corner, !stacked && styles.beside]}>
      <View style={[styles.joined, !upright && styles.row]}>
        <IconButton label="Zoom in" icon="plus" onPress={() => steering.zoomBy(2)} />
        <IconButton label="Zoom out" icon="minus" onPress={() => steering.zoomBy(0.5)} />
        <IconButton label="Whole campus" icon="fit-to-screen-outline" onPress={steering.showCampus} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", right: space.m, bottom: CREDIT_STRIP, gap: space.s, pointerEvents: "box-none" },
  beside: { flexDirection: "row-reverse", alignItems: "flex-end" },
  row: { flexDirection: "row" },
  joined: { ...floating, borderRadius: radius.round, backgroundColor: colours.card },
});
