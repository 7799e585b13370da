import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./support/app.js";
import { see, seePicture, tap } from "./support/browser.js";
import { seeWalk } from "./support/walks.js";

const at = "2027-01-07T10:00Z";

test("a place is open by the campus's clock, and its nearest car park is a tap from the line", async t => {
  const page = await openApp(t, "/place/eye-clinic", { at, timezoneId: "Asia/Tokyo" });
  await seePicture(page, "outpatients");
  await see(page, "Open · closes 17:00");
  await tap(page, /^Car Park A, Nearest car park/);
  await seeWalk(page, "Car Park A", "Eye Clinic");
});

test("a browser with no share sheet copies the message, and its link opens the place", async t => {
  const page = await openApp(t, "/place/ward-7", { at, permissions: ["clipboard-read", "clipboard-write"] });
  await page.evaluate(() => delete Navigator.prototype.share);
  await tap(page, "Share");
  await tap(page, "Copy");
  await see(page, "Copied");

  const lines = (await page.evaluate(() => navigator.clipboard.readText())).split(/\r?\n/);
  assert.deepEqual(lines.slice(0, 3), ["Ward 7", "Building 6, Beech Tower · Floor 4", "Sample General Hospital"]);
  await page.goto(lines.at(-1));
  await see(page, "Formerly Ward 9");
});
