import type { Page } from "@playwright/test";

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole("tab", { name: new RegExp(name) }).click();

export async function write(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Mensagem" }).fill(text);
  await button(page, "Enviar").click();
}
