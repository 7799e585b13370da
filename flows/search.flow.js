import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./support/app.js";
import { see, tap } from "./support/browser.js";

const fieldOf = page => page.getByRole("searchbox");
const rowOf = (page, name) => page.getByRole("button", { name: new RegExp(`^${name},`) });
const opened = (page, name) => page.getByRole("heading", { name, level: 1 }).waitFor();

test("from Home's pill to a place by the keyboard alone", async t => {
  const page = await openApp(t, "/");
  await page.getByRole("button", { name: "Find a clinic, ward or service" }).press("Enter");
  await fieldOf(page).and(page.locator(":focus")).waitFor();
  await page.keyboard.type("blood tset");
  await see(page, "Also called blood test");
  await page.waitForURL(/\/search\?q=blood%20tset$/);

  for (const key of ["Tab", "Tab", "Enter"]) await page.keyboard.press(key);
  await opened(page, "Phlebotomy");
});

test("the query and the scroll position survive going back", async t => {
  const page = await openApp(t, "/search?q=ward");
  await page.getByRole("button", { name: /^Show all \d+ in Places/ }).click();
  const row = rowOf(page, "Ward 4B");
  await row.scrollIntoViewIfNeeded();
  const before = await row.boundingBox();

  await row.click();
  await opened(page, "Ward 4B");
  await page.goBack();
  await row.waitFor();
  assert.equal(await fieldOf(page).inputValue(), "ward");
  assert.deepEqual(await row.boundingBox(), before);
});

test("8. Search", async t => {
  const page = await openApp(t, "/search");
  await fieldOf(page).pressSequentially("pha");
  await page.getByRole("heading", { name: "Places" }).waitFor();
  await rowOf(page, "Pharmacy").waitFor();
});

test("9. Empty search", async t => {
  const page = await openApp(t, "/search");
  await fieldOf(page).pressSequentially("zzqq");
  await tap(page, "No match — suggest a new place?");
  assert.equal(await page.getByLabel("Proposed name").inputValue(), "zzqq");
});

test("the Emergency card is in sight on a small phone with large text", async t => {
  const page = await openApp(t, "/search", { size: "small", textScale: 2 });
  await fieldOf(page).fill("can't breathe");
  const { x, y, width } = await page.getByRole("button", { name: /^Call 999/ }).boundingBox();
  assert.ok(y < 150 && x >= 0 && x + width <= 320);
});

test("on a tablet a result opens beside the list", async t => {
  const page = await openApp(t, "/search?q=chemist", { size: "tablet" });
  await rowOf(page, "Pharmacy").click();
  const title = await page.getByRole("heading", { name: "Pharmacy", level: 2 }).boundingBox();
  const field = await fieldOf(page).boundingBox();
  assert.ok(field.x + field.width < title.x);
});

test("the browser's Back retraces each change of tab", async t => {
  const page = await openApp(t, "/");
  const paths = { Map: "/map", Favourites: "/favourites", Home: "/" };
  const reach = path => page.waitForURL(url => url.pathname === path);
  for (const [tab, path] of Object.entries(paths)) await Promise.all([tap(page, tab, "tab"), reach(path)]);
  for (const path of [paths.Favourites, paths.Map]) await Promise.all([page.goBack(), reach(path)]);
});
