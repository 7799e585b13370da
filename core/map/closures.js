import { activeAlerts } from "../alerts/activeAlerts.js";
import { byId } from "../content/lookup.js";
import { putCaption } from "./captions.js";
import { crowdsOf } from "./crowds.js";
import { lengthOf, pacedAlong, traced } from "./shapes.js";

const SIGN = 28;
const CAPTION_SIZE = 13;

const found = (items, ids) => ids.map(id => byId(items, id)).filter(Boolean);

/**
 * The alerts that close something at an instant.
 *
 * @example closingAlerts(content, now)[0].title // "East door shut"
 */
export const closingAlerts = (content, at) => activeAlerts(content, at).filter(alert => alert.closes.length > 0);

/**
 * The alerts that close a building's doors or lifts at an instant.
 *
 * @example closuresIn(content, outpatients, now)[0].title // "East door shut"
 */
export const closuresIn = (content, building, at) =>
  closingAlerts(content, at).filter(({ closes }) =>
    found(content.doors, closes).some(door => door.buildingId === building.id)
  );

/**
 * The paths that an alert closes, as lines on a sheet.
 *
 * @example closedLines(sheet, resurfacing) // [[[40, 80], [140, 80]]]
 */
export const closedLines = (sheet, alert) =>
  found(sheet.content.paths, alert.closes).map(path => traced(sheet, path.line));

function closedThings(sheet, alert) {
  const paths = closedLines(sheet, alert).flatMap(line =>
    pacedAlong(line, lengthOf(line)).map(({ x, y }) => {
      const [lat, lng] = sheet.toLatLng(x, y);
      return { lat, lng, what: "Path closed" };
    })
  );
  const doors = found(sheet.content.doors, alert.closes);
  return [...paths, ...doors.map(door => ({ ...door, what: door.kind === "lift" ? "Lift closed" : "Door closed" }))];
}

/**
 * Puts a sign on each path, door and lift that an alert closes. Signs that would crowd become one.
 *
 * @example putClosures(board, eastDoorShut)[0].label // "Door closed: East door shut"
 */
export function putClosures(board, alert) {
  return crowdsOf(board, closedThings(board.sheet, alert)).map(({ x, y, members: [{ what }, ...others] }, index) => {
    const closed = others.every(other => other.what === what) ? what : "Closed";
    const sign = { key: `closure ${alert.id} ${index}`, kind: "closure", category: "alert", width: SIGN, height: SIGN };
    return board.insist({ ...sign, x, y, closed, label: `${closed}: ${alert.title}`, opens: { alert } });
  });
}

/** @example nameClosure(board, sign) // adds "Door closed" beneath the sign */
export const nameClosure = (board, sign) => putCaption(board, sign, sign.closed, CAPTION_SIZE);
