import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

export const SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};

function findChromium() {
  const names = ["chromium", "chromium-browser", "google-chrome"];
  const onPath = process.env.PATH.split(path.delimiter).flatMap(folder => names.map(name => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) throw new Error("Install Chromium, or set CHROMIUM_PATH to where it is.");
  return found;
}

/** Starts Chromium. `textScale` is the browser's own text size setting: 2 is 200%. */
export const startBrowser = ({ textScale = 1, args = [] } = {}) =>
  chromium.launch({
    executablePath: findChromium(),
    args: [`--blink-settings=defaultFontSize=${16 * textScale}`, "--disable-quic", ...args],
  });

/**
 * Opens the app at a URL as a new user, and waits for its tabs. `page.faults` gathers the errors that it throws.
 * `hostingPage` becomes window.campusGuide, `at` sets the clock, and other options are the browser context's.
 */
export async function visit(browser, url, { size = "phone", hostingPage, at, ...options } = {}) {
  const context = await browser.newContext({ viewport: SIZES[size], locale: "en-GB", hasTouch: true, ...options });
  const page = await context.newPage();
  page.faults = [];
  page.on("pageerror", error => page.faults.push(error.message));
  // A screen's crash is caught by the app, and React then logs the error with its stack.
  page.on("console", message => /^\w*Error.*\n\s+at /.test(message.text()) && page.faults.push(message.text()));
  if (hostingPage) await page.addInitScript(given => (window.campusGuide = given), hostingPage);
  if (at) await page.clock.setSystemTime(new Date(at));
  await page.goto(url, { timeout: 120000 });
  await page.getByRole("tab", { name: "Home" }).waitFor();
  return page;
}

/** Taps the visible control with this name. */
export const tap = (page, name, role = "button") => page.getByRole(role, { name, exact: true }).click();

/** Waits for these words to be in sight, and fails if they never are. */
export const see = (page, words) => page.getByText(words).filter({ visible: true }).first().waitFor();

/** Waits for a picture whose address holds this text to have loaded and be in sight. */
export const seePicture = (page, part) =>
  page.waitForFunction(
    text =>
      [...document.images].some(image => image.src.includes(text) && image.naturalWidth && image.checkVisibility()),
    part
  );

/** A list that gathers the tel and mailto links that the page hands to other apps. */
export async function watchHandOvers(page) {
  const links = [];
  const session = await page.context().newCDPSession(page);
  await session.send("Page.enable");
  session.on("Page.frameRequestedNavigation", ({ url }) => links.push(url));
  return links;
}
