import assert from "node:assert/strict";
import { after } from "node:test";
import { serveHost } from "../../publisher/host/serveHost.js";
import { WEB_BUILD } from "../../publisher/packageRoot.js";
import { previewCampus } from "../../publisher/preview/previewCampus.js";
import { SAMPLE_HOST } from "../../scripts/support/sample.js";
import { startBrowser, visit } from "./browser.js";
import { serveBuild } from "./serveBuild.js";

const browsers = new Map();
after(() => Promise.all([...browsers.values()].map(async browser => (await browser).close())));

function browserAt(textScale) {
  if (!browsers.has(textScale)) browsers.set(textScale, startBrowser({ textScale }));
  return browsers.get(textScale);
}

/**
 * Opens the built app at a link, for one test, which fails if the page throws. It shows the sample, and updates from
 * `contentUrl` or else the sample's own host. Given a `campus` folder, it shows that through the real preview.
 * Other options are those of `visit`.
 */
export async function openApp(t, link, { campus, contentUrl, textScale = 1, ...options } = {}) {
  const servers = [await (campus ? previewCampus(campus, { webBuild: WEB_BUILD }) : serveBuild(WEB_BUILD))];
  if (!campus && !contentUrl) servers.push(await serveHost(SAMPLE_HOST));
  t.after(() => Promise.all(servers.map(server => server.close())));

  const hostingPage = campus ? undefined : { contentUrl: contentUrl ?? servers[1].url };
  const page = await visit(await browserAt(textScale), new URL(link, servers[0].url).href, { hostingPage, ...options });
  t.after(async () => {
    await page.context().close();
    assert.deepEqual(page.faults, []);
  });
  return page;
}
