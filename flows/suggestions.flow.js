import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./support/app.js";
import { see, tap, watchHandOvers } from "./support/browser.js";

// A browser cannot know whether there is a mail account, so "No mail account" is tested in Jest alone.

test("10. Suggestion validation", async t => {
  const page = await openApp(t, "/place/eye-clinic");
  const handedOver = await watchHandOvers(page);
  await tap(page, "Suggest change");
  await page.getByLabel("Details").fill("Wrong");
  await tap(page, "Send");
  await see(page, "Details must be 10 to 1,000 characters.");
  assert.deepEqual(handedOver, []);
});

test("what was typed survives a reload, and reaches the mail app as text", async t => {
  const details = "Beside A&E?bcc=x@example.org <b>100%</b>";
  const page = await openApp(t, "/suggest");
  await page.getByLabel("Proposed name").fill("Chapel");
  await page.getByLabel("Details").fill(details);
  await page.reload();

  const handedOver = await watchHandOvers(page);
  await tap(page, "Send");
  await see(page, "Handed to your mail app");
  const { protocol, searchParams } = new URL(handedOver[0]);
  assert.deepEqual([protocol, ...searchParams.keys()], ["mailto:", "subject", "body"]);
  assert.equal(searchParams.get("subject"), "[New place] Chapel");
  assert.ok(searchParams.get("body").includes(details));
});
