import { runScript } from "./support/runScript.js";

await runScript(async () => {
  const { startApp } = await import("./support/startApp.js");
  return startApp(process.argv.slice(2));
});
