import type { Page } from "@playwright/test";
import axe from "axe-core";

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** Runs in the page. Scroll views clip what is too wide, so the page's own width shows nothing. */
function findVisibleFlaws(): string[] {
  const scrollsSideways = (node: Element | null): boolean =>
    !!node &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  const flaws: string[] = [];
  const width = document.documentElement.clientWidth;
  for (const node of document.querySelectorAll<HTMLElement>("div[dir], h1, input, [role]")) {
    if (!node.checkVisibility() || node.closest("[aria-hidden=true]")) continue;
    const name = `"${(node.ariaLabel ?? node.textContent).slice(0, 60)}"`;
    const { left, right } = node.getBoundingClientRect();
    if ((left < -1 || right > width + 1) && !scrollsSideways(node)) {
      flaws.push(`${name} runs off the side`);
    }
  }
  const raw = /\{\{\w+\}\}|\bundefined\b|\bNaN\b|\[object |\b[a-z]+(\.[a-z]\w+){2,}\b(?![@/])/;
  const leak = raw.exec(document.body.innerText.replace(/\S*(@|:\/\/|gov\.bcb)\S*/g, ""));
  return leak ? [...flaws, `"${leak[0]}" shows as it is in the code`] : flaws;
}

/** What runs off the side, and text that was never put into words. */
export const visibleFlaws = (page: Page) => page.evaluate(findVisibleFlaws);

/** Serious and critical axe findings, in the topmost sheet or question if one is open. */
export async function accessFlaws(page: Page): Promise<string[]> {
  // Loading axe costs more than most audits, so a page does it once.
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const scope = (await page.getByRole("dialog").count()) ? "[role=dialog]" : null;
  const violations = await page.evaluate(
    async (within) =>
      (await window.axe.run(within ?? document, { resultTypes: ["violations"] })).violations,
    scope,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary ?? ""}`,
      ),
    );
}
