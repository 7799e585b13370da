import { useMemo, useState } from "react";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { walkFrame } from "../../../../core/map/walkFrame.js";
import { useMeasured } from "../../../hooks/useMeasured.js";
import { useOpenSpot } from "../../../hooks/useOpen.js";
import { InPane } from "../../../hooks/useRoom.js";
import { useWalk } from "../../../hooks/useWalk.js";
import { useTextScale } from "../../../styles/textSize";
import { colours, floating, radius, space } from "../../../styles/theme.js";
import { CampusCanvas } from "../../map/CampusCanvas.js";
import { EndsCard } from "./EndsCard.js";
import { WalkDetails } from "./WalkDetails.js";
import { WalkSummary } from "./WalkSummary.js";

const ROOM_BESIDE = 560;

/** The height, at ordinary text size, that leaves some map in sight between a floating card and the steps. */
const ROOM_TO_FLOAT = 640;

/** The map and the words: side by side where it is wide, and otherwise the map above. */
export function WalkView({ ends, position, onChange, onSwap }) {
  const { walk, at, visit } = useWalk(ends);
  const [tappedStep, setTappedStep] = useState(null);
  const shownStep = walk.steps?.includes(tappedStep) ? tappedStep : null;
  const frame = useMemo(() => walkFrame(walk, ends, shownStep), [walk, ends, shownStep]);

  const openSpot = useOpenSpot();
  const { top } = useSafeAreaInsets();
  const wholeWindow = useWindowDimensions();
  const textScale = useTextScale();
  const [room, measuringRoom] = useMeasured();
  const [covered, setCovered] = useState(0);
  const { width, height } = room ?? wholeWindow;
  const beside = width >= ROOM_BESIDE && (width > height || width >= ROOM_BESIDE * 1.3);
  const floats = !beside && height / textScale >= ROOM_TO_FLOAT;

  const endsCard = <EndsCard ends={ends} onChange={onChange} onSwap={onSwap} style={floats && floating} />;
  return (
    <View style={[styles.screen, beside && styles.beside]} {...measuringRoom}>
      {floats && (
        <View
          style={[styles.overMap, { paddingTop: top + space.m }]}
          onLayout={event => setCovered(event.nativeEvent.layout.height)}
        >
          {endsCard}
        </View>
      )}
      <View style={beside ? [styles.column, { paddingTop: top }] : [styles.sheet, !floats && styles.tallSheet]}>
        {floats && <WalkSummary walk={walk} style={styles.pinned} />}
        <ScrollView contentContainerStyle={[styles.scrolled, floats && styles.underPinned]}>
          <InPane value={beside}>
            {!floats && endsCard}
            {!floats && <WalkSummary walk={walk} />}
            <WalkDetails {...{ walk, ends, at, visit, shownStep }} onShowStep={setTappedStep} />
          </InPane>
        </ScrollView>
      </View>
      <View style={styles.map}>
        <CampusCanvas
          walk={walk.found ? walk : undefined}
          stretch={shownStep?.line}
          insets={{ top: floats ? covered : top, bottom: beside ? 0 : radius.card }}
          {...{ ends, frame, position }}
          onOpenSpot={openSpot}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that a screen reader meets the words before the map.
  screen: { flex: 1, flexDirection: "column-reverse", backgroundColor: colours.card },
  beside: { flexDirection: "row" },
  map: { flex: 1 },
  overMap: { position: "absolute", zIndex: 1, top: 0, left: space.m, right: space.m, pointerEvents: "box-none" },
  column: { width: "46%", minWidth: 320, maxWidth: 440, borderRightWidth: 1, borderRightColor: colours.line },
  sheet: {
    ...floating,
    zIndex: 1,
    height: "47%",
    marginTop: -radius.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colours.card,
  },
  tallSheet: { height: "66%" },
  pinned: { paddingHorizontal: space.l, paddingVertical: space.m, borderBottomWidth: 1, borderColor: colours.line },
  scrolled: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
  underPinned: { paddingTop: space.s },
});
