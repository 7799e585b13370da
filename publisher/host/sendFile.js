import { STATUS_CODES } from "node:http";
import send from "send";
import { hashInPath } from "./hostFiles.js";
import { sendText } from "./listen.js";

const FOR_GOOD = "public, max-age=31536000, immutable";

/** What a request asks for, without the leading slash and the query. */
export const requestedPath = request => request.url.split("?")[0].slice(1);

/** A published file's name changes with its bytes, so it may be kept for good. Anything else is asked for afresh. */
export const cacheControlFor = hostPath => (hashInPath(hostPath) ? FOR_GOOD : "no-cache");

/** Answers with a file inside `root`, or the range of it that was asked for. `urlPath` is still percent-encoded. */
export function sendFile(request, response, { root, urlPath = requestedPath(request) }) {
  send(request, urlPath, { root, index: false, cacheControl: false })
    .on("headers", () => response.setHeader("Cache-Control", cacheControlFor(urlPath)))
    .on("directory", () => sendText(response, 404, STATUS_CODES[404]))
    .on("error", ({ status }) =>
      response.headersSent ? response.destroy() : sendText(response, status, STATUS_CODES[status])
    )
    .pipe(response);
}
