import { oncePer } from "../content/oncePer.js";
import { wordKey } from "./wordKey.js";
import { spellingsOf, wordsOf } from "./words.js";

/**
 * The words of a campus, or of the vocabulary. `learn` takes in a text and gives the keys of its words. Keys that
 * an `earlier` lexicon has worked out are not worked out again.
 *
 * @example newLexicon().learn("Operating Theatres") // ["operating", "theater"]
 */
export function newLexicon(earlier) {
  const keyByWritten = new Map();
  const keyBySpelling = new Map();
  const keys = new Set();

  function learnWord(written) {
    const spellings = spellingsOf(written);
    const key = keyBySpelling.get(spellings[0]) ?? earlier?.keyBySpelling.get(spellings[0]) ?? wordKey(spellings[0]);
    spellings.forEach(spelling => keyBySpelling.set(spelling, key));
    keyByWritten.set(written, key);
    keys.add(key);
    return key;
  }

  const keyOf = written => keyByWritten.get(written) ?? learnWord(written);
  return { keyBySpelling, keys, learn: text => wordsOf(text).map(keyOf) };
}

const sortedKeys = oncePer(map => [...map.keys()].sort());

function firstNotBefore(sorted, text) {
  let low = 0;
  for (let high = sorted.length; low < high;) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * What a finished map holds under every text that starts this way.
 *
 * @example startingWith(campus.keyBySpelling, "theat") // ["theater"]
 */
export function startingWith(map, start) {
  const sorted = sortedKeys(map);
  const texts = sorted.slice(firstNotBefore(sorted, start), firstNotBefore(sorted, `${start}\uffff`));
  return texts.map(text => map.get(text));
}

/** @example addTo(labelsByKey, "ward", label) // labelsByKey.get("ward") now ends with label */
export function addTo(lists, key, value) {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}
