import { StyleSheet, View } from "react-native";
import { distanceText } from "../../../../core/words/measures.js";
import { withCommas } from "../../../../core/words/phrases.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useRoom } from "../../../hooks/useRoom.js";
import { colours, radius, space } from "../../../styles/theme.js";
import { Icon } from "../../common/Icon.js";
import { Tappable } from "../../common/Tappable.js";
import { Words } from "../../common/Words.js";

const ICONS = {
  start: "walk",
  straight: "arrow-up",
  left: "arrow-left-top",
  right: "arrow-right-top",
  bearLeft: "arrow-top-left",
  bearRight: "arrow-top-right",
  sharpLeft: "arrow-u-down-left",
  sharpRight: "arrow-u-down-right",
  gap: "dots-vertical",
  corridor: "sign-direction",
  leave: "exit-to-app",
  enter: "door-open",
  arrive: "map-marker-check",
};

/** One step of a walk. While it is `shown`, the map stresses its stretch. */
export function StepRow({ step, number, shown, onPress }) {
  const locale = useLocale();
  const { narrow } = useRoom();
  const distance = step.metres > 0 ? distanceText(step.metres, locale) : null;

  return (
    <Tappable
      label={withCommas(`Step ${number}: ${step.text}`, distance, shown && "shown on the map")}
      onPress={onPress}
      style={[styles.row, shown && styles.shown]}
    >
      <Icon name={ICONS[step.turn]} size={28} />
      <View style={[styles.fill, !narrow && styles.beside]}>
        <Words size="lead" style={!narrow && styles.fill}>
          {step.text}
        </Words>
        {distance && (
          <Words size="small" tone="muted">
            {distance}
          </Words>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    marginHorizontal: -space.s,
    padding: space.s,
    borderRadius: radius.field,
  },
  shown: { backgroundColor: colours.selected },
  beside: { flexDirection: "row", alignItems: "center", gap: space.m },
  fill: { flex: 1 },
});
