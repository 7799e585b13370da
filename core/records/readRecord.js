import { z } from "zod";
import { EMPTY_RECORDS } from "./kinds.js";

const instant = z.iso.datetime();
const text = z.string();
const rememberedPlace = { placeId: text, name: text, buildingId: text.nullable(), building: text, floor: text };

/** The shape of each record or, for a list, of each of its entries. Fields from a later version are kept. */
const SHAPES = {
  favourites: z.looseObject({ ...rememberedPlace, order: z.int(), addedAt: instant }),
  suggestions: z.looseObject({
    id: text,
    type: z.enum(["change", "new"]),
    placeId: text.nullable(),
    placeName: text,
    proposedName: text,
    category: text,
    building: text,
    floor: text,
    details: text,
    replyEmail: text.nullable(),
    createdAt: instant,
    status: z.enum(["draft", "handedToMail", "cancelled"]),
  }),
  visits: z.looseObject({ ...rememberedPlace, id: text, day: z.iso.date(), minutes: z.int(), arrival: text }),
  alertReads: z.looseObject({ alertId: text, readAt: instant }),
  recentResults: z.looseObject({ kind: text, id: text }),
  parkedCar: z.looseObject({ ...rememberedPlace, parkedAt: instant }).nullable(),
  avoidSteps: z.boolean(),
  syncState: z
    .looseObject({ contentVersion: z.int(), lastCheckedAt: instant, lastSuccessAt: instant.nullable() })
    .nullable(),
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
  const fits = value => SHAPES[kind].safeParse(value).success;

  if (!Array.isArray(empty)) return fits(stored) ? { value: stored, whole: true } : { value: empty, whole: false };
  if (!Array.isArray(stored)) return { value: empty, whole: false };
  const value = stored.filter(fits);
  return { value, whole: value.length === stored.length };
}
