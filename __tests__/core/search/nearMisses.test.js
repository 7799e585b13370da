import { foundIds } from "../../../core/search/foundIds.js";
import { ask, directoryOf } from "../../support/lakeside.js";

// Each small hospital here has a place that looks like the answer and is not.

function hospitalOf(...places) {
  const content = directoryOf(places.map(place => (typeof place === "string" ? { name: place } : place)));
  return query => foundIds(ask(query, content)).places;
}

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
  ["change my baby", "Parents' Room"],
])("the errand in %j leads to %s", (query, name) => {
  const names = ["Drop-off Point", "Phlebotomy", "Paediatrics", "Orthopaedics", "Maternity", "Parents' Room"];
  expect(hospitalOf(...names)(query)[0]).toBe(name);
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
