import fc from "fast-check";
import { markedParts, reasonFor } from "../../../core/search/explain.js";
import { ask, directoryOf } from "../../support/lakeside.js";

const plain = text => text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();

/** The rule as first written down: 0 for an exact name, 1 for a prefix, 2 for a substring, and -1 for no match. */
function plainRank({ name, keywords }, query) {
  const typed = plain(query);
  const texts = [name, ...keywords].map(plain);
  const tests = [
    texts[0] === typed,
    texts.some(text => text.startsWith(typed)),
    texts.some(text => text.includes(typed)),
  ];
  return tests.indexOf(true);
}

const WORDS = "Ward Eye ENT Entrance Dental Café Children's Park Parking Car Main X-Ray Süd the of & 4 4B 42 A".split(
  " "
);
const word = fc.oneof(fc.constantFrom(...WORDS), fc.stringMatching(/^[abéN]{1,5}$/));
const text = fc.array(word, { minLength: 1, maxLength: 3 }).map(words => words.join(" "));
const place = fc.record({ name: text, keywords: fc.array(text, { maxLength: 1 }) });

/** A directory, and a query cut from one of its names. */
const cases = fc
  .tuple(fc.uniqueArray(place, { minLength: 15, maxLength: 25, selector: ({ name }) => name }), fc.nat(3), fc.nat(12))
  .map(([places, start, length]) => ({ places, query: places[0].name.slice(start, start + 2 + length).trim() }))
  .filter(({ query }) => query.length >= 2);

test("all that the plain rule finds is found, and only a place that the query means may jump its order", () => {
  fc.assert(
    fc.property(cases, ({ places, query }) => {
      const { groups, terms } = ask(query, directoryOf(places));
      const ranksOf = some => some.map(each => plainRank(each, query)).filter(rank => rank >= 0);
      const found = groups.places.filter(({ kind }) => kind === "place");
      const ranks = ranksOf(found.map(({ item }) => item));
      expect(ranks.toSorted()).toEqual(ranksOf(places).sort());

      // Another name may come ahead of a prefix, but never of an exact name.
      expect(ranks.map(Math.sign)).toEqual(ranks.map(Math.sign).sort());
      const isMeant = entry => terms.some(({ matches }) => matches.get(entry)?.isMeant);
      const others = ranksOf(found.filter(entry => !isMeant(entry)).map(({ item }) => item));
      expect(others).toEqual(others.toSorted());
    }),
    { seed: 5, numRuns: 400 }
  );
});

test("any text at all can be searched for, and its results explained", () => {
  const query = fc.array(fc.oneof(word, fc.string({ unit: "binary", maxLength: 4 }))).map(parts => parts.join(" "));
  fc.assert(
    fc.property(query, typed => {
      const results = ask(typed);
      for (const entry of results.groups.places) {
        expect(
          markedParts(results, entry.name)
            .map(part => part.text)
            .join("")
        ).toBe(entry.name);
        expect(reasonFor(results, entry)?.words).not.toBe("");
      }
    }),
    { seed: 5, numRuns: 300 }
  );
});
