import { FIELDS } from "./fields.js";
import { knowledge, LONGEST_PHRASE } from "./knowledge.js";
import { addTo } from "./lexicon.js";

/** The longest name wins, so Eye Casualty is filed as that and not as an eye clinic and an emergency department. */
function nameAt(keys, from, { names, silent }) {
  let longest = null;
  for (let last = from, phrase = ""; last < keys.length && last < from + LONGEST_PHRASE; last++) {
    if (silent.has(keys[last])) continue;
    phrase += keys[last];
    if (names.has(phrase)) longest = { phrase, to: last + 1 };
  }
  return longest;
}

function file(index, service, posting) {
  addTo(index.byService, service, posting);
  if (service.section === "audience" && !posting.label.keys.includes("adult")) posting.label.audience = service;
}

function fileAsEverydayWord(index, label, { senses, silent }) {
  const phrase = label.keys.filter(key => !silent.has(key)).join("");
  senses.get(phrase)?.forEach(sense => addTo(index.byEverydayWord, sense.service, { label, bits: 0, sense }));
}

/**
 * Files a label under each service that it names, and under those that they are part of. A name that is just an
 * everyday word for a service, as Asthma Clinic is, is filed apart as a last resort.
 *
 * @example fileServices(index, heartFailureClinic) // index.byService now has it for heart failure and for cardiology
 */
export function fileServices(index, label) {
  const known = knowledge();
  const { keys } = label;
  let specialityEnd = -1;
  for (let from = 0; from < keys.length; from++) {
    if (known.silent.has(keys[from])) continue;
    const name = nameAt(keys, from, known);
    if (!name || (from === specialityEnd && known.withSorts.has(name.phrase))) continue;

    const bits = (1 << name.to) - (1 << from);
    if (name.to - from > 1) label.idioms |= bits;
    for (const sense of known.names.get(name.phrase)) {
      // Toilets that list "Baby changing" offer it, but those that list "Lift" are not the lift.
      if (label.field === FIELDS.access && sense.service.section !== "amenity") continue;
      label.services.push(sense.service);
      file(index, sense.service, { label, bits, sense });
      sense.service.partOf.forEach(wider => file(index, wider, { label, bits: 0, sense }));
      if (sense.service.isClinical) specialityEnd = name.to;
    }
    from = name.to - 1;
  }
  if (label.services.length === 0 && label.field === FIELDS.name) fileAsEverydayWord(index, label, known);
}
