import { execFileSync } from "node:child_process";
import { existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { scratchFolder } from "./support/command.js";

const read = (...parts) => readFileSync(path.join(...parts), "utf8");
const found = (pattern, text) => [...text.matchAll(pattern)].map(([, name]) => name);

let manifest, plist;

beforeAll(() => {
  const project = scratchFolder({ "package.json": read("package.json"), "app.config.js": read("app.config.js") });
  for (const name of ["node_modules", "mobile"]) symlinkSync(path.resolve(name), path.join(project, name), "junction");
  const settings = { APP_NAME: "Guide", GOOGLE_MAPS_ANDROID_KEY: "android-key", GOOGLE_MAPS_IOS_KEY: "ios-key" };
  execFileSync(process.execPath, ["node_modules/expo/bin/cli", "prebuild", "--no-install"], {
    cwd: project,
    env: { ...process.env, ...settings, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
  manifest = read(project, "android/app/src/main/AndroidManifest.xml");
  plist = read(project, "ios/Guide/Info.plist");
});

/** Android's build adds each library's permissions to the app's, less those that the app removes. */
function androidPermissions() {
  const libraries = Object.keys(JSON.parse(read("package-lock.json")).packages)
    .filter(Boolean)
    .map(folder => path.join(folder, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
  const everything = [manifest, ...libraries.map(file => read(file))].join();
  const removed = found(/permission\.(\w+)"[^>]*tools:node="remove"/g, manifest);
  const asked = found(/<uses-permission[^>]*android:name="[\w.]*\.(\w+)"/g, everything);
  return [...new Set(asked)].filter(name => !removed.includes(name)).sort();
}

const iosPermissions = () => found(/<key>(NS\w+UsageDescription)</g, plist);

test("Android asks for location while in use and the network, and nothing else", () => {
  expect(androidPermissions()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "INTERNET",
  ]);
});

test("iOS can ask for location only while in use, and does nothing in the background", () => {
  expect(iosPermissions().filter(name => name.includes("Location"))).toEqual(["NSLocationWhenInUseUsageDescription"]);
  expect(plist).not.toContain("UIBackgroundModes");
});

test("every permission has its reason in the docs", () => {
  const documented = found(/`(\w+)`/g, read("docs/privacy.md"));
  expect([...androidPermissions(), ...iosPermissions()].filter(name => !documented.includes(name))).toEqual([]);
});

test("records stay out of cloud backups", () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(plist).not.toContain("RCTAsyncStorageExcludeFromBackup");
});

test("each phone gets its own Maps key", () => {
  expect(manifest).toContain('"com.google.android.geo.API_KEY" android:value="android-key"');
  expect(plist).toMatch(/GMSApiKey<\/key>\s*<string>ios-key/);
});
