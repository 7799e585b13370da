import * as v from "valibot";
import { EMPTY_RECORDS } from "./kinds.js";

const text = v.string();
const instant = v.pipe(text, v.isoTimestamp());
const whole = v.pipe(v.number(), v.integer());
const rememberedPlace = { placeId: text, name: text, buildingId: v.nullable(text), building: text, floor: text };

/** The shape of each record or, for a list, of each of its entries. Fields from a later version are kept. */
const SHAPES = {
  favourites: v.looseObject({ ...rememberedPlace, order: whole, addedAt: instant }),
  suggestions: v.looseObject({
    id: text,
    type: v.picklist(["change", "new"]),
    placeId: v.nullable(text),
    placeName: text,
    proposedName: text,
    category: text,
    building: text,
    floor: text,
    details: text,
    replyEmail: v.nullable(text),
    createdAt: instant,
    status: v.picklist(["draft", "handedToMail", "cancelled"]),
  }),
  visits: v.looseObject({
    ...rememberedPlace,
    id: text,
    day: v.pipe(text, v.isoDate()),
    minutes: whole,
    arrival: text,
  }),
  alertReads: v.looseObject({ alertId: text, readAt: instant }),
  recentResults: v.looseObject({ kind: text, id: text }),
  parkedCar: v.nullable(v.looseObject({ ...rememberedPlace, parkedAt: instant })),
  avoidSteps: v.boolean(),
  syncState: v.nullable(
    v.looseObject({ contentVersion: whole, lastCheckedAt: instant, lastSuccessAt: v.nullable(instant) })
  ),
};

function parsed(json) {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/**
 * As much of a stored record as can be read, and whether that is all of it.
 *
 * @example readRecord("favourites", "[{") // { value: [], whole: false }
 */
export function readRecord(kind, json) {
  const stored = parsed(json);
  const empty = EMPTY_RECORDS[kind];
  const fits = value => v.is(SHAPES[kind], value);

  if (!Array.isArray(empty)) return fits(stored) ? { value: stored, whole: true } : { value: empty, whole: false };
  if (!Array.isArray(stored)) return { value: empty, whole: false };
  const value = stored.filter(fits);
  return { value, whole: value.length === stored.length };
}
