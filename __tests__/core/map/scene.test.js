import fc from "fast-check";
import { findSpot } from "../../../core/content/spots.js";
import { isInside } from "../../../core/geometry/outlines.js";
import { GREATEST_SCALE } from "../../../core/map/camera.js";
import { closingAlerts } from "../../../core/map/closures.js";
import { mapFilters, mapSpots } from "../../../core/map/mapSpots.js";
import { sceneOf } from "../../../core/map/scene.js";
import { planSheet } from "../../../core/map/sheet.js";
import { typeset } from "../../../core/map/typeset.js";
import { box, lineThrough, pointAt, riverside, WEDNESDAY_MORNING, withPlace } from "../../support/riverside.js";

const NAMES = [
  "Café",
  "Women's Centre",
  "Hals-Nasen-Ohren-Klinik",
  "Zentrum für Kinder- und Jugendmedizin",
  "急救中心",
];
const name = fc.constantFrom(...NAMES, "Knochenmarktransplantationsambulanzanmeldung");
const upTo = max => fc.integer({ min: 0, max });

const lot = fc.record({
  name: fc.oneof(name, fc.constant("")),
  number: fc.constantFrom("", "7", "13.54"),
  size: fc.tuple(upTo(50), upTo(50)).map(sides => sides.map(side => side + 6)),
  road: fc.tuple(name, upTo(200), upTo(200)),
  places: fc.array(
    fc.record({ name, category: fc.constantFrom("clinic", "toilets", "parking", "emergency"), along: upTo(4) }),
    { maxLength: 3 }
  ),
});

/** Buildings on a grid of 60 m lots, each with a few places and a slanting road. */
function campusOf(lots) {
  const cornerOf = index => [60 * (index % 14), 60 * Math.floor(index / 14)];
  const each = make => lots.flatMap((one, index) => make(one, `b${index}`, cornerOf(index)));
  return riverside({
    buildings: each(({ name, number, size }, id, corner) => ({ id, name, number, outline: box(...corner, ...size) })),
    paths: each(({ road: [name, east, south] }, id, [x, y]) => ({
      ...{ id: `road-${id}`, name, kind: "road" },
      line: lineThrough([x, y], [x + east, y + south - 100]),
    })),
    places: each(({ places, size }, id, [x, y]) =>
      places.map(({ along, ...place }, index) => ({
        ...{ ...place, id: `${id}-${index}`, buildingId: place.category === "parking" ? null : id },
        ...pointAt(x + (size[0] * (along + 1)) / 6, y + size[1] / 2),
      }))
    ),
    alerts: [{ id: "works", title: "Works", startsAt: "2027-01-01T00:00:00Z", closes: ["road-b1", "b1-main"] }],
  });
}

const anyCampus = fc
  .constantFrom(12, 12, 12, 40, 200)
  .chain(length => fc.array(lot, { minLength: length, maxLength: length }))
  .map(campusOf);

const anyScene = fc
  .record({
    content: anyCampus,
    scale: upTo(60).map(step => GREATEST_SCALE * 2 ** (-step / 10)),
    textScale: fc.constantFrom(1, 1.3, 2),
    asks: fc.subarray(["only", "chosen", "favourites", "position"]),
  })
  .map(({ content, scale, textScale, asks }) => {
    const offered = {
      only: mapFilters(content, new Set())[0].spots,
      chosen: mapSpots(content).slice(0, 2),
      favourites: new Set(["b2-0", "b3-0", "b3-1"]),
      position: { ...pointAt(3, 3), accuracy: 10 },
    };
    const shown = Object.fromEntries(asks.map(ask => [ask, offered[ask]]));
    return { content, scale, shown: { ...shown, textScale, closures: content.alerts } };
  });

const check = test => fc.assert(fc.property(anyScene, test), { seed: 3, numRuns: 30, endOnFailure: true });
const draw = (content, scale, shown) => sceneOf(planSheet(content), scale, shown);
const ofKind = ({ marks }, ...kinds) => marks.filter(mark => kinds.includes(mark.kind));
const pinned = scene => ofKind(scene, "pin", "count").flatMap(mark => mark.opens.spots.map(spot => spot.ref));
const written = (scene, kind) => ofKind(scene, kind).map(mark => mark.lines.join(" "));

/** Whether two rectangles, either of which may slant, share any ground: no side of either may part them. */
function cover(a, b) {
  if (Math.hypot(a.x - b.x, a.y - b.y) > a.width + b.width + a.height + b.height) return false;
  const reach = ({ width, height, angle = 0 }, axis) =>
    (width * Math.abs(Math.cos(angle - axis)) + height * Math.abs(Math.sin(angle - axis))) / 2;
  return [a, b]
    .flatMap(({ angle = 0 }) => [angle, angle + Math.PI / 2])
    .every(
      axis => Math.abs((a.x - b.x) * Math.cos(axis) + (a.y - b.y) * Math.sin(axis)) < reach(a, axis) + reach(b, axis)
    );
}

test("no mark covers another, at any zoom and text size", () =>
  check(({ content, scale, shown }) => {
    const { marks } = draw(content, scale, shown);
    expect(marks.filter((a, index) => marks.slice(0, index).some(b => cover(a, b)))).toEqual([]);
    expect(new Set(marks.map(mark => mark.key)).size).toBe(marks.length);
  }));

test("close up, every spot is in exactly one pin or count", () =>
  check(({ content, shown: { only, ...shown } }) => {
    const refs = mapSpots(content).map(spot => spot.ref);
    expect(pinned(draw(content, 3, shown)).sort()).toEqual(refs.sort());
  }));

