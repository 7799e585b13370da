// Loaded with `node --require`, this kills the process outright just before its KILL_AT_STEP-th rename.
const files = require("node:fs/promises");

const { rename } = files;
let steps = 0;
files.rename = (...args) => {
  if (++steps === Number(process.env.KILL_AT_STEP)) process.kill(process.pid, "SIGKILL");
  return rename(...args);
};
require("node:module").syncBuiltinESMExports();
