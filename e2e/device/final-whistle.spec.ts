import { drawInOrder, nightPath } from "../night/court";
import { button } from "../support/controls";
import { expect, test } from "../support/fixtures";

/** A headless browser has no screen to keep awake, and no speaker or motor to hear. */
function listen() {
  const heard = (window.heard = { locks: [], seconds: [], buzzes: [] });
  navigator.wakeLock.request = async () => {
    const lock = { released: false, release: async () => void (lock.released = true) };
    heard.locks.push(lock);
    return lock;
  };
  navigator.vibrate = (pattern) => heard.buzzes.push(pattern);
  AudioBufferSourceNode.prototype.start = function () {
    heard.seconds.push(this.buffer.duration);
  };
}

test("the live match stays awake after a switch away, and ends with a whistle", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 10 });
  await drawInOrder(fc, 2);
  const page = await open(fc.p(1), "about:blank");
  await page.addInitScript(listen);
  await page.goto(nightPath(fc, "live"));
  await button(page, "Começar partida").click();
  const awake = () => page.evaluate("heard.locks.filter(({ released }) => !released).length");
  await expect.poll(awake).toBe(1);

  await page.evaluate("heard.locks.forEach((lock) => lock.release())");
  await page.evaluate(`document.dispatchEvent(new Event("visibilitychange"))`);
  await expect.poll(awake).toBe(1);

  await page.evaluate("{ const { now } = Date; Date.now = () => now() + 3_600_000; }");
  await expect.poll(() => page.evaluate("heard.seconds.map(Math.round)")).toEqual([2]);
  expect(await page.evaluate("heard.buzzes")).toEqual([[600, 200, 600, 200, 1400]]);
});
