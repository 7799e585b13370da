import { createHash } from "node:crypto";
import { campusIdFrom } from "../../../core/content/campusId.js";

const fingerprint = ({ parts, values }) =>
  createHash("sha256")
    .update(`${parts.flat(Infinity).map(degrees => degrees.toFixed(6))} ${values.type}`)
    .digest("hex")
    .slice(0, 8);

/** Returns a function that gives each id it is asked for, or a numbered one when that is taken. */
export function idDispenser(taken) {
  const uses = new Map(taken.map(id => [id.toLowerCase(), 1]));
  return wanted => {
    let id = wanted;
    let count = uses.get(wanted.toLowerCase()) ?? 1;
    while (uses.has(id.toLowerCase())) id = `${wanted}.${++count}`;
    uses.set(id.toLowerCase(), 1).set(wanted.toLowerCase(), count);
    return id;
  };
}

/**
 * The features, each with `ids`, one for each of its parts. An id that the map omits comes from the feature's number
 * or name, or else its shape, and never from its place in the file, which a GIS editor may change.
 *
 * @example withIds(features)[0].ids // ["building-3", "building-3.2"]
 */
export function withIds(features) {
  const labelOf = ({ kind, values }) => campusIdFrom(`${kind} ${values.number ?? values.name ?? ""}`);
  const sharers = new Map();
  for (const label of features.filter(each => !each.values.id).map(labelOf)) {
    sharers.set(label, (sharers.get(label) ?? 0) + 1);
  }
  const madeId = feature => {
    const label = labelOf(feature);
    return label !== feature.kind && sharers.get(label) === 1 ? label : `${label}-${fingerprint(feature)}`;
  };

  const freeId = idDispenser(features.map(feature => feature.values.id).filter(Boolean));
  return features.map(feature => {
    const id = feature.values.id ?? freeId(madeId(feature));
    return { ...feature, ids: [id, ...feature.parts.slice(1).map(() => freeId(id))] };
  });
}
