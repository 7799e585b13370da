import { oncePer } from "../../core/content/oncePer.js";
import { metresBetween } from "../../core/geometry/flatGround.js";
import { isInside } from "../../core/geometry/outlines.js";
import { holderFinder, nearestFinder } from "../geometry/finders.js";
import { edgesOf, toPair } from "../geometry/shapes.js";
import { isBuilding } from "./buildings.js";
import { positionOf, shapesOf } from "./elementShapes.js";
import { isHospital } from "./hospitals.js";

const OWN_BUILDING_METRES = 200;

/** With no boundary, a hospital is the building that it is mapped in and the hospital buildings around it. */
function ownBuildings(hospital, hospitals, elements) {
  const rivals = hospitals
    .filter(isHospital)
    .filter(each => each !== hospital && each !== hospital.parent && each.parent !== hospital);
  const rivalAt = holderFinder(rivals);
  const isOwn = position => {
    const metres = metresBetween(hospital.position, position);
    const isNearest = () => rivals.every(rival => metresBetween(rival.position, position) > metres);
    return metres < OWN_BUILDING_METRES && !hospital.parent && !rivalAt(position) && isNearest();
  };
  return elements
    .filter(isBuilding)
    .filter(
      element =>
        shapesOf(element).some(shape => isInside(hospital.position, shape)) ||
        (element.tags.building === "hospital" && isOwn(positionOf(element)))
    );
}

/** What is the hospital's, and how far everything else is from it. */
export function groundsOf(hospital, hospitals, elements) {
  const isBounded = hospital.boundary.length > 0;
  const buildings = isBounded || hospital.members.length ? [] : ownBuildings(hospital, hospitals, elements);
  const shapes = [...hospital.shapes, ...buildings.flatMap(shapesOf)];
  const edges = shapes.length ? edgesOf(shapes) : [[hospital.position, hospital.position].map(toPair)];

  const holderOf = holderFinder([{ shapes }]);
  const nearestEdge = nearestFinder(edges, edge => [edge]);
  const members = new Set(hospital.members);
  const holds = oncePer(point => Boolean(holderOf(point)));
  const metresToEdge = (point, reach) => nearestEdge(point, reach)?.metres ?? Infinity;

  return {
    isBounded,
    boundary: hospital.boundary,
    centre: hospital.position,
    corners: edges.flat(),
    holds,
    metresToEdge,
    /** Zero on the grounds, and Infinity beyond `reach`. */
    metresAway: (point, reach) => (holds(point) ? 0 : metresToEdge(point, reach)),
    owns(element) {
      const position = positionOf(element);
      return Boolean(position) && (members.has(element) || holds(position));
    },
  };
}
