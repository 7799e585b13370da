import { detourWords } from "../../../core/routes/walkWords.js";
import { box, lineThrough, riverside } from "../../support/riverside.js";
import {
  A_BLOCK,
  CLINIC,
  GATE,
  STREET,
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

  test("say when the way round a closure is the stairs", () => {
    function wordsOn(id, ...moreDoors) {
      const content = riverside({ alerts: [closing(id)], doors: [...riverside().doors, ...moreDoors] });
      return detourWords(content, walkOn(content, "car-park-a", "eye"), content.alerts[0]);
    }
    expect(wordsOn("b3-lift")).toBe("This walk takes the stairs instead.");
    expect(wordsOn("b3-lift", doorOf("b3", "lift-b", [120, 45], { kind: "lift" }))).toBe("This walk avoids it.");
    expect(wordsOn("garden-path")).toBe("This walk avoids it.");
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

  test.each([
    ["by a far wall", [155, 10.9]],
    ["on the doormat", [140, 59.2]],
    ["in the middle", [130, 30]],
  ])("a position %s is not sent outdoors", (_, position) => {
    expect(textsOf(walkOn(riverside(), position, "eye"))).toEqual([expect.stringMatching(/^Stay in Building 3/)]);
  });

  test("a position inside is led out by a door", () => {
    expect(positionsOf(walkOn(riverside(), [200, 140], "car-park-a").line)[0]).toEqual([200, 110]);
  });
});
