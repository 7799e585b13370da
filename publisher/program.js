import { readFileSync } from "node:fs";
import { Command, InvalidArgumentError } from "commander";

const { version } = JSON.parse(readFileSync(new URL("../package.json", import.meta.url), "utf8"));

function port(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535) throw new InvalidArgumentError("Give a number from 0 to 65535.");
  return Number(text);
}

/** An empty name, as an unset variable gives, would mean the current folder. */
function folderToWrite(text) {
  if (!text.trim()) throw new InvalidArgumentError("Name a folder.");
  return text;
}

/** Each command is loaded only when it runs, so that none waits for another's libraries. */
const run =
  file =>
  async (...args) =>
    (await import(`./commands/${file}.js`)).run(...args);

export const program = new Command("campus-guide")
  .description("Keeps the content of a hospital's campus guide true.")
  .version(version)
  .showHelpAfterError("Add --help to see how to use it.");

program
  .command("init")
  .description("start a small campus to edit")
  .argument("<dir>", "a new folder", folderToWrite)
  .action(run("init"));

program
  .command("import-osm")
  .description("start a campus folder from an OpenStreetMap export")
  .argument("<file>", "an .osm file")
  .requiredOption("--to <dir>", "a new folder", folderToWrite)
  .option("--hospital <name>", "which hospital, when the file holds several")
  .option("--email <address>", "where suggestions go")
  .option("--emergency <number>", "the emergency number")
  .action(run("importOsm"));

program
  .command("check")
  .description("list every problem, by file, row and column")
  .argument("<dir>", "a campus folder")
  .action(run("check"));

program
  .command("preview")
  .description("show the campus in the app, in a browser")
  .argument("<dir>", "a campus folder")
  .option("--port <number>", "the port to listen on (0 takes a free one)", port, 4100)
  .action(run("preview"));

program
  .command("publish")
  .description("write the next version into a host folder")
  .argument("<dir>", "a campus folder")
  .requiredOption("--to <host>", "the host folder", folderToWrite)
  .option("--dry-run", "only say what would change")
  .option("--yes", "confirm a change that looks like a mistake")
  .action(run("publish"));

program
  .command("serve")
  .description("serve a host folder")
  .argument("<host>", "a host folder")
  .option("--port <number>", "the port to listen on (0 takes a free one)", port, 4000)
  .option("--listen <address>", "the address to listen on", "127.0.0.1")
  .action(run("serve"));

program
  .command("embed")
  .description("in a checkout, ship the host's current version inside the app")
  .argument("<host>", "a host folder")
  .action(run("embed"));

program
  .command("search")
  .description("show what each query finds")
  .argument("<source>", "a campus folder or a content.json")
  .argument("<query...>", "what a patient might type; quote a query of several words")
  .option("--json", "print one line of JSON for each query")
  .action(run("search"));

program
  .command("route")
  .description("show the walk between two ends")
  .argument("<source>", "a campus folder or a content.json")
  .requiredOption("--from <end>", "a place's id, entrance:ID, stop:ID, building:ID or lat,lng")
  .requiredOption("--to <end>", "the same")
  .option("--step-free", "avoid steps")
  .option("--at <time>", "when, such as 2027-03-14T09:30, in the campus's time zone (default: now)")
  .option("--json", "print JSON")
  .action(run("route"));
