import { categoryLabel } from "../content/categories.js";
import { buildingOf, listedPlace } from "../content/lookup.js";
import { buildingLabel } from "../content/whereabouts.js";

const oneLine = text => text.replace(/[\s\p{Cc}]+/gu, " ").trim();
const listed = fields => Object.entries(fields).map(([label, value]) => `${label}: ${oneLine(value ?? "") || "-"}`);

const presentValues = (content, place) =>
  listed({
    Name: place.name,
    Category: categoryLabel(place.category),
    Building: buildingLabel(buildingOf(content, place)),
    Floor: place.floor,
    Hours: place.hours,
    "Visiting hours": place.visitingHours,
    Phone: place.phone,
    Email: place.email,
    Description: place.description,
    Position: `${place.lat.toFixed(6)}, ${place.lng.toFixed(6)}`,
  });

/**
 * The name of the place that a suggestion is about.
 *
 * @example suggestionName(content, suggestion) // "Eye Clinic"
 */
export const suggestionName = (content, { type, placeId, placeName, proposedName }) =>
  oneLine(type === "change" ? (listedPlace(content, placeId)?.name ?? placeName) : proposedName);

/**
 * The email for a suggestion. It carries the place's id and present values, so the team can act without asking.
 *
 * @example suggestionEmail(content, suggestion).subject // "[Change] Eye Clinic"
 */
export function suggestionEmail(content, suggestion) {
  const place = listedPlace(content, suggestion.placeId);
  const name = suggestionName(content, suggestion);
  const type = suggestion.type === "change" ? "Change" : "New place";

  const paragraphs = [
    listed({
      Type: type,
      ...(suggestion.placeId && { Place: name, "Place id": suggestion.placeId }),
      "Proposed name": suggestion.proposedName,
      Category: suggestion.category && categoryLabel(suggestion.category),
      Building: suggestion.building,
      Floor: suggestion.floor,
      "Reply email": suggestion.replyEmail,
    }),
    ["Details:", suggestion.details.trim()],
    ...(place ? [["The guide now says:", ...presentValues(content, place)]] : []),
    listed({
      Campus: content.campusName,
      "Content version": String(content.version),
      Written: suggestion.createdAt,
      "Suggestion id": suggestion.id,
    }),
  ];
  return { subject: `[${type}] ${name}`, body: paragraphs.map(lines => lines.join("\n")).join("\n\n") };
}
