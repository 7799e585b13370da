import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, rmSync, statSync, utimesSync, writeFileSync } from "node:fs";
import { hostname } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { Refusal } from "../refusal.js";
import { filesIn } from "./folders.js";
import { sha256Of } from "./hostFiles.js";
import { workFolder } from "./supply.js";

// Each process writes a claim of its own and then looks for others, so two can never both find themselves alone. A
// claim lapses at once when its process is gone or, if it is another computer's, when it has not been renewed.

const RENEW_MS = 1000;
const LAPSE_MS = 20000;
const COMPUTER = sha256Of(hostname()).slice(0, 12);

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === "EPERM";
  }
}

function hasLapsed(claim) {
  const [computer, pid] = path.basename(claim).split(".");
  const renewedAt = statSync(claim, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return (computer === COMPUTER && !isRunning(Number(pid))) || Date.now() - renewedAt > LAPSE_MS;
}

function othersBeside(claim) {
  const folder = path.dirname(claim);
  return filesIn(folder)
    .map(name => path.join(folder, name))
    .filter(file => file !== claim);
}

function tryToClaim(claim) {
  writeFileSync(claim, "");
  const others = othersBeside(claim);
  const alone = others.filter(file => file.endsWith(".claim")).every(hasLapsed);
  for (const unwanted of alone ? others : [claim]) rmSync(unwanted, { force: true });
  return alone;
}

/**
 * Runs `work` while no other process writes to the folder, having cleared away what killed ones left. `work` gets a
 * function that refuses if the turn was lost, as when the computer slept.
 */
export async function withLock(folder, work, onWait) {
  const claim = path.join(workFolder(folder), `${COMPUTER}.${process.pid}.${randomUUID()}.claim`);
  mkdirSync(workFolder(folder), { recursive: true });
  for (let tries = 0; !tryToClaim(claim); tries++) {
    if (tries === 0) onWait();
    await sleep(50 + Math.random() * 200);
  }

  const renewing = setInterval(() => existsSync(claim) && utimesSync(claim, new Date(), new Date()), RENEW_MS);
  try {
    return await work(() => {
      if (!existsSync(claim)) throw new Refusal("Another publish took over while this one was paused. Publish again.");
    });
  } finally {
    clearInterval(renewing);
    rmSync(claim, { force: true });
  }
}
