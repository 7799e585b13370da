import { FIELDS } from "./fields.js";
import { wordKey } from "./wordKey.js";
import { fold, placedWordsOf, spellingsOf } from "./words.js";

function reasonOfLabel({ field, text }) {
  if (field === FIELDS.formerName) return { lead: "Formerly", words: text };
  return field === FIELDS.keyword ? { lead: "Also called", words: text } : null;
}

function reasonOfMatch({ label, sense, step, inNameOnly }) {
  if (label.field === FIELDS.building) return { lead: "In", words: label.text.replace(/^Building [^,]+, /, "") };
  if (label.field === FIELDS.access) return { lead: "Access:", words: label.text };
  if (!sense || inNameOnly || sense.service.section === "audience") return reasonOfLabel(label);
  // An everyday word may be any part of speech, as "hungry" and "pay for parking" are, so it is quoted.
  if (!sense.isName) return { lead: step > 0 || !label.field.own ? "May help with" : "For", words: `“${sense.text}”` };
  if (step > 0) return { lead: "Try here for", words: sense.text };
  return { lead: label.field.own ? "Also called" : "For", words: sense.text };
}

/** The plain rule finds letters in the middle of a word too, where no term looks. */
function reasonInsideWords({ name, item }, query) {
  const holds = text => fold(text).includes(fold(query));
  if (holds(name)) return null;
  const formerName = item.formerNames?.find(holds);
  const text = formerName ?? item.keywords?.find(holds);
  return text ? reasonOfLabel({ field: formerName ? FIELDS.formerName : FIELDS.keyword, text }) : null;
}

/**
 * Why a place was found, or null when its own row makes that plain.
 *
 * @example reasonFor(search(content, "blood test", now), phlebotomy) // { lead: "Also called", words: "blood test" }
 */
export function reasonFor({ query, terms }, entry) {
  if (entry.kind !== "place") return null;
  const matches = terms.filter(term => term.needed && !term.isAddress).flatMap(term => term.matches.get(entry) ?? []);
  const saysMore = reason => reason && reason.words !== entry.name;
  return matches.map(reasonOfMatch).find(saysMore) ?? reasonInsideWords(entry, query);
}

/** Where some folded letters lie in a text, as [start, end]. Folding can change a text's length. */
function spanOf(text, letters) {
  const sources = text.split("").flatMap((letter, position) => Array(fold(letter).length).fill(position));
  const at = fold(text).indexOf(letters);
  return at < 0 ? null : [sources[at], sources[at + letters.length] ?? text.length];
}

function spanInWord({ written, start, end }, words) {
  const key = wordKey(spellingsOf(written)[0]);
  if (words.some(({ keys, guesses }) => keys.includes(key) || guesses.includes(key))) return [start, end];
  // The "car" and the "park" of "carpark".
  const isRunInto = word => key.length > 2 && (word.key.startsWith(key) || word.key.endsWith(key));
  if (words.some(isRunInto)) return [start, end];
  const begun = words.find(word => word.begun.includes(key));
  return begun ? [start, Math.min(end, start + begun.spelling.length)] : null;
}

/**
 * A text cut into the parts that the query matched and the parts between them.
 *
 * @example markedParts(search(content, "pha", now), "Pharmacy")
 * // [{ text: "Pha", marked: true }, { text: "rmacy", marked: false }]
 */
export function markedParts({ query, terms }, text) {
  const words = terms.filter(term => !term.isFiller).flatMap(term => [...term.words, ...term.code]);
  const inWords = placedWordsOf(text).map(word => spanInWord(word, words));
  const spans = inWords.some(Boolean) ? inWords : [spanOf(text, fold(query))];
  const edges = [0, ...spans.filter(Boolean).flat()];
  return edges
    .map((edge, position) => ({ text: text.slice(edge, edges[position + 1]), marked: position % 2 === 1 }))
    .filter(part => part.text);
}

const MOST_QUOTED = 60;

/** @example ignoredText(["St Mary's"]) // "These results leave out “St Mary's”" */
export function ignoredText(ignored) {
  const words = ignored.join("”, “");
  return `These results leave out “${words.length > MOST_QUOTED ? `${words.slice(0, MOST_QUOTED)}…` : words}”`;
}
