const CLEARANCE = 2;

/**
 * Writes words beside a mark: below it, or else above, to its right or to its left. Tapping them is tapping the mark.
 * Gives null when there is no room.
 *
 * @example putCaption(board, pin, "Café", 13).lines // ["Café"]
 */
export function putCaption(board, mark, text, fontSize, allowed) {
  const { key, x, y, category, opens } = mark;
  const words = board.words(text, fontSize);
  const down = (mark.height + words.height) / 2 + CLEARANCE;
  const across = (mark.width + words.width) / 2 + CLEARANCE;
  const sides = [
    [0, down],
    [0, -down],
    [across, 0],
    [-across, 0],
  ];
  return board.put({ key: `caption ${key}`, kind: "words", x, y, category, opens, ...words }, sides, allowed);
}
