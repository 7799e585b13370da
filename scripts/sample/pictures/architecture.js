import { box, BURGUNDY, lettering, placed, repeat, shape, stroke, WHITE } from "../drawing.js";
import { GLASS, GROUND, LAMPLIGHT, SHADE, SLATE, WIDTH } from "./scenery.js";

export const STONE = "#FAF5EA";

const MIDDLE = WIDTH / 2;

/** A roof edge, sill or canopy, with the shadow that it throws. */
export const ledge = (x, y, width, colour, depth = 14) => [
  box(x, y + depth, width, depth * 0.8, SHADE),
  box(x - 10, y, width + 20, depth, colour, 2),
];

export const wall = (x, top, width, colour) => box(x, top, width, GROUND - top, colour);

export const block = (x, top, width, colour, trim = STONE) => [
  wall(x, top, width, colour),
  ledge(x, top - 8, width, trim),
];

export const brickBlock = (x, top, width, colour) => [
  block(x, top, width, colour),
  repeat(Math.floor((GROUND - top - 20) / 12), n => box(x, top + 24 + n * 12, width, 1.5, "#FFFFFF22")),
];

export const slats = (x, top, width, height) => [
  box(x, top, width, height, "#D3A06A"),
  repeat(Math.floor(width / 14), n => box(x + 8 + n * 14, top, 4, height, "#B5804D")),
];

export const pane =
  (width, height, frame = STONE) =>
  fill => [
    [box(-4, -4, width + 8, height + 8, frame, 2), box(0, 0, width, height, fill), box(0, 0, width, 6, SHADE)],
    [box(width / 2 - 1.5, 0, 3, height, frame), box(-4, height + 4, width + 8, 4, SHADE)],
  ];

export const arch = (width, height) => fill => {
  const outline = `M0 ${height}V${width / 2}a1 1 0 0 1 ${width} 0V${height}Z`;
  return [
    stroke(outline, STONE, 12),
    shape(outline, fill),
    stroke(`M${width / 2} 0V${height}M0 ${width / 2}H${width}`, STONE, 3),
  ];
};

/** Rows of a `pane` or an `arch`, with a light on here and there. */
export const windows = ([x, y], [columns, rows], [across, down], draw) =>
  repeat(rows, row =>
    repeat(columns, column => {
      const isLit = (x + column * 3 + row * 5) % 7 === 0;
      return placed(x + column * across, y + row * down, 1, draw(isLit ? LAMPLIGHT : GLASS));
    })
  );

export const glazing = (x, y, width, height, [columns, rows], fill = GLASS) => [
  box(x, y, width, height, fill),
  shape(`M${x + width * 0.45} ${y}h${width * 0.2}l${-width * 0.25} ${height}h${-width * 0.2}Z`, "#FFFFFF2E"),
  repeat(columns + 1, n => stroke(`M${x + (n * width) / columns} ${y}v${height}`, SLATE, 3)),
  repeat(rows + 1, n => stroke(`M${x} ${y + (n * height) / rows}h${width}`, SLATE, 3)),
];

/** Lit sliding doors under a canopy on two posts. */
export const porch = (width, colour) => [
  glazing(MIDDLE - 130, 440, 260, GROUND - 440, [4, 1], LAMPLIGHT),
  stroke("M535 568V462H665V568M600 462V568M590 506v26M610 506v26", SLATE, 5),
  [-1, 1].map(side => box(MIDDLE - 6 + side * (width / 2 - 16), 436, 12, 146, colour)),
  ledge(MIDDLE - width / 2, 422, width, colour, 18),
];

/** The sign over the door, large enough to read on a phone. */
export function sign({ number, name }) {
  const width = 124 + name.length * 21;
  return placed(MIDDLE - width / 2, 346, 1, [
    [box(5, 6, width, 74, SHADE, 10), box(0, 0, width, 74, BURGUNDY, 10), box(10, 10, 62, 54, WHITE, 7)],
    lettering(41, 52, 42, BURGUNDY, number, "middle"),
    lettering((width + 72) / 2, 51, 41, WHITE, name, "middle"),
  ]);
}
