import { readFileSync } from "node:fs";
import path from "node:path";
import { hashInPath } from "../host/hostFiles.js";
import { listenWith, sendText } from "../host/listen.js";
import { cacheControlFor, requestedPath, sendFile } from "../host/sendFile.js";
import { liveCampus } from "./liveCampus.js";
import { pageWith } from "./page.js";

const PICTURE_TYPES = { ".jpg": "image/jpeg", ".png": "image/png", ".webp": "image/webp" };

/** What `expo export` writes beside the page. Every other address is one of the app's links. */
const APP_FILE = /^(_expo\/|assets\/|favicon\.ico$)/;

/** A web page elsewhere can point a name of its own at this computer, to read what is not published yet. */
const OWN_ADDRESS = /^(127\.0\.0\.1|localhost)(:\d+)?$/;

function sendMedia(request, response, file) {
  if (!file) return sendText(response, 404, "The campus has no such picture or video. Reload the page.");
  if (file.source) {
    const { dir, base } = path.parse(file.source);
    return sendFile(request, response, { root: dir, urlPath: encodeURIComponent(base) });
  }
  const type = PICTURE_TYPES[path.extname(file.path)];
  response.writeHead(200, { "Content-Type": type, "Cache-Control": cacheControlFor(file.path) }).end(file.data);
}

/**
 * Serves the browser app in `webBuild` on the loopback address, showing a campus folder as it is at each page load.
 * `onErrors` hears what each reading found.
 *
 * @example const { url, close } = await previewCampus("sample-campus", { webBuild: "dist/web" });
 */
export async function previewCampus(dir, { webBuild, port, onErrors }) {
  const campus = liveCampus(dir);

  async function read() {
    const { content, errors } = await campus.read();
    onErrors?.(errors);
    return { content, problems: errors.length };
  }

  async function sendPage(request, response) {
    const html = readFileSync(path.join(webBuild, "index.html"), "utf8");
    const page = pageWith(html, { contentUrl: `http://${request.headers.host}/`, preview: await read() });
    response.writeHead(200, { "Content-Type": "text/html; charset=utf-8", "Cache-Control": "no-store" }).end(page);
  }

  function answer(request, response) {
    const asked = requestedPath(request);
    if (!OWN_ADDRESS.test(request.headers.host)) sendText(response, 403, "Open the address that preview printed.");
    else if (APP_FILE.test(asked)) sendFile(request, response, { root: webBuild });
    else if (hashInPath(asked)) sendMedia(request, response, campus.fileAt(asked));
    else
      sendPage(request, response).catch(error => sendText(response, 500, `${error.message}\n\nThen reload this page.`));
  }

  await read();
  return listenWith(answer, { port });
}
