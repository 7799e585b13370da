import { foundIds } from "../../../core/search/foundIds.js";
import { search } from "../../../core/search/search.js";
import { ask, directoryOf, lakeside } from "../../support/lakeside.js";
import { riverside, withPlace } from "../../support/riverside.js";

const placesFor = (query, content) => foundIds(ask(query, content)).places;

/** For each kind of query, the place that must come first and the queries for which it must. */
const FIRST = {
  "punctuation and spacing": {
    "Children's Emergency Department": ["childrens emergency", "Children’s Emergency"],
    "Accident & Emergency": ["accident and emergency", "a & e"],
    "Drop-off Point": ["drop off", "dropoff"],
    "Car Park B": ["carpark", "carpark b"],
    "Outpatient Pharmacy": ["out patient pharmacy", "outpatientpharmacy"],
    "O'Neill Ward": ["oneill", "o neill ward"],
  },
  "accents and scripts": {
    "Café Zoë": ["CAFE ZOE"],
    "Gynäkologie Süd": ["gynaekologie sued", "sud gynakologie"],
    "Große Ambulanz": ["grosse"],
    "Аптечный пункт": ["ПУНКТ аптечный"],
    眼科门诊: ["门诊"],
  },
  codes: {
    "Clinic 3": ["clinic 03", "clinic three", "clinic no. 3"],
    "Ward 4B": ["ward4b", "ward 4 b", "4b"],
    "Ward 7": ["ward seven", "wrad 7", "word 7"],
    "Ward 21": ["ward twenty-one"],
  },
  "words in any order and across fields": {
    "Ear, Nose and Throat": ["throat nose ear"],
    Phlebotomy: ["test blood"],
    "upstairs toilets": ["outpatients toilets", "toilets building 3", "second floor loo"],
    Toilets: ["toilets ground floor"],
  },
  "slips and spelling by ear": {
    Phlebotomy: ["flebotomy", "flebot", "blood tset"],
    Ophthalmology: ["opthamology"],
    Neurology: ["nurology"],
    Urology: ["yourology"],
    "Physical Therapy": ["fizzio"],
    Pharmacy: ["farmacy", "pharamcy"],
  },
  "spellings, plurals and people": {
    Haematology: ["hematology", "haematologist"],
    "Pediatric Cardiology": ["paediatric cardiologists"],
    "Operating Theatres": ["operating theater"],
  },
  "other names, in both directions": {
    Ophthalmology: ["eye clinic", "eyes"],
    "Heart Clinic": ["cardiology"],
    "Accident & Emergency": ["ER", "casualty"],
    "Regional Skull Base Unit": ["RSBU"],
    Toilets: ["restroom"],
  },
  "everyday words and their fall-backs": {
    Radiology: ["MRI", "x-ray", "knee x-ray"],
    "Trauma and Orthopaedics": ["broken arm", "knee"],
    "Café Zoë": ["lunch", "coffee"],
    "Car Park B": ["parking", "park"],
    Dermatology: ["eczema", "ecze", "itching"],
  },
  "the campus's own words": { "Willow Suite": ["sleep study", "snoring"], "Ward 7": ["juniper"] },
  "whom it is for": {
    Phlebotomy: ["blood test"],
    "Children's Blood Tests": ["blood test for my son"],
    "Children's X-Ray": ["kids xray"],
    "Staff Car Park": ["employee parking"],
  },
  "sentences and letters": {
    "Car Park B": ["where can I park", "where can I park a car"],
    Dermatology: ["Dermatology Dept, Level 2, Outpatients Centre", "from the car park to the skin doctor"],
    "Clinic 3": ["Please come to Clinic 3 at 10:30 on 21 March"],
    Phlebotomy: ["I need to get my bloods done"],
    "Café Zoë": ["something to eat near neurology"],
  },
};

describe.each(Object.entries(FIRST))("%s", (kind, queriesByPlace) => {
  const cases = Object.entries(queriesByPlace).flatMap(([place, queries]) => queries.map(query => [query, place]));
  test.each(cases)("%j gives %s first", (query, place) => expect(placesFor(query)[0]).toBe(place));
});

test.each([
  ...["p", " ", "zzqq", "((((", ".*", "\u0301\u0301", "constructor", "__proto__", "how do I get to", "hyperbaric"],
  ...["ward 99", "ward 4c", "clinic 4", "car park c"],
  ...["nephrology", "nefrology", "nephrology ward", "rental", "award", "astrology", "car wash", "vet clinic"],
])("%j finds no place", query => expect(placesFor(query)).toEqual([]));

