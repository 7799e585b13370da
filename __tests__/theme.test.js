import { CATEGORIES, MODES } from "../core/content/categories.js";
import { colours, lookOf, mapColours } from "../mobile/styles/theme.js";

// WCAG's ratios for level AA, and its formula.
const [FOR_TEXT, FOR_SHAPES] = [4.5, 3];

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map(colour => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const GROUNDS_OF_TEXT = {
  ink: ["page", "card", "selected", "brandWash", "goodWash", "errorWash", "alertWash"],
  muted: ["page", "card", "selected", "alertWash"],
  brand: ["page", "card", "selected", "brandWash", "alertWash"],
  onBrand: ["brand", "brandDeep", "emergency", "ink"],
  selected: ["brand", "brandDeep", "ink"],
  good: ["page", "card", "goodWash"],
  error: ["page", "card", "errorWash"],
  alert: ["page", "card", "alertWash"],
  emergency: ["card"],
};
const TEXTS = Object.entries(GROUNDS_OF_TEXT).flatMap(([text, grounds]) => grounds.map(ground => [text, ground]));

test("the formula puts the palest readable grey where WCAG does", () => {
  expect(contrast("#767676", "#FFFFFF")).toBeGreaterThan(FOR_TEXT);
  expect(contrast("#777777", "#FFFFFF")).toBeLessThan(FOR_TEXT);
});

test.each(TEXTS)("%s text can be read on %s", (text, ground) => {
  expect(contrast(colours[text], colours[ground])).toBeGreaterThanOrEqual(FOR_TEXT);
});

test("each category has an icon of its own, and a colour on which white can be read", () => {
  const looks = Object.keys({ ...CATEGORIES, ...MODES }).map(lookOf);
  expect(new Set(looks.map(look => look.icon)).size).toBe(looks.length);
  expect(looks.filter(look => contrast(look.colour, colours.onBrand) < FOR_TEXT)).toEqual([]);
});

test.each([
  ["a field's edge", colours.fieldLine, colours.page],
  ["a walk over a roof", colours.brand, mapColours.roof],
  ["the user's position", mapColours.position, mapColours.roof],
  ["a closed path's stripes", mapColours.closed, colours.alert],
])("%s can be made out", (_, shape, ground) => {
  expect(contrast(shape, ground)).toBeGreaterThanOrEqual(FOR_SHAPES);
});
