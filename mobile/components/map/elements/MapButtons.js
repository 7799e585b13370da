import { StyleSheet, View } from "react-native";
import { colours, floating, radius, size, space } from "../../../styles/theme.js";
import { IconButton } from "../../common/Button.js";

/** The strip at the map's foot that is left to the credit and the street map's logo. */
export const CREDIT_STRIP = 28;

/** The room that the buttons take. They stand in a column, unless the map is too low for that. */
export function buttonsSize(clearHeight, hasExtra) {
  const length = 3 * size.target + (hasExtra ? size.target + space.s : 0);
  const upright = clearHeight >= length + CREDIT_STRIP + size.target;
  return {
    width: (upright ? size.target : length) + space.m,
    height: (upright ? length : size.target) + CREDIT_STRIP,
    upright,
  };
}

/** Zoom and whole campus. Children are one more button. */
export function MapButtons({ upright, steering, children }) {
  const direction = !upright && styles.row;
  return (
    <View style={[styles.corner, direction]}>
      <View style={[styles.joined, direction]}>
        <IconButton label="Zoom in" icon="plus" onPress={() => steering.zoomBy(2)} />
        <IconButton label="Zoom out" icon="minus" onPress={() => steering.zoomBy(0.5)} />
        <IconButton label="Whole campus" icon="fit-to-screen-outline" onPress={steering.showCampus} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", right: space.m, bottom: CREDIT_STRIP, gap: space.s },
  row: { flexDirection: "row" },
  joined: { ...floating, borderRadius: radius.round, backgroundColor: colours.card },
});
