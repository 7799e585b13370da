import { campusIdFrom } from "../../core/content/campusId.js";
import { Directory } from "./directory.js";
import { idDispenser } from "./map/featureIds.js";
import { positionOf, REACH } from "./positions.js";
import { quoted } from "./problems.js";

/** The paths, doors and lifts that an alert may close. The id of a path drawn in several parts closes them all. */
function closableWays({ map, doors }) {
  const cure = "Click it in campus-guide preview to see its id.";
  const ways = new Directory({ noun: "path, door or lift", cure, whole: doors.directory.whole });
  for (const { ids, values } of map.features.filter(feature => feature.kind === "path")) {
    ids.forEach((id, index) => ways.addById(index ? [id] : ids, { ...values, id }));
  }
  for (const { item } of doors.entries) ways.addById([item.id], item);
  return ways;
}

function placeIdsIn({ values, origin }, column, { places }) {
  const named = places.directory.findAll([values[column]].flat(), origin, column);
  for (const { id } of named.filter(place => place.active === false)) {
    origin.advise(
      column,
      `The place ${quoted(id)} is not active, so users cannot open it. Name another, or remove it.`
    );
  }
  return named.map(place => place.id);
}

function alertOf(row, campus) {
  const { values, origin } = row;
  if (values.endsAt && values.endsAt <= values.startsAt) {
    origin.error(
      "endsAt",
      "The alert ends before it starts, or as it does. Correct a date, or leave endsAt empty for no end."
    );
  }
  const closes = campus.ways.findAll(values.closes, origin, "closes");
  return { ...values, placeIds: placeIdsIn(row, "placeIds", campus), closes };
}

function contactOf(row, campus) {
  if (row.values.phone === null && row.values.email === null) {
    row.origin.advise("phone", "Nobody can reach this contact. Give a phone or an email.");
  }
  return { ...row.values, placeIds: placeIdsIn(row, "placeIds", campus) };
}

const videoOf = (row, campus) => ({
  ...row.values,
  fromPlaceId: placeIdsIn(row, "fromPlaceId", campus)[0],
  toPlaceId: placeIdsIn(row, "toPlaceId", campus)[0],
  thumbnail: campus.media.image(row.values.thumbnail, row.origin, "thumbnail"),
  streamPath: campus.media.video(row.values.streamPath, row.origin, "streamPath"),
});

const stopOf = (row, { map }) => ({ ...row.values, ...positionOf(row, map.middle, REACH.transport) });

const entranceOf = (row, { map }) => ({ ...row.values, ...positionOf(row, map.middle) });

/** Saved visits and links hold ids, so one that is left out is made from the name, and never from the row's number. */
function withIds(rows) {
  const freeId = idDispenser(rows.flatMap(row => row.values.id ?? []));
  return rows.map(({ values, origin }) => {
    const id = values.id ?? freeId(campusIdFrom(values.name ?? values.stopName ?? values.title ?? ""));
    return { values: { ...values, id }, origin };
  });
}

const ITEM_OF = { entrances: entranceOf, alerts: alertOf, contacts: contactOf, transport: stopOf, videos: videoOf };

/**
 * The tables to which no other table refers, each as a list of { item, origin }.
 *
 * @example readListings(tables, campus).alerts[0].item.closes // ["east-door"]
 */
export function readListings(tables, known) {
  const campus = { ...known, ways: closableWays(known) };
  const entriesOf = table =>
    withIds(tables[table].rows).map(row => ({ item: ITEM_OF[table](row, campus), origin: row.origin }));
  return Object.fromEntries(Object.keys(ITEM_OF).map(table => [table, entriesOf(table)]));
}
