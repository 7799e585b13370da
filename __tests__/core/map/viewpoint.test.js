import fc from "fast-check";
import { findSpot } from "../../../core/content/spots.js";
import { boxAround, cornersOf, grown, holds } from "../../../core/map/boxes.js";
import { GREATEST_SCALE, middleOf, panned, pointUnder, zoomed } from "../../../core/map/camera.js";
import { buttonsBox, clearBox, framing, limitsOf, showsAny } from "../../../core/map/framing.js";
import { labelledFraming } from "../../../core/map/labelledFraming.js";
import { mapSpots } from "../../../core/map/mapSpots.js";
import { cameraOf, regionOf } from "../../../core/map/region.js";
import { sceneOf } from "../../../core/map/scene.js";
import { groundSheet, looseSheet, planSheet } from "../../../core/map/sheet.js";
import { adjustedTo, cameToRest, firstViewpoint, revealing } from "../../../core/map/viewpoint.js";
import { lineThrough, pointAt, riverside } from "../../support/riverside.js";

const content = riverside();
const sheet = planSheet(content);
const viewWith = bottom => ({
  ...{ width: 390, height: 770, buttons: { width: 60, height: 228 } },
  insets: { top: 127, bottom, left: 0, right: 0 },
});
const view = viewWith(0);
const limits = limitsOf(sheet, view);

const closeTo = numbers => numbers.map(number => expect.closeTo(number, 1));
const between = (min, max) => fc.integer({ min, max });
const check = (...property) => fc.assert(fc.property(...property), { seed: 3 });

describe("a picture", () => {
  test("tied by three points, whichever way up, has any fourth in the right spot", () =>
    check(between(0, 359), between(1, 8), between(0, 250), between(0, 200), (degrees, perMetre, east, south) => {
      const [cos, sin] = [Math.cos, Math.sin].map(of => perMetre * of((degrees * Math.PI) / 180));
      const pixelOf = (x, y) => ({ x: 2000 + x * cos - y * sin, y: 2000 + x * sin + y * cos, ...pointAt(x, y) });
      const points = [pixelOf(10, 10), pixelOf(230, 110), pixelOf(40, 180)];
      const tied = planSheet({ ...content, sitePlan: { width: 4000, height: 4000, points } });

      const { x, y, lat, lng } = pixelOf(east, south);
      const onSheet = tied.toSheet(lat, lng);
      expect(onSheet.map(metres => (metres * 4000) / tied.picture.width)).toEqual(closeTo([x, y]));
      expect(sheet.toSheet(...tied.toLatLng(...onSheet))).toEqual(closeTo([east, south]));
    }));

  test.each([
    ["no size", null],
    ["no points", { width: 800, height: 400, points: null }],
    ["points in a line", { width: 800, height: 400, points: [0, 1, 2].map(n => ({ x: n, y: n, ...pointAt(n, n) })) }],
  ])("with %s lies under no pins, and is a sheet by itself", (_, sitePlan) => {
    const untied = riverside({ sitePlan });
    expect(planSheet(untied).picture).toBeNull();
    expect(looseSheet(untied)).toHaveProperty("picture.width");
    expect(looseSheet(untied).toSheet).toBeUndefined();
  });
});

test("no run of drags and pinches can lose the campus", () => {
  const move = fc.tuple(between(-3000, 3000), between(-3000, 3000), between(-30, 30), between(0, 390), between(0, 770));
  check(fc.array(move, { minLength: 1 }), moves => {
    let camera = framing(sheet.campus, view);
    for (const [right, down, zoom, x, y] of moves)
      camera = zoomed(panned(camera, right, down, limits), 2 ** (zoom / 10), { x, y }, limits);
    expect(holds(grown(sheet.reach, 0.01), ...pointUnder(camera, middleOf(view)))).toBe(true);
    expect(camera.scale).toBeGreaterThanOrEqual(limits.leastScale);
    expect(camera.scale).toBeLessThanOrEqual(GREATEST_SCALE);
  });
});

test("a zoom keeps what is under the fingers there", () => {
  const [camera, fingers] = [framing(sheet.campus, view), { x: 120, y: 400 }];
  expect(pointUnder(zoomed(camera, 2.5, fingers, limits), fingers)).toEqual(closeTo(pointUnder(camera, fingers)));
});

