import { signIn } from "../people/steps";
import { button, field, radio, tab } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("1. Starting fresh, sign in and create a group; Group home shows the next weekday's game", async ({
  open,
  stage,
}) => {
  const page = await open(null);
  await button(page, "Começar").click();
  await signIn(page, stage, "(11) 91234-5678");

  await field(page, "Nome").fill("Beto Exemplo");
  await field(page, "Cidade").fill("sao pau");
  await button(page, "São Paulo, SP").click();
  await button(page, "Continuar").click();

  await expect(button(page, "Tem um link? Cole aqui")).toBeVisible();
  await button(page, "Criar grupo").click();
  await field(page, "Nome do grupo").fill("Quinta FC");
  await radio(page, "Qui").click();
  await field(page, "Horário").fill("20h30");
  await field(page, "Local").fill("Arena Lapa");
  await button(page, "Criar grupo").click();

  // It is Monday, 03/05.
  const game = page.getByText("Quinta-feira, 06/05 · 20:30").filter({ visible: true });
  await expect(tab(page, "Jogo")).toBeVisible();
  await expect(game).toBeVisible();

  const otherPhone = await open({ contact: "+5511912345678" });
  await expect(otherPhone.getByText("Quinta-feira, 06/05 · 20:30")).toBeVisible();
});
