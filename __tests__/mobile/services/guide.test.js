import fc from "fast-check";
import { strToU8, zipSync } from "fflate";
import { BUNDLE_LIMITS } from "../../../core/content/limits.js";
import { imagePaths } from "../../../core/content/lookup.js";
import { openGuide } from "../../../mobile/services/guide/openGuide.js";
import { launch } from "../../../mobile/services/launch.js";
import { clock } from "../../support/device/clock.js";
import { disk } from "../../support/device/files.js";
import { network } from "../../support/device/network.js";
import { ship } from "../../support/device/shipped.js";
import { EVERY_RECORD, keepEveryRecord } from "../../support/everyRecord.js";
import { ANSWERS } from "../../support/faultyHost.js";
import { hostOf } from "../../support/hosting.js";
import { embedded, hostFiles, imageBytes, sha256 } from "../../support/published.js";
import { riverside, withPlace } from "../../support/riverside.js";

const SHIPPED = riverside();

/** Every later version shares one new photo, and has another of its own. */
function versionNumbered(version) {
  const renamed = withPlace(riverside({ version }), "eye", {
    name: `Eye Clinic ${version}`,
    photo: `images/eye.${version}.png`,
  });
  return withPlace(renamed, "cafe", { photo: "images/cafe.png" });
}
const [SIX, SEVEN, EIGHT] = [6, 7, 8].map(versionNumbered);

const editionOf = guide => guide.store.getState().edition;
const pause = milliseconds => new Promise(resolve => setTimeout(resolve, milliseconds));

function expectWhole(edition, content) {
  expect(JSON.stringify(edition.content)).toBe(JSON.stringify(content));
  for (const path of imagePaths(content)) {
    const { uri } = edition.imageSource(path);
    if (uri !== `asset:///${path}`) expect(sha256(disk.bytesAt(uri))).toBe(sha256(imageBytes(path)));
  }
}

const expectRelaunchWith = async content => expectWhole(editionOf(await openGuide()), content);

async function phoneThatTook(...versions) {
  const host = await hostOf(SHIPPED);
  const guide = await openGuide();
  for (const content of versions) {
    host.publish(content);
    await guide.check();
  }
  host.asked.length = 0;
  return { host, guide };
}

beforeEach(() => ship(embedded(SHIPPED)));

describe("what is fetched", () => {
  test("the zip, and only the images that the phone lacks", async () => {
    const { host, guide } = await phoneThatTook(SIX);
    host.publish(SEVEN);
    expect(await guide.check()).toEqual({ outcome: "updated", version: 7 });
    expect(host.asked).toEqual(["manifest.json", "bundles/content.7.zip", "images/eye.7.png"]);
    await expectRelaunchWith(SEVEN);
  });

  test("for a one-word change, the manifest and the zip", async () => {
    const { host, guide } = await phoneThatTook(SIX);
    host.publish({ ...SIX, version: 7, aboutText: "A large hospital by the river." });
    await guide.check();
    expect(host.asked).toEqual(["manifest.json", "bundles/content.7.zip"]);
  });

  test("triggers that overlap download once", async () => {
    const { host, guide } = await phoneThatTook();
    host.publish(SIX);
    const checks = [guide.check(), guide.check(), pause(1).then(guide.check), pause(3).then(guide.check)];
    expect((await Promise.all(checks)).map(({ version }) => version)).toEqual([6, 6, 6, 6]);
    expect(host.asked.filter(path => path.endsWith(".zip"))).toHaveLength(1);
  });
});

describe.each([
  ["manifest", /manifest/],
  ["zip", /zip$/],
  ["last image", /cafe/],
])("a real host that fails on the %s", (part, on) => {
  const garbled = part === "manifest" ? "notTheHost" : null;

  test.each([
    ["dropped", "unreachable"],
    ["short", garbled ?? "cutShort"],
    ["stalled", "stalled"],
    ["silent", "stalled"],
    ["altered", garbled ?? "damaged"],
    ["overlong", garbled ? "tooLarge" : "damaged"],
    ["missing", "refused"],
    ["broken", "refused"],
    ["signInPage", garbled ?? "cutShort"],
  ])("%s: the old content stays, and the next check succeeds", async (fault, outcome) => {
    const { host, guide } = await phoneThatTook();
    host.publish(SIX);
    let hurry;
    function answer(...exchange) {
      ANSWERS[fault](...exchange);
      if (outcome === "stalled") hurry = setInterval(() => clock.jump(15000), 20);
    }
    host.fault = { on, answer };

    const result = await guide.check();
    clearInterval(hurry);
    expect(result).toEqual({ outcome, version: 5 });
    expect(disk.folders()).toEqual([]);
    await expectRelaunchWith(SHIPPED);

    host.fault = null;
    expect(await guide.check()).toEqual({ outcome: "updated", version: 6 });
    await expectRelaunchWith(SIX);
  });
});

