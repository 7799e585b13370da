import sharp from "sharp";
import { tieOf } from "../../../core/map/tie.js";
import { typeset } from "../../../core/map/typeset.js";
import { heartOf } from "../../../core/geometry/outlines.js";
import { drawSitePlan } from "../../../publisher/plan/drawSitePlan.js";
import { area } from "../../../publisher/plan/svg.js";
import { BLUSH, box, BURGUNDY, INK, lettering, picture, placed, WHITE } from "../drawing.js";

/** Shrinks the plan until the buildings that a step names are in view. */
const ZOOM = 0.45;

const marker = ([x, y], colour, sign, name) =>
  placed(x, y - 24, 0.84, [
    [box(-24, -22, 48, 44, colour, 10), lettering(0, 11, 30, WHITE, sign, "middle")],
    typeset(name, 26).lines.map((line, row) => lettering(0, 52 + row * 30, 26, INK, line, "middle")),
  ]);

/** The site plan as raw pixels, with its buildings named, one of them lit, and the car park at the start if any. */
export async function drawBackdrop(campus, start, litBuilding) {
  const { bytes, sitePlan } = await drawSitePlan(campus);
  const tie = tieOf(sitePlan.points);
  const [width, height] = [sitePlan.width, sitePlan.height].map(side => Math.round(side * ZOOM));
  const pixelOf = ({ lat, lng }) => tie.toPixel(lat, lng).map(pixels => pixels * ZOOM);
  const toPixels = line => line.map(([lat, lng]) => pixelOf({ lat, lng }));

  const buildings = campus.content.buildings.map(building => {
    const look = building === litBuilding ? { fill: BLUSH, stroke: BURGUNDY } : { fill: "#D9D8D4", stroke: "#97968F" };
    return [
      area([building.outline, ...building.courtyards].map(toPixels), { ...look, strokeWidth: 2, fillRule: "evenodd" }),
      marker(pixelOf(heartOf(building)), INK, building.number, building.name),
    ];
  });
  const carParks = campus.content.places
    .filter(place => place.id === start.ref && place.category === "parking")
    .map(place => placed(0, 72, 1, marker(pixelOf(place), "#1D5FA8", "P", place.name)));

  const input = await picture(width, height, buildings, carParks).toBuffer();
  const data = await sharp(bytes).resize(width, height).composite([{ input }]).raw().toBuffer();
  return { data, raw: { width, height, channels: 4 }, toPixels };
}
