import { ignoredText, reasonFor } from "../../core/search/explain.js";
import { foundIds } from "../../core/search/foundIds.js";
import { resultSections } from "../../core/search/listRows.js";
import { whereExactly } from "../../core/search/namesakes.js";
import { isSearchable, search } from "../../core/search/search.js";
import { dotted } from "../../core/words/phrases.js";
import { printable, quoted } from "../campus/problems.js";
import { readSource } from "../campus/readSource.js";

function entryLine(content, results, entry) {
  const reason = reasonFor(results, entry);
  const where = entry.kind === "place" && whereExactly(content, entry.item);
  return `    ${dotted(`${entry.name} (${entry.id})`, reason && `${reason.lead} ${reason.words}`, where)}`;
}

function report(content, results) {
  const found = resultSections(results).flatMap(({ title, entries }) => [
    `  ${title}`,
    ...entries.map(entry => entryLine(content, results, entry)),
  ]);
  const nothing = isSearchable(results.query)
    ? "  No match. If a place should be found this way, add the words to its keywords."
    : "  No match. A search needs two characters or more.";
  const lines = [
    quoted(results.query),
    results.emergency && "  The Emergency card is shown first.",
    results.ignored.length > 0 && `  ${ignoredText(results.ignored)}.`,
    ...(found.length > 0 ? found : [nothing]),
  ];
  return lines.filter(Boolean).map(printable).join("\n");
}

export async function run(source, queries, { json }) {
  const content = await readSource(source);
  const answers = queries.map(query => {
    const results = search(content, query, Date.now());
    return json
      ? JSON.stringify({ query, emergency: results.emergency, ...foundIds(results) })
      : report(content, results);
  });
  console.log(answers.join(json ? "\n" : "\n\n"));
}
