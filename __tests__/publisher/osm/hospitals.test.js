import fc from "fast-check";
import { box, link, MEADOW, namesOf, node, relation, surveyed } from "../../support/inventedOsm.js";

const building = (x, y, name, kind = "yes") => box([x, y, 20, 20], { building: kind, name });
const hospitalTags = { amenity: "hospital", name: "Hill Hospital" };

describe("choosing the hospital", () => {
  const town = [
    MEADOW,
    box([500, 0, 100, 100], { amenity: "hospital", name: "Hôpital St Anne" }),
    node([50, 50], { amenity: "hospital", name: "Day Unit" }),
  ];

  test("several are listed, without the units inside them", async () => {
    await expect(surveyed(town)).rejects.toThrow(/2 hospitals.*--hospital.*\n.*Meadow Hospital.*\n.*St Anne.*$/);
  });

  test.each(["Hôpital St Anne", "hopital st. anne", "anne", town[1].id])("%s chooses one", async hospital => {
    expect((await surveyed(town, { hospital })).hospital.name).toBe("Hôpital St Anne");
  });

  test.each([
    ["Elsewhere", /no hospital called "Elsewhere".*Meadow Hospital/s],
    ["pital", /2 hospitals that match/],
    ["Day Unit", /on the grounds of Meadow Hospital/],
  ])("%s chooses none", async (hospital, message) => {
    await expect(surveyed(town, { hospital })).rejects.toThrow(message);
  });

  test("a unit is a place, and the hospital's own label is not", async () => {
    const { places } = await surveyed([MEADOW, town[2], node([90, 90], MEADOW.tags)]);
    expect(places).toMatchObject([{ name: "Day Unit", category: "clinic" }]);
  });

  test("unnamed grounds take the name of the hospital inside them", async () => {
    const campus = await surveyed([box([0, 0, 99, 99], { amenity: "hospital" }), node([9, 9], hospitalTags)]);
    expect(campus).toMatchObject({ hospital: { name: "Hill Hospital" }, isBounded: true });
  });

  test("a file with no hospital says so", async () => {
    await expect(surveyed([building(0, 0, "House")])).rejects.toThrow("holds no hospital");
  });
});

describe("the grounds", () => {
  test("a boundary with a gap keeps its shape, in whatever order and direction its ways come", async () => {
    // prettier-ignore
    const corners = [[0, 0], [100, 0], [100, 100], [200, 100], [200, 200], [100, 200], [0, 200]].map(at => node(at));
    const buildings = [building(10, 10, "North"), building(150, 150, "East"), building(110, 70, "Next door")];
    const sides = [...corners.keys()];
    const drawings = fc.tuple(fc.shuffledSubarray(sides, { minLength: sides.length }), fc.subarray(sides));
    const keepsItsShape = async ([order, reversed]) => {
      const outer = order.map(side => {
        const ends = [corners.at(side - 1), corners[side]];
        return link(...(reversed.includes(side) ? ends.reverse() : ends));
      });
      const boundary = relation({ outer }, { type: "multipolygon", ...hospitalTags });
      const campus = await surveyed([boundary, ...buildings], { leftOut: [outer[0]] });
      expect(namesOf(campus.buildings)).toEqual(["East", "North"]);
    };
    await fc.assert(fc.asyncProperty(drawings, keepsItsShape), { seed: 7, numRuns: 30 });
  });

  test("all nearby parts count, but not a hole or a site across the city", async () => {
    const outer = [box([0, 0, 200, 200]), box([300, 0, 50, 50]), box([20000, 0, 50, 50])];
    const campus = await surveyed([
      relation({ outer, inner: [box([50, 50, 50, 50])] }, { type: "multipolygon", ...hospitalTags }),
      ...[building(10, 10, "Main"), building(310, 10, "Annexe"), building(60, 60, "Pub"), building(20010, 9, "Far")],
    ]);
    expect(namesOf(campus.buildings)).toEqual(["Annexe", "Main"]);
    expect(campus.hospital.hasOtherSites).toBe(true);
  });

  test("a site is what lies within its perimeter, or else its members", async () => {
    const [west, house, east] = [building(0, 0, "West"), building(40, 0, "House"), building(80, 0, "East")];
    const site = members => surveyed([relation(members, { type: "site", ...hospitalTags }), west, house, east]);
    expect(namesOf((await site({ "": [west, east] })).buildings)).toEqual(["East", "West"]);
    expect(namesOf((await site({ perimeter: [box([-5, -5, 70, 40])] })).buildings)).toEqual(["House", "West"]);
  });

  test("a hospital that is only a node has its building, the hospital buildings near it and their car park", async () => {
    const campus = await surveyed([
      node([10, 10], hospitalTags),
      ...[building(0, 0, "Main"), building(60, 0, "Wing", "hospital"), building(30, 0, "House")],
      building(900, 0, "Another's wing", "hospital"),
      ...[30, 300].map(y => box([0, y, 20, 20], { amenity: "parking" })),
    ]);
    expect(namesOf(campus.places)).toEqual(["Car park by Main", "Main", "Wing"]);
  });

  test.each([{ amenity: "hospital", building: "yes" }, { building: "hospital" }])(
    "a hospital that is only a building, %j, leaves its neighbour as scenery",
    async tags => {
      const campus = await surveyed([box([0, 0, 20, 20], { name: "Cottage", ...tags }), building(25, 0, "House")]);
      expect(namesOf(campus.places)).toEqual(["Cottage"]);
      expect(campus.scenery.map(item => item.kind)).toEqual(["neighbour"]);
    }
  );
});
