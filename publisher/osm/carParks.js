import { cornersOf } from "./elementShapes.js";
import { lookUp } from "./tags.js";

const ADJOINING_METRES = 30;

const LAYOUTS = { "multi-storey": "Multi-storey.", underground: "Underground.", rooftop: "On the roof." };
const ACCESS = { permit: "Permit holders only.", private: "Private parking." };
const FEES = { yes: "There is a charge.", no: "Free of charge." };

/** Where no boundary says whose a car park is, one that adjoins the hospital's buildings is taken to serve it. */
export const isAdjoiningCarPark = (element, grounds) =>
  !grounds.isBounded &&
  element.tags.amenity === "parking" &&
  cornersOf(element).some(corner => grounds.metresAway(corner, ADJOINING_METRES) < Infinity);

/** What the tags say of a car park, in sentences. */
export function describeCarPark(tags) {
  const spaces = /^[1-9]\d+$/.test(tags.capacity) && `${tags.capacity} spaces.`;
  const disabled = /^(yes|[1-9]\d*)$/.test(tags["capacity:disabled"]) && "Has disabled parking.";
  return [lookUp(ACCESS, tags.access), lookUp(LAYOUTS, tags.parking), spaces, disabled, lookUp(FEES, tags.fee)];
}
