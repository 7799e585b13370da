import { listedPlaces } from "../content/lookup.js";
import { oncePer } from "../content/oncePer.js";
import { buildingSpot } from "../content/spots.js";
import { nudges } from "./board.js";
import { putCaption } from "./captions.js";
import { isWholeBuilding } from "./mapSpots.js";
import { outlinesOn } from "./shapes.js";

const NUMBER_SIZE = 15;
const NAME_SIZE = 13;
const NUDGES = nudges(10, 20, 38);

/** A name this many times wider than its building could be taken for a neighbour's. */
const MOST_OVERHANG = 3.5;

/**
 * The buildings that have a number or a name, as spots with their `breadth` in metres. Those that matter most come
 * first: the large ones, and the ones that hold places.
 *
 * @example signedBuildings(sheet)[0].name // "Building 1, Main Building"
 */
export const signedBuildings = oncePer(sheet => {
  const places = listedPlaces(sheet.content).filter(place => !isWholeBuilding(sheet.content, place));
  const visited = new Set(places.map(place => place.buildingId));
  const weight = ({ buildingId, breadth }) => (visited.has(buildingId) ? 3 * breadth : breadth);
  return outlinesOn(sheet)
    .filter(({ building }) => building.number || building.name)
    .map(({ building, area }) => ({ ...buildingSpot(building), breadth: Math.sqrt(area) }))
    .sort((a, b) => weight(b) - weight(a));
});

function putSign(board, spot, sign, mustShow) {
  const mark = { key: spot.ref, label: spot.name, opens: { spots: [spot] }, ...board.pointOf(spot), ...sign };
  return (
    board.put(mark, NUDGES, board.within(spot.item)) ??
    (mustShow ? board.insist(mark, board.offOtherRoofs(spot)) : null)
  );
}

const carriesName = (board, { item, breadth }) =>
  board.words(item.name, NAME_SIZE).width <= MOST_OVERHANG * breadth * board.scale;

/**
 * Marks a building with its number, or with its name when it has none. Gives null when there is no room.
 *
 * @example putBuilding(board, outpatientsSpot).lines // ["3"]
 */
export function putBuilding(board, spot, mustShow = false) {
  const { number, name } = spot.item;
  if (!number) {
    if (!mustShow && !carriesName(board, spot)) return null;
    // Two names that touched would read as one.
    const words = board.words(name, NAME_SIZE);
    return putSign(
      board,
      spot,
      { kind: "words", ...words, width: words.width + 4, height: words.height + 6 },
      mustShow
    );
  }
  const words = board.words(number, number.length > 3 ? NAME_SIZE : NUMBER_SIZE);
  const height = words.height + (number.length > 3 ? 5 : 8);
  return putSign(board, spot, { kind: "number", ...words, width: Math.max(words.width + 4, height), height }, mustShow);
}

/**
 * Writes a building's name by its number, if there is room.
 *
 * @example nameBuilding(board, numberMark) // adds "Outpatients" beneath the 3
 */
export function nameBuilding(board, numberMark) {
  const [spot] = numberMark.opens.spots;
  if (spot.item.name && carriesName(board, spot)) putCaption(board, numberMark, spot.item.name, NAME_SIZE);
}