test("at any zoom, nothing that was asked for is left out, and no emergency place is", () =>
  check(({ content, scale, shown }) => {
    const standsOut = spot => spot.category === "emergency" || shown.favourites?.has(spot.ref);
    const wanted = [...(shown.chosen ?? []), ...(shown.only ?? mapSpots(content).filter(standsOut))];
    const refs = new Set(pinned(draw(content, scale, shown)));
    expect(wanted.filter(spot => !refs.has(spot.ref))).toEqual([]);
    if (shown.only) expect(refs.size).toBe(new Set(wanted).size);
  }));

test("a number stands on its own building", () =>
  check(({ content, scale }) => {
    for (const { x, y, opens } of ofKind(draw(content, scale), "number")) {
      const [lat, lng] = planSheet(content).toLatLng(x / scale, y / scale);
      expect(isInside({ lat, lng }, opens.spots[0].item)).toBe(true);
    }
  }));

test("numbers come first, then names, then pins, and doors last", () => {
  const [far, middling, close] = [0.45, 1.5, 5].map(scale => draw(riverside(), scale));
  expect(written(far, "number").sort()).toEqual(["1", "2", "3"]);
  expect(pinned(far)).not.toContain("eye");
  expect(written(middling, "words")).toEqual(expect.arrayContaining(["Main Building", "Outpatients"]));
  expect(pinned(middling)).toContain("eye");
  expect(ofKind(middling, "door")).toEqual([]);
  expect(ofKind(close, "door").map(mark => mark.label)).toContain("Outpatients lift");
  expect(written(close, "road")).toContain("Main Walk");
  expect(pinned(close)).not.toContain("old-shop");
});

test("twenty places at one spot are a count that reads unlike a building's number", () => {
  const places = Array.from({ length: 20 }, (_, index) => ({ ...riverside().places[0], id: `p${index}` }));
  expect(written(draw(riverside({ places }), GREATEST_SCALE), "count")).toEqual(["+20"]);
});

test("fire exits and staff doors are never drawn, and staff parking says whose it is", () => {
  const doors = riverside().doors.map((door, index) => ({ ...door, kind: index % 2 ? "staff" : "fireExit" }));
  const scene = draw(withPlace(riverside({ doors }), "car-park-a", { staffOnly: true }), 5);
  expect(ofKind(scene, "door")).toEqual([]);
  expect(written(scene, "words")).toContain("Car Park A (staff)");
});

test("a closure shows in exactly its time, and takes the place of its door", () => {
  const dates = { startsAt: "2027-01-06T10:00:00Z", endsAt: "2027-01-07T10:00:00Z" };
  const content = riverside({ alerts: [{ id: "a", title: "Works", closes: ["garden-path", "b3-main"], ...dates }] });
  const at = instant => draw(content, 3, { closures: closingAlerts(content, instant) });

  const during = at(WEDNESDAY_MORNING);
  expect(ofKind(during, "closure").map(mark => mark.label)).toEqual(["Path closed: Works", "Door closed: Works"]);
  expect(during.lines.closed).toHaveLength(1);
  expect(ofKind(during, "door").map(mark => mark.label)).not.toContain("Outpatients Entrance");
  for (const instant of [WEDNESDAY_MORNING - 1, Date.parse(dates.endsAt)])
    expect(ofKind(at(instant), "closure")).toEqual([]);
});

test("a walk keeps its approximate stretch apart, ends in a ring, and has nothing written over it", () => {
  const content = riverside();
  const [mapped, guessed] = [lineThrough([40, 140], [40, 80], [140, 80]), lineThrough([140, 80], [140, 60])];
  const stretches = [mapped, guessed].map(line => ({ line, approximate: line === guessed }));
  const chosen = ["car-park-a", "eye"].map(ref => findSpot(content, ref));
  const scene = draw(content, 2, { walk: { line: [...mapped, guessed[1]], stretches }, chosen });

  expect([scene.lines.walked[0].length, scene.lines.approximate[0].length]).toEqual([3, 2]);
  expect(ofKind(scene, "arrival")).toMatchObject([{ x: 280, y: 120 }]);
  expect([...scene.lit]).toEqual(["b3"]);
  const alongMainWalk = { x: 180, y: 160, width: 200, height: 8 };
  expect(scene.marks.filter(mark => cover(mark, alongMainWalk))).toEqual([]);
  expect(draw(content, 2).marks.some(mark => cover(mark, alongMainWalk))).toBe(true);
});

test("a walk seen from afar has short words at its ends, and only the buildings that it passes or names", () => {
  const content = withPlace(riverside(), "eye", { name: "Ophthalmology Outpatients" });
  const line = lineThrough([40, 140], [40, 80], [140, 80], [140, 60]);
  const chosen = ["car-park-a", "eye"].map(ref => findSpot(content, ref));
  function written(kind, text) {
    const walk = { line, stretches: [{ line, approximate: false }], steps: [{ text }] };
    return ofKind(draw(content, 1, { walk, chosen }), kind).flatMap(mark => mark.lines);
  }

  expect(written("plate", "Turn right")).toEqual(["Start", "Finish"]);
  expect(written("number", "Turn right")).toEqual(["3", "1"]);
  expect(written("number", "Turn right, towards Emergency Centre")).toEqual(["3", "1", "2"]);
});

test.each([
  ["Café", ["Café"]],
  ["Hals-Nasen-Ohren-Klinik", ["Hals-Nasen-", "Ohren-Klinik"]],
  ["Knochenmarktransplantationsambulanz", ["Knochenmarktransplantati…"]],
])("%s is set as %j", (text, lines) => expect(typeset(text, 13).lines).toEqual(lines));
