import { serveHost } from "../host/serveHost.js";

export async function run(host, { port, listen }) {
  const { url } = await serveHost(host, { port, listen });
  console.error(`Serving ${host} until you press Ctrl-C, at:`);
  console.log(url);
}
