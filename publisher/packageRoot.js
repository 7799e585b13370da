import { existsSync } from "node:fs";
import path from "node:path";

/** A path in this package, wherever it is installed and whichever folder the command is run from. */
export const inPackage = (...parts) => path.join(import.meta.dirname, "..", ...parts);

/** An installed package has the command and the built browser app, but not the app's source. */
export const IS_CHECKOUT = existsSync(inPackage("mobile"));

export const EMBEDDED_CAMPUS = inPackage("mobile/assets/campus");

export const WEB_BUILD = inPackage("dist/web");
