import { once } from "node:events";
import { createServer } from "node:http";
import { isIPv6 } from "node:net";
import { Refusal } from "../refusal.js";

export const LOOPBACK = "127.0.0.1";

function refusalFor(error, port, address) {
  const noSuchAddress = `${address} is not an address of this computer. Give --listen one that is.`;
  const message = {
    EADDRINUSE: `Port ${port} is in use. Stop what is using it, or choose another with --port (0 takes a free one).`,
    EACCES: `You may not use port ${port}. Choose one above 1023 with --port.`,
    EADDRNOTAVAIL: noSuchAddress,
    ENOTFOUND: noSuchAddress,
  }[error.code];
  return message ? new Refusal(message) : error;
}

/** Starts a web server, and gives its `url` (ending in a slash) and a function to `close` it. */
export async function listenWith(answer, { port = 0, listen = LOOPBACK }) {
  const server = createServer(answer).listen(port, listen);
  await once(server, "listening").catch(error => {
    throw refusalFor(error, port, listen);
  });
  return {
    url: `http://${isIPv6(listen) ? `[${listen}]` : listen}:${server.address().port}/`,
    close: () => new Promise(resolve => server.close(() => resolve()).closeAllConnections()),
  };
}

export function sendText(response, status, text) {
  response.writeHead(status, { "Content-Type": "text/plain; charset=utf-8", "Cache-Control": "no-store" }).end(text);
}
