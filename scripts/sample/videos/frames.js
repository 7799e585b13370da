import sharp from "sharp";
import { lineData } from "../../../publisher/plan/svg.js";
import { BLUSH, box, BURGUNDY, disc, lettering, picture, placed, stroke, WHITE } from "../drawing.js";

export const FRAME = { width: 960, height: 540 };

/** The caption's panel is on the left, and the view fills the rest. */
const PANEL = { width: 400, margin: 32 };
const VIEW = { width: FRAME.width - PANEL.width, height: FRAME.height };

/** Up to 17 letters, ending at a space that does not come before a number. */
const CAPTION_LINE = /\S.{0,16}(?= \D|$)/g;

function panel({ heading, text, progress }) {
  const bar = (share, fill) => box(PANEL.margin, 88, share * (PANEL.width - 2 * PANEL.margin), 6, fill, 3);
  return [
    box(0, 0, PANEL.width, FRAME.height, BURGUNDY),
    lettering(PANEL.margin, 68, 28, BLUSH, heading),
    [bar(1, `${BLUSH}50`), bar(progress, BLUSH)],
    text.match(CAPTION_LINE).map((line, row) => lettering(PANEL.margin, 156 + row * 50, 37, WHITE, line)),
  ];
}

async function captioned(view, caption, marks = []) {
  const input = await picture(FRAME.width, FRAME.height, marks, panel(caption)).raw().toBuffer();
  return view
    .extend({ left: PANEL.width })
    .composite([{ input, raw: { ...FRAME, channels: 4 } }])
    .raw()
    .toBuffer();
}

/** RGBA pixels of the map around `centre`, with the whole line, the part that is `walked`, and the walker at its end. */
export function mapFrame({ data, raw }, { centre, line, walked, caption }) {
  const edge = (middle, side) => Math.round(Math.min(Math.max(middle - VIEW[side] / 2, 0), raw[side] - VIEW[side]));
  const [left, top] = [edge(centre[0], "width"), edge(centre[1], "height")];
  const marks = placed(PANEL.width - left, -top, 1, [
    [stroke(lineData(line), WHITE, 18), stroke(lineData(line), "#D49AA8", 11), stroke(lineData(walked), BURGUNDY, 11)],
    [line[0], line.at(-1)].map(end => [disc(...end, 14, BURGUNDY), disc(...end, 7, WHITE)]),
    placed(...walked.at(-1), 1, [disc(0, 0, 34, `${BURGUNDY}30`), disc(0, 0, 20, WHITE), disc(0, 0, 15, BURGUNDY)]),
  ]);
  return captioned(sharp(data, { raw }).extract({ left, top, ...VIEW }), caption, marks);
}

/** RGBA pixels of a building's picture. */
export const photoFrame = (file, caption) => captioned(sharp(file).resize(VIEW), caption);
