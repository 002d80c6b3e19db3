import type { Page } from "@playwright/test";
import { button, field } from "../support/controls";

export async function write(page: Page, text: string) {
  await field(page, "Mensagem").fill(text);
  await button(page, "Enviar").click();
}
