import { runScript } from "./support/runScript.js";

await runScript(async () => {
  const { embedSample } = await import("./support/sample.js");
  await embedSample();
});
