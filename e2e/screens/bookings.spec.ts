import { offerWeekly, withKeepers } from "@pelada/core/testing";
import { button, closeSheet, confirm, day, field, shown, tab, toggle } from "../support/controls";
import { longNames, look, test } from "./tour";

test("a keeper bargains, becomes a regular, and keeps a client of their own", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 1, ...longNames });
  const { k1, tap } = await withKeepers(fc, {
    lat: -23.55,
    lng: -46.68,
    yearsInGoal: 12,
    heightCm: 185,
    pitches: ["five", "futsal"],
  });
  await fc.at("12/05 09:00");
  const weeklyId = await offerWeekly(fc, k1);
  const page = await open(k1, "/keepers");
  await button(page, "Abrir Modo goleiro").click();
  await look("invites/invitations with a weekly offer", shown(page, "São Paulo · a 4 km"));
  await button(page, "Propor outro valor").click();
  await field(page, "Seu valor").fill("55,5");
  await look("keepers/price-sheet for a counter-offer", button(page, "Enviar proposta"));
  await button(page, "Enviar proposta").click();
  await shown(page, "Contraproposta").waitFor();
  await test.expect
    .poll(async () => (await k1.phone()).rows.get("invites", weeklyId)?.counterCents)
    .toBe(5550);
  await tap(fc.p(1), "acceptCounterOffer", weeklyId);
  await button(page, /R\$ 55,50 por jogo/).click();
  await look("keepers/weekly", shown(page, "Abra um jogo para pular"));
  await button(page, "Mudar o preço").click();
  await field(page, "Novo preço por jogo").fill("60");
  await look("keepers/price-sheet for every week", button(page, "Enviar proposta"));
  await button(page, "Enviar proposta").click();
  await shown(page, /Você propôs R\$ 60,00/).waitFor();
  await button(page, "Voltar").click();

  await tab(page, "Agenda").click();
  await day(page, "10 de maio").click();
  await button(page, "Anotar cliente de fora").click();
  await field(page, "Cliente").fill("Veteranos da Vila Leopoldina Futebol e Resenha");
  await field(page, "Início").fill("21h");
  await toggle(page, "Toda semana").click();
  await look("clients/client-sheet", button(page, "Salvar"));
  await button(page, "Salvar").click();
  await tab(page, "Convites").click();
  await look("invites/invitations with a client who owes", button(page, /^Cobrar Veteranos/));
  await tab(page, "Ganhos").click();
  await button(page, /^Veteranos.*A receber/).click();
  await look("clients/client-game-sheet", button(page, "Editar"));
  await button(page, /^Recebi de/).click();
  await look("earnings/earnings with a client", shown(page, "Total do mês"));
  await tab(page, "Perfil").click();
  await look("profile/profile of a newcomer", shown(page, "Novo no Pelada"));
});

test("an organizer takes a counter-offer, pays ahead and cancels late", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 1, ...longNames });
  const { k1, invite, tap } = await withKeepers(fc, { lateCancelPercent: 50 });
  await fc.at("13/05 18:00");
  const inviteId = await invite(k1);
  await tap(k1, "counterOffer", inviteId, { cents: 4593 });
  const page = await open(fc.p(1), `/invite/${inviteId}`);
  await look("keepers/invite with a counter-offer", button(page, "Aceitar R$ 45,93"));
  await button(page, "Aceitar R$ 45,93").click();
  await button(page, "Chamar para goleiro fixo").click();
  await look("keepers/offer-weekly", button(page, "Enviar convite"));
  await closeSheet(page);
  await button(page, "Passar meu WhatsApp").click();
  await look("keepers/typing-sheets", button(page, "Passar o número"));
  await closeSheet(page);
  await tap(k1, "shareWhatsApp", inviteId, { phone: "+5511999990001" });
  await tab(page, "Conversa").click();
  await look("keepers/invite chat before the Pix is due", button(page, /^Pix R\$ 45,93/));

  await tap(k1, "confirmKeeperPayment", inviteId);
  await tab(page, "Detalhes").click();
  await shown(page, "Recebido").waitFor();
  await button(page, "Cancelar contratação").click();
  await shown(page, /K1 devolve R\$ 22,97/).waitFor();
  await confirm(page, "Cancelar contratação?", "Cancelar contratação");
  await shown(page, "O goleiro fica com R$ 22,96.").waitFor();
  await look("keepers/invite with a refund due", button(page, /^WhatsApp/));
});
