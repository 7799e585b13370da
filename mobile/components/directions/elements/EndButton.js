import { StyleSheet } from "react-native";
import { fullName } from "../../../../core/content/spots.js";
import { useTextScale } from "../../../styles/textSize";
import { ringRoom, space } from "../../../styles/theme.js";
import { Tappable } from "../../common/Tappable.js";
import { Words } from "../../common/Words.js";

const CAPTION_WIDTH = 38;

/** One end of the walk, to tap and change. When `stacked`, a name that does not fit beside its caption goes beneath. */
export function EndButton({ caption, spot, bold, stacked, onPress }) {
  const name = fullName(spot);
  const width = CAPTION_WIDTH * useTextScale();
  return (
    <Tappable label={`${caption} ${name}, change`} onPress={onPress} style={styles.row}>
      <Words size="small" tone="muted" style={{ minWidth: width }}>
        {caption}
      </Words>
      <Words size="lead" bold={bold} style={stacked ? styles.beneath : styles.beside}>
        {name}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-start",
    columnGap: space.s,
    paddingVertical: space.xs,
    ...ringRoom,
  },
  beside: { flex: 1 },
  beneath: { maxWidth: "100%" },
});
