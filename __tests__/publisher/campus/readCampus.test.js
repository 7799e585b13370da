import { symlinkSync } from "node:fs";
import path from "node:path";
import fc from "fast-check";
import { isInside } from "../../../core/geometry/outlines.js";
import { readCampus } from "../../../publisher/campus/readCampus.js";
import { scratchFolder } from "../../support/command.js";
import { readFiles, saying } from "../../support/reading.js";
import {
  feature,
  FULL,
  MAP_AND_MEDIA,
  mapOf,
  OUTPATIENTS,
  SMALLEST,
  TABLE_FILES,
  WALK,
} from "../../support/riversideFolder.js";

function withEdit(file, before, after) {
  expect(FULL[file]).toContain(before);
  return readFiles({ ...FULL, [file]: FULL[file].replace(before, after) });
}

test("three files are a whole campus, and a place with no position stands in its building", async () => {
  const { content, said } = await readFiles(SMALLEST);
  expect(said).toEqual([]);
  expect(content).toMatchObject({ campusId: "riverside-hospital", emergencyNumber: "999", sitePlan: null });
  expect(content.places[0].schedule.week[0]).toEqual([[510, 1020]]);
  expect(isInside(content.places[0], content.buildings[0])).toBe(true);
});

test("buildings, doors, lifts and closures are set from the tables", async () => {
  const { content, said } = await readFiles(FULL);
  expect(said).toEqual([]);
  expect(content.buildings[0]).toMatchObject({
    id: "main",
    number: "1",
    name: "Main Building",
    photo: "images/eye.png",
  });
  expect(content.doors).toMatchObject([
    { id: "main-door", name: "Main Entrance", kind: "main", buildingId: "main", lng: -1.4996, wheelchair: true },
    { id: "east-door", kind: "public", schedule: { holiday: null } },
    { id: "back-door", kind: "fireExit", buildingId: "building-3", wheelchair: false },
    { id: "lift", kind: "lift", buildingId: "building-3", wheelchair: null },
  ]);
  expect(content.paths).toMatchObject([{ id: "walk", kind: "footway", wheelchair: true }]);
  expect(content.alerts[0]).toMatchObject({ endsAt: "2021-07-14T23:00:00.000Z", closes: ["east-door", "walk"] });
  expect(content.gettingHere.entrances.map(entrance => entrance.id)).toEqual(["main-gate", "west-gate"]);
});

test.each([
  ["", true],
  ["limited", null],
  ["no", false],
])("wheelchair %j in the doors table makes the map's yes %s", async (written, wheelchair) => {
  const door = feature({ kind: "door", id: "east", wheelchair: "yes" }, "Point", WALK[2]);
  const files = { "map.geojson": mapOf([OUTPATIENTS, door]), "doors.csv": `id,wheelchair\neast,${written}\n` };
  expect((await readFiles({ ...SMALLEST, ...files })).content.doors).toMatchObject([{ wheelchair }]);
});

test("a door just outside any of a building's walls is that building's", async () => {
  const doors =
    "id,lat,lng\nnorth,52.20041,-1.4982\neast,52.2002,-1.49779\nsouth,52.19999,-1.4982\nwest,52.2002,-1.49861";
  const { content, said } = await readFiles({ ...SMALLEST, "doors.csv": doors });
  expect([said, content.doors.map(door => door.buildingId)]).toEqual([[], Array(4).fill("building-3")]);
});

test.each(["3", "03", "Building 3", "OUTPATIENTS", "building-3", '"Building 3, Outpatients"'])(
  "%s names the building",
  async name => {
    const { content } = await withEdit("places.csv", "clinic,3", `clinic,${name}`);
    expect(content.places[0]).toMatchObject({ id: "eye", buildingId: "building-3" });
  }
);

