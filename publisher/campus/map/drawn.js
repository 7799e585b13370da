import { latLngs } from "../../geometry/shapes.js";
import { claimOf } from "../../tables/choices.js";
import { FEATURES } from "../../tables/columns.js";
import { isSound } from "../problems.js";

/** Each part of each feature that has no error, with its own id. */
const soundParts = ({ features }) =>
  features.filter(isSound).flatMap(({ kind, ids, values, parts }) => {
    const type = values.type ?? FEATURES[kind].usualType;
    return parts.map((coordinates, index) => ({ ...values, kind, type, id: ids[index], coordinates }));
  });

/** The content's paths. */
export const pathsOf = map =>
  soundParts(map)
    .filter(part => part.kind === "path")
    .map(path => ({ ...path, kind: path.type, wheelchair: claimOf(path.wheelchair), line: latLngs(path.coordinates) }));

/** The map as plain GeoJSON features, none of them Multi, with the properties that were given. */
export const groundOf = map =>
  soundParts(map).map(({ coordinates, ...properties }) => ({
    type: "Feature",
    properties: Object.fromEntries(Object.entries(properties).filter(([, value]) => value)),
    geometry: { type: FEATURES[properties.kind].shape, coordinates },
  }));
