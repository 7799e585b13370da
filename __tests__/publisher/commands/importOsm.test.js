import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { readCampus } from "../../../publisher/campus/readCampus.js";
import { writeNewFolder } from "../../../publisher/newFolder.js";
import { campusGuide, scratchFolder } from "../../support/command.js";
import { box, link, MEADOW, namesOf, node, osmFile, osmText } from "../../support/inventedOsm.js";

const SETTINGS = ["--email", "guide@example.org", "--emergency", "999"];
const newFolder = () => path.join(scratchFolder(), "campuses", "meadow");
const importOsm = (elements, to, ...options) =>
  campusGuide("import-osm", osmFile(osmText(elements)), "--to", to, ...options);
const errorsOf = ({ problems }) => problems.filter(problem => problem.level === "error");

describe("a small hospital", () => {
  const folder = newFolder();
  const [gate, door] = [node([50, -10]), node([50, 40], { entrance: "main", wheelchair: "yes" })];
  let result, campus;

  beforeAll(async () => {
    const town = [
      box([0, 0, 200, 200], { ...MEADOW.tags, phone: "+44 1632 960100", emergency: "yes" }),
      box([20, 40, 60, 40], { building: "hospital", name: "Größere Klinik 14.80" }),
      box([120, 40, 20, 20], { building: "hospital", name: "Notaufnahme 1.1", ref: "1.2" }),
      box([220, 40, 20, 20], { building: "house", name: "Rose Cottage" }),
      node([30, 50], { amenity: "cafe", name: '=SUM(1,"2")', level: "-1" }),
      node([-20, -14], { highway: "bus_stop", name: "@Mill", route_ref: "1;2" }),
      link([-20, -10], gate, { highway: "residential", name: "Mill Lane" }),
      link(gate, door, { highway: "service" }),
    ];
    result = importOsm(town, folder, ...SETTINGS);
    campus = await readCampus(folder);
  });

  test("becomes a campus with no errors", () => {
    expect(result.status).toBe(0);
    expect(errorsOf(campus)).toEqual([]);
    expect(campus.content).toMatchObject({
      campusName: "Meadow Hospital",
      timeZone: "Europe/London",
      switchboard: "+44 1632 960100",
      emergencyNumber: "999",
      credit: "© OpenStreetMap contributors",
      buildings: [{ number: "14.80" }, { number: "" }],
      doors: [{ id: door.id, kind: "main", wheelchair: true }],
      paths: [{ name: "Mill Lane" }, { kind: "road", wheelchair: null }],
      gettingHere: { entrances: [{ name: "Mill Lane entrance" }] },
      transport: [{ stopName: "@Mill", routes: ["1", "2"], walkMinutes: 2 }],
    });
  });

  test("has tables that a spreadsheet opens as text in UTF-8", () => {
    const places = readFileSync(path.join(folder, "places.csv"), "utf8");
    expect(places).toMatch(/^\uFEFFid,name,/);
    expect(places).toContain(`,"'=SUM(1,""2"")",food,`);
    expect(places).not.toContain("'-");
    expect(namesOf(campus.content.places)).toEqual(['=SUM(1,"2")', "Größere Klinik", "Notaufnahme"]);
  });

  test("has a column or a folder for what only the team can add", () => {
    expect(readFileSync(path.join(folder, "places.csv"), "utf8")).toContain(",howToBeSeen,");
    expect(readdirSync(folder)).toEqual(expect.arrayContaining(["images", "videos", "videos.csv"]));
  });

  test("ends with what the team should fill in", () => {
    const [, gaps] = result.stdout.split("For your team to fill in:");
    expect(gaps).toContain("mapped as both 1.1 and 1.2");
    expect(gaps).toContain('None was assumed. If it is "Notaufnahme", set its category to emergency.');
    expect(gaps).toContain("No hours are mapped");
    expect(gaps).not.toContain("suggestionEmail");
  });
});

test("a stop that no path leads to is pointed out", () => {
  const gate = node([50, -10]);
  const stop = (position, name) => node(position, { highway: "bus_stop", name });
  const streets = [
    link([-20, -10], gate, { highway: "residential", name: "Mill Lane" }),
    link(gate, [50, 40], { highway: "service" }),
  ];
  const { stdout } = importOsm([MEADOW, ...streets, stop([-20, -14], "Mill"), stop([50, -150], "Moor")], newFolder());
  expect(stdout).toContain('map.geojson: paths from "Moor" to an entrance.');
});

test("a hospital that is one node becomes a campus that lacks only the two settings", async () => {
  const folder = scratchFolder();
  const { stdout } = importOsm([node([0, 0], MEADOW.tags)], folder);
  expect(stdout).toMatch(/suggestionEmail.*emergencyNumber.*no boundary is mapped/s);
  const campus = await readCampus(folder);
  expect(namesOf(campus.content.places)).toEqual(["Meadow Hospital"]);
  expect(errorsOf(campus).map(problem => problem.file)).toEqual(["settings.csv", "settings.csv"]);
});

test("a folder that holds anything is left as it is", () => {
  const folder = scratchFolder({ "notes.txt": "ours" });
  expect(importOsm([MEADOW], folder)).toMatchObject({ status: 1, stderr: expect.stringContaining("already exists") });
  expect(readdirSync(folder)).toEqual(["notes.txt"]);
});

test.each([
  [[], "--hospital"],
  [["--email", "guide"], "--email needs"],
  [["--emergency", "999 or 112"], "--emergency needs"],
])("a refusal of %j leaves nothing behind", (options, message) => {
  const folder = newFolder();
  const result = importOsm([MEADOW, node([900, 0], { amenity: "hospital", name: "Hill" })], folder, ...options);
  expect(result).toMatchObject({ status: 1, stdout: "", stderr: expect.stringContaining(message) });
  expect(existsSync(path.dirname(folder))).toBe(false);
});

test("a write that fails halfway leaves nothing behind", () => {
  const parent = scratchFolder();
  for (const folder of [parent, path.join(parent, "new", "campus")]) {
    expect(() => writeNewFolder(folder, { "settings.csv": "", "no/such/folder.csv": "" })).toThrow("ENOENT");
    expect(readdirSync(parent)).toEqual([]);
  }
});
