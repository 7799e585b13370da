import { isInstalled } from "../../scripts/support/packages.js";
import { scratchFolder } from "../support/command.js";

const listing = packages => JSON.stringify({ packages });
const zod = { "node_modules/zod": { version: "4.0.0" } };
const jestPackage = { "node_modules/jest": { version: "29.7.0", dev: true } };
const onlyForMacs = { "node_modules/fsevents": { version: "2.3.3", optional: true } };

const LOCK = { "package-lock.json": listing({ "": { version: "1.0.0" }, ...zod, ...jestPackage, ...onlyForMacs }) };
const FOLDERS = { "node_modules/zod/package.json": "{}", "node_modules/jest/package.json": "{}" };
const finished = packages => ({ "node_modules/.package-lock.json": listing(packages) });

test.each([
  ["a whole install", { ...FOLDERS, ...finished({ ...zod, ...jestPackage }) }, true],
  ["a fresh clone", {}, false],
  ["an install that was cut short", FOLDERS, false],
  ["an install for production", { ...FOLDERS, ...finished(zod) }, false],
  [
    "an install from an older lock file",
    { ...FOLDERS, ...finished({ ...jestPackage, "node_modules/zod": { version: "3.0.0" } }) },
    false,
  ],
  ["an install whose packages were deleted", finished({ ...zod, ...jestPackage }), false],
])("%s", (_, files, isWhole) => {
  expect(isInstalled(scratchFolder({ ...LOCK, ...files }))).toBe(isWhole);
});
