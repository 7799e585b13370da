import assert from "node:assert/strict";
import { describe, test } from "node:test";
import AxeBuilder from "@axe-core/playwright";
import { SCREENS } from "../mobile/navigation/screens.js";
import { openApp } from "./support/app.js";
import { germanCampus } from "./support/germanCampus.js";
import { layoutFaults } from "./support/layoutFaults.js";
import { tour, TOUR_TIME } from "./support/tour.js";

const STANDARDS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa", "best-practice"];

async function axeFaults(page) {
  // The app has no frames, so axe needs no second page to gather its results in.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  const { violations } = await axe.withTags(STANDARDS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id} at ${node.html.slice(0, 160)}`));
}

const misfits = page => page.evaluate(layoutFaults);

const findsNothing = (checks, options) => async t => {
  const page = await openApp(t, "/", { at: TOUR_TIME, reducedMotion: "reduce", ...options });
  const unseen = new Set(Object.values(SCREENS).map(screen => screen.title));
  const faults = new Set();

  await tour(page, async name => {
    unseen.delete((await page.title()).split(" – ")[0]);
    for (const check of checks) (await check(page)).forEach(fault => faults.add(`${name}: ${fault}`));
  });

  assert.deepEqual([...faults], []);
  assert.deepEqual([...unseen], [], "The tour must stop at every screen.");
};

describe("on every screen", { concurrency: 3 }, () => {
  const campus = germanCampus();

  test("axe finds nothing on a phone", findsNothing([axeFaults, misfits], { size: "phone" }));
  test("axe finds nothing on a tablet", findsNothing([axeFaults, misfits], { size: "tablet" }));
  test(
    "long German names fit 320 wide, and axe finds nothing",
    findsNothing([axeFaults, misfits], { size: "small", campus })
  );
  test("the sample fits 320 wide", findsNothing([misfits], { size: "small" }));
  test("the sample fits in landscape", findsNothing([misfits], { size: "landscape" }));

  for (const size of ["small", "landscape"]) {
    test(`the sample fits a ${size} screen at 200%`, findsNothing([misfits], { size, textScale: 2 }));
    test(`long German names fit a ${size} screen at 200%`, findsNothing([misfits], { size, textScale: 2, campus }));
  }
});
