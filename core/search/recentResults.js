import { entriesOf, isCurrent } from "./entries.js";

const MOST_KEPT = 8;

const isSame = a => b => a.id === b.id && a.kind === b.kind;

/**
 * The recent results with this entry first. What was opened is kept, and never what was typed.
 *
 * @example withRecentResult([], eyeClinic) // [{ kind: "place", id: "eye" }]
 */
export const withRecentResult = (recent, { kind, id }) =>
  [{ kind, id }, ...recent.filter(other => !isSame({ kind, id })(other))].slice(0, MOST_KEPT);

/**
 * The entries of the recent results that can still be found.
 *
 * @example recentEntries(content, [{ kind: "place", id: "eye" }], now)[0].name // "Eye Clinic"
 */
export const recentEntries = (content, recent, at) =>
  recent.flatMap(result => entriesOf(content).find(isSame(result)) ?? []).filter(entry => isCurrent(entry, at));
