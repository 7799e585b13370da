import { buildingOf } from "../content/lookup.js";
import { pointSpot } from "../content/spots.js";
import { putAskedFor } from "./askedMarks.js";
import { emptyBoard } from "./board.js";
import { nameBuilding, putBuilding, signedBuildings } from "./buildingMarks.js";
import { nameClosure, putClosures } from "./closures.js";
import { crowdsOf } from "./crowds.js";
import { nameDoor, putDoors } from "./doorMarks.js";
import { linesOf, passedBy } from "./lines.js";
import { isWholeBuilding, mapSpots } from "./mapSpots.js";
import { namePin, OVERVIEW_UNTIL, putCrowd, putIndoors } from "./pinMarks.js";
import { putRoadNames } from "./roadNames.js";
import { outlinesOn } from "./shapes.js";

/** From this scale on, every spot has a pin or is in a count, however little room there is. */
const EVERYTHING_FROM = 3;

const marksOf = (board, kind) => board.marks.filter(mark => mark.kind === kind);

/** Sorts the other spots into crowds: those that stand out, those out of doors, and those of each building. */
function sortedCrowds(board, { only, chosen, walk, favourites }, matters) {
  const { content } = board.sheet;
  const [prominent, outdoors, indoors] = [[], [], new Map()];
  // A walk, or a place seen from afar, would be lost among the pins of the buildings around it.
  const indoorsFrom = chosen.every(spot => spot.kind === "building") ? OVERVIEW_UNTIL : EVERYTHING_FROM;
  const showsIndoors = !walk && board.scale >= indoorsFrom;

  for (const spot of only ?? mapSpots(content)) {
    if (!matters(spot) || chosen.some(({ ref }) => ref === spot.ref)) continue;
    const building = buildingOf(content, spot);
    if (only || (!walk && (spot.category === "emergency" || favourites.has(spot.ref)))) prominent.push(spot);
    else if (!building) outdoors.push(spot);
    else if (showsIndoors && !isWholeBuilding(content, spot))
      (indoors.get(building) ?? indoors.set(building, []).get(building)).push(spot);
  }

  const byCategory = spots => crowdsOf(board, spots, spot => spot.category);
  return {
    prominent: crowdsOf(board, prominent, spot => (spot.item.staffOnly ? "staff" : spot.category === "emergency")),
    outdoors: byCategory(outdoors.filter(spot => !spot.item.staffOnly)),
    forStaff: byCategory(outdoors.filter(spot => spot.item.staffOnly)),
    indoors: [...indoors.values()].map(spots => crowdsOf(board, spots)),
  };
}

/** Buildings and pins, in the order in which they get the room. */
function putCampus(board, asked) {
  const { only, lit, walk, closures, favourites } = asked;
  // From afar, a walk has only its landmarks around it.
  const matters = walk?.line.length > 1 && board.scale < OVERVIEW_UNTIL ? passedBy(board.sheet, walk) : () => true;
  const crowds = sortedCrowds(board, asked, matters);
  const options = { favourites, mustShow: board.scale >= EVERYTHING_FROM };
  const buildings = signedBuildings(board.sheet).filter(spot => !lit.has(spot.buildingId) && matters(spot));
  const putBuildings = wanted => buildings.filter(wanted).forEach(building => putBuilding(board, building));

  // With a chip on, only the numbers that say where its pins are may take their room.
  const pinned = new Set(crowds.prominent.map(crowd => crowd.members[0].buildingId));
  const comesFirst = ({ item }) => !only || (item.number && pinned.has(item.id));

  putBuildings(comesFirst);
  crowds.prominent.forEach(crowd => putCrowd(board, crowd, { favourites, mustShow: true }));
  closures.forEach(alert => putClosures(board, alert));
  putBuildings(building => !comesFirst(building));
  crowds.outdoors.forEach(crowd => putCrowd(board, crowd, options));
  marksOf(board, "number").forEach(mark => nameBuilding(board, mark));
  crowds.indoors.forEach(ofOneBuilding => putIndoors(board, ofOneBuilding, options));
  if (board.scale >= OVERVIEW_UNTIL) crowds.forStaff.forEach(crowd => putCrowd(board, crowd, options));
}

/** Whatever room is left goes to doors, and to the names of pins, closures and roads. */
function putDetails(board, { closures }) {
  const doors = putDoors(board, new Set(closures.flatMap(alert => alert.closes)));
  marksOf(board, "closure").forEach(sign => nameClosure(board, sign));

  const repeatsBuilding = ({ opens: { spots } }) => buildingOf(board.sheet.content, spots[0])?.name === spots[0].name;
  for (const pin of marksOf(board, "pin")) if (!pin.chosen && !repeatsBuilding(pin)) namePin(board, pin);

  doors.forEach(sign => nameDoor(board, sign));
  putRoadNames(board);
}

function startedBoard(sheet, scale, shown = {}) {
  const { chosen = [], closures = [], favourites = new Set(), position, textScale = 1 } = shown;
  const standingIn = position && pointSpot(sheet.content, position);
  const lit = new Set([chosen.at(-1)?.buildingId, standingIn?.buildingId].filter(Boolean));
  const asked = { ...shown, chosen, closures, favourites, lit };

  const board = emptyBoard(sheet, scale, textScale);
  putAskedFor(board, asked);
  return { board, asked };
}

/**
 * Just those marks of a scene that the user asked for, which is much less work than all of it.
 *
 * @example askedMarks(sheet, 2, { chosen: [eyeClinicSpot] }).map(mark => mark.kind) // ["pin", "number", "plate"]
 */
export const askedMarks = (sheet, scale, shown) => startedBoard(sheet, scale, shown).board.marks;

/**
 * All that a map shows at one scale, for either surface: `outlines`, the ids of the `lit` buildings, `lines`, the
 * `accuracy` circle, and `marks` that never cover each other. Where the camera points plays no part, so a pan moves no
 * label. Everything in `shown` is optional:
 * - `only`: the spots of the chip that is on. `favourites`: the Set of starred place ids.
 * - `chosen`: spots that always show. The last one's building is lit.
 * - `walk`, and a `stretch` of it to stress. `closures`: the alerts that close something now.
 * - `position`: { lat, lng, accuracy }. `pointed`: a point to mark with a cross. `textScale`: the system's.
 *
 * @example sceneOf(planSheet(content), 2, { chosen: [eyeClinicSpot] }).lit // Set { "b3" }
 */
export function sceneOf(sheet, scale, shown) {
  const { board, asked } = startedBoard(sheet, scale, shown);
  putCampus(board, asked);
  putDetails(board, asked);

  const { position, lit } = asked;
  const accuracy = position && { middle: sheet.toSheet(position.lat, position.lng), radius: position.accuracy };
  return { scale, outlines: outlinesOn(sheet), lit, lines: linesOf(board, asked), accuracy, marks: board.marks };
}
