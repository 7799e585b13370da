import { categoriesOf, placesByLetter, placesInCategory } from "../../../core/search/browse.js";
import { recentEntries, withRecentResult } from "../../../core/search/recentResults.js";
import { directoryOf, lakeside } from "../../support/lakeside.js";
import { WEDNESDAY_MORNING } from "../../support/riverside.js";

const namesOf = entries => entries.map(({ name }) => name);

test("a category is listed with its numbers in order", () => {
  const wards = namesOf(placesInCategory(lakeside, "ward"));
  expect(wards).toEqual(["O'Neill Ward", "Stroke Unit", "Ward 4A", "Ward 4B", "Ward 7", "Ward 9", "Ward 21"]);
});

test("the A to Z ignores accents and leaves out inactive places and their categories", () => {
  const content = directoryOf([
    ...["Eye Clinic", "Écho", "3 North"].map(name => ({ name })),
    { name: "Shop", category: "shop", active: false },
  ]);
  expect(placesByLetter(content).map(({ title, entries }) => [title, ...namesOf(entries)])).toEqual([
    ["#", "3 North"],
    ["E", "Écho", "Eye Clinic"],
  ]);
  expect(categoriesOf(content)).toEqual(["clinic"]);
});

test("the last eight results are kept, newest first and once each", () => {
  const recent = [..."abcdefghie"].map(id => ({ kind: "place", id })).reduce(withRecentResult, []);
  expect(recent.map(({ id }) => id).join("")).toBe("eihgfdcb");
});

test("a recent result that is gone, inactive or over is not offered", () => {
  const places = ["gone", "Hyperbaric Unit", "Chapel"].map(id => ({ kind: "place", id }));
  const recent = [...places, { kind: "alert", id: "flu-jabs" }];
  expect(namesOf(recentEntries(lakeside, recent, WEDNESDAY_MORNING))).toEqual(["Chapel"]);
});
