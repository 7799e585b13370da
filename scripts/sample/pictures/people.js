import { box, disc, INK, oval, placed, repeat, shape, stroke } from "../drawing.js";
import { GLASS, SHADE, SLATE } from "./scenery.js";

const LOOKS = [
  { skin: "#F0C3A0", hair: "#7A4A2B" },
  { skin: "#8D5A3B", hair: INK },
  { skin: "#EDBB9B", hair: "#D9D6D2" },
  { skin: "#C68B5F", hair: INK },
];

const looksAt = x => LOOKS[x % LOOKS.length];

const head = (x, y, { skin, hair }) => [disc(x - 2, y - 2, 11.5, hair), disc(x + 1.5, y + 1.5, 9.5, skin)];

export const walker = (x, y, scale, coat, ...carried) =>
  placed(x, y, scale, [
    oval(3, 1, 26, 4, SHADE),
    stroke("M-3-50L-6-26L-15-4h5M4-50L11-27L12-4h6", SLATE, 9),
    shape("M-13-46V-80a12 13 0 0 1 24 0L14-46Z", coat),
    carried,
    [stroke("M0-82L6-64L18-57", coat, 8), stroke("M0-82L6-64L18-57", SHADE, 8), disc(21, -56, 4, looksAt(x).skin)],
    head(0, -105, looksAt(x)),
  ]);

export const STICK = stroke("M21-56L30 0", "#6B4F3F", 3.5);

export const BALLOON = [stroke("M21-56Q36-100 32-150", SLATE, 1.5), oval(32, -170, 20, 24, "#E8604C")];

export const PRAM = [
  stroke("M21-56L38-44M46-9L72-30M78-9L52-30", SLATE, 3),
  [shape("M36-46h54a27 24 0 0 1-54 0Z", "#3E7C8C"), shape("M63-46V-74a27 28 0 0 1 27 28Z", "#2E6170")],
  [disc(46, -8, 8, INK), disc(78, -8, 8, INK)],
];

export const wheelchairUser = (x, y, scale, coat) =>
  placed(x, y, scale, [
    oval(6, 1, 38, 4, SHADE),
    [stroke("M0-38H24L29-13h7", SLATE, 10), box(-12, -78, 23, 44, coat, 11), stroke("M-24-66h8V-30", INK, 3)],
    [stroke("M-28-24a23 23 0 0 1 46 0a23 23 0 0 1-46 0", INK, 4), disc(-5, -24, 4, INK), disc(26, -4, 5, INK)],
    [stroke("M0-68L-4-54L5-47", SHADE, 8), disc(7, -46, 4, looksAt(x).skin), head(1, -90, looksAt(x))],
  ]);

export const ambulance = (x, y, scale) =>
  placed(x, y, scale, [
    [oval(130, 0, 150, 8, SHADE), box(150, -142, 30, 14, "#4D9BF0", 5)],
    shape("M0-20V-122q0-10 10-10H190q10 0 15 9L230-78l24 8q8 3 8 12V-20Z", "#F5DD3F"),
    repeat(9, n => box(n * 28, -64 + (n % 2) * 17, 28, 17, "#2F8F5B")),
    [shape("M168-116h26l21 38H168Z", GLASS), box(26, -114, 110, 32, GLASS, 5), box(-4, -27, 270, 10, SLATE, 4)],
    [54, 208].map(hub => [disc(hub, -20, 21, INK), disc(hub, -20, 9, "#C9CED3")]),
  ]);
