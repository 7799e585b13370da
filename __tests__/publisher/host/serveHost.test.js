import { writeFileSync } from "node:fs";
import path from "node:path";
import { serveHost } from "../../../publisher/host/serveHost.js";
import { campusGuide } from "../../support/command.js";
import { campusToPublish, readAsPhone, VIDEO } from "../../support/publishing.js";

let campus, server;
beforeAll(async () => {
  campus = await campusToPublish();
  await campus.publish();
  server = await serveHost(campus.host);
});
afterAll(() => server.close());

const get = (hostPath, options) => fetch(server.url + hostPath, options);
const video = range => get(readAsPhone(campus.host).content.videos[0].streamPath, { headers: { range } });

test("it listens on loopback, and serves a version published after it started", async () => {
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/$/);
  campus.edit("places.csv", "Eye Clinic", "Eye Centre");
  await campus.publish();

  const manifest = await get("manifest.json?t=1");
  const { version, bundleUrl } = await manifest.json();
  expect(version).toBe(2);
  expect(Object.fromEntries(manifest.headers)).toMatchObject({
    "cache-control": "no-cache",
    "access-control-allow-origin": "*",
  });
  expect((await get(bundleUrl)).headers.get("cache-control")).toBe("public, max-age=31536000, immutable");
});

test.each([
  ["bytes=0-0", 0, 1],
  ["bytes=4-11", 4, 12],
  ["bytes=20-", 20, undefined],
  ["bytes=-6", -6, undefined],
])("it answers the range %s", async (range, start, end) => {
  const response = await video(range);
  expect([response.status, response.headers.get("content-type")]).toEqual([206, "video/mp4"]);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(VIDEO.subarray(start, end));
});

test("a range past the end is refused", async () => {
  expect((await video("bytes=9000-")).status).toBe(416);
});

test("a file that is not there yet is not remembered as missing", async () => {
  const response = await get("images/new.0123456789ab.jpg");
  expect([response.status, response.headers.get("cache-control")]).toEqual([404, "no-store"]);
});

test.each(["..%2Fnotes.txt", ".campus-guide/notes.txt", "images", "images/", "%E0%A4%A"])(
  "%s is not served",
  async asked => {
    for (const folder of ["..", ".campus-guide"]) writeFileSync(path.join(campus.host, folder, "notes.txt"), "private");
    expect([400, 403, 404]).toContain((await get(asked)).status);
  }
);

test("it answers a browser's preflight and takes no uploads", async () => {
  expect((await get("manifest.json", { method: "OPTIONS" })).headers.get("access-control-allow-headers")).toBe("*");
  expect((await get("manifest.json", { method: "PUT", body: "{}" })).status).toBe(405);
});

test("a busy port gets a plain message", () => {
  const { port } = new URL(server.url);
  expect(campusGuide("serve", campus.host, "--port", port)).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringMatching(`^Port ${port} is in use.*--port.*\n$`),
  });
});

test("a missing folder and a campus folder are refused", async () => {
  await expect(serveHost(path.join(campus.host, "nothing"))).rejects.toThrow("There is no folder");
  await expect(serveHost(campus.dir)).rejects.toThrow("is a campus folder");
});
