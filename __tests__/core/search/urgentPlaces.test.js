import { foundIds } from "../../../core/search/foundIds.js";
import { ask, directoryOf, hospitalOf } from "../../support/lakeside.js";
import { riverside } from "../../support/riverside.js";

function outcomeOf(query, content) {
  const results = ask(query, content);
  return { card: results.emergency, places: foundIds(results).places };
}

describe("a campus with no emergency department", () => {
  const content = directoryOf([
    { name: "Emergency Medicine Research" },
    { name: "Car park by Emergency Medicine Research", category: "parking" },
    { name: "Chest and Pain Clinic" },
    { name: "Minor Injuries Unit" },
  ]);

  test.each([
    ...["a&e", "casualty", "emergency department", "where is the emergency room", "children's a&e"],
    ...["chest pain", "overdose", "concussion", "sick child"],
  ])("answers %j with the card and no place", query => {
    expect(outcomeOf(query, content)).toEqual({ card: true, places: [] });
  });

  test("still finds a place by its name", () => {
    expect(outcomeOf("emergency", content).places[0]).toBe("Emergency Medicine Research");
    expect(ask("Emergency Medicine Research", content).emergency).toBe(false);
  });

  test("sends a small injury to its own unit", () => {
    expect(outcomeOf("burnt hand", content)).toEqual({ card: false, places: ["Minor Injuries Unit"] });
  });
});

test.each([
  ["Emergency Department (A&E)", "clinic", false],
  ["Notaufnahme", "emergency", false],
  ["Urgent Treatment Centre", "emergency", true],
])("%s, filed under %s, is offered in an emergency", (name, category, card) => {
  const content = directoryOf([{ name, category }]);
  expect(outcomeOf("casualty", content)).toEqual({ card, places: [name] });
  expect(outcomeOf("chest pain", content)).toEqual({ card: true, places: [name] });
});

describe("a fresh injury or a sudden illness", () => {
  const placesFor = hospitalOf(
    ...["A&E", "Children's A&E", "Eye Casualty"].map(name => ({ name, category: "emergency" })),
    ...["Minor Injuries", "Out-of-Hours GP", "Out-of-Hours Dentist", "Fracture Clinic", "Orthopaedics"],
    ...["Neonatal Unit", "Physiotherapy", "Burns Unit"]
  );
  const forInjuries = ["Minor Injuries", "A&E", "Children's A&E"];

  test.each(["sick child", "my child is ill", "child vomiting", "sick baby"])("%j lists who sees children", query => {
    expect(placesFor(query)).toEqual(["Children's A&E", "Out-of-Hours GP", "A&E"]);
  });

  test.each([
    ["burnt hand", forInjuries],
    ["scald", ["Burns Unit", ...forInjuries]],
    ["broken arm", ["Fracture Clinic", ...forInjuries]],
    ["feeling unwell", ["Out-of-Hours GP", "A&E", "Children's A&E"]],
    ["burns unit", ["Burns Unit"]],
  ])("%j lists %j", (query, names) => expect(placesFor(query)).toEqual(names));

  test.each([
    ["doctor", "Out-of-Hours GP"],
    ["physio for my swollen knee", "Physiotherapy"],
  ])("%j gives %s first", (query, name) => expect(placesFor(query)[0]).toBe(name));
});

test("chest pain leads to the emergency department, and its clinic to cardiology", () => {
  const content = directoryOf([
    { name: "A&E", category: "emergency" },
    { name: "Pain Clinic" },
    { name: "Cardiology" },
  ]);
  expect(outcomeOf("chest pain", content)).toEqual({ card: true, places: ["A&E"] });
  expect(outcomeOf("chest pain clinic", content)).toEqual({ card: false, places: ["Cardiology"] });
});

test.each([
  ["I want to die", "Mental health crisis line"],
  ["took an overdose", "Mental health crisis line"],
  ["self harming", "Mental health crisis line"],
  ["fever on chemo", "Cancer treatment line"],
  ["baby not moving", "Maternity triage line"],
])("%j lists the hospital's urgent lines, with the %s first", (query, first) => {
  const names = ["Nurse line", "Maternity triage line", "Cancer treatment line", "Mental health crisis line"];
  const content = riverside({ contacts: names.map(name => ({ id: name, name, urgent: true })) });
  const { contacts } = foundIds(ask(query, content));
  expect([contacts[0], contacts.length]).toEqual([first, 4]);
});
