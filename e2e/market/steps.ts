import type { Page } from "@playwright/test";
import { clipboard } from "../support/controls";
import { expect } from "../support/fixtures";

/** Does each in turn, and gives how many there were. A filled field is one tap. */
export async function taps(...steps: (() => Promise<unknown>)[]): Promise<number> {
  for (const step of steps) await step();
  return steps.length;
}

/** What was just shared, which a browser with no share sheet copies. */
export async function shared(page: Page, path: string) {
  await expect.poll(() => clipboard(page)).toContain(path);
  const text = (await clipboard(page)).replaceAll("\u00a0", " ");
  return { text, link: /http\S+$/.exec(text)?.[0] ?? "" };
}

export const NO_SCRIPTS = { javaScriptEnabled: false };
