import { button, radio } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("a second group opens the Paywall, until its owner is Pro", async ({ quinta, open }) => {
  const fc = await quinta({ players: 1 });
  const page = await open(fc.p(1));

  await expect(page.getByText("Quinta FC").first()).toBeVisible();
  await button(page, "Criar grupo").click();
  await expect(page.getByRole("heading", { name: "Pelada Pro" })).toBeVisible();
  await expect(page.getByText("Nada é cobrado nesta versão")).toBeVisible();
  await button(page, "Restaurar compras").click();
  await expect(page.getByText("Não há compra para restaurar.")).toBeVisible();

  await radio(page, /^Mensal/).click();
  await button(page, "Assinar o Pro").click();
  await button(page, "Cancelar").click();
  await button(page, "Assinar o Pro").click();
  await button(page, "Ativar").click();
  await expect(page.getByText("Vale até 2 de junho de 2027.")).toBeVisible();

  await button(page, "Continuar").click();
  await expect(page.getByRole("heading", { name: "Novo grupo" })).toBeVisible();
});