test("a slow link that keeps moving is allowed to finish", async () => {
  const files = hostFiles(SIX);
  process.env.EXPO_PUBLIC_CONTENT_URL = "https://host.example.org/";
  jest.spyOn(global, "fetch").mockImplementation(async url => {
    const bytes = files.get(new URL(url).pathname.slice(1));
    const parts = [bytes.subarray(0, 10), bytes.subarray(10, 20), bytes.subarray(20)];
    async function read() {
      await pause(1);
      clock.jump(10000);
      return parts.length > 0 ? { value: parts.shift() } : { done: true };
    }
    return { ok: true, body: { getReader: () => ({ read }) } };
  });
  expect(await (await openGuide()).check()).toEqual({ outcome: "updated", version: 6 });
});

afterEach(() => (global.fetch = network.fetch));

const withFile = (index, changes) => ({
  amend: manifest => ({
    ...manifest,
    files: manifest.files.map((file, at) => (at === index ? { ...file, ...changes } : file)),
  }),
});

test.each([
  ["a lower version", "older", () => [riverside({ version: 4 })]],
  ["another campus", "otherCampus", () => [{ ...SIX, campusId: "hillside" }]],
  [
    "another campus, with a manifest that does not say",
    "otherCampus",
    () => [{ ...SIX, campusId: "hillside" }, { amend: ({ campusId, ...rest }) => rest }],
  ],
  ["a file name that leaves its folder", "damaged", () => [SIX, withFile(1, { path: "../../records.png" })]],
  ["a zip entry that leaves its folder", "damaged", () => [SIX, { entries: { "../records": strToU8("x") } }]],
  [
    "a bundle on another host",
    "damaged",
    () => [SIX, { amend: manifest => ({ ...manifest, bundleUrl: "https://example.org/a.zip" }) }],
  ],
  [
    "an image that the manifest leaves out",
    "damaged",
    () => [SIX, { amend: manifest => ({ ...manifest, files: manifest.files.slice(0, 2) }) }],
  ],
  ["content of another version", "damaged", () => [SIX, { amend: manifest => ({ ...manifest, version: 9 }) }]],
  ["content that breaks the schema", "damaged", () => [withPlace(SIX, "eye", { lat: "north" })]],
  [
    "content nested without end",
    "damaged",
    () => [SIX, { entries: { "content.json": strToU8("[".repeat(1e5) + "]".repeat(1e5)) } }],
  ],
  ["a zip that is too large", "tooLarge", () => [SIX, withFile(0, { bytes: BUNDLE_LIMITS.zipBytes + 1 })]],
  ["an image that is too large", "tooLarge", () => [SIX, withFile(1, { bytes: BUNDLE_LIMITS.imageBytes + 1 })]],
  [
    "a zip that unpacks too large",
    "tooLarge",
    () => [SIX, { entries: { "content.json": [new Uint8Array(BUNDLE_LIMITS.contentBytes + 1), { level: 1 }] } }],
  ],
  ["a zip of too many entries", "tooLarge", () => [SIX, { entries: { ...Array(101).fill(zipSync({})) } }]],
])("%s is refused", async (_, outcome, version) => {
  const { host, guide } = await phoneThatTook();
  host.publish(...version());
  expect(await guide.check()).toEqual({ outcome, version: 5 });
  expect(disk.folders()).toEqual([]);
});

