import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, ClipPath, Defs, G, Path } from "react-native-svg";
import { oncePer } from "../../../../core/content/oncePer.js";
import { ACCURACY_INK, BUILDING_INK, GROUND_STROKES, LINE_STROKES, LIT_INK } from "../inks.js";

/** How far, in points, a building's wall shows beneath its roof. */
const WALL_HEIGHT = 1.5;

const through = points => `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}`;
const linesPath = oncePer(lines => lines.map(through).join(""));
const outlinesPath = oncePer(outlines =>
  outlines.flatMap(({ rings }) => rings.map(ring => `${through(ring)}Z`)).join("")
);

const Drawing = memo(function Drawing({ scene: { scale, outlines, lit, lines, accuracy } }) {
  const pen = ({ fill = "none", colour, width, dash }) => ({
    fill,
    stroke: colour,
    strokeWidth: width / scale,
    strokeDasharray: dash?.map(points => points / scale),
    strokeLinecap: dash ? "butt" : "round",
    strokeLinejoin: "round",
  });
  const stroked = strokes =>
    strokes.map(
      (ink, index) => lines[ink.of].length > 0 && <Path key={index} d={linesPath(lines[ink.of])} {...pen(ink)} />
    );
  const built = (some, ink) =>
    some.length > 0 && (
      <>
        <Path
          d={outlinesPath(some)}
          fill={ink.colour}
          transform={`translate(0 ${(ink.width / 2 + WALL_HEIGHT) / scale})`}
        />
        <Path d={outlinesPath(some)} {...pen(ink)} />
      </>
    );
  const litOutlines = outlines.filter(({ building }) => lit.has(building.id));

  return (
    <>
      {stroked(GROUND_STROKES)}
      {built(outlines, BUILDING_INK)}
      {built(litOutlines, LIT_INK)}
      {accuracy && (
        <Circle cx={accuracy.middle[0]} cy={accuracy.middle[1]} r={accuracy.radius} {...pen(ACCURACY_INK)} />
      )}
      {stroked(LINE_STROKES)}
    </>
  );
});

/** How many screens wide and high the rough drawing is. */
const SPREAD = 4;

/**
 * A scene's outlines and lines. Android keeps an SVG as a bitmap of its own size, so none here is larger than the
 * screen: one is sharp and covers just the screen, and one is stretched around it to be seen during a gesture.
 */
export function PlanShapes({ scene, camera, view: { width, height }, left, top }) {
  const clip = useId().replace(/\W/g, "");
  const onScreen = { left: left - Math.round(camera.x), top: top - Math.round(camera.y), width, height };
  const [x, y, across, down] = [-Math.round(camera.x), -Math.round(camera.y), width, height].map(
    points => points / scene.scale
  );
  const wide = [x - (across * (SPREAD - 1)) / 2, y - (down * (SPREAD - 1)) / 2, across * SPREAD, down * SPREAD];
  const allButScreen = `M${wide[0]} ${wide[1]}h${wide[2]}v${wide[3]}h${-wide[2]}Z M${x} ${y}v${down}h${across}v${-down}Z`;

  return (
    <>
      <View aria-hidden style={[styles.layer, styles.stretched, onScreen]}>
        <Svg width={width} height={height} viewBox={wide.join(" ")}>
          <Defs>
            <ClipPath id={clip}>
              <Path d={allButScreen} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${clip})`}>
            <Drawing scene={scene} />
          </G>
        </Svg>
      </View>
      <View aria-hidden style={[styles.layer, onScreen]}>
        <Svg width={width} height={height} viewBox={[x, y, across, down].join(" ")}>
          <Drawing scene={scene} />
        </Svg>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", pointerEvents: "none" },
  stretched: { transform: [{ scale: SPREAD }] },
});
