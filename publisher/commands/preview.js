import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { problemText } from "../campus/problems.js";
import { inPackage, IS_CHECKOUT, WEB_BUILD } from "../packageRoot.js";
import { previewCampus } from "../preview/previewCampus.js";
import { Refusal } from "../refusal.js";

const buildWebApp = () => spawnSync(process.execPath, [inPackage("scripts/buildWeb.js")], { stdio: "inherit" });

/** A checkout builds the browser app when it has to. An installed package came with it. */
function requireWebApp() {
  if (IS_CHECKOUT && buildWebApp().status !== 0) throw new Refusal("There can be no preview until that is mended.");
  if (!existsSync(WEB_BUILD)) {
    throw new Refusal("This copy of campus-guide came without the app. Install it again, without --ignore-scripts.");
  }
}

/** Prints the errors when they differ from the last page load's. */
function errorPrinter() {
  let printed = "";
  return found => {
    const errors = found.map(problemText).join("\n");
    if (errors === printed) return;
    printed = errors;
    console.error(
      errors ? `${errors}\nThe preview leaves out rows with errors. Mend them before you publish.` : "No errors now."
    );
  };
}

export async function run(dir, { port }) {
  console.error(`Reading ${dir}…`);
  const { url, close } = await previewCampus(dir, { webBuild: WEB_BUILD, port, onErrors: errorPrinter() });
  try {
    requireWebApp();
  } catch (error) {
    await close();
    throw error;
  }
  console.error("Open this in a browser, and reload it after you save a change. Ctrl-C stops it.");
  console.log(url);
}
