import { oncePer } from "../content/oncePer.js";
import { describeEntry, entriesOf, floorWords } from "./entries.js";
import { FIELDS } from "./fields.js";
import { fileServices } from "./fileServices.js";
import { knowledge } from "./knowledge.js";
import { addTo, newLexicon } from "./lexicon.js";
import { isCodeKey } from "./wordKey.js";
import { fold } from "./words.js";

// A label is one text in one field, read once however many entries bear it. A posting is a label with the words in it
// that matter, one bit for each. A label's words are `telling`, as Eye is, or `minor`, as Clinic and its `codes` are.
// Its `idioms` are those that name a service only together, and its `services` are all that it names.

function fileWords(index, label, { general, joining }) {
  label.keys.forEach((key, position) => {
    const bits = 1 << position;
    addTo(index.byKey, key, { label, bits });
    if (joining.has(key)) return;
    const isCode = isCodeKey(key);
    if (isCode) label.codes |= bits;
    if (isCode || general.has(key)) label.minor |= bits;
    else label.telling |= bits;
  });
}

function newLabel(index, field, text) {
  const keys = index.campus.learn(field === FIELDS.floor ? floorWords(text) : text);
  const label = {
    field,
    text,
    keys,
    folded: field.own ? fold(text) : null,
    entries: [],
    telling: 0,
    minor: 0,
    codes: 0,
    idioms: 0,
    services: [],
    audience: null,
  };
  if (field !== FIELDS.access) fileWords(index, label, knowledge());
  fileServices(index, label);
  if (field === FIELDS.name && keys.length > 1) addTo(index.namesByLetter, keys[0][0], label);
  if (field.own) index.ownLabels.push(label);
  return label;
}

/**
 * The content made ready for search, at first use.
 *
 * @example searchIndex(content).byKey.get("eye")[0].label.entries[0].id // "eye"
 */
export const searchIndex = oncePer(content => {
  const campus = newLexicon(knowledge().lexicon);
  const index = {
    campus,
    campusNameKeys: campus.learn(content.campusName),
    ownLabels: [],
    byKey: new Map(),
    namesByLetter: new Map(),
    byService: new Map(),
    byEverydayWord: new Map(),
    facts: new Map(),
    urgentLines: entriesOf(content).filter(({ kind, item }) => kind === "contact" && item.urgent),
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
