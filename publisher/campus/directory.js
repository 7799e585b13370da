import { bareName, didYouMean, nearestName } from "../tables/names.js";
import { quoted } from "./problems.js";

/** Finding the nearest name reads every name, so only this many mistakes get one, and the cost stays linear. */
const MOST_SUGGESTIONS = 100;

const folded = name => name.normalize("NFC").toLowerCase().replace(/[‘’]/g, "'");

/** The things of one kind that a cell may name: buildings, places, doors, files. */
export class Directory {
  #exact = new Map();
  #loose = new Map();
  #hints = new Map();
  #suggested = new Map();
  #hintNames;

  /** When the directory is not `whole`, a name that it lacks is not blamed: the cause has its own error. */
  constructor({ noun, cure, whole = true, loosen = name => name }) {
    Object.assign(this, { noun, cure, whole, loosen });
  }

  /** Lists an item under the names that find it. A mistake that is near its `label` is pointed to its first name. */
  add(item, names, label) {
    const file = (index, name) => index.set(name, (index.get(name) ?? new Set()).add(item));
    const given = names.filter(Boolean);
    for (const name of given) {
      file(this.#exact, name);
      file(this.#loose, this.loosen(folded(name)));
      this.#hints.set(name, name);
    }
    if (label && given.length && !this.#hints.has(label)) this.#hints.set(label, given[0]);
  }

  #named(name) {
    return this.#exact.get(name) ?? this.#loose.get(this.loosen(folded(name)));
  }

  has(name) {
    return Boolean(name && this.#named(name));
  }

  #suggest(name) {
    if (!this.#suggested.has(name) && this.#suggested.size < MOST_SUGGESTIONS) {
      this.#hintNames ??= [[...this.#hints.keys()], [...this.#hints.keys()].map(bareName)];
      this.#suggested.set(name, this.#hints.get(nearestName(name, ...this.#hintNames)));
    }
    return this.#suggested.get(name);
  }

  /** The one item that a cell names. An empty cell gives null, and a mistake is taken down and gives undefined. */
  find(name, origin, column) {
    if (!name) return name;
    const items = this.#named(name);
    if (items?.size === 1) return items.values().next().value;

    if (items) origin.error(column, `${quoted(name)} fits more than one ${this.noun}. Use an id that only one has.`);
    else if (!this.whole) origin.failed = true;
    else
      origin.error(column, `There is no ${this.noun} ${quoted(name)}.${didYouMean(this.#suggest(name))} ${this.cure}`);
    return undefined;
  }

  /** The items that a cell's list names. */
  findAll(names, origin, column) {
    return [...new Set((names ?? []).flatMap(name => this.find(name, origin, column) ?? []))];
  }
}
