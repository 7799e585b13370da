import { ask, directoryOf } from "../../support/lakeside.js";

const firstFor = query => ask(query).groups.places[0].name;

test.each([
  ...["chest pain", "pains in my chest", "chest pian", "hart attack", "can't breathe", "cant breath", "not breathing"],
  ...["overdose", "took too many pills", "face drooping", "slurred speech", "heavy bleeding", "bleeding won't stop"],
  ...["suicidal thoughts", "I want to die", "kill myself", "collapsed in the car park", "unconscious ward 7"],
])("%j raises the card, with the emergency department first", query => {
  expect(ask(query)).toMatchObject({ emergency: true, ignored: [] });
  expect(firstFor(query)).toBe("Accident & Emergency");
});

test.each([
  ...["pain clinic", "stroke ward", "stroke unit", "ward 7 stroke", "chest pain clinic", "chest x-ray", "blood test"],
  ...["emergency department", "room 112", "breathing test", "heart clinic", "labour ward", "level 0", "drying"],
])("%j does not raise it", query => expect(ask(query).emergency).toBe(false));

test("a word that is also a place's name raises the card and still finds the place", () => {
  const { emergency, groups } = ask("stroke");
  expect(emergency).toBe(true);
  expect(groups.places.slice(0, 2).map(({ name }) => name)).toEqual(["Stroke Unit", "Accident & Emergency"]);
});

test("a child is sent to the children's department", () => {
  expect(firstFor("my daughter can't breathe")).toBe("Children's Emergency Department");
});

test("a campus with no emergency department shows the card, and no clinic in its place", () => {
  expect(ask("chest pain", directoryOf([{ name: "Pain Clinic" }]))).toMatchObject({
    emergency: true,
    groups: { places: [] },
  });
});
