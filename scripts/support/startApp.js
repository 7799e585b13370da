import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { setTimeout as sleep } from "node:timers/promises";
import { parseProjectEnv } from "@expo/env";
import { Command } from "commander";
import getPort from "get-port";
import { LOOPBACK } from "../../publisher/host/listen.js";
import { serveHost } from "../../publisher/host/serveHost.js";
import { inPackage } from "../../publisher/packageRoot.js";
import { Refusal } from "../../publisher/refusal.js";
import { runExpo } from "./runNode.js";
import { embedSample } from "./sample.js";

// Expo finds its own address with this package, which offers no entry for `import`.
const { lanNetwork } = createRequire(import.meta.url)("lan-network");

const HOST_PORT = 4000;
const APP_PORT = 8081;

const command = new Command("npm start --")
  .option("--phone", "also serve the local network, for Expo Go")
  .option("--port <number>", "the app's port, if it is free", Number, APP_PORT)
  .argument("[expo options...]", "passed on to expo start")
  .allowUnknownOption();

async function localNetworkAddress() {
  const { address, internal } = await lanNetwork({ noDhcp: true });
  if (internal) throw new Refusal("This computer is on no network. Join the phone's Wi-Fi, then try again.");
  return address;
}

/** The host that the environment or .env names, or else the embedded campus's host folder, served from here. */
async function contentHost(folder, listen) {
  const { env } = parseProjectEnv(inPackage(), { mode: "development", silent: true });
  const url = process.env.EXPO_PUBLIC_CONTENT_URL || env.EXPO_PUBLIC_CONTENT_URL;
  if (url || !existsSync(folder)) return { url };
  return serveHost(folder, { listen, port: await getPort({ port: HOST_PORT, host: listen }) });
}

/** What the development server answers, or "" while it is not running. */
const answerAt = url =>
  fetch(url)
    .then(response => response.text())
    .catch(() => "");

function printWhereToOpen({ phone, address, port, hostUrl }) {
  const onPhone = phone
    ? `in Expo Go, on the same Wi-Fi, scan the code or open exp://${address}:${port}`
    : "install Expo Go, then stop this and run: npm start -- --phone";
  console.log(`
  In a browser:  http://localhost:${port}/  (the first load takes up to a minute)
  On a phone:    ${onPhone}
  Updates from:  ${hostUrl ?? "nowhere, until you set EXPO_PUBLIC_CONTENT_URL"}

  Press Ctrl-C to stop.
`);
}

/** Says where the app is once it answers, and has it built for the browser while the user reads that. */
async function welcome(where) {
  const app = `http://${where.address}:${where.port}`;
  while (!(await answerAt(`${app}/status`))) await sleep(250, null, { ref: false });
  printWhereToOpen(where);
  if (where.phone) return;
  const script = /<script src="(\/[^"]+)"/.exec(await answerAt(app));
  if (script) await answerAt(app + script[1]);
}

/** Runs the content host and Expo's development server until they are stopped, and gives the exit code. */
export async function startApp(argv) {
  const { phone, port: wantedPort } = command.parse(argv, { from: "user" }).opts();
  const address = phone ? await localNetworkAddress() : LOOPBACK;
  const host = await contentHost(await embedSample(), address);
  const port = await getPort({ port: wantedPort, host: address });

  const client = command.args.includes("--dev-client") ? [] : ["--go"];
  const args = ["start", phone ? "--lan" : "--localhost", "--port", String(port), ...client, ...command.args];
  const env = { NODE_ENV: "development", EXPO_PUBLIC_CONTENT_URL: host.url };
  welcome({ phone, address, port, hostUrl: host.url });
  try {
    return await runExpo(args, { env });
  } finally {
    await host.close?.();
  }
}
