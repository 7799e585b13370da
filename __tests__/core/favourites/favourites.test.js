import fc from "fast-check";
import { whatBecameOf } from "../../../core/content/remembered.js";
import { edgeScroll, positionAfterDrag } from "../../../core/favourites/dragging.js";
import { newFavourite, withFavourite, withFavouriteAt, withoutFavourite } from "../../../core/favourites/favourites.js";
import { riverside, WEDNESDAY_MORNING, withPlace } from "../../support/riverside.js";

const content = riverside();
const everyPlace = content.places.map(place => newFavourite(content, place, WEDNESDAY_MORNING));
const someFavourites = fc.shuffledSubarray(everyPlace, { minLength: 1 }).map(some => some.reduce(withFavourite, []));

test("putting back what was removed gives the same list", () => {
  const undoes = fc.property(someFavourites, fc.nat(), (list, pick) => {
    const removed = list[pick % list.length];
    expect(withFavourite(withoutFavourite(list, removed.placeId), removed)).toEqual(list);
  });
  fc.assert(undoes, { seed: 1 });
});

test("a move changes one favourite's position, and the others keep their order", () => {
  const moves = fc.property(someFavourites, fc.nat(), fc.nat(), (list, from, to) => {
    const { placeId } = list[from % list.length];
    const moved = withFavouriteAt(list, placeId, to % list.length);
    expect(moved[to % list.length].placeId).toBe(placeId);
    expect(moved.map(({ order }) => order)).toEqual([...list.keys()]);
    expect(withoutFavourite(moved, placeId)).toEqual(withoutFavourite(list, placeId));
  });
  fc.assert(moves, { seed: 1 });
});

test.each([
  ["another building", { buildingId: "b1" }, true],
  ["another floor", { floor: "2" }, true],
  ["its floor spelt another way", { floor: "Level 1" }, false],
  ["a new name", { name: "Eye Centre" }, false],
])("a favourite given %s", (_, changes, moved) => {
  expect(whatBecameOf(withPlace(content, "eye", changes), everyPlace[0]).moved).toBe(moved);
});

test("a favourite has not moved when its building is renamed", () => {
  const buildings = content.buildings.map(building => ({ ...building, name: "Nightingale Wing" }));
  expect(whatBecameOf({ ...content, buildings }, everyPlace[0]).moved).toBe(false);
});

test("a dragged row takes a neighbour's position past half of it, and stops at the ends", () => {
  const distances = [-999, -161, -160, -61, -60, 0, 30, 31, 999];
  expect(distances.map(distance => positionAfterDrag([80, 120, 80, 60], 2, distance))).toEqual([
    0, 0, 1, 1, 2, 2, 2, 3, 3,
  ]);
});

test("a list scrolls only while a row is held near one of its ends", () => {
  expect([0, 136, 400, 790, 900].map(y => edgeScroll(y, { top: 100, bottom: 790 }))).toEqual([-18, -9, 0, 18, 18]);
});
