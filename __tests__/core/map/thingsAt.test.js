import { thingsAt } from "../../../core/map/thingsAt.js";
import { pointAt, riverside } from "../../support/riverside.js";

test.each([
  ["open ground", [100, 170], 2, []],
  ["a path", [90, 83], 2, ["main-walk"]],
  ["the grass by that path, zoomed in", [90, 83], 8, []],
  ["a door", [140, 59], 2, ["b3-main", "outpatients-path", "b3"]],
  ["a building", [20, 20], 2, ["b1"]],
])("a click on %s gives its ids", (_, point, scale, ids) => {
  const [, ...things] = thingsAt(riverside(), { ...pointAt(...point), scale });
  expect(things.map(thing => thing.text)).toEqual(ids);
});

test("coordinates come first, latitude before longitude", () => {
  expect(thingsAt(riverside(), { ...pointAt(0, 0), scale: 2 })).toEqual([
    { what: "lat, lng", text: "52.200000, -1.500000" },
  ]);
});
