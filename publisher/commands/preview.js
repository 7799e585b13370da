import { spawnSync } from "node:child_process";
import { problemText } from "../campus/problems.js";
import { inPackage, IS_CHECKOUT, WEB_BUILD } from "../packageRoot.js";
import { previewCampus } from "../preview/previewCampus.js";
import { Refusal } from "../refusal.js";

function buildWebApp() {
  const { status } = spawnSync(process.execPath, [inPackage("scripts/buildWeb.js")], { stdio: "inherit" });
  if (status !== 0) throw new Refusal("So there is no preview.");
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
  if (IS_CHECKOUT) buildWebApp();
  console.error(`Reading ${dir}…`);
  const { url } = await previewCampus(dir, { webBuild: WEB_BUILD, port, onErrors: errorPrinter() });
  console.error("Open this in a browser, and reload it after you save a change. Ctrl-C stops it.");
  console.log(url);
}
