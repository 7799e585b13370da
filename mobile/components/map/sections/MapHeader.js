import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOpen } from "../../../hooks/useOpen.js";
import { size, space } from "../../../styles/theme.js";
import { IconButton } from "../../common/Button.js";
import { Chip } from "../../common/Chip.js";
import { SearchPill } from "../../common/SearchPill.js";
import { Heading } from "../../common/Words.js";
import { SIDE_PANEL } from "./MapPanel.js";

/** The header's height at the usual text size, so that the map is framed rightly before anything is measured. */
export const usualHeaderHeight = wide => (wide ? size.pill + 2 * space.s : size.pill + size.target + 3 * space.s);

/** The search pill and the chips, floating on the map: side by side where it is `wide`. */
export function MapHeader({ wide, filters, filter, onFilter, onLayout }) {
  const open = useOpen();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, wide && styles.row, { paddingTop: top }]} onLayout={onLayout}>
      <Heading level={1} unseen>
        Campus Map
      </Heading>
      <SearchPill label="Find a place" style={wide ? styles.pillBeside : styles.pillAbove}>
        <IconButton
          label="Show as a list"
          icon="format-list-bulleted"
          onPress={() => open("MapList", { only: filter?.id })}
        />
      </SearchPill>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {filters.map(({ id, label, category }) => (
          <Chip
            key={id}
            raised
            label={label}
            category={category}
            chosen={id === filter?.id}
            onPress={() => onFilter(id === filter?.id ? null : id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: "absolute", zIndex: 1, top: 0, left: 0, right: 0, pointerEvents: "box-none" },
  row: { flexDirection: "row", alignItems: "center" },
  pillAbove: { marginTop: space.s, marginHorizontal: space.m },
  pillBeside: { width: SIDE_PANEL - space.m, marginLeft: space.m, marginVertical: space.s },
  chips: { alignItems: "center", gap: space.s, paddingHorizontal: space.m, paddingVertical: space.s },
});
