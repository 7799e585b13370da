import { AxeBuilder } from "@axe-core/playwright";
import assert from "node:assert/strict";
import { test } from "node:test";
import { inPackage } from "../publisher/packageRoot.js";
import { openApp } from "./support/app.js";
import { see, tap } from "./support/browser.js";
import { dragBy } from "./support/drag.js";
import { countRenders, fling, pinch, settled } from "./support/mapGestures.js";
import { needsShared, REAL_CAMPUSES, realCampus } from "./support/realCampuses.js";

async function openMap(t, options, link = "/map") {
  const page = await openApp(t, link, { at: "2027-01-07T10:00Z", ...options });
  await settled(page);
  return page;
}

const map = page => page.getByRole("group", { name: "Campus map" });
const mark = (page, name) => map(page).locator(`[aria-label^="${name}"]`);

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Where the site plan's picture is on the screen, once it is still. */
async function pictureBox(page) {
  await settled(page);
  return page.getByAltText(/^Site plan of/).boundingBox();
}

/** Does something, and tells how much the plan grew and how far the ground that was under `point` has moved. */
async function effectOf(page, point, act) {
  const before = await pictureBox(page);
  await act();
  const after = await pictureBox(page);
  const growth = after.width / before.width;
  const moved = axis => after[axis] + (point[axis] - before[axis]) * growth - point[axis];
  return { growth, right: moved("x"), down: moved("y") };
}

const passesAxe = async page => assert.deepEqual((await new AxeBuilder({ page }).analyze()).violations, []);

