import assert from "node:assert/strict";
import { test } from "node:test";
import { regularsRecords } from "../bench/support/regular.js";
import { readSource } from "../publisher/campus/readSource.js";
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
  await see(page, "Drag the dots");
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

test("a row held at the foot of a long list scrolls it, and lands far down", async t => {
  const page = await openApp(t, "/favourites");
  const { favourites } = regularsRecords(await readSource("sample-campus"));
  await page.evaluate(list => (localStorage["records/favourites"] = JSON.stringify(list)), favourites);
  await page.reload();

  await row(page, favourites[6].name).scrollIntoViewIfNeeded();
  const { x, y } = await row(page, favourites[6].name).boundingBox();
  await page.mouse.move(x - 24, y + 30);
  await page.mouse.down();
  await page.mouse.move(x - 24, 770, { steps: 10 });
  await row(page, favourites[40].name).first().waitFor();
  await page.mouse.up();
  await page.waitForFunction(
    id => JSON.parse(localStorage["records/favourites"]).findIndex(({ placeId }) => placeId === id) > 25,
    favourites[6].placeId
  );
});

test("stars made in two windows are both kept", async t => {
  const page = await openApp(t, "/place/eye-clinic");
  const other = await page.context().newPage();
  await other.goto(new URL("/place/pharmacy", page.url()).href);
  await tap(other, "Add to favourites");
  await tap(other, "Favourites", "tab");

  await tap(page, "Add to favourites");
  await row(other, "Eye Clinic").waitFor();
  assert.deepEqual(await namesFromTop(other), ["Pharmacy", "Eye Clinic"]);
});
