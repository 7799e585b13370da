import { StyleSheet, View } from "react-native";
import { EmptyState } from "../components/common/EmptyState.js";
import { Beside, OpenBeside } from "../hooks/useBeside.js";
import { colours } from "../styles/theme.js";
import { SCREENS } from "./screens.js";

/** Shows a tab's stack on a tablet: the latest list or whole screen, and beside it the latest detail that it led to. */
export function SideBySide({ state: { routes }, descriptors }) {
  const leading = routes.findLast(route => SCREENS[route.name].pane);
  const detail = routes.at(-1) === leading ? null : routes.at(-1);
  const { pane, prompt } = SCREENS[leading.name];
  const [leadingStyle, detailStyle] = pane === "list" ? [styles.list, styles.rest] : [styles.rest, styles.half];

  function styleOf(route) {
    if (route === leading) return leadingStyle;
    return route === detail ? [detailStyle, styles.divided] : styles.hidden;
  }

  return (
    <View style={styles.panes}>
      {routes.map(route => (
        <View key={route.key} style={styleOf(route)}>
          <Beside value={route === detail ? leading.name : null}>
            <OpenBeside value={route === leading ? detail : null}>{descriptors[route.key].render()}</OpenBeside>
          </Beside>
        </View>
      ))}
      {prompt && !detail && (
        <View style={[styles.rest, styles.divided, styles.centred]}>
          <EmptyState {...prompt} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", backgroundColor: colours.page },
  list: { width: "46%", maxWidth: 460 },
  half: { width: "50%", maxWidth: 560 },
  rest: { flex: 1, overflow: "hidden" },
  divided: { borderLeftWidth: 1, borderLeftColor: colours.line },
  centred: { justifyContent: "center" },
  hidden: { display: "none" },
});
