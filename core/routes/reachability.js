import { listedPlaces } from "../content/lookup.js";
import { placeSpot } from "../content/spots.js";
import { campusGraphOf, connectedNodes } from "./campusGraph.js";
import { openWays, walkEnd } from "./ends/walkEnd.js";
import { largestPart, reachedFrom } from "./graph.js";
import { siteOf } from "./ground/site.js";
import { hasWalks } from "./network.js";
import { overlayOn } from "./overlay.js";
import { ANY_TIME, allowedBy } from "./rules.js";

const WITHOUT_STEPS = { ...ANY_TIME, avoidSteps: true };

function meets(content, end, network, rules) {
  const overlay = overlayOn(siteOf(content), campusGraphOf(content));
  const starts = openWays(content, end, rules).map(way => way.node ?? overlay.attach(way.join));
  const untilNetwork = allowedBy(rules, node => (network.has(node) ? [] : overlay.linksAt(node)));
  return [...reachedFrom(untilNetwork, starts)].some(node => network.has(node));
}

/**
 * The places that cannot be reached from the campus's main network, or not without steps, even when nothing is closed
 * or shut. A campus with no paths has none to report.
 *
 * @example hardToReach(content) // [{ place: chapel, reason: "needsSteps" }]
 */
export function hardToReach(content) {
  if (!hasWalks(content)) return [];
  const connected = connectedNodes(content);
  const level = largestPart(allowedBy(WITHOUT_STEPS, campusGraphOf(content).linksAt), connected);

  return listedPlaces(content).flatMap(place => {
    const end = walkEnd(content, placeSpot(place));
    if (!meets(content, end, connected, ANY_TIME)) return { place, reason: "unreachable" };
    return meets(content, end, level, WITHOUT_STEPS) ? [] : { place, reason: "needsSteps" };
  });
}
