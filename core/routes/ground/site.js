import { oncePer } from "../../content/oncePer.js";
import { flatGround } from "../../geometry/flatGround.js";
import { around, nearbyIndex } from "../../geometry/nearby.js";
import { boundsOf, isInside } from "../../geometry/outlines.js";
import { apart, crossingShare, leastBy, metresFrom, nearestOn, partWay } from "../../geometry/plane.js";

/** A line that starts or ends on a wall may overlap it by this many metres, since coordinates are rounded. */
const GRAZE = 0.1;

/**
 * The campus laid flat, with its buildings as obstacles.
 *
 * @example const site = siteOf(content);
 * site.buildingAt(site.pointOf(eyeClinic)).name // "Outpatients"
 */
export const siteOf = oncePer(content => {
  const [lat, lng] = content.paths[0].line[0];
  const ground = flatGround({ lat, lng });

  function pointAt(lat, lng) {
    const metres = ground.toMetres(lat, lng);
    return { x: metres[0], y: metres[1] };
  }

  const boxOf = oncePer(building => {
    const { north, west, south, east } = boundsOf(building.outline);
    return { a: pointAt(north, west), b: pointAt(south, east), building };
  });
  const boxesNear = nearbyIndex(content.buildings.map(boxOf));
  const buildingsNear = (box, margin) => boxesNear(box, margin).map(({ building }) => building);

  function wallsAround(ring) {
    const corners = ring.map(corner => pointAt(corner[0], corner[1]));
    const walls = corners.map((a, index) => ({ a, b: corners[(index + 1) % corners.length] }));
    return walls.filter(({ a, b }) => a.x !== b.x || a.y !== b.y);
  }
  const ringsOf = oncePer(({ outline, courtyards }) => [outline, ...courtyards].map(wallsAround));
  const wallsOf = oncePer(building => ringsOf(building).flat());

  function holds(shape, { x, y }) {
    const { a, b } = boxOf(shape);
    if (x < a.x || x > b.x || y < a.y || y > b.y) return false;
    const [lat, lng] = ground.toLatLng(x, y);
    return isInside({ lat, lng }, shape);
  }

  const buildingAt = point => buildingsNear(around(point)).find(building => holds(building, point)) ?? null;

  function wallCrossings(segment, buildings = buildingsNear(segment)) {
    const crossings = [];
    buildings.forEach(building =>
      wallsOf(building).forEach(wall => {
        const share = crossingShare(segment, wall);
        if (share !== null) crossings.push({ building, share, point: partWay(segment.a, segment.b, share) });
      })
    );
    return crossings.sort((one, other) => one.share - other.share);
  }

  const cutsWall = (segment, buildings) =>
    wallCrossings(segment, buildings).some(
      ({ point }) => apart(point, segment.a) > GRAZE && apart(point, segment.b) > GRAZE
    );

  function nearestWall(building, point) {
    const wall = leastBy(wallsOf(building), each => metresFrom(each, point));
    return wall ? nearestOn(wall, point) : point;
  }

  return {
    pointAt,
    pointOf: ({ lat, lng }) => pointAt(lat, lng),
    lineOf: points => points.map(({ x, y }) => ground.toLatLng(x, y).map(degrees => Math.round(degrees * 1e8) / 1e8)),
    boxOf,
    buildingsNear,
    buildingAt,
    holds,
    ringsOf,
    nearestWall,
    wallCrossings,
    metresFromWall: (building, point) => apart(nearestWall(building, point), point),
    staysOutdoors: segment => !cutsWall(segment) && !buildingAt(partWay(segment.a, segment.b, 0.5)),
    staysInside: (building, segment) =>
      !cutsWall(segment, [building]) && holds(building, partWay(segment.a, segment.b, 0.5)),
  };
});
