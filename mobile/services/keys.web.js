const PRESSED_BY = new Map([
  [" ", "[role=checkbox], [role=radio], [role=switch], [role=tab]"],
  ["Enter", "[role=link]"],
]);

/** Arrows move within these. One that is a grid says how wide it is. */
const GROUPS = "[role=radiogroup], [role=tablist], [data-columns]";

function neighbour(control, key) {
  const group = control.closest(GROUPS);
  const columns = Number(group?.dataset.columns ?? 1);
  const step = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -columns, ArrowDown: columns }[key];
  if (!group || !step) return null;
  const members = [...group.querySelectorAll("[tabindex]")];
  return members[members.indexOf(control) + step] ?? control;
}

/** Gives controls the keys that their roles promise. react-native-web does so for buttons alone. */
export function answerKey(event) {
  const { key, target } = event;
  if (event.altKey || event.ctrlKey || event.metaKey) return;
  const presses = PRESSED_BY.has(key) && target.matches(PRESSED_BY.get(key));
  const next = neighbour(target, key);

  if (presses || next) event.preventDefault();
  if (presses && !event.repeat) target.click();
  next?.focus();
  if (next?.matches("[role=radio][aria-checked=false]")) next.click();
}
