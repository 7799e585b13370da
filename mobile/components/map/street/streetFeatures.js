import { PixelRatio, Platform } from "react-native";
import { Circle, Polygon, Polyline } from "react-native-maps";
import { oncePer } from "../../../../core/content/oncePer.js";
import { faceOf } from "../../../../core/map/board.js";
import { ACCURACY_INK, BUILDING_INK, LINE_STROKES, LIT_INK } from "../inks.js";
import { StreetMark } from "./StreetMark.js";

// A feature is { key, Drawn, props }: one child of the street map.

const asCoordinate = ([latitude, longitude]) => ({ latitude, longitude });
const coordinateOf = (sheet, [x, y]) => asCoordinate(sheet.toLatLng(x, y));
const pen = ({ fill, colour, width }) => ({ fillColor: fill, strokeColor: colour, strokeWidth: width });

const ringsOf = oncePer(({ outline, courtyards }) => ({
  coordinates: outline.map(asCoordinate),
  holes: courtyards.map(ring => ring.map(asCoordinate)),
}));

/** Dashes are measured in pixels on Android, and in metres on iOS. */
const dashUnit = scale => (Platform.OS === "android" ? PixelRatio.get() : 1 / scale);

/** The latest feature is the highest. So when one of the lines that lie on each other changes, all are drawn afresh. */
function lineFeatures(sheet, { lines, scale }) {
  const { closed, stressed, walked, approximate } = lines;
  const checksum = [closed, stressed, walked, approximate].flat(3).reduce((sum, metres) => sum + metres, 0);
  return LINE_STROKES.flatMap((ink, layer) =>
    lines[ink.of].map((line, index) => ({
      key: `line ${checksum} ${layer} ${index}`,
      Drawn: Polyline,
      props: {
        ...pen(ink),
        coordinates: line.map(point => coordinateOf(sheet, point)),
        lineDashPattern: ink.dash?.map(points => points * dashUnit(scale)),
        lineCap: ink.dash ? "butt" : "round",
      },
    }))
  );
}

/** A scene's outlines, lines and accuracy circle. */
export function shapeFeatures(sheet, scene) {
  const { outlines, lit, accuracy } = scene;
  const features = outlines.map(({ building }) => ({
    key: `outline ${building.id}`,
    Drawn: Polygon,
    props: { ...ringsOf(building), ...pen(lit.has(building.id) ? LIT_INK : BUILDING_INK) },
  }));
  if (accuracy) {
    const props = { center: coordinateOf(sheet, accuracy.middle), radius: accuracy.radius, ...pen(ACCURACY_INK) };
    features.push({ key: "accuracy", Drawn: Circle, props });
  }
  return [...features, ...lineFeatures(sheet, scene)];
}

/** Marks, but for the names of roads, which the street map has. A mark that changes its look is a new one. */
export const markFeatures = (sheet, marks, scale, onOpen) =>
  marks
    .filter(mark => mark.kind !== "road")
    .map(mark => ({
      key: faceOf(mark),
      Drawn: StreetMark,
      props: { mark, coordinate: coordinateOf(sheet, [mark.x / scale, mark.y / scale]), onOpen },
    }));
