import { GROUPS } from "./search.js";

const FOLDS_AT = { alone: 8, first: 4, later: 2 };

/**
 * The groups that found something, as sections. The more there are, the sooner each folds.
 *
 * @example resultSections(results, ["places", "transport"]) // [{ title: "Places", entries: […], foldsAt: 8 }]
 */
export function resultSections({ groups }, wanted = Object.keys(GROUPS)) {
  const found = wanted.filter(group => groups[group].length > 0);
  const first = found.length === 1 ? FOLDS_AT.alone : FOLDS_AT.first;
  return found.map((group, position) => ({
    title: GROUPS[group],
    entries: groups[group],
    foldsAt: position === 0 ? first : FOLDS_AT.later,
  }));
}

/**
 * Sections as one flat list: a heading, the entries in sight, and the button that folds or unfolds a long section.
 * A button never hides just one entry, which would take no more room than it does.
 *
 * @example listRows(sections, []) // [{ heading: "Places" }, { entry, isFirst: true }, …, { fold, isLast: true }]
 */
export const listRows = (sections, unfolded) =>
  sections.flatMap(({ title, entries, foldsAt = Infinity }) => {
    const folds = entries.length > foldsAt + 1;
    const isOpen = unfolded.includes(title);
    const shown = folds && !isOpen ? entries.slice(0, foldsAt) : entries;
    const rows = shown.map(entry => ({ key: `${entry.kind} ${entry.id}`, entry }));
    if (rows.length === 0) return [];
    if (folds) rows.push({ key: `fold ${title}`, fold: { title, total: entries.length, isOpen } });
    rows[0].isFirst = rows.at(-1).isLast = true;
    return [{ key: `heading ${title}`, heading: title }, ...rows];
  });
