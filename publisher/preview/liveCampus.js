import { errorsIn, problemText } from "../campus/problems.js";
import { readCampus } from "../campus/readCampus.js";
import { prepareMedia } from "../host/media.js";
import { Refusal } from "../refusal.js";

/**
 * A campus folder as it would be published, kept in memory. `read()` reads it afresh, and `fileAt(hostPath)` gives a
 * picture or video of the last reading.
 */
export function liveCampus(dir) {
  let files = [];

  async function read() {
    const campus = await readCampus(dir, { at: Date.now() });
    const errors = errorsIn(campus.problems);
    if (!campus.content) throw new Refusal(errors.map(problemText).join("\n"));
    const made = new Map(files.map(file => [file.madeFrom, file]));
    const { content, images, videos } = await prepareMedia(campus, { dir, findMade: madeFrom => made.get(madeFrom) });
    files = [...images, ...videos];
    return { content, errors };
  }

  return { read, fileAt: hostPath => files.find(file => file.path === hostPath) };
}
