import { whereabouts } from "../content/whereabouts.js";

/**
 * A message that finds a place for someone who does not have the app.
 *
 * @example shareText(content, eyeClinic, link) // "Eye Clinic\nBuilding 3, Outpatients · Floor 1\nRiverside Hospital\n…"
 */
export const shareText = (content, place, link) =>
  [place.name, whereabouts(content, place), content.campusName, place.phone && `Phone: ${place.phone}`, link]
    .filter(Boolean)
    .join("\n");
