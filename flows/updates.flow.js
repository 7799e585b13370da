import assert from "node:assert/strict";
import { cpSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { before, test } from "node:test";
import sharp from "sharp";
import { ANSWERS, faultyHost } from "../__tests__/support/faultyHost.js";
import { buildingOf, listedPlace } from "../core/content/lookup.js";
import { readCampus } from "../publisher/campus/readCampus.js";
import { publishCampus } from "../publisher/host/publishCampus.js";
import { SAMPLE_HOST } from "../scripts/support/sample.js";
import { openApp } from "./support/app.js";
import { see, seePicture, tap } from "./support/browser.js";
import { scratchPath } from "./support/scratch.js";

// A browser has no pull-to-refresh, so these ask with "Check for updates".

function versionIn(host) {
  const { version, files } = JSON.parse(readFileSync(path.join(host, "manifest.json")));
  const paths = ["manifest.json", ...files.map(file => file.path)];
  return { version, files: new Map(paths.map(each => [each, readFileSync(path.join(host, each))])) };
}

const shipped = versionIn(SAMPLE_HOST);
let next;

before(async () => {
  const [campus, host] = ["campus", "host"].map(scratchPath);
  cpSync("sample-campus", campus, { recursive: true });
  cpSync(SAMPLE_HOST, host, { recursive: true });

  const places = path.join(campus, "places.csv");
  writeFileSync(places, readFileSync(places, "utf8").replace("eye-clinic,Eye Clinic,", "eye-clinic,Vision Centre,"));
  const { content } = await readCampus(campus);
  const photo = path.join(campus, buildingOf(content, listedPlace(content, "eye-clinic")).photo);
  writeFileSync(photo, await sharp(photo).greyscale().toBuffer());

  await publishCampus(campus, host, { approve: () => true });
  next = versionIn(host);
});

async function appWithUpdateWaiting(t) {
  const host = await faultyHost(shipped.files);
  t.after(host.close);
  const page = await openApp(t, "/information", { contentUrl: host.url });
  await tap(page, "Check for updates");
  await see(page, "The guide is up to date.");
  Object.assign(host, { files: next.files, asked: [] });
  return { host, page };
}

test("4. Content update", async t => {
  const { host, page } = await appWithUpdateWaiting(t);
  await tap(page, "Check for updates");
  await see(page, `Content version ${next.version}`);
  assert.deepEqual(
    host.asked.map(asked => asked.split("/")[0]),
    ["manifest.json", "bundles", "images"]
  );

  await host.close();
  await page.goto(new URL("/search?q=vision%20centre", page.url()).href);
  await page.getByRole("button", { name: /^Vision Centre,/ }).click();
  await page.getByRole("heading", { name: "Vision Centre" }).waitFor();
  await seePicture(page, "blob:");
});

test("5. Failed update", async t => {
  const { host, page } = await appWithUpdateWaiting(t);
  host.fault = { on: /^images/, answer: ANSWERS.dropped };
  await tap(page, "Check for updates");
  await see(page, `You still have version ${shipped.version}.`);

  await page.goto(new URL("/place/eye-clinic", page.url()).href);
  await page.getByRole("heading", { name: "Eye Clinic", exact: true }).waitFor();
  await seePicture(page, "/assets/");
});
