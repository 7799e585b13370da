import { spawn } from "node:child_process";
import { once } from "node:events";
import { inPackage } from "../../publisher/packageRoot.js";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/** Expo then needs no account, contacts no server and downloads no debugger. */
const EXPO_BY_ITSELF = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_WEB_SETUP: "0",
};

/** Runs Node in the checkout, passes on any request to stop, and gives the exit code. */
export async function runNode(args, { env, stdio = "inherit" } = {}) {
  const child = spawn(process.execPath, args, { cwd: inPackage(), env: { ...process.env, ...env }, stdio });
  const passOn = signal => child.kill(signal);
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);
  const [code] = await once(child, "exit");
  for (const signal of STOP_SIGNALS) process.off(signal, passOn);
  return code ?? 1;
}

export const runExpo = (args, { env, stdio }) =>
  runNode([inPackage("node_modules/expo/bin/cli"), ...args], { env: { ...EXPO_BY_ITSELF, ...env }, stdio });
