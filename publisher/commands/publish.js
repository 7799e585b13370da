import { createInterface } from "node:readline";
import { printable } from "../campus/problems.js";
import { publishCampus } from "../host/publishCampus.js";
import { Refusal } from "../refusal.js";

/** Only a typed yes agrees. Enter alone, Ctrl-C and Ctrl-D do not. */
async function agrees(prompt) {
  const terminal = createInterface({ input: process.stdin, output: process.stderr, prompt });
  terminal.prompt();
  const { value: answer = "" } = await terminal[Symbol.asyncIterator]().next();
  terminal.close();
  return /^y(es)?$/i.test(answer.trim());
}

async function confirm() {
  if (!process.stdin.isTTY || !process.stderr.isTTY) {
    throw new Refusal("Nothing was published. To confirm that you mean this, publish again with --yes.");
  }
  if (!(await agrees("Publish all the same? Type yes or no: "))) throw new Refusal("Nothing was published.");
}

export async function run(dir, { to: host, dryRun, yes }) {
  async function approve({ changes, doubts }) {
    for (const { kind, text } of changes) console.log(`${kind} ${printable(text)}`);
    for (const doubt of doubts) console.error(printable(doubt));
    if (doubts.length && !dryRun && !yes) await confirm();
    return !dryRun;
  }

  const release = await publishCampus(dir, host, { approve, onProgress: console.error });
  const { version } = release.record;
  if (!release.isNew) {
    console.log(`No changes since version ${version}.`);
    for (const file of release.written ?? []) console.log(`Put back ${file}, which was missing or damaged.`);
    return;
  }
  if (dryRun) console.error(`This would be version ${version}. Nothing was published.`);
  else console.log(`Published version ${version} of ${printable(release.campusName)} to ${host}.`);
}
