import { expect } from "@playwright/test";
import type { Locator, Page } from "@playwright/test";

const DOWN_MS = 50;
/** Longer than any double tap. */
const AIM_MS = 400;

interface Point {
  x: number;
  y: number;
}

export async function centreOf(target: Locator): Promise<Point> {
  await target.click({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error("Nothing to tap");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

const painted = (page: Page) =>
  page.evaluate("new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))");

/**
 * Real touches, each landing on what the one before left on the screen. They carry their own
 * times, `apartMs` from one to the next, so that a busy machine does not slow the finger.
 */
export async function tapInTurn(page: Page, points: Point[], apartMs: number): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await page.waitForTimeout(AIM_MS);
  const start = Date.now();
  for (const [index, point] of points.entries()) {
    const landsAt = start + index * apartMs;
    await page.waitForTimeout(Math.max(0, landsAt + DOWN_MS - Date.now()));
    await devtools.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [point],
      timestamp: landsAt / 1000,
    });
    await devtools.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
      timestamp: (landsAt + DOWN_MS) / 1000,
    });
    await painted(page);
  }
  await devtools.detach();
}

/** The second touch lands a little off the first, as a finger's does. */
export async function doubleTap(target: Locator, { presses = 1 } = {}): Promise<void> {
  const page = target.page();
  const first = await centreOf(target);
  const pressed = await page.evaluateHandle(() => {
    const names: string[] = [];
    const note = (click: Event) => names.push((click.target as Element).textContent);
    document.addEventListener("click", note, true);
    return names;
  });
  await tapInTurn(page, [first, { x: first.x + 4, y: first.y - 5 }], 180);
  expect(await pressed.jsonValue(), `What ${String(target)} pressed`).toHaveLength(presses);
}
