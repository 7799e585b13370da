import { runScript } from "./support/runScript.js";

await runScript(async () => {
  const { buildWeb } = await import("./support/webBuild.js");
  const { takePictures } = await import("./manual/takePictures.js");
  await buildWeb();
  await takePictures();
});
