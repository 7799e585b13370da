import { hospitalOf } from "../../support/lakeside.js";

// Each small hospital here has a place that looks like the answer and is not.

describe("numbers", () => {
  const placesFor = hospitalOf("D2 Visitor Deck", "Dermatology", "Larch 3", "Ward 16", "Suite 240", "6 North");

  test.each(["d8", "d 8", "larch 8", "wd 61", "ste 204"])("%j finds no place of another number", query => {
    expect(placesFor(query)).toEqual([]);
  });

  test.each([
    ["d2", "D2 Visitor Deck"],
    ["wd 16", "Ward 16"],
    ["w16", "Ward 16"],
    ["ste 240", "Suite 240"],
    ["6 nth", "6 North"],
  ])("%j is short for %s", (query, name) => expect(placesFor(query)).toEqual([name]));

  test("the word for a floor or a building does not list every place", () => {
    expect(["level", "building"].flatMap(placesFor)).toEqual([]);
  });
});

describe("initials", () => {
  const placesFor = hospitalOf(
    ...["Care in the Community", "Office of the Registrar", "Burns ICU", "Paediatric Day Care Unit", "Dermatology"],
    ...["Public Health", "Pharmacy", "Medical Research Institute", "Radiology"]
  );

  test.each([
    ["citc", "Care in the Community"],
    ["CC", "Care in the Community"],
    ["OOR", "Office of the Registrar"],
    ["BICU", "Burns ICU"],
    ["PDC", "Paediatric Day Care Unit"],
    ["PH", "Public Health"],
    ["ph", "Pharmacy"],
    ["MRI", "Radiology"],
  ])("%j gives %s first", (query, name) => expect(placesFor(query)[0]).toBe(name));

  test("three unknown letters are not the start of an everyday word", () => expect(placesFor("PSO")).toEqual([]));
});

test("the other words choose between corrections", () => {
  expect(hospitalOf({ name: "Car Park", category: "parking" }, "Hospice")("palliative cair")).toEqual(["Hospice"]);
});

describe("a badly mangled word", () => {
  const placesFor = hospitalOf("Pharmacy", "Nuclear Medicine", "Visitor Parking", "Valet Parking", "Urology");

  test.each([
    ["nucular medicine", "Nuclear Medicine"],
    ["valay parking", "Valet Parking"],
    ["prostrate clinic", "Urology"],
  ])("is understood in %j", (query, name) => expect(placesFor(query)[0]).toBe(name));

  test("is not guessed at alone", () => expect(placesFor("valay")).toEqual([]));
});

test("a short word is not corrected when the rest of the query disagrees", () => {
  expect(["footy oval", "podiatery oval"].map(hospitalOf("Podiatry"))).toEqual([[], ["Podiatry"]]);
});

test("a whole word in a sentence is not the start of another", () => {
  const placesFor = hospitalOf("Cardiology", "Intensive Care", { name: "Car Park", category: "parking" });
  expect(["my car", "my cardi"].map(placesFor)).toEqual([["Car Park"], ["Cardiology"]]);
});

test("the word for children asks for their clinic before their emergency department", () => {
  const placesFor = hospitalOf({ name: "Children's A&E", category: "emergency" }, "Children's Outpatients");
  expect(placesFor("paediatrics")).toEqual(["Children's Outpatients", "Children's A&E"]);
});

test("an office does not stand in for the front desk by its category", () => {
  const offices = ["Benefits Office", "Help Desk"].map(name => ({ name, category: "information" }));
  expect(hospitalOf(...offices)("front door")).toEqual(["Help Desk"]);
});

describe("what toilets and car parks list under access", () => {
  const placesFor = hospitalOf(
    { name: "Changing Places", category: "toilets" },
    { name: "East Toilets", category: "toilets", access: ["Accessible toilet", "Lift"] },
    { name: "West Toilets", category: "toilets", access: ["Baby changing"] },
    { name: "Car Park A", category: "parking" },
    { name: "Car Park B", category: "parking", access: ["6 Blue Badge spaces"] },
    { name: "Urology", access: ["Accessible toilet"] }
  );

  test.each([
    ["disabled toilet", ["Changing Places", "East Toilets"]],
    ["accessible toilet", ["Changing Places", "East Toilets"]],
    ["changing places", ["Changing Places"]],
    ["nappy", ["West Toilets"]],
    ["disabled parking", ["Car Park B"]],
    ["lift", []],
  ])("%j finds %j", (query, names) => expect(placesFor(query).sort()).toEqual(names));
});

