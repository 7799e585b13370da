import { runScript } from "./support/runScript.js";

await runScript(async () => {
  const { buildWeb } = await import("./support/webBuild.js");
  await buildWeb();
});
