import { floorLabel } from "../../core/content/floors.js";
import { buildingShortLabel } from "../../core/content/whereabouts.js";
import { isInside } from "../../core/geometry/outlines.js";
import { isWing } from "./buildings.js";
import { describeCarPark, isAdjoiningCarPark } from "./carParks.js";
import { cornersOf, positionOf, shapesOf } from "./elementShapes.js";
import { groupBy } from "./groupBy.js";
import { categoryByName, placeKind, specialitiesOf } from "./placeKinds.js";
import { nearestTo } from "./streetNetwork.js";
import { emailOf, floorOf, isRestricted, nameOf, otherNames, phoneOf, valuesOf } from "./tags.js";
import { tellApart } from "./tellApart.js";

const BESIDE_METRES = 40;
const NEAR_METRES = 300;
const STAFF_NAME = /\b(staff|employees?)\b|mitarbeiter|personal(park|kantine)/i;
const PUBLIC_NAME = /visitor|patient|public|besucher/i;
const OPEN_AIR = new Set([undefined, "surface", "street_side", "lane"]);

const landmarkName = building => building.name || buildingShortLabel(building);

/** "by Outpatients", from the signed building that is nearest to any of an element's corners. */
function besideWords(element, buildings) {
  const found = cornersOf(element).flatMap(corner => buildings.nearestSigned(corner, NEAR_METRES) ?? []);
  const [nearest] = found.sort((a, b) => a.metres - b.metres);
  return nearest ? `${nearest.metres < BESIDE_METRES ? "by" : "near"} ${landmarkName(nearest.item)}` : "";
}

function isStaffOnly(tags, category, name) {
  if (tags.access) return valuesOf(tags.access).every(isRestricted);
  return ["parking", "food", "toilets"].includes(category) && STAFF_NAME.test(name) && !PUBLIC_NAME.test(name);
}

function placeName(element, kind, itself, buildings) {
  const given = itself ? itself.name : nameOf(element.tags);
  if (given) return given;
  if (kind?.category === "parking") return `Car park ${element.tags.ref ?? besideWords(element, buildings)}`.trim();
  if (kind?.category === "ward" && !itself && element.tags.ref) return `Ward ${element.tags.ref}`;
  return element.tags.brand ?? kind?.plainName ?? buildingShortLabel(itself);
}

/** A building may overhang a car park, and a pin beneath it would send the walk through that building's doors. */
function openAirPosition(element, buildings) {
  const heart = positionOf(element);
  return [heart, ...nearestTo(heart, cornersOf(element))].find(point => !buildings.at(point)) ?? heart;
}

/** `itself` is the building that the element is, if it is one. */
function toPlace(element, itself, buildings) {
  const { id, tags } = element;
  const kind = placeKind(tags);
  const name = placeName(element, kind, itself, buildings);
  const category = kind?.category ?? categoryByName(name) ?? "building";
  const isOutdoors = !itself && category === "parking" && element.type !== "node" && OPEN_AIR.has(tags.parking);
  const position = isOutdoors ? openAirPosition(element, buildings) : positionOf(element);
  const keywords = [...otherNames(tags), ...specialitiesOf(tags), kind?.plainName, ...(itself?.rivals ?? [])];
  const unsaid = keywords.filter(word => word && !name.toLowerCase().includes(word.toLowerCase()));
  return {
    id,
    element,
    name,
    category,
    ...position,
    building: itself ?? (isOutdoors ? undefined : buildings.at(position)),
    floor: itself ? "" : floorOf(tags),
    description: [...(category === "parking" ? describeCarPark(tags) : []), tags.description].filter(Boolean).join(" "),
    hours: tags.opening_hours,
    phone: phoneOf(tags),
    email: emailOf(tags),
    keywords: [...groupBy(unsaid, word => [word.toLowerCase()]).values()].map(([word]) => word),
    formerNames: valuesOf(tags.old_name),
    staffOnly: isStaffOnly(tags, category, name),
  };
}

/** Mappers often draw a thing and also put a node of the same name in it. The node is kept, with what both say. */
function withoutDoubles(places) {
  const doubles = new Set();
  for (const namesakes of groupBy(places, place => [place.name]).values()) {
    const nodes = namesakes.filter(({ element }) => element.type === "node" && nameOf(element.tags));
    for (const area of namesakes) {
      const node = shapesOf(area.element).flatMap(shape => nodes.filter(each => isInside(each, shape)))[0];
      if (!node || (area.floor && area.floor !== node.floor)) continue;
      doubles.add(area);
      for (const key of ["description", "hours", "phone", "email", "staffOnly"]) node[key] ||= area[key];
      for (const key of ["keywords", "formerNames"]) node[key] = [...new Set([...node[key], ...area[key]])];
    }
  }
  return places.filter(place => !doubles.has(place));
}

const buildingHint = ({ name, building }) =>
  building && (building.name === name ? building.number && buildingShortLabel(building) : landmarkName(building));

/** Departments, wards, amenities and car parks, and every building or wing that has a sign to look for. */
export function findPlaces(elements, { hospital, grounds, buildings }) {
  const asBuilding = new Map(buildings.all.map(building => [building.element, building]));
  const isPlace = element =>
    asBuilding.has(element) ||
    ((placeKind(element.tags) || isWing(element)) &&
      !hospital.elements.includes(element) &&
      (grounds.owns(element) || isAdjoiningCarPark(element, grounds)));

  const places = elements.filter(isPlace).map(element => toPlace(element, asBuilding.get(element), buildings));
  const named = withoutDoubles(places.filter(place => place.name));
  if (!named.length) return [{ id: hospital.id, name: hospital.name, category: "building", ...hospital.position }];
  return tellApart(named, [buildingHint, place => floorLabel(place.floor), place => place.staffOnly && "staff"]);
}
