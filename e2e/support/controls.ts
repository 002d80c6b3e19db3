import type { Locator, Page } from "@playwright/test";

type Within = Page | Locator;
/** A string must match the whole name. */
type Name = string | RegExp;

const byRole = (role: Parameters<Page["getByRole"]>[0]) => (within: Within, name: Name) =>
  within.getByRole(role, { name, exact: true });

export const button = byRole("button");
export const field = byRole("textbox");
export const radio = byRole("radio");
export const checkbox = byRole("checkbox");
export const toggle = byRole("switch");
export const heading = byRole("heading");
/** A sheet or a question. */
export const dialog = byRole("dialog");

/** By part of its name, which may also hold a badge's count. */
export const tab = (within: Within, name: string) => within.getByRole("tab", { name });

/** Text on the screen in front: the screens behind it stay in the page, hidden. */
export const shown = (within: Within, text: Name) =>
  within.getByText(text).filter({ visible: true });

/** A calendar's day in 2027, such as "13 de maio". */
export const day = (within: Within, date: string) => button(within, new RegExp(`^${date} de 2027`));

export async function pickDate(page: Page, label: string, date: string): Promise<void> {
  await button(page, new RegExp(`^${label}:`)).click();
  await day(dialog(page, label), date).click();
}

/** Answers the question on screen, whose button may be named like the one that raised it. */
export const confirm = (page: Page, question: Name, answer: Name) =>
  button(dialog(page, question), answer).click();

export const closeSheet = (page: Page) => button(page, "Fechar").last().click();

export const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

/** The raw Pix code, which is folded away until it is asked for. */
export async function pixCode(page: Page): Promise<string> {
  await button(page, "Ver o código").click();
  return page.getByTestId("pix-code").innerText();
}
