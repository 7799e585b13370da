import { indoorTimeWords } from "../../../core/routes/walkWords.js";
import { riverside } from "../../support/riverside.js";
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
  placeAt,
  positionsOf,
  sketch,
  textsOf,
  walkOn,
  way,
} from "../../support/walks.js";

const frontPath = way("front-path", "100,100 100,60");
const frontDoor = doorOf("A", "front", [100, 60]);
const corridor = (id, points, more) => way(id, points, { kind: "corridor", ...more });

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

  test("are followed through one building and into the next", () => {
    const walk = walkOn(linked(allTheWay), "gate", "ward");
    expect(positionsOf(walk.line).join(" ")).toBe("0,100 100,100 100,60 100,40 120,40 150,40 170,40");
    expect(walk.access).toBe("stepFree");
  });

  test("that stop at the walls send nobody through a building on a guess, however far the way round", () => {
    const round = way("round", "300,100 900,100 900,20 170,20");
    const content = linked([...wallToWall, round], { doors: [frontDoor, doorOf("B", "back", [170, 20])] });
    const walk = walkOn(content, "gate", "ward", { avoidSteps: true });
    expect([endOf(walk), walk.access]).toEqual([[170, 20], "stepFree"]);
    expect(walkOn(content, "clinic", "ward").metres).toBe(30);
  });

  test("obey the door that leads to them, and their own closure", () => {
    const doors = [{ ...frontDoor, ...DAYTIME }];
    expect(walkOn(linked(allTheWay, { doors }), "gate", "ward", { at: NIGHT }).reason).toBe("shut");
    expect(walkOn(linked(allTheWay, { alerts: [closing("link")] }), "gate", "ward").reason).toBe("closed");
  });

  test("are told turn by turn, and by name only where they have one", () => {
    const corridors = [corridor("red", "100,60 100,40", { name: "Red Corridor" }), corridor("link", "100,40 170,40")];
    expect(textsOf(walkOn(linked(corridors), "gate", "ward")).slice(-3, -1)).toEqual([
      "Go into A Block and follow the Red Corridor",
      "Turn right along the corridor into B Block",
    ]);
  });

  test("come out facing away from the last building, not the first", () => {
    const buildings = [A_BLOCK, block("B", [150, 20, 40, 60])];
    expect(textsOf(walkOn(linked(allTheWay, { buildings }), "ward", "gate")).slice(-3, -1)).toEqual([
      "Go straight ahead",
      "Turn right, towards gate",
    ]);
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

describe("a long building with a spine corridor", () => {
  const room = (id, at, more) => placeAt(id, at, { buildingId: "A", floor: "Ground", ...more });
  const spine = ({ middle, morePaths = [], moreDoors = [], alerts = [] } = {}) =>
    sketch({
      buildings: [block("A", [80, 0, 160, 60]), block("B", [260, 0, 60, 60])],
      places: [
        GATE,
        room("desk", [105, 31]),
        room("scan", [220, 31]),
        room("shop", [110, 10]),
        room("lab", [220, 10]),
        room("west", [110, 10], { floor: "3" }),
        room("east", [220, 10], { floor: "3" }),
        room("ward", [300, 55], { buildingId: "B", floor: "2" }),
      ],
      paths: [
        STREET,
        frontPath,
        corridor("hall", "100,60 100,30 150,30", { name: "Spine Corridor" }),
        corridor("middle", "150,30 170,30", { name: "Spine Corridor", ...middle }),
        corridor("far", "170,30 230,30 300,30 300,50", { name: "Ward Link" }),
        ...morePaths,
      ],
      doors: [frontDoor, doorOf("B", "lift", [300, 50], { kind: "lift" }), ...moreDoors],
      alerts,
    });

  test("has the corridors on both sides of a link drawn, measured and told", () => {
    const [there, back] = [walkOn(spine(), "shop", "ward"), walkOn(spine(), "ward", "shop")];
    expect(there).toMatchObject({ metres: 210, access: "stepFree", line: back.line.toReversed() });
    expect(textsOf(there)).toEqual([
      "Follow the signs in A Block to the Spine Corridor",
      "Follow the Spine Corridor to the Ward Link",
      "Follow the Ward Link into B Block",
      "In B Block, take the lift to floor 2",
    ]);
    expect(textsOf(back)[0]).toBe("Take the lift down and follow the signs in B Block to the Ward Link");
    expect(textsOf(back).at(-1)).toBe("Look for shop in A Block, on the ground floor");
    expect([there.steps[0].line[0], there.steps.at(-1).line[0]]).toEqual([there.line[0], there.line.at(-1)]);
  });

  test("ends a line from outdoors at its door, and tells of the corridor beyond", () => {
    const walk = walkOn(spine(), "gate", "lab");
    expect(endOf(walk)).toEqual([100, 60]);
    expect(textsOf(walk).at(-1)).toBe("Enter A Block, follow the Spine Corridor and stay on the ground floor");
    expect(indoorTimeWords(walk)).toBe("About 3 min of this is indoors, beyond the line.");
    expect(indoorTimeWords(walkOn(spine(), "gate", "desk"))).toBe("");
  });

  test("joins two of its rooms by the corridor, unless both are upstairs", () => {
    const walk = walkOn(spine(), "shop", "lab");
    expect(walk.stretches.map(stretch => stretch.approximate)).toEqual([true, false, true]);
    expect([walk.metres, walkOn(spine(), "west", "east").metres]).toEqual([150, 110]);
  });

  test.each(["gate", "desk"])("claims no more from %s than the corridor allows", from => {
    const toScan = (wheelchair, avoidSteps) => walkOn(spine({ middle: { wheelchair } }), from, "scan", { avoidSteps });
    const claims = [true, null, false].map(wheelchair => toScan(wheelchair, false).access);
    expect(claims).toEqual(["stepFree", "avoidsKnownSteps", "hasSteps"]);
    expect(toScan(false, true).reason).toBe("needsSteps");
  });

  describe("that is closed in the middle", () => {
    const alerts = [closing("middle")];

    test("cuts off a room that opens onto it, and promises nothing of one that may not", () => {
      expect(walkOn(spine({ alerts }), "gate", "scan")).toMatchObject({ reason: "closed", closures: alerts });
      expect(walkOn(spine({ alerts }), "gate", "lab")).toMatchObject({ access: "avoidsKnownSteps", closures: alerts });
    });

    test("is got round outside, where there is another door", () => {
      const morePaths = [corridor("back-hall", "230,30 230,60"), way("back-path", "230,60 160,100")];
      const walk = walkOn(spine({ alerts, morePaths, moreDoors: [doorOf("A", "back", [230, 60])] }), "desk", "scan");
      expect(walk.doors.map(door => door.id)).toEqual(["front", "back"]);
    });
  });
});
