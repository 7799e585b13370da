// A span is [opens, closes], in minutes from one day's midnight. A night closes past DAY_MINUTES.

/** The minutes that a clock shows in a day. */
export const DAY_MINUTES = 1440;

/** @example overlap([[540, 720]], [[720, 780]]) // false */
export const overlap = (some, others) =>
  some.some(([opens, closes]) => others.some(([from, to]) => opens < to && from < closes));

/**
 * The same time in as few spans as hold it, in order.
 *
 * @example joined([[720, 780], [540, 720]]) // [[540, 780]]
 */
export function joined(spans) {
  const result = [];
  for (const [opens, closes] of [...spans].sort((a, b) => a[0] - b[0])) {
    const last = result.at(-1);
    if (last && opens <= last[1]) last[1] = Math.max(last[1], closes);
    else result.push([opens, closes]);
  }
  return result;
}

/**
 * The spans with a break cut out, or null when the break is not inside one of them.
 *
 * @example withBreak([[540, 1020]], [720, 780]) // [[540, 720], [780, 1020]]
 */
export function withBreak(spans, [from, to]) {
  const index = spans.findIndex(([opens, closes]) => opens < from && to < closes);
  return index < 0 ? null : spans.toSpliced(index, 1, [spans[index][0], from], [to, spans[index][1]]);
}
