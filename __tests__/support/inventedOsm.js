import path from "node:path";
import { flatGround } from "../../core/geometry/flatGround.js";
import { readOsm } from "../../publisher/osm/readOsm.js";
import { surveyCampus } from "../../publisher/osm/surveyCampus.js";
import { scratchFolder } from "./command.js";

// Invented OpenStreetMap data. Positions are [x, y]: metres east and south of one spot in England.

export const TOWN = flatGround({ lat: 52.2, lng: -1.5 });

let lastRef = 0;
const element = (type, tags, rest) => ({ type, ref: ++lastRef, id: `${type[0]}${lastRef}`, tags, parts: [], ...rest });

export const node = ([x, y], tags = {}) => element("node", tags, { position: TOWN.toLatLng(x, y) });

const asNode = point => (Array.isArray(point) ? node(point) : point);

/** A way through nodes or positions. */
export const way = (points, tags = {}) => element("way", tags, { parts: points.map(asNode) });

export function ring(points, tags) {
  const nodes = points.map(asNode);
  return way([...nodes, nodes[0]], tags);
}

// prettier-ignore
export const box = ([x, y, width, height], tags) =>
  ring([[x, y], [x + width, y], [x + width, y + height], [x, y + height]], tags);

/** @example relation({ outer: [wall], inner: [courtyard] }, { type: "multipolygon" }) */
export function relation(byRole, tags) {
  const roles = Object.entries(byRole).flatMap(([role, members]) => members.map(() => role));
  return element("relation", tags, { parts: Object.values(byRole).flat(), roles });
}

/** Grounds that reach 200 m east and south. */
export const MEADOW = box([0, 0, 200, 200], { amenity: "hospital", name: "Meadow Hospital" });

const escaped = text => text.replace(/[<&"'\n]/g, character => `&#${character.charCodeAt(0)};`);

function xmlOf({ type, ref, tags, position, parts, roles }) {
  const where = position ? ` lat="${position[0].toFixed(7)}" lon="${position[1].toFixed(7)}"` : "";
  const partXml = (part, index) =>
    roles ? `<member type="${part.type}" ref="${part.ref}" role="${roles[index]}"/>` : `<nd ref="${part.ref}"/>`;
  const tagXml = ([key, value]) => `<tag k="${key}" v="${escaped(value)}"/>`;
  return `<${type} id="${ref}"${where}>${[...parts.map(partXml), ...Object.entries(tags).map(tagXml)].join("")}</${type}>`;
}

/** The XML of these elements and all that they are made of, but for any that the export is to leave out. */
export function osmText(elements, leftOut = []) {
  const withParts = each => [...each.parts.flatMap(withParts), each];
  const all = [...new Set(elements.flatMap(withParts))].filter(each => !leftOut.includes(each));
  return `<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">\n${all.map(xmlOf).join("\n")}\n</osm>\n`;
}

export const osmFile = bytes => path.join(scratchFolder({ "town.osm": bytes }), "town.osm");

/** What the import makes of a file of these elements. */
export const surveyed = async (elements, { hospital, leftOut } = {}) =>
  surveyCampus(await readOsm(osmFile(osmText(elements, leftOut))), hospital);

export const namesOf = items => items.map(item => item.name).sort();

/** A straight way between two nodes or positions. */
export const link = (from, to, tags) => way([from, to], tags);
