import { StyleSheet, Text, View } from "react-native";
import { Icon } from "../components/common/Icon.js";
import { Tappable } from "../components/common/Tappable.js";
import { TABS } from "../constants/tabs.js";
import { colours, fonts, radius, size, space } from "../styles/theme.js";

/** Four names must share 320 points. Beyond this they stop growing, and iOS shows them large on a long press. */
const MOST_LABEL_GROWTH = 1.15;

export function TabStrip({ state, navigation, insets }) {
  function choose(route, chosen) {
    // The tab's stack hears this, and goes back to its root if the tab was already chosen.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!chosen) navigation.navigate(route.name);
  }

  return (
    <View role="navigation" style={[styles.strip, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ root, icon, chosenIcon }, index) => {
          const chosen = state.index === index;
          return (
            <Tappable
              key={root}
              role="tab"
              label={root}
              aria-selected={chosen}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={root}
              onPress={() => choose(state.routes[index], chosen)}
              style={styles.tab}
            >
              <View style={[styles.pill, chosen && styles.chosenPill]}>
                <Icon name={chosen ? chosenIcon : icon} colour={chosen ? colours.brand : colours.muted} />
              </View>
              <Text maxFontSizeMultiplier={MOST_LABEL_GROWTH} style={[styles.label, chosen && styles.chosenLabel]}>
                {root}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colours.card, borderTopWidth: 1, borderTopColor: colours.line },
  tabs: { flexDirection: "row", width: "100%", maxWidth: size.readingWidth, alignSelf: "center" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: space.s },
  pill: { paddingHorizontal: 18, paddingVertical: space.xs, borderRadius: radius.card, overflow: "hidden" },
  chosenPill: { backgroundColor: colours.selected },
  label: { fontFamily: fonts.regular, fontSize: 14, color: colours.muted },
  chosenLabel: { fontFamily: fonts.bold, color: colours.brand },
});