describe("a car park named after its neighbour", () => {
  const carParks = ["Car park by Pharmacy", "MRI Car Park", "Car park by Children's Physio"];
  const placesFor = hospitalOf("Radiology", ...carParks.map(name => ({ name, category: "parking" })));

  test.each(["chemist", "pharmacy department", "kids physiotherapy"])("is not offered for %j", query => {
    expect(placesFor(query)).toEqual([]);
  });

  test("does not hide a fall-back", () => expect(placesFor("magnetic resonance")).toEqual(["Radiology"]));
  test("is found as a car park", () => expect(placesFor("parking for the chemist")).toEqual([carParks[0]]));
});

test("a name that holds the word comes before a place that the word only leads to", () => {
  const placesFor = hospitalOf("Dermatology", "Eczema Nurse Advice Line");
  expect(["eczema", "eczmea"].map(query => placesFor(query)[0])).toEqual(Array(2).fill("Eczema Nurse Advice Line"));
});

test("a speciality's laboratory is not the laboratory", () => {
  expect(hospitalOf("Audiology Lab", "Pathology Reception")("patholagy")).toEqual(["Pathology Reception"]);
});

describe("a word that the one before it changes", () => {
  const placesFor = hospitalOf("Shop", "Restaurant", "Car Park", "Laboratory");

  test.each(["hat shop", "rabbit food", "safari park", "photo lab"])("%j finds nothing", query => {
    expect(placesFor(query)).toEqual([]);
  });

  test.each([
    ["nearest little shop", "Shop"],
    ["Northgate, shop", "Shop"],
    ["halal food", "Restaurant"],
  ])("%j still finds %s", (query, name) => expect(placesFor(query)).toEqual([name]));
});

test.each([
  ["drop off a stool sample", "Phlebotomy"],
  ["my toddler broke her wrist", "Orthopaedics"],
  ["pick up my script", "Retail Pharmacy"],
  ["change my baby", "Parents' Room"],
])("the errand in %j leads to %s", (query, name) => {
  const names = ["Drop-off Point", "Phlebotomy", "Paediatrics", "Orthopaedics", "Maternity", "Parents' Room"];
  expect(hospitalOf(...names, "Retail Pharmacy")(query)[0]).toBe(name);
});

describe("branches of a speciality", () => {
  test("come first for their own words, and after the general place for its", () => {
    const placesFor = hospitalOf("Heart Rhythm Centre", "Cardiology");
    expect(placesFor("afib")).toEqual(["Heart Rhythm Centre"]);
    expect(placesFor("cardiologist")).toEqual(["Cardiology", "Heart Rhythm Centre"]);
  });

  test("fall back on the general place", () => expect(hospitalOf("Cardiology")("afib")).toEqual(["Cardiology"]));

  test("keep whom they are for", () => {
    const placesFor = hospitalOf("PICU", "Surgical Intensive Care Unit");
    expect(placesFor("critical care")).toEqual(["Surgical Intensive Care Unit", "PICU"]);
    expect(placesFor("kids intensive care")).toEqual(["PICU"]);
  });
});

test("a sign in everyday words is found by its speciality, where there is nothing better", () => {
  expect(hospitalOf("Prostate Clinic")("urologist")).toEqual(["Prostate Clinic"]);
  expect(hospitalOf("Prostate Clinic", "Urology")("urologist")).toEqual(["Urology"]);
});

test("the clinic comes before the ward of the same speciality", () => {
  const placesFor = hospitalOf({ name: "Renal Ward", category: "ward" }, "Renal Outpatients");
  expect(placesFor("kidney doctor")).toEqual(["Renal Outpatients", "Renal Ward"]);
});

test("a branch for children, asked for in other words, comes before the adults' place", () => {
  const placesFor = hospitalOf("Adult Critical Care", "Paediatric Intensive Care Unit");
  expect(placesFor("pediatric intensive care")).toEqual(["Paediatric Intensive Care Unit"]);
});

test("a service that is signed only by its parts lists them all", () => {
  expect(hospitalOf("Ultrasound", "MRI Suite", "X-ray")("imaging")).toEqual(["X-ray", "MRI Suite", "Ultrasound"]);
});

test.each([
  ["neuros", "Neurosurgery"],
  ["endos", "Endoscopy"],
  ["visitor checkin", "Visitor Check-In"],
  ["med surg", "Medical/Surgical Unit"],
  ["grab n go", "Grab-n-Go Market"],
])("the name that %j spells comes before what it could mean", (query, name) => {
  const placesFor = hospitalOf("Neurology", "Endocrinology", "Information Desk", "Pharmacy", name);
  expect(placesFor(query)[0]).toBe(name);
});
