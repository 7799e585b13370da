import { campusIdFrom } from "../../core/content/campusId.js";
import { metresBetween } from "../../core/geometry/flatGround.js";
import { heartOf } from "../../core/geometry/outlines.js";
import { REACH } from "../campus/positions.js";
import { holderFinder } from "../geometry/finders.js";
import { squareMetres } from "../geometry/shapes.js";
import { Refusal } from "../refusal.js";
import { mendedShapesOf, positionOf, shapesOf } from "./elementShapes.js";
import { groupBy } from "./groupBy.js";
import { isSet, nameOf, otherNames } from "./tags.js";

/** Objects of one name are one hospital when they lie this close, as the parts of a site split by a road do. */
const SAME_SITE_METRES = 1000;
const PERIMETER_ROLES = new Set(["perimeter", "outer", "boundary"]);

export const isHospital = ({ tags }) => [tags.amenity, tags.healthcare, tags.site].includes("hospital");

/** A site relation gives its perimeter or, failing that, lists what belongs to it. */
function areasOfSite({ members }) {
  const perimeter = members.filter(({ role }) => PERIMETER_ROLES.has(role));
  const ways = perimeter.flatMap(member => member.element.members ?? member);
  const shapes = mendedShapesOf({ tags: { type: "multipolygon" }, members: ways });
  if (shapes.length) return [{ shapes, isBoundary: true }];
  return members.map(({ element }) => ({
    shapes: shapesOf(element),
    isBoundary: !isSet(element.tags.building) && element.tags.amenity !== "parking",
  }));
}

/** One relation may hold a hospital's sites all over a city. A campus is the largest, and those a walk from it. */
function onMainSite(areas) {
  const [main] = areas.flatMap(area => area.shapes).sort((a, b) => squareMetres(b) - squareMetres(a));
  const isNear = shape => metresBetween(heartOf(main), heartOf(shape)) < REACH.campus.doubted;
  return areas.map(area => ({ ...area, shapes: area.shapes.filter(isNear), hasFarParts: !area.shapes.every(isNear) }));
}

function toHospital(element) {
  const isSite = element.type === "relation" && element.tags.type === "site";
  const areas = onMainSite(
    isSite ? areasOfSite(element) : [{ shapes: mendedShapesOf(element), isBoundary: !isSet(element.tags.building) }]
  );
  const shapes = areas.flatMap(area => area.shapes);
  const members = isSite ? element.members.map(member => member.element) : [];
  return {
    id: element.id,
    name: nameOf(element.tags),
    tags: element.tags,
    elements: [element],
    members,
    shapes,
    boundary: areas.flatMap(area => (area.isBoundary ? area.shapes : [])),
    hasOtherSites: areas.some(area => area.hasFarParts),
    size: shapes.reduce((sum, shape) => sum + squareMetres(shape), 0),
    position: shapes.length ? heartOf(shapes[0]) : [element, ...members].map(positionOf).find(Boolean),
  };
}

function absorb(hospital, other) {
  for (const key of ["elements", "members", "shapes", "boundary"]) hospital[key] = hospital[key].concat(other[key]);
  hospital.name ||= other.name;
  hospital.tags = { ...other.tags, ...hospital.tags };
}

function mergeNamesakes(hospitals) {
  const merged = new Set(hospitals);
  for (const namesakes of groupBy(hospitals, each => (each.name ? [each.name] : [])).values()) {
    const sites = [];
    for (const hospital of namesakes) {
      const site = sites.find(each => metresBetween(each.position, hospital.position) < SAME_SITE_METRES);
      if (!site) sites.push(hospital);
      else if (merged.delete(hospital)) absorb(site, hospital);
    }
  }
  return [...merged];
}

const largestFirst = elements =>
  elements
    .map(toHospital)
    .filter(hospital => hospital.position)
    .sort((a, b) => b.size - a.size);

/** Where nothing is tagged as a hospital, a hospital building stands for one. */
function fromBuildings(elements) {
  const buildings = largestFirst(elements.filter(({ tags }) => tags.building === "hospital"));
  const named = buildings.filter(building => building.name);
  return named.length ? named : buildings.slice(0, 1);
}

/** The file's hospitals, largest first. One that lies on another's grounds, as a unit does, has it as its `parent`. */
export function findHospitals(elements) {
  const tagged = largestFirst(elements.filter(isHospital));
  const hospitals = mergeNamesakes(tagged.length ? tagged : fromBuildings(elements));

  const holderOf = holderFinder(hospitals);
  for (const hospital of hospitals) {
    const holder = holderOf(hospital.position);
    if (holder !== hospital) hospital.parent = holder;
  }
  // Grounds are often drawn without a name, which is then on the one hospital inside them.
  for (const [parent, units] of groupBy(hospitals, each => (each.parent ? [each.parent] : []))) {
    if (!parent.name && units.length === 1) absorb(parent, units[0]);
  }
  return hospitals.filter(({ parent, elements: [element] }) => !parent?.elements.includes(element));
}

function matching(hospitals, wanted) {
  const folded = campusIdFrom(wanted);
  const namesOf = ({ name, tags }) => [name, ...otherNames(tags)].filter(Boolean).map(campusIdFrom);
  const exact = hospitals.filter(hospital => hospital.id === wanted || namesOf(hospital).includes(folded));
  const partial = hospitals.filter(hospital => namesOf(hospital).some(name => name.includes(folded)));
  return [exact, partial.filter(hospital => !hospital.parent), partial].find(list => list.length) ?? [];
}

function askToChoose(problem, hospitals) {
  const lines = hospitals.map(({ name, id }) => `  ${name || "(no name)"} (${id})`);
  return new Refusal([`${problem} Choose one with --hospital, by its name or its id:`, ...lines].join("\n"));
}

/** The hospital that `wanted` names, or the only one there is. */
export function chooseHospital(hospitals, wanted) {
  const whole = hospitals.filter(hospital => !hospital.parent);
  if (!whole.length) {
    throw new Refusal(
      "This file holds no hospital. Export an area that takes in all of it, and see that it is tagged amenity=hospital."
    );
  }
  const found = wanted ? matching(hospitals, wanted) : whole;
  if (!found.length) throw askToChoose(`This file holds no hospital called "${wanted}".`, whole);
  if (found.length > 1) {
    throw askToChoose(`This file holds ${found.length} hospitals${wanted ? ` that match "${wanted}"` : ""}.`, found);
  }
  const [hospital] = found;
  if (hospital.parent && !hospital.shapes.length) {
    throw askToChoose(`"${wanted}" is a place on the grounds of ${hospital.parent.name || "a hospital"}.`, whole);
  }
  return hospital;
}
