import { listedPlace, listedPlaces } from "../../core/content/lookup.js";
import { counted } from "../../core/words/phrases.js";

// A doubt is a sentence about a change that is more often a mistake than meant. It has to be confirmed.

const EXAMPLES = 5;

function vanishedPlaces(before, after) {
  const all = listedPlaces(before);
  const gone = all.filter(place => !listedPlace(after, place.id));
  if (gone.length * 5 <= all.length) return null;
  return `${gone.length} of the ${counted(all.length, "place")} would vanish. Check that no rows were deleted or left out by mistake.`;
}

/** Tells places apart without their ids: by name, and where several share one (as toilets do) by position too. */
function recogniser(...lists) {
  const nameOf = place => place.name.toLowerCase();
  const shared = new Set();
  for (const places of lists) {
    const seen = new Set();
    for (const name of places.map(nameOf)) (seen.has(name) ? shared : seen).add(name);
  }
  return place =>
    shared.has(nameOf(place)) ? [nameOf(place), place.buildingId, place.floor].join("\n") : nameOf(place);
}

function changedIds(before, after) {
  const recognise = recogniser(listedPlaces(before), listedPlaces(after));
  const notTheSameIn = other => place => {
    const counterpart = listedPlace(other, place.id);
    return !counterpart || recognise(counterpart) !== recognise(place);
  };
  const arrivals = listedPlaces(after).filter(notTheSameIn(before));
  const newIds = new Map(arrivals.map(place => [recognise(place), place.id]));
  const changed = listedPlaces(before)
    .filter(notTheSameIn(after))
    .filter(place => newIds.has(recognise(place)))
    .map(place => `"${place.name}" was ${place.id} and is now ${newIds.get(recognise(place))}`);
  if (!changed.length) return null;

  const more = changed.length > EXAMPLES ? `; and ${changed.length - EXAMPLES} more` : "";
  return (
    `Ids seem to have been changed: ${changed.slice(0, EXAMPLES).join("; ")}${more}. ` +
    "People's favourites hang on ids, so put the old ones back."
  );
}

/** `latest` is the record of the host's newest version, and `before` its content, or null when that cannot be read. */
export function doubtsAbout({ latest, before, after }) {
  const hostCampus = latest.campusId ?? before?.campusId;
  if (hostCampus && hostCampus !== after.campusId) {
    return [
      `The host holds another campus, ${hostCampus}, and its phones would get no more updates. ` +
        `If the hospital was only renamed, add the setting campusId with the value ${hostCampus}.`,
    ];
  }
  if (!before) return [`The zip of version ${latest.version} is missing or damaged, so the changes cannot be checked.`];
  return [vanishedPlaces(before, after), changedIds(before, after)].filter(Boolean);
}
