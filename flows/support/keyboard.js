import assert from "node:assert/strict";
import { setTimeout } from "node:timers/promises";

const MOST_TAB_STOPS = 60;
const PATIENCE = 5000;

/** Runs in the page: the name of what has the focus, and what keeps the user from seeing so, if anything. */
function focusNow() {
  const element = document.activeElement;
  if (element === document.body) return { name: "nothing" };

  const { left, right, top, bottom } = element.getBoundingClientRect();
  const showsAt = y => element.contains(document.elementFromPoint((left + right) / 2, y));
  const hasRing = element.role === "searchbox" || parseFloat(getComputedStyle(element).outlineWidth) >= 2;
  const faults = [
    element.closest("[aria-hidden=true]") && "is hidden from screen readers",
    !showsAt((top + bottom) / 2) && "is covered or out of sight",
    !hasRing && "has no ring",
  ];
  return { name: (element.ariaLabel ?? element.textContent).replace(/\s/g, " "), fault: faults.find(Boolean) };
}

const fits = (wanted, name) => (wanted instanceof RegExp ? wanted.test(name) : wanted === name);

/** Someone with a keyboard and nothing else. A name is a text or a pattern. Every stop on their way must be plain to see. */
export function keyboardUser(page) {
  const press = key => page.keyboard.press(key);

  async function reach(wanted, key = "Tab") {
    for (let stops = 0; stops < MOST_TAB_STOPS; stops++) {
      await press(key);
      const { name, fault } = await page.evaluate(focusNow);
      assert.ok(!fault, `${name} has the focus, but ${fault}`);
      if (fits(wanted, name)) return;
    }
    assert.fail(`The keyboard never reaches ${wanted}`);
  }

  async function isAt(wanted) {
    for (const deadline = Date.now() + PATIENCE; ; await setTimeout(30)) {
      const { name } = await page.evaluate(focusNow);
      if (fits(wanted, name)) return;
      assert.ok(Date.now() < deadline, `The focus is on ${name}, and should be on ${wanted}`);
    }
  }

  async function use(wanted, key = "Enter") {
    await reach(wanted);
    await press(key);
  }

  return { press, reach, isAt, use, type: text => page.keyboard.type(text) };
}
