import { floorsOf, spotsByBuilding } from "../../../core/map/directory.js";
import { mapSpots } from "../../../core/map/mapSpots.js";
import { riverside } from "../../support/riverside.js";

test("a directory runs from the bottom up, joins the names of one floor, and counts wards as numbers", () => {
  const floors = {
    "Ward 10": "10",
    "Ward 9": "Level 10",
    Shop: "Ground",
    Café: "G",
    Lab: "LG",
    Gym: "Mezzanine",
    Wifi: "",
  };
  const [eye] = riverside().places;
  const content = riverside({
    places: Object.entries(floors).map(([name, floor]) => ({ ...eye, id: name, name, floor })),
  });

  expect(
    floorsOf(content, { id: "b3" }).map(({ title, places }) => [title, ...places.map(place => place.name)])
  ).toEqual([
    ["Floor LG", "Lab"],
    ["Floor G", "Café", "Shop"],
    ["Level 10", "Ward 9", "Ward 10"],
    ["Mezzanine", "Gym"],
    ["Elsewhere in this building", "Wifi"],
  ]);
});

test("the list holds every spot, by building and then out of doors", () => {
  const groups = spotsByBuilding(riverside(), mapSpots(riverside()));
  expect(groups.map(({ building, spots }) => [building?.number, ...spots.map(spot => spot.name)])).toEqual([
    ["1", "Café", "Pharmacy", "Ward 4"],
    ["2", "Emergency Department"],
    ["3", "Eye Clinic", "Phlebotomy", "Toilets"],
    [undefined, "Car Park A", "Infirmary Road", "Main Gate"],
  ]);
});
