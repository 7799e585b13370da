import { byId, listedPlaces } from "../../core/content/lookup.js";
import { buildingLabel, whereabouts } from "../../core/content/whereabouts.js";
import { metresBetween } from "../../core/geometry/flatGround.js";
import { counted } from "../../core/words/phrases.js";

// A change is { kind: "Added" | "Renamed" | "Moved" | "Changed" | "Removed", text }.

const KINDS = ["Added", "Renamed", "Moved", "Changed", "Removed"];
const POSITION = ["buildingId", "floor", "lat", "lng"];

/** `naming` are the fields that make an item's name. */
const LISTS = {
  places: { noun: "place" },
  buildings: { noun: "building", naming: ["number", "name"], nameOf: buildingLabel },
  entrances: { noun: "entrance" },
  doors: { noun: "door" },
  paths: { noun: "path" },
  alerts: { noun: "alert", naming: ["title"], nameOf: alert => alert.title },
  contacts: { noun: "contact" },
  transport: { noun: "stop", naming: ["stopName"], nameOf: stop => stop.stopName },
  videos: { noun: "video", naming: ["title"], nameOf: video => video.title },
};

/** Fields that the team knows by another name. */
const FIELD_NAMES = {
  schedule: "hours",
  doorId: "door",
  nightDoorId: "nightDoor",
  courtyards: "outline",
  sitePlan: "site plan",
  sitePlanImage: "site plan",
};

const differs = (a, b) => a !== b && JSON.stringify(a) !== JSON.stringify(b);
const changedFields = (was, now) => Object.keys(now).filter(field => differs(was[field], now[field]));
const fieldNames = fields => [...new Set(fields.map(field => FIELD_NAMES[field] ?? field))];

/** The content as users meet it, with every list at the top. */
const seenByUsers = content => ({
  ...content,
  version: null,
  publishedAt: null,
  places: listedPlaces(content),
  gettingHere: content.gettingHere.text,
  entrances: content.gettingHere.entrances,
});

function moveText({ before, after }, was, now) {
  const [from, to] = [whereabouts(before, was), whereabouts(after, now)];
  if (from !== to && (was.buildingId !== now.buildingId || was.floor !== now.floor)) {
    const told = (words, { buildingId }) => words || buildingId || "outdoors";
    return `from ${told(from, was)} to ${told(to, now)}`;
  }
  return `by ${Math.round(metresBetween(was, now)) || "under 1"} m on the map`;
}

function listChanges(versions, list) {
  const { noun, naming = ["name"], nameOf = item => item.name } = LISTS[list];
  const [wasList, nowList] = [versions.before[list], versions.after[list]];
  const label = item => (nameOf(item) ? `${noun} "${nameOf(item)}" (${item.id})` : `${noun} ${item.id}`);

  function itemChanges(now) {
    const was = byId(wasList, now.id);
    if (!was) return [{ kind: "Added", text: label(now) }];
    const fields = changedFields(was, now);
    const touches = group => fields.some(field => group.includes(field));
    const others = fieldNames(fields.filter(field => !naming.includes(field) && !POSITION.includes(field)));
    const moved = () => moveText(versions, { floor: "", ...was }, { floor: "", ...now });
    return [
      touches(naming) && { kind: "Renamed", text: `${label(was)} to "${nameOf(now)}"` },
      touches(POSITION) && { kind: "Moved", text: `${label(now)} ${moved()}` },
      others.length > 0 && { kind: "Changed", text: `${label(now)}: ${others.join(", ")}` },
    ].filter(Boolean);
  }

  const idsAlsoIn = (items, other) => items.map(item => item.id).filter(id => byId(other, id));
  const reordered = differs(idsAlsoIn(wasList, nowList), idsAlsoIn(nowList, wasList));
  return [
    ...nowList.flatMap(itemChanges),
    ...wasList.filter(was => !byId(nowList, was.id)).map(was => ({ kind: "Removed", text: label(was) })),
    ...(reordered ? [{ kind: "Changed", text: `the order of the ${noun}s` }] : []),
  ];
}

/** Everything that users would find different between two versions. */
export function changesBetween(previous, next) {
  const [before, after] = [previous, next].map(seenByUsers);
  const settings = changedFields(before, after).filter(field => !(field in LISTS));
  const changes = [
    ...Object.keys(LISTS).flatMap(list => listChanges({ before, after }, list)),
    ...fieldNames(settings).map(name => ({ kind: "Changed", text: settingText(name, before, after) })),
  ];
  if (!changes.length && differs(previous.places, next.places))
    return [{ kind: "Changed", text: "only inactive places" }];
  return KINDS.flatMap(kind => changes.filter(change => change.kind === kind));
}

/** A short value, such as the emergency number, is shown as it was and as it will be. */
function settingText(name, before, after) {
  const values = [before[name], after[name]];
  const short = values.every(value => typeof value === "string" && value.length <= 60);
  return short ? `${name} from "${values[0]}" to "${values[1]}"` : name;
}

/** What a version holds, for one that has nothing to be compared with. */
export function everythingIn(content) {
  const lists = seenByUsers(content);
  return Object.entries(LISTS)
    .filter(([list]) => lists[list].length > 0)
    .map(([list, { noun }]) => ({ kind: "Added", text: counted(lists[list].length, noun) }));
}
