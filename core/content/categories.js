import { dotted } from "../words/phrases.js";

/** The categories that this version knows, in the order in which they are offered. */
export const CATEGORIES = {
  clinic: "Clinic",
  food: "Food",
  parking: "Parking",
  toilets: "Toilets",
  pharmacy: "Pharmacy",
  ward: "Ward",
  emergency: "Emergency",
  information: "Information",
  service: "Service",
  shop: "Shop",
  building: "Building",
};

/** The modes of public transport, in the order in which they are listed. */
export const MODES = { bus: "Bus", train: "Train", tram: "Tram", shuttle: "Shuttle" };

const labelIn = (labels, fallback) => key => (Object.hasOwn(labels, key) ? labels[key] : fallback);

/**
 * What users read for a category, including one that a later publisher added.
 *
 * @example categoryLabel("food") // "Food"
 */
export const categoryLabel = labelIn(CATEGORIES, "Place");

/** @example modeLabel("tram") // "Tram" */
export const modeLabel = labelIn(MODES, "Other transport");

/** @example stopServices(infirmaryRoad) // "Bus · 42, X5" */
export const stopServices = ({ mode, routes }) => dotted(modeLabel(mode), routes.join(", "));
