import { isFolder, mapFileIn } from "../campus/files.js";
import { Refusal } from "../refusal.js";
import { listenWith, sendText } from "./listen.js";
import { sendFile } from "./sendFile.js";

// The app's browser build fetches from another address than its own.
const OPEN_TO_ALL_PAGES = new Map([
  ["Access-Control-Allow-Origin", "*"],
  ["Access-Control-Allow-Headers", "*"],
  ["Allow", "GET, HEAD, OPTIONS"],
  ["X-Content-Type-Options", "nosniff"],
]);

/**
 * Serves a host folder as it is at each request, on a free port of the loopback address unless told otherwise.
 *
 * @example const { url, close } = await serveHost("host");
 */
export async function serveHost(host, where = {}) {
  if (!isFolder(host)) {
    throw new Refusal(`There is no folder ${host}. Make it with: campus-guide publish CAMPUS --to ${host}`);
  }
  if (mapFileIn(host)) {
    throw new Refusal(`${host} is a campus folder, with your own notes in it. Serve the folder that you publish to.`);
  }
  return listenWith((request, response) => {
    response.setHeaders(OPEN_TO_ALL_PAGES);
    if (request.method === "OPTIONS") response.writeHead(204).end();
    else if (["GET", "HEAD"].includes(request.method)) sendFile(request, response, { root: host });
    else sendText(response, 405, "This host only gives out files.");
  }, where);
}
