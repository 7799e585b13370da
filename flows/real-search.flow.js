import assert from "node:assert/strict";
import { test } from "node:test";
import { scoreQueries, YARDSTICK } from "../bench/support/scoreQueries.js";
import { listedPlaces } from "../core/content/lookup.js";
import { foundIds } from "../core/search/foundIds.js";
import { search } from "../core/search/search.js";
import { fold } from "../core/search/words.js";
import { readSource } from "../publisher/campus/readSource.js";
import { needsShared, REAL_CAMPUSES, realCampus } from "./support/realCampuses.js";

const placesFound = (content, query) => foundIds(search(content, query, Date.now())).places;

/** The name with each of its letters in turn dropped, doubled, changed, joined by a stray, and swapped with the next. */
const slipsOf = name =>
  [...name.matchAll(/\p{L}/gu)].flatMap(({ 0: letter, index }) => {
    const [before, after] = [name.slice(0, index), name.slice(index + 1)];
    const stray = "etaoinsrhldcum"[index % 14];
    const endings = [after, letter + letter + after, stray + after, letter + stray + after];
    return [...endings, after.slice(0, 1) + letter + after.slice(1)].map(ending => before + ending);
  });

function assertMostly(t, outcomes) {
  const missed = outcomes.filter(({ right }) => !right).map(({ query }) => query);
  t.diagnostic(`${outcomes.length - missed.length} of ${outcomes.length}`);
  assert.ok(outcomes.length > 0 && missed.length <= 0.05 * outcomes.length, `Missed: ${missed.join("; ")}`);
}

test("the right place is first for 95% of the yardstick's queries", needsShared, async t => {
  const outcomes = await scoreQueries(...YARDSTICK);
  assertMostly(t, outcomes);
  assert.deepEqual(
    outcomes.filter(({ first, right }) => first.length === 0 && !right),
    []
  );
});

for (const campus of Object.keys(REAL_CAMPUSES)) {
  test(`search on ${campus}`, needsShared, async t => {
    const content = await readSource(await realCampus(campus));
    const places = listedPlaces(content);
    const unique = places.filter(({ name }) => places.filter(other => fold(other.name) === fold(name)).length === 1);

    await t.test("every uniquely named place is first for its own name", () => {
      assert.deepEqual(
        unique.map(({ name }) => placesFound(content, name)[0]),
        unique.map(({ id }) => id)
      );
    });

    await t.test("95% are in the first three with one slip", t => {
      const outcomesOf = ({ id, name }) =>
        slipsOf(name).map(query => ({ query, right: placesFound(content, query).slice(0, 3).includes(id) }));
      assertMostly(t, unique.flatMap(outcomesOf));
    });
  });
}
