import type { Page } from "@playwright/test";
import { expect } from "../support/fixtures";

export const figure = (page: Page, label: string) =>
  page.getByText(label, { exact: true }).locator("..");

/** Each figure by its label, as the screen writes it without the "R$". */
export async function expectFigures(page: Page, figures: Record<string, string>): Promise<void> {
  for (const [label, amount] of Object.entries(figures)) {
    const written = amount.replace(/^-?/, "$&R$$ ");
    await expect(figure(page, label)).toContainText(label + written);
  }
}
