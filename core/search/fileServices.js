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

/**
 * Files a label under each service that it names, and under those that they are part of. One that is just an everyday
 * word for a service, as Asthma Clinic is, is filed apart as a last resort.
 *
 * @example fileServices(index, heartFailureClinic) // index.byService now has it for heart failure and for cardiology
 */
export function fileServices(index, label) {
  const known = knowledge();
  const { keys } = label;
  let whole = "";
  let specialityEnd = -1;
  for (let from = 0; from < keys.length; from++) {
    if (known.silent.has(keys[from])) continue;
    const name = nameAt(keys, from, known);
    whole += name?.phrase ?? keys[from];
    if (!name || (from === specialityEnd && known.withSorts.has(name.phrase))) continue;

    const bits = (1 << name.to) - (1 << from);
    if (name.to - from > 1) label.idioms |= bits;
    for (const sense of known.names.get(name.phrase)) {
      file(index, sense.service, { label, bits, sense });
      sense.service.partOf.forEach(wider => file(index, wider, { label, bits: 0, sense }));
      if (sense.service.isClinical) specialityEnd = name.to;
    }
    from = name.to - 1;
  }
  if (!label.field.own || known.names.has(whole)) return;
  known.senses.get(whole)?.forEach(sense => addTo(index.byEverydayWord, sense.service, { label, bits: 0, sense }));
}
