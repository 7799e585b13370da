import { oncePer } from "../content/oncePer.js";
import { describeEntry, entriesOf, floorWords } from "./entries.js";
import { FIELDS } from "./fields.js";
import { knowledge, LONGEST_PHRASE } from "./knowledge.js";
import { addTo, newLexicon } from "./lexicon.js";
import { isNumber } from "./wordKey.js";
import { fold } from "./words.js";

// A label is one text in one field, read once however many entries bear it. A posting is a label with the words in it
// that matter, one bit for each. A label's words are `telling`, as Eye is, or `minor`, as Clinic and its `codes` are.
// Its `idioms` are those that name a service only together.

const FEWEST_INITIALS = 3;

function fileWords(index, label, keys) {
  const { general, joining } = knowledge();
  let initials = "";
  keys.forEach((key, position) => {
    const bits = 1 << position;
    addTo(index.byKey, key, { label, bits });
    if (joining.has(key)) return;
    initials += key[0];
    const isCode = key.length === 1 || isNumber(key);
    if (isCode) label.codes |= bits;
    if (isCode || general.has(key)) label.minor |= bits;
    else label.telling |= bits;
  });
  if (label.field === FIELDS.name && initials.length >= FEWEST_INITIALS) {
    addTo(index.byInitials, initials, { label, bits: label.telling | label.minor });
  }
}

const isName = sense => sense.isName;

/** The longest name wins, so Eye Casualty is filed as that and not as an eye clinic and an emergency department. */
function fileServices(index, label, keys) {
  const { senses, silent } = knowledge();
  for (let from = 0, to = 1; from < keys.length; from = to++) {
    if (silent.has(keys[from])) continue;
    let longest = null;
    for (let last = from, phrase = ""; last < keys.length && last < from + LONGEST_PHRASE; last++) {
      if (silent.has(keys[last])) continue;
      phrase += keys[last];
      if (!senses.get(phrase)?.some(isName)) continue;
      longest = phrase;
      to = last + 1;
    }
    if (!longest) continue;
    const bits = (1 << to) - (1 << from);
    if (to - from > 1) label.idioms |= bits;
    for (const sense of senses.get(longest).filter(isName)) {
      addTo(index.byService, sense.service, { label, bits, sense });
      if (sense.service.section === "audience") label.audience = sense.service;
    }
  }
}

function newLabel(index, field, text) {
  const label = {
    field,
    text,
    folded: fold(text),
    entries: [],
    telling: 0,
    minor: 0,
    codes: 0,
    idioms: 0,
    audience: null,
  };
  const keys = index.campus.learn(field === FIELDS.floor ? floorWords(text) : text);
  fileWords(index, label, keys);
  fileServices(index, label, keys);
  if (keys.includes("adult")) label.audience = null;
  if (field.own) index.ownLabels.push(label);
  return label;
}

/**
 * The content made ready for search, at first use.
 *
 * @example searchIndex(content).byKey.get("eye")[0].label.entries[0].id // "eye"
 */
export const searchIndex = oncePer(content => {
  const campus = newLexicon();
  const index = {
    campus,
    campusNameKeys: campus.learn(content.campusName),
    ownLabels: [],
    byKey: new Map(),
    byInitials: new Map(),
    byService: new Map(),
    facts: new Map(),
  };
  const labels = Object.fromEntries(Object.keys(FIELDS).map(field => [field, new Map()]));

  entriesOf(content).forEach((entry, position) => {
    const facts = { position, name: null, audience: null };
    function add(field, text) {
      if (!text) return null;
      let label = labels[field].get(text);
      if (!label) labels[field].set(text, (label = newLabel(index, FIELDS[field], text)));
      label.entries.push(entry);
      if (label.audience && field !== "keyword") facts.audience ??= label;
      return label;
    }
    facts.name = add("name", entry.name);
    if (entry.item.staffOnly) add("serves", "Staff only");
    describeEntry(content, entry, add);
    index.facts.set(entry, facts);
  });
  return index;
});
