import { oncePer } from "../content/oncePer.js";
import { corridorMouths, waysInto } from "./ends/waysIn.js";
import { reachedFrom } from "./graph.js";
import { TOUCH } from "./ground/plane.js";
import { siteOf } from "./ground/site.js";
import { linkBetween, networkOf } from "./network.js";
import { overlayOn } from "./overlay.js";
import { ANY_TIME, allowedBy } from "./rules.js";

/** Whether the map shows no corridor from this mouth to any other way out of the building. */
function leadsNowhere(mouth, mouths, building) {
  const reached = reachedFrom(node => node.links.filter(link => link.building === building), [mouth.node]);
  return !mouths.some(({ node }) => node !== mouth.node && reached.has(node));
}

function connectCorridors(content, building, overlay) {
  const mouths = corridorMouths(content, building);
  if (!mouths.length) return;
  const ways = waysInto(content, building).map(way => ({ ...way, node: way.node ?? overlay.attach(way.join) }));

  for (const mouth of mouths) {
    if (mouth.kind === "opening") {
      const sameDoor = ways.filter(({ doors }) => mouth.doors.includes(doors[0]));
      const { path } = mouth.node.links.find(link => link.indoors);
      for (const { node, doors } of sameDoor) overlay.add({ ...linkBetween(mouth.node, node, path), building, doors });
    } else if (leadsNowhere(mouth, mouths, building)) {
      for (const { node, doors } of ways.filter(way => way.node !== mouth.node)) {
        overlay.add({ ...linkBetween(mouth.node, node), indoors: true, building, doors: [...mouth.doors, ...doors] });
      }
    }
  }
}

/**
 * The mapped paths, with the links that corridors imply: from a corridor's door to the path outside, and across a
 * building from a link corridor that the map takes no further. No other building is ever a short cut.
 *
 * @example campusGraphOf(content).linksAt(endOfLinkCorridor) // the corridor, and a guess across to each door
 */
export const campusGraphOf = oncePer(content => {
  const site = siteOf(content);
  const overlay = overlayOn(site);
  const corridors = networkOf(content).links.filter(link => link.indoors);
  for (const building of new Set(corridors.flatMap(link => site.buildingsNear(link, TOUCH)))) {
    connectCorridors(content, building, overlay);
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