const near = (actual, expected, within) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not within ${within} of ${expected}`);

test("a pinch, a double tap and the wheel each zoom about their point", async t => {
  const page = await openMap(t);
  const { x, y } = await middleOf(mark(page, "Car Park A"));
  const point = { x: x + 45, y: y - 15 };
  async function doubleTap() {
    await page.mouse.dblclick(point.x, point.y, { delay: 30 });
  }
  async function wheel() {
    await page.mouse.move(point.x, point.y);
    await page.mouse.wheel(0, -240);
  }

  for (const zoom of [() => pinch(page, point, [100, 220]), doubleTap, wheel]) {
    const { growth, right, down } = await effectOf(page, point, zoom);
    near(growth, 1.75, 0.5);
    near(Math.hypot(right, down), 0, 10);
    await tap(page, "Whole campus");
  }
});

test("a drag from a pin moves the plan and opens nothing, and a fling coasts unless motion is reduced", async t => {
  const page = await openMap(t);
  for (const [drag, by] of [
    [dragBy.mouse, 100],
    [dragBy.touch, -100],
  ]) {
    const from = await middleOf(mark(page, "Building 3"));
    near((await effectOf(page, from, () => drag(page, from, { ...from, x: from.x + by }))).right, by, 16);
    assert.match(page.url(), /\/map$/);
  }

  const from = { x: 150, y: 500 };
  async function flung(on) {
    await tap(on, "Zoom in");
    return -(await effectOf(on, from, () => fling(on, from, [0, -160]))).down;
  }
  assert.ok((await flung(page)) > 180);
  assert.ok((await flung(await openMap(t, { reducedMotion: "reduce" }))) <= 161);
});

test("React does not render while fingers are on the plan, and marks keep their size", async t => {
  const page = await openMap(t);
  await countRenders(page);
  const before = await mark(page, "Building 3").boundingBox();
  await pinch(page, await middleOf(mark(page, "Building 3")), [80, 300]);
  await settled(page);
  near((await mark(page, "Building 3").boundingBox()).width, before.width, 0.1);
  await fling(page, await middleOf(mark(page, "Building 3")), [0, 100]);

  assert.ok(await page.evaluate(() => window.renders > 0));
  assert.equal(await page.evaluate(() => window.rendersWhileTouched), 0);
});

test("the plan cannot be flung off the screen", async t => {
  const page = await openMap(t);
  for (let flings = 0; flings < 4; flings++) await fling(page, { x: 40, y: 200 }, [260, 400], 5);
  await settled(page);
  await map(page)
    .getByRole("button", { name: /^Building/ })
    .first()
    .waitFor();
});

test("a keyboard alone zooms, pans and opens a building", async t => {
  const page = await openMap(t);
  await map(page).focus();
  const middle = await middleOf(map(page));
  near((await effectOf(page, middle, () => page.keyboard.press("+"))).growth, 2, 0.01);
  near((await effectOf(page, middle, () => page.keyboard.press("ArrowRight"))).right, -100, 1);
  await page.keyboard.press("Tab");
  await page.keyboard.press("Enter");
  await page.waitForURL(/\/building\//);
});

for (const size of ["phone", "small", "landscape", "tablet"]) {
  test(`Show on map puts the pin clear of everything, and axe finds nothing (${size})`, async t => {
    const page = await openMap(t, { size }, "/map?show=eye-clinic");
    await passesAxe(page);
    await tap(page, "Whole campus");
    await settled(page);
    await passesAxe(page);
    await tap(page, "Zoom out");
    await mark(page, "2 places in Building 2").dispatchEvent("click");
    await page.getByRole("dialog").waitFor();
    await passesAxe(page);

    await page.reload();
    await settled(page);
    const { x, y } = await middleOf(mark(page, "Eye Clinic"));
    await page.touchscreen.tap(x, y);
    await page.waitForURL(/\/place\/eye-clinic/);
  });
}

test("a map that jumps makes the same room for a card as one that glides", async t => {
  const pinWith = async reducedMotion =>
    middleOf(mark(await openMap(t, { reducedMotion }, "/map?show=eye-clinic"), "Eye Clinic"));
  assert.deepEqual(await pinWith("reduce"), await pinWith("no-preference"));
});

test("in preview, a click gives coordinates and ids to copy, and still opens the building", async t => {
  const permissions = ["clipboard-read", "clipboard-write", "geolocation"];
  const page = await openMap(t, { campus: inPackage("sample-campus"), size: "tablet", permissions });
  await tap(page, "Parking", "checkbox");
  const { x, y } = await middleOf(mark(page, "Building 3"));
  await page.mouse.click(x + 32, y - 8);
  await page.getByRole("heading", { name: "Building 3, Outpatients" }).waitFor();
  await see(page, "Building id · Building 3, Outpatients");

  await page.getByRole("button", { name: /^Copy .*lat, lng$/ }).click();
  const [latitude, longitude] = (await page.evaluate(() => navigator.clipboard.readText())).split(", ").map(Number);
  await page.context().setGeolocation({ latitude, longitude, accuracy: 8 });
  await tap(page, "My position");
  await see(page, "You are in Building 3, Outpatients.");
});

/** The texts and icons that the browser has cut off, or drawn over another. */
function faultyLabels(plan) {
  const drawn = [...plan.querySelectorAll("[dir]")].map(text => ({ text, box: text.getBoundingClientRect() }));
  const covers = (a, b) => a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom - 1 && b.top < a.bottom - 1;
  // The box of a slanting road name is mostly empty, so only the core's tests can judge what those cover.
  const level = drawn.filter(({ text, box }) => box.height <= text.offsetHeight + 1);
  const isCut = text => text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 4;
  const covering = level.filter(({ box }, index) => level.slice(0, index).some(other => covers(box, other.box)));
  return [...drawn.filter(({ text }) => isCut(text)), ...covering].map(({ text }) => text.textContent);
}

for (const name of ["sample", ...Object.keys(REAL_CAMPUSES)]) {
  test(
    `no label is cut off or covered at any zoom or text size (${name})`,
    name === "sample" ? {} : needsShared,
    async t => {
      const campus = name === "sample" ? undefined : await realCampus(name);
      for (const textScale of [1, 2]) {
        const page = await openMap(t, { campus, textScale, size: "tablet", reducedMotion: "reduce" });
        for (let zoom = 0; zoom < 4; zoom++) {
          assert.ok((await map(page).locator("[dir]").count()) > 0);
          assert.deepEqual(await map(page).evaluate(faultyLabels), []);
          await tap(page, "Zoom in");
          await settled(page);
        }
      }
    }
  );
}
