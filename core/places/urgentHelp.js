import { publicPlaces } from "../content/lookup.js";
import { isKnownShut } from "../hours/openState.js";

/**
 * The emergency places and urgent lines that the team lists, in its order, but with places that are shut last.
 *
 * @example urgentHelp(content, now) // { places: [emergencyDepartment], lines: [crisisLine] }
 */
export function urgentHelp(content, at) {
  const isShut = place => isKnownShut(content, place.schedule, at);
  return {
    places: publicPlaces(content, "emergency").sort((a, b) => isShut(a) - isShut(b)),
    lines: content.contacts.filter(contact => contact.urgent),
  };
}
