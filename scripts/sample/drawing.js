import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { tag } from "../../publisher/plan/svg.js";

export const BURGUNDY = "#8B1D3B";
export const BLUSH = "#F5D5CB";
export const INK = "#2B2629";
export const WHITE = "#FFFFFF";

const FONT = "Atkinson Hyperlegible Next";
const FONT_FILE = "@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf";

// SVG text can use a font that is not installed only after sharp has set some text in it.
await sharp({ text: { text: "H", font: FONT, fontfile: fileURLToPath(import.meta.resolve(FONT_FILE)) } }).toBuffer();

export const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

export const box = (x, y, width, height, fill, rx = 0) => tag("rect", { x, y, width, height, rx, fill });

export const oval = (cx, cy, rx, ry, fill) => tag("ellipse", { cx, cy, rx, ry, fill });

export const disc = (x, y, radius, fill) => oval(x, y, radius, radius, fill);

export const shape = (d, fill) => tag("path", { d, fill, fillRule: "evenodd" });

export const stroke = (d, colour, strokeWidth) => tag("path", { d, fill: "none", stroke: colour, strokeWidth });

export const lettering = (x, y, fontSize, fill, words, textAnchor = "start") =>
  tag("text", { x, y, fontSize, fill, textAnchor }, [words.replaceAll("&", "&amp;").replaceAll("<", "&lt;")]);

/** Puts something drawn about 0,0 in its place. A negative scale makes it face the other way. */
export const placed = (x, y, scale, parts) =>
  tag("g", { transform: `translate(${x} ${y}) scale(${scale} ${Math.abs(scale)})` }, [parts]);

export function picture(width, height, ...parts) {
  const style = { fontFamily: FONT, fontWeight: 700, strokeLinecap: "round", strokeLinejoin: "round" };
  return sharp(Buffer.from(tag("svg", { xmlns: "http://www.w3.org/2000/svg", width, height, ...style }, parts)));
}
