const NAMED_LEVELS = new Map([
  ["g", 0],
  ["ground", 0],
  ["eg", 0],
  ["lg", -1],
  ["lower ground", -1],
  ["basement", -1],
  ["first", 1],
  ["second", 2],
  ["third", 3],
]);

/**
 * A floor's height in storeys, or null when its name does not say.
 *
 * @example floorLevel("Level 2") // 2
 * @example floorLevel("Mezzanine") // null
 */
export function floorLevel(floor) {
  const bare = floor
    .toLowerCase()
    .replace(/\b(floor|level)\b/g, "")
    .trim();
  const numbered = /^(-?\d+)(st|nd|rd|th)?$/.exec(bare);
  return numbered ? Number(numbered[1]) : (NAMED_LEVELS.get(bare) ?? null);
}

/**
 * A floor as users read it. The sign's own number or letter is kept: floor "0" is not renamed.
 *
 * @example floorLabel("1") // "Floor 1"
 * @example floorLabel("Ground") // "Ground floor"
 */
export function floorLabel(floor) {
  if (/^(-?\d+|[a-z]{1,2}\d?)$/i.test(floor)) return `Floor ${floor}`;
  return /^((lower |upper )?ground|first|second|third|\d+(st|nd|rd|th))$/i.test(floor) ? `${floor} floor` : floor;
}

/**
 * How many storeys a floor is above another, or null when their names do not say. No name is the ground floor.
 *
 * @example storeysAbove("2", "Ground") // 2
 */
export function storeysAbove(floor, other) {
  if (floor.toLowerCase() === other.toLowerCase()) return 0;
  const [level, otherLevel] = [floor, other].map(name => (name ? floorLevel(name) : 0));
  return level === null || otherLevel === null ? null : level - otherLevel;
}
