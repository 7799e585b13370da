import { inPackage } from "../../publisher/packageRoot.js";
import { box, BURGUNDY, oval, picture, placed, shape, stroke, WHITE } from "./drawing.js";

const SIDE = 1024;

const pin = scale =>
  placed(SIDE / 2, SIDE / 2, scale, [
    oval(0, 322, 150, 36, "#00000038"),
    shape("M-22 306C-110 210-256 84-256-88A256 256 0 0 1 256-88C256 84 110 210 22 306Q0 330-22 306Z", WHITE),
    stroke("M-84-196V20M84-196V20M-84-88H84", BURGUNDY, 66),
  ]);

const ICONS = [
  { name: "icon", size: SIDE, parts: [box(0, 0, SIDE, SIDE, BURGUNDY), pin(1.05)] },
  // Android supplies the background, and may cut away all but the middle.
  { name: "adaptive-icon", size: SIDE, parts: pin(0.72) },
  { name: "favicon", size: 96, parts: [box(0, 0, SIDE, SIDE, BURGUNDY, 220), pin(1.25)] },
];

for (const { name, size, parts } of ICONS) {
  await picture(SIDE, SIDE, parts)
    .resize(size)
    .toFile(inPackage(`mobile/assets/${name}.png`));
}
