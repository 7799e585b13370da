import { readdirSync, readFileSync, realpathSync, statSync } from "node:fs";
import path from "node:path";
import { legacyHookDecode as decode } from "@exodus/bytes/encoding-lite.js";
import { Refusal } from "../refusal.js";
import { FOLDER_LIMITS, MB, pastLimit } from "./limits.js";
import { quoted } from "./problems.js";

export const isFolder = folder => statSync(folder, { throwIfNoEntry: false })?.isDirectory() ?? false;

/** Dot files, and the lock files that spreadsheets keep beside an open file, are nobody's content. */
export const namesIn = folder =>
  readdirSync(folder)
    .filter(name => !/^[.~]/.test(name))
    .sort();

export const MAP_FILE = "map.geojson";

/** The name that a folder's map has, in whatever letter case. Having one is what makes it a campus folder. */
export const mapFileIn = folder => namesIn(folder).find(name => name.toLowerCase() === MAP_FILE);

/** The paths of all that lies below a folder, if there is one. Links are listed, and not followed. */
export function filesUnder(folder) {
  if (!isFolder(folder)) return [];
  return readdirSync(folder, { withFileTypes: true }).flatMap(entry =>
    entry.isDirectory() ? filesUnder(path.join(folder, entry.name)).map(name => `${entry.name}/${name}`) : entry.name
  );
}

function opening(open) {
  try {
    return open();
  } catch (error) {
    throw new Refusal(`The file cannot be opened (${error.code}). See that it is there and that you may read it.`);
  }
}

/** Where a file of the campus folder really lies, which must be inside the folder too. */
export function fileInside(dir, name) {
  const real = opening(() => realpathSync(path.join(dir, name)));
  if (!real.startsWith(realpathSync(dir) + path.sep)) {
    throw new Refusal(`${quoted(name)} leads out of the campus folder. Replace the link with a copy.`);
  }
  return real;
}

export function readBytes(file, limit) {
  const stats = opening(() => statSync(file));
  if (!stats.isFile()) throw new Refusal("This is not an ordinary file. Put the file itself here.");
  if (stats.size > limit) throw pastLimit(`${limit / MB} MB`);
  return opening(() => readFileSync(file));
}

const NOT_UTF8 =
  'The file is not UTF-8 text, so its letters could be misread. Save it again as UTF-8: in Excel, as "CSV UTF-8".';

/** UTF-8, or what a byte-order mark names. Bytes that are neither come out as replacement marks or nulls. */
export function readText(file, limit) {
  const text = decode(readBytes(file, limit));
  if (/[\0\uFFFD]/.test(text)) throw new Refusal(NOT_UTF8);
  return text;
}

function checkNesting(json) {
  const { jsonDepth, jsonNodes } = FOLDER_LIMITS;
  let [opened, closed, inText] = [0, 0, false];
  for (let at = 0; at < json.length; at++) {
    const mark = json[at];
    if (mark === '"') inText = !inText;
    else if (inText) at += mark === "\\" ? 1 : 0;
    else if (mark === "[" || mark === "{") opened++;
    else if (mark === "]" || mark === "}") closed++;
    if (opened - closed > jsonDepth) throw pastLimit(`${jsonDepth} levels of nesting`);
    if (opened > jsonNodes) throw pastLimit(`${jsonNodes} lists and objects`);
  }
}

export function readJson(file, limit) {
  const json = readText(file, limit);
  checkNesting(json);
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new Refusal(`It is not valid JSON (${error.message}). Save it again from the program that made it.`);
  }
}
