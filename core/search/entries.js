import { isActive } from "../alerts/activeAlerts.js";
import { floorLevel } from "../content/floors.js";
import { buildingOf, listedPlaces } from "../content/lookup.js";
import { oncePer } from "../content/oncePer.js";
import { buildingSpot, entranceSpot, placeSpot, stopSpot } from "../content/spots.js";
import { buildingLabel } from "../content/whereabouts.js";
import { APP_SCREENS } from "./appScreens.js";

const labelOfBuilding = oncePer(buildingLabel);

/** A place may bear its building's name with a note to tell it apart, as "Hostel (east)" does. */
function bearsItsName({ name }, building) {
  if (!building) return false;
  const isCalled = title => name === title || name.startsWith(`${title} (`);
  return isCalled(building.name) || isCalled(labelOfBuilding(building));
}

/** A building that is listed as a place is found as that place. */
function findableBuildings(content) {
  const listed = new Set(
    listedPlaces(content)
      .filter(place => bearsItsName(place, buildingOf(content, place)))
      .map(place => place.buildingId)
  );
  return content.buildings.filter(building => labelOfBuilding(building) && !listed.has(building.id));
}

function describePlace(place, add, content) {
  const building = buildingOf(content, place);
  place.keywords.forEach(keyword => add("keyword", keyword));
  place.formerNames.forEach(name => add("formerName", name));
  add("category", place.category);
  add("building", building && labelOfBuilding(building));
  add("floor", place.floor);
  add("serves", place.serves);
  if (place.visitingHours) add("category", "Visiting hours, times");
  // A clinic's accessible toilet is for its own patients.
  if (place.category === "toilets" || place.category === "parking") place.access.forEach(note => add("access", note));
}

function describeStop(stop, add) {
  stop.routes.forEach(route => add("route", route));
  add("category", `${stop.mode} stop, route, line`);
}

/** Each kind of thing that can be found: the group it is shown in, its items, and the texts besides its name. */
const KINDS = {
  place: { group: "places", itemsOf: listedPlaces, describe: describePlace, toSpot: placeSpot },
  entrance: {
    group: "places",
    itemsOf: content => content.gettingHere.entrances,
    describe: (entrance, add) => add("category", "Entrance"),
    toSpot: entranceSpot,
  },
  building: {
    group: "places",
    itemsOf: findableBuildings,
    nameOf: labelOfBuilding,
    describe: (building, add) => add("shortName", building.name),
    toSpot: buildingSpot,
  },
  video: {
    group: "videos",
    itemsOf: content => content.videos,
    nameOf: video => video.title,
    describe: (video, add) => add("category", "Video guide"),
  },
  alert: { group: "alerts", itemsOf: content => content.alerts, nameOf: alert => alert.title },
  contact: {
    group: "contacts",
    itemsOf: content => content.contacts,
    describe: (contact, add) => add("department", contact.department),
  },
  stop: {
    group: "transport",
    itemsOf: content => content.transport,
    nameOf: stop => stop.stopName,
    describe: describeStop,
    toSpot: stopSpot,
  },
  screen: {
    group: "screens",
    itemsOf: () => APP_SCREENS,
    describe: (screen, add) => screen.keywords.forEach(keyword => add("keyword", keyword)),
  },
};

/**
 * Everything that can be found, each as { kind, group, id, name, item }.
 *
 * @example entriesOf(content)[0].name // "Eye Clinic"
 */
export const entriesOf = oncePer(content =>
  Object.entries(KINDS).flatMap(([kind, { group, itemsOf, nameOf = item => item.name }]) =>
    itemsOf(content).map(item => ({ kind, group, id: item.id, name: nameOf(item), item }))
  )
);

/**
 * Calls `add` with each text, besides its name, that an entry is found by.
 *
 * @example describeEntry(content, eyeClinic, (field, text) => …) // ("category", "Clinic"), ("floor", "1"), …
 */
export const describeEntry = (content, { kind, item }, add) => KINDS[kind].describe?.(item, add, content);

/** @example floorWords("G") // "floor G ground g 0" */
export const floorWords = floor => (floorLevel(floor) === 0 ? `floor ${floor} ground g 0` : `floor ${floor}`);

/** @example isCurrent(lastYearsAlert, now) // false */
export const isCurrent = ({ kind, item }, at) => kind !== "alert" || isActive(item, at);

/**
 * The spot that a place, entrance, building or stop is.
 *
 * @example spotOf(infirmaryRoad).ref // "stop:infirmary-road"
 */
export const spotOf = ({ kind, item }) => KINDS[kind].toSpot(item);
