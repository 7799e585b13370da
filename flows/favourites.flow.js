import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./support/app.js";
import { see, tap, watchHandOvers } from "./support/browser.js";
import { dragBy } from "./support/drag.js";

const row = (page, name) => page.getByRole("button", { name: new RegExp(`^${name},`) });

async function namesFromTop(page) {
  await see(page, "Drag the dots");
  const buttons = await page.getByRole("button", { name: /^Directions to / }).all();
  const labels = await Promise.all(buttons.map(button => button.getAttribute("aria-label")));
  return labels.map(label => label.replace("Directions to ", ""));
}

async function withThreeFavourites(t) {
  const page = await openApp(t, "/");
  for (const id of ["eye-clinic", "pharmacy", "ward-7"]) {
    await page.goto(new URL(`/place/${id}`, page.url()).href);
    await tap(page, "Add to favourites");
  }
  await tap(page, "Favourites", "tab");
  // The list measures its rows before it lets them be dragged.
  await page.waitForTimeout(1000);
  return page;
}

test("2. Favouriting", async t => {
  const page = await openApp(t, "/place/eye-clinic");
  await tap(page, "Add to favourites");
  await tap(page, "Favourites", "tab");
  await row(page, "Eye Clinic").click();
  await tap(page, "Remove from favourites");
  await tap(page, "Back");
  await see(page, "Tap the star on any place to keep it here.");
});

for (const pointer of ["mouse", "touch"]) {
  test(`3. Reordering favourites, by ${pointer}`, async t => {
    const page = await withThreeFavourites(t);
    const [first, third] = await Promise.all(["Eye Clinic", "Ward 7"].map(name => row(page, name).boundingBox()));
    const handle = { x: third.x - 24, y: third.y + 30 };
    await dragBy[pointer](page, handle, { x: handle.x, y: first.y + 5 });
    await page.waitForFunction(() => JSON.parse(localStorage["records/favourites"])[0].placeId === "ward-7");

    await page.reload();
    assert.deepEqual(await namesFromTop(page), ["Ward 7", "Eye Clinic", "Pharmacy"]);
  });

  test(`a swipe by ${pointer} removes a favourite, and Undo puts it back`, async t => {
    const page = await withThreeFavourites(t);
    const { x, y, width } = await row(page, "Pharmacy").boundingBox();
    await dragBy[pointer](page, { x: x + width - 10, y: y + 30 }, { x: x + 10, y: y + 30 });
    await see(page, "Pharmacy removed");
    assert.deepEqual(await namesFromTop(page), ["Eye Clinic", "Ward 7"]);

    await tap(page, "Undo");
    await row(page, "Pharmacy").waitFor();
    assert.deepEqual(await namesFromTop(page), ["Eye Clinic", "Pharmacy", "Ward 7"]);
  });
}

test("Home to calling a favourite is two taps", async t => {
  const page = await withThreeFavourites(t);
  await page.goto(new URL("/", page.url()).href);
  const handedOver = await watchHandOvers(page);

  await tap(page, "Favourites", "tab");
  await tap(page, "Call Pharmacy");
  assert.match(handedOver[0], /^tel:01632960\d{3}$/);
});
