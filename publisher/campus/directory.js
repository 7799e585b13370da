import { bareName, didYouMean, nearestName } from "../tables/names.js";
import { quoted } from "./problems.js";

/** Finding the nearest name reads every name, so only this many mistakes get one, and the cost stays linear. */
const MOST_SUGGESTIONS = 100;

/** A list with more mistakes than this is one mistake: the wrong thing was pasted. */
const MOST_IN_A_LIST = 10;

const folded = name => name.normalize("NFKC").toLowerCase().replace(/[‘’]/g, "'");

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

  /** Lists an item under the names that find it. */
  add(item, names) {
    const file = (index, name) => index.set(name, (index.get(name) ?? new Set()).add(item));
    for (const name of names.filter(Boolean)) {
      file(this.#exact, name);
      file(this.#loose, this.loosen(folded(name)));
      this.#hints.set(name, name);
    }
  }

  /** Lists an item that only its id finds; its name leads to a hint. A repeated id has had its error already. */
  addById(item, { id, name } = item) {
    if (!id || this.has(id)) return;
    this.add(item, [id]);
    if (name && !this.#hints.has(name)) this.#hints.set(name, id);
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
    let mistakes = 0;
    const looked = (names ?? []).filter(name => this.has(name) || ++mistakes <= MOST_IN_A_LIST);
    return [...new Set(looked.flatMap(name => this.find(name, origin, column) ?? []))];
  }
}
