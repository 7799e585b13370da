import { StyleSheet } from "react-native";
import { useTextScale } from "../../styles/textSize";
import { carded, colours } from "../../styles/theme.js";
import { Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";
import { Words } from "./Words.js";

const NARROWEST = 88;

/** One of a few equal actions in a Wrap. They share a line for as long as their words fit. */
export function ActionTile({ icon, label, spoken, chosen, ...rest }) {
  const flexBasis = NARROWEST * useTextScale();
  return (
    <Tappable
      label={spoken ?? label}
      role={chosen === undefined ? "button" : "checkbox"}
      aria-checked={chosen}
      style={[styles.tile, { flexBasis }, chosen && styles.chosen]}
      {...rest}
    >
      <Icon name={chosen ? "check-circle" : icon} />
      <Words size="small" tone="brand" bold centred>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { ...carded, flexGrow: 1, alignItems: "center", justifyContent: "flex-start", gap: 2, paddingVertical: 10 },
  chosen: { backgroundColor: colours.selected, borderColor: colours.brand },
});
