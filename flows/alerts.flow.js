import { test } from "node:test";
import { openApp } from "./support/app.js";
import { see, tap } from "./support/browser.js";

test("6. Alert banner", async t => {
  const page = await openApp(t, "/alert/blood-tests-moved");
  await tap(page, "Back");
  await tap(page, "2 new alerts");
  await page
    .getByRole("button", { name: /, New, / })
    .first()
    .click();
  await tap(page, "Home", "tab");
  await see(page, "1 new alert");
});

test("a tablet shows an alert beside the list, and the browser's Back closes it", async t => {
  const page = await openApp(t, "/alerts", { size: "tablet" });
  await page.getByRole("button", { name: /^Blood tests have moved/ }).click();
  await see(page, "Affected places");
  await see(page, "Pond Boardwalk is closed");
  await page.goBack();
  await see(page, "Choose an alert to read it here");
});
