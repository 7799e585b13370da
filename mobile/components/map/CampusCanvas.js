import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useMapSurface } from "../../hooks/useMapSurface.js";
import { useMeasured } from "../../hooks/useMeasured.js";
import { mapColours } from "../../styles/theme.js";
import { buttonsSize } from "./elements/MapButtons.js";
import { MapWindow } from "./sections/MapWindow.js";

/**
 * The campus, filling its parent on whichever surface applies. It shows closures and favourites by itself.
 * - `onOpenSpot` hears of a tap on a pin or a building. `onPoint` hears of one on the ground: { lat, lng, scale }.
 * - `frame` is [lat, lng] points to bring into view whenever it changes, clear of the `insets` that cards cover.
 * - `ends` is { from, to }: spots that always show, with the building of `to` lit. `only` limits the other pins.
 * - `walk` is drawn, with a `stretch` of it stressed. `position` is the user's, and `pointed` gets a cross.
 * - `extraButton` joins the zoom buttons, and `foot` lies beside them where there is room.
 * - `browsing` lets an untied picture stand in for the map.
 */
export function CampusCanvas({ insets: { top = 0, bottom = 0, left = 0, right = 0 } = {}, browsing, ...rest }) {
  const { surface, sheet, maker } = useMapSurface(browsing);
  const [size, measuring] = useMeasured();
  const hasExtra = Boolean(rest.extraButton);

  const view = useMemo(
    () =>
      size && {
        ...size,
        insets: { top, bottom, left, right },
        buttons: buttonsSize(size.height - top - bottom, hasExtra),
      },
    [size, top, bottom, left, right, hasExtra]
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.paper]} {...measuring}>
      {view && <MapWindow surface={surface} sheet={sheet} maker={maker} view={view} {...rest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: mapColours.paper, overflow: "hidden" },
});
