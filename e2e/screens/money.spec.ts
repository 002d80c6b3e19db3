import { asSeen, DAY } from "@pelada/core";
import { button, closeSheet, dialog, shown, tab } from "../support/controls";
import { expect, longNames, look, test, visit } from "./tour";

test("the books, a Pix card in the chat, and Pro", async ({ quinta, open }) => {
  const fc = await quinta({ players: 4, game: 5, ...longNames });
  const [owner, host] = [fc.p(1), fc.p(3)];
  const finance = `/g/${fc.groupId}?tab=finance`;
  const admin = await open(owner, finance);
  await look("money/money-pane empty", shown(admin, "Nenhuma cobrança neste mês."));
  await tab(admin, "Chat").click();
  await look("chat/conversation empty", shown(admin, "Nenhuma mensagem ainda"));

  await fc.at("10/06 19:50");
  await fc.confirm(fc.p(4));
  const [gone, guest] = [fc.backend.newId(), fc.backend.newId()];
  for (const guestId of [gone, guest]) {
    const name = guestId === gone ? "Primo do Wanderleysson Bittencourt" : "Zé";
    await owner.do("addGuest", { guestId, name, hostId: host.id, checkedIn: true });
  }
  const paid = (await owner.phone()).rows.where("charges", { membershipId: gone });
  await owner.do("markPaid", { charges: paid.map(asSeen) });
  await owner.do("checkIn", { membershipId: gone, checkedIn: false });
  const description = "Aluguel da quadra coberta, com iluminação e vestiário, de junho a agosto";
  const expense = { description, amountCents: 1_234_567, date: "2027-06-10" };
  await owner.do("addExpense", { expenseId: fc.backend.newId(), ...expense, monthly: true });
  await fc.at("12/06 10:00");
  for (const text of ["Mensalidade venceu, pessoal!", `Pago já, k${"k".repeat(60)}`]) {
    const message = { id: fc.backend.newId(), channelId: fc.groupId, text };
    await (text.endsWith("!") ? owner : host).do("sendMessage", message);
  }

  const player = await open(host, finance);
  await look("money/own-charges", shown(player, /^Crédito de Primo/));
  await button(player, "Pagar com Pix").click();
  await look("money/charge-card", button(player, "Copiar código Pix"));
  await button(player, "Já paguei").click();
  await look("chat/conversation", button(admin, /^Confirmar o Pix/));

  await tab(admin, "Caixa").click();
  await look("money/money-pane", shown(admin, "Pix para confirmar"));
  await button(admin, /^João Pedro/).click();
  await look("money/account-sheet", button(admin, "Isentar"));
  await button(admin, "Marcar como pago").click();
  await look("money/mark-paid", dialog(admin, "Foi o Pix ou dinheiro?"));
  await button(dialog(admin, "Foi o Pix ou dinheiro?"), "Fechar").click();
  await button(admin, "Outro valor").click();
  await look("money/amount-sheet", admin.getByLabel("Valor", { exact: true }));
  await button(dialog(admin, "Receber"), "Fechar").click();
  await closeSheet(admin);
  await button(admin, "Nova cobrança").click();
  await admin.getByLabel("Valor").fill("100");
  await admin.getByRole("checkbox", { name: "Todo o grupo" }).click();
  await look("money/new-charge-sheet", button(admin, /^Cobrar de 4/));
  await admin.getByLabel("Descrição").fill("Churrasco de fim de semestre no sítio");
  await button(admin, /^Cobrar de 4/).click();
  await button(admin, "Ajustes do caixa").click();
  await look("money/settings-sheet", admin.getByLabel("Saldo inicial"));
  await closeSheet(admin);
  await owner.do("editBooks", { changes: { fineCents: 1000, open: true } });
  await button(admin, /^O mês por pessoa/).click();
  await button(admin, /^Faltas e desistências/).scrollIntoViewIfNeeded();
  await look("money/standings", button(admin, /^Faltas e desistências/));
  await button(admin, /^Faltas e desistências/).click();
  await look("money/fines", button(admin, /^Multar/));
  await closeSheet(admin);
  await tab(player, "Caixa").click();
  await look("money/money-pane open to members", shown(player, "Em caixa"));
  await button(admin, "Adicionar despesa").click();
  await button(admin, "Salvar").click();
  await look("money/entry-sheet with errors", shown(admin, "Escreva uma descrição."));
  await closeSheet(admin);

  await button(admin, /^Exportar planilha/).click();
  await look("money/paywall", admin.getByRole("radio", { name: "Anual" }));
  await owner.do("grantPro", { until: fc.backend.clock.now() + 30 * DAY });
  await look("money/paywall subscribed", shown(admin, "Você é Pro"));
  await button(admin, "Continuar").click();
  await button(admin, "Exportar planilha").click();
  await look("money/export-csv", dialog(admin, "Exportar planilha"));

  const [card] = (await host.phone()).rows.where("pixCards", {});
  await owner.do("rejectPixCard", { cardId: card.id });
  await host.do("leaveGroup");
  await expect(tab(player, "Chat")).toHaveCount(0);
  await visit(player, "/");
  await button(player, "Pagar com Pix").click();
  await look("money/dues-card after leaving", dialog(player, longNames.group.name));
});
