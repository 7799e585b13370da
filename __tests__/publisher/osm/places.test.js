import { isInside } from "../../../core/geometry/outlines.js";
import { box, MEADOW, namesOf, node, relation, surveyed } from "../../support/inventedOsm.js";

const onMeadow = (...elements) => surveyed([MEADOW, ...elements]);
const main = box([20, 20, 60, 40], { building: "hospital", name: "Main Block" });

describe("buildings", () => {
  test.each([
    [{ name: "Augenklinik 18.12" }, "Augenklinik", "18.12"],
    [{ name: "Kesselhaus11.01", ref: "11.01" }, "Kesselhaus", "11.01"],
    [{ name: "Building 4 - Oncology" }, "Oncology", "4"],
    [{ name: "Oncology (Building C)" }, "Oncology", "C"],
    [{ name: "Haus 5" }, "", "5"],
    [{ name: "14.80" }, "", "14.80"],
    [{ name: "Laundry", ref: "B7" }, "Laundry", "B7"],
    [{ name: "Haus Am Park" }, "Haus Am Park", ""],
    [{ name: "Ward 7" }, "Ward 7", ""],
    [{ name: "Flats 21-29" }, "Flats 21-29", ""],
    [{ name: "12th Avenue Garage", "addr:housenumber": "340" }, "12th Avenue Garage", ""],
    [{ name: "Stores", ref: "100023456789" }, "Stores", ""],
    [{ name: "Therapy 13.54", ref: "13.56" }, "Therapy", ""],
  ])("%j is named %j and numbered %j", async (tags, name, number) => {
    const { buildings } = await onMeadow(box([9, 9, 20, 20], { building: "yes", ...tags }));
    expect(buildings).toMatchObject([{ name, number }]);
  });

  test("each one with a name or a number is a place, and so is a named wing", async () => {
    const { buildings, places } = await onMeadow(
      main,
      box([20, 20, 20, 40], { "building:part": "yes", name: "West Wing" }),
      box([100, 20, 20, 20], { building: "yes", ref: "9" }),
      box([130, 20, 20, 20], { building: "yes" }),
      box([160, 20, 20, 20], { building: "roof" }),
      box([20, 90, 20, 20], { building: "yes", location: "underground" })
    );
    expect(buildings).toHaveLength(3);
    expect(namesOf(places)).toEqual(["Building 9", "Main Block", "West Wing"]);
    expect(places.find(place => place.name === "West Wing").building.id).toBe(main.id);
  });

  test("a courtyard is kept, and the pin is not put in it", async () => {
    const rings = { outer: [box([20, 20, 60, 60])], inner: [box([35, 35, 30, 30])] };
    const campus = await onMeadow(relation(rings, { type: "multipolygon", building: "yes", name: "Cloister" }));
    const [shape] = campus.buildings[0].shapes;
    expect(shape.courtyards).toHaveLength(1);
    expect(isInside(campus.places[0], shape)).toBe(true);
  });
});

