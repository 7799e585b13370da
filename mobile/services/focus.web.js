import { answerKey } from "./keys.web.js";

const CONTROLS = '[tabindex="0"]';

const isUsable = element => element.checkVisibility() && !element.disabled;

export function moveFocus(element) {
  if (!element.hasAttribute("tabindex")) element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

export const isTyping = () => document.activeElement.matches("input, textarea") && isUsable(document.activeElement);

/** Browsers read out live regions by themselves. */
export function announce() {}

/** A scroller's onLayout. Keys scroll what holds the focus, so one that holds only words must take the focus itself. */
export function letKeysScroll({ nativeEvent: { target } }) {
  if (!target.querySelector(CONTROLS) && target.scrollHeight > target.clientHeight) target.tabIndex = 0;
}

/** The first control from a place on, or else the last before it, in the same screen. */
function controlNear(place) {
  const controls = [...(place.startContainer.closest("main")?.querySelectorAll(CONTROLS) ?? [])];
  return controls.find(each => place.comparePoint(each, 0) >= 0 && isUsable(each)) ?? controls.findLast(isUsable);
}

/** Keeps the focus in sight, and passes it on when what holds it is removed or disabled. Gives a way to stop. */
export function watchFocus() {
  // A range keeps its place when the element beside it goes.
  const placeInScreen = document.createRange();
  placeInScreen.setStart(document.body, 0);
  let holder = null;

  function note({ target }) {
    holder = target;
    if (target.closest("main")) placeInScreen.selectNode(target);
    if (target.matches(":focus-visible")) target.scrollIntoView({ block: "nearest", inline: "nearest" });
  }

  const isLost = () => holder && (!holder.isConnected || holder.disabled);
  function passOn() {
    if (!isLost()) return;
    holder = null;
    controlNear(placeInScreen)?.focus({ preventScroll: true });
  }

  // A screen that wants the focus somewhere else moves it in the next frame, so this waits until after that.
  const changes = new MutationObserver(() => isLost() && requestAnimationFrame(() => setTimeout(passOn)));
  changes.observe(document.body, { subtree: true, childList: true, attributeFilter: ["disabled"] });
  const listening = new AbortController();
  document.addEventListener("focusin", note, { signal: listening.signal });
  document.addEventListener("keydown", answerKey, { capture: true, signal: listening.signal });

  return () => {
    changes.disconnect();
    listening.abort();
  };
}
