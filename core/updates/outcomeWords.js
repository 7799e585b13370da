const WHY_NOT = {
  noHost: "This copy of the guide has no server to update from.",
  unreachable: "The hospital's server could not be reached. Check your connection.",
  stalled: "The hospital's server stopped answering. Try again when the signal is better.",
  cutShort: "The download was cut short. Try again when the signal is better.",
  refused: "The hospital's server could not give the update. Try again later.",
  notTheHost: "Something else answered in place of the hospital's server. This Wi-Fi may need you to sign in.",
  damaged: "The update was damaged, so it was not used. Try again later.",
  tooLarge: "The update is larger than this app accepts.",
  older: "The hospital's server has an older version than this device.",
  otherCampus: "The server holds the guide to another campus.",
  noRoom: "The update could not be saved. Free some space on this device.",
};

/** @example succeeded({ outcome: "upToDate", version: 5 }) // true */
export const succeeded = ({ outcome }) => outcome === "updated" || outcome === "upToDate";

/**
 * What a check for updates came to. `version` is the one now in use.
 *
 * @example outcomeWords({ outcome: "updated", version: 6 }) // "Updated to version 6."
 */
export function outcomeWords({ outcome, version }) {
  if (outcome === "updated") return `Updated to version ${version}.`;
  if (outcome === "upToDate") return "The guide is up to date.";
  return `${WHY_NOT[outcome]} You still have version ${version}.`;
}
