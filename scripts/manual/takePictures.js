import { mkdir } from "node:fs/promises";
import sharp from "sharp";
import { startBrowser, visit } from "../../flows/support/browser.js";
import { serveBuild } from "../../flows/support/serveBuild.js";
import { TOUR_TIME } from "../../flows/support/tour.js";
import { serveHost } from "../../publisher/host/serveHost.js";
import { inPackage, WEB_BUILD } from "../../publisher/packageRoot.js";
import { SAMPLE_HOST } from "../support/sample.js";
import { PICTURES } from "./scenes.js";

const FOLDER = inPackage("docs/pictures");
const DENSITY = 1.5;
const SETTLING_TIME = 1500;

const sideBySide = shots => `
  <main style="display: inline-flex; gap: 24px; padding: 24px; background: #E8E4E1">
    ${shots.map(shot => `<img style="border-radius: 24px" srcset="data:image/png;base64,${shot} ${DENSITY}x">`).join("")}
  </main>`;

/** Writes each of the manual's pictures, from the browser build with the sample inside. */
export async function takePictures() {
  const [site, host, browser] = await Promise.all([serveBuild(WEB_BUILD), serveHost(SAMPLE_HOST), startBrowser()]);
  const device = { at: TOUR_TIME, deviceScaleFactor: DENSITY, hostingPage: { contentUrl: host.url } };

  async function shoot({ link, size, act }) {
    const page = await visit(browser, new URL(link, site.url).href, { size, ...device });
    await act?.(page);
    await page.waitForTimeout(SETTLING_TIME);
    return (await page.screenshot()).toString("base64");
  }

  try {
    await mkdir(FOLDER, { recursive: true });
    const mount = await browser.newPage({ deviceScaleFactor: DENSITY });
    for (const [name, scenes] of Object.entries(PICTURES)) {
      await mount.setContent(sideBySide(await Promise.all(scenes.map(shoot))));
      await sharp(await mount.locator("main").screenshot())
        .webp({ quality: 88 })
        .toFile(`${FOLDER}/${name}.webp`);
    }
  } finally {
    await Promise.all([site.close(), host.close(), browser.close()]);
  }
}
