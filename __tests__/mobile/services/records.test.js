import fc from "fast-check";
import { isFavourite, newFavourite, withFavourite, withoutFavourite } from "../../../core/favourites/favourites.js";
import { rememberPlace } from "../../../core/content/remembered.js";
import { blankSuggestion } from "../../../core/suggestions/suggestions.js";
import { openRecords } from "../../../mobile/services/records.js";
import { storage } from "../../support/device/storage.js";
import { riverside, WEDNESDAY_MORNING } from "../../support/riverside.js";

const content = riverside();
const favourite = index => newFavourite(content, content.places[index], WEDNESDAY_MORNING);
const open = () => openRecords("records");
const stateOf = records => records.store.getState();
const idsIn = favourites => favourites.map(({ placeId }) => placeId);
const setAside = () => [...storage.items].filter(([key]) => key.includes("set-aside")).map(([, json]) => json);

test("a star made while the list cannot be read is added to that list, not put in its place", async () => {
  storage.keep("favourites", withFavourite([], favourite(0)));
  storage.failOn("getItem");
  const records = await open();
  expect(stateOf(records).troubles.favourites).toBe("unread");

  expect(await records.change("favourites", list => withFavourite(list, favourite(1)))).toBe(false);
  expect(idsIn(storage.record("favourites"))).toEqual(["eye"]);

  storage.failOn();
  expect(await records.saveAll()).toBe(true);
  expect(idsIn(storage.record("favourites"))).toEqual(["eye", "bloods"]);
});

test.each([
  ["cut short", '[{"placeId":"eye"', []],
  ["of another shape", '{"placeId":"eye"}', []],
  ["partly readable", JSON.stringify([favourite(0), { placeId: 7 }]), ["eye"]],
])("a record that is %s is set aside whole, once", async (_, json, readable) => {
  storage.items.set("records/favourites", json);
  expect(stateOf(await open()).setAside).toBe(true);
  expect(idsIn(stateOf(await open()).values.favourites)).toEqual(readable);
  expect(setAside()).toEqual([json]);
});

test("a damaged record that cannot be set aside is not overwritten", async () => {
  storage.items.set("records/favourites", "[{");
  storage.before = (call, key) => {
    if (call === "setItem" && key.includes("set-aside")) throw new Error("disk full");
  };
  await (await open()).change("favourites", list => withFavourite(list, favourite(0)));
  expect(storage.items.get("records/favourites")).toBe("[{");
});

test("erasing removes what was set aside too, and nothing that is not the app's", async () => {
  storage.items.set("records/favourites", "[{").set("another/key", "1");
  await (await open()).eraseAll();
  expect([...storage.items.keys()]).toEqual(["another/key"]);
});

test("a change made while erasing does not bring the record back", async () => {
  storage.keep("favourites", withFavourite([], favourite(0)));
  const records = await open();
  await Promise.all([records.eraseAll(), records.change("favourites", list => withFavourite(list, favourite(1)))]);
  expect(idsIn(storage.record("favourites"))).toEqual(["bloods"]);
});

test("under random taps, failures and kills, what was shown as saved is never lost", async () => {
  const CHANGES = {
    favourites: index => list => {
      const one = favourite(index % content.places.length);
      return isFavourite(list, one.placeId) ? withoutFavourite(list, one.placeId) : withFavourite(list, one);
    },
    suggestions: index => list => [...list, blankSuggestion({ id: `s${index}`, at: WEDNESDAY_MORNING })],
    visits: index => list => [
      ...list,
      {
        ...rememberPlace(content, content.places[0]),
        id: `v${index}`,
        day: "2027-01-07",
        minutes: index,
        arrival: "car",
      },
    ],
  };
  const KINDS = Object.keys(CHANGES);
  const event = fc.oneof(
    { weight: 4, arbitrary: fc.record({ tap: fc.constantFrom(...KINDS), index: fc.nat(20) }) },
    { weight: 6, arbitrary: fc.record({ answer: fc.nat(9), fails: fc.constantFrom(false, false, true) }) },
    { weight: 1, arbitrary: fc.record({ kill: fc.constant(true), readsFail: fc.boolean() }) }
  );
  const settle = () => new Promise(setImmediate);

  const neverLost = fc.asyncProperty(fc.array(event, { minLength: 10, maxLength: 40 }), async events => {
    storage.reset();
    let records, calls, history;

    // `history` holds each value that a record should pass through, from the last that the user saw as saved.
    async function start(readsFail) {
      storage.failOn(...(readsFail ? ["getItem"] : []));
      records = await open();
      history = Object.fromEntries(KINDS.map(kind => [kind, [storage.record(kind) ?? []]]));
      records.store.subscribe(({ values, troubles }, before) => {
        for (const kind of KINDS.filter(each => values[each] !== before.values[each] && !troubles[each])) {
          expect(values[kind]).toEqual(history[kind].at(-1));
          history[kind] = history[kind].slice(-1);
        }
      });
      calls = [];
      storage.before = () => new Promise((resolve, reject) => calls.push({ resolve, reject }));
    }

    await start(false);
    for (const { tap, index, answer, fails, kill, readsFail } of events) {
      if (tap) {
        history[tap].push(CHANGES[tap](index)(history[tap].at(-1)));
        records.change(tap, CHANGES[tap](index));
      } else if (kill) {
        KINDS.forEach(kind => expect(history[kind]).toContainEqual(storage.record(kind) ?? []));
        await start(readsFail);
      } else {
        calls.splice(answer % calls.length, 1)[0]?.[fails ? "reject" : "resolve"]();
      }
      await settle();
    }

    storage.failOn();
    calls.forEach(call => call.resolve());
    expect(await records.saveAll()).toBe(true);
    const { values } = stateOf(await open());
    KINDS.forEach(kind => expect(values[kind]).toEqual(history[kind].at(-1)));
  });
  await fc.assert(neverLost, { seed: 4, numRuns: 150 });
});
