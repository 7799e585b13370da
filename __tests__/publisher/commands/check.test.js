import { DAY } from "../../../core/time/campusClock.js";
import { examine } from "../../../publisher/campus/examine.js";
import { run } from "../../../publisher/commands/check.js";
import { campusGuide, scratchFolder } from "../../support/command.js";
import { printedBy } from "../../support/printed.js";
import { readFiles, saying } from "../../support/reading.js";
import { block, feature, FEATURES, FULL, mapOf, SMALLEST } from "../../support/riversideFolder.js";

const check = files => campusGuide("check", scratchFolder(files));
const inDays = count => new Date(Date.now() + count * DAY).toISOString();

test("the smallest campus is clean", () => {
  expect(check(SMALLEST)).toMatchObject({
    status: 0,
    stdout: "Riverside Hospital (1 place and 1 building) is ready to publish.\n",
    stderr: "",
  });
});

test("one run lists every error by file, row and column, and fails", () => {
  const { status, stdout, stderr } = check({
    ...FULL,
    "settings.csv": FULL["settings.csv"].replace("guide@example.org", "guide@example"),
    "places.csv": FULL["places.csv"].replace("cafe,", "eye,").replace("ward,1", "ward,Main Bulding"),
    "alerts.csv": FULL["alerts.csv"].replace("2021-07-01", "03/04/2021"),
  });
  expect(stdout.trim().split("\n")).toEqual(
    saying(
      "error: alerts.csv, row 2, column startsAt:",
      'error: places.csv, row 3, column building: There is no building "Main Bulding". Did you mean "Main Building"?',
      "error: places.csv, row 4, column id:",
      "error: settings.csv, row 4, column value:"
    )
  );
  expect([status, stderr]).toEqual([1, "4 errors to mend before publishing.\n"]);
});

test("it says what each alert closes and which closures end soon, and advice does not fail it", async () => {
  const alerts = `id,title,startsAt,endsAt,closes
a,Lift works,2021-07-01 09:00,${inDays(3)},lift
b,Resurfacing,2021-07-01,${inDays(30)},walk`;
  const stdout = await printedBy(() => run(scratchFolder({ ...FULL, "alerts.csv": alerts })));
  expect(stdout).toMatch(/"Lift works" closes, from 1 July 2021, 09:00 until .*\n {2}lift \(.*Building 3, Outpatients/);
  expect(stdout).toContain("  walk (footway, Main Walk)");
  expect(stdout.match(/.*ends soon.*/g)).toEqual(saying("advice: alerts.csv, row 2, column endsAt"));
});

test("control characters in a header or a broken map do not reach the terminal", () => {
  const places = 'id,name,category,building,"\u001B]0;title\u0007\u202E\nerror: forged"\neye,Eye,clinic,3\n';
  const { stdout } = check({ ...SMALLEST, "places.csv": places, "map.geojson": "\u001B[2J\u009B" });
  expect(stdout.trim().split("\n")).toEqual(saying(/^error: map.geojson\P{C}+$/u, /^advice: places.csv\P{C}+$/u));
});

test("a place far from every path is named, but only by check", async () => {
  const files = {
    ...FULL,
    "map.geojson": mapOf([...FEATURES, feature({ kind: "building", name: "Annex" }, "Polygon", block(-1.51))]),
    "places.csv": `${FULL["places.csv"]}physio,Physiotherapy,clinic,Annex\n`,
  };
  expect((await readFiles(files)).said).toEqual([]);
  expect((await readFiles(files, { examine })).said).toEqual(
    saying(/^advice: places.csv, row 6, column building: "Physiotherapy" cannot be reached from/)
  );
});

test.each([
  ["doors.csv", FULL["doors.csv"].replace("-1.4982,yes", "-1.4982,no"), '"Eye Clinic" cannot be reached without steps'],
  ["settings.csv", FULL["settings.csv"].replace("Europe/London", "Asia/Tokyo"), "lies in the time zone Europe/London"],
  [
    "images/eye.png",
    "a web page saved by mistake",
    'error: places.csv, row 2, column photo: "images/eye.png" cannot be read',
  ],
])("a closer look finds what is wrong in %s", async (file, text, words) => {
  const { said } = await readFiles({ ...FULL, [file]: text }, { examine });
  expect(said).toEqual(expect.arrayContaining(saying(words)));
});
