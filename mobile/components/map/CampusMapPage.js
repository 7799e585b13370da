import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCampusMap } from "../../hooks/useCampusMap.js";
import { usePreview } from "../../hooks/useContent.js";
import { useMeasured } from "../../hooks/useMeasured.js";
import { useOpenSpot } from "../../hooks/useOpen.js";
import { mapColours } from "../../styles/theme.js";
import { IconButton } from "../common/Button.js";
import { CampusCanvas } from "./CampusCanvas.js";
import { SurfaceToggle } from "./elements/SurfaceToggle.js";
import { MapHeader, usualHeaderHeight } from "./sections/MapHeader.js";
import { MapPanel, SIDE_PANEL } from "./sections/MapPanel.js";
import { PointCard } from "./sections/PointCard.js";
import { PositionCard } from "./sections/PositionCard.js";
import { SpotCard } from "./sections/SpotCard.js";

const WIDE = SIDE_PANEL + 280;
const LOW = 600;

/** A view's last height while in sight, and its onLayout. */
function useHeight() {
  const [height, setHeight] = useState(null);
  return [height, ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(Math.round(layout.height))];
}

export function CampusMapPage({ route, navigation }) {
  const { spot, frame, filters, filter, chooseFilter, mine, showMe, surfaces } = useCampusMap(route.params);
  const openSpot = useOpenSpot();
  const previewing = usePreview();
  const [pointed, setPointed] = useState(null);

  const [size, measuring] = useMeasured();
  const [headerHeight, onHeaderLayout] = useHeight();
  const [panelHeight, onPanelLayout] = useHeight();
  const wide = size?.width >= WIDE;
  const statusBar = useSafeAreaInsets().top;
  const top = headerHeight ?? statusBar + usualHeaderHeight(wide);
  const hasCards = Boolean(spot || pointed) || mine.status !== "off";
  // A small phone has no room for the chips, a card and a map. The chips go, unless one is on.
  const offered = hasCards && !wide && size?.height < LOW && !filter ? [] : filters;
  const covered = wide ? { left: SIDE_PANEL } : { bottom: panelHeight ?? 0 };

  return (
    <View style={styles.page} {...measuring}>
      <MapHeader wide={wide} filters={offered} filter={filter} onFilter={chooseFilter} onLayout={onHeaderLayout} />
      {hasCards && size && (
        <MapPanel wide={wide} top={top} room={size.height - top} onLayout={onPanelLayout}>
          {mine.status !== "off" && <PositionCard mine={mine} to={spot?.ref} />}
          {pointed && <PointCard pointed={pointed} onClose={() => setPointed(null)} />}
          {spot && <SpotCard spot={spot} onClose={() => navigation.setParams({ show: undefined })} />}
        </MapPanel>
      )}
      <CampusCanvas
        browsing
        frame={frame}
        insets={{ top, ...(hasCards && covered) }}
        ends={{ to: spot }}
        only={filter?.spots}
        position={mine.position}
        pointed={pointed}
        onOpenSpot={openSpot}
        onPoint={previewing && setPointed}
        extraButton={
          <IconButton
            raised
            label="My position"
            icon="crosshairs-gps"
            colour={mine.position ? mapColours.position : undefined}
            onPress={showMe}
          />
        }
        foot={<SurfaceToggle {...surfaces} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: mapColours.paper },
});
