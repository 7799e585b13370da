import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import sax from "sax";
import { Refusal } from "../refusal.js";
import { elementCollector } from "./elements.js";

const MAX_MEGABYTES = 100;
const MAX_DEPTH = 8;

const EXPORT_AGAIN = "Export the area around the hospital from openstreetmap.org as an .osm file.";
const CONVERT = "A .pbf, .bz2 or .gz file can be converted with: osmium cat FILE -o hospital.osm";

const notOsm = file => new Refusal(`${file} is not OpenStreetMap XML in UTF-8. ${EXPORT_AGAIN}\n${CONVERT}`);

async function requireFile(file) {
  const stats = await stat(file).catch(() => null);
  if (!stats?.isFile()) throw new Refusal(`There is no file at ${file}. ${EXPORT_AGAIN}`);
  if (stats.size > MAX_MEGABYTES * 1024 * 1024) {
    throw new Refusal(`${file} is larger than ${MAX_MEGABYTES} MB. Export a smaller area around the hospital.`);
  }
}

/** Every node, way and relation of an .osm file, as elements.js describes them. */
export async function readOsm(file) {
  await requireFile(file);
  const parser = sax.parser(true);
  const collector = elementCollector();
  const open = [];
  let isXml = false;
  let started = false;

  const refuse = fault => {
    throw isXml || started ? new Refusal(`${file} ${fault}. ${EXPORT_AGAIN}`) : notOsm(file);
  };
  parser.onerror = error => refuse(`is damaged at line ${parser.line + 1} (${error.message.split("\n")[0]})`);
  parser.onprocessinginstruction = () => (isXml = true);
  parser.onclosetag = () => open.pop();
  parser.onopentag = ({ name, attributes }) => {
    started ||= name === "osm";
    if (!started) throw notOsm(file);
    if (open.push(name) > MAX_DEPTH) refuse(`nests its tags more than ${MAX_DEPTH} deep`);
    const fault = collector.add(open, attributes);
    if (fault) refuse(`has ${fault} at line ${parser.line + 1}`);
  };
  // Overpass reports a query that ran out of time in a remark, at the end of a file that is otherwise sound.
  parser.ontext = text => {
    if (open.at(-1) === "remark" && text.includes("error")) refuse("is incomplete: the server that made it gave up");
  };

  for await (const text of createReadStream(file, "utf8")) {
    if (text.includes("\uFFFD")) throw notOsm(file);
    parser.write(text);
  }
  if (!started || open.length) refuse("is cut off before its end");
  return collector.finish();
}
