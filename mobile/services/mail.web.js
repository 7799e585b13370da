import { mailtoUrl } from "../../core/content/links.js";
import { handOver } from "./otherApps.js";

/** A browser has no composer, only mailto links. */
export const composeMail = async (address, message) =>
  (await handOver(mailtoUrl(address, message))) ? "handedToMail" : "noAccount";
