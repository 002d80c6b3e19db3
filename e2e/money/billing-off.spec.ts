import { button, shown } from "../support/controls";
import { expect, test } from "../support/fixtures";

test.use({ settings: { LOCAL_BILLING: "off" } });

test("a server that grants no Pro says so, and leaves nothing to retry", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 1 });
  const page = await open(fc.p(1), "/pro");
  await button(page, "Assinar o Pro").click();
  await button(page, "Ativar").click();

  await expect(shown(page, "Você continua no plano grátis.")).toBeVisible();
  await expect(shown(page, "Você não tem permissão")).toHaveCount(0);
  await button(page, "Voltar").click();
  await expect(button(page, /não aceito/)).toHaveCount(0);
  await button(page, "Criar grupo").click();
  await expect(button(page, "Assinar o Pro")).toBeVisible();
});