test.each([
  ["places.csv", "cafe,", "EYE,", /^error: places.csv, row 4, column id: .* already used in row 2/],
  ["places.csv", "clinic,3", "clinic,Outpatents", /^error: .* row 2, column building: .* Did you mean "Outpatients"/],
  ["places.csv", "52.19935,-1.49885", "-1.49885,52.19935", /^error: .* row 5, column lat: .* are swapped/],
  ["places.csv", "52.19935,-1.49885", "52.19935,1.49885", /^error: .* 204 km from the middle of the campus/],
  ["places.csv", "52.19935,-1.49885", "52.19935,", /^error: .* column lng: Only one of lat and lng/],
  ["places.csv", "52.19935,-1.49885", ",", /^error: .* Give a building, or lat and lng/],
  ["places.csv", "food,1", "food,3", /^advice: .* row 4, column lat: The point is outside "Building 3, Outpatients"/],
  ["places.csv", "52.20021", "52.21", /^error: .* The point is outside "Building 1, Main Building"/],
  ["places.csv", "24 hours", "By appointment", /^advice: .* column hours: .* no Open or Closed/],
  ["places.csv", "east-door", "back-door", /^error: .* column door: "back-door" is a fire exit/],
  ["places.csv", "east-door", "main-door", /^error: .* column door: "main-door" is in another building/],
  ["places.csv", "eye.png", "eye.jpg", /^error: .* column photo: There is no image "eye.jpg". Did you mean "eye.png"/],
  ["places.csv", "eye.png", "../eye.png", /^error: .* outside the campus folder/],
  ["places.csv", "eye.png", "C:\\Photos\\eye.png", /^error: .* outside the campus folder/],
  ["places.csv", "eye.png", "images/../settings.csv", /^error: .* There is no image/],
  ["buildings.csv", "eye.png", "eye.png\nmain ,1,,", /^error: buildings.csv, row 3, column id/],
  ["doors.csv", "lift,3", "lift,", /^error: doors.csv, row 5, column building: A lift needs a building/],
  ["doors.csv", "public,3", "public,1", /^error: .* This door is not at "Building 1, Main Building"/],
  ["doors.csv", "main-door", "mian-door", /^error: .* row 2, column id: .* Did you mean "main-door"/],
  ["alerts.csv", "2021-07-14", "2021-06-14", /^error: alerts.csv, row 2, column endsAt: .* ends before it starts/],
  ["alerts.csv", "eye; 04", "Eye Clinic", /^error: .* column placeIds: .* Did you mean "eye"/],
  ["alerts.csv", "; walk", "; wlak", /^error: .* column closes: .* Did you mean "walk"/],
  ["alerts.csv", "eye; 04", "cafe", /^advice: .* "cafe" is not active/],
  ["contacts.csv", "01632960999", "", /^advice: contacts.csv, row 3, .* Give a phone or an email/],
  ["transport.csv", "52.19105", "53.19105", /^error: transport.csv, row 3, column lat/],
  ["videos.csv", ",,to-eye.mp4", ",,to-ward.mp4", /^error: videos.csv, row 3, column streamPath: There is no video/],
  ["settings.csv", "switchboard", "swichboard", /^error: settings.csv, row 6, .* Did you mean "switchboard"/],
  ["settings.csv", "switchboard", "Emergency number", /^error: .* row 6, .* emergencyNumber is given twice/],
  ["settings.csv", "999", "", /^error: settings.csv, row 5, column value: The setting emergencyNumber is missing/],
  ["settings.csv", "timeZone,Europe/London\n", "", /^error: settings.csv: The setting timeZone is missing/],
])("in %s, %j changed to %j is one problem", async (file, before, after, words) => {
  expect((await withEdit(file, before, after)).said).toEqual(saying(words));
});

test("every problem of a row is given at once, and only that row is left out", async () => {
  const { content, problems } = await withEdit("places.csv", "cafe,Café Müller,food,1", "cafe,,fod,9");
  expect(problems.map(problem => problem.column)).toEqual(["name", "category", "building"]);
  expect(content.places.map(place => place.id)).toEqual(["eye", "04", "car-park"]);
});

test("a photo is found by a name with a narrow space, as a Mac gives its screenshots", async () => {
  const name = "Screenshot at 9.30\u202FAM.png";
  const { content, said } = await readFiles({
    ...FULL,
    "places.csv": FULL["places.csv"].replace("eye.png", name),
    [`images/${name}`]: FULL["images/eye.png"],
  });
  expect([said, content.places[0].photo]).toEqual([[], `images/${name}`]);
});

