import { setTimeout as pause } from "node:timers/promises";

const FRAME = 16;

/** Moves real fingers. `fingersAt` gives where they are when a share of the gesture is done. */
async function touch(page, steps, fingersAt) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await send("touchStart", fingersAt(0));
  const sent = [];
  for (let step = 1; step <= steps; step++) {
    // Fingers do not wait for the page to answer.
    await pause(FRAME);
    sent.push(send("touchMove", fingersAt(step / steps)));
  }
  await Promise.all([...sent, send("touchEnd", [])]);
  await session.detach();
}

/** A drag that lets go while still moving. */
export const fling = (page, { x, y }, [right, down], steps = 10) =>
  touch(page, steps, share => [{ x: x + right * share, y: y + down * share }]);

/** Two fingers either side of a point, whose gap changes from one width to another. */
export const pinch = (page, { x, y }, [from, to], steps = 20) =>
  touch(page, steps, share => [-1, 1].map((side, id) => ({ id, x: x + (side * (from + (to - from) * share)) / 2, y })));

/** Waits until nothing on the map has moved or changed for a while. */
export const settled = page =>
  page.getByRole("group", { name: "Campus map" }).evaluate(async map => {
    let changedAt = performance.now();
    const observer = new MutationObserver(() => (changedAt = performance.now()));
    observer.observe(map, { subtree: true, childList: true, attributes: true });
    for (let frames = 0; frames < 10 || performance.now() - changedAt < 400; frames++)
      await new Promise(requestAnimationFrame);
    observer.disconnect();
  });

/** Reloads the page so that `window.rendersWhileTouched` counts React's commits between a touch and its lifting. */
export async function countRenders(page) {
  await page.addInitScript(() => {
    let touched = false;
    for (const type of ["touchstart", "touchend"])
      addEventListener(type, event => (touched = event.touches.length > 0), { capture: true, passive: true });
    addEventListener("pointerup", () => (touched = false), true);

    window.rendersWhileTouched = 0;
    window.renders = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot() {
        window.renders += 1;
        if (touched) window.rendersWhileTouched += 1;
      },
    };
  });
  await page.reload();
  await settled(page);
}
