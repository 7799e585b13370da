import { putBuilding, signedBuildings } from "./buildingMarks.js";
import { keepWalkClear } from "./lines.js";
import { namePin, nameWalkEnd, putChosen } from "./pinMarks.js";

const DOT = 22;
const RING = 18;

const disc = (kind, size) => ({ key: kind, kind, width: size, height: size });

/**
 * Puts what the user asked for, ahead of all else: where they are, the door at which a walk ends, the chosen spots and
 * the signs of the lit buildings.
 *
 * @example putAskedFor(board, { chosen: [eyeClinicSpot], lit: new Set(["b3"]), favourites }) // a pin, a 3 and a plate
 */
export function putAskedFor(board, { position, chosen, lit, walk, favourites }) {
  if (position) board.put({ ...disc("position", DOT), label: "You are here", ...board.pointOf(position) });

  const hasLine = walk?.line.length > 1;
  if (hasLine && chosen.at(-1)?.buildingId) {
    const [lat, lng] = walk.line.at(-1);
    board.put({ ...disc("arrival", RING), ...board.pointOf({ lat, lng }) });
  }

  const signed = signedBuildings(board.sheet).filter(({ buildingId }) => lit.has(buildingId));
  const isOwnDot = spot => position && spot.lat === position.lat && spot.lng === position.lng;
  const needsPin = spot => !isOwnDot(spot) && !signed.some(({ ref }) => ref === spot.ref);
  const pins = chosen.filter(needsPin).map(spot => putChosen(board, spot, favourites));
  if (hasLine) keepWalkClear(board, walk);

  const isOnPlate = ({ item }) => !item.number && pins.some(pin => pin.opens.spots[0].name === item.name);
  for (const building of signed) if (!isOnPlate(building)) putBuilding(board, building, true);
  const isGoal = pin => pin.opens.spots[0] === chosen.at(-1);
  pins.forEach(pin => (hasLine ? nameWalkEnd(board, pin, isGoal(pin)) : namePin(board, pin)));
}
