import { inPackage } from "../../publisher/packageRoot.js";
import { Refusal } from "../../publisher/refusal.js";
import { installMissing } from "./packages.js";

/**
 * Installs what is missing, then runs `work`, whose result is the exit code. On a fresh clone there are no packages
 * until then, so `work` loads whatever needs one with `import()`.
 */
export async function runScript(work) {
  try {
    installMissing(inPackage());
    process.exitCode = await work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
