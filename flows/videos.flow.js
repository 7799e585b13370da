import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./support/app.js";
import { see, seePicture, tap } from "./support/browser.js";

const cards = page => page.getByRole("button", { name: /, From / });
const seeItPlay = page => page.waitForFunction(() => document.querySelector("video")?.currentTime > 0.3);

test("each of the sample's videos plays", async t => {
  const page = await openApp(t, "/videos");
  await cards(page).first().waitFor();
  assert.equal(await cards(page).count(), 3);
  for (const card of await cards(page).all()) {
    await card.click();
    await seeItPlay(page);
    await tap(page, "Back");
  }
});

test("7. Offline video", async t => {
  const page = await openApp(t, "/videos");
  await seePicture(page, "/assets/");
  await page.context().setOffline(true);
  await cards(page).first().click();
  await see(page, "Videos need an internet connection");
  await tap(page, "Retry");
  await see(page, "Videos need an internet connection");

  await page.context().setOffline(false);
  await seeItPlay(page);
});

test("Retry plays a video that failed", async t => {
  const page = await openApp(t, "/videos");
  await page.route("**/*.mp4", request => request.abort());
  await cards(page).first().click();
  await see(page, "Videos need an internet connection");

  await page.unroute("**/*.mp4");
  await tap(page, "Retry");
  await seeItPlay(page);
});
