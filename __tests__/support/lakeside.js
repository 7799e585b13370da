import { foundIds } from "../../core/search/foundIds.js";
import { search } from "../../core/search/search.js";
import { pointAt, riverside, WEDNESDAY_MORNING } from "./riverside.js";

// Lakeside Infirmary is Riverside's grounds with an invented directory of names that are easy to confuse.

const NAMES = {
  emergency: ["Children's Emergency Department", "Accident & Emergency"],
  clinic: [
    ...["Children's Blood Tests", "Phlebotomy", "Blood Bank", "Children's X-Ray", "Radiology", "Eye Casualty"],
    ...["Ophthalmology", "Dental Clinic", "Ear, Nose and Throat", "Neurology", "Urology", "Haematology"],
    ...["Heart Clinic", "Pediatric Cardiology", "Pain Clinic", "Parkinson's Clinic", "Physical Therapy"],
    ...["Trauma and Orthopaedics", "Nutrition and Dietetics", "Clinic 3", "Clinic 30", "Regional Skull Base Unit"],
    ...["Gynäkologie Süd", "Große Ambulanz", "Аптечный пункт", "眼科门诊"],
  ],
  ward: ["Ward 4A", "Ward 4B", "Ward 9", "Ward 21", "Stroke Unit", "O'Neill Ward"],
  service: ["Entrance B", "Drop-off Point", "Parking Office", "Operating Theatres", "Chapel"],
  pharmacy: ["Outpatient Pharmacy", "Pharmacy Stores", "Pharmacy"],
  food: ["Staff Restaurant", "Café Zoë"],
  parking: ["Staff Car Park", "Emergency Car Park", "Car Park B"],
};

const DETAILED = [
  { name: "Dermatology", category: "clinic", buildingId: "b3", floor: "2" },
  { name: "Ward 7", category: "ward", floor: "9", formerNames: ["Juniper Ward"] },
  { name: "Willow Suite", category: "clinic", keywords: ["sleep study"] },
  { name: "Toilets", category: "toilets" },
  { id: "upstairs toilets", name: "Toilets", category: "toilets", buildingId: "b3", floor: "2" },
  { name: "Hyperbaric Unit", category: "clinic", active: false },
];

/** Riverside with these places in place of its own. A place's id is its name unless it has another. */
export const directoryOf = places =>
  riverside({
    campusName: "Lakeside Infirmary",
    places: places.map((place, position) => ({
      ...{ id: place.name, category: "clinic", buildingId: "b1", floor: "Ground", ...pointAt(position, 20) },
      ...place,
    })),
  });

export const lakeside = directoryOf([
  ...Object.entries(NAMES).flatMap(([category, names]) => names.map(name => ({ name, category }))),
  ...DETAILED,
]);

export const ask = (query, content = lakeside) => search(content, query, WEDNESDAY_MORNING);

/** A way to ask a hospital of just these places, each a name or some details, for the ids of those found. */
export function hospitalOf(...places) {
  const content = directoryOf(places.map(place => (typeof place === "string" ? { name: place } : place)));
  return query => foundIds(ask(query, content)).places;
}
