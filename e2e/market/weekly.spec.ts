import { withKeepers } from "@pelada/core/testing";
import { button, confirm, field, pixCode, radio, shown } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("a weekly booking lives a month, with a skip, a break and one Pix", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 1, game: 0 });
  const { k1 } = await withKeepers(fc);
  const admin = await open(fc.p(1), `/g/${fc.groupId}/game/${fc.sessionId}/keepers`);
  await button(admin, /^K1/).click();
  await button(admin, "Chamar para goleiro fixo").click();
  await field(admin, "Preço por jogo").fill("40");
  await radio(admin, "Um Pix por mês").click();
  await button(admin, "Enviar convite").click();

  const keeper = await open(k1, "/keepers");
  await button(keeper, "Abrir Modo goleiro").click();
  await expect(shown(keeper, "Toda semana, a partir deste jogo · Um Pix por mês")).toBeVisible();
  await button(keeper, "Aceitar").click();
  await button(keeper, "Beleza").click();
  await button(keeper, /R\$ 40,00 por jogo/).click();
  await expect(button(keeper, /^Pix R\$ 160,00 · Maio/)).toBeVisible();

  await button(keeper, /13\/05 · 20:00/).click();
  await button(keeper, "Pular esta semana").click();
  await confirm(keeper, "Pular esta semana?", "Pular esta semana");
  await button(keeper, "Ver o goleiro fixo").click();
  await expect(button(keeper, /^Pix R\$ 120,00 · Maio/)).toBeVisible();
  await fc.p(1).do("takeBreak", { from: "2027-05-17", to: "2027-05-23" });
  await expect(button(keeper, /^Pix R\$ 80,00 · Maio/)).toBeVisible();

  await fc.at("01/06 09:00");
  await admin.goto("/keepers");
  await button(admin, /Pagar R\$ 80,00/).click();
  await expect(shown(admin, "Goleiro: 06/05, 27/05")).toBeVisible();
  expect(await pixCode(admin)).toContain("540580.00");
  await button(admin, "Já paguei").click();
  await expect(shown(keeper, "A confirmar")).toBeVisible();
  await button(keeper, "Recebi").click();
  const spent = async () => (await fc.p(1).phone()).rows.where("expenses", { period: "2027-05" });
  await expect.poll(spent).toMatchObject([{ amountCents: 4000 }, { amountCents: 4000 }]);

  await button(admin, "Encerrar o fixo").click();
  await confirm(admin, "Encerrar o fixo?", "Encerrar o fixo");
  await expect(shown(keeper, "Encerrado")).toBeVisible();
  await expect(button(keeper, /Confirmado/)).toHaveCount(0);
});
