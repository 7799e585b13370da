import { existsSync } from "node:fs";
import { getDotPath } from "valibot";
import { BUNDLE_LIMITS } from "../../core/content/limits.js";
import { parseContent } from "../../core/content/schema.js";
import { counted } from "../../core/words/phrases.js";
import { Refusal } from "../refusal.js";
import { isFolder, readJson } from "./files.js";
import { errorsIn, Origin, problemText } from "./problems.js";

const MOST_SHOWN = 10;

/** Loaded only for a folder: a content.json needs none of the table and map readers. */
const readFolder = async dir => (await import("./readCampus.js")).readCampus(dir);

function readContentFile(file) {
  const origin = new Origin([], file);
  const written = origin.attempt(null, () => readJson(file, BUNDLE_LIMITS.contentBytes));
  try {
    return { content: origin.failed ? null : parseContent(written), problems: origin.problems };
  } catch ({ issues: [issue] }) {
    origin.error(getDotPath(issue) ?? "", `${issue.message}. Use a content.json that campus-guide publish made.`);
    return { content: null, problems: origin.problems };
  }
}

/**
 * The content of a campus folder or a content.json. An error is refused, since an answer worked out without the row
 * would be wrong; a missing suggestionEmail or emergencyNumber changes no answer.
 *
 * @example (await readSource("riverside")).campusName // "Riverside Hospital"
 */
export async function readSource(source) {
  if (!existsSync(source)) throw new Refusal(`There is nothing at ${source}. Give a campus folder or a content.json.`);
  const { content, problems } = isFolder(source) ? await readFolder(source) : readContentFile(source);
  const errors = errorsIn(problems).filter(problem => !problem.stopsOnlyPublishing);
  if (!errors.length) return content;
  const shown = errors.slice(0, MOST_SHOWN).map(problemText);
  throw new Refusal([...shown, `${source} has ${counted(errors.length, "error")} to mend first.`].join("\n"));
}
