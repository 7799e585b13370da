import { StyleSheet, Text, View } from "react-native";
import { useMapScene } from "../../../hooks/useMapScene.js";
import { useMapTaps } from "../../../hooks/useMapTaps.js";
import { useViewpoint } from "../../../hooks/useViewpoint.js";
import { colours, fonts, mapColours, space } from "../../../styles/theme.js";
import { MapButtons } from "../elements/MapButtons.js";
import { SitePlan } from "../plan/SitePlan.js";
import { StreetMap } from "../street/StreetMap";
import { CrowdSheet } from "./CrowdSheet.js";

/** How wide a low map must be for its foot to hold more than its row of buttons. */
const ROOM_FOR_BOTH = 480;

export const CREDIT_HEIGHT = 18;

/** A CampusCanvas whose size is known: a surface, its buttons and the credit. */
export function MapWindow({ surface, sheet, view, frame, extraButton, foot, onOpenSpot, onPoint, ...shown }) {
  const viewpoint = useViewpoint(sheet, view, frame, shown.only);
  const scene = useMapScene(sheet, viewpoint.camera.scale, shown);
  const { onOpen, onTap, count, closeCount } = useMapTaps(sheet, scene, viewpoint.steering, { onOpenSpot, onPoint });
  const { content } = sheet;

  const Surface = surface === "street" ? StreetMap : SitePlan;
  return (
    <>
      <View style={[styles.clear, view.insets]}>
        {(view.buttons.stacked || view.width - view.insets.left >= ROOM_FOR_BOTH) && foot}
        <MapButtons layout={view.buttons} steering={viewpoint.steering}>
          {scene && extraButton}
        </MapButtons>
        {content.credit !== "" && (
          <Text maxFontSizeMultiplier={1.3} style={styles.credit}>
            {content.credit}
          </Text>
        )}
      </View>
      <Surface key={`${surface} ${content.version}`} {...{ sheet, scene, view, onOpen, onTap }} {...viewpoint} />
      {count && <CrowdSheet count={count} onClose={closeCount} />}
    </>
  );
}

const styles = StyleSheet.create({
  clear: { position: "absolute", zIndex: 1, pointerEvents: "box-none" },
  credit: {
    position: "absolute",
    right: 0,
    bottom: 0,
    maxWidth: "100%",
    paddingHorizontal: space.s,
    paddingVertical: 1,
    borderTopLeftRadius: space.s,
    fontFamily: fonts.regular,
    fontSize: 12,
    color: colours.muted,
    backgroundColor: mapColours.paper,
  },
});
