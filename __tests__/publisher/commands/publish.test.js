import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { run } from "../../../publisher/commands/publish.js";
import { BIN, campusGuide } from "../../support/command.js";
import { printedBy } from "../../support/printed.js";
import { campusToPublish, readAsPhone, snapshotOf } from "../../support/publishing.js";

let campus;
beforeEach(async () => {
  campus = await campusToPublish();
});

const publish = (...options) => campusGuide("publish", campus.dir, "--to", campus.host, ...options);
const printed = options => printedBy(() => run(campus.dir, { to: campus.host, ...options }));
const hostVersion = () => readAsPhone(campus.host).manifest.version;

function publishOnTerminal(input) {
  const asTerminal = "data:text/javascript,process.stdin.isTTY = process.stderr.isTTY = true";
  const args = ["--import", asTerminal, BIN, "publish", campus.dir, "--to", campus.host];
  return spawnSync(process.execPath, args, { input, encoding: "utf8" });
}

test("it says what changes, and then that nothing does", async () => {
  await campus.publish();
  campus.edit("places.csv", "Eye Clinic", "Eye Centre");
  expect(publish()).toMatchObject({
    status: 0,
    stdout: `Renamed place "Eye Clinic" (eye) to "Eye Centre"\nPublished version 2 of Riverside Hospital to ${campus.host}.\n`,
    stderr: expect.stringContaining("Reading"),
  });
  expect(await printed()).toBe("No changes since version 2.\n");
});

test("--dry-run says only what would change, and makes no folder", () => {
  expect(publish("--dry-run")).toMatchObject({
    status: 0,
    stdout: "Added 5 places\nAdded 2 buildings\nAdded 1 video\n",
  });
  expect(existsSync(campus.host)).toBe(false);
});

describe("a change that looks like a mistake", () => {
  beforeEach(async () => {
    await campus.publish();
    campus.edit("places.csv", /^(bloods|pharmacy),.*\n/gm, "");
  });

  test("needs --yes where nobody can be asked", () => {
    const before = snapshotOf(campus.host);
    expect(publish()).toMatchObject({ status: 1, stderr: expect.stringMatching(/2 of the 5 places.*--yes/s) });
    expect(snapshotOf(campus.host)).toEqual(before);
    expect([publish("--yes").status, hostVersion()]).toEqual([0, 2]);
  });

  test.each([
    ["yes\n", 0, 2],
    ["\n", 1, 1],
    ["\x03", 1, 1],
  ])("is asked about on a terminal, answered %j", (answer, status, version) => {
    expect(publishOnTerminal(answer)).toMatchObject({ status, stderr: expect.stringContaining("all the same?") });
    expect(hostVersion()).toBe(version);
  });
});
