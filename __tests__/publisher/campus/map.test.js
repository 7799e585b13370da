import fc from "fast-check";
import { FOLDER_LIMITS } from "../../../publisher/campus/limits.js";
import { readFiles, saying } from "../../support/reading.js";
import { block, feature, FEATURES, FULL, mapOf, OUTPATIENTS, SMALLEST, WALK } from "../../support/riversideFolder.js";

const withFeatures = (features, more) => readFiles({ ...SMALLEST, "map.geojson": mapOf(features), ...more });
const ids = items => items.map(item => item.id);

test("a map saved by a GIS editor gives the same content and ground", async () => {
  const raised = points => (Array.isArray(points[0]) ? points.map(raised) : [...points, 41.5]);
  const saved = FEATURES.map(({ properties: { id, kind, number, wheelchair, ...rest }, geometry }, index) => ({
    type: "Feature",
    id: id ?? index,
    properties: {
      fid: index,
      KIND: kind.toUpperCase(),
      Number: number ? +number : null,
      hours: null,
      Wheelchair: wheelchair && true,
      ...rest,
    },
    geometry: { type: `Multi${geometry.type}`, coordinates: [raised(geometry.coordinates)] },
  }));
  const crs = { type: "name", properties: { name: "urn:ogc:def:crs:OGC:1.3:CRS84" } };
  expect(await readFiles({ ...FULL, "map.geojson": `\uFEFF${mapOf(saved, { crs })}` })).toEqual(await readFiles(FULL));
});

test("ids that the map omits do not change when its features are reordered", async () => {
  const features = [
    OUTPATIENTS,
    ...[-1.5, -1.501].map(west => feature({ kind: "building", name: "Annex" }, "Polygon", block(west))),
    feature({ kind: "building" }, "Polygon", block(-1.502)),
    ...[WALK, WALK.slice(1)].map(line => feature({ kind: "path" }, "LineString", line)),
  ];
  const shapesById = ({ content }) =>
    Object.fromEntries([...content.buildings, ...content.paths].map(each => [each.id, each]));
  const first = shapesById(await withFeatures(features));
  expect(Object.keys(first)).toHaveLength(features.length);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(features, { minLength: features.length }), async shuffled => {
      expect(shapesById(await withFeatures(shuffled))).toEqual(first);
    }),
    { seed: 1, numRuns: 10 }
  );
});

test("a building keeps its courtyard and its detached wing, and closing a path closes all its parts", async () => {
  const courtyard = block(-1.4986)[0].map(([lng, lat]) => [(lng - 1.4982) / 2, (lat + 52.2002) / 2]);
  const wing = [block(-1.5)[0].slice(0, 3)];
  const { content, said } = await withFeatures(
    [
      feature(OUTPATIENTS.properties, "MultiPolygon", [wing, [...block(-1.4986), courtyard]]),
      feature({ kind: "path", id: "walk" }, "MultiLineString", [WALK.slice(0, 2), WALK.slice(1)]),
    ],
    {
      "places.csv": "id,name,category,building,lat,lng\na,A,ward,3,,\nb,B,ward,3,52.2001,-1.4993\n",
      "alerts.csv": "id,title,startsAt,closes\nworks,Works,2027-01-01,walk\n",
    }
  );
  expect(said).toEqual([]);
  expect(content.buildings.map(building => building.courtyards.length)).toEqual([1, 0]);
  expect(content.places.map(place => place.buildingId)).toEqual(["building-3", "building-3.2"]);
  expect(content.alerts[0].closes).toEqual(ids(content.paths));
});

test.each([
  [feature(null, "Point", WALK[0]), "advice: map.geojson, feature 2, property kind: This feature is not read"],
  [null, "advice: map.geojson, feature 2"],
  [{ properties: { kind: "path" }, geometry: null }, "it has no shape"],
  [feature({ kind: "bulding" }, "Polygon", block(-1.5)), 'Did you mean "building"?'],
  [feature({ kind: "path", type: "stpes" }, "LineString", WALK), 'property type: "stpes" is not known'],
  [feature({ kind: "path", wheelchiar: "no" }, "LineString", WALK), 'Did you mean "wheelchair"?'],
  [feature({ kind: "path", name: { toString: 1 } }, "LineString", WALK), "Give one value"],
  [feature({ kind: "building" }, "LineString", WALK), "must be a Polygon"],
  [feature({ kind: "path" }, "LineString", [WALK[0]]), "a line of one point"],
  [feature({ kind: "path" }, "LineString", [WALK[0], [null, 52]]), "not two numbers"],
  [feature({ kind: "path" }, "LineString", [WALK[0], [52.2, -1.5]]), "Its lat and lng are swapped"],
  [feature({ kind: "path" }, "LineString", Array(10001).fill(WALK[0])), "past the limit of 10000 points"],
  [feature({ kind: "tree" }, "Point", [434000, 255000]), "Save the map in WGS 84"],
  [feature({ kind: "door" }, "Point", WALK[1]), "not on a building's wall"],
])("faulty feature %# is reported and left out", async (faulty, words) => {
  const { content, ground, said } = await withFeatures([OUTPATIENTS, faulty]);
  expect(said).toEqual(saying(words));
  expect(ids([...content.buildings, ...content.paths, ...content.doors])).toEqual(["building-3"]);
  expect(ground).toHaveLength(1);
});

test("a path and a door cannot share an id, since an alert could mean either", async () => {
  const ways = [
    feature({ kind: "path", id: "a" }, "LineString", WALK),
    feature({ kind: "door", id: "a" }, "Point", WALK[2]),
  ];
  expect((await withFeatures([OUTPATIENTS, ...ways])).said).toEqual(saying("is already used in feature 2"));
});

test.each([
  ["missing", null, "The map is missing"],
  [
    "projected",
    mapOf(FEATURES, { crs: { properties: { name: "EPSG:27700" } } }),
    'system "EPSG:27700". Save the map in WGS 84',
  ],
  ["cut short", FULL["map.geojson"].slice(0, 99), "not valid JSON"],
  ["not GeoJSON", "null", "no list of features"],
  ["deeply nested", "[".repeat(1e6), "past the limit of 32 levels"],
  ["crowded", mapOf(Array(FOLDER_LIMITS.mapFeatures + 1).fill(0)), "past the limit of 100000 features"],
])("a map that is %s is one error, and no row is blamed for it", async (_, map, words) => {
  expect((await readFiles({ ...FULL, "map.geojson": map })).said).toEqual(saying(words));
});
