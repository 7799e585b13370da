import { dotted } from "../words/phrases.js";
import { floorLabel, floorLevel } from "./floors.js";
import { buildingOf, listedPlace } from "./lookup.js";
import { buildingLabel } from "./whereabouts.js";

/**
 * What a record keeps of a place, so that it can tell later that the place has moved, and name one that has gone.
 *
 * @example rememberPlace(content, eyeClinic) // { placeId: "eye", name: "Eye Clinic", building: "Building 3, …", … }
 */
export function rememberPlace(content, place) {
  const { id, name, buildingId, floor } = place;
  return { placeId: id, name, buildingId, building: buildingLabel(buildingOf(content, place)), floor };
}

const storey = floor => floorLevel(floor) ?? floor.toLowerCase();

/**
 * A remembered place as it is now: null when it is no longer listed. A renamed building, a floor spelt another way and
 * a floor given for the first time are not moves.
 *
 * @example whatBecameOf(content, favourite) // { place: eyeClinic, moved: true }
 */
export function whatBecameOf(content, then) {
  const place = listedPlace(content, then.placeId);
  if (!place) return { place, moved: false };

  const now = rememberPlace(content, place);
  const sameBuilding = now.buildingId === then.buildingId || (now.building !== "" && now.building === then.building);
  const sameFloor = !now.floor || !then.floor || storey(now.floor) === storey(then.floor);
  return { place, moved: !sameBuilding || !sameFloor };
}

/** @example formerWhereabouts(favourite) // "Building 3, Outpatients · Floor 1" */
export const formerWhereabouts = ({ building, floor }) => dotted(building, floorLabel(floor));
