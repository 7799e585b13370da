import { once } from "node:events";
import { renameSync } from "node:fs";
import { get } from "node:http";
import { previewCampus } from "../../../publisher/preview/previewCampus.js";
import { scratchFolder } from "../../support/command.js";
import { campusToPublish, VIDEO } from "../../support/publishing.js";

const webBuild = scratchFolder({
  "index.html": '<html><head></head><body><script src="/_expo/app.js" defer></script></body></html>',
  "_expo/app.js": "the app",
});

let campus, server, onErrors;
beforeEach(async () => {
  campus = await campusToPublish();
  onErrors = jest.fn();
  server = await previewCampus(campus.dir, { webBuild, onErrors });
});
afterEach(() => server.close());

const textAt = async link => (await fetch(server.url + link)).text();
const load = async (link = "") => JSON.parse(/window\.campusGuide = (.*?);?<\/script/is.exec(await textAt(link))[1]);

test("each page load shows the campus as it is now", async () => {
  expect(await load()).toMatchObject({ contentUrl: server.url, preview: { problems: 0 } });
  campus.edit("places.csv", "Eye Clinic", "Eye Centre");
  expect((await load()).preview.content.places[0].name).toBe("Eye Centre");
});

test("every link of the app gives the page, and the app's own files are served", async () => {
  for (const link of ["map", "place/a.b", "route?from=52.2,-1.5&to=eye", "videos/to-eye"]) {
    expect((await load(link)).preview.content.campusName).toBe("Riverside Hospital");
  }
  expect(await textAt("_expo/app.js")).toBe("the app");
});

test("a campus with errors is shown all the same, and they are reported", async () => {
  campus.edit("settings.csv", "guide@example.org", "");
  campus.edit("places.csv", "pharmacy,1,0", "pharmacy,77,0");
  const { content, problems } = (await load()).preview;
  expect([content.places.length, problems]).toEqual([4, 2]);
  expect(onErrors.mock.lastCall[0]).toContainEqual(expect.objectContaining({ file: "places.csv", row: 4 }));
});

test("a folder that cannot be read is explained, and the preview recovers with it", async () => {
  renameSync(campus.dir, `${campus.dir}-away`);
  const explanation = await textAt("");
  renameSync(`${campus.dir}-away`, campus.dir);
  expect(explanation).toMatch("reload this page");
  expect((await load()).preview.problems).toBe(0);
});

test("the team's text stays text in the page", async () => {
  const name = "</script><script>alert(1)</script><!-- $& $'";
  campus.edit("places.csv", "Eye Clinic", name);
  expect((await load()).preview.content.places[0].name).toBe(name);
});

test("published media are served, and no other file of the folder", async () => {
  const { places, videos } = (await load()).preview.content;
  expect((await fetch(server.url + places[0].photo)).headers.get("content-type")).toBe("image/jpeg");
  const start = await fetch(server.url + videos[0].streamPath, { headers: { range: "bytes=0-7" } });
  expect(Buffer.from(await start.arrayBuffer())).toEqual(VIDEO.subarray(0, 8));

  const page = await textAt("");
  for (const link of ["places.csv", "images/staff-party.jpg", "images/eye.jpg"]) {
    expect((await textAt(link)).slice(0, 20)).toBe(page.slice(0, 20));
  }
  expect(page).not.toContain("Morag");
});

test("it answers only to this computer's own names", async () => {
  const [response] = await once(get(server.url, { headers: { host: "example.org" } }), "response");
  expect(response.statusCode).toBe(403);
});
