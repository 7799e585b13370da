import { heartOf, isInside } from "../geometry/outlines.js";
import { MODES } from "./categories.js";
import { byId, listedPlace } from "./lookup.js";
import { buildingLabel } from "./whereabouts.js";

// A spot is anything that can be shown on the map or be an end of a walk. Its `ref` names it in links and commands:
// a place's id, "entrance:ID", "stop:ID", "building:ID" or "lat,lng". Its `category` chooses its icon.

const outdoors = { buildingId: null, floor: "" };

/** @example placeSpot(eyeClinic).ref // "eye" */
export function placeSpot(item) {
  const { id, name, category, lat, lng, buildingId, floor } = item;
  return { ref: id, kind: "place", name, category, lat, lng, buildingId, floor, item };
}

/** @example entranceSpot(mainGate).ref // "entrance:main" */
export function entranceSpot(item) {
  const { id, name, lat, lng } = item;
  return { ref: `entrance:${id}`, kind: "entrance", name, category: "entrance", lat, lng, ...outdoors, item };
}

/** @example stopSpot(infirmaryRoad).category // "bus" */
export function stopSpot(item) {
  const { id, stopName, mode, lat, lng } = item;
  return { ref: `stop:${id}`, kind: "stop", name: stopName, category: mode, lat, lng, ...outdoors, item };
}

/** @example buildingSpot(outpatients).name // "Building 3, Outpatients" */
export function buildingSpot(item) {
  const name = buildingLabel(item) || "Building";
  const inside = { ...heartOf(item), buildingId: item.id, floor: "" };
  return { ref: `building:${item.id}`, kind: "building", name, category: "building", ...inside, item };
}

/** @example pointSpot(content, { lat: 52.2, lng: -1.5 }, "My position").ref // "52.2,-1.5" */
export function pointSpot(content, { lat, lng }, name = "Point on the map") {
  const buildingId = content.buildings.find(building => isInside({ lat, lng }, building))?.id ?? null;
  return { ref: `${lat},${lng}`, kind: "point", name, category: "point", lat, lng, buildingId, floor: "", item: null };
}

/**
 * A spot by a name that says what it is: a stop is often named only for its street.
 *
 * @example fullName(infirmaryRoad) // "Infirmary Road bus stop"
 */
export function fullName({ kind, name, category }) {
  if (kind !== "stop" || /\b(stop|stand|(bus|coach) station)\b/i.test(name)) return name;
  if (category === "train") return /\bstation\b/i.test(name) ? name : `${name} station`;
  const lacksMode = Object.hasOwn(MODES, category) && !name.toLowerCase().split(/\W/).includes(category);
  return lacksMode ? `${name} ${category} stop` : `${name} stop`;
}

const PREFIXED = [
  ["entrance:", content => content.gettingHere.entrances, entranceSpot],
  ["stop:", content => content.transport, stopSpot],
  ["building:", content => content.buildings, buildingSpot],
];

/**
 * The spot that a ref names, or null.
 *
 * @example findSpot(content, "stop:t1").name // "Infirmary Road"
 */
export function findSpot(content, ref) {
  if (typeof ref !== "string") return null;
  const place = listedPlace(content, ref);
  if (place) return placeSpot(place);

  for (const [prefix, itemsOf, toSpot] of PREFIXED) {
    const item = ref.startsWith(prefix) && byId(itemsOf(content), ref.slice(prefix.length));
    if (item) return toSpot(item);
  }

  const [, lat, lng] = /^(-?\d+(?:\.\d+)?), ?(-?\d+(?:\.\d+)?)$/.exec(ref)?.map(Number) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? pointSpot(content, { lat, lng }) : null;
}
