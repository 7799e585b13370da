import { StyleSheet, View } from "react-native";
import { colours, floating, lookOf, size, space } from "../../styles/theme.js";
import { Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";
import { Words } from "./Words.js";

/**
 * A round chip, with a category's icon or any other. Given `chosen`, it is a checkbox unless its `role` is "radio" or
 * "switch", and shows a tick when on. `raised` is for one that lies on a map.
 */
export function Chip({ label, spoken, category, icon, chosen, role, raised, style, ...rest }) {
  const look = category ? lookOf(category) : { icon };
  return (
    <Tappable
      label={spoken ?? label}
      role={role ?? (chosen === undefined ? "button" : "checkbox")}
      aria-checked={chosen}
      style={[styles.chip, raised && styles.raised, chosen && styles.chosen, style]}
      {...rest}
    >
      {chosen && <Icon name="check" size={22} colour={colours.onBrand} />}
      {!chosen && look.icon && <Icon name={look.icon} size={22} colour={look.colour} />}
      <Words tone={chosen ? "onBrand" : "ink"} bold={chosen} style={styles.words}>
        {label}
      </Words>
    </Tappable>
  );
}

/** Chips or small buttons, side by side on as many lines as they need. */
export function Wrap({ style, ...rest }) {
  return <View style={[styles.wrap, style]} {...rest} />;
}

/** A labelled choice of one among a few `options`, each { value, label } with a `category` or an `icon`. */
export function ChipChoice({ label, options, value, onChoose }) {
  return (
    <View style={styles.choice}>
      <Words bold>{label}</Words>
      <Wrap role="radiogroup" aria-label={label}>
        {options.map(({ value: own, ...option }) => (
          <Chip key={own} role="radio" chosen={own === value} onPress={() => onChoose(own)} {...option} />
        ))}
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: size.pill / 2,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  raised: { ...floating, borderColor: colours.card },
  chosen: { backgroundColor: colours.brand, borderColor: colours.brand },
  words: { flexShrink: 1 },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
  choice: { gap: space.s },
});
