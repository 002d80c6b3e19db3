import { askForCode } from "../people/steps";
import { button, closeSheet, confirm, field, heading, tab } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("a reload keeps the code step, and then a half-filled profile", async ({ open, stage }) => {
  const page = await open(null);
  await button(page, "Começar").click();
  await askForCode(page, "ana@example.com");
  await field(page, "Código").waitFor();
  await page.reload();
  await field(page, "Código").fill(stage.lastCode("ana@example.com"));

  await field(page, "Nome").fill("Ana Exemplo");
  await field(page, "Cidade").fill("Reci");
  await page.reload();
  await expect(heading(page, "Quem vai jogar?")).toBeVisible();
  await expect(field(page, "Nome")).toHaveValue("Ana Exemplo");
  await expect(field(page, "Cidade")).toHaveValue("Reci");
});

test("a reload keeps a message and a sheet's fields, until they are sent or discarded", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 1 });
  const page = await open(fc.p(1), `/g/${fc.groupId}?tab=chat`);
  await field(page, "Mensagem").fill("Quem leva a bo");
  await tab(page, "Caixa").click();
  await button(page, "Adicionar despesa").click();
  await field(page, "Descrição").fill("Coletes");

  await page.reload();
  await button(page, "Adicionar despesa").click();
  await expect(field(page, "Descrição")).toHaveValue("Coletes");
  await closeSheet(page);
  await confirm(page, "Sair sem salvar?", "Descartar");
  await button(page, "Adicionar despesa").click();
  await expect(field(page, "Descrição")).toHaveValue("");
  await closeSheet(page);

  await tab(page, "Chat").click();
  await expect(field(page, "Mensagem")).toHaveValue("Quem leva a bo");
  await button(page, "Enviar").click();
  await page.reload();
  await expect(page.getByText("Quem leva a bo", { exact: true })).toBeVisible();
  await expect(field(page, "Mensagem")).toHaveValue("");
});
