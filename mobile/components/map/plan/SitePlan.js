import { memo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { isInSight, marksNear } from "../../../../core/map/inView.js";
import { surroundsOf } from "../../../../core/map/sheet.js";
import { useMouseAndKeys } from "../../../hooks/useMouseAndKeys";
import { usePlanGestures } from "../../../hooks/usePlanGestures.js";
import { Picture } from "../../common/Picture.js";
import { MovingGround } from "./MovingGround";
import { PlanMark } from "./PlanMark.js";
import { PlanShapes } from "./PlanShapes.js";

/** The picture is laid out this much too large and then shrunk, since layout rounds to pixels and a point is a metre. */
const PICTURE_PRECISION = 8;

/**
 * The site plan: the picture, with a scene drawn over it.
 *
 * Gestures move the ground, on which a point is a metre. The scene is drawn full size for the last resting camera, and
 * shrunk onto the ground by that camera's scale. A new scene and its shrinking arrive in one render, so the UI thread
 * and React never have to agree on a frame, and nothing jumps. Both layers span the sheet's surrounds, since a phone
 * may not pass a tap to a view that lies outside its parent.
 */
export const SitePlan = memo(function SitePlan({ sheet, scene, view, camera, aim, limits, steering, onOpen, onTap }) {
  const { live, gesture } = usePlanGestures({ aim, limits, onRest: steering.rest, onTap });
  const mouseAndKeys = useMouseAndKeys(live, limits, steering);

  const { minX, minY, maxX, maxY } = surroundsOf(sheet);
  const shrunk = ({ width, height }, times) => ({
    width: width * times,
    height: height * times,
    transform: [{ scale: 1 / times }],
  });
  const ground = { width: maxX - minX, height: maxY - minY };
  const origin = { left: -Math.round(minX * camera.scale), top: -Math.round(minY * camera.scale) };
  const { campusName, sitePlanImage } = sheet.content;

  return (
    <GestureDetector gesture={gesture}>
      <View role="group" aria-label="Campus map" collapsable={false} style={styles.window} {...mouseAndKeys}>
        <MovingGround live={live} corner={[minX, minY]} style={[styles.layer, ground]}>
          {sheet.picture && (
            <View
              style={[
                styles.layer,
                styles.inert,
                { left: -minX, top: -minY },
                shrunk(sheet.picture, PICTURE_PRECISION),
              ]}
            >
              <Picture
                path={sitePlanImage}
                description={`Site plan of ${campusName}`}
                allowDownscaling={false}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            </View>
          )}
          {scene && (
            <View style={[styles.layer, shrunk(ground, camera.scale)]}>
              <PlanShapes scene={scene} camera={camera} view={view} {...origin} />
              {marksNear(scene, camera, view).map(mark => (
                <PlanMark
                  key={mark.key}
                  mark={mark}
                  inSight={isInSight(mark, camera, view)}
                  onOpen={onOpen}
                  {...origin}
                />
              ))}
            </View>
          )}
        </MovingGround>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  // A browser would scroll a "hidden" overflow to show whatever takes the focus.
  window: {
    flex: 1,
    ...Platform.select({ web: { overflow: "clip", cursor: "grab" }, default: { overflow: "hidden" } }),
  },
  layer: {
    position: "absolute",
    left: 0,
    top: 0,
    transformOrigin: "left top",
    ...Platform.select({ web: { willChange: "transform" } }),
  },
  inert: { pointerEvents: "none" },
});
