import { parseContent } from "../../../core/content/schema.js";
import { riverside } from "../../support/riverside.js";

const plainBundle = {
  version: 1,
  publishedAt: "2027-01-01T09:00:00Z",
  campusName: "Hôpital St Luc",
  aboutText: "",
  gettingHere: { text: "", entrances: [{ name: "Gate", lat: 1, lng: 2, notes: "" }] },
  sitePlanImage: "plan.png",
  places: [
    { id: "a", name: "Roof Garden", category: "garden", buildingId: "", lat: 1, lng: 2, photo: null, roof: true },
  ],
};

test("a bundle with the first fields alone is filled in, and claims nothing", () => {
  const content = parseContent(plainBundle);
  expect(content).toMatchObject({ campusId: "hopital-st-luc", timeZone: null, emergencyNumber: null, paths: [] });
  expect(content.gettingHere.entrances[0].id).toBe("1");
  expect(content.places[0]).toMatchObject({ category: "garden", buildingId: null, schedule: null, active: true });
});

test("a field that this version does not know is dropped", () => {
  expect(parseContent({ ...plainBundle, helipads: [] })).not.toHaveProperty("helipads");
  expect(parseContent(plainBundle).places[0]).not.toHaveProperty("roof");
});

test("parsed content parses to itself", () => {
  expect(parseContent(JSON.parse(JSON.stringify(riverside())))).toEqual(riverside());
});

test("a place off the globe is refused", () => {
  const places = [{ ...plainBundle.places[0], lat: 91 }];
  expect(() => parseContent({ ...plainBundle, places })).toThrow("Expected <=90 but received 91");
});
