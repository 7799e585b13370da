import { inPackage } from "../publisher/packageRoot.js";
import { runNode } from "./support/runNode.js";
import { runScript } from "./support/runScript.js";

await runScript(async () => {
  const { embedSample } = await import("./support/sample.js");
  await embedSample();
  return runNode([inPackage("node_modules/jest/bin/jest.js"), ...process.argv.slice(2)], { env: { NODE_ENV: "test" } });
});