describe("places", () => {
  const placeOf = async tags => {
    const mapped = node([30, 30], tags);
    return (await onMeadow(main, mapped)).places.find(place => place.id === mapped.id);
  };

  test.each([
    [{ office: "healthcare", name: "Oak Ward" }, "Oak Ward", "ward"],
    [{ healthcare: "department", "healthcare:speciality": "mental_health" }, "Mental health", "clinic"],
    [{ indoor: "room", name: "Radiology" }, "Radiology", "clinic"],
    [{ amenity: "toilets" }, "Toilets", "toilets"],
    [{ healthcare: "pharmacy" }, "Pharmacy", "pharmacy"],
    [{ amenity: "cafe", name: "The Clinic Café" }, "The Clinic Café", "food"],
    [{ shop: "florist", name: "Petals" }, "Petals", "shop"],
    [{ office: "company", name: "Old Pharmacy" }, "Old Pharmacy", "service"],
    [{ amenity: "constructor", name: "Odd" }, "Odd", "service"],
    [{ amenity: "clinic", emergency: "yes", name: "Minor Injuries" }, "Minor Injuries", "clinic"],
    [{ indoor: "area", name: "A&E" }, "A&E", "clinic"],
    [{ emergency: "emergency_ward_entrance" }, "Emergency department", "emergency"],
  ])("%j is %s, in %s", async (tags, name, category) => {
    expect(await placeOf(tags)).toMatchObject({ name, category, building: { id: main.id }, hours: undefined });
  });

  test.each([
    { amenity: "bench", name: "In memory of Jo" },
    { entrance: "emergency" },
    { emergency: "emergency_ward_entrance", emergency_ward_entrance: "rescue_service" },
    { amenity: "cafe", disused: "yes" },
    { shop: "vacant" },
  ])("%j is no place", async tags => {
    expect(await placeOf(tags)).toBeUndefined();
  });

  test.each([
    [{ level: "0" }, "Ground"],
    [{ level: "-1" }, "-1"],
    [{ level: "1", "level:ref": "B" }, "B"],
    [{ level: "0;1" }, ""],
    [{}, ""],
  ])("%j is on floor %j", async (tags, floor) => {
    expect((await placeOf({ amenity: "cafe", ...tags })).floor).toBe(floor);
  });

  test("mapped details are carried, and those that cannot be used are not", async () => {
    const contact = { phone: "9601140;+44 1632 960114", email: "ask at the desk", opening_hours: "Mo 09:00-12:00" };
    const names = { name: "Eye Clinic", "name:cy": "Clinig Llygaid", alt_name: "Eyes", old_name: "Eye Infirmary" };
    expect(await placeOf({ amenity: "clinic", ...names, ...contact })).toMatchObject({
      phone: "+44 1632 960114",
      email: undefined,
      hours: "Mo 09:00-12:00",
      keywords: ["Clinig Llygaid", "Eyes"],
      formerNames: ["Eye Infirmary"],
    });
  });

  test("what is mapped as both an outline and a node is listed once", async () => {
    const { places } = await onMeadow(
      box([20, 20, 40, 40], { building: "yes", name: "Maternity", alt_name: "Births" }),
      node([30, 30], { healthcare: "department", name: "Maternity" })
    );
    expect(places).toMatchObject([{ name: "Maternity", keywords: ["Births"] }]);
  });

  test("namesakes are told apart by building, floor and side, and at last by count", async () => {
    const toilets = (x, level) => node([x, 30], { amenity: "toilets", level });
    const { places } = await onMeadow(
      main,
      box([100, 20, 20, 20], { building: "yes", name: "Lodge" }),
      ...[toilets(25, "1"), toilets(75, "1"), toilets(25, "2"), toilets(110, "0"), toilets(110, "0")]
    );
    expect(namesOf(places.filter(place => place.category === "toilets"))).toEqual([
      "Toilets (Lodge, 1 of 2)",
      "Toilets (Lodge, 2 of 2)",
      "Toilets (Main Block, Floor 1, east)",
      "Toilets (Main Block, Floor 1, west)",
      "Toilets (Main Block, Floor 2)",
    ]);
  });
});

test.each([
  [{}, { name: "Car park by Main Block", staffOnly: false, description: "" }],
  [{ ref: "P7" }, { name: "Car park P7" }],
  [{ access: "permit" }, { staffOnly: true, description: "Permit holders only." }],
  [{ access: "private" }, { staffOnly: true }],
  [{ access: "customers" }, { staffOnly: false }],
  [{ name: "Staff Car Park" }, { staffOnly: true }],
  [{ name: "Staff and Visitor Parking" }, { staffOnly: false }],
])("a car park tagged %j is %j", async (tags, expected) => {
  const { places } = await onMeadow(
    main,
    box([150, 150, 20, 20], { building: "yes", name: "Far Block" }),
    box([20, 70, 40, 20], { amenity: "parking", ...tags }),
    box([210, 70, 40, 20], { amenity: "parking", name: "Next door's" })
  );
  expect(places.filter(place => place.category === "parking")).toMatchObject([expected]);
});

test("an open-air car park that a building partly covers stands in the open", async () => {
  const { places, buildings } = await onMeadow(main, box([30, 40, 40, 30], { amenity: "parking" }));
  const carPark = places.find(place => place.category === "parking");
  expect(isInside(carPark, buildings[0].shapes[0])).toBe(false);
});
