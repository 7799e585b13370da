import { rename, rm } from "node:fs/promises";
import { embedHost } from "../../publisher/host/embedHost.js";
import { withLock } from "../../publisher/host/lock.js";
import { inPackage, WEB_BUILD } from "../../publisher/packageRoot.js";
import { Refusal } from "../../publisher/refusal.js";
import { runExpo } from "./runNode.js";
import { publishSample, SAMPLE_HOST } from "./sample.js";
import { whenChanged } from "./whenChanged.js";

const SAMPLE_MODULE = inPackage("dist/sample");
const UNFINISHED_BUILD = inPackage(".cache/web");
export const APP_SOURCES = [
  "index.js",
  "app.config.js",
  "metro.config.cjs",
  "package-lock.json",
  "core",
  "mobile",
  "public",
].map(name => inPackage(name));

// The package carries this build to other hospitals, so nothing of this checkout's own campus or settings goes in.
const NEUTRAL = {
  NODE_ENV: "production",
  EXPO_NO_DOTENV: "1",
  EXPO_PUBLIC_CONTENT_URL: "",
};

/** Exports an Expo project, by default this app with the `embedded` campus inside, into the folder `to`. */
export async function exportApp({ platform, to, embedded = SAMPLE_MODULE, project = inPackage() }) {
  const args = ["export", "--platform", platform, "--output-dir", to, project];
  const env = { ...NEUTRAL, CAMPUS_GUIDE_EMBEDDED: embedded };
  const code = await runExpo(args, { env, stdio: ["ignore", "ignore", "inherit"] });
  if (code !== 0) throw new Refusal("The app could not be built. The reason is above.");
}

async function exportWeb() {
  console.error("Building the app for the browser. The first time, this takes about a minute…");
  await exportApp({ platform: "web", to: UNFINISHED_BUILD });
  await rm(WEB_BUILD, { recursive: true, force: true });
  await rename(UNFINISHED_BUILD, WEB_BUILD);
}

/** Builds dist/web, the browser app with the sample inside, unless it is up to date. */
export function buildWeb() {
  async function build() {
    await publishSample();
    await embedHost(SAMPLE_HOST, SAMPLE_MODULE);
    const inputs = [SAMPLE_MODULE, ...APP_SOURCES];
    await whenChanged({ name: "web", inputs, outputs: [WEB_BUILD] }, exportWeb);
  }
  return withLock(inPackage("dist"), build, () => console.error("Waiting for another build to finish…"));
}
