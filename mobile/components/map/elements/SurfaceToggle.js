import { StyleSheet, View } from "react-native";
import { colours, floating, radius, size, space } from "../../../styles/theme.js";
import { Tappable } from "../../common/Tappable.js";
import { Words } from "../../common/Words.js";
import { CREDIT_STRIP } from "./MapButtons.js";

/** Street map or site plan. Where there is only one of them, there is nothing to toggle. */
export function SurfaceToggle({ surface, choices, choose }) {
  if (choices.length < 2) return null;
  return (
    <View style={styles.foot}>
      <View role="radiogroup" aria-label="Kind of map" style={styles.track}>
        {choices.map(({ id, label }) => (
          <Tappable
            key={id}
            role="radio"
            label={label}
            aria-checked={id === surface}
            onPress={() => choose(id)}
            style={[styles.choice, id === surface && styles.chosen]}
          >
            <Words size="small" bold={id === surface} tone={id === surface ? "onBrand" : "ink"} centred>
              {label}
            </Words>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: "absolute",
    left: space.m,
    right: size.target + space.m + space.s,
    bottom: CREDIT_STRIP,
    alignItems: "flex-start",
    pointerEvents: "box-none",
  },
  track: {
    ...floating,
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: size.target / 2,
    backgroundColor: colours.card,
  },
  choice: {
    flexGrow: 1,
    paddingHorizontal: space.m,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colours.card,
  },
  chosen: { backgroundColor: colours.brand },
});
