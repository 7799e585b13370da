import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./support/app.js";
import { see, tap } from "./support/browser.js";

const at = "2027-01-06T10:00Z";
const geolocation = { latitude: 52.19961, longitude: -1.50003, accuracy: 8 };
const CAR_TO_EYE = "/route?from=car-park-a&to=eye-clinic";

const queryOf = page => Object.fromEntries(new URL(page.url()).searchParams);
const avoidSteps = page => page.getByRole("switch", { name: "Avoid steps" });

test("from a place to its line, step-free and back again, with no network", async t => {
  const page = await openApp(t, "/place/eye-clinic", { at });
  await page.context().setOffline(true);
  await tap(page, "Directions");
  await tap(page, "Car Park A");
  await see(page, "take the steps");
  await see(page, "Car Park A to the Eye Clinic");

  await avoidSteps(page).click();
  await see(page, /^Step-free$/);
  await tap(page, /^Step \d: .*Terrace Ramp/);
  await page.getByRole("button", { name: /Terrace Ramp.*shown on the map$/ }).waitFor();

  await tap(page, "Swap from and to");
  await see(page, "You have reached Car Park A");
  assert.deepEqual(queryOf(page), { from: "eye-clinic", to: "car-park-a" });

  await page.context().setOffline(false);
  await page.reload();
  assert.ok(await avoidSteps(page).isChecked());
});

test("my position starts a walk and stays out of the link and the records", async t => {
  const page = await openApp(t, CAR_TO_EYE, { at, geolocation, permissions: ["geolocation"] });
  await tap(page, "From Car Park A, change");
  await tap(page, "My position");
  await page.getByRole("button", { name: "From My position, change" }).waitFor();
  await page.waitForURL(url => url.search === "?to=eye-clinic");
  assert.doesNotMatch(await page.evaluate(() => JSON.stringify([localStorage, history.state])), /52\.199/);
});

test("at night the line ends at the night door", async t => {
  const page = await openApp(t, "/route?from=drop-off&to=maternity", { at: "2027-01-06T23:00Z" });
  await see(page, "by the Maternity night door");
});

for (const [size, textScale] of Object.entries({ small: 1, landscape: 1, tablet: 1, phone: 2 })) {
  test(`the switch is in plain sight and the last step in reach: ${size}, text at ${textScale * 100}%`, async t => {
    const page = await openApp(t, CAR_TO_EYE, { at, size, textScale });
    const toggle = await avoidSteps(page).boundingBox();
    const tabs = await page.getByRole("tab", { name: "Home" }).boundingBox();
    assert.ok(toggle.y + toggle.height <= tabs.y && toggle.x + toggle.width <= page.viewportSize().width);
    await tap(page, /^Step \d: Enter Building 3/);
    await tap(page, "Zoom out");
  });
}

test("the map's position leads to the nearest toilets, and goes into no link", async t => {
  const page = await openApp(t, "/map", { at, geolocation, permissions: ["geolocation"] });
  await tap(page, "My position");
  await tap(page, "Directions from here");
  await tap(page, /Nearest toilets/);
  await page.getByRole("button", { name: "From My position, change" }).waitFor();
  await page.waitForURL(url => /^\?to=[a-z-]+$/.test(url.search));
});
