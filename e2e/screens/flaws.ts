import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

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
  // Legacy mode saves opening a second tab for every audit. It only matters to pages with frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  if (await page.getByRole("dialog").count()) axe.include("[role=dialog]");
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary ?? ""}`,
      ),
    );
}
