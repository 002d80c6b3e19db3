import { button, confirm, radio } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";
import { gamePath } from "./paths";

test("an admin sees a promotion, and then that it was seen", async ({ quinta, open }) => {
  const fc = await quinta({ players: 17 });
  await fc.fullList();
  const admin = await open(fc.p(2), gamePath(fc));
  await admin.getByRole("button", { name: /P03/ }).click();
  await button(admin, "Não vai").click();
  await confirm(admin, "Liberar a vaga de P03?", "Liberar a vaga");
  await expect(admin.getByRole("button", { name: /P16/ })).toContainText("Não viu que entrou");

  const promoted = await open(fc.p(16), gamePath(fc));
  await expect(promoted.getByText("Você está confirmado", { exact: true })).toBeVisible();
  await expect(admin.getByText("Não viu que entrou")).toBeHidden();

  await button(admin, "Histórico da lista").click();
  await expect(admin.getByText("P16 subiu da espera")).toBeVisible();
  await expect(admin.getByText(/por P02/)).toBeVisible();
});

test("an offline answer waits to be sent, and holds no place meanwhile", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 5, group: { capacity: 2 } });
  await fc.at("11/05 09:00");
  await fc.confirm(fc.p(1));
  const page = await open(fc.p(5), gamePath(fc));
  await expect(radio(page, "Confirmados 1")).toBeVisible();
  await goOffline(page);
  await button(page, "Vou").click();
  await expect(page.getByText("Aguardando envio")).toHaveCount(2);
  await expect(radio(page, "Confirmados 1")).toBeVisible();

  await fc.confirm(fc.p(3), fc.p(4));
  await goOnline(page);
  await expect(page.getByText("Você é o 2º da espera")).toBeVisible();
});

test("a player marks dates away, and an admin nudges whoever is left", async ({ quinta, open }) => {
  const fc = await quinta({ players: 4 });
  await fc.at("11/05 09:00");
  const player = await open(fc.p(3), gamePath(fc));
  await button(player, "Vou ficar fora uns dias").click();
  await button(player, "Marcar período").click();
  await expect(player.getByText("Escolha a data.")).toBeVisible();
  await player.getByRole("button", { name: /^Até/ }).click();
  await button(player, "21 de maio de 2027").click();
  await button(player, "Marcar período").click();
  await expect(player.getByText("Você está fora nesta data")).toBeVisible();

  const admin = await open(fc.p(1), gamePath(fc));
  await radio(admin, "Sem resposta 3").click();
  await button(admin, "Lembrar quem não respondeu").click();
  await expect(admin.getByText(/Dá para mandar outro às 12:0\d/)).toBeVisible();
  const nudges = async (n) =>
    (await fc.p(n).phone()).rows.where("notices", { kind: "reminder_nudge" });
  await expect.poll(() => nudges(4)).toHaveLength(1);
  expect(await nudges(3)).toEqual([]);
});

test("last week's list leads to the next game, where a toast leaves the answer clear", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 3 });
  await fc.at("11/05 09:00");
  const page = await open(fc.p(3), `/g/${fc.groupId}/game/${fc.weekly(0)}`);
  await button(page, "Próximo: qui., 13/05").click();
  const toast = page.getByRole("status").filter({ hasText: "É só colar" });
  await expect(async () => {
    await button(page, "Enviar lista").click();
    const { y, height } = await toast.boundingBox();
    expect(y + height).toBeLessThan(
      (await page.getByText("Você vai jogar?").last().boundingBox()).y,
    );
  }).toPass();
  await button(page, "Vou").click();
  await expect(radio(page, "Confirmados 1")).toBeVisible();
});
