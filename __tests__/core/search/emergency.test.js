import { ask, hospitalOf } from "../../support/lakeside.js";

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

describe.each(
  Object.entries({
    chest: ["grandad is gripping his chest", "dad's chest went tight", "pain spreading to my jaw"],
    breathing: [
      "couldn't catch her breath",
      "not breathin",
      "cant breth",
      "can t breathe",
      "he isn t breathing",
      "lips have gone blue",
    ],
    stroke: ["can't lift his arm", "her smile is lopsided", "speech is slured"],
    bleeding: ["covered in blood", "lost a lot of blood", "wont stop bleading"],
    "overdose and poisoning": [
      "he swallowed a whole box of tablets",
      "taken to many pills",
      "toddler drank detergent",
      "od'd",
      "she OD’d",
    ],
    "self-harm": ["no reason to live", "i cant go on", "he doesn't want to be alive", "she has been cutting herself"],
    "collapse and seizures": [
      "he blacked out",
      "lady on the floor not moving",
      "having a fit for five minutes",
      "she's fitting",
      "fainted during a blood test",
      "unconscious clinic 3",
    ],
    falls: ["I've fallen and can't stand", "he fell off a ladder"],
    burns: ["kettle spilt on him", "scalded her hand"],
    "allergy and sepsis": ["lips swelling after nuts", "fever and a stiff neck", "his skin is mottled"],
    "pregnancy and babies": ["baby hasn't kicked today", "haven't felt the baby", "newborn is limp"],
    sight: ["lost the sight in one eye", "suddenly I cannot see"],
    injuries: ["bone poking through", "hit by a van", "chopped off a finger"],
  })
)("%s", (kind, queries) => {
  test.each(queries)("%j raises the card", query => expect(ask(query).emergency).toBe(true));
});

test.each([
  ...["cardiac arrest team", "heart attack rehab", "falls clinic", "burns unit", "non-emergency transport"],
  ...["battery is dying", "dying for a cuppa", "where is wheelchair fitting", "going to the blue lift"],
  ...["parking lot for the blood bank", "visiting mum after her stroke", "emergency car park", "got my flu shot"],
  ...["Dr Browning, dermatology", "Dermatology, Royal Stoke", "overworked", "odd", "can't go on Friday"],
  ...["the queue is not moving", "is my son fit for surgery", "not sure where to go on level 2"],
])("%j only sounds like an emergency", query => expect(ask(query).emergency).toBe(false));

test("a word that is also a place's name raises the card and still finds the place", () => {
  const { emergency, groups } = ask("stroke");
  expect(emergency).toBe(true);
  expect(groups.places.slice(0, 2).map(({ name }) => name)).toEqual(["Stroke Unit", "Accident & Emergency"]);
});

test("another word of a place's name shows that the place is meant", () => {
  const placesFor = hospitalOf("Rowan Ward (Stroke)", { name: "A&E", category: "emergency" });
  expect(placesFor("stroke rowan")).toEqual(["Rowan Ward (Stroke)"]);
  expect(placesFor("having a stroke rowan")).toEqual(["A&E"]);
});

test.each([
  "my daughter can't breathe",
  "baby not breathing",
  "my baby is having a fit",
  "baby fit",
  "4 year old choking",
])("%j is sent to the children's department", query => expect(firstFor(query)).toBe("Children's Emergency Department"));

test.each(["baby stopped kicking", "pregnant with a baby and bleeding", "84 year old choking"])(
  "%j is sent to the adults'",
  query => expect(firstFor(query)).toBe("Accident & Emergency")
);
