import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { buildingUnder, isOnMark } from "../../../../core/map/inView.js";
import { useMapScene } from "../../../hooks/useMapScene.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { useViewpoint } from "../../../hooks/useViewpoint.js";
import { colours, fonts, mapColours, space } from "../../../styles/theme.js";
import { MapButtons } from "../elements/MapButtons.js";
import { SitePlan } from "../plan/SitePlan.js";
import { StreetMap } from "../street/StreetMap";
import { CrowdSheet } from "./CrowdSheet.js";

/** How wide a low map must be for its foot to hold more than its row of buttons. */
const ROOM_FOR_BOTH = 480;

/** A CampusCanvas whose size is known: a surface, what a tap on it does, its buttons and the credit. */
export function MapWindow({ surface, sheet, maker, view, frame, extraButton, foot, onOpenSpot, onPoint, ...shown }) {
  const viewpoint = useViewpoint(sheet, view, frame, shown.only);
  const scene = useMapScene(sheet, viewpoint.camera.scale, shown);
  const [count, setCount] = useState(null);
  const open = useOpen();
  const { content } = sheet;

  function pointAt({ lat, lng }) {
    if (!onPoint) return;
    viewpoint.steering.holdStill();
    onPoint({ lat, lng, scale: scene.scale });
  }

  const onOpen = useLatestCallback(mark => {
    const { alert, spots } = mark.opens;
    if (spots?.[0].kind === "building") pointAt(spots[0]);
    if (alert) open("Alert", { id: alert.id });
    else if (spots.length > 1) setCount(mark);
    else onOpenSpot(spots[0]);
  });

  const onTap = useLatestCallback(point => {
    if (!scene || isOnMark(scene, point)) return;
    const [lat, lng] = sheet.toLatLng(...point);
    pointAt({ lat, lng });
    const building = buildingUnder(content, { lat, lng });
    if (building) onOpenSpot(building);
  });

  const Surface = surface === "street" ? StreetMap : SitePlan;
  return (
    <>
      <View style={[styles.clear, view.insets]}>
        {(view.buttons.upright || view.width - view.insets.left >= ROOM_FOR_BOTH) && foot}
        <MapButtons upright={view.buttons.upright} steering={viewpoint.steering}>
          {scene && extraButton}
        </MapButtons>
        {content.credit !== "" && (
          <Text maxFontSizeMultiplier={1.3} style={styles.credit}>
            {content.credit}
          </Text>
        )}
      </View>
      <Surface key={`${surface} ${content.version}`} {...{ maker, sheet, scene, view, onOpen, onTap }} {...viewpoint} />
      {count && <CrowdSheet count={count} onClose={() => setCount(null)} />}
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
