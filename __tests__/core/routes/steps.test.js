import { pointAt } from "../../support/riverside.js";
import { A_BLOCK, GATE, STREET, block, doorOf, placeAt, sketch, textsOf, walkOn, way } from "../../support/walks.js";

/** The steps from the gate after the first and before the last, on a campus that has only these parts. */
const turnsTo = (end, parts) =>
  textsOf(walkOn(sketch({ buildings: [], places: [GATE], ...parts }), "gate", end)).slice(1, -1);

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

  test("names nothing that is too far along the way to make out", () => {
    const buildings = [
      block("Beside", [140, 110, 20, 20]),
      block("End", [320, 90, 20, 20]),
      block("Near", [-60, 90, 20, 20]),
    ];
    expect(textsOf(walkOn(sketch({ buildings, places: [GATE] }), "gate", [300, 100]))[0]).toBe(
      "Set off with Near Block behind you"
    );
  });

  test.each(["Car Park A", "Car park by A Block"])("from %s does not go by the car park itself", name => {
    const places = [placeAt("cars", [200, 105], { name, category: "parking" })];
    expect(textsOf(walkOn(sketch({ places }), "cars", [240, 100]))[0]).toBe("Set off with A Block behind you");
  });

  test.each([
    [0, "right"],
    [300, "left"],
  ])("from a stop to %i m east keeps the road on the %s", (x, side) => {
    const transport = [{ id: "mill", mode: "bus", stopName: "Mill", ...pointAt(150, 104) }];
    const content = sketch({ transport, places: [GATE], paths: [{ ...STREET, kind: "road" }] });
    expect(textsOf(walkOn(content, "stop:mill", [x, 100]))[0]).toBe(`Set off with the road on your ${side}`);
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

test("a turn from one street into another is told, though the map shows no third", () => {
  const paths = [way("high", "0,100 200,100"), way("mill", "200,100 200,300", { name: "Mill Lane" })];
  expect(turnsTo([200, 300], { paths })).toEqual(["Turn right onto Mill Lane"]);
});

test("a street is named where it starts, also when that takes no turn", () => {
  const paths = [
    STREET,
    way("mill", "100,100 100,200", { name: "Mill Lane" }),
    way("park", "100,200 110,500", { name: "Park Road" }),
  ];
  expect(turnsTo([110, 500], { paths })).toEqual([
    "Turn right onto Mill Lane, as far as Park Road",
    "Go straight ahead along Park Road",
  ]);
});

test("corners 15 m apart are told, however many steps that makes", () => {
  const corners = "0,100 40,100 40,115 80,115 80,100 120,100 120,115 160,115 160,100 200,100 200,115 240,115".split(
    " "
  );
  const paths = corners.slice(1).map((corner, index) => way(`way-${index}`, `${corners[index]} ${corner}`));
  expect(
    turnsTo([240, 115], { paths })
      .join()
      .match(/left|right/g)
  ).toHaveLength(10);
});

describe("a turn's landmarks", () => {
  const lane = (points, ...buildings) => ({ paths: [STREET, way("lane", `100,100 ${points}`)], buildings });
  const [corner, side] = [block("Corner", [105, 105, 10, 10]), block("Side", [105, 240, 20, 20])];

  test("tell what it is at from what comes after it", () => {
    expect(turnsTo([100, 400], lane("100,400", side))).toEqual(["Turn right and go past Side Block"]);
    expect(turnsTo([100, 400], lane("100,400", corner, side, block("First", [30, 80, 20, 10])))).toEqual([
      "Turn right at Corner Block and go past Side Block",
    ]);
  });

  test("are passed, where the way out of a door is straight ahead", () => {
    const buildings = [A_BLOCK, block("B", [110, 65, 20, 30])];
    const paths = [STREET, way("front-path", "100,60 100,100")];
    const content = sketch({ buildings, paths, doors: [doorOf("A", "front", [100, 60])] });
    expect(textsOf(walkOn(content, "clinic", "gate"))[1]).toBe("Go straight ahead, past B Block");
  });

  test("fall back on what lies ahead", () => {
    expect(turnsTo([100, 180], lane("100,180", block("End", [90, 230, 20, 20])))).toEqual([
      "Turn right, towards End Block",
    ]);
  });

  test("do not repeat a building that an earlier step named", () => {
    const buildings = [block("Long", [120, 90, 20, 110])];
    const paths = [way("one", "0,100 80,100"), way("two", "80,100 80,190"), way("three", "80,190 88,190")];
    expect(turnsTo([88, 190], { buildings, paths })).toEqual(["Turn right", "Turn left"]);
  });

  test("belong to the first of two quick turns, each told as sharp as it is", () => {
    const { paths, buildings } = lane("100,120", corner, block("First", [30, 80, 20, 10]));
    expect(turnsTo([60, 160], { buildings, paths: [...paths, way("fork", "100,120 60,160")] })).toEqual([
      "Turn right at Corner Block, then bear right",
    ]);
  });

  test("call no other car park by the words that the walk's own end goes by", () => {
    const cars = (id, at) => placeAt(id, at, { name: `Car park by ${id}`, category: "parking" });
    const places = [GATE, cars("other", [108, 108]), cars("ours", [160, 200])];
    const paths = [STREET, way("lane", "100,100 100,200"), way("aisle", "100,200 160,200")];
    expect(turnsTo("ours", { places, paths })).toEqual(["Turn right", "Turn left, towards the car park"]);
  });
});
