import { doubtsAbout } from "../../../publisher/host/doubts.js";
import { riverside, withPlace } from "../../support/riverside.js";

const [eye] = riverside().places;
const wards = [1, 2, 3, 4, 5, 6, 7, 8].map(number => ({ ...eye, id: `w${number}`, name: `Ward ${number}` }));
const toilets = ["0", "1"].map(floor => ({ ...eye, id: `wc${floor}`, name: "Toilets", floor }));
const before = riverside({ places: [...wards, ...toilets] });

const doubts = after => doubtsAbout({ latest: { version: 5, campusId: before.campusId }, before, after }).join("\n");

test("a fifth of the places may vanish, and no more", () => {
  const fewer = riverside({ places: before.places.slice(2) });
  expect(doubts(fewer)).toBe("");
  expect(doubts(withPlace(fewer, "w3", { active: false }))).toMatch("3 of the 10 places would vanish");
});

test("a place under a new id is doubted, also when it moved", () => {
  expect(doubts(withPlace(before, "w1", { id: "ward-1", floor: "3" }))).toMatch('"Ward 1" was w1 and is now ward-1');
});

test("ids that were sorted apart from their rows are doubted", () => {
  const places = before.places.map((place, index) => ({ ...place, id: before.places.at(index - 1).id }));
  expect(doubts(riverside({ places }))).toMatch(/"Ward 2" was w2 and is now w1.*and 5 more/);
});

test("places that share a name are told apart by where they are", () => {
  expect(doubts(withPlace(before, "wc1", { id: "wc2", floor: "2" }))).toBe("");
  expect(doubts(withPlace(before, "wc1", { id: "wc2" }))).toMatch("was wc1 and is now wc2");
});

test("renaming or moving a place is not doubted", () => {
  expect(doubts(withPlace(withPlace(before, "w1", { name: "Alder Ward" }), "wc1", { floor: "4" }))).toBe("");
});
