import { existsSync } from "node:fs";
import path from "node:path";
import { listenWith } from "../../publisher/host/listen.js";
import { requestedPath, sendFile } from "../../publisher/host/sendFile.js";

/** Serves a browser build on loopback, with its page at every link. Gives { url, close }. */
export const serveBuild = root =>
  listenWith((request, response) => {
    const asked = requestedPath(request);
    const isFile = asked && existsSync(path.join(root, asked));
    sendFile(request, response, { root, urlPath: isFile ? asked : "index.html" });
  }, {});
