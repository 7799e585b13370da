import { PLAN_COLOURS } from "../../core/map/planColours.js";

/** The site plan's colours. They are quiet, since pins, labels and routes must stand out on them. */
export const PALETTE = {
  ...PLAN_COLOURS,
  grounds: "#EAEBDF",
  groundsEdge: "#CDD1BA",
  green: "#D2E6C5",
  tree: "#B3D5A0",
  treeShade: "#A2C88F",
  water: "#C5DFEE",
  waterEdge: "#B0D0E4",
  parking: "#DEE4F0",
  parkingEdge: "#CDD6E7",
  plaza: "#F8F6F1",
  plazaEdge: "#D5D1C8",
  tread: "#A59F94",
  corridor: "#E6E4E0",
  rail: "#C4C0B9",
  neighbour: "#E7E4DE",
  building: "#D9D8D4",
  wall: "#B9B8B4",
};
