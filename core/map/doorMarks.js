import { nudges } from "./board.js";
import { putCaption } from "./captions.js";

const SIGN = 20;
const CAPTION_SIZE = 12;
const NUDGES = nudges(SIGN / 4);

/** The doors that the public may use, and the scale from which each shows. Staff doors and fire exits never do. */
const SHOWN = [
  { kind: "main", called: "Main door", from: 2 },
  { kind: "public", called: "Door", from: 2.8 },
  { kind: "lift", called: "Lift", from: 4.5 },
];

/**
 * Puts the doors and lifts that show at the board's scale, but for those with these ids.
 *
 * @example putDoors(board, new Set())[0].label // "Main Entrance"
 */
export function putDoors(board, closedIds) {
  return SHOWN.filter(({ from }) => board.scale >= from).flatMap(({ kind, called }) =>
    board.sheet.content.doors
      .filter(door => door.kind === kind && !closedIds.has(door.id))
      .map(door => {
        const sign = { key: `door ${door.id}`, kind: "door", label: door.name || called, width: SIGN, height: SIGN };
        return board.put({ ...sign, ...board.pointOf(door), door }, NUDGES);
      })
      .filter(Boolean)
  );
}

const NAMED_FROM = 4.5;

/** @example nameDoor(board, sign) // adds "Main Entrance" beneath the door, when close enough */
export function nameDoor(board, sign) {
  if (sign.door.name && board.scale >= NAMED_FROM) putCaption(board, sign, sign.door.name, CAPTION_SIZE);
}
