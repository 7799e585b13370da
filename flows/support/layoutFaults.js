/**
 * Runs in the page, and lists what is cut off, overlaps, is too small or has no room to scroll. What is drawn on the
 * map is left out: it runs off the edges by nature, and has tests of its own.
 */
export function layoutFaults() {
  const [TARGET, BODY_TEXT, LONGEST_CAPTION, ROOM_TO_SCROLL, SLACK] = [48, 17, 16, 120, 1.5];
  /** A word may be broken only when it is wider than this share of the screen. */
  const LONG_WORD = 0.7;

  const boxOf = thing => thing.getBoundingClientRect();
  const nameOf = element => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const lineage = element => (element ? [element, ...lineage(element.parentElement)] : []);
  const scrolls = overflow => ["auto", "scroll"].includes(overflow);

  const shown = [...(document.querySelector("[role=dialog]") ?? document.body).querySelectorAll("*")].filter(
    element =>
      !element.closest('[inert], [aria-label="Campus map"]') &&
      element.checkVisibility({ opacityProperty: true }) &&
      boxOf(element).width > 1
  );
  const controls = shown.filter(element => element.matches("[aria-label][tabindex], input, textarea"));
  const texts = shown.filter(element => [...element.childNodes].some(node => node.data?.trim()));

  /** The box of an element's letters. A font's own box is taller than they are. */
  function inkOf(element) {
    if (controls.includes(element)) return boxOf(element);
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, right, top, bottom } = boxOf(range);
    const spare = parseFloat(getComputedStyle(element).fontSize) / 4;
    // A space may hang past the end of a line.
    return { left, right: right - spare * 1.5, top: top + spare, bottom: bottom - spare };
  }

  function isCut(element, overflow, start, end) {
    const ink = inkOf(element);
    for (const holder of lineage(element)) {
      const rule = getComputedStyle(holder)[overflow];
      if (scrolls(rule)) return false;
      const box = boxOf(holder);
      const confines = rule !== "visible" || controls.includes(holder);
      if (confines && (ink[start] < box[start] - SLACK || ink[end] > box[end] + SLACK)) return true;
    }
    return false;
  }

  const shared = (a, b) => ({
    ...{ left: Math.max(a.left, b.left), right: Math.min(a.right, b.right) },
    ...{ top: Math.max(a.top, b.top), bottom: Math.min(a.bottom, b.bottom) },
  });
  const hasArea = ({ left, right, top, bottom }) => right - left > SLACK && bottom - top > SLACK;

  // An icon is text too, but one may wait behind a row until that is swiped.
  const worded = texts.filter(element => /\w/.test(element.textContent));
  const things = [...new Set([...controls, ...worded])].map(element => ({ element, ink: inkOf(element) }));

  /** Two things in one scroller overlap even when out of sight. Otherwise, only the parts in sight count. */
  function overlap(a, b) {
    const both = shared(a.ink, b.ink);
    if (!hasArea(both) || a.element.contains(b.element) || b.element.contains(a.element)) return false;
    const clippers = [...lineage(a.element), ...lineage(b.element)].filter(
      holder =>
        getComputedStyle(holder).overflowY !== "visible" && holder.contains(a.element) !== holder.contains(b.element)
    );
    return hasArea(clippers.map(boxOf).reduce(shared, both));
  }

  function brokenWords(node) {
    return [...(node.data ?? "").matchAll(/(?<!\S)\p{L}+/gu)].filter(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const parts = [...range.getClientRects()].filter(part => part.width > 0);
      const width = parts.reduce((sum, part) => sum + part.width, 0);
      const isWhole = index > 0 || !node.previousSibling;
      return isWhole && parts.length > 1 && width < LONG_WORD * Math.min(innerWidth, innerHeight);
    });
  }

  const isSmallTarget = element => Math.min(boxOf(element).width, boxOf(element).height) < TARGET - 0.1;
  const isSmallPrint = element =>
    parseFloat(getComputedStyle(element).fontSize) < BODY_TEXT && element.textContent.length > LONGEST_CAPTION;
  const isSlit = element =>
    scrolls(getComputedStyle(element).overflowY) &&
    element.clientHeight < Math.min(ROOM_TO_SCROLL, element.scrollHeight);
  const isCutOff = element =>
    isCut(element, "overflowX", "left", "right") || isCut(element, "overflowY", "top", "bottom");

  return [
    ...[...controls, ...texts].filter(isCutOff).map(element => `${nameOf(element)} is cut off`),
    ...things.flatMap((a, index) =>
      things
        .slice(index + 1)
        .filter(b => overlap(a, b))
        .map(b => `${nameOf(a.element)} overlaps ${nameOf(b.element)}`)
    ),
    ...texts
      .filter(element => element.tagName !== "SPAN")
      .flatMap(element => [...element.childNodes].flatMap(brokenWords))
      .map(([word]) => `"${word}" is broken`),
    ...controls.filter(isSmallTarget).map(element => `${nameOf(element)} is too small to tap`),
    ...texts.filter(isSmallPrint).map(element => `${nameOf(element)} is too small to read`),
    ...shown.filter(isSlit).map(element => `${nameOf(element)} has no room to scroll`),
  ];
}
