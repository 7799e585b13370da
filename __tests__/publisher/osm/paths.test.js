import { box, link, MEADOW, namesOf, node, surveyed, TOWN, way } from "../../support/inventedOsm.js";

const onMeadow = (...elements) => surveyed([MEADOW, ...elements]);
const footway = { highway: "footway" };
const west = box([20, 20, 40, 40], { building: "yes" });
const east = box([100, 20, 40, 40], { building: "yes" });

describe("paths", () => {
  const between = async tags => (await onMeadow(west, east, link([60, 40], [100, 40], tags))).paths[0];

  test.each([
    [footway, "footway"],
    [{ highway: "service" }, "road"],
    [{ highway: "service", access: "private", foot: "yes" }, "road"],
    [{ highway: "steps" }, "steps"],
    [{ ...footway, footway: "crossing" }, "crossing"],
    [{ highway: "corridor" }, "corridor"],
    [{ ...footway, bridge: "yes" }, "corridor"],
    [{ ...footway, tunnel: "building_passage" }, "corridor"],
    [{ highway: "motorway" }, undefined],
    [{ highway: "primary", foot: "no" }, undefined],
    [{ highway: "primary", tunnel: "yes" }, undefined],
    [{ highway: "service", access: "private" }, undefined],
    [{ ...footway, foot: "private" }, undefined],
    [{ highway: "construction" }, undefined],
  ])("%j is walked as %s", async (tags, type) => {
    expect((await between(tags))?.type).toBe(type);
  });

  test.each([
    ["yes", "yes"],
    ["no", "no"],
    ["limited", undefined],
  ])("wheelchair=%s claims %s", async (wheelchair, claim) => {
    expect((await between({ ...footway, wheelchair })).wheelchair).toBe(claim);
  });

  const through = async (tags, wayTags = footway) =>
    (await onMeadow(way([[10, 90], [30, 90], node([50, 90], tags), [70, 90]], wayTags))).paths;

  test.each([
    [{ barrier: "gate" }, 1],
    [{ barrier: "lift_gate", access: "private" }, 1],
    [{ barrier: "gate", access: "no", foot: "yes" }, 1],
    [{ barrier: "gate", access: "private" }, 2],
    [{ barrier: "gate", locked: "yes" }, 2],
  ])("%j leaves a path in %i unjoined pieces", async (tags, pieces) => {
    const paths = await through(tags);
    const points = paths.flatMap(path => path.nodes.map(each => each.lng));
    expect(paths).toHaveLength(pieces);
    expect(new Set(points).size).toBe(points.length);
  });

  test("a corridor does not lead through a fire exit", async () => {
    expect(await through({ entrance: "emergency" }, { highway: "corridor" })).toHaveLength(2);
  });

  test("a stile bars wheelchairs from its own stretch only", async () => {
    expect((await through({ barrier: "stile" })).map(path => path.wheelchair)).toEqual([undefined, "no"]);
  });

  test("streets are kept where they join the grounds' parts or lead to a stop, with and without steps", async () => {
    const [a, b, c, d] = [node([50, -90]), node([150, -90]), node([150, -150]), node([150, -250])];
    const street = { highway: "residential" };
    const needed = [
      ...[link([50, 90], a, street), link([150, 50], b, street), link(a, b, street)],
      ...[link(b, c, { highway: "steps" }), way([b, [250, -120], c], footway), link(c, d, street)],
    ];
    const { paths, scenery } = await onMeadow(
      ...needed,
      link(a, [-50, -90], street),
      node([155, -245], { highway: "bus_stop" })
    );
    expect(paths.map(path => path.id)).toEqual(needed.map(each => each.id));
    expect(scenery.filter(item => item.kind === "street")).toHaveLength(1);
  });

  test("a street is kept where it is the short way between two entrances", async () => {
    const [a, b, c, d] = [node([50, 40]), node([50, -40]), node([150, -40]), node([150, 40])];
    const street = link(b, c, { highway: "residential", name: "Mill Lane" });
    const drive = way([b, a, [10, 190], [190, 190], d, c], { highway: "service" });
    expect((await onMeadow(street, drive)).paths.map(path => path.id)).toEqual([street.id, drive.id]);
  });
});

describe("doors", () => {
  test.each([
    [{ entrance: "main" }, "main"],
    [{ entrance: "yes" }, "public"],
    [{ entrance: "yes", access: "private" }, "staff"],
    [{ entrance: "service" }, "staff"],
    [{ entrance: "emergency" }, "fireExit"],
    [{ entrance: "exit" }, "fireExit"],
    [{ highway: "elevator" }, "lift"],
  ])("%j is of the kind %s", async (tags, type) => {
    const { doors } = await onMeadow(west, east, node([100, 40], tags));
    expect(doors).toMatchObject([{ type, building: east.id, wheelchair: undefined }]);
  });

  test("a garden gate, a neighbour's door and a goods lift are left out", async () => {
    const { doors } = await onMeadow(
      west,
      box([220, 20, 20, 20], { building: "house" }),
      ...[150, 220].map(x => node([x, 30], { entrance: "yes" })),
      node([30, 30], { highway: "elevator", access: "private" })
    );
    expect(doors).toEqual([]);
  });
});

describe("campus entrances", () => {
  async function entrancesFrom(streetY, waysIn) {
    const junctions = Object.keys(waysIn).map(x => node([Number(x), streetY]));
    const street = way([[-50, streetY], ...junctions, [250, streetY]], { highway: "tertiary", name: "Mill Lane" });
    const drives = Object.entries(waysIn).map(([x, tags], index) => link(junctions[index], [Number(x), 80], tags));
    return (await onMeadow(street, ...drives)).entrances;
  }

  test.each([-15, 0, 4])("a drive off a street %i m inside the boundary is named for the street", async y => {
    const entrances = await entrancesFrom(y, { 40: { highway: "service", name: "Hospital Drive" } });
    expect(entrances).toMatchObject([{ name: "Mill Lane entrance", notes: "By road." }]);
    const [east, south] = TOWN.toMetres(entrances[0].lat, entrances[0].lng);
    expect(Math.hypot(east - 40, south)).toBeLessThan(5);
  });

  test("a road and its pavement are one entrance, and a far footpath is another", async () => {
    const entrances = await entrancesFrom(-15, { 25: footway, 30: { highway: "service" }, 180: footway });
    expect(namesOf(entrances)).toEqual(["Mill Lane entrance (east)", "Mill Lane entrance (west)"]);
    expect(entrances.map(entrance => entrance.notes)).toEqual(["By road.", "On foot."]);
  });

  test("a way out is no way in for cars", async () => {
    expect(await entrancesFrom(-15, { 40: { highway: "service", oneway: "-1" } })).toMatchObject([
      { notes: "On foot." },
    ]);
  });

  test("none is made up where no public way leads in", async () => {
    expect(await entrancesFrom(3, { 40: { highway: "service", access: "private" } })).toEqual([]);
  });
});
