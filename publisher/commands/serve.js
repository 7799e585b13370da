import { existsSync } from "node:fs";
import path from "node:path";
import { MANIFEST } from "../host/hostFiles.js";
import { serveHost } from "../host/serveHost.js";

export async function run(host, { port, listen }) {
  const { url } = await serveHost(host, { port, listen });
  if (!existsSync(path.join(host, MANIFEST))) console.error(`Nothing has been published to ${host} yet.`);
  console.error(`Serving ${host} until you press Ctrl-C, at:`);
  console.log(url);
}
