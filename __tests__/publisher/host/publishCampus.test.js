import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { DAY } from "../../../core/time/campusClock.js";
import { publishCampus } from "../../../publisher/host/publishCampus.js";
import { campusToPublish, picture, readAsPhone, snapshotOf, VIDEO } from "../../support/publishing.js";
import { WEDNESDAY_MORNING } from "../../support/riverside.js";

let campus;
beforeEach(async () => {
  campus = await campusToPublish();
});

const onHost = hostPath => path.join(campus.host, hostPath);
const renameWard = number => campus.edit("places.csv", /Ward \d+/, `Ward ${number}`);

describe("a version", () => {
  test("holds only what the tables name, without the team's own columns", async () => {
    await campus.publish();
    const { content, read } = readAsPhone(campus.host);
    expect(content).toMatchObject({ version: 1, campusId: "riverside-hospital" });
    expect(read(content.videos[0].streamPath)).toEqual(VIDEO);
    expect(JSON.stringify(content)).not.toContain("Morag");
    expect(
      Object.keys(snapshotOf(campus.host))
        .map(name => name.replace(/[\da-f]{12}/, "HASH"))
        .sort()
    ).toEqual([
      "bundles/content.HASH.zip",
      "history/version-1.json",
      "images/eye.HASH.jpg",
      "images/plan.HASH.png",
      "manifest.json",
      "videos/walk-u.HASH.mp4",
    ]);
  });

  test("is not made when nothing that users see has changed", async () => {
    await campus.publish();
    const before = snapshotOf(campus.host);
    campus.edit("places.csv", "Morag", "Dev");
    expect(await campus.publish({ at: Date.now() + DAY })).toMatchObject({ isNew: false, written: [] });
    expect(snapshotOf(campus.host)).toEqual(before);
  });

  test("with one word changed has a new zip and the same pictures", async () => {
    await campus.publish();
    renameWard(5);
    const { written } = await campus.publish();
    expect(written).toEqual([readAsPhone(campus.host).manifest.bundleUrl, "manifest.json"]);
  });

  test("goes on rising when another campus takes the host over", async () => {
    await campus.publish();
    campus.edit("settings.csv", "Riverside", "Hilltop");
    expect((await campus.publish()).doubts).toEqual([expect.stringContaining("another campus, riverside-hospital")]);
    expect(readAsPhone(campus.host).manifest).toMatchObject({ version: 2, campusId: "hilltop-hospital" });
  });

  test("never reuses a number, though an older manifest was put on the host", async () => {
    await campus.publish();
    const first = readFileSync(onHost("manifest.json"));
    for (const number of [5, 6]) {
      writeFileSync(onHost("manifest.json"), first);
      renameWard(number);
      await campus.publish();
    }
    expect(readAsPhone(campus.host).manifest.version).toBe(3);
  });
});

describe("nothing is written", () => {
  test.each([
    ["an unknown building", "places.csv", "clinic,3,1", "clinic,33,1", /places\.csv/],
    ["no address for suggestions", "settings.csv", "guide@example.org", "", /suggestionEmail/],
    ["no emergency number", "settings.csv", "999", "", /emergencyNumber/],
  ])("for a campus with %s", async (_, file, from, to, cause) => {
    campus.edit(file, from, to);
    await expect(campus.publish()).rejects.toThrow(cause);
    expect(existsSync(campus.host)).toBe(false);
  });

  test("into the campus folder, the one around it or a copy of it", async () => {
    for (const host of [campus.dir, path.dirname(campus.dir), (await campusToPublish()).dir]) {
      await expect(publishCampus(campus.dir, host, {})).rejects.toThrow("holds your spreadsheets");
    }
  });

  test.each(["", '{"version": 7', '{"name": "A web app"}'])("over the manifest %j with no history", async text => {
    mkdirSync(campus.host);
    writeFileSync(onHost("manifest.json"), text);
    const before = snapshotOf(campus.host);
    await expect(campus.publish()).rejects.toThrow("no telling which version phones hold");
    expect(snapshotOf(campus.host)).toEqual(before);
  });

  test("when another publish lands while this one waits to be confirmed", async () => {
    const approve = () => {
      renameWard(9);
      return campus.publish();
    };
    await expect(campus.publish({ approve })).rejects.toThrow("Another publish reached the host first");
    expect(readAsPhone(campus.host).content.places.at(-1).name).toBe("Ward 9");
  });
});

describe("a harmed host", () => {
  test.each([
    ["missing", file => rmSync(file)],
    ["damaged", file => writeFileSync(file, readFileSync(file).fill(7, 0, 9))],
  ])("gets each %s file back, with no new version", async (_, harm) => {
    const { written } = await campus.publish();
    for (const hostPath of written) {
      const whole = readFileSync(onHost(hostPath));
      harm(onHost(hostPath));
      expect(await campus.publish()).toMatchObject({ isNew: false, written: [hostPath] });
      expect(readFileSync(onHost(hostPath))).toEqual(whole);
    }
  });

  test("counts a version whose manifest and record are both damaged", async () => {
    await campus.publish();
    renameWard(5);
    await campus.publish();
    for (const name of ["manifest.json", "history/version-2.json"]) writeFileSync(onHost(name), "{");
    renameWard(4);
    await campus.publish();
    expect(readAsPhone(campus.host).manifest.version).toBe(3);
  });

  test("with its history lost, counts on from its manifest and keeps that version's files", async () => {
    await campus.publish();
    const first = readAsPhone(campus.host).manifest;
    rmSync(onHost("history"), { recursive: true });
    renameWard(5);
    expect((await campus.publish()).record.version).toBe(2);
    expect(readAsPhone(campus.host, first).content.version).toBe(1);
  });

  test("asks before a change that it cannot compare", async () => {
    rmSync(onHost((await campus.publish()).record.bundleUrl));
    renameWard(5);
    expect((await campus.publish()).doubts).toEqual([expect.stringContaining("cannot be checked")]);
  });
});

test("old files go a week and five versions after their last use, and other people's files stay", async () => {
  const manifests = [];
  async function publishOn(day) {
    campus.write(
      "images/eye.jpg",
      await picture(20 + manifests.length, 20)
        .jpeg()
        .toBuffer()
    );
    await campus.publish({ at: WEDNESDAY_MORNING + day * DAY });
    manifests.push(readAsPhone(campus.host).manifest);
  }
  await publishOn(-100);
  const foreign = ["index.html", "images/logo.png", "images/banner.0123456789ab.jpg", "history/notes.txt"];
  for (const name of foreign) writeFileSync(onHost(name), "not ours");

  for (let count = 0; count < 6; count++) await publishOn(0);
  for (const manifest of manifests) readAsPhone(campus.host, manifest);

  await publishOn(8);
  for (const manifest of manifests.slice(-5)) readAsPhone(campus.host, manifest);
  const left = Object.keys(snapshotOf(campus.host));
  expect(left.filter(name => /content\.|eye\.|version-/.test(name))).toHaveLength(3 * 5);
  expect(left).toEqual(expect.arrayContaining(foreign));
});
