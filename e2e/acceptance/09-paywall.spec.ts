import { expect, test } from "../support/fixtures";

test("a second group opens the Paywall, until its owner is Pro", async ({ quinta, open }) => {
  const fc = await quinta({ players: 1 });
  const page = await open(fc.p(1));
  const button = (name: string) => page.getByRole("button", { name, exact: true });

  await expect(page.getByText("Quinta FC").first()).toBeVisible();
  await button("Criar grupo").click();
  await expect(page.getByRole("heading", { name: "Pelada Pro" })).toBeVisible();
  await expect(page.getByText("Nada é cobrado nesta versão")).toBeVisible();
  await button("Restaurar compras").click();
  await expect(page.getByText("Não há compra para restaurar.")).toBeVisible();

  await page.getByRole("radio", { name: "Mensal" }).click();
  await button("Assinar o Pro").click();
  await button("Cancelar").click();
  await button("Assinar o Pro").click();
  await button("Ativar").click();
  await expect(page.getByText("Vale até 2 de junho de 2027.")).toBeVisible();

  await button("Continuar").click();
  await button("Criar grupo").click();
  await expect(page.getByRole("heading", { name: "Novo grupo" })).toBeVisible();
});
