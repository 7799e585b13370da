import RBush from "rbush";
import { boxAround } from "./boxes.js";

/** Pins nearer than this, in points, would be hard to tap apart. */
const ELBOW_ROOM = 40;

/**
 * Gathers things with a `lat` and `lng` that are too close on the board into crowds, { x, y, members }. Only things of
 * one sort gather. A crowd stands where its first member does, which is a real spot and never between two buildings.
 *
 * @example crowdsOf(board, spots, spot => spot.buildingId)[0].members.length // 14
 */
export function crowdsOf(board, things, sortOf = () => null) {
  const index = new RBush();
  const crowds = [];
  for (const thing of things) {
    const [{ x, y }, sort] = [board.pointOf(thing), sortOf(thing)];
    const near = index.search(boxAround({ x, y, width: 2 * ELBOW_ROOM })).find(entry => entry.sort === sort);
    if (near) {
      near.crowd.members.push(thing);
    } else {
      crowds.push({ x, y, members: [thing] });
      index.insert({ ...boxAround({ x, y, width: 0 }), sort, crowd: crowds.at(-1) });
    }
  }
  return crowds;
}
