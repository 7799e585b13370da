import { oneOf } from "../../tables/choices.js";
import { FEATURES } from "../../tables/columns.js";
import { matchNames, optional, readFields, reportStray } from "../../tables/fields.js";
import { readShape } from "./readShape.js";

const KIND = { kind: optional(oneOf(Object.keys(FEATURES), { neighbour: ["neighbor"] })) };
const ID = { id: FEATURES.path.properties.id };

const cellOf = value =>
  typeof value === "object"
    ? { text: "", refusal: "This is a list or an object. Give one value." }
    : { text: String(value) };

/** A GIS editor writes every column for every feature, as null where it is empty. */
const isGiven = ([, value]) => value !== null && value !== undefined && value !== "";

function readProperties(fields, written, origin) {
  const names = written.map(([name]) => name);
  const { indexes, strays } = matchNames(fields, names);
  for (const stray of strays.filter(each => each.repeats || each.meant)) {
    reportStray(stray, names[stray.index], { noun: "property", origin, column: stray.repeats ?? stray.meant });
  }
  const cells = written.map(([, value]) => cellOf(value));
  return readFields(fields, cells, { indexes, origin });
}

/** An editor's own count of features would be mistaken for the numbers on the buildings' signs. */
function outerId({ id }, values, origin) {
  const isCounter = /^\d+$/.test(cellOf(id).text) && "number" in values && (values.number || values.name);
  return isCounter ? null : readProperties(ID, [["id", id]].filter(isGiven), origin).id;
}

/**
 * One feature of map.geojson as { kind, values, parts, origin }, or null when it says nothing that the guide reads.
 *
 * @example readFeature(outpatients, origin).values // { id: null, number: "3", name: "Outpatients" }
 */
export function readFeature(feature, origin) {
  // QGIS adds "fid", which is no slip of "id".
  const written = Object.entries(feature?.properties ?? {}).filter(
    entry => isGiven(entry) && !/^[a-z]id$/i.test(entry[0])
  );
  const { kind } = readProperties(KIND, written, origin);
  if (origin.failed) return null;
  if (!kind || !feature.geometry) {
    const lack = kind ? "shape. Draw it, or delete it" : 'kind. Give it one, such as "building" or "path"';
    origin.advise(kind ? null : "kind", `This feature is not read, since it has no ${lack}.`);
    return null;
  }

  const { shape, properties } = FEATURES[kind];
  const values = readProperties(properties, written, origin);
  if (values.id === null) values.id = outerId(feature, values, origin);
  return { kind, values, parts: origin.attempt(null, () => readShape(feature.geometry, shape)) ?? [], origin };
}
