import { Platform, StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { Icon } from "../components/common/Icon.js";
import { Tappable } from "../components/common/Tappable.js";
import { TABS } from "../constants/tabs.js";
import { useTablet } from "../hooks/useTablet.js";
import { useTextScale } from "../styles/textSize";
import { colours, fonts, radius, size, space } from "../styles/theme.js";

const LABEL = { fontSize: 14, widest: 74 };
const PILL_WIDTH = 60;

/** VoiceOver has no word for a tab. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/** On a phone's side, names go beside their icons. They grow until they fill the strip; iOS enlarges one that is held. */
function useTabLayout() {
  const { width, height } = useWindowDimensions();
  const flat = !useTablet() && width > height && width >= TABS.length * (PILL_WIDTH + LABEL.widest + space.s);
  const room = Math.min(width, size.readingWidth) / TABS.length - (flat ? PILL_WIDTH + space.s : 0);
  return { flat, fontSize: LABEL.fontSize * Math.min(useTextScale(), room / LABEL.widest) };
}

export function TabStrip({ state, navigation, insets }) {
  const { flat, fontSize } = useTabLayout();
  const clear = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  function choose(route, chosen) {
    // The tab's stack hears this, and goes back to its root if the tab was already chosen.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!chosen) navigation.navigate(route.name);
  }

  return (
    <View role="navigation" style={[styles.strip, clear]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ root, icon, chosenIcon }, index) => {
          const chosen = state.index === index;
          return (
            <Tappable
              key={root}
              role={TAB_ROLE}
              label={root}
              aria-selected={chosen}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={root}
              onPress={() => choose(state.routes[index], chosen)}
              style={[styles.tab, flat && styles.flat]}
            >
              <View style={[styles.pill, chosen && styles.chosenPill]}>
                <Icon name={chosen ? chosenIcon : icon} colour={chosen ? colours.brand : colours.muted} />
              </View>
              <Text allowFontScaling={false} style={[styles.label, { fontSize }, chosen && styles.chosenLabel]}>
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
  flat: { flexDirection: "row", gap: space.xs, paddingVertical: 0 },
  pill: {
    width: PILL_WIDTH,
    alignItems: "center",
    paddingVertical: space.xs,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  chosenPill: { backgroundColor: colours.selected },
  label: { fontFamily: fonts.regular, color: colours.muted },
  chosenLabel: { fontFamily: fonts.bold, color: colours.brand },
});
