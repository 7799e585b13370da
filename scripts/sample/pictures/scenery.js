import { box, disc, oval, placed, repeat, shape, stroke } from "../drawing.js";

export const WIDTH = 1200;
export const HEIGHT = 750;

/** The line on which every building stands. */
export const GROUND = 570;

export const SHADE = "#1E2A4A24";
export const SLATE = "#3D4A57";
export const GLASS = "url(#glass)";
export const LAMPLIGHT = "url(#lamplight)";

export const SKIES = {
  noon: ["#8CC4E8", "#E9F5F8"],
  morning: ["#93C8EE", "#FDEBD2"],
  evening: ["#A9B4E0", "#FCD9BE"],
  dusk: ["#46568F", "#F2B59B"],
};

export const LEAVES = {
  green: ["#4C8A5B", "#68A56A", "#8CC07C"],
  blossom: ["#DE8FA6", "#EFB0C0", "#FAD3DB"],
  copper: ["#B5592F", "#D47B3A", "#EBA24E"],
  lime: ["#7FA04A", "#9FBC58", "#C3D677"],
};

const fade = (id, [top, foot]) =>
  `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${foot}"/></linearGradient>`;

const cloud = (x, y, scale) =>
  placed(
    x,
    y,
    scale,
    shape("M-80 0a22 22 0 0 1 8-43a40 40 0 0 1 76-16a30 30 0 0 1 48 22a19 19 0 0 1 8 37Z", "#FFFFFF99")
  );

/** Sky, far trees, lawns and the paved way to the door. */
export const setting = sky => [
  fade("sky", sky),
  fade("glass", ["#5C8FB0", "#A9CFDE"]),
  fade("lamplight", ["#F6C875", "#FFF0C9"]),
  fade("lawn", ["#A5CB86", "#77AC68"]),
  box(0, 0, WIDTH, GROUND, "url(#sky)"),
  [cloud(220, 186, 1), cloud(960, 164, -0.75), cloud(1150, 330, 0.7), cloud(30, 340, -0.6)],
  repeat(16, n => box(n * 80 - 64, 466 - ((n * 37) % 50), 128, 220, "#9CC2A8", 64)),
  box(0, GROUND, WIDTH, HEIGHT - GROUND, "url(#lawn)"),
  shape(`M0 ${GROUND}H1200v26H800Q750 596 775 620L930 750H270L425 620Q450 596 400 596H0Z`, "#EDE4D5"),
  stroke("M426 622H774M388 654H812M336 698H864M540 598L480 750M660 598L720 750", "#DDD1BD", 2),
  box(0, GROUND, WIDTH, 7, SHADE),
];

export const tree = (x, y, scale, [dark, middle, light] = LEAVES.green) =>
  placed(x, y, scale, [
    oval(14, 0, 70, 9, SHADE),
    [disc(40, -128, 52, dark), disc(-42, -122, 46, dark), disc(8, -184, 56, middle), disc(-38, -148, 44, middle)],
    [disc(-14, -200, 32, light), disc(-54, -158, 20, light), disc(46, -146, 24, middle)],
    shape("M-8 0L-4-140H4L9 0Z", "#6B4F3F"),
    stroke("M0-72L30-116M0-94L-24-128", "#6B4F3F", 6),
  ]);

export const willow = (x, y, scale) =>
  placed(x, y, scale, [
    oval(10, 0, 100, 10, SHADE),
    shape("M-14 0Q0-80-8-190H10Q14-80 18 0Z", "#6B4F3F"),
    oval(0, -196, 84, 46, LEAVES.lime[0]),
    repeat(15, n => {
      const reach = (n - 7) * 16;
      const tip = -170 + Math.abs(reach) + (n % 3) * 16;
      return stroke(`M${reach / 4}-236Q${reach * 1.1}-244 ${reach} ${tip}`, LEAVES.lime[n % 3], 15);
    }),
  ]);

export const flowerBed = (x, y, bushes, petal) => [
  box(x - 26, y - 4, bushes * 36 + 26, 10, SHADE, 5),
  repeat(bushes, n => shape(`M${x + n * 36 - 26} ${y}a26 ${30 + (n % 3) * 6} 0 0 1 52 0Z`, LEAVES.green[n % 2])),
  repeat(bushes * 3, n => disc(x - 12 + n * 12, y - 8 - ((n * 13) % 21), 3.8, petal)),
];

export const bench = (x, y) =>
  placed(x, y, 1, [
    oval(4, 0, 58, 5, SHADE),
    stroke("M-40 0V-48M40 0V-48", SLATE, 5),
    repeat(3, n => box(-50, -52 + n * 12, 100, 9, "#B97F4F", 3)),
  ]);

export const lamp = (x, y) =>
  placed(x, y, 1, [disc(0, -172, 26, "#FFF0C955"), stroke("M0 0V-160", SLATE, 5), disc(0, -172, 13, "#FFF6DC")]);

export const pond = (x, y, scale) =>
  placed(x, y, scale, [
    [oval(0, 0, 178, 36, "#D9D3BC"), oval(0, 0, 168, 30, "#7DBBD6"), stroke("M-110 4h50M20 14h60", "#C9E7F2", 3)],
    [oval(40, -8, 16, 9, "#FFFDF6"), disc(52, -21, 7, "#FFFDF6"), shape("M58-24l9 4-9 3Z", "#EBA24E")],
    repeat(5, n => stroke(`M${n * 7 - 130}-10q0-26 ${n * 6 - 12}-${44 + (n % 2) * 12}`, LEAVES.green[0], 4)),
  ]);

export const fountain = (x, y) =>
  placed(x, y, 1, [
    [oval(0, 0, 110, 20, "#C8BDA9"), oval(0, -12, 110, 20, "#F3EDE0"), oval(0, -12, 96, 14, "#7DBBD6")],
    [-64, -32, 32, 64].map(reach => stroke(`M0-16Q${reach / 2} ${Math.abs(reach) - 190} ${reach}-14`, "#EAF8FFD0", 5)),
  ]);
