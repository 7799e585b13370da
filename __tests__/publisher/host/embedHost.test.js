import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { embeddedHost, embedHost } from "../../../publisher/host/embedHost.js";
import { scratchFolder } from "../../support/command.js";
import { campusToPublish, picture, readAsPhone, snapshotOf } from "../../support/publishing.js";

let campus, app;
beforeEach(async () => {
  campus = await campusToPublish();
  app = scratchFolder();
  await campus.publish();
  await embedHost(campus.host, app);
});

/** Runs the written module as a bundler would, with each image standing for its bytes. */
function loadShipped() {
  const read = name => readFileSync(path.join(app, name));
  const code = `${read("index.js").toString().replaceAll("export ", "")} return { content, images };`;
  return new Function("require", code)(name => (name.endsWith(".json") ? JSON.parse(read(name)) : read(name)));
}

test("the app gets the host's current content and its pictures, and loses the old ones", async () => {
  campus.write("images/eye.jpg", await picture(30, 30).jpeg().toBuffer());
  await campus.publish();
  await embedHost(campus.host, app);

  const { manifest, content, read } = readAsPhone(campus.host);
  const images = manifest.files.slice(1).map(file => [file.path, { sha256: file.sha256, source: read(file.path) }]);
  expect(loadShipped()).toEqual({ content, images: Object.fromEntries(images) });
  expect(readdirSync(path.join(app, "images"))).toHaveLength(2);
  expect([embeddedHost(app), embeddedHost(scratchFolder())]).toEqual([campus.host, null]);
});

test("embedding the same version again touches no file", async () => {
  const before = snapshotOf(app);
  await embedHost(campus.host, app);
  expect(snapshotOf(app)).toEqual(before);
});

test("a damaged host is refused, and the app keeps what it has", async () => {
  const before = snapshotOf(app);
  const { files } = readAsPhone(campus.host).manifest;
  for (const hostPath of [files[1].path, files[0].path, "manifest.json"]) {
    writeFileSync(path.join(campus.host, hostPath), "damaged");
    await expect(embedHost(campus.host, app)).rejects.toThrow(`${hostPath} is missing or damaged`);
  }
  expect(snapshotOf(app)).toEqual(before);
});
