import { floorLabel, floorLevel } from "../../../core/content/floors.js";
import { findSpot, fullName } from "../../../core/content/spots.js";
import { whereabouts } from "../../../core/content/whereabouts.js";
import { pointAt, riverside } from "../../support/riverside.js";

const content = riverside();

test.each([
  ["eye", "Eye Clinic", "Building 3, Outpatients · Floor 1"],
  ["car-park-a", "Car Park A", ""],
  ["entrance:main", "Main Gate", ""],
  ["stop:infirmary-road", "Infirmary Road", ""],
  [Object.values(pointAt(30, 30)).join(), "Point on the map", "Building 1, Main Building"],
])("%s is %s", (ref, name, where) => {
  expect(findSpot(content, ref).name).toBe(name);
  expect(whereabouts(content, findSpot(content, ref))).toBe(where);
});

test.each(["old-shop", "stop:none", "91,0", "constructor", "", undefined])("%s names no spot", ref => {
  expect(findSpot(content, ref)).toBeNull();
});

test.each([
  ["0", "Floor 0", 0],
  ["Ground", "Ground floor", 0],
  ["LG", "Floor LG", -1],
  ["2nd", "2nd floor", 2],
  ["Level 4", "Level 4", 4],
  ["Mezzanine", "Mezzanine", null],
  ["", "", null],
])("floor %j reads %j", (floor, label, level) => {
  expect([floorLabel(floor), floorLevel(floor)]).toEqual([label, level]);
});

test.each([
  ["Infirmary Road", "bus", "Infirmary Road bus stop"],
  ["Business Park", "bus", "Business Park bus stop"],
  ["Park and Ride Shuttle", "shuttle", "Park and Ride Shuttle stop"],
  ["Infirmary Road, Stop A", "bus", "Infirmary Road, Stop A"],
  ["Riverside", "train", "Riverside station"],
  ["Town Quay", "ferry", "Town Quay stop"],
])("the stop %s, by %s, is called %s", (name, category, called) => {
  expect(fullName({ kind: "stop", name, category })).toBe(called);
});

test("a bus stop named for a police station is still called a bus stop", () => {
  expect(fullName({ kind: "stop", name: "Police Station", category: "bus" })).toBe("Police Station bus stop");
});
