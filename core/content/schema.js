import { z } from "zod";
import { isTimeZone } from "../time/campusClock.js";
import { campusIdFrom } from "./campusId.js";

const id = z.string().min(1);
const name = z.string().min(1);
const lat = z.number().min(-90).max(90);
const lng = z.number().min(-180).max(180);
const line = z.array(z.tuple([lat, lng]));
const instant = z.iso.datetime({ offset: true });

const orElse = (schema, makeFallback) => schema.nullish().transform(value => value ?? makeFallback());
const text = orElse(z.string(), () => "");
const flag = orElse(z.boolean(), () => false);
const maybe = schema => orElse(schema, () => null);
const listOf = schema => orElse(z.array(schema), () => []);
const maybeText = text.transform(value => value || null);

/** True or false where the map says so, and null where it does not: unknown is never taken as yes. */
const wheelchair = maybe(z.boolean());

/** [opens, closes] in minutes from that day's midnight. A night ends past 1440: 20:00-08:00 is [1200, 1920]. */
const spans = z.array(z.tuple([z.int().min(0).max(1439), z.int().min(1).max(2880)]));

/** Hours that were fully understood. `week` starts on Monday; `holiday` is null when they say nothing of holidays. */
const schedule = maybe(z.object({ week: z.array(spans).length(7), holiday: maybe(spans) }));

const entrance = z.object({ id: text, name, lat, lng, address: text, notes: text });

const building = z.object({
  id,
  number: text,
  name: text,
  outline: line.min(3),
  courtyards: listOf(line.min(3)),
  photo: maybeText,
});

const place = z.object({
  id,
  name,
  category: z.string(),
  buildingId: maybeText,
  floor: text,
  description: text,
  lat,
  lng,
  photo: maybeText,
  hours: text,
  schedule,
  phone: maybeText,
  email: maybeText,
  bookingUrl: maybeText,
  keywords: listOf(z.string()),
  formerNames: listOf(z.string()),
  howToBeSeen: text,
  beforeYouCome: text,
  visitingHours: text,
  visitingRules: text,
  access: listOf(z.string()),
  serves: text,
  staffOnly: flag,
  doorId: maybeText,
  nightDoorId: maybeText,
  active: orElse(z.boolean(), () => true),
});

/** `kind` is footway, road, crossing, corridor or steps. Paths join where they share a point. */
const path = z.object({ id, name: text, kind: z.string(), line: line.min(2), wheelchair });

/** `kind` is main, public, staff, fireExit or lift. Nobody is sent through a kind that this version does not know. */
const door = z.object({
  id,
  name: text,
  kind: z.string(),
  buildingId: id,
  floor: text,
  lat,
  lng,
  wheelchair,
  hours: text,
  schedule,
});

const video = z.object({
  id,
  title: name,
  fromPlaceId: id,
  toPlaceId: id,
  durationSec: z.int().min(0),
  thumbnail: text,
  streamPath: name,
});

const alert = z.object({
  id,
  title: name,
  body: text,
  startsAt: instant,
  endsAt: maybe(instant),
  placeIds: listOf(id),
  closes: listOf(id),
});

const contact = z.object({
  id,
  name,
  department: text,
  phone: maybeText,
  email: maybeText,
  hours: text,
  placeIds: listOf(id),
  urgent: flag,
});

const stop = z.object({
  id,
  mode: z.string(),
  stopName: name,
  routes: listOf(z.string()),
  lat,
  lng,
  walkMinutes: maybe(z.int().min(0)),
  notes: text,
});

/** The plan picture's size in pixels and, when it is tied to the ground, three of its pixels with their coordinates. */
const sitePlan = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  points: maybe(z.array(z.object({ x: z.number(), y: z.number(), lat, lng })).length(3)),
});

const numberEntrances = entrances => entrances.map((each, index) => ({ ...each, id: each.id || String(index + 1) }));

/**
 * `content.json`, for the publisher and the app alike. Parsing fills in every optional field and drops unknown ones,
 * so no other code asks whether a field exists.
 *
 * @example contentSchema.parse(JSON.parse(text)).places[0].formerNames // []
 */
export const contentSchema = z
  .object({
    version: z.int().min(0),
    publishedAt: instant,
    campusId: text,
    campusName: name,
    aboutText: text,
    sample: flag,
    credit: text,
    timeZone: maybeText.transform(zone => (zone && isTimeZone(zone) ? zone : null)),
    holidays: listOf(z.iso.date()),
    suggestionEmail: maybeText,
    switchboard: maybeText,
    emergencyNumber: maybeText,
    emergencyNote: text,
    gettingHere: z.object({ text, entrances: listOf(entrance).transform(numberEntrances) }),
    sitePlanImage: text,
    sitePlan: maybe(sitePlan),
    buildings: listOf(building),
    places: z.array(place),
    paths: listOf(path),
    doors: listOf(door),
    videos: listOf(video),
    alerts: listOf(alert),
    contacts: listOf(contact),
    transport: listOf(stop),
  })
  .transform(content => ({ ...content, campusId: content.campusId || campusIdFrom(content.campusName) }));
