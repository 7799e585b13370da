import { oncePer } from "../content/oncePer.js";
import { TOUCH } from "../geometry/plane.js";
import { corridorMouths, waysInto } from "./ends/waysIn.js";
import { reachedFrom } from "./graph.js";
import { siteOf } from "./ground/site.js";
import { linkBetween, networkOf } from "./network.js";
import { overlayOn } from "./overlay.js";
import { ANY_TIME, allowedBy } from "./rules.js";

function joinCorridorDoors(content, building, overlay) {
  for (const mouth of corridorMouths(content, building).filter(({ kind }) => kind === "opening")) {
    const { path } = mouth.node.links.find(link => link.indoors);
    const sameDoor = waysInto(content, building).filter(({ join, doors }) => join && mouth.doors.includes(doors[0]));
    for (const { join, doors } of sameDoor) {
      overlay.add({ ...linkBetween(mouth.node, overlay.attach(join), path), building, doors });
    }
  }
}

/**
 * The mapped paths, with each corridor's door joined to the path outside. Only a mapped corridor leads through a
 * building: nobody is sent across one on a guess.
 *
 * @example campusGraphOf(content).linksAt(endOfMainCorridor) // the corridor, and the link out to the drive
 */
export const campusGraphOf = oncePer(content => {
  const site = siteOf(content);
  const overlay = overlayOn(site);
  const { corridors } = networkOf(content);
  for (const building of new Set(corridors.flatMap(link => site.buildingsNear(link, TOUCH)))) {
    joinCorridorDoors(content, building, overlay);
  }
  return overlay;
});

/**
 * The nodes that can be reached from the main network, through buildings too, when nothing is closed or shut.
 *
 * @example connectedNodes(content).has(endOfLinkCorridor) // true
 */
export const connectedNodes = oncePer(content =>
  reachedFrom(allowedBy(ANY_TIME, campusGraphOf(content).linksAt), networkOf(content).main)
);
