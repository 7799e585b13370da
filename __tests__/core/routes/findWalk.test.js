import { riverside } from "../../support/riverside.js";
import {
  GATE,
  STREET,
  block,
  closing,
  doorOf,
  endOf,
  placeAt,
  sketch,
  textsOf,
  walkOn,
  way,
} from "../../support/walks.js";

describe("a walk across Riverside", () => {
  test("takes the steps when they are shorter, and says so", () => {
    const walk = walkOn(riverside(), "car-park-a", "eye");
    expect(walk).toMatchObject({ metres: 148, access: "hasSteps" });
    expect(textsOf(walk)[0]).toContain("take the steps");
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
      "Turn right onto Main Walk, past Main Building",
      "Turn left, towards Infirmary Road bus stop",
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

test("forty wiggles past as many side paths are one step", () => {
  const points = Array.from({ length: 41 }, (_, index) => `${index * 10},${100 + (index % 2) * 4}`);
  const sides = points.map((point, index) => way(`side-${index}`, `${point} ${index * 10},130`));
  const walk = walkOn(sketch({ paths: [way("wiggly", points.join(" ")), ...sides] }), "gate", [400, 100]);
  expect(textsOf(walk)).toEqual(["Set off with A Block ahead on your left", "You have reached the spot"]);
});

describe("the first step", () => {
  const firstStep = (buildings, paths = [{ ...STREET, name: "High Street" }]) =>
    textsOf(walkOn(sketch({ buildings, paths, places: [GATE] }), "gate", [100, 100]))[0];

  test.each([
    [[120, 90], "Head along High Street towards B Block"],
    [[40, 110], "Set off along High Street with B Block on your right"],
    [[-10, 20], "Set off along High Street with B Block on your left"],
    [[70, 160], "Set off along High Street with B Block ahead on your right"],
    [[-60, 90], "Set off along High Street with B Block behind you"],
  ])("goes by a building at %j", (corner, text) => {
    expect(firstStep([block("B", [...corner, 20, 20])])).toBe(text);
  });

  test("names nothing that is hidden, and no compass point", () => {
    const screen = block("wall", [-30, 50, 10, 100], { name: "" });
    expect(firstStep([screen, block("B", [-60, 90, 20, 20])])).toBe("Follow the line on the map along High Street");
  });

  test("from a building with no door mapped puts the walker's back to it", () => {
    expect(textsOf(walkOn(sketch(), "clinic", "gate"))[1]).toBe(
      "Set off with A Block behind you, to reach the path (line approximate)"
    );
  });
});

test("a turn that keeps to one street does not go onto it", () => {
  const paths = [way("high", "0,100 200,100 200,300", { name: "High Street" }), way("on", "200,100 300,100")];
  expect(textsOf(walkOn(sketch({ paths }), "gate", [200, 300]))[1]).toBe("Turn right to stay on High Street");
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
