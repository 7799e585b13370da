import { riverside } from "../../support/riverside.js";
import { GATE, STREET, closing, doorOf, endOf, placeAt, sketch, textsOf, walkOn, way } from "../../support/walks.js";

describe("a walk across Riverside", () => {
  test("takes the steps when they are shorter, and says so", () => {
    const walk = walkOn(riverside(), "car-park-a", "eye");
    expect(walk).toMatchObject({ metres: 148, access: "hasSteps" });
    expect(textsOf(walk)[1]).toBe("Turn left, towards Outpatients. On the way, take the steps");
  });

  test("goes round when steps are avoided, in a few steps that name landmarks", () => {
    const walk = walkOn(riverside(), "car-park-a", "eye", { avoidSteps: true });
    expect(walk).toMatchObject({ metres: 180, minutes: 5, access: "stepFree", closures: [] });
    expect(walk.steps.map(({ text, metres }) => [text, metres])).toEqual([
      ["Head towards Main Building", 60],
      ["Turn right onto Main Walk", 100],
      ["Turn left, towards Outpatients", 20],
      ["Enter Building 3, Outpatients by the Outpatients Entrance and take the lift to floor 1", 0],
    ]);
  });

  test("from indoors starts with the way out", () => {
    expect(textsOf(walkOn(riverside(), "eye", "stop:infirmary-road", { avoidSteps: true }))).toEqual([
      "Take the lift down and leave Outpatients by the Outpatients Entrance",
      "Go straight ahead, as far as Main Walk",
      "Turn right onto Main Walk and go past Main Building",
      "Turn left, towards the bus stop",
      "Look for Infirmary Road bus stop on your left (line approximate)",
    ]);
  });

  test.each(["eye", "car-park-a"])("from %s to itself is no walk at all", ref => {
    expect(walkOn(riverside(), ref, ref)).toMatchObject({
      metres: 0,
      minutes: 0,
      steps: [{ text: "You are already there" }],
    });
  });
});

test("a closure applies in exactly its time, and is named only when it changes the walk", () => {
  const [startsAt, endsAt] = ["2027-02-01T08:00:00Z", "2027-02-03T17:00:00Z"];
  const content = riverside({ alerts: [{ ...closing("garden-steps"), startsAt, endsAt }] });
  const instants = [startsAt, endsAt].map(Date.parse).flatMap(at => [at - 1, at]);
  const walks = instants.map(at => walkOn(content, "car-park-a", "eye", { at }));
  expect(walks.map(walk => walk.metres)).toEqual([148, 180, 180, 148]);
  expect(walks.map(walk => walk.closures.length)).toEqual([0, 1, 1, 0]);
  expect(walkOn(content, "car-park-a", "cafe", { at: instants[1] }).closures).toEqual([]);
});

describe.each([
  ["a door", [doorOf("A", "front", [100, 60])]],
  ["a wall", []],
])("the only path to %s", (_, doors) => {
  const content = (more, alerts = []) =>
    sketch({ doors, alerts, paths: [STREET, way("last", "100,100 100,64", more)] });

  test("is not skipped when it is closed", () => {
    expect(walkOn(content({}, [closing("last")]), "gate", "clinic").reason).toBe("closed");
  });

  test.each([{ kind: "steps" }, { wheelchair: false }])("is not skipped when it is %j", more => {
    expect(walkOn(content(more), "gate", "clinic", { avoidSteps: true }).reason).toBe("needsSteps");
  });
});

test("steps at a door count even when the map joins them to nothing", () => {
  const paths = [STREET, way("stoop", "100,60 100,64", { kind: "steps" })];
  const content = sketch({ paths, doors: [doorOf("A", "front", [100, 60])] });
  expect(walkOn(content, "gate", "clinic").access).toBe("hasSteps");
  expect(walkOn(content, "gate", "clinic", { avoidSteps: true }).reason).toBe("needsSteps");
});

test("a place joins the main network from 60 m, past a nearer stray path, and no farther", () => {
  const content = y =>
    sketch({ paths: [STREET, way("stray", "190,165 210,165")], places: [GATE, placeAt("hut", [200, y])] });
  expect(walkOn(content(159), "gate", "hut").metres).toBe(259);
  expect(walkOn(content(161), "gate", "hut").reason).toBe("unreachable");
});

test("two points beside one stretch of path are joined along it", () => {
  expect(walkOn(sketch(), [200, 110], [230, 110]).metres).toBe(50);
});

test("a path that nobody has marked is not called step-free", () => {
  expect(walkOn(sketch(), "gate", [300, 100]).access).toBe("stepFree");
  expect(walkOn(sketch({ paths: [{ ...STREET, wheelchair: null }] }), "gate", [300, 100]).access).toBe(
    "avoidsKnownSteps"
  );
});

test("a door with a path to it beats a slightly nearer one across the grass", () => {
  const doors = [doorOf("A", "grass", [100, 60]), doorOf("A", "paved", [120, 45])];
  const paths = [way("street", "0,100 130,100"), way("side", "130,100 130,45 120,45")];
  expect(endOf(walkOn(sketch({ doors, paths }), "gate", "clinic"))).toEqual([120, 45]);
});

test("there is no walk from far away, or on a campus with no paths", () => {
  expect(walkOn(riverside(), "48.85,2.35", "eye").reason).toBe("offPaths");
  expect(walkOn(riverside({ paths: [] }), "car-park-a", "eye").reason).toBe("noPaths");
});