test("a place in a category of the team's own is kept, with advice", async () => {
  const { content, said } = await withEdit("places.csv", "food,1", "Chapel,1");
  expect(said).toEqual(saying(/^advice: places.csv, row 4, column category: "Chapel" is not a category/));
  expect(content.places[2]).toMatchObject({ id: "cafe", category: "chapel" });
});

test("contacts, stops, videos and buildings need no id column", async () => {
  const { content, said } = await readFiles({
    ...MAP_AND_MEDIA,
    ...SMALLEST,
    "buildings.csv": "number,name\n3,Clinics\n",
    "contacts.csv": "name,phone\nAdvice Line,01632 960001\n",
    "transport.csv": "mode,stopName,lat,lng\nbus,Gate,52.2,-1.5\ntram,Gate,52.2,-1.5\n",
    "videos.csv": "title,fromPlaceId,toPlaceId,durationSec,streamPath\nA tour,eye,eye,70,/videos/to-eye.mp4\n",
  });
  expect(said).toEqual([]);
  expect(content).toMatchObject({
    buildings: [{ id: "building-3", name: "Clinics" }],
    contacts: [{ id: "advice-line" }],
    transport: [{ id: "gate" }, { id: "gate.2" }],
    videos: [{ id: "a-tour", streamPath: "videos/to-eye.mp4" }],
  });
});

test("a missing folder, a table by itself and a host are each refused for what they are", async () => {
  const folder = scratchFolder({ ...SMALLEST, "host/manifest.json": "{}" });
  await expect(readCampus(path.join(folder, "nowhere"))).rejects.toThrow("There is no folder");
  await expect(readCampus(path.join(folder, "places.csv"))).rejects.toThrow("is a file");
  await expect(readCampus(path.join(folder, "host"))).rejects.toThrow("is a host folder");
});

test("a name that fits two buildings is not settled by guessing", async () => {
  const { said } = await withEdit("buildings.csv", "Main Building", "3");
  expect(said).toContainEqual(expect.stringMatching(/^error: places.csv, row 2, .* "3" fits more than one building/));
});

test.each(["images/eye.png", "alerts.csv", "map.geojson"])("%s cannot be a link out of the folder", async name => {
  const { [name]: bytes, ...others } = FULL;
  const folder = scratchFolder({ ...others, "images/other.png": "" });
  symlinkSync(path.join(scratchFolder({ elsewhere: bytes }), "elsewhere"), path.join(folder, name));
  const messages = (await readCampus(folder)).problems.map(problem => problem.message);
  expect([...new Set(messages)]).toEqual(saying("leads out of the campus folder"));
});

test("nor can a whole folder of images be a link out of it", async () => {
  const folder = scratchFolder(SMALLEST);
  symlinkSync(scratchFolder(), path.join(folder, "images"));
  expect((await readCampus(folder)).problems).toMatchObject([{ level: "error", file: "images" }]);
});

test("a folder with no campus has no content, and says what it lacks", async () => {
  const { content, problems } = await readFiles({});
  expect([content, problems.map(problem => problem.file)]).toEqual([
    null,
    ["map.geojson", "places.csv", "settings.csv"],
  ]);
});

test("no slip in any file makes the reading crash, or loses a place without a word", async () => {
  const slip = fc.record({
    file: fc.constantFrom("map.geojson", ...Object.keys(TABLE_FILES)),
    at: fc.nat(),
    cut: fc.nat(6),
    typed: fc.constantFrom("", ",", '"', "\n", ";", "0", "-", "x", "[", "null"),
  });
  const survives = async ({ file, at, cut, typed }) => {
    const slipped = [...FULL[file]].toSpliced(at % FULL[file].length, cut, typed).join("");
    const { content, problems } = await readFiles({ ...FULL, [file]: slipped });
    expect(content?.places.length === 4 || problems.some(problem => problem.level === "error")).toBe(true);
  };
  await fc.assert(fc.asyncProperty(fc.noBias(slip), survives), { seed: 1, numRuns: 60 });
});