test("whatever is framed is clear of the cards and the buttons", () =>
  check(fc.array(fc.tuple(between(0, 900), between(0, 900)), { minLength: 1 }), between(0, 330), (points, card) => {
    const covered = viewWith(card);
    const camera = framing(points, covered);
    expect(points.filter(point => !showsAny(camera, [point], clearBox(covered)))).toEqual([]);
    expect(showsAny(camera, points, buttonsBox(covered))).toBe(false);
  }));

test("a campus gives up only as much width as the buttons need", () => {
  const tall = [...cornersOf({ minX: 0, minY: 0, maxX: 300, maxY: 200 }), [0, 450], [240, 450]];
  expect(300 * framing(tall, view).scale).toBeGreaterThan(0.85 * view.width);
});

test("the names at both ends of a walk are clear of the cards", () =>
  check(fc.constantFrom(...mapSpots(content)), between(200, 360), (to, card) => {
    const from = { ...findSpot(content, "52.1983,-1.4999"), name: "Visitors' Car Park by the South Gate" };
    const covered = { ...viewWith(card), shown: { chosen: [from, to] } };
    const camera = labelledFraming(
      sheet,
      [from, to].map(({ lat, lng }) => [lat, lng]),
      covered
    );

    const plates = sceneOf(sheet, camera.scale, covered.shown).marks.filter(mark => mark.kind === "plate");
    const corners = plates.flatMap(plate => cornersOf(boxAround(plate)));
    expect(corners.filter(([x, y]) => holds(clearBox(covered), x + camera.x, y + camera.y))).toHaveLength(8);
  }));

test("the number of the building that a walk ends in is clear of the cards", () => {
  const chosen = ["car-park-a", "cafe"].map(ref => findSpot(content, ref));
  const covered = { ...viewWith(300), shown: { chosen } };
  const camera = labelledFraming(
    sheet,
    chosen.map(({ lat, lng }) => [lat, lng]),
    covered
  );

  const number = sceneOf(sheet, camera.scale, covered.shown).marks.find(mark => mark.key === "building:b1");
  expect(boxAround(number).minY + camera.y).toBeGreaterThanOrEqual(covered.insets.top);
});

test("a campus with nothing in it still has a camera", () => {
  const bare = riverside({ buildings: [], places: [], transport: [], gettingHere: {}, sitePlan: null });
  expect(Object.values(framing(planSheet(bare).campus, view)).every(Number.isFinite)).toBe(true);
});

test("a street map's region leads back to its camera, and its rounding is not taken for a zoom", () => {
  const ground = groundSheet(content);
  const camera = framing(ground.campus, view);
  const region = regionOf(ground, camera, view);
  expect(Object.values(cameraOf(ground, region, view, []))).toEqual(closeTo(Object.values(camera)));
  const rounded = { ...region, longitudeDelta: region.longitudeDelta * 1.002 };
  expect(cameraOf(ground, rounded, view, [camera.scale]).scale).toBe(camera.scale);
});

describe("a viewpoint", () => {
  const frame = lineThrough([110, 10], [170, 60]);
  const framed = firstViewpoint({ sheet, view, frame });
  const dragged = cameToRest(framed, panned(framed.camera, 40, 0, limits));

  test("keeps its subject clear of a card that appears, until the user takes over", () => {
    const withCard = { sheet, view: viewWith(400), frame };
    const showsFoot = ({ aim }) => showsAny(aim, [[170, 60]], clearBox(withCard.view));
    expect([framed, adjustedTo(framed, withCard)].map(showsFoot)).toEqual([false, true]);
    expect(adjustedTo(dragged, withCard).heading).toBe(dragged.camera);
    expect(adjustedTo(dragged, { sheet, view, frame: [...frame] }).heading).toEqual(framed.aim);
  });

  test("keeps the user's place on another surface", () => {
    const ground = groundSheet(content);
    const { camera } = adjustedTo(dragged, { sheet: ground, view, frame });
    const middle = sheet.toSheet(...ground.toLatLng(...pointUnder(camera, middleOf(view))));
    expect(middle).toEqual(closeTo(pointUnder(dragged.camera, middleOf(view))));
  });

  test("moves for a chip only when none of its places is in sight", () => {
    const [toilets, carPark] = [pointAt(160, 50), pointAt(40, 140)];
    expect(revealing(framed, [toilets, carPark])).toBe(framed);
    expect(showsAny(revealing(framed, [carPark]).aim, [[40, 140]], clearBox(view))).toBe(true);
  });
});
