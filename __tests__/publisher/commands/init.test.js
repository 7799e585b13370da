import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { TABLES } from "../../../publisher/tables/columns.js";
import { campusGuide, scratchFolder } from "../../support/command.js";

test("init starts a campus that has every column and passes check with no advice", () => {
  const folder = path.join(scratchFolder(), "new campus");
  expect(campusGuide("init", folder).status).toBe(0);
  expect(campusGuide("check", folder)).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/^.* to publish\.\n$/),
  });

  for (const [table, columns] of Object.entries(TABLES)) {
    const [header] = readFileSync(path.join(folder, `${table}.csv`), "utf8").split("\n");
    expect(header.trim().split(",").sort()).toEqual(Object.keys(columns).sort());
  }
});

test("init leaves a folder that holds anything as it is", () => {
  const folder = scratchFolder({ "places.csv": "ours" });
  expect(campusGuide("init", folder)).toMatchObject({ status: 1, stderr: expect.stringContaining("already exists") });
  expect([readdirSync(folder), readFileSync(path.join(folder, "places.csv"), "utf8")]).toEqual([
    ["places.csv"],
    "ours",
  ]);
});
