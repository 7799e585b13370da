import * as v from "valibot";
import { isTimeZone } from "../time/campusClock.js";
import { campusIdFrom } from "./campusId.js";

const between = (least, most) => v.pipe(v.number(), v.minValue(least), v.maxValue(most));
const whole = (least, most = Number.MAX_SAFE_INTEGER) => v.pipe(between(least, most), v.integer());
const exactly = (count, schema) => v.pipe(v.array(schema), v.length(count));

const id = v.pipe(v.string(), v.nonEmpty());
const name = id;
const lat = between(-90, 90);
const lng = between(-180, 180);
const lineOf = fewestPoints => v.pipe(v.array(v.tuple([lat, lng])), v.minLength(fewestPoints));
const instant = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(written => !Number.isNaN(Date.parse(written)))
);

const text = v.nullish(v.string(), "");
const flag = v.nullish(v.boolean(), false);
const maybe = schema => v.nullish(schema, null);
const listOf = schema => v.nullish(v.array(schema), []);
const turned = (schema, change) => v.pipe(schema, v.transform(change));
const maybeText = turned(text, value => value || null);

/** True or false where the map says so, and null where it does not: unknown is never taken as yes. */
const wheelchair = maybe(v.boolean());

/** [opens, closes] in minutes from that day's midnight. A night ends past 1440: 20:00-08:00 is [1200, 1920]. */
const spans = v.array(v.tuple([whole(0, 1439), whole(1, 2880)]));

/** Hours that were fully understood. `week` starts on Monday; `holiday` is null when they say nothing of holidays. */
const schedule = maybe(v.object({ week: exactly(7, spans), holiday: maybe(spans) }));

const entrance = v.object({ id: text, name, lat, lng, address: text, notes: text });

const building = v.object({
  id,
  number: text,
  name: text,
  outline: lineOf(3),
  courtyards: listOf(lineOf(3)),
  photo: maybeText,
});

const place = v.object({
  id,
  name,
  category: v.string(),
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
  keywords: listOf(v.string()),
  formerNames: listOf(v.string()),
  howToBeSeen: text,
  beforeYouCome: text,
  visitingHours: text,
  visitingRules: text,
  access: listOf(v.string()),
  serves: text,
  staffOnly: flag,
  doorId: maybeText,
  nightDoorId: maybeText,
  active: v.nullish(v.boolean(), true),
});

/** `kind` is footway, road, crossing, corridor or steps. Paths join where they share a point. */
const path = v.object({ id, name: text, kind: v.string(), line: lineOf(2), wheelchair });

/** `kind` is main, public, staff, fireExit or lift. Nobody is sent through a kind that this version does not know. */
const door = v.object({
  id,
  name: text,
  kind: v.string(),
  buildingId: id,
  floor: text,
  lat,
  lng,
  wheelchair,
  hours: text,
  schedule,
});

const video = v.object({
  id,
  title: name,
  fromPlaceId: id,
  toPlaceId: id,
  durationSec: whole(0),
  thumbnail: text,
  streamPath: name,
});

const alert = v.object({
  id,
  title: name,
  body: text,
  startsAt: instant,
  endsAt: maybe(instant),
  placeIds: listOf(id),
  closes: listOf(id),
});

const contact = v.object({
  id,
  name,
  department: text,
  phone: maybeText,
  email: maybeText,
  hours: text,
  placeIds: listOf(id),
  urgent: flag,
});

const stop = v.object({
  id,
  mode: v.string(),
  stopName: name,
  routes: listOf(v.string()),
  lat,
  lng,
  walkMinutes: maybe(whole(0)),
  notes: text,
});

/** The plan picture's size in pixels and, when it is tied to the ground, three of its pixels with their coordinates. */
const sitePlan = v.object({
  width: between(1, 1e6),
  height: between(1, 1e6),
  points: maybe(exactly(3, v.object({ x: v.number(), y: v.number(), lat, lng }))),
});

const numberEntrances = entrances => entrances.map((each, index) => ({ ...each, id: each.id || String(index + 1) }));

const contentSchema = v.object({
  version: whole(0),
  publishedAt: instant,
  campusId: text,
  campusName: name,
  aboutText: text,
  sample: flag,
  credit: text,
  timeZone: turned(maybeText, zone => (zone && isTimeZone(zone) ? zone : null)),
  holidays: listOf(v.pipe(v.string(), v.isoDate())),
  suggestionEmail: maybeText,
  switchboard: maybeText,
  emergencyNumber: maybeText,
  emergencyNote: text,
  gettingHere: v.object({ text, entrances: turned(listOf(entrance), numberEntrances) }),
  sitePlanImage: text,
  sitePlan: maybe(sitePlan),
  buildings: listOf(building),
  places: v.array(place),
  paths: listOf(path),
  doors: listOf(door),
  videos: listOf(video),
  alerts: listOf(alert),
  contacts: listOf(contact),
  transport: listOf(stop),
});

/**
 * `content.json`, for the publisher and the app alike. Parsing fills in every optional field and drops unknown ones,
 * so no other code asks whether a field exists. Throws at the first fault, which is in the error's `issues`.
 *
 * @example parseContent(JSON.parse(text)).places[0].formerNames // []
 */
export function parseContent(written) {
  const content = v.parse(contentSchema, written, { abortEarly: true });
  return { ...content, campusId: content.campusId || campusIdFrom(content.campusName) };
}
