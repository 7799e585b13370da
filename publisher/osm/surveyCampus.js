import { findBuildings } from "./buildings.js";
import { findDoors } from "./doors.js";
import { findEntrances } from "./entrances.js";
import { groundsOf } from "./grounds.js";
import { chooseHospital, findHospitals } from "./hospitals.js";
import { choosePaths } from "./paths.js";
import { findPlaces } from "./places.js";
import { findScenery } from "./scenery.js";
import { findStops } from "./stops.js";
import { streetFinder } from "./streetNetwork.js";
import { findLinks } from "./walkways.js";

/** Everything that a file's elements say of one hospital: the one that `wanted` names, or the only one. */
export function surveyCampus(elements, wanted) {
  const hospitals = findHospitals(elements);
  const hospital = chooseHospital(hospitals, wanted);
  hospital.name ||= "Hospital";
  const grounds = groundsOf(hospital, hospitals, elements);
  const buildings = findBuildings(elements, grounds);
  const links = findLinks(elements, buildings);
  const entrances = findEntrances(links, grounds);
  const stops = findStops(elements, { grounds, nearestStreet: streetFinder(links) });
  const { paths, metresFrom } = choosePaths(links, { grounds, stops, entrances });
  return {
    hospital,
    isBounded: grounds.isBounded,
    buildings: buildings.all,
    places: findPlaces(elements, { hospital, grounds, buildings }),
    doors: findDoors(elements, buildings),
    paths,
    entrances,
    stops: stops.map(stop => ({ ...stop, walkMetres: metresFrom.get(stop) })),
    scenery: findScenery(elements, { grounds, buildings, paths, stops }),
  };
}
