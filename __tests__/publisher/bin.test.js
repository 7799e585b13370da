import path from "node:path";
import { campusGuide, scratchFolder } from "../support/command.js";

test("an empty --to, as from an unset variable, is not taken for the current folder", () => {
  const { status, stderr } = campusGuide("publish", scratchFolder(), "--to", "");
  expect([status, stderr]).toEqual([1, expect.stringContaining("Name a folder")]);
});

test("a fault of the file system is told in plain words", () => {
  const folder = path.join(scratchFolder({ "notes.txt": "" }), "notes.txt", "campus");
  expect(campusGuide("init", folder)).toMatchObject({
    status: 1,
    stdout: "",
    stderr: `campus-guide could not use ${folder}. A part of that path is a file, not a folder. Correct the path.\n`,
  });
});
