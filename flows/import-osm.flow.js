import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import sharp from "sharp";
import { readCampus } from "../publisher/campus/readCampus.js";
import { inPackage } from "../publisher/packageRoot.js";
import { needsShared, REAL_CAMPUSES, realCampus } from "./support/realCampuses.js";
import { scratchPath } from "./support/scratch.js";

const campusGuide = (...args) =>
  spawnSync(process.execPath, [inPackage("publisher/bin.js"), ...args], { encoding: "utf8" });

const named = (items, name) => items.find(item => item.name === name);
const inCategory = (places, category) => places.filter(place => place.category === category);

const FACTS = {
  wexner({ timeZone, buildings, places, doors, paths, transport }) {
    assert.equal(timeZone, "America/New_York");
    assert.ok(buildings.every(building => !building.number));
    assert.equal(named(places, "Doan Hall").buildingId, named(buildings, "Doan Hall").id);
    assert.equal(named(places, "Car park by McCampbell Hall").staffOnly, true);
    assert.ok(doors.some(door => door.kind === "fireExit") && paths.some(each => each.kind === "steps"));
    assert.deepEqual(transport, []);
  },
  gwent({ places, doors, gettingHere }) {
    assert.equal(named(places, "Maternity").category, "clinic");
    assert.equal(named(places, "Minor Injuries Unit").category, "clinic");
    assert.equal(named(places, "Penhow Ward"), undefined);
    assert.equal(inCategory(places, "parking").filter(place => place.staffOnly).length, 15);
    assert.ok(named(gettingHere.entrances, "Friars Road entrance"));
    assert.deepEqual(doors, []);
  },
  woolos({ buildings, places, transport }) {
    assert.equal(inCategory(places, "ward").length, 7);
    assert.equal(named(places, "Penhow Ward").buildingId, named(buildings, "Casnewydd Unit").id);
    assert.ok(transport.find(stop => stop.stopName === "St Woolos Hospital (outside)").routes.includes("2A"));
  },
  duesseldorf({ timeZone, buildings, transport }) {
    assert.equal(timeZone, "Europe/Berlin");
    assert.ok(buildings.length > 175 && buildings.length < 200, `${buildings.length} buildings`);
    assert.equal(named(buildings, "Kesselhaus").number, "11.01");
    assert.equal(named(buildings, "Strahlentherapie").number, "");
    assert.ok(transport.some(stop => stop.mode === "tram" && stop.routes.includes("704")));
  },
};

for (const [name, checkFacts] of Object.entries(FACTS)) {
  test(`${name} is imported as it is mapped, and publishes with no edit`, needsShared, async () => {
    const folder = await realCampus(name);
    const { content } = await readCampus(folder);
    checkFacts(content);
    assert.match(content.credit, /OpenStreetMap contributors/);
    assert.deepEqual(inCategory(content.places, "emergency"), []);
    for (const names of [content.places.map(place => place.name), content.transport.map(stop => stop.stopName)]) {
      assert.deepEqual([...new Set(names)], names);
    }

    const host = scratchPath("host");
    const { status, stderr } = campusGuide("publish", folder, "--to", host);
    assert.equal(status, 0, stderr);
    const { files } = JSON.parse(readFileSync(path.join(host, "manifest.json"), "utf8"));
    const plan = files.find(file => file.path.includes("site-plan"));
    const { width, height } = await sharp(path.join(host, plan.path)).metadata();
    assert.ok(Math.max(width, height) <= 4096 && plan.bytes < 1e6, `${width} by ${height}, ${plan.bytes} bytes`);
  });
}

test("a real file of two hospitals lists both and asks for one", needsShared, () => {
  const file = inPackage(`../shared/campuses/${REAL_CAMPUSES.gwent.file}`);
  const { status, stderr } = campusGuide("import-osm", file, "--to", scratchPath("newport"));
  assert.equal(status, 1);
  assert.match(stderr, /--hospital.*Royal Gwent Hospital.*St Woolos Hospital/s);
});
