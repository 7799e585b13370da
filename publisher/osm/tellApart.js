import { flatGround } from "../../core/geometry/flatGround.js";
import { groupBy } from "./groupBy.js";

const FOUR_WINDS = ["north", "east", "south", "west"];
const EIGHT_WINDS = ["north", "north-east", "east", "south-east", "south", "south-west", "west", "north-west"];
const SAME_SPOT_METRES = 2;

const compassHints = winds => group => {
  const mean = key => group.reduce((sum, item) => sum + item[key], 0) / group.length;
  const ground = flatGround({ lat: mean("lat"), lng: mean("lng") });
  return group.map(({ lat, lng }) => {
    const [east, south] = ground.toMetres(lat, lng);
    const turns = Math.atan2(east, -south) / (2 * Math.PI);
    return Math.hypot(east, south) < SAME_SPOT_METRES ? "" : winds.at(Math.round(turns * winds.length));
  });
};

function byCompass(group) {
  const plain = compassHints(FOUR_WINDS)(group);
  return new Set(plain).size === group.length ? plain : compassHints(EIGHT_WINDS)(group);
}

/** "1 of 2" cannot be taken for a number on a sign. */
const byCount = group => group.map((_, index) => `${index + 1} of ${group.length}`);

function addHints(group, [hintsFor, ...later], hints) {
  if (group.length < 2) return;
  const words = new Map(hintsFor(group).map((word, index) => [group[index], word || ""]));
  const parts = groupBy(group, item => [words.get(item)]);
  for (const [word, part] of parts) {
    if (word && parts.size > 1) part.forEach(item => hints.get(item).push(word));
    addHints(part, later, hints);
  }
}

/**
 * Adds to each shared name what sets its bearer apart: whichever of `traits` differ, and then where it lies.
 *
 * @example tellApart(toilets, [place => place.floor])[0].name // "Toilets (Ground)"
 */
export function tellApart(items, traits = []) {
  const hints = new Map(items.map(item => [item, []]));
  const ways = [...traits.map(trait => group => group.map(trait)), byCompass, byCount];
  for (const group of groupBy(items, item => [item.name.toLowerCase()]).values()) addHints(group, ways, hints);
  return [...hints].map(([item, words]) =>
    words.length ? { ...item, name: `${item.name} (${words.join(", ")})` } : item
  );
}
