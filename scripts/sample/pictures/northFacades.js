import { box, BURGUNDY, disc, placed, repeat, shape, stroke, WHITE } from "../drawing.js";
import { arch, block, brickBlock, glazing, ledge, pane, porch, STONE, wall, windows } from "./architecture.js";
import { BALLOON, PRAM, STICK, walker, wheelchairUser } from "./people.js";
import {
  bench,
  flowerBed,
  GLASS,
  lamp,
  LAMPLIGHT,
  LEAVES,
  setting,
  SHADE,
  SKIES,
  SLATE,
  tree,
  willow,
} from "./scenery.js";

const RAINBOW = ["#E8604C", "#F29D49", "#F5D257", "#6DB56F", "#4FA3D1", "#8A6FC0"];

const porthole = (x, y, rim) => [disc(x, y, 36, rim), disc(x, y, 27, GLASS)];

/** The buildings north of Station Walk, by id. */
export const NORTH_FACADES = {
  "womens-centre": [
    setting(SKIES.evening),
    shape("M110 570V170Q600 270 1090 170V570Z", "#EFC4B4"),
    [222, 340].map(y => [
      shape(`M110 ${y}q490 ${210 - y / 2} 980 0v62q-490 ${190 - y / 2}-980 0Z`, GLASS),
      stroke(`M104 ${y + 66}q496 ${190 - y / 2} 992 0`, STONE, 12),
    ]),
    repeat(15, n => wall(106 + n * 70, 220 - (n - 7) ** 2, 8, STONE)),
    stroke("M98 168Q600 270 1102 168", STONE, 20),
    [197, 827].map(x => windows([x, 466], [3, 1], [70, 0], pane(36, 70))),
    porch(400, STONE),
    [tree(90, 640, 1.3, LEAVES.blossom), tree(1110, 640, -1.25, LEAVES.blossom)],
    [flowerBed(220, 586, 5, "#FAD3DB"), flowerBed(836, 586, 5, "#FAD3DB")],
    [walker(459, 644, 1.12, "#E3A23B", PRAM), walker(705, 604, -0.96, "#5B8FD0")],
  ],
  "childrens-hospital": [
    setting(SKIES.noon),
    [shape("M150 570V310q0-110 110-110H940q110 0 110 110V570Z", "#FFF9EC"), wall(150, 530, 900, "#8FD0CF")],
    RAINBOW.map((colour, n) => shape(`M${330 + n * 22} 570V400a1 1 0 0 1 ${540 - n * 44} 0V570Z`, colour)),
    [shape("M462 570V400a1 1 0 0 1 276 0V570Z", GLASS), stroke("M600 264V420M535 280V420M665 280V420", SLATE, 3)],
    repeat(3, n => [
      porthole(262 - (n % 2) * 44, 290 + n * 92, RAINBOW[n * 2]),
      porthole(938 + (n % 2) * 44, 290 + n * 92, RAINBOW[5 - n * 2]),
    ]),
    porch(290, WHITE),
    [
      tree(64, 626, 1.1, LEAVES.lime),
      tree(1140, 630, 1.15),
      flowerBed(190, 642, 5, "#F5D257"),
      flowerBed(880, 642, 5, "#F29D49"),
    ],
    [walker(469, 640, 1.12, "#3E7C8C"), walker(513, 642, 0.68, "#F5D257", BALLOON), walker(703, 616, -0.62, "#8A6FC0")],
  ],
  "beech-tower": [
    setting(SKIES.morning),
    block(220, 140, 760, "#C4CBD0"),
    [248, 806].map(x => windows([x, 176], [2, 6], [86, 64], pane(60, 36))),
    [wall(780, 140, 20, SHADE), block(420, 104, 360, "#EEF0EE", SLATE)],
    repeat(4, n => [glazing(446, 140 + n * 64, 308, 36, [6, 1]), box(445, 178 + n * 64, 310, 12, "#D47B3A")]),
    porch(420, SLATE),
    [
      tree(130, 636, 1.55, LEAVES.copper),
      tree(1080, 630, -1.4, LEAVES.copper),
      bench(300, 640),
      flowerBed(836, 586, 4, "#EBA24E"),
    ],
    [walker(506, 628, 1.05, BURGUNDY), wheelchairUser(678, 636, -1.08, "#7FA04A"), walker(727, 634, -1.1, "#5B8FD0")],
  ],
  "heart-and-lung-centre": [
    setting(SKIES.noon),
    [block(900, 250, 220, "#F2F3F1"), windows([936, 292], [2, 3], [92, 92], pane(64, 54, "#C4CBD0"))],
    [
      wall(900, 250, 18, SHADE),
      block(170, 160, 730, "#2F5578"),
      repeat(12, n => wall(228 + n * 58, 178, 2, "#FFFFFF18")),
    ],
    stroke("M230 272H390l18-26 22 44 30-86 30 112 22-44H700", WHITE, 8),
    shape("M770 312c-80-50-46-112 0-72c46-40 80 22 0 72Z", "#F2A0A0"),
    [glazing(200, 440, 190, 120, [3, 1]), porch(400, STONE)],
    [tree(76, 626, 1.2), tree(1140, 640, 1.1, LEAVES.lime), flowerBed(210, 588, 5, WHITE), bench(930, 640)],
    [walker(521, 612, 1, "#E3A23B"), walker(706, 640, -1.12, "#4F7F6B", STICK)],
  ],
  "old-infirmary": [
    setting(SKIES.evening),
    [250, 910].map(x => brickBlock(x, 186, 40, "#9C4A38")),
    [shape("M110 290l70-76H1020l70 76Z", "#566273"), brickBlock(130, 290, 940, "#B65C44")],
    [166, 826].map(x => windows([x, 332], [3, 2], [82, 118], arch(44, 82))),
    [wall(770, 290, 18, SHADE), brickBlock(430, 250, 340, "#C56B4F"), shape("M420 244L600 124L780 244Z", "#C56B4F")],
    [
      stroke("M416 246L600 122L784 246", STONE, 14),
      disc(600, 198, 40, SLATE),
      disc(600, 198, 35, STONE),
      stroke("M600 172v26l17 10", SLATE, 5),
    ],
    windows([482, 280], [3, 1], [100, 0], arch(36, 52)),
    [
      placed(545, 436, 1, arch(110, 116)("#27493F")),
      [486, 692].map(x => wall(x, 430, 22, STONE)),
      ledge(480, 420, 240, STONE),
    ],
    repeat(3, n => ledge(500 - n * 20, 552 + n * 13, 200 + n * 40, "#DDD5C6", 9)),
    [flowerBed(170, 586, 7, "#E8604C"), flowerBed(814, 586, 7, "#E8604C"), tree(40, 640, 1.15), tree(1160, 640, 1.15)],
    [lamp(370, 640), lamp(830, 640), walker(695, 644, -1.1, "#2F5578")],
  ],
  "willow-house": [
    setting(SKIES.morning),
    [brickBlock(820, 200, 44, "#B65C44"), wall(230, 360, 740, "#F8EFDC"), box(230, 370, 740, 16, SHADE)],
    [
      shape("M196 372l90-130H914l90 130Z", "#B9694A"),
      repeat(5, n => stroke(`M${274 - n * 15} ${264 + n * 22}h${652 + n * 30}`, SHADE, 2)),
    ],
    [
      shape("M390 570V330L600 176L810 330V570Z", "#BCD0B4"),
      stroke("M372 342L600 174L828 342", STONE, 16),
      porthole(600, 274, STONE),
    ],
    [266, 850].map(x => windows([x, 430], [1, 1], [0, 0], pane(84, 84, "#7FA895"))),
    [windows([430, 456], [2, 1], [280, 0], pane(60, 68)), placed(550, 442, 1, arch(100, 124)("#E3A23B"))],
    [
      flowerBed(260, 584, 7, "#C6A8EC"),
      flowerBed(724, 584, 7, "#FAD3DB"),
      willow(130, 640, 1.35),
      tree(1110, 620, 1.2),
    ],
    [bench(940, 644), walker(515, 636, 1.1, "#3E7C8C")],
  ],
  sanctuary: [
    setting(SKIES.dusk),
    [tree(230, 576, 1.3), tree(980, 576, -1.35)],
    [wall(290, 320, 620, "#DCCBAE"), wall(400, 320, 400, "#F1E5CE"), box(290, 326, 620, 16, SHADE)],
    [glazing(560, 150, 80, 46, [3, 1], LAMPLIGHT), shape("M544 152L600 108L656 152Z", "#5E9C8D")],
    [shape("M256 328L552 194h96L944 328Z", "#4C8577"), shape("M390 328L572 194h56L810 328Z", "#6FAE9D")],
    stroke("M530 326L591 196M670 326L609 196", "#4C8577", 3),
    [324, 440, 718, 834].map((x, n) => placed(x, 440, 1, arch(42, 100)(RAINBOW[[4, 1, 5, 3][n]]))),
    placed(542, 438, 1, arch(116, 128)(LAMPLIGHT)),
    [
      tree(70, 646, 1.2, LEAVES.blossom),
      flowerBed(290, 586, 6, WHITE),
      flowerBed(730, 586, 6, WHITE),
      bench(1010, 640),
    ],
    [lamp(250, 646), lamp(930, 646), walker(686, 640, -1.08, "#7A62A8")],
  ],
};
