import { memo, useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsCovered } from "../../hooks/useCovered.js";
import { useAlwaysShown } from "../../hooks/useMapScene.js";
import { useMapSurface } from "../../hooks/useMapSurface.js";
import { useMeasured } from "../../hooks/useMeasured.js";
import { useAfterPaint } from "../../hooks/usePainted.js";
import { mapColours } from "../../styles/theme.js";
import { buttonsSize } from "./elements/MapButtons.js";
import { CREDIT_HEIGHT, MapWindow } from "./sections/MapWindow.js";

const PaintBehind = ({ children }) => useDeferredValue(useAfterPaint(children));

/** Stays as it was for as long as it is `covered`. */
const RestingWindow = memo(MapWindow, (_, { covered }) => covered);

/**
 * The campus, filling its parent on whichever surface applies. It shows closures and favourites by itself.
 * - `onOpenSpot` hears of a tap on a pin or a building. `onPoint` hears of one on the ground: { lat, lng, scale }.
 * - `frame` is [lat, lng] points to bring into view whenever it changes, clear of the `insets` that cards cover.
 * - `ends` is { from, to }: spots that always show, with the building of `to` lit. `only` limits the other pins.
 * - `walk` is drawn, with a `stretch` of it stressed. `position` is the user's, and `pointed` gets a cross.
 * - `extraButton` joins the zoom buttons, and `foot` lies beside them where there is room.
 * - `browsing` lets an untied picture stand in for the map.
 *
 * It is drawn a paint behind its props, in a render that gives way to touches, so no tap waits for the map.
 */
export function CampusCanvas({ insets: { top = 0, bottom = 0, left = 0, right = 0 } = {}, browsing, ends, ...rest }) {
  const { surface, sheet } = useMapSurface(browsing);
  const [size, measuring] = useMeasured();
  const covered = useIsCovered();
  const always = useAlwaysShown(sheet.content, ends);
  const { chosen, textScale } = always;
  const statusBar = useSafeAreaInsets().top;
  const credit = sheet.content.credit ? CREDIT_HEIGHT : 0;
  const hasExtra = Boolean(rest.extraButton);

  const view = useMemo(
    () =>
      size && {
        ...size,
        insets: { top, bottom, left, right },
        buttons: buttonsSize(size.height - top - bottom, hasExtra),
        credit,
        shown: { chosen, textScale, walk: rest.walk },
      },
    [size, top, bottom, left, right, hasExtra, credit, chosen, textScale, rest.walk]
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.paper]} {...measuring}>
      <PaintBehind>
        {view && <RestingWindow {...{ surface, sheet, view, covered }} {...always} {...rest} />}
      </PaintBehind>
      <View style={[styles.underStatusBar, { height: statusBar }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  underStatusBar: { position: "absolute", width: "100%", backgroundColor: mapColours.veil, pointerEvents: "none" },
  paper: { backgroundColor: mapColours.paper, overflow: "hidden" },
});
