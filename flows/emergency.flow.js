import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./support/app.js";
import { see, tap, watchHandOvers } from "./support/browser.js";
import { seeWalk } from "./support/walks.js";

test("Home to the line to an emergency department is three taps, offline, and dials nothing", async t => {
  const page = await openApp(t, "/", { at: "2027-01-07T03:00Z" });
  const handedOver = await watchHandOvers(page);
  await page.context().setOffline(true);

  await tap(page, "Emergency");
  await see(page, "Call 999");
  await see(page, "Open · 24 hours");
  await tap(page, "Directions to Emergency Department");
  await tap(page, "Main Entrance");

  await seeWalk(page, "Main Entrance", "Emergency Department");
  assert.deepEqual(handedOver, []);
});
