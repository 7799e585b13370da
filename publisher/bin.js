#!/usr/bin/env node
import { program } from "./program.js";
import { Refusal } from "./refusal.js";

// A reader that has seen enough, such as `head`, closes the pipe. That is not a failure.
process.stdout.on("error", error => process.exit(error.code === "EPIPE" ? 0 : 1));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Refusal ? error.message : `campus-guide could not finish: ${error.message}`);
  process.exitCode = 1;
}
