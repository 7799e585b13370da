import { isSet, lookUp, nameOf, valuesOf } from "./tags.js";

/** Each amenity's category and, where it is worth listing without a name, what to call it. */
const AMENITIES = {
  parking: ["parking", "Car park"],
  toilets: ["toilets", "Toilets"],
  pharmacy: ["pharmacy", "Pharmacy"],
  cafe: ["food", "Café"],
  restaurant: ["food", "Restaurant"],
  canteen: ["food", "Canteen"],
  fast_food: ["food", "Takeaway"],
  food_court: ["food", "Food court"],
  ice_cream: ["food", "Ice cream"],
  reception_desk: ["information", "Reception"],
  atm: ["service", "Cash machine"],
  bank: ["service", "Bank"],
  post_office: ["service", "Post office"],
  post_box: ["service", "Post box"],
  library: ["service", "Library"],
  place_of_worship: ["service", "Place of worship"],
  taxi: ["service", "Taxi rank"],
  charging_station: ["service", "Charging point"],
  drinking_water: ["service", "Drinking water"],
  hospital: ["clinic"],
  clinic: ["clinic"],
  doctors: ["clinic"],
  dentist: ["clinic", "Dentist"],
};

/** Amenities that are not somewhere to go, even with a name, or that are imported as something else. */
const FURNITURE = /^(bench|shelter|waste_.*|recycling|parking_.*|bus_station|vending_machine|grit_bin|clock)$/;

const ROOMS = { toilet: AMENITIES.toilets, toilets: AMENITIES.toilets, reception: AMENITIES.reception_desk };

const EMERGENCY_NAME =
  /\ba ?& ?e\b|accident (and|&) emergency|emergency( department| room|$)|notaufnahme|urgenc(es|ias)/i;
const WARD_NAME = /\bwards?$|^wards? |^station [a-z]{0,3} ?\d|(intensiv|palliativ|kinder)station/i;
const CLINIC_NAME =
  /clini(cs?|que|ca)\b|klinie?k\b|ambulanz|ambulatory|out-?patient|maternity|natal\b|physio\b|dialys|heilkunde|orthop|x-ray|(olog|therap|iatr|chirurg|surger)(y|ie)\b/i;
const NOT_FOR_PATIENTS =
  /research|school|institut|laborator|librar|education|lecture|forschung|ausbildung|h(ö|oe)rsaal/i;

/** `emergency=yes` says only that emergencies are seen or that ambulances may pass, so it makes no department. */
const isEmergencyDepartment = tags =>
  (tags.emergency === "emergency_ward_entrance" && tags.emergency_ward_entrance !== "rescue_service") ||
  (tags.healthcare === "department" && tags["healthcare:speciality"] === "emergency");

/** A building keeps its name after its department has moved, so such a name is only pointed out to the team. */
export const soundsLikeEmergency = name => EMERGENCY_NAME.test(name);

/**
 * The category that a name alone gives away. A name never makes a pharmacy, a café or a car park, since "Nearest"
 * would then send visitors to the Old Pharmacy or the staff's dining room.
 */
export function categoryByName(name) {
  if (NOT_FOR_PATIENTS.test(name)) return undefined;
  if (WARD_NAME.test(name)) return "ward";
  return CLINIC_NAME.test(name) || soundsLikeEmergency(name) ? "clinic" : undefined;
}

/** "mental_health;stroke" as ["mental health", "stroke"]. */
export const specialitiesOf = tags =>
  valuesOf(tags["healthcare:speciality"]?.replaceAll("_", " ")).filter(each => each !== "general");

function kindByTags(tags) {
  if (isEmergencyDepartment(tags)) return ["emergency", "Emergency department"];
  const known = lookUp(AMENITIES, tags.amenity) ?? lookUp(AMENITIES, tags.healthcare) ?? lookUp(ROOMS, tags.room);
  if (known) return known;
  if (tags.building === "parking") return AMENITIES.parking;
  if (tags.shop === "bakery") return ["food", "Bakery"];
  if (isSet(tags.shop) && tags.shop !== "vacant") return ["shop", "Shop"];
  if (["office", "visitor_centre"].includes(tags.information)) return ["information", "Information"];
  if ([tags.healthcare, tags.room].includes("ward")) return ["ward"];
  if ((isSet(tags.healthcare) && tags.healthcare !== "yes") || tags.office === "healthcare") return ["clinic"];
  if (tags["healthcare:speciality"]) return ["clinic"];
  if (tags.amenity) return FURNITURE.test(tags.amenity) ? [] : ["service"];
  const isRoom = ["room", "area"].includes(tags.indoor);
  const isLodging = ["hotel", "hostel", "guest_house"].includes(tags.tourism);
  return isRoom || isLodging || [tags.healthcare, tags.office, tags.leisure].some(isSet) ? ["service"] : [];
}

/**
 * What an element is to a visitor, or undefined when it is no place. `plainName` is what to call it if it has no name.
 *
 * @example placeKind({ amenity: "cafe" }) // { category: "food", plainName: "Café" }
 */
export function placeKind(tags) {
  const [category, plainName] = kindByTags(tags);
  if (!category || tags.disused === "yes") return undefined;
  if (plainName || category === "ward") return { category, plainName };
  return {
    category: categoryByName(nameOf(tags)) ?? category,
    plainName: specialitiesOf(tags)[0]?.replace(/^./, letter => letter.toUpperCase()),
  };
}
