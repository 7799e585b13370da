import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { on, once } from "node:events";
import { test } from "node:test";
import { listenWith } from "../publisher/host/listen.js";
import { see, startBrowser, tap, visit } from "./support/browser.js";

async function printedAddresses(start) {
  let printed = "";
  for await (const [piece] of on(start.stdout, "data", { close: ["end"] })) {
    const [, app, host] = /In a browser: +(\S+).*Updates from: +(\S+)\n/s.exec((printed += piece)) ?? [];
    if (app) return { app, host };
  }
  assert.fail(`npm start ended without printing its addresses:\n${printed}`);
}

test("npm start runs the app and its host, though its port is busy, and stops both on Ctrl-C", async t => {
  const neighbour = await listenWith((request, response) => response.end(), {});
  t.after(neighbour.close);
  const start = spawn(process.execPath, ["scripts/start.js", "--port", new URL(neighbour.url).port], {
    env: { ...process.env, EXPO_NO_DOTENV: "1", EXPO_PUBLIC_CONTENT_URL: "" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  t.after(() => start.kill());
  const { app, host } = await printedAddresses(start);

  const browser = await startBrowser();
  t.after(() => browser.close());
  const page = await visit(browser, `${app}information`);
  await tap(page, "Check for updates");
  await see(page, /up to date/i);
  assert.deepEqual(page.faults, []);
  await page.close();

  start.kill("SIGINT");
  await once(start, "exit");
  for (const url of [app, host]) await assert.rejects(fetch(url));
});
