import { randomUUID } from "node:crypto";
import { withKeepers } from "@pelada/core/testing";
import {
  button,
  checkbox,
  closeSheet,
  dialog,
  field,
  pickDate,
  radio,
  shown,
} from "../support/controls";
import { longNames, look, test, visit } from "./tour";

const PASTED = `⚽ FUT DE QUINTA ⚽
1 - Maximiliano ✅
2 - Ana
3 - Wanderley
4 - Paredes 🧤
5 - Ivo (amigo do Dudu)`;

test("a game's list", async ({ quinta, open }) => {
  const fc = await quinta({ players: 6, ...longNames });
  await fc.at("13/05 19:00");
  await fc.p(1).do("changeGame", { changes: { capacity: 6 } });
  await fc.confirm(...fc.range(3, 6));
  for (const name of ["Zé", "Primo do Dudu"]) {
    await fc.p(1).do("addGuest", { guestId: randomUUID(), name, hostId: fc.p(3).id });
  }
  const game = `/g/${fc.groupId}/game/${fc.sessionId}`;
  const page = await open(fc.p(1), game);
  await button(page, "Vou").click();
  await look("overview/game", shown(page, "1º da espera"));
  await button(page, /Wanderleysson/).click();
  await look("attendance/person-sheet", page.getByRole("dialog"));
  await button(page, "Datas fora").click();
  await look("attendance/away-sheet", button(page, "Marcar período"));
  await closeSheet(page);
  await button(page, "Adicionar convidado").click();
  await look("attendance/guest-sheet", field(page, "Nome do convidado"));
  await closeSheet(page);
  await button(page, "Histórico da lista").click();
  await look("attendance/log-sheet", dialog(page, "Histórico da lista"));
  await closeSheet(page);

  await button(page, "Check-in").click();
  await checkbox(page, /Wanderleysson/).click();
  await look("attendance/check-in", shown(page, "1 presente"));
  await visit(page, `/g/${fc.groupId}/game/${fc.weekly(3)}`);
  await look("overview/game before its list opens", shown(page, "A lista abre"));

  await visit(page, `/g/${fc.groupId}/game/${fc.weekly(0)}`);
  await look("overview/game that is over", button(page, "Próximo: qui., 13/05"));

  await visit(page, `/g/${fc.groupId}/paste/${fc.sessionId}`);
  await look("lists/paste-list", field(page, "Lista do WhatsApp"));
  await field(page, "Lista do WhatsApp").fill(PASTED);
  await button(page, "Conferir").click();
  await look("lists/paste-list preview", button(page, "Resolver 1 nome"));
});

test("the schedule, with a keeper booked", async ({ quinta, open }) => {
  const fc = await quinta({ players: 2, ...longNames });
  await fc.at("12/05 09:00");
  const { k1, book } = await withKeepers(fc, { lateCancelPercent: 50 });
  await book(k1);
  await fc.p(1).do("takeBreak", { from: "2027-05-14", to: "2027-05-15" });
  await fc.at("13/05 18:00");
  const page = await open(fc.p(2), `/g/${fc.groupId}/schedule`);
  await look("schedule/schedule", button(page, "Mudar jogo"));
  await button(page, "Jogo extra").click();
  await look("schedule/extra-sheet", dialog(page, "Jogo extra"));
  await closeSheet(page);
  await button(page, "Pausa").click();
  await look("schedule/break-sheet", shown(page, "Já existe uma pausa"));
  await button(page, /^Último dia:/).click();
  await look("component/date-field", dialog(page, "Último dia"));
  await closeSheet(page);
  await closeSheet(page);

  await button(page, "Mudar jogo").click();
  await radio(page, "Este e os próximos").click();
  await pickDate(page, "Primeira data", "14 de maio");
  await button(page, "Ver como fica").click();
  await look("schedule/change-sheet into a break", shown(page, "Essa mudança cancelaria"));
  await pickDate(page, "Primeira data", "16 de maio");
  await button(page, "Ver como fica").click();
  await look("schedule/change-sheet preview", dialog(page, "Vai ficar assim"));
  await closeSheet(page);
  await button(page, "Descartar").click();

  await button(page, "Cancelar jogo").click();
  await look("schedule/cancel-sheet", shown(page, "R$ 22,95"));
  await button(page, "Cancelar e avisar").click();
  await look("schedule/news-sheet", dialog(page, "Jogo cancelado"));
});
