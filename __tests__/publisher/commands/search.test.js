import path from "node:path";
import { run } from "../../../publisher/commands/search.js";
import { campusGuide, scratchFolder } from "../../support/command.js";
import { printedBy } from "../../support/printed.js";
import { riverside, withPlace } from "../../support/riverside.js";

const sourceOf = content => path.join(scratchFolder({ "content.json": JSON.stringify(content) }), "content.json");
const content = riverside({ alerts: [] });
const printed = (source, queries, options = {}) => printedBy(() => run(sourceOf(source), queries, options));

test("--json prints a line of ids for each query", async () => {
  const stdout = await printed(content, ["eyes", "chest pain", "main gate"], { json: true });
  const nothing = { emergency: false, places: [], videos: [], alerts: [], contacts: [], transport: [] };
  expect(
    stdout
      .trim()
      .split("\n")
      .map(line => JSON.parse(line))
  ).toEqual([
    { ...nothing, query: "eyes", places: ["eye"], videos: ["to-eye"] },
    { ...nothing, query: "chest pain", emergency: true, places: ["ed"], contacts: ["crisis"] },
    { ...nothing, query: "main gate" },
  ]);
});

test("it says what patients would be told", async () => {
  const stdout = await printed(content, ["blood test, St Mary's", "overdose", "zzqq", "z"]);
  expect(stdout).toContain("Phlebotomy (bloods) · Also called blood test · Building 3 · Ground floor");
  expect(stdout).toContain("These results leave out “St Mary's”.");
  expect(stdout).toContain('"overdose"\n  The Emergency card is shown first.');
  expect(stdout).toContain('"zzqq"\n  No match.');
  expect(stdout).toContain("A search needs two characters or more.");
});

test("a name cannot control the terminal", async () => {
  const stdout = await printed(withPlace(content, "cafe", { name: "Café\u001b[2J" }), ["cafe"]);
  expect(stdout).toContain("Café\uFFFD[2J (cafe)");
});

test("it reads a campus folder", () => {
  expect(JSON.parse(campusGuide("search", "sample-campus", "chemist", "--json").stdout).places[0]).toBe("pharmacy");
});
