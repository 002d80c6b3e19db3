import { expect } from "@playwright/test";

/** The little that these tests ask of a browser which Playwright cannot drive. */
export interface Driver {
  goto(url: string): Promise<unknown>;
  reload(): Promise<unknown>;
  evaluate(expression: string): Promise<unknown>;
  /** A real click, at this point of the window. */
  click(x: number, y: number): Promise<unknown>;
  /** Real keys, into whatever has the focus. */
  type(text: string): Promise<unknown>;
  close(): Promise<unknown>;
}

/** Longer than the app takes a second tap for the tail of a double one. */
const STILL_MS = 500;

/** Runs in the page: the middle of the control by this name, if it is enabled and uncovered. */
function middleOf(name: string): [number, number] | null {
  for (const control of document.querySelectorAll<HTMLElement>(
    "input, button, [role=button], [role=tab]",
  )) {
    const label = control.getAttribute("aria-label") ?? control.innerText.trim();
    if (label !== name && !label.startsWith(`${name},`)) continue;
    if (control.getAttribute("aria-disabled") === "true") continue;
    control.scrollIntoView({ block: "nearest" });
    const { x, y, width, height } = control.getBoundingClientRect();
    const middle: [number, number] = [Math.round(x + width / 2), Math.round(y + height / 2)];
    if (control.contains(document.elementFromPoint(...middle))) return middle;
  }
  return null;
}

/** A person's steps, each of which waits for the page as Playwright's do. */
export function tabOf(driver: Driver) {
  const text = () => driver.evaluate("document.body.innerText");

  async function tap(name: string): Promise<void> {
    const locate = () => driver.evaluate(`(${String(middleOf)})(${JSON.stringify(name)})`);
    let middle: unknown = null;
    await expect(async () => {
      const before = middle;
      middle = await locate();
      expect(middle, `"${name}" is not on the page:\n${String(await text())}`).not.toBeNull();
      expect(middle, `"${name}" keeps moving`).toEqual(before);
    }).toPass({ intervals: [STILL_MS], timeout: 30_000 });
    const [x, y] = middle as [number, number];
    await driver.click(x, y);
  }

  return {
    ...driver,
    text,
    tap,
    async fill(label: string, value: string): Promise<void> {
      await tap(label);
      await driver.type(value);
    },
    shows: (words: string) => expect.poll(text, { timeout: 30_000 }).toContain(words),
  };
}
