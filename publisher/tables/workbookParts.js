import { strFromU8, strToU8, Unzip, UnzipInflate, zipSync } from "fflate";
import { FOLDER_LIMITS, MB, occursOver, pastLimit } from "../campus/limits.js";

// exceljs unpacks whatever it is given, makes an object for each cell of every merged or named range, and trips over
// some programs' drawings and comments. So it is given a workbook of cells alone, measured first.

const CELL_PARTS = /^xl\/(workbook|styles|sharedStrings|worksheets\/[^/]+)\.xml$|^xl\/(worksheets\/)?_rels\/[^/]+$/;

/** Deflate can unpack a byte into a thousand, so the size is looked at after each small piece. */
const PIECE = 8192;

function unpack(bytes) {
  const { workbookParts, workbookUnpackedBytes } = FOLDER_LIMITS;
  const parts = new Map();
  let [count, size] = [0, 0];
  const unzip = new Unzip(part => {
    count++;
    if (!CELL_PARTS.test(part.name)) return;
    parts.set(part.name, []);
    part.ondata = (error, piece) => {
      if (error) throw error;
      size += piece.length;
      parts.get(part.name).push(piece);
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PIECE) {
    unzip.push(bytes.subarray(at, at + PIECE), at + PIECE >= bytes.length);
    if (count > workbookParts) throw pastLimit(`${workbookParts} parts`);
    if (size > workbookUnpackedBytes) throw pastLimit(`${workbookUnpackedBytes / MB} MB unpacked`);
  }
  return [...parts].map(([name, pieces]) => [name, strFromU8(Buffer.concat(pieces))]);
}

function checkCounts(parts) {
  const { rows, workbookElements } = FOLDER_LIMITS;
  const texts = parts.map(([, xml]) => xml);
  if (texts.some(xml => occursOver(rows, /<\/row>/g, xml))) throw pastLimit(`${rows} rows in a sheet, empty or not`);
  if (occursOver(workbookElements, /<[^/]/g, texts.join(""))) throw pastLimit(`about ${workbookElements / 2} cells`);
}

const columnNumber = letters => [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

function checkMerges(parts) {
  const { mergedRanges, mergedCells } = FOLDER_LIMITS;
  let [ranges, cells] = [0, 0];
  for (const [, xml] of parts) {
    for (const [tag] of xml.matchAll(/<mergeCell\s[^<>]*>/g)) {
      const [, left = "", top, right = left, bottom = top] =
        /ref=.([A-Z]+)(\d+)(?::([A-Z]+)(\d+))?["']/.exec(tag) ?? [];
      cells += (Math.abs(columnNumber(right) - columnNumber(left)) + 1) * (Math.abs(bottom - top) + 1);
      const fits = ++ranges <= mergedRanges && cells <= mergedCells;
      if (!fits) throw pastLimit(`${mergedCells} merged cells in ${mergedRanges} ranges`);
    }
  }
}

const NAMED_RANGE = /<definedName\s[^<>]*>[^<]*<\/definedName>/g;
const DROPPED_PART_LINK = /<Relationship\s(?=[^<>]*\/(?:comments|vmlDrawing|drawing|table)")[^<>]*>/g;

/** exceljs cannot tell a formula whose result is "" from one that was never worked out. A space tells them apart. */
const EMPTY_RESULT = /(<c\s(?=[^<>]*t="str")[^<>]*><f[^<>]*>(?:[^<]*<\/f>)?)<v(?: ?\/>|><\/v>)/g;

/** LibreOffice writes "true" where exceljs knows only "1", which would put every date four years early. */
const MAC_DATES = /(?<=date1904=")true/;

const tidied = xml =>
  xml
    .replace(MAC_DATES, "1")
    .replace(NAMED_RANGE, "")
    .replace(DROPPED_PART_LINK, "")
    .replace(EMPTY_RESULT, "$1<v> </v>");

const attribute = (tag, name) => new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];

/** What follows the # of a link is kept in the sheet, and exceljs reads only the address in the sheet's _rels part. */
function withWholeLinks(parts) {
  const xmlOf = new Map(parts);
  return parts.map(([name, xml]) => {
    const sheet = xmlOf.get(name.replace(/_rels\/(.+)\.rels$/, "$1"));
    const links = sheet?.match(/<hyperlink\s[^<>]*>/g) ?? [];
    const fragments = new Map(links.map(tag => [attribute(tag, "r:id"), attribute(tag, "location")]));
    const whole = tag => {
      const fragment = fragments.get(attribute(tag, "Id"));
      return fragment ? tag.replace(/\sTarget="[^"#]*(?=")/, target => `${target}#${fragment}`) : tag;
    };
    return [name, xml.replace(/<Relationship\s[^<>]*>/g, whole)];
  });
}

/** The bytes of a workbook that has the same cells as this one and nothing else. */
export function cellsOnly(bytes) {
  const parts = unpack(bytes);
  checkCounts(parts);
  checkMerges(parts);
  const files = withWholeLinks(parts).map(([name, xml]) => [name, strToU8(tidied(xml))]);
  return zipSync(Object.fromEntries(files), { level: 0 });
}
