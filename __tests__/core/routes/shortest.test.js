import fc from "fast-check";
import {
  block,
  closing,
  doorOf,
  metresInside,
  placeAt,
  positionsOf,
  sketch,
  walkOn,
  way,
} from "../../support/walks.js";

const SIDE = 4;
const SPACING = 50;
const CORNERS = Array.from({ length: SIDE * SIDE }, (_, index) => [index % SIDE, Math.floor(index / SIDE)]);
const NEIGHBOURS = CORNERS.flatMap(([column, row], index) => [
  ...(column < SIDE - 1 ? [[index, index + 1]] : []),
  ...(row < SIDE - 1 ? [[index, index + SIDE]] : []),
]);

const exactly = (length, item) => fc.array(item, { minLength: length, maxLength: length });
const seldom = fc.nat(6).map(roll => roll === 3);
const pairsOf = items => items.slice(1).map((item, index) => [items[index], item]);
const metresApart = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

/** A crooked grid, some of whose paths are missing, closed, stepped or not for wheelchairs. */
const grids = fc
  .tuple(
    exactly(CORNERS.length, exactly(2, fc.nat(15))),
    exactly(
      NEIGHBOURS.length,
      fc.record({
        missing: seldom,
        closed: seldom,
        kind: fc.constantFrom("footway", "footway", "footway", "road", "crossing", "steps"),
        wheelchair: fc.constantFrom(true, true, true, true, null, false),
      })
    )
  )
  .map(([nudges, traits]) => {
    const points = CORNERS.map((corner, index) => corner.map((at, axis) => at * SPACING + nudges[index][axis]));
    const edges = NEIGHBOURS.map((ends, index) => ({
      id: `p${index}`,
      ends: ends.map(end => points[end]),
      ...traits[index],
    }));
    return edges.filter(edge => !edge.missing);
  })
  .filter(edges => edges.length > 0);

const pathsOf = edges => edges.map(({ id, ends, kind, wheelchair }) => way(id, ends.join(" "), { kind, wheelchair }));
const stopsWheels = edge => edge.kind === "steps" || edge.wheelchair === false;

/** Bellman-Ford, which shares nothing with the code under test. */
function shortestFrom(edges, from) {
  const best = new Map([[from, 0]]);
  const bestAt = point => best.get(point) ?? Infinity;
  for (let round = 0; round < CORNERS.length; round++) {
    for (const [one, other] of edges.flatMap(({ ends }) => [ends, ends.toReversed()])) {
      best.set(other, Math.min(bestAt(other), bestAt(one) + metresApart(one, other)));
    }
  }
  return bestAt;
}

test("a line is the shortest there is, is unbroken, uses nothing barred, and claims only what is marked", () => {
  const outcomes = new Set();
  const property = fc.property(grids, fc.nat(), fc.nat(), fc.boolean(), (edges, first, second, avoidSteps) => {
    const junctions = edges.flatMap(edge => edge.ends);
    const [from, to] = [first, second].map(pick => junctions[pick % junctions.length]);
    const isConnected = junctions.map(shortestFrom(edges, from)).every(Number.isFinite);
    fc.pre(from !== to && isConnected);

    const alerts = [closing(...edges.filter(edge => edge.closed).map(edge => edge.id))];
    const walk = walkOn(sketch({ buildings: [], places: [], paths: pathsOf(edges), alerts }), from, to, { avoidSteps });
    const allowed = edges.filter(edge => !edge.closed && !(avoidSteps && stopsWheels(edge)));
    const shortest = shortestFrom(allowed, from)(to);
    outcomes.add(walk.access ?? walk.reason);
    expect(walk.found).toBe(shortest < Infinity);
    if (!walk.found) return;

    const line = positionsOf(walk.line);
    const used = pairsOf(line).map(pair =>
      allowed.find(({ ends }) => [`${ends}`, `${ends.toReversed()}`].includes(`${pair}`))
    );
    expect([line[0], line.at(-1)]).toEqual([from, to]);
    expect(used).not.toContain(undefined);
    expect(Math.abs(walk.metres - shortest)).toBeLessThan(0.6);
    expect(walk.steps.filter(step => step.metres).flatMap(step => pairsOf(step.line))).toEqual(pairsOf(walk.line));
    expect(walk.access === "hasSteps").toBe(used.some(stopsWheels));
    expect(walk.access === "stepFree").toBe(used.every(edge => edge.wheelchair && !stopsWheels(edge)));
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
  expect([...outcomes].sort()).toEqual(["avoidsKnownSteps", "closed", "hasSteps", "needsSteps", "stepFree"]);
});

const doorTraits = fc.record({ kind: fc.constantFrom("none", "none", "public", "fireExit"), closed: seldom });

/** A block in each square of the grid, with a place inside and perhaps a door in each wall. */
const estates = exactly(9, exactly(4, doorTraits)).map(blocks =>
  blocks.map((traits, index) => {
    const [id, x, y] = [`b${index}`, (index % 3) * SPACING + 22, Math.floor(index / 3) * SPACING + 22];
    const walls = [
      [x + 10, y],
      [x + 20, y + 10],
      [x + 10, y + 20],
      [x, y + 10],
    ];
    const doors = walls.map((at, wall) => ({ id: `${id}-${wall}`, at, ...traits[wall] }));
    return { id, x, y, doors: doors.filter(door => door.kind !== "none") };
  })
);

test("a line cuts no wall, and ends at an open public door wherever one is mapped", () => {
  let found = 0;
  const property = fc.property(grids, estates, fc.nat(8), fc.nat(8), (edges, blocks, first, second) => {
    fc.pre(first !== second);
    const content = sketch({
      paths: pathsOf(edges),
      buildings: blocks.map(({ id, x, y }) => block(id, [x, y, 20, 20])),
      places: blocks.map(({ id, x, y }) => placeAt(id, [x + 7, y + 12], { buildingId: id })),
      doors: blocks.flatMap(({ id, doors }) => doors.map(door => doorOf(id, door.id, door.at, { kind: door.kind }))),
      alerts: [closing(...blocks.flatMap(({ doors }) => doors.filter(door => door.closed).map(door => door.id)))],
    });
    const walk = walkOn(content, `b${first}`, `b${second}`);
    if (!walk.found) return;
    found += 1;

    expect(content.buildings.filter(building => metresInside(walk.line, building) > 0.25)).toEqual([]);
    const { doors } = blocks[second];
    const door = doors.find(({ at }) => metresApart(at, positionsOf(walk.line).at(-1)) < 2);
    if (doors.some(({ kind }) => kind === "public")) expect(door).toMatchObject({ kind: "public", closed: false });
    else expect(door).toBeUndefined();
  });
  fc.assert(property, { seed: 3, numRuns: 100 });
  expect(found).toBeGreaterThan(70);
});
