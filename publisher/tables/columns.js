import { asTyped, email, id, ids, line, list, neverADate, phone, phrases, prose, timeZone, webPage } from "./cells.js";
import { category, dateOrder, doorKind, mode, pathType, yesNo, yesNoUnknown } from "./choices.js";
import { days, end, start } from "./dates.js";
import { optional, required } from "./fields.js";
import { latitude, longitude, metres, minutes, planPoint, seconds } from "./numbers.js";

const position = need => ({
  lat: need(latitude, "latitude"),
  lng: need(longitude, "longitude", "lon", "long"),
});
const building = optional(line, "buildingId");
const floor = optional(neverADate(line));
const hours = optional(neverADate(asTyped), "openingHours", "openingTimes");
const wheelchair = optional(yesNoUnknown);
const waysToReach = { phone: optional(phone, "telephone", "phoneNumber"), email: optional(email, "emailAddress") };

/** Every table's columns. */
export const TABLES = {
  settings: { setting: required(line, "key"), value: { ...optional(whole => whole), mustHaveColumn: true } },
  places: {
    id: required(id),
    name: required(line),
    category: required(category),
    building,
    floor,
    description: optional(prose),
    ...position(optional),
    photo: optional(prose),
    hours,
    ...waysToReach,
    bookingUrl: optional(webPage),
    keywords: optional(list),
    formerNames: optional(phrases),
    howToBeSeen: optional(prose),
    beforeYouCome: optional(prose),
    visitingHours: optional(neverADate(asTyped)),
    visitingRules: optional(prose),
    access: optional(phrases),
    serves: optional(line),
    staffOnly: optional(yesNo),
    door: optional(id, "doorId"),
    nightDoor: optional(id, "nightDoorId"),
    active: optional(yesNo),
  },
  buildings: {
    id: optional(line, "building", "buildingId"),
    number: optional(line),
    name: optional(line),
    photo: optional(prose),
  },
  entrances: {
    id: optional(id),
    name: required(line),
    ...position(required),
    address: optional(prose),
    notes: optional(prose),
  },
  doors: {
    id: required(id),
    name: optional(line),
    kind: optional(doorKind, "type"),
    building,
    floor,
    ...position(optional),
    wheelchair,
    hours,
  },
  alerts: {
    id: required(id),
    title: required(line),
    body: optional(prose),
    startsAt: required(start, "start", "startDate"),
    endsAt: optional(end, "end", "endDate"),
    placeIds: optional(ids),
    closes: optional(ids),
  },
  contacts: {
    id: optional(id),
    name: required(line),
    department: optional(line),
    ...waysToReach,
    hours,
    placeIds: optional(ids),
    urgent: optional(yesNo),
  },
  transport: {
    id: optional(id),
    mode: required(mode),
    stopName: required(line),
    routes: optional(list),
    ...position(required),
    walkMinutes: optional(minutes),
    notes: optional(prose),
  },
  videos: {
    id: optional(id),
    title: required(line),
    fromPlaceId: required(id),
    toPlaceId: required(id),
    durationSec: required(seconds),
    thumbnail: optional(prose),
    streamPath: required(prose),
  },
};

/** The settings. Each is read knowing those above it, so timeZone and dateOrder come before phones and dates. */
export const SETTINGS = {
  campusName: required(line),
  timeZone: required(timeZone),
  dateOrder: optional(dateOrder),
  suggestionEmail: optional(email),
  emergencyNumber: optional(phone),
  campusId: optional(id),
  aboutText: optional(prose),
  gettingHere: optional(prose),
  switchboard: optional(phone),
  emergencyNote: optional(prose),
  holidays: optional(days),
  credit: optional(line),
  sample: optional(yesNo),
  sitePlanImage: optional(prose),
  sitePlanPoint1: optional(planPoint),
  sitePlanPoint2: optional(planPoint),
  sitePlanPoint3: optional(planPoint),
};

const named = { name: optional(line) };
const groundArea = { shape: "Polygon", properties: named };
const groundLine = { shape: "LineString", properties: { ...named, width: optional(metres) } };

/** The kinds of feature in map.geojson, whose properties a GIS editor shows as columns. */
export const FEATURES = {
  building: { shape: "Polygon", properties: { id: optional(id), number: optional(line), ...named } },
  path: {
    shape: "LineString",
    usualType: "footway",
    properties: {
      id: optional(id),
      type: optional(pathType),
      wheelchair,
      ...groundLine.properties,
    },
  },
  door: {
    shape: "Point",
    usualType: "public",
    properties: {
      id: optional(id),
      type: optional(doorKind),
      building,
      floor,
      ...named,
      wheelchair,
      hours,
    },
  },
  grounds: groundArea,
  green: groundArea,
  water: groundArea,
  parking: groundArea,
  plaza: groundArea,
  neighbour: groundArea,
  tree: { shape: "Point", properties: {} },
  rail: groundLine,
  street: groundLine,
};
