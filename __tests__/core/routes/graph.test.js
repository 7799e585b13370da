import { cheapestLinks } from "../../../core/routes/graph.js";

// ngraph.path does not promise to search a view. These are the things to hold when its pinned version is raised.

const [gate, bend, door, island] = [0, 1, 2, 3].map(x => ({ x, y: 0 }));
const LINKS = [
  { id: "long", a: gate, b: door, cost: 9 },
  { id: "cobbles", a: gate, b: bend, cost: 4 },
  { id: "paved", a: gate, b: bend, cost: 2 },
  { id: "ramp", a: door, b: bend, cost: 2 },
];
const linksAt = node => LINKS.filter(({ a, b }) => a === node || b === node);
const search = (start, goal) => cheapestLinks(linksAt, start, goal, link => link.cost);

test("a search takes points as nodes, and gives the cheapest links facing the way they are walked", () => {
  expect(search(gate, door)).toMatchObject([
    { id: "paved", a: gate, b: bend },
    { id: "ramp", a: bend, b: door },
  ]);
});

test("a search tells no way from no need of one", () => {
  expect([search(gate, island), search(gate, gate)]).toEqual([null, []]);
});
