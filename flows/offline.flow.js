import { test } from "node:test";
import { openApp } from "./support/app.js";
import { seePicture, tap } from "./support/browser.js";

test("1. Offline first launch", async t => {
  // Loading the page is a browser's way of installing. After that nothing can be reached.
  const page = await openApp(t, "/");
  await seePictureFetched(page);
  await page.context().setOffline(true);

  await tap(page, "Campus Map");
  await seePicture(page, "site-plan");
  await page.getByRole("button", { name: /^Car Park A/ }).waitFor();
  await tap(page, "Building 3, Outpatients");
  await page.getByRole("button", { name: /^Eye Clinic,/ }).click();
  await seePicture(page, "outpatients");
});

async function seePictureFetched(page) {
  await page.waitForFunction(() =>
    ["site-plan", "outpatients"].every(part => performance.getEntries().some(({ name }) => name.includes(part)))
  );
}
