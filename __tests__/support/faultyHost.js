import { listenWith } from "../../publisher/host/listen.js";

const begin = (response, bytes) => response.writeHead(200, { "Content-Length": bytes.length });
const half = bytes => bytes.subarray(0, Math.floor(bytes.length / 2));

/** Ways to answer a request for some bytes. */
export const ANSWERS = {
  whole: (response, bytes) => begin(response, bytes).end(bytes),
  dropped: (response, bytes) => begin(response, bytes).write(half(bytes), () => response.destroy()),
  // What a dropped connection looks like on Android: a success.
  short: (response, bytes) => response.end(half(bytes)),
  stalled: (response, bytes) => begin(response, bytes).write(half(bytes)),
  silent: () => {},
  altered: (response, bytes) => response.end(bytes.map((byte, index) => (index === 0 ? byte + 1 : byte))),
  overlong: (response, bytes) => response.end(Buffer.concat([bytes, Buffer.alloc(3 * 1024 * 1024)])),
  missing: response => response.writeHead(404).end(),
  broken: response => response.writeHead(500).end(),
  signInPage: response => response.end("<!doctype html><title>Guest Wi-Fi</title>"),
};

/**
 * A real content host on loopback. It serves `files`, a Map by path, and notes each path in `asked`. While `fault` is
 * { on, answer }, paths that match `on` are answered that way.
 */
export async function faultyHost(files) {
  const host = { files, asked: [], fault: null };
  const server = await listenWith((request, response) => {
    const path = request.url.split("?")[0].slice(1);
    host.asked.push(path);
    response.setHeader("Access-Control-Allow-Origin", "*");
    if (!host.files.has(path)) return ANSWERS.missing(response);
    const answer = host.fault?.on.test(path) ? host.fault.answer : ANSWERS.whole;
    return answer(response, Buffer.from(host.files.get(path)));
  }, {});
  return Object.assign(host, server);
}
