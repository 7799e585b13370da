import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { openApp } from "./support/app.js";
import { see, tap } from "./support/browser.js";
import { seeWalk } from "./support/walks.js";

const at = "2027-01-07T09:00Z";

async function planEyeClinic(t, day, options) {
  const page = await openApp(t, "/place/eye-clinic", { at, ...options });
  await tap(page, "Plan a visit");
  await tap(page, day);
  await page.getByRole("textbox", { name: "Time" }).fill("1030");
  await tap(page, "Save visit");
  await see(page, "This allows");
  return page;
}

test("Home to the line for today's visit is one tap, and no link tells of the visit", async t => {
  const page = await planEyeClinic(t, /, today$/);
  assert.match(page.url(), /\/visit$/);
  await page.goto(new URL("/", page.url()).href);
  await see(page, "Your visit · Today, 10:30");

  await tap(page, "Directions to Eye Clinic");

  await seeWalk(page, "Car Park A", "Eye Clinic");
  assert.deepEqual([...new URL(page.url()).searchParams.keys()].sort(), ["from", "to"]);
});

test("Home to the line back to the car is two taps, choosing the start included", async t => {
  const page = await openApp(t, "/place/car-park-b", { at });
  await tap(page, "I parked here", "checkbox");
  await page.getByRole("checkbox", { checked: true }).waitFor();
  await page.goto(new URL("/", page.url()).href);

  await tap(page, /^Back to my car, Car Park B/);
  await tap(page, "Main Entrance");

  await seeWalk(page, "Main Entrance", "Car Park B");
});

test("a browser in another time zone downloads the visit at the campus's time", async t => {
  const page = await planEyeClinic(t, / 19 January$/, { timezoneId: "America/Los_Angeles" });
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Add to calendar")]);
  const event = await readFile(await download.path(), "utf8");
  assert.match(event, /^DTSTART:20270119T103000Z$/m);
  assert.match(event, /^SUMMARY:Eye Clinic$/m);
});
