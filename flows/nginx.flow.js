import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import https from "node:https";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { after, before, describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import getPort from "get-port";
import { readHistory } from "../publisher/host/history.js";
import { sha256Of } from "../publisher/host/hostFiles.js";
import { LOOPBACK } from "../publisher/host/listen.js";
import { SAMPLE_HOST } from "../scripts/support/sample.js";
import { scratchPath } from "./support/scratch.js";

const NAME = "guide.example.org";
const programFolders = [...process.env.PATH.split(path.delimiter), "/usr/sbin"];
const program = programFolders.map(each => path.join(each, "nginx")).find(existsSync);

/** The manual's server block, with only its port and its folders changed. */
function configuration(folder, port) {
  const [, server] = /```nginx\n(.*?)```/s.exec(readFileSync("docs/hosting.md", "utf8"));
  const scratchPaths = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(use => `${use}_temp_path ${use};`);
  const here = server
    .replace("listen 443", `listen ${LOOPBACK}:${port}`)
    .replaceAll("/etc/ssl/guide", folder)
    .replace("/var/www/guide", `"${SAMPLE_HOST}"`);
  return `daemon off; master_process off; pid nginx.pid; events {} http { access_log off; ${scratchPaths.join(" ")} ${here} }`;
}

describe("the nginx settings in docs/hosting.md", { skip: !program && "nginx is not installed" }, () => {
  let port, nginx;
  const folder = scratchPath("nginx");
  const inFolder = name => path.join(folder, name);

  before(async () => {
    mkdirSync(folder);
    port = await getPort({ host: LOOPBACK });
    const selfSigned = `req -x509 -newkey rsa:2048 -nodes -subj /CN=${NAME} -keyout key.pem -out certificate.pem`;
    execFileSync("openssl", selfSigned.split(" "), { cwd: folder, stdio: "pipe" });
    writeFileSync(inFolder("nginx.conf"), configuration(folder, port));

    nginx = spawn(program, ["-p", folder, "-c", "nginx.conf", "-e", "error.log"], { stdio: "inherit" });
    while (!existsSync(inFolder("nginx.pid"))) {
      assert.equal(nginx.exitCode, null, "nginx refused the settings");
      await sleep(50);
    }
  });

  after(() => nginx?.kill());

  async function get(hostPath, headers) {
    const trust = { ca: readFileSync(inFolder("certificate.pem")), servername: NAME, agent: false };
    const [response] = await once(
      https.get(`https://${LOOPBACK}:${port}/${hostPath}`, { ...trust, headers }),
      "response"
    );
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  }

  test("give out a manifest that is never stale, and files that are whole and kept for good", async () => {
    const manifest = await get("manifest.json?t=1");
    assert.equal(manifest.headers["cache-control"], "no-cache");
    assert.equal(manifest.headers["access-control-allow-origin"], "*");

    for (const file of JSON.parse(manifest.body).files) {
      const { headers, body } = await get(file.path);
      assert.equal(sha256Of(body), file.sha256);
      assert.match(headers["content-type"], /^(image\/|application\/zip)/);
      assert.match(headers["cache-control"], /immutable/);
      assert.equal(headers["access-control-allow-origin"], "*");
    }
  });

  test("answer the range with which an iPhone starts a video", async () => {
    const [video] = readHistory(SAMPLE_HOST).records[0].videos;
    const { status, headers } = await get(video.path, { range: "bytes=0-1" });
    assert.equal(status, 206);
    assert.equal(headers["content-range"], `bytes 0-1/${video.bytes}`);
    assert.match(headers["content-type"], /^video\//);
  });

  test("let no cache keep a 404, and keep the publisher's records to themselves", async () => {
    const { version } = readHistory(SAMPLE_HOST).records[0];
    for (const hostPath of ["images/later.0123456789ab.jpg", `history/version-${version}.json`]) {
      const { status, headers } = await get(hostPath);
      assert.deepEqual([status, headers["cache-control"]], [404, undefined]);
    }
  });
});
