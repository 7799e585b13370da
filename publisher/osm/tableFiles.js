import timeZoneAt from "@photostructure/tz-lookup";
import { stringify } from "csv-stringify/sync";
import { METRES_A_SECOND, wholeMinutes } from "../../core/routes/course.js";
import { TABLES } from "../tables/columns.js";
import { rounded } from "./mapFile.js";
import { phoneOf } from "./tags.js";

const CREDIT = "© OpenStreetMap contributors";

/** Where a house's number is written after its street. */
const STREET_FIRST = /^Europe\/(?!London|Dublin|Paris|Luxembourg)/;

/** Excel needs the byte order mark to read UTF-8, and an apostrophe to leave "=" and "+" as text. */
const toCsv = (table, rows = []) =>
  stringify(rows, {
    columns: Object.keys(TABLES[table]),
    header: true,
    bom: true,
    escape_formulas: true,
    quoted_match: ";",
    cast: {
      number: value => String(rounded(value)),
      boolean: value => (value ? "yes" : ""),
      object: list => list.join("; "),
    },
  });

function addressOn(street, tags, timeZone) {
  if (!street) return "";
  const isOwn = street === tags["addr:street"];
  const line = [isOwn && tags["addr:housenumber"], street].filter(Boolean);
  if (STREET_FIRST.test(timeZone)) line.reverse();
  return [line.join(" "), tags["addr:city"], isOwn && tags["addr:postcode"]].filter(Boolean).join(", ");
}

function settingsRows({ name, tags }, timeZone, { email, emergency }) {
  const address = tags["addr:full"] ?? addressOn(tags["addr:street"], tags, timeZone);
  return Object.entries({
    campusName: name,
    timeZone,
    suggestionEmail: email,
    emergencyNumber: emergency,
    switchboard: phoneOf(tags),
    aboutText: "",
    gettingHere: address && `The hospital's address is ${address}.`,
    credit: CREDIT,
  });
}

function placeRows(places) {
  const { compare } = new Intl.Collator("en", { numeric: true });
  return places
    .map(place => ({
      ...place,
      building: place.building?.id,
      floor: /^-\d+$/.test(place.floor) ? Number(place.floor) : place.floor,
    }))
    .sort((a, b) => compare(a.category, b.category) || compare(a.name, b.name));
}

const stopRow = stop => ({
  ...stop,
  stopName: stop.name,
  walkMinutes: stop.walkMetres && wholeMinutes(stop.walkMetres / METRES_A_SECOND),
  notes: stop.towards && `Towards ${stop.towards}.`,
});

/** The text of each table, by file name. Those that OpenStreetMap cannot fill have their headings, ready for the team. */
export function tableFiles({ hospital, places, entrances, stops }, options) {
  const timeZone = timeZoneAt(hospital.position.lat, hospital.position.lng);
  const entranceRow = entrance => ({ ...entrance, address: addressOn(entrance.street, hospital.tags, timeZone) });
  const rows = {
    settings: settingsRows(hospital, timeZone, options),
    places: placeRows(places),
    entrances: entrances.map(entranceRow),
    transport: stops.map(stopRow),
  };
  return Object.fromEntries(Object.keys(TABLES).map(table => [`${table}.csv`, toCsv(table, rows[table])]));
}
