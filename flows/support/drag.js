const STEPS = 15;

async function travel(page, from, to, moveTo) {
  for (let step = 1; step <= STEPS; step++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await moveTo({ x: from.x + ((to.x - from.x) * step) / STEPS, y: from.y + ((to.y - from.y) * step) / STEPS });
  }
  await page.waitForTimeout(300);
}

/** Real drags from one { x, y } to another, a frame a step, coming to rest before the release. */
export const dragBy = {
  async mouse(page, from, to) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await travel(page, from, to, ({ x, y }) => page.mouse.move(x, y));
    await page.mouse.up();
  },

  async touch(page, from, to) {
    const session = await page.context().newCDPSession(page);
    const send = (type, ...touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
    await send("touchStart", from);
    await travel(page, from, to, point => send("touchMove", point));
    await send("touchEnd");
  },
};
