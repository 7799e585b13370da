import { counted, listed } from "../../core/words/phrases.js";
import { soundsLikeEmergency } from "./placeKinds.js";

function settingsGaps({ hospital }, { email, emergency }) {
  return [
    !email && "settings.csv: suggestionEmail, where suggestions go. The campus cannot be published without it.",
    !emergency && "settings.csv: emergencyNumber. The campus cannot be published without it.",
    !hospital.tags.name && `settings.csv: campusName, which is "${hospital.name}" for now.`,
    "settings.csv: aboutText. Check the switchboard and gettingHere too.",
  ];
}

function buildingGaps({ hospital, buildings, isBounded }) {
  const disputed = buildings.filter(building => building.rivals.length);
  const unsigned = buildings.filter(building => !building.name && !building.number).length;
  const unnumbered = buildings.filter(building => !building.number).length;
  return [
    hospital.hasOtherSites &&
      "map.geojson: only the largest of this hospital's sites is here. The rest are too far off.",
    !isBounded && "map.geojson: no boundary is mapped, so see that every building and car park is there, and is yours.",
    unnumbered &&
      `buildings.csv: the numbers on your signs, if they have any. Without a number: ${unnumbered} of ${counted(buildings.length, "building")}${unsigned ? `, ${unsigned} of them without a name too` : ""}.`,
    ...disputed.map(
      ({ id, name, rivals }) =>
        `buildings.csv: the number of ${name || "a building"} (${id}). It is mapped as both ${rivals.join(" and ")}, so it was given neither.`
    ),
  ];
}

function emergencyGap(places) {
  const namesOf = isWanted => places.flatMap(place => (isWanted(place) ? `"${place.name}"` : [])).join(" or ");
  const mapped = namesOf(place => place.category === "emergency");
  if (mapped) return `places.csv: confirm that patients in an emergency should go to ${mapped}.`;
  const likely = namesOf(place => place.category !== "parking" && soundsLikeEmergency(place.name));
  const hint = likely && ` If it is ${likely}, set its category to emergency.`;
  return `places.csv: the emergency department, if you have one. None was assumed.${hint}`;
}

function placeGaps({ places }) {
  const inCategory = category => places.filter(place => place.category === category);
  const missing = ["clinic", "ward", "toilets", "pharmacy", "food", "parking"].filter(each => !inCategory(each).length);
  const plain = inCategory("building").length;
  const withHours = places.filter(place => place.hours).length;
  return [
    emergencyGap(places),
    missing.length && `places.csv: nothing is mapped in these categories: ${missing.join(", ")}.`,
    plain && `places.csv: what is inside the ${counted(plain, "place")} known only by a building's name or number.`,
    `places.csv: floors, phone numbers and hours. ${withHours ? `Check the hours mapped for ${counted(withHours, "place")}` : "No hours are mapped"}.`,
    inCategory("parking").length && "places.csv: check which car parks are staffOnly. Visitors are sent to the rest.",
  ];
}

function wayGaps({ doors, paths, entrances, stops }) {
  const hasDoor = doors.some(door => ["main", "public"].includes(door.type));
  const cutOff = stops.filter(stop => stop.walkMetres === undefined).map(stop => `"${stop.name}"`);
  return [
    !paths.length && "map.geojson: paths. None is mapped, so the app can give no directions.",
    !hasDoor && "doors.csv: public doors. None is mapped, so the end of each walk is approximate.",
    "doors.csv: lifts, and which doors suit a wheelchair. No walk is called step-free until these are known.",
    entrances.length
      ? "entrances.csv: the names on your signs. Remove any entrance that visitors should not use."
      : "entrances.csv: the ways into the campus. None is mapped.",
    !stops.length && "transport.csv: stops. None is mapped nearby.",
    entrances.length && cutOff.length && `map.geojson: paths from ${listed(cutOff, "and")} to an entrance.`,
    "contacts.csv: who to call.",
  ];
}

/** What was imported, and then what only the hospital's team can add. */
export function importReport(campus, options) {
  const { hospital, buildings, places, doors, paths, entrances, stops } = campus;
  const counts = [
    counted(buildings.length, "building"),
    counted(places.length, "place"),
    counted(doors.length, "door or lift", "doors and lifts"),
    counted(paths.length, "path"),
    counted(entrances.length, "entrance"),
    counted(stops.length, "stop"),
  ];
  const gaps = [settingsGaps, buildingGaps, placeGaps, wayGaps].flatMap(find => find(campus, options));
  return [
    `Imported ${hospital.name} into ${options.to}`,
    `  ${counts.join(", ")}`,
    "  Map data © OpenStreetMap contributors, under the Open Database Licence. Keep the credit in settings.csv.",
    `  To see it: campus-guide preview ${/\s/.test(options.to) ? `"${options.to}"` : options.to}`,
    "",
    "For your team to fill in:",
    ...gaps.filter(Boolean).map(gap => `  - ${gap}`),
  ].join("\n");
}
