import { execFile, spawnSync } from "node:child_process";
import { mkdirSync, readdirSync, rmSync, utimesSync, writeFileSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import { withLock } from "../../../publisher/host/lock.js";
import { workFolder } from "../../../publisher/host/supply.js";
import { BIN, scratchFolder } from "../../support/command.js";
import { campusToPublish, picture, readAsPhone } from "../../support/publishing.js";

// A new photo takes four steps: the photo and the zip, the record, and the manifest.
test.each([1, 2, 3, 4])("killed at step %i, a publish leaves a whole host and holds up no other", async step => {
  const campus = await campusToPublish();
  await campus.publish();
  const before = readAsPhone(campus.host).content;
  campus.write("images/eye.jpg", await picture(30, 30).jpeg().toBuffer());

  const args = ["--require", "./__tests__/support/killAtStep.cjs", BIN, "publish", campus.dir, "--to", campus.host];
  expect(spawnSync(process.execPath, args, { env: { KILL_AT_STEP: step } }).signal).toBe("SIGKILL");
  expect(readAsPhone(campus.host).content).toEqual(before);

  const onProgress = jest.fn();
  expect(await campus.publish({ onProgress })).toMatchObject({ isNew: true });
  expect(onProgress).not.toHaveBeenCalledWith(expect.stringContaining("Waiting"));
  expect(readAsPhone(campus.host).content.version).toBe(2);
  expect(readdirSync(workFolder(campus.host))).toEqual([]);
});

test("publishes at the same moment each make a version of their own or are refused", async () => {
  const campuses = await Promise.all([1, 2, 3].map(campusToPublish));
  const { host } = campuses[0];
  const outcomes = await Promise.all(
    campuses.map((campus, index) => {
      campus.edit("places.csv", "Ward 4", `Ward 1${index}`);
      return promisify(execFile)(process.execPath, [BIN, "publish", campus.dir, "--to", host]).catch(error => error);
    })
  );

  const versions = outcomes.map(({ stdout }) => Number(/Published version (\d)/.exec(stdout)?.[1]));
  const refused = outcomes.filter(({ stderr }) => stderr.includes("Another publish reached the host first"));
  const { content } = readAsPhone(host);
  expect(content.version).toBe(3 - refused.length);
  expect(content.places.at(-1).name).toBe(`Ward 1${versions.indexOf(content.version)}`);
});

describe("the lock", () => {
  test("lets one in at a time", async () => {
    const folder = scratchFolder();
    let inside = 0;
    async function work() {
      inside++;
      await sleep(20);
      return inside--;
    }
    expect(await Promise.all([1, 2, 3].map(() => withLock(folder, work, jest.fn())))).toEqual([1, 1, 1]);
  });

  test("waits for another computer until its claim lapses", async () => {
    const folder = scratchFolder();
    const claim = path.join(workFolder(folder), "elsewhere.99999999.a.claim");
    mkdirSync(workFolder(folder));
    writeFileSync(claim, "");
    const onWait = jest.fn(() => utimesSync(claim, 1, 1));
    expect(await withLock(folder, () => onWait.mock.calls.length, onWait)).toBe(1);
  });

  test("stops work whose turn was taken", async () => {
    const folder = scratchFolder();
    function work(confirmTurn) {
      rmSync(workFolder(folder), { recursive: true });
      confirmTurn();
    }
    await expect(withLock(folder, work)).rejects.toThrow("took over");
  });
});