test("an exact name comes first, then a prefix, then a substring", () => {
  expect(placesFor("pharmacy")).toEqual(["Pharmacy", "Pharmacy Stores", "Outpatient Pharmacy"]);
});

test("an abbreviation comes after an exact name and before a prefix", () => {
  const names = ["ENT", "Ear, Nose and Throat", "Entrance", "Dental"];
  expect(placesFor("ent", directoryOf(names.toReversed().map(name => ({ name }))))).toEqual(names);
});

test("a slip comes below anything that matches as typed", () => {
  const content = directoryOf([{ name: "Marten" }, { name: "Old Saintmartin Annexe" }]);
  expect(placesFor("martin", content)).toEqual(["Old Saintmartin Annexe", "Marten"]);
});

test("a ward's number is not matched by another ward's floor", () => {
  expect(placesFor("ward 9")).toEqual(["Ward 9"]);
});

test("a car park is not the service that it is named after", () => {
  expect(placesFor("casualty")).not.toContain("Emergency Car Park");
});

test.each([
  ["Dermatology, St Mary's", ["St Mary's"]],
  ["Dermatology, Level 5", ["Level 5"]],
  ["dermatology thornbury", ["thornbury"]],
  ["dermatology at the royal", ["royal"]],
  ["dermatology city hospital", ["city"]],
  ["Dermatology, Green Valley", ["Green Valley"]],
  ["children's dermatology", []],
  ["dermatology results", []],
  ["mum was moved to dermatology", []],
  ["Dermatology Department, Lakeside Infirmary", []],
  ["Dr Okafor, dermatology, 9am on 3 May", []],
  ["dermatology depar", []],
])("%j leaves out %j", (query, ignored) => {
  expect(placesFor(query)[0]).toBe("Dermatology");
  expect(ask(query).ignored).toEqual(ignored);
});

describe("beyond places", () => {
  const content = riverside();

  test.each([
    ["eye", "videos", "to-eye"],
    ["phlebotomy", "alerts", "bloods-moved"],
    ["bookings", "contacts", "bookings"],
    ["infirmary rd", "transport", "infirmary-road"],
    ["42", "transport", "infirmary-road"],
    ["bus x5", "transport", "infirmary-road"],
    ["building 3", "places", "b3"],
    ["main gate", "places", "main"],
    ["getting here", "screens", "GettingHere"],
    ["my suggestions", "screens", "Suggestions"],
  ])("%j finds in %s %s", (query, group, id) => expect(ask(query, content).groups[group][0].id).toBe(id));

  test("a bus that does not call here is not found", () => {
    expect(ask("bus 43", content).groups.transport).toEqual([]);
  });

  test("the ids of places leave buildings out", () => {
    expect(placesFor("building 3", content).sort()).toEqual(["bloods", "eye", "toilets"]);
  });

  test.each(["Building 7.21", "Building 7.21 (east)"])("a building listed as the place %j is found once", name => {
    const campus = directoryOf([{ name, category: "building" }]);
    const buildings = campus.buildings.map(each => (each.id === "b1" ? { ...each, number: "7.21", name: "" } : each));
    const namesFor = query => ask(query, { ...campus, buildings }).groups.places.map(entry => entry.name);
    expect(["7.21", "Geb. 7.21"].map(namesFor)).toEqual([[name], [name]]);
  });

  test("an alert is found only between its dates", () => {
    const alertsOn = day => foundIds(search(content, "flu jabs", Date.parse(day))).alerts;
    expect(["2026-09-30", "2026-10-01", "2026-11-01"].map(alertsOn)).toEqual([[], ["flu-jabs"], []]);
  });

  test("new content is searched at once", () => {
    expect(placesFor("orchard", content)).toEqual([]);
    expect(placesFor("orchard", withPlace(content, "cafe", { name: "Orchard Café" }))).toEqual(["cafe"]);
  });
});

test("only the start of a pasted page is read", () => {
  const results = ask(`Dermatology ${"lorem ipsum ".repeat(100_000)} Neurology`, lakeside);
  expect(foundIds(results).places).toEqual(["Dermatology"]);
  expect(results.terms.length).toBeLessThanOrEqual(30);
});
