import { filesIn } from "../publisher/host/folders.js";
import { inPackage } from "../publisher/packageRoot.js";
import { Refusal } from "../publisher/refusal.js";
import { runNode } from "./support/runNode.js";
import { runScript } from "./support/runScript.js";

const nameOf = file => file.replace(/^flows\/|\.flow\.js$/g, "");

function flowFiles(wanted) {
  const names = filesIn(inPackage("flows"))
    .filter(file => file.endsWith(".flow.js"))
    .map(nameOf);
  const unknown = wanted.find(name => !names.includes(name));
  if (unknown) throw new Refusal(`There is no flow called ${unknown}. The flows are: ${names.join(", ")}.`);
  return (wanted.length ? wanted : names).map(name => `flows/${name}.flow.js`);
}

await runScript(async () => {
  const args = process.argv.slice(2);
  const options = args.filter(arg => arg.startsWith("--"));
  const files = flowFiles(args.filter(arg => !options.includes(arg)).map(nameOf));

  const { embedSample } = await import("./support/sample.js");
  const { buildWeb } = await import("./support/webBuild.js");
  await embedSample();
  await buildWeb();
  return runNode(["--test", "--test-reporter=spec", ...options, ...files]);
});