describe("what is stored", () => {
  const storedFile = ending => [...disk.entries.keys()].find(path => path.includes("/v7-") && path.endsWith(ending));
  const cut = path => disk.entries.set(path, disk.entries.get(path).slice(0, 40));
  const alter = path => (disk.entries.get(path)[100] ^= 1);
  const lose = path => disk.entries.delete(path);

  test.each([
    ["marker.json", cut],
    ["content.json", alter],
    ["content.json", lose],
    [".png", cut],
    [".png", lose],
  ])("a version with a damaged %s falls back to the one before, and is fetched again", async (ending, damage) => {
    await phoneThatTook(SIX, SEVEN);
    damage(storedFile(ending));
    const guide = await openGuide();
    expectWhole(editionOf(guide), SIX);
    expect(await guide.check()).toEqual({ outcome: "updated", version: 7 });
    await expectRelaunchWith(SEVEN);
  });

  test("an image that is damaged but the right size is fetched again", async () => {
    await phoneThatTook(SEVEN);
    alter(storedFile(".png"));
    await (await openGuide()).check();
    await expectRelaunchWith(SEVEN);
  });

  test("a failed update removes no stored version, not even one that launch could not read", async () => {
    const { host } = await phoneThatTook(SIX, SEVEN);
    disk.before = action => {
      if (action === "read") throw new Error("the disk is busy");
    };
    const guide = await openGuide();
    disk.before = () => {};
    host.publish(EIGHT);
    host.fault = { on: /zip$/, answer: ANSWERS.broken };

    expect(await guide.check()).toEqual({ outcome: "refused", version: 5 });
    await expectRelaunchWith(SEVEN);
  });

  test("one earlier version is kept, and older ones are cleared away", async () => {
    await phoneThatTook(SIX, SEVEN, EIGHT);
    expect(disk.folders().map(folder => folder.split("-")[0])).toEqual(["v7", "v8"]);
  });

  test("a newer app's own content wins over an older download, which is cleared away", async () => {
    const { host } = await phoneThatTook(SIX);
    ship(embedded(SEVEN));
    host.publish(SEVEN);
    const guide = await openGuide();
    expectWhole(editionOf(guide), SEVEN);
    await guide.check();
    expect(disk.folders()).toEqual([]);
  });

  test("a download survives iOS moving the app's documents", async () => {
    await phoneThatTook(SIX);
    disk.root = "file:///app-2/Documents";
    await expectRelaunchWith(SIX);
  });
});

describe("1,000 updates with random faults and kills", () => {
  const VERSIONS = [SHIPPED, SIX, SEVEN, EIGHT, versionNumbered(9), versionNumbered(10)];
  const HOSTS = VERSIONS.map(content => hostFiles(content));

  const answerWith = (...reads) => ({
    ok: true,
    body: { getReader: () => ({ read: async () => reads.shift()?.() ?? { done: true } }) },
  });
  const part = bytes => () => ({ value: bytes });
  const NETWORK_FAULTS = {
    dropped: bytes => answerWith(part(bytes.subarray(0, 9)), () => Promise.reject(new Error("connection lost"))),
    short: bytes => answerWith(part(bytes.subarray(0, -1))),
    stalled: () => answerWith(() => new Promise(() => setImmediate(() => clock.jump(15000)))),
    altered: bytes => answerWith(part(bytes.map((byte, index) => (index ? byte : byte + 1)))),
    refused: () => ({ ok: false, status: 500 }),
  };

  /** Runs one check with a fault at the given step, until it ends or the app is killed. */
  function checkWithFault(guide, files, { fault, step }) {
    let requests = 0;
    global.fetch = async url => {
      const bytes = files.get(/\.org\/([^?]*)/.exec(url)[1]);
      return requests++ === step % 4 && fault in NETWORK_FAULTS
        ? NETWORK_FAULTS[fault](bytes)
        : answerWith(part(bytes));
    };

    // A killed app changes nothing more, which is the same as every later step failing.
    let steps = 0;
    disk.before = action => {
      const reached = steps++ - step;
      const fails = {
        kill: reached >= 0,
        hiccup: reached === 0,
        full: reached >= 0 && ["create", "write"].includes(action),
      };
      if (fails[fault]) throw new Error(fault);
    };
    return guide.check().finally(() => (disk.before = () => {}));
  }

  const update = fc.record({
    fault: fc.constantFrom("none", "kill", "kill", "kill", "full", "hiccup", ...Object.keys(NETWORK_FAULTS)),
    step: fc.nat(22),
  });

  test("leave exactly the old content or exactly the new, with every image and every record", async () => {
    process.env.EXPO_PUBLIC_CONTENT_URL = "https://host.example.org/";
    keepEveryRecord();
    const outcomes = new Set();

    const fiveUpdates = fc.asyncProperty(fc.array(update, { minLength: 5, maxLength: 5 }), async updates => {
      disk.reset();
      let app = await launch();
      for (const [index, fault] of updates.entries()) {
        const before = editionOf(app.guide).content;
        const { outcome } = await checkWithFault(app.guide, HOSTS[index + 1], fault);
        outcomes.add(outcome);
        if (fault.fault === "none") expect(outcome).toBe("updated");

        const expected = outcome === "updated" ? VERSIONS[index + 1] : before;
        expectWhole(editionOf(app.guide), expected);
        app = await launch();
        expectWhole(editionOf(app.guide), expected);
        expect(app.records.store.getState().values).toEqual(EVERY_RECORD);
      }
    });
    await fc.assert(fiveUpdates, { seed: 6, numRuns: 200 });
    expect([...outcomes].sort().join(" ")).toBe(
      "cutShort damaged noRoom notTheHost refused stalled unreachable updated"
    );
  });
});
