import { doorCautions, noWalkWords } from "../../../core/routes/walkWords.js";
import { PLAIN_LOCALE } from "../../../core/words/measures.js";
import { WEDNESDAY_MORNING } from "../../support/riverside.js";
import {
  A_BLOCK,
  CLINIC,
  DAYTIME,
  GATE,
  NIGHT,
  STREET,
  block,
  closing,
  doorOf,
  endOf,
  metresInside,
  sketch,
  textsOf,
  walkOn,
  way,
} from "../../support/walks.js";

const [FRONT, SIDE] = [
  [100, 60],
  [120, 40],
];
const paths = [STREET, way("front-path", "100,100 100,60"), way("side-path", "160,100 160,40 120,40")];

const twoDoors = ({ front, side, clinic, ...rest } = {}) =>
  sketch({
    paths,
    doors: [doorOf("A", "front", FRONT, { name: "Front Door", ...front }), doorOf("A", "side", SIDE, side)],
    places: [GATE, { ...CLINIC, ...clinic }],
    ...rest,
  });
const toClinic = (content, options) => walkOn(content, "gate", "clinic", options);

describe("the door that a walk ends at", () => {
  test("is the nearest public one, unless the place names its own", () => {
    expect(endOf(toClinic(twoDoors()))).toEqual(FRONT);
    expect(endOf(toClinic(twoDoors({ clinic: { doorId: "side" } })))).toEqual(SIDE);
  });

  test.each(["fireExit", "staff", "hatch"])("is never of the kind %s, even when the place names it", kind => {
    expect(endOf(toClinic(twoDoors({ front: { kind }, clinic: { doorId: "front" } })))).toEqual(SIDE);
  });

  test("is the night door once the place's own has shut, though another is nearer", () => {
    const content = twoDoors({
      doors: [doorOf("A", "front", FRONT, DAYTIME), doorOf("A", "side", SIDE), doorOf("A", "other", [90, 60])],
      clinic: { doorId: "front", nightDoorId: "side" },
    });
    expect(endOf(toClinic(content, { at: Date.parse("2027-01-06T18:59:59Z") }))).toEqual(FRONT);
    expect(endOf(toClinic(content, { at: Date.parse("2027-01-06T19:00:00Z") }))).toEqual(SIDE);
  });

  test("is another while an alert closes the place's own, and the walk says why", () => {
    const walk = toClinic(twoDoors({ clinic: { doorId: "side" }, alerts: [closing("side")] }));
    expect(endOf(walk)).toEqual(FRONT);
    expect(walk.closures).toMatchObject([{ title: "Building works" }]);
  });

  test("takes wheelchairs when steps are avoided", () => {
    const content = twoDoors({ front: { wheelchair: false } });
    expect(toClinic(content).access).toBe("hasSteps");
    expect(endOf(toClinic(content, { avoidSteps: true }))).toEqual(SIDE);
  });

  test("is reached round the building when it faces away from the path", () => {
    const content = sketch({ paths: [way("lane", "0,100 0,65 130,65")], doors: [doorOf("A", "back", [115, 20])] });
    const walk = toClinic(content);
    expect(endOf(walk)).toEqual([115, 20]);
    expect(metresInside(walk.line, content.buildings[0])).toBe(0);
    expect(walk.stretches.at(-1).approximate).toBe(true);
  });

  test("may have been placed a little inside its wall", () => {
    expect(endOf(toClinic(sketch({ doors: [doorOf("A", "front", [90, 57])] })))).toEqual([90, 60]);
  });

  test("is the whole block's, for a wing drawn inside it", () => {
    const content = twoDoors({ buildings: [A_BLOCK, block("Wing", [90, 30, 20, 20])], clinic: { buildingId: "Wing" } });
    expect(textsOf(toClinic(content)).at(-1)).toBe(
      "Enter A Block by the Front Door. Inside, find Wing Block and stay on the ground floor"
    );
  });
});

describe("a barred door is not got round through the wall", () => {
  test("when all are shut", () => {
    const walk = toClinic(twoDoors({ front: DAYTIME, side: DAYTIME }), { at: NIGHT });
    expect(walk).toMatchObject({ found: false, reason: "shut" });
    expect(noWalkWords(walk).text).toContain("Hours of the Front Door: Daily 07:00-19:00.");
  });

  test("when all are closed", () => {
    const walk = toClinic(twoDoors({ alerts: [closing("front", "side")] }));
    expect(walk).toMatchObject({ found: false, reason: "closed", closures: [{ id: "works" }] });
  });

  test("when none takes wheelchairs", () => {
    const content = twoDoors({ front: { wheelchair: false }, side: { wheelchair: false } });
    expect(toClinic(content, { avoidSteps: true })).toMatchObject({ found: false, reason: "needsSteps" });
  });
});

describe("with no public door mapped", () => {
  test("the line stops at the wall, drawn and worded as approximate", () => {
    const walk = toClinic(sketch());
    expect(endOf(walk)).toEqual(FRONT);
    expect(walk.stretches.map(stretch => stretch.approximate)).toEqual([false, true]);
    expect(textsOf(walk).at(-1)).toMatch(/^Look for a public door on your left \(line approximate\)\. Enter A Block/);
    expect(walk.access).toBe("avoidsKnownSteps");
  });

  test("the side that the walker comes from will do, when a path runs about as near on each", () => {
    const ring = [STREET, way("back-lane", "300,100 300,0 0,0")];
    expect(endOf(toClinic(sketch({ paths: ring })))).toEqual(FRONT);
    expect(endOf(walkOn(sketch({ paths: ring }), [0, 0], "clinic"))).toEqual([100, 20]);
  });

  test("a path up to the wall is followed, and still makes no promise", () => {
    const walk = toClinic(sketch({ paths }));
    expect(walk.stretches.at(-1).approximate).toBe(true);
    expect(walk.access).toBe("avoidsKnownSteps");
  });

  test("the line keeps away from the fire exits", () => {
    const [x, y] = endOf(toClinic(twoDoors({ front: { kind: "fireExit" }, side: { kind: "staff" } })));
    for (const door of [FRONT, SIDE]) expect(Math.hypot(x - door[0], y - door[1])).toBeGreaterThan(5);
  });
});

describe("a door's hours", () => {
  const unclear = { hours: "Clinic days only" };
  const cautions = (content, at) => doorCautions(content, toClinic(content, { at }), at, PLAIN_LOCALE);

  test("that were not understood make it the last choice", () => {
    expect(endOf(toClinic(twoDoors({ front: unclear })))).toEqual(SIDE);
  });

  test("are quoted when the door has to be used without knowing", () => {
    expect(cautions(twoDoors({ front: unclear, side: DAYTIME }), NIGHT)).toEqual([
      "Check that the Front Door is open. Its hours: Clinic days only.",
    ]);
    expect(cautions(twoDoors({ front: DAYTIME, side: DAYTIME, timeZone: null }), NIGHT)).toEqual([
      "Check that the Front Door is open. Its hours: Daily 07:00-19:00.",
    ]);
  });

  test("bring a warning only when they are about to end", () => {
    const content = twoDoors({ front: DAYTIME });
    expect(cautions(content, WEDNESDAY_MORNING)).toEqual([]);
    expect(cautions(content, Date.parse("2027-01-06T18:55Z"))).toEqual([
      "Be at the Front Door before 19:00, when it shuts.",
    ]);
  });
});
