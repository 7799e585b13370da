import { StyleSheet } from "react-native";
import { useOpen } from "../../../hooks/useOpen.js";
import { useTextScale } from "../../../styles/textSize";
import { carded, space } from "../../../styles/theme.js";
import { Wrap } from "../../common/Chip.js";
import { Icon } from "../../common/Icon.js";
import { Tappable } from "../../common/Tappable.js";
import { Words } from "../../common/Words.js";

const TILES = [
  { screen: "GettingHere", label: "Getting Here", icon: "car" },
  { screen: "Map", label: "Campus Map", icon: "map-outline" },
  { screen: "Videos", label: "Video Guides", icon: "play-circle-outline" },
  { screen: "Alerts", label: "Alerts", icon: "bell-outline" },
  { screen: "Contacts", label: "Contacts", icon: "phone-outline" },
  { screen: "Transport", label: "Public Transport", icon: "bus" },
  { screen: "Information", label: "Information", icon: "information-outline" },
];

/** Two to a row, or one when the text is large. */
export function Tiles() {
  const open = useOpen();
  const large = useTextScale() > 1.15;
  return (
    <Wrap style={styles.tiles}>
      {TILES.map(({ screen, label, icon }) => (
        <Tappable key={screen} label={label} onPress={() => open(screen)} style={[styles.tile, large && styles.wide]}>
          <Icon name={icon} size={28} />
          <Words bold style={styles.words}>
            {label}
          </Words>
        </Tappable>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 10 },
  tile: {
    ...carded,
    flexBasis: "40%",
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    minHeight: 68,
    paddingLeft: space.m,
    paddingRight: space.s,
    paddingVertical: space.s,
  },
  wide: { flexBasis: "100%" },
  words: { flex: 1 },
});
