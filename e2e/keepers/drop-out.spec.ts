import { withKeepers } from "@pelada/core/testing";
import { button, confirm, tab } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("a keeper drops out at 18:40, and three taps from the first screen find another", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 3 });
  const { k1, k2, k3, book } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  const inviteId = await book(k1);
  await fc.at("13/05 18:40");
  const admin = await open(fc.p(2));

  const leaver = await open(k1, `/invite/${inviteId}`);
  await button(leaver, "Desistir do jogo").click();
  await confirm(leaver, "Desistir do jogo?", "Desistir do jogo");

  await tab(admin, "Avisos").click();
  await button(admin, /K1 desistiu/).click();
  await expect(admin.getByText("K1 não vai mais")).toBeVisible();
  await expect(admin.getByText("De R$ 40,30 a R$ 50,00")).toBeVisible();
  await button(admin, "Convidar os 2 melhores").click();
  await expect(admin.getByText("Aguardando resposta")).toHaveCount(2);

  const inviteOf = async (keeper) =>
    `/invite/${(await keeper.phone()).rows.where("invites", {})[0].id}`;
  const quick = await open(k3, await inviteOf(k3));
  const slow = await open(k2, await inviteOf(k2));
  await button(quick, "Aceitar").click();

  await expect(slow.getByText("Vaga preenchida").first()).toBeVisible();
  await expect(button(admin, /K3.*Confirmado/)).toBeVisible();
  await expect(admin.getByText("Aguardando resposta")).toHaveCount(0);
});

test("a keeper who said no writes that they can after all, and is invited again", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 1 });
  const { k1, invite, tap } = await withKeepers(fc);
  await fc.at("13/05 18:40");
  const channelId = await invite(k1);
  await tap(k1, "declineInvite", channelId);
  await k1.do("sendMessage", { id: fc.backend.newId(), channelId, text: "Consigo ir, sim" });
  const admin = await open(fc.p(1));

  await expect(tab(admin, "Goleiros")).toContainText("1");
  await tab(admin, "Goleiros").click();
  await button(admin, /K1.*1 mensagem nova/).click();
  await tab(admin, "Conversa").click();
  await expect(admin.getByText("Consigo ir, sim")).toBeVisible();
  await tab(admin, "Detalhes").click();
  await button(admin, "Buscar goleiro").click();
  await button(admin, "Escolher K1").click();
  await button(admin, "Convidar 1 goleiro").click();

  await expect(button(admin, /K1.*Aguardando resposta/)).toBeVisible();
});
