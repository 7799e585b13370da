import { box, lineThrough, riverside } from "../../support/riverside.js";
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
  placeAt,
  positionsOf,
  sketch,
  textsOf,
  walkOn,
  way,
} from "../../support/walks.js";

const frontPath = way("front-path", "100,100 100,60");
const frontDoor = doorOf("A", "front", [100, 60]);
const corridor = (id, points) => way(id, points, { kind: "corridor" });

describe("corridors", () => {
  /** B Block has no way in but the link from A Block. */
  const linked = (corridors, parts) =>
    sketch({
      buildings: [A_BLOCK, block("B", [150, 20, 40, 40])],
      places: [GATE, CLINIC, placeAt("ward", [170, 40], { buildingId: "B", floor: "Ground" })],
      paths: [STREET, frontPath, ...corridors],
      doors: [frontDoor],
      ...parts,
    });
  const allTheWay = [corridor("link", "100,60 100,40 170,40")];
  const wallToWall = [corridor("link", "120,40 150,40")];

  test("link two buildings without going outside", () => {
    const walk = walkOn(riverside(), "pharmacy", "bloods");
    expect(positionsOf(walk.line).join(" ")).toBe("70,35 110,35");
    expect(textsOf(walk)[1]).toBe("Follow the Link Corridor");
    expect(walk.access).toBe("stepFree");
  });

  test("are followed through one building to the wall of the next", () => {
    const walk = walkOn(linked(allTheWay), "gate", "ward");
    expect(positionsOf(walk.line).join(" ")).toBe("0,100 100,100 100,60 100,40 120,40 150,40");
    expect(walk.access).toBe("stepFree");
  });

  test("that stop at the walls are reached by an approximate stretch across the building", () => {
    const walk = walkOn(linked(wallToWall), "gate", "ward");
    expect(walk.stretches.map(stretch => stretch.approximate)).toEqual([false, true, false]);
    expect(textsOf(walk)).toContain("Go into A Block and follow the signs (line approximate)");
    expect(walk.access).toBe("avoidsKnownSteps");
  });

  test.each([[allTheWay], [wallToWall]])("obey the door that leads to them, and their own closure", corridors => {
    const doors = [{ ...frontDoor, ...DAYTIME }];
    expect(walkOn(linked(corridors, { doors }), "gate", "ward", { at: NIGHT }).reason).toBe("shut");
    expect(walkOn(linked(corridors, { alerts: [closing("link")] }), "gate", "ward").reason).toBe("closed");
  });

  test("behind a staff door are not used", () => {
    const doors = [frontDoor, doorOf("A", "staff", [120, 40], { kind: "staff" }), doorOf("B", "b", [160, 60])];
    expect(endOf(walkOn(linked(wallToWall, { doors }), "clinic", "ward"))).toEqual([160, 60]);
  });

  test("that meet a path with no door mapped are a way in, but not a step-free one", () => {
    expect(walkOn(linked(allTheWay, { doors: [] }), "gate", "ward").access).toBe("avoidsKnownSteps");
  });

  test("are the only way through a building: two doors make no short cut", () => {
    const content = sketch({
      paths: [STREET, frontPath, way("round", "300,100 300,0 100,0 100,20")],
      doors: [frontDoor, doorOf("A", "back", [100, 20])],
    });
    expect(walkOn(content, "gate", [100, 0]).metres).toBe(600);
  });
});

test("a path that the map runs under a building is used and told, and is no way into it", () => {
  const content = sketch({ paths: [STREET, way("arch", "100,100 100,0")], doors: [doorOf("A", "far", [80, 40])] });
  expect(textsOf(walkOn(content, "gate", [100, 0])).join()).toContain("pass under A Block");
  expect(endOf(walkOn(content, "gate", "clinic"))).toEqual([80, 40]);
});

describe("floors", () => {
  const lift = (id, more) => doorOf("A", id, [100, 40], { kind: "lift", name: id, ...more });
  const upstairs = (lifts, { floor = "2", alerts = [], avoidSteps = true } = {}) => {
    const parts = { paths: [STREET, frontPath], doors: [frontDoor, ...lifts], places: [GATE, { ...CLINIC, floor }] };
    return walkOn(sketch({ ...parts, alerts }), "gate", "clinic", { avoidSteps });
  };

  test("cost a minute to change", () => {
    expect(upstairs([lift("Lift A")], { floor: "1" }).minutes - upstairs([], { floor: "Ground" }).minutes).toBe(1);
  });

  test("are step-free only by a lift marked so", () => {
    expect(upstairs([lift("Lift A")]).access).toBe("stepFree");
    expect(upstairs([lift("Lift A", { wheelchair: null })]).access).toBe("avoidsKnownSteps");
  });

  test.each(["2", "Mezzanine", ""])("promise nothing about floor %j when no lift is mapped", floor => {
    const walk = upstairs([], { floor });
    expect(walk.access).toBe("avoidsKnownSteps");
    expect(textsOf(walk).at(-1)).not.toMatch(/lift|stairs/);
  });

  test("are reached by the other lift while one is closed", () => {
    const walk = upstairs([lift("Lift A"), lift("Lift B")], { alerts: [closing("Lift A")] });
    expect(textsOf(walk).at(-1)).toBe("Enter A Block and take Lift B to floor 2");
    expect(walk.closures).toHaveLength(1);
  });

  test("are reached by the stairs while the only lift is closed, but never when steps are avoided", () => {
    const alerts = [closing("Lift A")];
    const byStairs = upstairs([lift("Lift A")], { alerts, avoidSteps: false });
    expect([byStairs.access, textsOf(byStairs).at(-1)]).toEqual([
      "hasSteps",
      "Enter A Block and take the stairs to floor 2",
    ]);
    expect(upstairs([lift("Lift A")], { alerts })).toMatchObject({ reason: "needsSteps", closures: [{ id: "works" }] });
  });
});

describe("within one building", () => {
  test("there is one approximate step, which names the floor", () => {
    expect(textsOf(walkOn(riverside(), "eye", "bloods"))).toEqual([
      "Stay in Building 3, Outpatients and take the lift to the ground floor. Follow the signs to Phlebotomy (line approximate)",
    ]);
  });

  test.each([
    ["a courtyard", { outline: box(0, 0, 60, 60), courtyards: [box(15, 15, 30, 40)] }],
    [
      "the gap between two wings",
      { outline: lineThrough([0, 0], [60, 0], [60, 60], [45, 60], [30, 15], [15, 60], [0, 60]) },
    ],
  ])("the line goes round %s", (_, shape) => {
    const content = sketch({ buildings: [{ id: "A", ...shape }] });
    const walk = walkOn(content, [5, 50], [55, 50]);
    expect(metresInside(walk.line, content.buildings[0])).toBeGreaterThan(walk.metres - 1);
  });

  test("a garden in a courtyard is reached through the building's door", () => {
    const content = sketch({
      buildings: [{ ...A_BLOCK, courtyards: [box(90, 30, 20, 20)] }],
      places: [GATE, placeAt("Garden", [100, 40])],
      doors: [frontDoor],
    });
    expect(textsOf(walkOn(content, "gate", "Garden")).at(-1)).toMatch(/Enter A Block and follow the signs to Garden$/);
  });

  test("a position inside is led out by a door", () => {
    expect(positionsOf(walkOn(riverside(), [200, 140], "car-park-a").line)[0]).toEqual([200, 110]);
  });
});
