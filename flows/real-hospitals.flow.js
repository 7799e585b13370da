import { test } from "node:test";
import { openApp } from "./support/app.js";
import { see, seePicture, tap } from "./support/browser.js";
import { needsShared, REAL_CAMPUSES, realCampus } from "./support/realCampuses.js";

for (const name of Object.keys(REAL_CAMPUSES)) {
  test(`${name} previews with its map and its credit, straight from the import`, needsShared, async t => {
    const page = await openApp(t, "/map", { campus: await realCampus(name) });
    await seePicture(page, "site-plan");
    await see(page, "© OpenStreetMap contributors");
  });
}

test("at Royal Gwent, offline, Maternity is found, opened, shown on the map and starred", needsShared, async t => {
  const page = await openApp(t, "/map", { campus: await realCampus("gwent") });
  await seePicture(page, "site-plan");
  await page.context().setOffline(true);

  await tap(page, "Search", "tab");
  await page.getByRole("searchbox").fill("Maternity");
  await page
    .getByRole("button", { name: /^Maternity/ })
    .first()
    .click();
  await tap(page, "Show on map");
  await page.getByRole("heading", { name: /^Maternity/ }).waitFor();
  await tap(page, "Search", "tab");
  await tap(page, "Add to favourites");

  await tap(page, "Favourites", "tab");
  await page.getByRole("button", { name: /^Maternity/ }).waitFor();
});
