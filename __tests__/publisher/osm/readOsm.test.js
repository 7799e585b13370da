import { truncateSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { readOsm } from "../../../publisher/osm/readOsm.js";
import { scratchFolder } from "../../support/command.js";
import { MEADOW, osmFile, osmText } from "../../support/inventedOsm.js";

const read = body => readOsm(osmFile(`<osm>${body}</osm>`));
const whole = osmText([MEADOW]);

test("entities are decoded, and a value is kept to one line of plain text", async () => {
  const [{ tags }] = await read(
    '<node id="1" lat="1" lon="2"><tag k="name" v="Children&apos;s&#10;A &amp; E\u202e"/></node>'
  );
  expect(tags.name).toBe("Children's A & E");
});

test("a byte order mark and Windows line ends change nothing", async () => {
  const windows = `\uFEFF${whole.replaceAll("\n", "\r\n")}`;
  expect(await readOsm(osmFile(windows))).toEqual(await readOsm(osmFile(whole)));
});

test("a file saved from an editor keeps what was added and drops what was deleted", async () => {
  const elements = await read('<node id="-1" action="modify" lat="1" lon="2"/><node id="2" action="delete"/>');
  expect(elements.map(element => element.id)).toEqual(["n-1"]);
});

test("Overpass's forms are read: a node repeated bare, and positions inside a way", async () => {
  const [door, wall] = await read(`
    <node id="1" lat="1" lon="2"><tag k="entrance" v="main"/></node>
    <way id="1"><nd ref="1"/><nd ref="2" lat="3" lon="4"/></way>
    <node id="1" lat="1" lon="2"/>`);
  expect(door.tags).toEqual({ entrance: "main" });
  expect(wall.runs).toMatchObject([[door, { lat: 3, lng: 4 }]]);
});

test("a way is not drawn across nodes that the export left out", async () => {
  const nodes = [1, 2, 4, 5].map(id => `<node id="${id}" lat="${id}" lon="0"/>`);
  const refs = [1, 2, 3, 4, 5].map(id => `<nd ref="${id}"/>`);
  const { runs } = (await read(`${nodes.join("")}<way id="1">${refs.join("")}</way>`)).at(-1);
  expect(runs.map(run => run.map(node => node.id).join())).toEqual(["n1,n2", "n4,n5"]);
});

test.each([
  ["a .pbf file", Buffer.from("\0\0\0\r\n\tOSMHeader"), /not OpenStreetMap XML.*osmium cat/s],
  ["a compressed file", gzipSync(whole), /not OpenStreetMap XML/],
  ["a legacy encoding", Buffer.from('<osm><way id="1"><tag k="name" v="Café"/></way></osm>', "latin1"), /in UTF-8/],
  ["JSON", '{"elements":[]}', /not OpenStreetMap XML/],
  ["a web page", "<html><body>Too many nodes</body></html>", /not OpenStreetMap XML/],
  ["an empty file", "", /not OpenStreetMap XML/],
  ["a download cut short", whole.slice(0, -30), /cut off/],
  ["a query that timed out", "<osm><remark>runtime error: timed out</remark></osm>", /incomplete/],
  ["broken XML", '<osm>\n<node id="1" lat="1" lon="1">\n</way></osm>', /damaged at line 3/],
  ["text before the data", '<?xml version="1.0"?>\nNotes<osm/>', /damaged at line 2/],
  ["an entity of its own", '<!DOCTYPE osm [<!ENTITY a "aa">]><osm>&a;</osm>', /damaged at line 1/],
  ["a node off the globe", '<osm>\n<node id="1" lat="91" lon="1"/></osm>', /valid position at line 2/],
  ["an id that is no number", '<osm><way id="../1"/></osm>', /valid id/],
  ["deep nesting", `<osm>${"<a>".repeat(100000)}`, /more than 8 deep/],
  ["an endless name", `<osm><way id="1"><tag k="name" v="${"a".repeat(256)}"/></way></osm>`, /longer than 255/],
])("%s is refused in plain words", async (_, bytes, message) => {
  await expect(readOsm(osmFile(bytes))).rejects.toThrow(message);
});

test("a file past the limit is refused unread", async () => {
  const file = osmFile(whole);
  truncateSync(file, 101 * 1024 * 1024);
  await expect(readOsm(file)).rejects.toThrow("larger than 100 MB");
});

test("a folder is not a file", async () => {
  await expect(readOsm(scratchFolder())).rejects.toThrow("There is no file at");
});
