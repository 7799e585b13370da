import { problemText } from "../../publisher/campus/problems.js";
import { readCampus } from "../../publisher/campus/readCampus.js";
import { scratchFolder } from "./command.js";
import { WEDNESDAY_MORNING } from "./riverside.js";

/**
 * Reads a campus folder of these files, leaving out any that are null. `said` is its problems as check words them.
 *
 * @example (await readFiles(SMALLEST)).said // []
 */
export async function readFiles(files, options) {
  const folder = scratchFolder(Object.fromEntries(Object.entries(files).filter(([, bytes]) => bytes !== null)));
  const campus = await readCampus(folder, { at: WEDNESDAY_MORNING, ...options });
  return { ...campus, said: campus.problems.map(problemText) };
}

/** Matches a list of exactly these problems, each given by a pattern or by some of its words. */
export const saying = (...parts) =>
  parts.map(part => (typeof part === "string" ? expect.stringContaining(part) : expect.stringMatching(part)));
