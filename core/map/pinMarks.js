import { buildingOf } from "../content/lookup.js";
import { buildingLabel } from "../content/whereabouts.js";
import { apart, leastBy } from "../geometry/plane.js";
import { counted, dotted } from "../words/phrases.js";
import { nudges } from "./board.js";
import { putCaption } from "./captions.js";
import { spotSummary } from "./mapSpots.js";

const PIN = 30;
const CHOSEN_PIN = 40;
const COUNT_SIZE = 14;
const COUNT_ICON = 18;
const CAPTION_SIZE = 13;
const CHOSEN_CAPTION_SIZE = 15;

/** Below this scale the buildings are the story, so only pins with short names are named. */
export const OVERVIEW_UNTIL = 1.2;
const SHORT_NAME = 20;
const SHORT_GOAL = 12;

/** Outdoors a pin must still touch its spot. Indoors it may move about, so long as it stays in its building. */
const OUTDOOR_NUDGES = nudges(8, PIN / 2);
const INDOOR_NUDGES = nudges(8, 16, 24, 32, 40, 54);

const shared = (spots, field) => (spots.every(spot => spot[field] === spots[0][field]) ? spots[0][field] : null);

function pinFor({ sheet }, spot, starred, size) {
  const label = dotted(spot.name, starred && "Favourite", spotSummary(sheet.content, spot));
  return { key: `pin ${spot.ref}`, kind: "pin", label, category: spot.category, width: size, height: size };
}

/** Spots of one category keep their icon, with "×3". Any other crowd is "+3". Neither looks like a building's number. */
function countFor({ sheet, words }, spots, category) {
  const text = words(`${category ? "×" : "+"}${spots.length}`, COUNT_SIZE);
  const width = Math.max(PIN + 4, text.width + (category ? COUNT_ICON + 14 : 6));
  const height = category ? Math.max(PIN, text.height + 8) : width;
  const building = buildingLabel(buildingOf(sheet.content, { buildingId: shared(spots, "buildingId") }));
  const label = `${counted(spots.length, "place")} ${building ? `in ${building}` : `near ${spots[0].name}`}`;
  return { ...text, key: `count ${spots[0].ref}`, kind: "count", label, category, width, height };
}

function markFor(board, { x, y, members: spots }, { favourites, chosen, plainCounts }) {
  const starred = spots.some(spot => favourites.has(spot.ref));
  const look =
    spots.length === 1
      ? pinFor(board, spots[0], starred, chosen ? CHOSEN_PIN : PIN)
      : countFor(board, spots, plainCounts ? null : shared(spots, "category"));
  const forStaff = spots.every(spot => spot.item?.staffOnly);
  return { x, y, chosen, starred, forStaff, opens: { spots }, ...look };
}

function putNear(board, mark, spot) {
  const building = buildingOf(board.sheet.content, spot);
  if (!building) return board.put(mark, OUTDOOR_NUDGES);
  return board.put(mark) ?? board.put(mark, INDOOR_NUDGES, board.within(building));
}

/**
 * Puts a crowd's pin or count. `favourites` is the Set of starred place ids. One that `mustShow` always finds room.
 *
 * @example putCrowd(board, crowd, { favourites, mustShow: true }).kind // "pin"
 */
export function putCrowd(board, crowd, options) {
  const mark = markFor(board, crowd, options);
  const [spot] = crowd.members;
  return putNear(board, mark, spot) ?? (options.mustShow ? board.insist(mark, board.offOtherRoofs(spot)) : null);
}

/**
 * Puts the larger pin of a spot that the user asked for.
 *
 * @example putChosen(board, eyeClinicSpot, favourites).width // 40
 */
export const putChosen = (board, spot, favourites) =>
  putCrowd(board, { ...board.pointOf(spot), members: [spot] }, { favourites, chosen: true, mustShow: true });

/**
 * Puts the crowds of one building. A crowd with no room joins the nearest that has some, so a building shows either all
 * of its places or none, and its counts always add up.
 *
 * @example putIndoors(board, crowdsOf(board, spotsInOutpatients), { favourites })
 */
export function putIndoors(board, crowds, { favourites, mustShow }) {
  const options = { favourites, plainCounts: true };
  const everyone = { ...crowds[0], members: crowds.flatMap(crowd => crowd.members) };
  const largest = markFor(board, everyone, options);

  const seats = crowds.map(({ x, y, members }) => putNear(board, { ...largest, x, y }, members[0]));
  const seated = new Map(seats.filter(Boolean).map(seat => [seat, []]));
  if (seated.size === 0) {
    if (mustShow) board.insist(largest, board.offOtherRoofs(everyone.members[0]));
    return;
  }

  crowds.forEach((crowd, index) => {
    const seat = seats[index] ?? leastBy(seated.keys(), other => apart(other, crowd));
    seated.get(seat).push(...crowd.members);
  });
  for (const [seat, members] of seated) board.shrink(seat, markFor(board, { ...seat, members }, options));
}

/**
 * Writes a pin's name beside it, if there is room.
 *
 * @example namePin(board, pin) // adds "Café" beneath the cup
 */
export function namePin(board, pin) {
  const { name, kind, item } = pin.opens.spots[0];
  if (!pin.chosen && board.scale < OVERVIEW_UNTIL && (kind === "stop" || name.length > SHORT_NAME)) return;
  const text = item?.staffOnly && !/staff/i.test(name) ? `${name} (staff)` : name;
  putCaption(board, pin, text, pin.chosen ? CHOSEN_CAPTION_SIZE : CAPTION_SIZE);
}

/**
 * Writes on the pin at an end of a walk. A long name would hide the line, and the screen gives both in full.
 *
 * @example nameWalkEnd(board, pin, false) // adds "Start" beneath it
 */
export function nameWalkEnd(board, pin, isGoal) {
  const { name } = pin.opens.spots[0];
  const goal = name.length <= SHORT_GOAL ? name : "Finish";
  putCaption(board, pin, isGoal ? goal : "Start", CHOSEN_CAPTION_SIZE);
}
