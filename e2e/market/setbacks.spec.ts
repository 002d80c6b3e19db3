import { withKeepers } from "@pelada/core/testing";
import { button, confirm, field, shown, tab } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("a longer game, a withdrawal after the start, and a replacement who says no", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 1 });
  const { k1, k2, book, tap } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  const inviteId = await book(k1);
  await fc.p(1).do("changeGame", { changes: { durationMin: 180 } });
  const keeper = await open(k1, `/invite/${inviteId}`);
  await expect(shown(keeper, /^Antes: .* 1h30$/)).toBeVisible();
  await expect(shown(keeper, /^Arena Lapa .* 3h$/)).toBeVisible();
  await button(keeper, "Aceitar a mudança").click();
  await button(keeper, "Beleza").click();
  await button(keeper, "Passar meu WhatsApp").click();
  await field(keeper, "Seu WhatsApp").fill("(11) 99999-0001");
  await button(keeper, "Passar o número").click();
  await expect(button(keeper, "Esconder meu WhatsApp")).toBeVisible();

  await fc.at("13/05 20:05");
  await button(keeper, "Desistir do jogo").click();
  await confirm(keeper, "Desistir do jogo?", "Desistir do jogo");
  const admin = await open(fc.p(1), `/g/${fc.groupId}/game/${fc.sessionId}`);
  await button(admin, /^Convidar os 2 melhores/).click();
  const asked = async () => (await k2.phone()).rows.where("invites", { booking: "sent" });
  await expect.poll(asked).toHaveLength(1);

  const channelId = (await asked())[0]?.id ?? "";
  await k2.do("sendMessage", { id: fc.backend.newId(), channelId, text: "Meu irmão pode" });
  await tap(k2, "declineInvite", channelId);
  await admin.goto("/keepers");
  await button(admin, /^K2.*1 mensagem nova/).click();
  await tab(admin, "Conversa").click();
  await expect(shown(admin, "Meu irmão pode")).toBeVisible();
  // A message counts as read once it has rested on screen.
  const marks = async () => (await fc.p(1).phone()).rows.where("chatMarks", { readUpTo: 1 });
  await expect.poll(marks).toHaveLength(1);
  await button(admin, "Voltar").click();
  await expect(shown(admin, "Conversas anteriores")).toBeVisible();
  await expect(button(admin, /^K2.*Recusado/)).toBeVisible();
});
