import { memo, useEffect, useMemo, useRef, useState } from "react";
import MapView, { PROVIDER_GOOGLE } from "react-native-maps";
import { marksNear } from "../../../../core/map/inView.js";
import { cameraOf, regionOf } from "../../../../core/map/region.js";
import { useArrivalOrder } from "../../../hooks/useArrivalOrder.js";
import { useTimesUncovered } from "../../../hooks/useCovered.js";
import { useGlideTime } from "../../../hooks/useGlideTime.js";
import { radius } from "../../../styles/theme.js";
import { markFeatures, shapeFeatures } from "./streetFeatures.js";

/** Flat, north up, and with none of its own places or buttons, which would compete with the campus's. */
const QUIET = {
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  showsBuildings: false,
  showsIndoors: false,
  userInterfaceStyle: "light",
  customMapStyle: ["poi", "transit"].map(featureType => ({
    featureType,
    elementType: "labels",
    stylers: [{ visibility: "off" }],
  })),
};

/**
 * react-native-maps can corrupt its list of children when one is put into the middle of it. Pins change with every
 * zoom, too often to mount the map afresh. So children only ever join at the end, with a zIndex that says the same,
 * since React Native sorts by that.
 */
const MountedMap = memo(function MountedMap({ sheet, scene, view, camera, aim, heading, steering, onOpen, onTap }) {
  const map = useRef(null);
  const glideTime = useGlideTime();
  const [ready, setReady] = useState(false);

  // The map ends just under any card at its foot, so that its maker's name stays in sight.
  const size = { width: view.width, height: view.height - Math.max(0, view.insets.bottom - radius.card / 2) };
  const [start] = useState(() => ({ camera: heading, region: regionOf(sheet, heading, size) }));

  // The scene goes ahead of the map, so that its marks are there on arrival. What the map then says corrects it.
  useEffect(() => steering.rest(start.camera), [steering, start]);
  const followed = useRef(aim);
  useEffect(() => {
    if (!ready || followed.current === aim) return;
    followed.current = aim;
    steering.rest(aim);
    map.current.animateToRegion(regionOf(sheet, aim, size), glideTime.current);
  });

  const shapes = useMemo(() => shapeFeatures(sheet, scene), [sheet, scene]);
  const features = useMemo(
    () => [...shapes, ...markFeatures(sheet, marksNear(scene, camera, view), scene.scale, onOpen)],
    [shapes, sheet, scene, camera, view, onOpen]
  );
  const queue = useArrivalOrder(features);

  return (
    <MapView
      {...QUIET}
      ref={map}
      accessibilityLabel={`Street map of ${sheet.content.campusName}`}
      provider={PROVIDER_GOOGLE}
      style={size}
      initialRegion={start.region}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={region =>
        region.longitudeDelta > 0 && steering.rest(cameraOf(sheet, region, size, [aim.scale, camera.scale]))
      }
      onPress={({ nativeEvent: { coordinate } }) => onTap(sheet.toSheet(coordinate.latitude, coordinate.longitude))}
    >
      {queue.map(({ item: { key, Drawn, props }, turn }) => (
        <Drawn key={key} zIndex={turn} {...props} />
      ))}
    </MapView>
  );
});

/** The street map, with a scene drawn over it. One that Android has covered can come back empty, so it is replaced. */
export const StreetMap = props => <MountedMap key={useTimesUncovered()} {...props} />;
