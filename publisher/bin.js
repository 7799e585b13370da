#!/usr/bin/env node
import { failureText } from "./failureText.js";
import { program } from "./program.js";

// A reader that has seen enough, such as `head`, closes the pipe. That is not a failure.
process.stdout.on("error", error => process.exit(error.code === "EPIPE" ? 0 : 1));

try {
  await program.parseAsync();
} catch (error) {
  console.error(failureText(error));
  process.exitCode = 1;
}
