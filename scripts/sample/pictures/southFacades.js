import { box, BURGUNDY, disc, lettering, repeat, shape, stroke, WHITE } from "../drawing.js";
import { block, glazing, pane, porch, slats, STONE, wall, windows } from "./architecture.js";
import { ambulance, STICK, walker, wheelchairUser } from "./people.js";
import {
  bench,
  flowerBed,
  fountain,
  lamp,
  LAMPLIGHT,
  LEAVES,
  pond,
  setting,
  SHADE,
  SKIES,
  SLATE,
  tree,
} from "./scenery.js";

/** The buildings south of Station Walk, by id. */
export const SOUTH_FACADES = {
  "main-building": [
    setting(SKIES.noon),
    block(90, 250, 1020, "#E6D2B0"),
    [126, 832].map(x => windows([x, 290], [3, 3], [92, 92], pane(58, 56))),
    [wall(810, 250, 20, SHADE), block(390, 160, 420, "#F3E6CD"), glazing(430, 200, 340, 222, [6, 4])],
    porch(480, STONE),
    [flowerBed(150, 584, 6, "#F5D5CB"), flowerBed(872, 584, 6, "#F5D5CB"), tree(50, 640, 1.2), tree(1150, 636, 1.1)],
    [300, 900].map(x => [lamp(x, 640), box(x + 5, 496, 30, 62, BURGUNDY, 2)]),
    [walker(457, 640, 1.1, "#E3A23B"), wheelchairUser(506, 642, 1.1, "#3E7C8C"), walker(703, 604, -0.95, "#5B8FD0")],
  ],
  "emergency-centre": [
    setting(SKIES.dusk),
    [
      block(40, 330, 340, "#AEB7C6", SLATE),
      glazing(70, 366, 250, 44, [5, 1], LAMPLIGHT),
      wall(70, 440, 250, "#566273"),
    ],
    [block(340, 210, 760, "#E4E6EC", SLATE), glazing(380, 254, 520, 66, [9, 1], LAMPLIGHT)],
    [wall(930, 180, 130, "#C8102E"), wall(1060, 216, 14, SHADE)],
    [lettering(995, 372, 72, WHITE, "24", "middle"), lettering(995, 410, 34, WHITE, "hours", "middle")],
    [glazing(370, 470, 76, 70, [1, 1], LAMPLIGHT), glazing(756, 470, 144, 70, [2, 1], LAMPLIGHT)],
    porch(540, "#C8102E"),
    [ambulance(60, 594, 1), flowerBed(900, 586, 6, WHITE), tree(1150, 630, 1.05)],
    [walker(521, 606, 1, "#2F8F5B"), walker(692, 636, -1.1, "#5B8FD0")],
  ],
  outpatients: [
    setting(SKIES.morning),
    block(150, 180, 900, "#F7F3EC", "#2E7C83"),
    [222, 330].map(y => glazing(180, y, 840, 70, [14, 1])),
    repeat(10, n =>
      box(182 + ((n * 3) % 14) * 60, n < 5 ? 224 : 332, 56, 66, ["#2E7C83", "#8CC7BE", "#F0C25E"][n % 3])
    ),
    [
      wall(150, 432, 900, "#CFDCD9"),
      glazing(180, 458, 220, 100, [3, 1]),
      glazing(800, 458, 220, 100, [3, 1], LAMPLIGHT),
    ],
    repeat(8, n => shape(`M${790 + n * 30} 446h30v30a15 12 0 0 1-30 0Z`, n % 2 ? WHITE : BURGUNDY)),
    porch(380, "#2E7C83"),
    [tree(70, 620, 1.2, LEAVES.lime), tree(1130, 634, 1.25), fountain(250, 640), bench(960, 636)],
    [walker(510, 636, 1.1, "#B5592F", STICK), walker(697, 606, -0.98, "#7A62A8")],
  ],
  "cancer-centre": [
    setting(SKIES.morning),
    [shape("M220 570V270L1010 170V570Z", "#F4ECDD"), slats(220, 290, 182, 280), slats(800, 250, 210, 320)],
    [glazing(430, 262, 340, 160, [5, 2]), glazing(840, 290, 130, 240, [2, 3]), glazing(256, 340, 110, 190, [2, 2])],
    [
      shape("M220 270L1010 170v34L220 296Z", SHADE),
      repeat(27, n => disc(204 + n * 32, 256 - n * 4.1, 17 + (n % 3) * 3, LEAVES.lime[n % 3])),
    ],
    shape("M170 260L1064 146v24L170 284Z", "#6B4F3F"),
    porch(400, "#6B4F3F"),
    [tree(90, 590, 1.15), tree(1110, 626, 1.3, LEAVES.lime), pond(200, 638, 1), flowerBed(830, 586, 6, "#C6A8EC")],
    [bench(940, 644), walker(642, 628, -1.05, "#7A62A8"), walker(684, 632, -1.12, "#3E7C8C")],
  ],
  "therapies-centre": [
    setting(SKIES.noon),
    repeat(4, n => [
      shape(`M${160 + n * 220} 320V290l220-90V320Z`, "#7FA895"),
      shape(`M${240 + n * 220} 290l120-50v50Z`, "#D5EBF2"),
      stroke(`M${154 + n * 220} 292l226-92v88`, SLATE, 9),
    ]),
    block(160, 320, 880, "#EFE7D6"),
    [190, 810].map(x => glazing(x, 440, 200, 120, [3, 1])),
    [
      disc(230, 534, 24, "#E8604C"),
      disc(284, 541, 17, "#F0C25E"),
      stroke("M830 516h160M850 516v42M970 516v42", WHITE, 5),
    ],
    porch(400, "#4F7F6B"),
    [
      tree(70, 628, 1.15, LEAVES.lime),
      tree(1130, 620, 1.2),
      flowerBed(190, 640, 5, "#F0C25E"),
      flowerBed(880, 640, 5, WHITE),
    ],
    [walker(492, 634, 1.1, "#E8604C", STICK), wheelchairUser(701, 622, -1.1, "#E3A23B")],
  ],
};
