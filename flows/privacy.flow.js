import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./support/app.js";
import { see, tap } from "./support/browser.js";

test("the app calls only its own site and the content host, and tells neither what the user does", async t => {
  const page = await openApp(t, "/");
  const requests = [];
  page.context().on("request", request => requests.push(request));
  await page.reload();

  await tap(page, "Search", "tab");
  await page.getByRole("searchbox").fill("glaucoma");
  await page.getByRole("button", { name: /^Eye Clinic,/ }).click();
  await tap(page, "Add to favourites");
  await tap(page, "Show on map");
  await tap(page, "Favourites", "tab");
  await tap(page, "Directions to Eye Clinic");
  await page.getByRole("button", { name: /^Car Park A/ }).click();
  await see(page, "Avoid steps");
  await tap(page, "Home", "tab");
  for (const screen of ["Getting Here", "Alerts", "Contacts", "Public Transport", "Information", "Emergency"]) {
    await tap(page, screen);
    await tap(page, "Back");
  }
  await tap(page, "Video Guides");
  await page.getByRole("button", { name: /Maternity/ }).click();
  await page.waitForFunction(() => document.querySelector("video")?.currentTime > 0);

  const own = await page.evaluate(() => [location.origin, new URL(window.campusGuide.contentUrl).origin]);
  const urls = requests.map(request => new URL(request.url())).filter(url => url.protocol !== "data:");
  assert.deepEqual(new Set(urls.map(url => url.origin)), new Set(own));
  assert.deepEqual(new Set(requests.map(request => request.method())), new Set(["GET"]));
  const sent = await Promise.all(
    requests.map(async request => request.url() + JSON.stringify(await request.allHeaders()))
  );
  assert.deepEqual(
    sent.filter(text => /glaucoma|=eye-clinic|place\/eye-clinic/.test(text)),
    []
  );
});
