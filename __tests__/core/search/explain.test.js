import { ignoredText, markedParts, reasonFor } from "../../../core/search/explain.js";
import { whereExactly } from "../../../core/search/namesakes.js";
import { ask, directoryOf } from "../../support/lakeside.js";
import { pointAt, riverside } from "../../support/riverside.js";

test.each([
  ["pha", "[Pha]rmacy"],
  ["armac", "Ph[armac]y"],
  ["flebotomy", "[Phlebotomy]"],
  ["throat ear", "[Ear], Nose and [Throat]"],
  ["zoe caf", "[Caf]é [Zoë]"],
  ["osse", "Gr[oße] Ambulanz"],
  ["ward seven", "[Ward] [7]"],
  ["carpark b", "[Car] [Park] [B]"],
])("%j marks %s", (query, shown) => {
  const results = ask(query);
  const parts = markedParts(results, results.groups.places[0].name);
  expect(parts.map(({ text, marked }) => (marked ? `[${text}]` : text)).join("")).toBe(shown);
});

test.each([
  ["blood tset", { lead: "Also called", words: "blood test" }],
  ["sleep study", { lead: "Also called", words: "sleep study" }],
  ["juniper", { lead: "Formerly", words: "Juniper Ward" }],
  ["nipe", { lead: "Formerly", words: "Juniper Ward" }],
  ["eczema", { lead: "For", words: "“eczema”" }],
  ["change nappy", { lead: "May help with", words: "“change nappy”" }],
  ["mri", { lead: "Try here for", words: "MRI" }],
  ["toilets outpatients", { lead: "In", words: "Outpatients" }],
  ["dermatology", null],
  ["carpark", null],
])("%j is explained by %j", (query, reason) => {
  const results = ask(query);
  expect(reasonFor(results, results.groups.places[0])).toEqual(reason);
});

test("a place found by its building's number is not said to be in itself", () => {
  const buildings = riverside().buildings.map(each => (each.id === "b3" ? { ...each, number: "18.12" } : each));
  const results = ask("18.12", { ...directoryOf([{ name: "Outpatients", buildingId: "b3" }]), buildings });
  expect(
    reasonFor(
      results,
      results.groups.places.find(({ kind }) => kind === "place")
    )
  ).toBeNull();
});

test("the words left out of a pasted page are cut short", () => {
  expect(ignoredText(ask(`Dermatology ${"lorem ipsum ".repeat(50)}`).ignored).length).toBeLessThan(120);
});

test("places that would read the same are told apart by what they are near", () => {
  const carPark = (id, x) => ({
    id,
    name: "Car park",
    category: "parking",
    buildingId: null,
    floor: "",
    ...pointAt(x, 0),
  });
  const content = directoryOf([
    carPark("west", 0),
    carPark("east", 200),
    { name: "Chapel", ...pointAt(10, 0) },
    { name: "Urology", ...pointAt(190, 0) },
  ]);
  expect(content.places.slice(0, 3).map(place => whereExactly(content, place))).toEqual([
    "Parking · Near Chapel",
    "Parking · Near Urology",
    "Building 1 · Ground floor",
  ]);
});

test("a place asked for in the wrong building is found alone, and the building is reported", () => {
  const { groups, ignored } = ask("Dermatology, Beech Tower", {
    ...directoryOf([{ name: "Dermatology" }]),
    buildings: riverside().buildings.map(each => (each.id === "b3" ? { ...each, name: "Beech Tower" } : each)),
  });
  expect([groups.places.map(({ name }) => name), ignored]).toEqual([["Dermatology"], ["Beech Tower"]]);
});
