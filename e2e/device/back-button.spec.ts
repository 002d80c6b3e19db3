import { askForCode, introduce } from "../people/steps";
import { button, closeSheet, confirm, dialog, field, tab } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("Back leads from the code to the contact as typed, and only then out of the site", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 1 });
  const page = await open(null, "/health");
  await page.goto(`/j/${fc.inviteCode}`);
  await askForCode(page, "(11) 98888-7777");
  await field(page, "Código").waitFor();
  await page.goBack();
  await expect(field(page, "Seu celular")).toHaveValue("(11) 98888-7777");
  await page.goBack();
  await expect(page).toHaveURL("/health");
});

test("Back closes a sheet on the first page of a visit, and one that was closed costs no press", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 1 });
  const page = await open(fc.p(1), "/health");
  await page.goto(`/g/${fc.groupId}?tab=finance`);
  await button(page, "Adicionar despesa").click();
  await field(page, "Descrição").fill("Bola");
  await page.goBack();
  await button(dialog(page, "Sair sem salvar?"), "Continuar editando").click();
  await page.goBack();
  await confirm(page, "Sair sem salvar?", "Descartar");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page).toHaveURL(/tab=finance/);

  await button(page, "Opções do grupo").click();
  await closeSheet(page);
  await page.goBack({ waitUntil: "commit" });
  await expect(page).toHaveURL("/health");
});

test("after a reload, Back closes a sheet and keeps its screen", async ({ open, quinta }) => {
  const fc = await quinta({ players: 1 });
  const page = await open(fc.p(1));
  await button(page, /Quinta FC/).click();
  await tab(page, "Caixa").click();
  await expect(page).toHaveURL(/tab=finance/);
  await page.reload();
  await button(page, "Opções do grupo").click();
  await page.goBack();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page).toHaveURL(/tab=finance/);
  await expect(button(page, "Adicionar despesa")).toBeVisible();
  await page.goBack();
  await expect(button(page, "Criar grupo")).toBeVisible();
});

test("after a reload, Back asks before a restored form is lost", async ({ open, stage }) => {
  const page = await open({ contact: "ana@example.com" });
  await introduce(page, "Ana Exemplo");
  await button(page, "Criar grupo").click();
  await field(page, /^Nome/).fill("Racha da Vila");
  await expect(page).not.toHaveURL(`${stage.url}/`);
  const form = page.url();
  await page.reload();
  await expect(field(page, /^Nome/)).toHaveValue("Racha da Vila");

  await page.goBack();
  await confirm(page, "Sair sem salvar?", "Continuar editando");
  await expect(page).toHaveURL(form);
  await page.goBack();
  await confirm(page, "Sair sem salvar?", "Descartar");
  await expect(page).toHaveURL("/");
});
