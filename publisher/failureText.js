import { Refusal } from "./refusal.js";

const NOT_ALLOWED = "You are not allowed to use it. Ask for access, or choose another folder.";

const CURES = {
  EACCES: NOT_ALLOWED,
  EPERM: NOT_ALLOWED,
  EROFS: "Its disk is read-only. Choose another folder.",
  ENOSPC: "The disk is full. Make room, and run the command again.",
  EBUSY: "Another program has it open. Close that, and run the command again.",
  ENOTDIR: "A part of that path is a file, not a folder. Correct the path.",
};

/** What the user is told of anything that stops a command. */
export function failureText(error) {
  if (error instanceof Refusal) return error.message;
  const cure = CURES[error.code];
  if (!cure) return `campus-guide could not finish: ${error.message}`;
  return `campus-guide could not use ${error.path ?? "a file"}. ${cure}`;
}
