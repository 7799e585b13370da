import { colours, mapColours } from "../../styles/theme.js";

// How both surfaces draw a scene's shapes. Widths and dashes are in points, whatever the zoom.

export const BUILDING_INK = { fill: mapColours.roof, colour: mapColours.wall, width: 1 };
export const LIT_INK = { fill: colours.selected, colour: colours.brand, width: 2 };
export const ACCURACY_INK = { fill: mapColours.accuracy, colour: mapColours.position, width: 1 };

/** The strokes that go beneath the buildings, where no picture or street map shows the paths. */
export const GROUND_STROKES = [
  { of: "roads", colour: mapColours.kerb, width: 10 },
  { of: "footways", colour: mapColours.kerb, width: 5 },
  { of: "roads", colour: mapColours.paving, width: 8 },
  { of: "footways", colour: mapColours.paving, width: 3 },
];

/** The strokes that go over the buildings, lowest first. Each kind of line differs in pattern as well as in colour. */
export const LINE_STROKES = [
  { of: "closed", colour: colours.alert, width: 7 },
  { of: "closed", colour: mapColours.closed, width: 5, dash: [6, 4] },
  { of: "stressed", colour: mapColours.stressed, width: 26 },
  { of: "walked", colour: mapColours.halo, width: 11 },
  { of: "approximate", colour: mapColours.halo, width: 8 },
  { of: "walked", colour: colours.brand, width: 8 },
  { of: "approximate", colour: colours.brand, width: 5, dash: [6, 4] },
  { of: "arrows", colour: colours.onBrand, width: 1.6 },
  { of: "leaders", colour: mapColours.sign, width: 1.5 },
  { of: "cross", colour: mapColours.halo, width: 6 },
  { of: "cross", colour: colours.ink, width: 2.5 },
];
