import type { Page } from "@playwright/test";
import { button, field, tab } from "../support/controls";
import type { Stage } from "../support/stage";

export async function askForCode(page: Page, contact: string): Promise<void> {
  const byMail = contact.includes("@");
  if (byMail) await tab(page, "E-mail").click();
  await field(page, byMail ? "Seu e-mail" : "Seu celular").fill(contact);
  await button(page, "Receber código").click();
}

export async function signIn(page: Page, stage: Stage, contact: string): Promise<void> {
  await askForCode(page, contact);
  await field(page, "Código").waitFor();
  await field(page, "Código").fill(stage.lastCode(contact));
}

export async function introduce(page: Page, name: string): Promise<void> {
  await field(page, "Nome").fill(name);
  await button(page, "Continuar").click();
}

export async function chooseFromMenu(page: Page, option: RegExp): Promise<void> {
  await button(page, "Opções do grupo").click();
  await button(page, option).click();
}
