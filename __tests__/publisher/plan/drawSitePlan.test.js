import sharp from "sharp";
import { drawSitePlan } from "../../../publisher/plan/drawSitePlan.js";
import { PALETTE } from "../../../publisher/plan/palette.js";
import { TOWN } from "../../support/inventedOsm.js";

const spot = (x, y) => ({ lat: TOWN.toLatLng(x, y)[0], lng: TOWN.toLatLng(x, y)[1] });
const position = (x, y) => TOWN.toLatLng(x, y).reverse();
const square = (x, y, side) =>
  [0, 1, 2, 3, 0].map(corner => position(x + (corner % 3 ? side : 0), y + (corner > 1 ? side : 0)));
const outline = (...where) => square(...where).map(point => point.toReversed());

const feature = (properties, type, coordinates) => ({ properties, geometry: { type, coordinates } });
const patch = (kind, ...where) => feature({ kind }, "Polygon", [square(...where)]);

const draw = (ground = [], changes = {}) =>
  drawSitePlan({
    ground,
    content: {
      buildings: [{ outline: outline(0, 0, 40), courtyards: [outline(15, 15, 10)] }],
      ...{ places: [], doors: [], transport: [], gettingHere: { entrances: [] } },
      ...changes,
    },
  });

function pixelOf({ width, height, points: [corner, east, south] }, { lat, lng }) {
  const x = ((lng - corner.lng) / (east.lng - corner.lng)) * width;
  return [x, ((lat - corner.lat) / (south.lat - corner.lat)) * height].map(Math.round);
}

/** Gives a function that says how far a pixel is from a colour, in the channel where it is farthest. */
async function colourGauge(bytes) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  return ([x, y], colour) => {
    const channels = [...Buffer.from(colour.slice(1), "hex")];
    return Math.max(...channels.map((value, index) => Math.abs(value - data[(y * info.width + x) * 3 + index])));
  };
}

describe("a campus with every kind of ground", () => {
  const ground = [
    patch("grounds", -10, -10, 120),
    ...[patch("green", 50, 0, 20), patch("water", 80, 0, 20), patch("parking", 0, 50, 20)],
    ...[patch("green", 86, 46, 8), patch("water", 80, 40, 20), patch("plaza", 74, 34, 32)],
    patch("neighbour", 112, 0, 9),
    patch("water", -900, 130, 2000),
    feature({ kind: "tree" }, "Point", position(60, 60)),
    feature({ kind: "path", type: "road", name: '"/><rect/>' }, "LineString", [position(-900, 90), position(900, 90)]),
  ];
  let plan, offBy;
  beforeAll(async () => {
    plan = await draw(ground);
    offBy = await colourGauge(plan.bytes);
  });

  test.each([
    ["building", 5, 5],
    ["grounds", 20, 20],
    ["green", 60, 10],
    ["water", 90, 10],
    ["plaza", 77, 50],
    ["water", 83, 50],
    ["green", 90, 50],
    ["parking", 10, 60],
    ["tree", 60, 60],
    ["paving", 50, 90],
    ["neighbour", 116, 4],
  ])("has %s where the three points say that it is", (colour, x, y) => {
    expect(offBy(pixelOf(plan.sitePlan, spot(x, y)), PALETTE[colour])).toBeLessThanOrEqual(3);
  });

  test("fades to the flat colour that the app paints around it", async () => {
    const { width, height } = plan.sitePlan;
    expect(await sharp(plan.bytes).metadata()).toMatchObject({ width, height, format: plan.extension });
    const rows = [0, height - 1].flatMap(y => Array.from({ length: width }, (_, x) => [x, y]));
    const columns = [0, width - 1].flatMap(x => Array.from({ length: height }, (_, y) => [x, y]));
    expect(Math.max(...[...rows, ...columns].map(pixel => offBy(pixel, "#F2F0EB")))).toBeLessThanOrEqual(3);
  });

  test("is the same bytes every time", async () => {
    expect((await draw(ground)).bytes.equals(plan.bytes)).toBe(true);
  });
});

test("every place, entrance and nearby stop lies well inside a picture of at most 4096 pixels", async () => {
  const [place, entrance, stop] = [spot(1500, 0), spot(0, -30), spot(-300, 20)];
  const { sitePlan } = await draw([], { places: [place], gettingHere: { entrances: [entrance] }, transport: [stop] });
  expect(sitePlan.width).toBe(4096);
  for (const [x, y] of [place, entrance, stop].map(each => pixelOf(sitePlan, each))) {
    expect(Math.min(x, y, sitePlan.width - x, sitePlan.height - y)).toBeGreaterThan(100);
  }
});

test("a station miles off costs the picture no sharpness", async () => {
  expect((await draw([], { transport: [spot(5000, 3000)] })).sitePlan).toEqual((await draw()).sitePlan);
});
