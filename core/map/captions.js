import { oncePer } from "../content/oncePer.js";
import { boxOf } from "./boxes.js";
import { MARGIN } from "./framing.js";

const CLEARANCE = 2;

/** While the campus is no wider than a phone, words that stuck out beyond it would be cut off by the screen's edge. */
const PHONE_WIDTH = 400;

const campusBox = oncePer(sheet => boxOf(sheet.campus));

function staysOnScreen({ sheet, scale }, mark, width) {
  const [left, right] = [campusBox(sheet).minX * scale, campusBox(sheet).maxX * scale];
  const isWithin = (x, half) => x - half >= left - MARGIN && x + half <= right + MARGIN;
  return ({ x }) => right - left > PHONE_WIDTH || !isWithin(mark.x, 0) || isWithin(x, width / 2);
}

/**
 * Writes words beside a mark, if there is room: below it, or else above it or to one side. Tapping them is tapping the
 * mark. A chosen pin's words go on a plate, so that it stands out from any crowd.
 *
 * @example putCaption(board, pin, "Café", 13).lines // ["Café"]
 */
export function putCaption(board, mark, text, fontSize) {
  const { key, x, y, category, forStaff, opens } = mark;
  const bare = board.words(text, fontSize);
  const words = mark.chosen ? { ...bare, kind: "plate", width: bare.width + 14, height: bare.height + 10 } : bare;
  const down = (mark.height + words.height) / 2 + CLEARANCE;
  const across = (mark.width + words.width) / 2 + CLEARANCE;
  const slide = Math.max(0, words.width - mark.width) / 2;
  const overAndUnder = right => [down, -down].map(by => [right, by]);
  const sides = [...overAndUnder(0), [across, 0], [-across, 0], ...overAndUnder(slide), ...overAndUnder(-slide)];

  const caption = { key: `caption ${key}`, kind: "words", x, y, category, forStaff, opens, ...words };
  const placed = board.put(caption, sides, staysOnScreen(board, mark, words.width));
  return placed ?? (mark.chosen ? board.put(caption, sides) : null);
}
